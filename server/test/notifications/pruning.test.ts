import { expect, it, onTestFinished } from 'vitest';
import { notify } from '../../src/services/notifications/notify';
import {
  NOTICE_RETENTION_MS,
  PRUNE_SLICE_SIZE,
} from '../../src/services/notifications/prune';
import { startMarket } from '../support/testMarket';

it('prunes several slices of expired notifications, and keeps a newer one', async () => {
  const market = await startMarket();
  onTestFinished(() => market.stop());
  const user = await market.signUp();
  const addNotice = type =>
    notify(market.server.context, user.userId, {
      type,
      refId: user.userId,
      facts: {},
    });
  market.store.transaction(() => {
    for (let index = 0; index <= 2 * PRUNE_SLICE_SIZE; index++)
      addNotice('suspended');
  });
  market.clock.advance(1);
  addNotice('reinstated');

  await market.advance(NOTICE_RETENTION_MS - 1);

  expect(await market.notifications(user)).toMatchObject([
    { type: 'reinstated' },
  ]);
});
