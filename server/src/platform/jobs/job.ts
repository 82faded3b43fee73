import type { ServerContext } from '../context';

/** Does whatever is due by the market's clock. Running it twice, or late, is safe. */
export interface Job<Context = ServerContext> {
  readonly name: string;
  readonly everyMs: number;
  /** Left out of the catch-up at startup, which it could delay. */
  readonly isDeferred?: true;
  readonly run: (context: Context) => void | Promise<void>;
}
