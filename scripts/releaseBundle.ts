import { runCommand } from './runCommand';

export const PLATFORMS = ['android', 'ios'];

interface ReleaseBundle {
  bundlePath: string;
  sourceMapPath: string;
}

/** Bundles the release entry with the options that Gradle and Xcode pass. */
export async function buildReleaseBundle(
  platform: string,
): Promise<ReleaseBundle> {
  const outputDirectory = `build/bundles/${platform}`;
  const bundlePath = `${outputDirectory}/index.bundle`;
  const sourceMapPath = `${bundlePath}.map`;
  await runCommand('react-native', [
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  return { bundlePath, sourceMapPath };
}
