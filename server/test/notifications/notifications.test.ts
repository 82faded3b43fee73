import { notificationRoutes } from '@kwian/core/contract/services/notifications';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { closeAccount } from '../../src/members/users/closeAccount';
import {
  notify,
  notifyCooperative,
} from '../../src/services/notifications/notify';
import type { Client } from '../support/client';
import { startMarket, type TestMarket } from '../support/testMarket';

let market: TestMarket;
beforeAll(async () => {
  market = await startMarket();
});
afterAll(() => market.stop());

const notice = (refId: string) =>
  ({
    type: 'schedule_ended',
    refId,
    facts: { symbolCode: 'RICE-HM-A' },
  }) as const;

async function userWith(...refIds: string[]) {
  const user = await market.signUp();
  for (const refId of refIds)
    notify(market.server.context, user.userId, notice(refId));
  return user;
}

const unread = async (user: Client) =>
  (await user.call(notificationRoutes.unreadCount)).count;

it('pages newest first, read and unread together', async () => {
  const user = await userWith('a', 'b', 'c');
  const [, middle] = await market.notifications(user);
  expect.assert(middle);
  await user.call(notificationRoutes.markRead, { params: { id: middle.id } });

  const first = await user.call(notificationRoutes.list, {
    query: { limit: 2 },
  });
  const rest = await user.call(notificationRoutes.list, {
    query: { cursor: first.nextCursor },
  });
  expect(first.items).toMatchObject([
    { refId: 'c', read: false },
    { refId: 'b', read: true },
  ]);
  expect(rest).toMatchObject({
    items: [{ refId: 'a', read: false }],
    nextCursor: null,
  });
  expect(await unread(user)).toBe(2);
});

it("marks only the caller's own, and tells their other phones", async () => {
  const [user, other] = [await userWith('a', 'b'), await userWith('c')];
  const listener = await market.listen(user);
  const [theirs] = await market.notifications(other);
  expect.assert(theirs);

  const params = { id: theirs.id };
  expect(
    await user.refusal(notificationRoutes.markRead, { params }),
  ).toMatchObject({ status: 404 });
  await user.call(notificationRoutes.markAllRead);

  expect([await unread(user), await unread(other)]).toEqual([0, 1]);
  expect(await listener.waitFor('data:changed')).toEqual({
    areas: ['notifications'],
  });
});

it('sends every outbid, and lists only the latest of each auction, unread and on top', async () => {
  const [loser, rival] = [await market.buyer(), await market.buyer()];
  const { seller } = await market.cooperative();
  const [rice, moreRice] = [
    await market.offer(seller),
    await market.offer(seller),
  ];
  const listener = await market.listen(loser);
  const outbid = async (auction: { id: string }, priceTHB: number) => {
    const [mine] = (await market.auction(auction, loser)).myBids;
    await market.bid(loser, auction, 50, priceTHB, { replacesBidId: mine?.id });
    await market.bid(rival, auction, 50, priceTHB + 100);
  };

  await outbid(rice, 15_000);
  await outbid(moreRice, 15_000);
  await loser.call(notificationRoutes.markAllRead);
  await outbid(rice, 16_000);
  await listener.settle();

  const sent = listener.all('notification:new');
  const listed = (await market.notifications(loser)).filter(
    ({ type }) => type === 'outbid',
  );
  expect(sent.map(({ refId }) => refId)).toEqual([
    rice.id,
    moreRice.id,
    rice.id,
  ]);
  expect(listed).toEqual([sent[2], { ...sent[1], read: true }]);
  expect(listed[0]?.facts).toMatchObject({ highBidTHB: 16_100 });
  expect(await unread(loser)).toBe(1);
});

it("notifies a cooperative's present staff only", async () => {
  const cooperative = await market.cooperative();
  const [colleague, leaver] = [
    await market.seller(cooperative),
    await market.seller(cooperative),
  ];
  await market.cooperative();
  closeAccount(market.server.context, leaver.userId);

  notifyCooperative(market.server.context, cooperative.id, notice('staff'));

  const told = market.store.all<{ user_id: string }>(
    "SELECT user_id FROM notifications WHERE ref_id = 'staff'",
  );
  expect(told.map(row => row.user_id).sort()).toEqual(
    [cooperative.seller.userId, colleague.userId].sort(),
  );
});
