import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { accountRoutes } from '@kwian/core/contract/admin/account';
import { deskRoutes } from '@kwian/core/contract/admin/desk';
import { operationRoutes } from '@kwian/core/contract/admin/operations';
import { getUploadId } from '@kwian/core/contract/services/uploads';
import { toIso } from '@kwian/core/format/time';
import { DAY_MS, MINUTE_MS } from '@kwian/core/limits';
import Database from 'better-sqlite3';
import {
  afterEach,
  beforeEach,
  describe,
  expect,
  it,
  onTestFinished,
  vi,
} from 'vitest';
import { sweepErasedData } from '../../src/admin/account/sweep';
import {
  getStagingDir,
  tryLockSnapshot,
} from '../../src/platform/backup/staging';
import { databasePath, photoPath } from '../../src/platform/paths';
import { createLog } from '../../src/platform/system/log';
import type { Client } from '../support/client';
import { foundOnDisk } from '../support/disk';
import { startMarket, type TestMarket } from '../support/testMarket';

let market: TestMarket;
let buyer: Client;
beforeEach(async () => {
  market = await startMarket({ log: createLog('silent') });
  buyer = await market.signUp();
  vi.spyOn(market.store.db, 'exec');
});
afterEach(() => market.stop());

const countRewrites = () =>
  vi.mocked(market.store.db).exec.mock.calls.filter(([sql]) => sql === 'VACUUM')
    .length;
const getRewriteStatus = async () =>
  (await market.admin.call(operationRoutes.storageStatus)).rewrite;
const offerLot = async (terms = {}) =>
  market.offer((await market.cooperative()).seller, terms);

async function eraseBuyer() {
  const { id } = await buyer.call(accountRoutes.requestDeletion);
  await market.admin.call(accountRoutes.completeDeletion, { params: { id } });
}

describe('after an erasure the server', () => {
  it('rewrites at once if nothing is live', async () => {
    await eraseBuyer();

    expect(countRewrites()).toBe(1);
    expect(foundOnDisk(market.dataDir, [buyer.email])).toEqual([]);
    expect(await getRewriteStatus()).toBeNull();
  });

  it('empties the log, but rewrites only once the live auction has closed', async () => {
    const auction = await offerLot();
    await eraseBuyer();
    expect(foundOnDisk(market.dataDir, [buyer.email])).toEqual([]);
    await market.runJobs();
    expect(countRewrites()).toBe(0);

    await market.close(auction);
    expect(countRewrites()).toBe(1);
  });

  it('does not rewrite within five minutes of an opening', async () => {
    await offerLot({ startsAt: toIso(market.clock.now() + 60 * MINUTE_MS) });
    await market.advance(55 * MINUTE_MS);
    await eraseBuyer();

    expect(countRewrites()).toBe(0);
  });

  it('reports the rewrite as overdue after three days of trading, and still waits', async () => {
    await offerLot({ durationMin: 7 * 24 * 60 });
    await eraseBuyer();
    const pendingSince = toIso(market.clock.now());
    expect(await getRewriteStatus()).toEqual({
      pendingSince,
      isOverdue: false,
      isBlocked: true,
    });

    await market.advance(3 * DAY_MS);
    expect(await getRewriteStatus()).toMatchObject({ isOverdue: true });
    expect(countRewrites()).toBe(0);
  });

  it('repeats a failed rewrite only after ten minutes', async () => {
    vi.mocked(market.store.db).exec.mockImplementationOnce(() => {
      throw new Database.SqliteError('database or disk is full', 'SQLITE_FULL');
    });
    await eraseBuyer();
    await market.advance(9 * MINUTE_MS);
    expect(countRewrites()).toBe(1);

    await market.advance(MINUTE_MS);
    expect(await getRewriteStatus()).toBeNull();
  });

  it('rewrites once another process has stopped reading', async () => {
    const reader = new Database(databasePath(market.dataDir));
    reader.exec('BEGIN; SELECT 1 FROM users');
    await eraseBuyer();
    expect(countRewrites()).toBe(0);

    reader.close();
    await market.runJobs();
    expect(await getRewriteStatus()).toBeNull();
  });

  it('keeps a photo that a snapshot in progress may name, until it ends', async () => {
    const path = photoPath(
      market.dataDir,
      getUploadId(await market.photo(buyer)),
    );
    const endSnapshot = tryLockSnapshot(market.dataDir, 0);
    await eraseBuyer();
    await market.runJobs();
    expect(existsSync(path)).toBe(true);

    endSnapshot();
    sweepErasedData(market.server.context);
    expect(existsSync(path)).toBe(false);
    expect(countRewrites()).toBe(1);
  });

  it('removes the copy that a killed backup left, even during an auction', async () => {
    await offerLot();
    const stagingDir = getStagingDir(market.dataDir);
    mkdirSync(stagingDir, { recursive: true });
    writeFileSync(databasePath(stagingDir), market.store.db.serialize());
    await eraseBuyer();

    expect(foundOnDisk(market.dataDir, [buyer.email])).toEqual([]);
  });
});

describe("an admin's rewrite", () => {
  it('is refused while any lot takes bids', async () => {
    await market.holdAuction(await offerLot());
    await offerLot();
    await eraseBuyer();

    expect(
      await market.admin.refusal(operationRoutes.rewriteDatabase),
    ).toMatchObject({ status: 409, code: 'rewrite_blocked' });
    expect(countRewrites()).toBe(0);
  });

  it('runs once, and is audited, when every live lot is on hold', async () => {
    await market.holdAuction(await offerLot());
    await eraseBuyer();
    expect(await getRewriteStatus()).toMatchObject({ isBlocked: false });

    const requestRewrite = () =>
      market.admin.call(operationRoutes.rewriteDatabase, {
        idempotencyKey: 'resent',
      });
    expect([await requestRewrite(), await requestRewrite()]).toMatchObject([
      { rewrite: null },
      { rewrite: null },
    ]);
    expect(countRewrites()).toBe(1);
    const { items } = await market.admin.call(deskRoutes.auditLog, {});
    expect(items.slice(0, 2)).toMatchObject([
      { action: 'database_rewritten' },
      { action: 'deletion_completed' },
    ]);
  });

  it('is refused during a snapshot', async () => {
    onTestFinished(tryLockSnapshot(market.dataDir, 0));
    await eraseBuyer();

    expect(
      await market.admin.refusal(operationRoutes.rewriteDatabase),
    ).toMatchObject({ code: 'database_in_use' });
  });
});
