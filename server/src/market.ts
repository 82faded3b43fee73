import type { Logger } from 'pino';
import type { Tokens } from './access/tokens';
import type { Clock } from './clock';
import type { RateLimiter } from './access/rateLimiter';
import type { Mailer } from './mail/mailer';
import type { Publisher } from './realtime/publisher';
import type { Settings } from './settings';
import type { Store } from './store/store';

/** What every command, query and job works with. */
export interface Market {
  readonly store: Store;
  readonly clock: Clock;
  readonly publisher: Publisher;
  readonly tokens: Tokens;
  readonly limiter: RateLimiter;
  /** Absent where the operator has set no SMTP server. */
  readonly mailer: Mailer | undefined;
  readonly settings: Settings;
  readonly log: Logger;
}

/** The part of the market that `npm run admin` has, beside a running server. */
export type Records = Pick<Market, 'store' | 'clock'>;
