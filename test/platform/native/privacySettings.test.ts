import { readFileSync } from 'node:fs';

function readXml(filePath: string): string {
  return readFileSync(filePath, 'utf8').replace(/<!--.*?-->/gs, '');
}

const androidManifest = readXml('android/app/src/main/AndroidManifest.xml');
const iosManifest = readXml('ios/Rankline/PrivacyInfo.xcprivacy');

test('an Android release allows no cleartext traffic', () => {
  const manifests =
    androidManifest + readXml('android/app/src/release/AndroidManifest.xml');

  expect(
    manifests.match(/(usesCleartextTraffic|networkSecurityConfig)=".*?"/g),
  ).toEqual(['usesCleartextTraffic="false"']);
});

test.each([
  ['the advertising ID', 'permission.AD_ID" tools:node="remove"'],
  ['web view statistics', 'MetricsOptOut" android:value="true"'],
  ['web view URL checks', 'EnableSafeBrowsing" android:value="false"'],
  ['the emoji font download', 'EmojiCompatInitializer" tools:node="remove"'],
])('the Android manifest turns off %s', (_feature, expected) => {
  expect(androidManifest).toContain(expected);
});

test('the iOS privacy manifest declares no tracking', () => {
  expect(iosManifest).toMatch(/NSPrivacyTracking<\/key>\s*<false\/>/);
  expect(iosManifest).not.toMatch(/Tracking<\/key>\s*<true\/>/);
});
