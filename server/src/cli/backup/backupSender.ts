import { realpathSync, statSync, writeFileSync } from 'node:fs';
import { HOUR_MS, MINUTE_MS } from '@kwian/core/limits';
import type { Logger } from 'pino';
import { isMarketIdle } from '../../admin/operations/trading';
import { signingKey } from '../../platform/access/signingKey';
import {
  readBackupRecord,
  writeBackupRecord,
  type BackupRecord,
} from '../../platform/backup/backupRecord';
import { getStagingDir, removeStagingDir } from '../../platform/backup/staging';
import { makePrivateDir } from '../../platform/database/openStore';
import { databasePath, photosDir, signingKeyPath } from '../../platform/paths';
import { recordAdminAction } from '../../services/auditLog/auditLog';
import type { CliContext } from '../openMarket';
import {
  buildLineageTags,
  checkLineage,
  findLatestSnapshot,
  getLineage,
  getSequence,
  WrongMarketError,
} from './lineage';
import type { ResticRepository } from './restic';
import { removeSnapshot, takeSnapshot, withSnapshotLock } from './snapshot';

// restic counts retention back from the newest snapshot, so an idle market must send some too.
const MAX_SNAPSHOT_AGE_MS = HOUR_MS;
// `restore` ignores a replaced host's snapshots, so that host must soon stop reporting them as backups.
const LINEAGE_CHECK_INTERVAL_MS = 5 * MINUTE_MS;
const PRUNE_INTERVAL_MS = 6 * HOUR_MS;
// No snapshot can be sent during a prune, so it waits this long for a pause in trading.
const MAX_PRUNE_DELAY_MS = 18 * HOUR_MS;
const PRUNE_RETRY_MS = HOUR_MS;

const getInode = (dataDir: string): number | undefined =>
  statSync(databasePath(dataDir), { throwIfNoEntry: false })?.ino;

/** Keeps the restic repository up to date with one market. */
export class BackupSender {
  private readonly dataDir: string;
  private readonly inode: number | undefined;
  private lineageCheckDueAt = 0;
  private lastSequence = 0;
  private lastSent: { dataVersion: unknown; takenAt: number } | undefined;
  private pruneRetryAt = 0;

  constructor(
    private readonly context: CliContext,
    private readonly repository: ResticRepository,
    private readonly log: Logger,
    private readonly signal?: AbortSignal,
  ) {
    this.dataDir = context.settings.DATA_DIR;
    this.inode = getInode(this.dataDir);
  }

  /** Sends a snapshot if anything has changed, and records that the repository is up to date. */
  async sendChanges(): Promise<void> {
    const { store, clock } = this.context;
    // An open connection keeps reading a file that was deleted or moved aside.
    if (getInode(this.dataDir) !== this.inode) {
      throw new WrongMarketError(
        `The database in ${this.dataDir} was removed or replaced.`,
      );
    }
    const upToDateAt = clock.now();
    // It changes with each commit of another connection.
    const dataVersion = store.db.pragma('data_version', { simple: true });
    const { lastSent } = this;
    if (
      !lastSent ||
      lastSent.dataVersion !== dataVersion ||
      upToDateAt - lastSent.takenAt >= MAX_SNAPSHOT_AGE_MS
    ) {
      await this.sendSnapshot();
      this.lastSent = { dataVersion, takenAt: upToDateAt };
      this.log.info(
        { takenAt: upToDateAt, ms: clock.now() - upToDateAt },
        'snapshot sent',
      );
    }
    const pruneDueAt = this.readRecord()?.pruneDueAt ?? upToDateAt;
    writeBackupRecord(this.dataDir, {
      upToDateAt,
      pruneDueAt,
      addressHash: this.repository.addressHash,
    });
    if (!lastSent) {
      recordAdminAction(this.context, 'command_line', {
        action: 'backup_made',
        note: 'restic',
      });
    }
  }

  async pruneIfDue(): Promise<void> {
    const nowMs = this.context.clock.now();
    const record = this.readRecord();
    const delayMs = isMarketIdle(this.context) ? 0 : MAX_PRUNE_DELAY_MS;
    if (
      !record ||
      nowMs < Math.max(record.pruneDueAt + delayMs, this.pruneRetryAt)
    )
      return;

    this.pruneRetryAt = nowMs + PRUNE_RETRY_MS;
    await this.checkRepository();
    await this.repository.pruneSnapshots();
    writeBackupRecord(this.dataDir, {
      ...record,
      pruneDueAt: nowMs + PRUNE_INTERVAL_MS,
    });
    this.log.info('old snapshots pruned');
  }

  /** Undefined until this market has been sent to this repository. */
  private readRecord(): BackupRecord | undefined {
    const record = readBackupRecord(this.dataDir);
    return record?.addressHash === this.repository.addressHash
      ? record
      : undefined;
  }

  private async checkRepository(): Promise<void> {
    // A repository that has vanished, as under a lost mount, must not be replaced by a local one.
    const snapshots = this.readRecord()
      ? await this.repository.listSnapshots()
      : await this.repository.listOrInitialise();
    checkLineage(getLineage(this.context.store), snapshots);
    const latest = findLatestSnapshot(snapshots);
    this.lastSequence = latest ? getSequence(latest) : 0;
    await this.repository.removeStaleLocks();
  }

  private async sendSnapshot(): Promise<void> {
    const nowMs = this.context.clock.now();
    if (nowMs >= this.lineageCheckDueAt) {
      await this.checkRepository();
      this.lineageCheckDueAt = nowMs + LINEAGE_CHECK_INTERVAL_MS;
    }
    try {
      await withSnapshotLock(this.dataDir, () => this.stageAndSend());
    } catch (error) {
      // While the repository is out of reach, another host may take over.
      this.lineageCheckDueAt = 0;
      throw error;
    }
  }

  private async stageAndSend(): Promise<void> {
    const { context, dataDir } = this;
    const stagingDir = getStagingDir(dataDir);
    // Unlinked, not truncated: the restic of a killed run may still be reading it.
    removeStagingDir(dataDir);
    try {
      await takeSnapshot(context, stagingDir, this.signal);
      // The hashes that recognise an erased, suspended buyer match only under this key.
      writeFileSync(signingKeyPath(stagingDir), signingKey(context.settings), {
        mode: 0o600,
      });
      makePrivateDir(photosDir(dataDir));
      // restic would store a symbolic link, and not the folder that it points to.
      const paths = [stagingDir, photosDir(dataDir)].map(path =>
        realpathSync(path),
      );
      await this.repository.sendSnapshot(
        paths,
        buildLineageTags(getLineage(context.store), ++this.lastSequence),
      );
    } finally {
      await removeSnapshot(stagingDir);
    }
  }
}
