import { createInterface } from 'node:readline';
import { SetupError } from '../platform/settings';

/** Asks twice, unseen, at a terminal; otherwise takes the first line of the pipe. */
export async function readPassword(): Promise<string> {
  const terminal = process.stdin.isTTY;
  // Without an output, readline echoes nothing.
  const reader = createInterface({ input: process.stdin, terminal });
  const lines = reader[Symbol.asyncIterator]();

  async function ask(prompt: string): Promise<string> {
    if (terminal) process.stderr.write(prompt);
    const line = await lines.next();
    if (terminal) process.stderr.write('\n');
    if (line.done) throw new SetupError('No password was given.');
    return line.value;
  }

  try {
    const password = await ask('Password: ');
    if (terminal && password !== (await ask('Password again: '))) {
      throw new SetupError('The two passwords differ.');
    }
    return password;
  } finally {
    reader.close();
  }
}
