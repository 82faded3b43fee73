import type { Logger } from 'pino';
import type { RateLimiter } from './access/rateLimiter';
import type { Tokens } from './access/tokens';
import type { Clock } from './clock';
import type { ReadStore, Store } from './database/store';
import type { ReadScheduler } from './http/readScheduler';
import type { Mailer } from './mail/mailer';
import type { Publisher } from './realtime/publisher';
import type { Settings } from './settings';

/** What a query receives. It cannot write, publish or send mail. */
export interface QueryContext {
  readonly store: ReadStore;
  readonly clock: Clock;
}

/** Adds writes. `npm run admin` has this much, beside a running server. */
export interface WriteContext extends QueryContext {
  readonly store: Store;
}

/** What a command or a job of the running server receives. */
export interface CommandContext extends WriteContext {
  readonly publisher: Publisher;
  readonly settings: Settings;
  readonly log: Logger;
}

/** Adds what authentication and mail need. */
export interface ServerContext extends CommandContext {
  readonly tokens: Tokens;
  readonly limiter: RateLimiter;
  readonly readScheduler: ReadScheduler;
  /** Undefined if SMTP_URL is not set. */
  readonly mailer: Mailer | undefined;
}
