import {
  cooperativeRoutes,
  MAX_STAFF,
} from '@kwian/core/contract/members/cooperatives';
import {
  holidayRoutes,
  MAX_COMING_HOLIDAYS,
} from '@kwian/core/contract/offers/holidays';
import {
  MAX_SCHEDULES_PER_COOPERATIVE,
  scheduleRoutes,
} from '@kwian/core/contract/offers/schedules';
import { bangkokDay } from '@kwian/core/format/time';
import { DAY_MS } from '@kwian/core/limits';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { redeemInvitation } from '../../src/members/cooperatives/invitations';
import { at, termsFor } from '../offers/terms';
import { startMarket, type TestMarket } from '../support/testMarket';

let market: TestMarket;

beforeAll(async () => {
  market = await startMarket();
});
afterAll(() => market.stop());

/** Returns the last answer. */
async function times<T>(count: number, add: (index: number) => Promise<T>) {
  for (let index = 0; index < count - 1; index++) await add(index);
  return add(count - 1);
}

it('counts staff and open invitations together, until one is revoked or removed', async () => {
  const coop = await market.cooperative();
  const invite = () => market.admin.call(cooperativeRoutes.invite, at(coop));
  const last = await times(MAX_STAFF - 1, invite);
  await expect(invite()).rejects.toThrow('too_many_staff');

  await market.admin.call(cooperativeRoutes.revokeInvitation, {
    params: { id: coop.id, invitationId: last.id },
  });
  await market.admin.call(cooperativeRoutes.removeStaff, {
    params: { id: coop.id, userId: coop.seller.userId },
  });
  await times(2, invite);
  await expect(invite()).rejects.toThrow('too_many_staff');
});

it('counts paused schedules, but not ended ones', async () => {
  const { seller } = await market.cooperative();
  const terms = termsFor((await market.symbol()).id);
  const publish = () =>
    seller.call(scheduleRoutes.publish, {
      body: { ...terms, recurrence: 'weekly', weekday: 0, startTime: '10:00' },
    });
  const last = await times(MAX_SCHEDULES_PER_COOPERATIVE, publish);
  await seller.call(scheduleRoutes.pause, at(last));
  await expect(publish()).rejects.toThrow('too_many_schedules');

  await seller.call(scheduleRoutes.end, at(last));
  expect((await publish()).state).toBe('active');
});

it('keeps the coming holidays to one page, and forgets those that have passed', async () => {
  const add = (daysAhead: number) =>
    market.admin.call(holidayRoutes.add, {
      body: {
        day: bangkokDay(market.clock.now() + daysAhead * DAY_MS),
        name: 'Rest day',
      },
    });
  await times(MAX_COMING_HOLIDAYS, add);
  await expect(add(MAX_COMING_HOLIDAYS)).rejects.toThrow('too_many_holidays');

  market.clock.advance(DAY_MS);
  await add(MAX_COMING_HOLIDAYS);
  const { items, nextCursor } = await market.admin.call(holidayRoutes.list, {
    query: { limit: MAX_COMING_HOLIDAYS },
  });
  expect([items.length, nextCursor]).toEqual([MAX_COMING_HOLIDAYS, null]);
});

it('registers a cooperative once, though its name may recur in another province', async () => {
  const { admin } = market;
  const body = { name: 'Phon Sai', province: 'Roi Et', lat: 15.5, lng: 104 };
  const refusal = { status: 409, code: 'cooperative_exists' };
  const first = await admin.call(cooperativeRoutes.register, { body });
  await admin.call(cooperativeRoutes.update, { ...at(first), body });
  expect(
    await admin.refusal(cooperativeRoutes.register, {
      body: { ...body, name: ' phon  sai' },
    }),
  ).toMatchObject(refusal);

  const second = await admin.call(cooperativeRoutes.register, {
    body: { ...body, province: 'Surin' },
  });
  expect(
    await admin.refusal(cooperativeRoutes.update, { ...at(second), body }),
  ).toMatchObject(refusal);
});

it.each([
  ['Paris', { lat: 48.85, lng: 2.35 }, ['lat', 'lng']],
  ['swapped coordinates', { lat: 104, lng: 15.5 }, ['lat', 'lng']],
  ['a dropped digit', { lat: 15.5, lng: 10.4 }, ['lng']],
])('refuses a pin outside Thailand: %s', async (_, pin, expectedFields) => {
  const { fields = {} } = await market.admin.refusal(
    cooperativeRoutes.register,
    {
      body: { name: 'Far Away', province: 'Roi Et', ...pin },
    },
  );
  expect(Object.keys(fields)).toEqual(expectedFields);
});

it('answers a repeated invitation with a new code for the same invitation', async () => {
  const cooperative = await market.cooperative();
  const invite = () =>
    market.admin.call(cooperativeRoutes.invite, {
      ...at(cooperative),
      idempotencyKey: 'lost-answer',
    });
  const [first, second] = [await invite(), await invite()];
  const { invitations } = await market.admin.call(
    cooperativeRoutes.get,
    at(cooperative),
  );
  expect(invitations).toMatchObject([{ id: first.id }]);
  expect(second.code).not.toBe(first.code);
  expect(redeemInvitation(market.server.context, second.code)).toBe(
    cooperative.id,
  );
});
