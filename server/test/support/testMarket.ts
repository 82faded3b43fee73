import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import type { Logger } from 'pino';
import { createServer, type MarketServer } from '../../src/createServer';
import { createAdmin } from '../../src/members/auth/createAdmin';
import { systemClock } from '../../src/platform/clock';
import { openStore } from '../../src/platform/database/openStore';
import type { Store } from '../../src/platform/database/store';
import { readSettings, type Environment } from '../../src/platform/settings';
import { createLog } from '../../src/platform/system/log';
import { Mailbox } from './mailbox';
import { ManualHostClocks } from './manualHostClocks';
import { MovableClock } from './movableClock';
import { ADMIN_LOGIN, Scenario } from './scenario';

/** A Monday, 09:00 in Bangkok. */
export const OPENING_TIME = '2027-02-01T02:00:00.000Z';

export interface MarketOptions {
  /** Time passes and jobs run by themselves, starting from the real time. */
  readonly ticking?: boolean;
  readonly now?: number | string;
  /** Rate limits are out of reach unless this sets RATE_LIMIT_SCALE. */
  readonly environment?: Environment;
  /** False for a market without an SMTP server. */
  readonly mail?: boolean;
  readonly log?: Logger;
}

/** The real server in this process, on a folder of its own, with a clock that can be moved. */
export class TestMarket extends Scenario<MovableClock> {
  readonly dataDir = mkdtempSync(join(tmpdir(), 'kwian-'));
  readonly mailbox = new Mailbox();
  readonly hostClocks = new ManualHostClocks(this.clock);
  private running: MarketServer | undefined;

  constructor(private readonly options: MarketOptions) {
    const { ticking, now } = options;
    const startAt = now ?? (ticking ? systemClock.now() : OPENING_TIME);
    super('http://127.0.0.1:0', new MovableClock(startAt, ticking));
  }

  get server(): MarketServer {
    if (!this.running) throw new Error('The market is not running');
    return this.running;
  }

  get store(): Store {
    return this.server.context.store;
  }

  /** Starts the server; after `halt`, on the same data and port. */
  async start(): Promise<void> {
    const { environment, mail = true, log, ticking } = this.options;
    this.running = createServer({
      settings: readSettings({
        DATA_DIR: this.dataDir,
        PORT: new URL(this.url).port,
        RATE_LIMIT_SCALE: '100000',
        ...environment,
      }),
      store: openStore(this.dataDir),
      clock: this.clock,
      hostClocks: this.hostClocks,
      mailer: mail ? this.mailbox : undefined,
      log: log ?? createLog('error'),
    });
    this.url = await this.running.start();
    if (!ticking) await this.running.jobs.stop();
  }

  /** Stops the server and keeps its data. */
  async halt(): Promise<void> {
    const server = this.running;
    this.running = undefined;
    await server?.stop();
    server?.context.store.db.close();
    // One whole turn of the loop, in which fetch learns that its idle connections are gone.
    await setImmediate();
    await setImmediate();
  }

  async restart(downtimeMs = 0): Promise<void> {
    await this.halt();
    this.clock.advance(downtimeMs);
    await this.start();
  }

  /** Stops the server and deletes its data. */
  async stop(): Promise<void> {
    await this.halt();
    rmSync(this.dataDir, { recursive: true, force: true });
  }

  async runJobs(): Promise<void> {
    const failed = await this.server.jobs.runAll();
    if (failed.length > 0) throw new Error(`Jobs failed: ${failed.join(', ')}`);
  }

  /** Moves the clock and runs the jobs. `clock.advance` alone leaves the jobs behind. */
  async advance(ms: number): Promise<void> {
    this.clock.advance(ms);
    await this.runJobs();
  }

  async advanceTo(instant: number | string): Promise<void> {
    this.clock.set(instant);
    await this.runJobs();
  }

  /** Moves to the end of an auction, extensions included, which closes it. */
  async close(auction: { id: string }): Promise<void> {
    await this.advanceTo((await this.auction(auction)).endsAt);
  }
}

/** A running market with one admin signed in, and nothing else. */
export async function startMarket(
  options: MarketOptions = {},
): Promise<TestMarket> {
  const market = new TestMarket(options);
  await market.start();
  await createAdmin(market, ADMIN_LOGIN);
  await market.admin.signIn(ADMIN_LOGIN);
  return market;
}
