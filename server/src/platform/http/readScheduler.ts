import { runInTimeSlices } from '../timeSlices';

const SLOW_READ_MS = 5;
const MAX_COOLDOWN_MS = 500;
/** After a slow read, its account waits this many times as long as it took. */
const COOLDOWN_FACTOR = 4;

/**
 * Runs reads in time slices, one account after another, with bids served in between. Neither
 * a reconnecting market nor one account's queue of slow reads can then hold up a bid.
 */
export class ReadScheduler {
  private readonly queuesByAccount = new Map<string, (() => void)[]>();
  private readonly readyAccountIds: string[] = [];

  schedule(accountId: string, read: () => unknown): Promise<unknown> {
    return new Promise(resolve => {
      // The inner promise turns an exception into a rejection.
      const runRead = (): void =>
        resolve(new Promise(settle => settle(read())));
      const queue = this.queuesByAccount.get(accountId);
      if (queue) {
        queue.push(runRead);
      } else {
        this.queuesByAccount.set(accountId, [runRead]);
        this.markReady(accountId);
      }
    });
  }

  private markReady(accountId: string): void {
    if (this.queuesByAccount.get(accountId)?.length)
      this.readyAccountIds.push(accountId);
    else this.queuesByAccount.delete(accountId);
    runInTimeSlices(this.serveNextAccount);
  }

  private readonly serveNextAccount = (): boolean => {
    const accountId = this.readyAccountIds.shift();
    if (accountId !== undefined) this.runNextRead(accountId);
    return this.readyAccountIds.length > 0;
  };

  private runNextRead(accountId: string): void {
    const startMs = performance.now();
    this.queuesByAccount.get(accountId)?.shift()?.();
    const elapsedMs = performance.now() - startMs;
    if (elapsedMs < SLOW_READ_MS) this.markReady(accountId);
    else
      setTimeout(
        () => this.markReady(accountId),
        Math.min(elapsedMs * COOLDOWN_FACTOR, MAX_COOLDOWN_MS),
      );
  }
}
