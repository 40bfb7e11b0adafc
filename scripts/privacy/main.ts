import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { loadConfigAsync } from '@react-native-community/cli';
import { buildReleaseBundle, PLATFORMS } from '../releaseBundle';
import {
  findDevelopmentModules,
  findUnlistedIosPermissions,
  findTrackerNames,
  findTrackingPackages,
  findUnlistedAndroidPermissions,
  findUnlistedHosts,
  findUnlistedInstallScripts,
  type LockFile,
} from './rules';

const BUILD_FILE = /\.(gradle|gradle\.kts|podspec)$|\/Podfile(\.lock)?$/;
const ANDROID_MANIFEST = /\/AndroidManifest\w*\.xml$/;

function readText(filePath: string): string {
  return readFileSync(filePath, 'utf8');
}

function findFiles(directories: string[], pattern: RegExp): string[] {
  return directories
    .filter(directory => existsSync(directory))
    .flatMap(directory =>
      readdirSync(directory).map(name => path.join(directory, name)),
    )
    .filter(filePath => pattern.test(filePath));
}

function describeViolations(kind: string, names: string[]): string[] {
  return names.map(name => `${kind}: ${name}`);
}

function checkLockFile(): string[] {
  const lockFile: LockFile = JSON.parse(readText('package-lock.json'));
  return [
    ...describeViolations('Tracking package', findTrackingPackages(lockFile)),
    ...describeViolations(
      'Install script',
      findUnlistedInstallScripts(lockFile),
    ),
  ];
}

async function checkNativeProjects(): Promise<string[]> {
  const { dependencies } = await loadConfigAsync({});
  const libraryRoots = Object.values(dependencies).map(({ root }) => root);
  const buildFiles = findFiles(
    [
      'android',
      'android/app',
      'ios',
      ...libraryRoots.flatMap(root => [root, `${root}/android`, `${root}/ios`]),
    ],
    BUILD_FILE,
  );
  const mergedManifests = findFiles(
    [
      'android/app/src/release',
      ...libraryRoots.flatMap(root => [
        `${root}/android/src/main`,
        `${root}/android/src/release`,
      ]),
    ],
    ANDROID_MANIFEST,
  );
  const permissions = [
    ...findUnlistedAndroidPermissions(
      readText('android/app/src/main/AndroidManifest.xml'),
      mergedManifests.map(readText),
    ),
    ...findUnlistedIosPermissions(readText('ios/Rankline/Info.plist')),
  ];
  return [
    ...buildFiles.flatMap(file =>
      describeViolations(
        `Tracker in ${file}`,
        findTrackerNames(readText(file)),
      ),
    ),
    ...describeViolations('Permission', permissions),
  ];
}

async function checkBundle(platform: string): Promise<string[]> {
  const { bundlePath, sourceMapPath } = await buildReleaseBundle(platform);
  const { sources } = JSON.parse(readText(sourceMapPath));
  return [
    ...describeViolations(
      `Host in the ${platform} bundle`,
      findUnlistedHosts(readText(bundlePath)),
    ),
    ...describeViolations(
      `Development module in the ${platform} bundle`,
      findDevelopmentModules(process.cwd(), sources),
    ),
  ];
}

async function checkPrivacy(): Promise<void> {
  const results = await Promise.all([
    checkLockFile(),
    checkNativeProjects(),
    ...PLATFORMS.map(checkBundle),
  ]);
  const violations = results.flat();
  if (violations.length > 0) {
    console.error(
      `scripts/privacy/policy.ts does not allow:\n${violations.join('\n')}`,
    );
    process.exit(1);
  }
  console.log('The privacy check passed.');
}

checkPrivacy();
