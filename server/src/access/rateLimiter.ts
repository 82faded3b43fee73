import { systemRefusals } from '@kwian/core/contract/refusals/system';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@kwian/core/limits';
import { MemoryStore, type Options } from 'express-rate-limit';
import { systemClock } from '../clock';

/** Counted apart, so that no amount of browsing uses up a buyer's bids. */
export const RATE_LIMITS = {
  // By account, since Thai carriers put many phones behind one address.
  reads: { count: 1200, perMs: MINUTE_MS },
  writes: { count: 300, perMs: MINUTE_MS },
  bids: { count: 300, perMs: MINUTE_MS },
  uploads: { count: 60, perMs: 10 * MINUTE_MS },
  refreshes: { count: 60, perMs: MINUTE_MS },
  socketRequests: { count: 600, perMs: MINUTE_MS },
  knownDeviceSignIns: { count: 10, perMs: 5 * MINUTE_MS },
  // By e-mail address; at sign-in, together with the network address.
  passwordGuesses: { count: 10, perMs: 5 * MINUTE_MS },
  resetMails: { count: 5, perMs: HOUR_MS },
  // By network address, and so loose.
  anonymous: { count: 300, perMs: MINUTE_MS },
  enquiries: { count: 20, perMs: HOUR_MS },
} as const;

export type RateLimit = keyof typeof RATE_LIMITS;

export class RateLimiter {
  private readonly counters = new Map<RateLimit, MemoryStore>();
  private readonly lastInLine = new Map<string, Promise<unknown>>();

  constructor(private readonly scale: number) {}

  /** A limit as the operator has scaled it. */
  scaled(count: number): number {
    return Math.ceil(count * this.scale);
  }

  /** Counts one use. Returns the seconds to wait if `key` is over the limit, or else 0. */
  async count(limit: RateLimit, key: string): Promise<number> {
    const { totalHits, resetTime } = await this.counter(limit).increment(key);
    if (totalHits <= this.scaled(RATE_LIMITS[limit].count)) return 0;
    const waitMs = Number(resetTime) - systemClock.now();
    return Math.max(1, Math.ceil(waitMs / SECOND_MS));
  }

  /** Counts one use, and refuses it if `key` is over the limit. */
  async spend(limit: RateLimit, key: string): Promise<void> {
    const waitSeconds = await this.count(limit, key);
    if (waitSeconds > 0) throw systemRefusals.rate_limited(waitSeconds);
  }

  /**
   * Limits the failures in a row. A key's attempts take turns, since until one has ended
   * nobody knows whether it counts.
   */
  limitFailures<Result>(
    limit: RateLimit,
    key: string,
    attempt: () => Promise<Result>,
  ): Promise<Result> {
    const turn = Promise.allSettled([this.lastInLine.get(key)])
      .then(async () => {
        await this.spend(limit, key);
        const result = await attempt();
        await this.counter(limit).resetKey(key);
        return result;
      })
      .finally(() => {
        if (this.lastInLine.get(key) === turn) this.lastInLine.delete(key);
      });
    this.lastInLine.set(key, turn);
    return turn;
  }

  close(): void {
    for (const counter of this.counters.values()) counter.shutdown();
  }

  private counter(limit: RateLimit): MemoryStore {
    let counter = this.counters.get(limit);
    if (!counter) {
      counter = new MemoryStore();
      counter.init({ windowMs: RATE_LIMITS[limit].perMs } as Options);
      this.counters.set(limit, counter);
    }
    return counter;
  }
}
