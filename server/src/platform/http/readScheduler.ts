import assert from 'node:assert';
import { runInTimeSlices } from '../timeSlices';

const SLOW_READ_MS = 5;
const MAX_COOLDOWN_MS = 500;
/** After a slow read, those queued behind it wait this many times as long as it took. */
const COOLDOWN_FACTOR = 4;
/** Bounds the rate of a client that repeats refused reads. */
const REFUSAL_COOLDOWN_MS = 2;

interface QueuedRead {
  readonly minCooldownMs: number;
  read(): unknown;
  resolve(answer: unknown): void;
  reject(error: unknown): void;
}

const getCooldownMs = (elapsedMs: number): number =>
  elapsedMs < SLOW_READ_MS
    ? 0
    : Math.min(elapsedMs * COOLDOWN_FACTOR, MAX_COOLDOWN_MS);

/**
 * Runs reads in time slices, one account after another, with bids served in between. Neither
 * a reconnecting market nor one account's queue of slow reads can then hold up a bid.
 */
export class ReadScheduler {
  private readonly queuesByAccount = new Map<string, QueuedRead[]>();
  private readonly readyAccountIds: string[] = [];

  schedule(
    accountId: string,
    read: () => unknown,
    minCooldownMs = 0,
  ): Promise<unknown> {
    return new Promise((resolve, reject) => {
      const queued = { minCooldownMs, read, resolve, reject };
      const queue = this.queuesByAccount.get(accountId);
      if (queue) {
        queue.push(queued);
      } else {
        this.queuesByAccount.set(accountId, [queued]);
        this.markReady(accountId);
      }
    });
  }

  delayRefusal(accountId: string): Promise<unknown> {
    return this.schedule(accountId, () => undefined, REFUSAL_COOLDOWN_MS);
  }

  private markReady(accountId: string): void {
    this.readyAccountIds.push(accountId);
    runInTimeSlices(this.serveNextAccount);
  }

  private readonly serveNextAccount = (): boolean => {
    const accountId = this.readyAccountIds.shift();
    if (accountId !== undefined) void this.runNextRead(accountId);
    return this.readyAccountIds.length > 0;
  };

  private async runNextRead(accountId: string): Promise<void> {
    const queue = this.queuesByAccount.get(accountId) ?? [];
    const queued = queue.shift();
    assert(queued, `Account ${accountId} is ready without a queued read`);
    const startMs = performance.now();

    try {
      const answer = queued.read();
      // Awaiting a synchronous answer would add the rest of the slice to its time.
      queued.resolve(answer instanceof Promise ? await answer : answer);
    } catch (error) {
      queued.reject(error);
    }
    const cooldownMs = Math.max(
      getCooldownMs(performance.now() - startMs),
      queued.minCooldownMs,
    );
    if (queue.length === 0) this.queuesByAccount.delete(accountId);
    else if (cooldownMs === 0) this.markReady(accountId);
    else setTimeout(() => this.markReady(accountId), cooldownMs);
  }
}
