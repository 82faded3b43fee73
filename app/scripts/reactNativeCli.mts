import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { APP_DIR } from './apps.mts';

export const run = promisify(execFile);

/** Runs a command as Gradle and Xcode do, and returns what it printed. */
export async function reactNative(...args: string[]): Promise<string> {
  const { stdout } = await run('react-native', args, { cwd: APP_DIR });
  return stdout;
}
