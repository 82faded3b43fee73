import { systemRefusals } from '@kwian/core/contract/refusals/system';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@kwian/core/limits';
import { RateLimiterMemory } from 'rate-limiter-flexible';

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
  // By account, and again by recipient.
  confirmationMails: { count: 10, perMs: HOUR_MS },
  // By network address, and so loose.
  anonymous: { count: 300, perMs: MINUTE_MS },
  enquiries: { count: 20, perMs: HOUR_MS },
} as const;

export type RateLimit = keyof typeof RATE_LIMITS;

export class RateLimiter {
  private readonly counters = new Map<RateLimit, RateLimiterMemory>();
  private readonly lastAttempts = new Map<string, Promise<unknown>>();

  constructor(private readonly scale: number) {}

  /** A limit as the operator has scaled it. */
  scaled(count: number): number {
    return Math.ceil(count * this.scale);
  }

  /** Counts one use. Returns the seconds to wait if `key` is over the limit, or else 0. */
  async count(limit: RateLimit, key: string): Promise<number> {
    const counter = this.getCounter(limit);
    const { consumedPoints, msBeforeNext } = await counter.penalty(key);
    if (consumedPoints <= counter.points) return 0;
    return Math.max(1, Math.ceil(msBeforeNext / SECOND_MS));
  }

  /** Counts one use, and refuses it if `key` is over the limit. */
  async spend(limit: RateLimit, key: string): Promise<void> {
    const waitSeconds = await this.count(limit, key);
    if (waitSeconds > 0) throw systemRefusals.rate_limited(waitSeconds);
  }

  /**
   * Limits the failures in a row. A key's attempts run serially, since until one has ended
   * nobody knows whether it counts.
   */
  limitFailures<Result>(
    limit: RateLimit,
    key: string,
    attempt: () => Promise<Result>,
  ): Promise<Result> {
    const queuedAttempt = Promise.allSettled([this.lastAttempts.get(key)])
      .then(async () => {
        await this.spend(limit, key);
        const result = await attempt();
        await this.getCounter(limit).delete(key);
        return result;
      })
      .finally(() => {
        if (this.lastAttempts.get(key) === queuedAttempt)
          this.lastAttempts.delete(key);
      });
    this.lastAttempts.set(key, queuedAttempt);
    return queuedAttempt;
  }

  private getCounter(limit: RateLimit): RateLimiterMemory {
    let counter = this.counters.get(limit);
    if (!counter) {
      const { count, perMs } = RATE_LIMITS[limit];
      counter = new RateLimiterMemory({
        points: this.scaled(count),
        duration: perMs / SECOND_MS,
      });
      this.counters.set(limit, counter);
    }
    return counter;
  }
}
