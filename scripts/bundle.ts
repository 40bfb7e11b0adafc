import { statSync } from 'node:fs';
import { buildReleaseBundle, PLATFORMS } from './releaseBundle';
import { runCommand } from './runCommand';

const HOST_DIRECTORY =
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HOST_DIRECTORY}/hermesc`;

async function buildBytecode(platform: string): Promise<void> {
  const { bundlePath } = await buildReleaseBundle(platform);
  const bytecodePath = `${bundlePath}.hbc`;
  await runCommand(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  const megabytes = statSync(bytecodePath).size / 1e6;
  console.log(`${bytecodePath}: ${megabytes.toFixed(1)} MB`);
}

Promise.all(PLATFORMS.map(buildBytecode));
