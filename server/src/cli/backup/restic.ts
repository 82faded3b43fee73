import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { BACKUP_RETENTION_DAYS, HOUR_MS } from '@kwian/core/limits';
import { z } from 'zod';
import { SetupError } from '../../platform/settings';

/** Snapshots without this tag belong to something else, and are left alone. */
const TAG = 'kwian';
// An interrupted upload or prune resumes from what it had stored.
const TIMEOUT_MS = HOUR_MS;
const NO_TIMEOUT = 0;

// Two days of margin, as a snapshot outlives its period until the next daily prune.
const RETENTION = [
  '--keep-within=2h',
  '--keep-within-hourly=2d',
  `--keep-within-daily=${BACKUP_RETENTION_DAYS - 2}d`,
];

const snapshotSchema = z.object({
  id: z.string(),
  paths: z.array(z.string()),
  tags: z.array(z.string()),
});
export type ResticSnapshot = z.output<typeof snapshotSchema>;

/** The repository that the environment names. restic reads its address and credentials from there. */
export class ResticRepository {
  readonly addressHash: string;

  constructor(private readonly signal?: AbortSignal) {
    const address = process.env.RESTIC_REPOSITORY;
    if (!address) {
      throw new SetupError(
        'Set RESTIC_REPOSITORY and RESTIC_PASSWORD_FILE, or use "backup FOLDER" or "restore FOLDER".',
      );
    }
    this.addressHash = createHash('sha256').update(address).digest('hex');
  }

  async listSnapshots(): Promise<ResticSnapshot[]> {
    const output = await this.run([
      'snapshots',
      '--json',
      '--no-lock',
      `--tag=${TAG}`,
    ]);
    return z.array(snapshotSchema).parse(JSON.parse(output));
  }

  /** Like `listSnapshots`, but creates a repository that does not exist yet. */
  async listOrInitialise(): Promise<ResticSnapshot[]> {
    try {
      return await this.listSnapshots();
    } catch (listError) {
      // `init` refuses an existing repository, and then the first error names the cause.
      await this.run(['init']).catch(() => {
        throw listError;
      });
      return [];
    }
  }

  async sendSnapshot(
    paths: readonly string[],
    tags: readonly string[],
  ): Promise<void> {
    const tagList = [TAG, ...tags].join(',');
    await this.run(['backup', `--tag=${tagList}`, ...paths]);
  }

  /** A killed restic leaves its lock. Those of running processes are kept. */
  async removeStaleLocks(): Promise<void> {
    await this.run(['unlock']);
  }

  async pruneSnapshots(): Promise<void> {
    // Grouped by host, as is the default, a lost host's snapshots would never expire.
    await this.run(['forget', `--tag=${TAG}`, '--group-by=', ...RETENTION]);
    // Not `forget --prune`, which leaves an interrupted prune unfinished if nothing more has expired.
    await this.run(['prune', '--max-unused=0']);
  }

  /** Recreates the snapshot's absolute paths under `targetDir`. */
  async restoreSnapshot(id: string, targetDir: string): Promise<void> {
    // A host that was lost during a prune has left an exclusive lock.
    await this.run(
      ['restore', id, '--no-lock', `--target=${targetDir}`],
      NO_TIMEOUT,
    );
  }

  private async run(
    args: readonly string[],
    timeoutMs = TIMEOUT_MS,
  ): Promise<string> {
    // On SIGINT restic removes its lock before it exits.
    const child = spawn('restic', [...args, '--quiet'], {
      stdio: ['ignore', 'pipe', 'pipe'],
      killSignal: 'SIGINT',
      signal: this.signal,
      timeout: timeoutMs,
    });
    const outputs = Promise.all([text(child.stdout), text(child.stderr)]);
    await once(child, 'close').catch(async (error: NodeJS.ErrnoException) => {
      // An aborted restic must have stopped reading before the caller removes its input.
      await outputs;
      throw error.code === 'ENOENT'
        ? new SetupError('restic is not on the PATH. Install it first.')
        : error;
    });
    const [output, errorOutput] = await outputs;
    if (child.exitCode === 0 && !child.killed) return output;
    const cause = child.killed
      ? `no result after ${timeoutMs} ms`
      : errorOutput.trim();
    throw new SetupError(`restic ${args[0]} failed: ${cause}`);
  }
}
