import type { Market } from '../market';

/** Does whatever is due by the market's clock. Running it twice, or late, is safe. */
export interface Job {
  readonly name: string;
  readonly everyMs: number;
  run(market: Market): void | Promise<void>;
}
