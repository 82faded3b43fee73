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

  constructor(private readonly scale: number) {}

  /** A limit as the operator has scaled it. */
  scaled(count: number): number {
    return Math.ceil(count * this.scale);
  }

  /** Counts one use, and refuses it if `key` is over the limit. */
  async spend(limit: RateLimit, key: string): Promise<void> {
    const { totalHits, resetTime } = await this.counter(limit).increment(key);
    if (totalHits <= this.scaled(RATE_LIMITS[limit].count)) return;
    const waitMs = Number(resetTime) - systemClock.now();
    throw systemRefusals.rate_limited(
      Math.max(1, Math.ceil(waitMs / SECOND_MS)),
    );
  }

  forgive(limit: RateLimit, key: string): Promise<void> {
    return this.counter(limit).resetKey(key);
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
