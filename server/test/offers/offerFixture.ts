import { offerRoutes } from '@kwian/core/contract/offers/offers';
import { scheduleRoutes } from '@kwian/core/contract/offers/schedules';
import { toIso } from '@kwian/core/format/time';
import { DAY_MS } from '@kwian/core/limits';
import type { TestMarket } from '../support/testMarket';
import { at, ownSymbol, termsFor } from './terms';

/** A cooperative and a symbol of their own, so that tests can share one market. */
export async function createOfferFixture(market: TestMarket) {
  const cooperative = await market.cooperative();
  const { seller } = cooperative;
  const { id: symbolId } = await ownSymbol(seller);
  const scheduleBody = {
    ...termsFor(symbolId),
    recurrence: 'weekly' as const,
    weekday: 3,
    startTime: '10:00',
  };
  const publishOffer = (terms: object = {}) =>
    market.offer(seller, { symbolId, ...terms });
  return {
    cooperative,
    seller,
    symbolId,
    publishOffer,
    announceOffer: (terms: object = {}) =>
      publishOffer({ startsAt: toIso(market.clock.now() + DAY_MS), ...terms }),
    fetchRecord: (auction: { id: string }) =>
      seller.call(offerRoutes.get, at(auction)),
    publishSchedule: (terms: object = {}) =>
      seller.call(scheduleRoutes.publish, {
        body: { ...scheduleBody, ...terms },
      }),
    editSchedule: (schedule: { id: string }, terms: object) =>
      seller.call(scheduleRoutes.edit, {
        ...at(schedule),
        body: { ...scheduleBody, ...terms },
      }),
  };
}
