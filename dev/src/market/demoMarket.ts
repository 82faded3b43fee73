import {
  existsSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { rateRoutes } from '@kwian/core/contract/admin/rate';
import { bangkokDay, bangkokDayStartMs } from '@kwian/core/format/time';
import { DAY_MS, SECOND_MS } from '@kwian/core/limits';
import { systemClock, type Clock } from '@kwian/server/platform/clock';
import { lockDataDir } from '@kwian/server/platform/database/lock';
import { lockPath } from '@kwian/server/platform/paths';
import { startDevServer, type DevServer } from '../devServer';
import { moveGoods } from './deliveries';
import { DemoScenario, unlessRefused } from './demoScenario';
import { addLatestArrivals, foundMarket } from './founding';
import { HISTORY_DAYS, historyBetween } from './history';
import { keepLotOnHold, resumeExpiringHolds } from './holds';
import { restock } from './offers';
import { rivalBids, RIVALS } from './rivals';

const BETWEEN_RIVALS_MS = 4 * SECOND_MS;
const THB_PER_USD = 35.2;

export interface DemoMarket {
  readonly url: string;
  /** Keeps the sellers and rivals at work until `signal` aborts. */
  trade(signal: AbortSignal): Promise<void>;
  stop(): Promise<void>;
}

/** Holds the time up to which the market has traded. Absent until a first start has finished. */
const bookmarkPath = (dataDir: string): string => join(dataDir, 'traded-until');

function readBookmark(dataDir: string): number | undefined {
  const path = bookmarkPath(dataDir);
  return existsSync(path) ? Number(readFileSync(path, 'utf8')) : undefined;
}

function discardUnfinishedStart(dataDir: string): void {
  for (const name of readdirSync(dataDir)) {
    const path = join(dataDir, name);
    if (path !== lockPath(dataDir)) rmSync(path, { recursive: true });
  }
}

/** Winds the server's clock forward to the present, trading on the way. */
async function catchUp(
  scenario: DemoScenario,
  { clock, jobs }: DevServer,
  present: Clock,
): Promise<void> {
  await resumeExpiringHolds(scenario, present.now());
  const steps = await historyBetween(scenario, clock.now(), present.now());
  for (const { atMs, act } of steps) {
    clock.set(Math.max(atMs, clock.now()));
    await jobs.runAll();
    await unlessRefused(act());
  }
  clock.set(present.now());
  await jobs.runAll();
  await restock(scenario);
  await keepLotOnHold(scenario);
  const body = { thbPerUsd: THB_PER_USD };
  await unlessRefused(scenario.admin.call(rateRoutes.set, { body }));
}

/** Starts the server on `dataDir`, as if its market had been trading all along. */
export async function openDemoMarket(
  dataDir: string,
  port: string,
  present = systemClock,
): Promise<DemoMarket> {
  const unlock = lockDataDir(dataDir);
  const tradedUntilMs = readBookmark(dataDir);
  const isNew = tradedUntilMs === undefined;
  if (isNew) discardUnfinishedStart(dataDir);

  const firstDay = bangkokDay(present.now() - (HISTORY_DAYS - 1) * DAY_MS);
  const server = await startDevServer(
    dataDir,
    port,
    tradedUntilMs ?? bangkokDayStartMs(firstDay),
  );
  const scenario = new DemoScenario(server.url, server.clock);
  const bookmark = (): void =>
    writeFileSync(bookmarkPath(dataDir), String(server.clock.now()));

  await (isNew
    ? foundMarket(scenario, server.context)
    : scenario.signEveryoneIn());
  await catchUp(scenario, server, present);
  if (isNew) await addLatestArrivals(scenario);
  bookmark();

  return {
    url: server.url,
    async trade(signal) {
      for (;;) {
        for (const rival of RIVALS) {
          await sleep(BETWEEN_RIVALS_MS, null, { signal }).catch(() => null);
          if (signal.aborted) return;
          await rivalBids(scenario, rival);
        }
        await restock(scenario);
        await keepLotOnHold(scenario);
        await moveGoods(scenario);
        bookmark();
      }
    },
    async stop() {
      await server.stop();
      bookmark();
      unlock();
    },
  };
}
