import { expect, test } from '@jest/globals';
import { operationRoutes } from '@kwian/core/contract/admin/operations';
import { operationRefusals } from '@kwian/core/contract/refusals/operations';
import { MINUTE_MS } from '@kwian/core/limits';
import { screen } from '@testing-library/react-native';
import { BuyerApp } from '../../src/presentation/BuyerApp';
import { fromNow } from '../support/fixtures';
import { TestApp } from '../support/TestApp';
import { tap } from '../verification/hands';

const createBackup = (ageMinutes: number, flags = {}) => ({
  upToDateAt: fromNow(-ageMinutes * MINUTE_MS),
  ageSeconds: ageMinutes * 60,
  isStale: false,
  isPruneOverdue: false,
  ...flags,
});

const createStatus = (overrides = {}) => ({
  backup: createBackup(0),
  rewrite: null,
  disk: { freeBytes: 42e9, isLow: false },
  ...overrides,
});

const OVERDUE = {
  pendingSince: '2027-01-20T02:00:00.000Z',
  isOverdue: true,
  isBlocked: false,
};

async function openAdminHome(overrides = {}) {
  const app = new TestApp({ role: 'admin' });
  app.api.answer(operationRoutes.storageStatus, createStatus(overrides));
  await app.launch(BuyerApp);
  return app;
}

test('a fresh backup shows its age and no warning', async () => {
  await openAdminHome();
  expect(screen.getByText('Under a minute ago')).toBeOnTheScreen();
  expect(screen.queryByText(/whoever runs/)).toBeNull();
});

test('a stale backup shows its age and one warning', async () => {
  await openAdminHome({
    backup: createBackup(90, { isStale: true, isPruneOverdue: true }),
  });
  expect(screen.getByText('1 h 30 min ago')).toBeOnTheScreen();
  expect(screen.getByText('Backups have stopped')).toBeOnTheScreen();
  expect(screen.getAllByText(/whoever runs/)).toHaveLength(1);
});

test.each([
  ['The market has no backup', { backup: null }],
  ['The disk is almost full', { disk: { freeBytes: 1e8, isLow: true } }],
  [
    'Old backups are not being deleted',
    { backup: createBackup(0, { isPruneOverdue: true }) },
  ],
])('the home warns "%s"', async (title, overrides) => {
  await openAdminHome(overrides);
  expect(screen.getByText(title)).toBeOnTheScreen();
});

test('a blocked rewrite says what to do in place of its button', async () => {
  await openAdminHome({ rewrite: { ...OVERDUE, isBlocked: true } });
  expect(screen.getByText(/hold every live lot/)).toBeOnTheScreen();
  expect(screen.queryByText('Clear now')).toBeNull();
});

test('a confirmed rewrite removes the warning', async () => {
  const app = await openAdminHome({ rewrite: OVERDUE });
  await tap('Clear now');
  expect(app.api.callsTo(operationRoutes.rewriteDatabase)).toEqual([]);

  app.api.answer(operationRoutes.rewriteDatabase, createStatus());
  app.api.answer(operationRoutes.storageStatus, createStatus());
  await tap('Clear now');
  expect(app.api.callsTo(operationRoutes.rewriteDatabase)).toHaveLength(1);
  expect(screen.queryByText(/overdue/)).toBeNull();
});

test('a refused rewrite says why', async () => {
  const app = await openAdminHome({ rewrite: OVERDUE });
  app.api.refuse(
    operationRoutes.rewriteDatabase,
    operationRefusals.database_in_use(),
  );
  await tap('Clear now');
  await tap('Clear now');
  expect(screen.getByText(/Try again in a minute/)).toBeOnTheScreen();
});
