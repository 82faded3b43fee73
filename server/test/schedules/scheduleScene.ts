import {
  auctionRoutes,
  type Auction,
} from '@kwian/core/contract/auctions/auctions';
import { scheduleRoutes } from '@kwian/core/contract/offers/schedules';
import { formatBangkok } from '@kwian/core/format/time';
import { DAY_MS } from '@kwian/core/limits';
import { assert, onTestFinished } from 'vitest';
import { at, ownSymbol, termsFor } from '../offers/terms';
import { startMarket } from '../support/testMarket';

export const WEDNESDAYS = { recurrence: 'weekly', weekday: 3 };
export const MEASURED = [{ parameter: 'moisture', value: 14.5 }];

/** The starts of `count` weekly runs from `firstDay`, as `upcoming` lists them. */
export const listWeeklyStarts = (
  firstDay: string,
  { count = 4, time = '10:00' } = {},
) =>
  Array.from({ length: count }, (_, week) =>
    formatBangkok(
      Date.parse(`${firstDay}T${time}+07:00`) + week * 7 * DAY_MS,
      'dayTime',
      'en',
    ),
  );

/** A market of its own on Monday 1 February, 09:00, with a schedule that is daily at 10:00 by default. */
export async function scheduleScene(terms: object = {}) {
  const market = await startMarket();
  onTestFinished(() => market.stop());
  const { seller } = await market.cooperative();
  const symbol = await ownSymbol(seller);
  const body = {
    ...termsFor(symbol.id),
    recurrence: 'daily' as const,
    startTime: '10:00',
    photoUrls: [await market.photo(seller)],
    measurements: MEASURED,
    ...terms,
  };
  const publish = () =>
    seller.call(scheduleRoutes.publish, { body, idempotencyKey: 'tap' });
  const schedule = await publish();

  const scheduled = async (): Promise<Auction[]> =>
    (
      await market.admin.call(auctionRoutes.list, {
        query: { status: 'scheduled', limit: 100 },
      })
    ).items;

  return {
    market,
    seller,
    symbol,
    schedule,
    publish,
    scheduled,
    /** The starts that buyers see as upcoming. */
    upcoming: async () =>
      (await scheduled()).map(run =>
        formatBangkok(run.startsAt, 'dayTime', 'en'),
      ),
    /** One of the runs that publishing generated. */
    run: (index: number): Auction => {
      const run = schedule.runs[index];
      assert(run);
      return run;
    },
    edit: (changes: object) =>
      seller.call(scheduleRoutes.edit, {
        ...at(schedule),
        body: { ...body, ...changes },
      }),
  };
}
