import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { deskRoutes } from '@kwian/core/contract/admin/desk';
import { orderRoutes } from '@kwian/core/contract/orders/orders';
import { getUploadId } from '@kwian/core/contract/services/uploads';
import { MINUTE_MS } from '@kwian/core/limits';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { runCommand } from '../../src/cli/commands';
import { systemClock } from '../../src/platform/clock';
import {
  databasePath,
  photoPath,
  signingKeyPath,
} from '../../src/platform/paths';
import { readSettings } from '../../src/platform/settings';
import { ADMIN_LOGIN } from '../support/scenario';
import { startMarket, type TestMarket } from '../support/testMarket';
import { copyFirstReleaseBackup } from './firstReleaseBackup';
import { scratchDir } from './scratchDir';

let market: TestMarket;
beforeEach(async () => {
  market = await startMarket();
  vi.spyOn(systemClock, 'now').mockImplementation(() => market.clock.now());
});
afterEach(async () => {
  vi.restoreAllMocks();
  await market.stop();
});

const runAdminCommand = async (...words: string[]) =>
  runCommand(readSettings({ DATA_DIR: market.dataDir }), words);

async function makeBackup() {
  const folder = join(scratchDir(), 'backup');
  await runAdminCommand('backup', folder);
  return folder;
}

async function loseHostAndRestore(folder: string) {
  await market.stop();
  await runAdminCommand('restore', folder);
  await market.start();
}

it('puts the auctions that were live on hold, and audits the restore', async () => {
  const auction = await market.offer((await market.cooperative()).seller);
  await loseHostAndRestore(await makeBackup());
  await market.admin.signIn(ADMIN_LOGIN);

  expect(await market.auction(auction)).toMatchObject({
    status: 'live',
    heldAt: expect.any(String),
  });
  const { items } = await market.admin.call(deskRoutes.auditLog, {});
  expect(items).toContainEqual(
    expect.objectContaining({
      action: 'market_restored',
      source: 'command_line',
    }),
  );
});

it('takes the signing key from a copy of DATA_DIR', async () => {
  const folder = await makeBackup();
  writeFileSync(signingKeyPath(folder), 'the old key');
  await market.stop();

  expect(await runAdminCommand('restore', folder)).not.toContain(
    'no signing key',
  );
  expect(readFileSync(signingKeyPath(market.dataDir), 'utf8')).toBe(
    'the old key',
  );
});

it('hands out no number twice, also when one snapshot is restored again', async () => {
  const firstBuyer = await market.buyer();
  const { seller } = await market.cooperative();
  const auction = await market.offer(seller);
  const folder = await makeBackup();

  async function tradeOnce() {
    const buyer = await market.signInAgain(firstBuyer);
    const bid = await market.bid(buyer, auction, 50, 15_000);
    await market.close(auction);
    const { lotNumber } = await market.offer(await market.signInAgain(seller));
    const [order] = (await buyer.call(orderRoutes.list, {})).items;
    const [notice] = await market.notifications(buyer);
    return [bid.id, order.reference, `lot ${lotNumber}`, `notice ${notice.id}`];
  }

  const numbers = await tradeOnce();
  for (let restoreCount = 0; restoreCount < 2; restoreCount++) {
    await loseHostAndRestore(folder);
    await market.admin.signIn(ADMIN_LOGIN);
    await market.resumeAuction(auction);
    numbers.push(...(await tradeOnce()));
  }
  expect(new Set(numbers).size).toBe(12);
  expect(await runAdminCommand('verify')).toBe(
    'Every order agrees with its bids.',
  );
});

it("skips ahead even if the new host's clock is behind the snapshot", async () => {
  const { seller } = await market.cooperative();
  const folder = await makeBackup();
  const lostLot = await market.offer(seller);
  market.clock.advance(-60 * MINUTE_MS);
  await loseHostAndRestore(folder);
  await market.admin.signIn(ADMIN_LOGIN);

  const { lotNumber } = await market.offer(await market.signInAgain(seller));
  expect(lotNumber).toBe(lostLot.lotNumber + 1000);
});

describe('a backup that lacks a photo', () => {
  async function backUpWithoutPhoto() {
    await market.photo(market.admin);
    const url = await market.photo(market.admin);
    const folder = await makeBackup();
    rmSync(photoPath(folder, getUploadId(url)));
    await market.stop();
    return folder;
  }

  it('is refused, and leaves nothing behind', async () => {
    await expect(
      runAdminCommand('restore', await backUpWithoutPhoto()),
    ).rejects.toThrow('1 of 2 photos are missing');
    expect(readdirSync(market.dataDir)).toEqual(['server.lock']);
  });

  it('is restored with --allow-missing-photos', async () => {
    const folder = await backUpWithoutPhoto();
    expect(
      await runAdminCommand('restore', folder, '--allow-missing-photos'),
    ).toContain('Photos: 1. Warning: photos without a file: 1.');
  });
});

describe('a folder of release 1.0.0', () => {
  it('is restored with its live auctions on hold and its numbers skipped', async () => {
    await loseHostAndRestore(copyFirstReleaseBackup());

    const { store } = market;
    expect(
      store.all("SELECT DISTINCT held_at FROM auctions WHERE status = 'live'"),
    ).toEqual([{ held_at: market.clock.now() }]);
    const { gap } = store.get<{ gap: number }>(
      "SELECT last_value - (SELECT max(number) FROM orders) AS gap FROM counters WHERE name = 'order'",
    );
    expect(gap).toBeGreaterThanOrEqual(1000);
    expect(await runAdminCommand('verify')).toBe(
      'Every order agrees with its bids.',
    );
  });

  it('is left as it was', async () => {
    const folder = copyFirstReleaseBackup();
    const bytes = readFileSync(databasePath(folder));
    await loseHostAndRestore(folder);

    expect(readFileSync(databasePath(folder)).equals(bytes)).toBe(true);
  });
});

describe('a dry run beside the running market', () => {
  it('checks the backup and leaves no copy', async () => {
    await market.photo(await market.buyer());
    const folder = await makeBackup();
    const expectedNames = readdirSync(market.dataDir);
    expect(await runAdminCommand('restore', folder, '--dry-run')).toMatch(
      /^Nothing was changed.*Photos: 2\.$/,
    );
    expect(readdirSync(market.dataDir)).toEqual(expectedNames);
  });

  it('fails for a damaged backup', async () => {
    const folder = await makeBackup();
    writeFileSync(databasePath(folder), 'not a database');
    await expect(
      runAdminCommand('restore', folder, '--dry-run'),
    ).rejects.toThrow('is damaged');
  });
});
