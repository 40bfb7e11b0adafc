import {
  findDevelopmentModules,
  findUnlistedIosPermissions,
  findTrackerNames,
  findTrackingPackages,
  findUnlistedAndroidPermissions,
  findUnlistedHosts,
  findUnlistedInstallScripts,
} from '../../../scripts/privacy/rules';

describe('lock file', () => {
  test('reports a tracking package that another package depends on', () => {
    const packages = {
      'node_modules/react': {},
      'node_modules/charts/node_modules/@sentry/core': {},
    };
    expect(findTrackingPackages({ packages })).toEqual(['@sentry/core']);
  });

  test('reports a tracking package installed under an alias', () => {
    const packages = { 'node_modules/events': { name: 'mixpanel-browser' } };
    expect(findTrackingPackages({ packages })).toEqual(['mixpanel-browser']);
  });

  test('reports an install script outside the allowlist', () => {
    const packages = {
      'node_modules/esbuild': { hasInstallScript: true },
      'node_modules/install-counter': { hasInstallScript: true },
    };
    expect(findUnlistedInstallScripts({ packages })).toEqual([
      'install-counter',
    ]);
  });
});

describe('native build files', () => {
  test.each([
    [
      "implementation 'com.google.android.gms:play-services-ads:23.0.0'",
      'play-services-ads',
    ],
    ["s.dependency 'FBSDKCoreKit'", 'fbsdk'],
    ["s.frameworks = 'AdSupport'", 'AdSupport'],
  ])('reports the tracker in %s', (line, expected) => {
    expect(findTrackerNames(line)).toEqual([expected]);
  });

  test('ignores a tracker name inside another word', () => {
    expect(findTrackerNames('def hasEntry = true')).toEqual([]);
  });
});

describe('permissions', () => {
  const AD_ID = 'com.google.android.gms.permission.AD_ID';
  const requestTag = `<uses-permission android:name="${AD_ID}" />`;
  const removalTag = `<uses-permission android:name="${AD_ID}" tools:node="remove" />`;

  test('reports an unlisted permission of the app', () => {
    expect(findUnlistedAndroidPermissions(requestTag, [])).toEqual([AD_ID]);
  });

  test('reports an unlisted permission that a library adds', () => {
    expect(findUnlistedAndroidPermissions('', [requestTag])).toEqual([AD_ID]);
  });

  test("accepts a library's permission that the app removes", () => {
    expect(findUnlistedAndroidPermissions(removalTag, [requestTag])).toEqual(
      [],
    );
  });

  test('ignores a removal that is commented out', () => {
    expect(
      findUnlistedAndroidPermissions(`<!-- ${removalTag} -->`, [requestTag]),
    ).toEqual([AD_ID]);
  });

  test('reports the iOS tracking prompt', () => {
    expect(
      findUnlistedIosPermissions('<key>NSUserTrackingUsageDescription</key>'),
    ).toEqual(['NSUserTrackingUsageDescription']);
  });
});

describe('release bundle', () => {
  test.each([
    ['fetch("https://Metrics.example/collect")', 'metrics.example'],
    ['fetch(`https://events.example/${id}`)', 'events.example'],
    ['new WebSocket("wss://live.example:8443")', 'live.example'],
    ['"https://search.google.com@proxy.example/"', 'proxy.example'],
    ['"https://search.google.com.example/"', 'search.google.com.example'],
  ])('reports the host in %s', (code, expected) => {
    expect(findUnlistedHosts(code)).toEqual([expected]);
  });

  test('ignores a host in a comment', () => {
    expect(findUnlistedHosts('// See https://manual.example')).toEqual([]);
  });

  test('accepts a host on the allowlist', () => {
    expect(
      findUnlistedHosts('"https://search.google.com/search-console"'),
    ).toEqual([]);
  });

  test.each(['dev/phone.ts', 'test/fakes/fakeBilling.ts'])(
    'reports the module %s',
    modulePath => {
      expect(
        findDevelopmentModules('/home/dev/app', [
          '/home/dev/app/index.js',
          '/home/dev/app/node_modules/library/dev/index.js',
          `/home/dev/app/${modulePath}`,
        ]),
      ).toEqual([modulePath]);
    },
  );
});
