import { Refusal } from '@kwian/core/contract/common/refusal';
import { SetupError } from '../settings';

/** Settles when the process is asked to stop. */
export const stopSignal = (): Promise<string> =>
  new Promise(resolve => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });

// A system call fails for a port in use or a missing file; its message says which.
const speaksForItself = (error: unknown): error is Error =>
  error instanceof SetupError ||
  error instanceof Refusal ||
  (error instanceof Error && 'syscall' in error);

/** Runs a program and exits. What an operator can put right is shown without a stack. */
export async function runProgram(main: () => Promise<void>): Promise<void> {
  // Whatever it writes may hold personal data.
  process.umask(0o077);
  try {
    await main();
  } catch (error) {
    console.error(speaksForItself(error) ? error.message : error);
    process.exitCode = 1;
  }
  // Waits for the output, but not for a peer that never answers our goodbye.
  process.stdout.write('', () => process.exit());
}
