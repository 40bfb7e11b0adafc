import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Resolves to the command's standard output. A rejection includes its errors. */
export async function runCommand(
  command: string,
  args: string[],
): Promise<string> {
  const { stdout } = await promisify(execFile)(command, args, {
    maxBuffer: Infinity,
  });
  return stdout;
}
