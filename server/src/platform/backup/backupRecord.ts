import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

/** What the backup process tells the server. It is a file, so that it never takes the write lock from a bid. */
export interface BackupRecord {
  /** The repository holds every commit made before this time. */
  readonly upToDateAt: number;
  readonly pruneDueAt: number;
  /** Identifies the repository. Its address itself may hold a password. */
  readonly addressHash: string;
}

const getRecordPath = (dataDir: string): string => join(dataDir, 'backup.json');

export function readBackupRecord(dataDir: string): BackupRecord | undefined {
  const path = getRecordPath(dataDir);
  if (!existsSync(path)) return undefined;
  return JSON.parse(readFileSync(path, 'utf8')) as BackupRecord;
}

export function writeBackupRecord(dataDir: string, record: BackupRecord): void {
  const path = getRecordPath(dataDir);
  writeFileSync(`${path}.new`, JSON.stringify(record), { flush: true });
  renameSync(`${path}.new`, path);
}
