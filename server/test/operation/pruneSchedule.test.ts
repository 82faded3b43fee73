import { HOUR_MS } from '@kwian/core/limits';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { BackupSender } from '../../src/cli/backup/backupSender';
import { createLog } from '../../src/platform/system/log';
import { startMarket, type TestMarket } from '../support/testMarket';

let market: TestMarket;
beforeEach(async () => {
  market = await startMarket();
});
afterEach(() => market.stop());

/** Offers two chances to prune in each hour of a day, and returns the hour of each attempt. */
async function listPruneHours(pruneSnapshots = () => Promise.resolve()) {
  const repository = {
    listSnapshots: () => [],
    listOrInitialise: () => [],
    removeStaleLocks: vi.fn(),
    sendSnapshot: vi.fn(),
    pruneSnapshots: vi.fn(pruneSnapshots),
  };
  const sender = new BackupSender(
    market.server.context,
    repository,
    createLog('silent'),
  );
  await sender.sendChanges();
  const hours = [];
  for (let hour = 0; hour < 24; hour++) {
    await Promise.allSettled([sender.pruneIfDue()]);
    await Promise.allSettled([sender.pruneIfDue()]);
    hours.push(
      ...repository.pruneSnapshots.mock.calls.splice(0).map(() => hour),
    );
    market.clock.advance(HOUR_MS);
  }
  return hours;
}

it('prunes an idle market every six hours', async () => {
  expect(await listPruneHours()).toEqual([0, 6, 12, 18]);
});

it('waits at most 18 hours for a pause in trading', async () => {
  await market.offer((await market.cooperative()).seller, {
    durationMin: 48 * 60,
  });
  expect(await listPruneHours()).toEqual([18]);
});

it('repeats a failed prune once an hour', async () => {
  expect(
    await listPruneHours(() => Promise.reject(new Error('locked'))),
  ).toHaveLength(24);
});
