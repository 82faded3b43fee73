import fs from 'node:fs/promises';
import { syncBuiltinESMExports } from 'node:module';
import { operationRoutes } from '@kwian/core/contract/admin/operations';
import { auctionRoutes } from '@kwian/core/contract/auctions/auctions';
import { systemRoutes } from '@kwian/core/contract/services/system';
import { DAY_MS, MINUTE_MS } from '@kwian/core/limits';
import { afterAll, expect, it, onTestFinished, vi } from 'vitest';
import { writeBackupRecord } from '../../src/platform/backup/backupRecord';
import { createLog } from '../../src/platform/system/log';
import { startMarket } from '../support/testMarket';

const market = await startMarket({ log: createLog('silent') });
afterAll(() => market.stop());

const getHealthStatus = async () =>
  (await market.visitor().send(systemRoutes.health)).status;
const getStorageStatus = () => market.admin.call(operationRoutes.storageStatus);

function fillDisk() {
  const statfs = vi
    .spyOn(fs, 'statfs')
    .mockResolvedValue({ bavail: 0, bsize: 4096 });
  syncBuiltinESMExports();
  onTestFinished(() => {
    statfs.mockRestore();
    syncBuiltinESMExports();
  });
}

it('answers 503 from the first bid that cannot be saved, until there is room again', async () => {
  const auction = await market.offer((await market.cooperative()).seller);
  const buyers = [await market.buyer(), await market.buyer()];
  market.store.db.exec('VACUUM; PRAGMA max_page_count = 1');
  let status = 201;
  for (let index = 0; status === 201; index++) {
    ({ status } = await buyers[index % 2].send(auctionRoutes.bid, {
      params: { id: auction.id },
      body: { qtyT: 50, priceTHB: 15_000 + index * 100 },
    }));
  }
  expect([status, await getHealthStatus(), await getHealthStatus()]).toEqual([
    503, 503, 503,
  ]);

  market.store.db.pragma('max_page_count = 1000000');
  expect(await getHealthStatus()).toBe(200);
});

it('answers 503 on a full disk before any write has failed', async () => {
  fillDisk();
  expect(await getHealthStatus()).toBe(503);
});

it('writes nothing while it is healthy', async () => {
  const countChanges = () => market.store.get('SELECT total_changes()');
  const changeCount = countChanges();

  expect(await getHealthStatus()).toBe(200);
  expect(countChanges()).toEqual(changeCount);
});

it('tells admins of a full disk', async () => {
  fillDisk();
  expect((await getStorageStatus()).disk).toEqual({
    freeBytes: 0,
    isLow: true,
  });
});

it('tells admins that there is no backup', async () => {
  expect((await getStorageStatus()).backup).toBeNull();
});

it.each([
  [5 * MINUTE_MS, { ageSeconds: 300, isStale: false, isPruneOverdue: false }],
  [6 * MINUTE_MS, { isStale: true, isPruneOverdue: false }],
  [DAY_MS + 1, { isStale: true, isPruneOverdue: true }],
])('reports a backup that stopped %i ms ago as %j', async (ageMs, expected) => {
  const stoppedAt = market.clock.now() - ageMs;
  writeBackupRecord(market.dataDir, {
    upToDateAt: stoppedAt,
    pruneDueAt: stoppedAt,
  });

  expect((await getStorageStatus()).backup).toMatchObject(expected);
});
