import { setImmediate } from 'node:timers/promises';
import type { Logger } from 'pino';
import type { Store } from '../../platform/database/store';
import { isAmbiguousCommit } from '../../platform/http/asRefusal';
import { runBeforeNextSlice } from '../../platform/timeSlices';

const MAX_BATCH_DELAY_MS = 8;

interface QueuedWrite {
  /** May run again after a rollback. */
  write(): void;
  resolve(): void;
  reject(error: unknown): void;
}

/** Runs writes in order of arrival. Those that arrive together share one commit. */
export class CommitQueue {
  private openBatch: QueuedWrite[] = [];

  constructor(
    private readonly store: Store,
    private readonly log: Logger,
  ) {}

  /** Resolves after the commit, also for a refusal, which may depend on an uncommitted bid. */
  enqueue<Result>(work: () => Result): Promise<Result> {
    return new Promise((resolve, reject) => {
      let result: Result;
      const batchSize = this.openBatch.push({
        write() {
          result = work();
        },
        resolve: () => resolve(result),
        reject,
      });
      if (batchSize === 1) runBeforeNextSlice(this.closeBatch());
    });
  }

  /**
   * Requests that arrive while others are being parsed are read in the next event-loop
   * iteration, so a batch stays open while it grows. A single bid is not delayed.
   */
  private async closeBatch(): Promise<void> {
    const deadlineMs = performance.now() + MAX_BATCH_DELAY_MS;
    let previousSize: number;
    do {
      previousSize = this.openBatch.length;
      await setImmediate();
    } while (
      this.openBatch.length > previousSize &&
      performance.now() < deadlineMs
    );
    this.commitBatch(this.openBatch.splice(0));
  }

  /** If the batch fails, each write is tried alone, so that it fails only by its own fault. */
  private commitBatch(batch: readonly QueuedWrite[]): void {
    const transaction = { isCommitted: false };
    try {
      this.store.transaction(() => {
        this.store.afterCommit(() => {
          transaction.isCommitted = true;
          for (const queued of batch) queued.resolve();
        });
        for (const queued of batch) queued.write();
      });
    } catch (error) {
      if (transaction.isCommitted) {
        this.log.error({ err: error }, 'A committed change was not published');
      } else if (batch.length === 1 || isAmbiguousCommit(error)) {
        for (const queued of batch) queued.reject(error);
      } else {
        for (const queued of batch) this.commitBatch([queued]);
      }
    }
  }
}
