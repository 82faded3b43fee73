import { auctionRoutes } from '@kwian/core/contract/auctions/auctions';
import { holidayRoutes } from '@kwian/core/contract/offers/holidays';
import { offerRoutes } from '@kwian/core/contract/offers/offers';
import { scheduleRoutes } from '@kwian/core/contract/offers/schedules';
import { describe, expect, it } from 'vitest';
import { at, editOf, ownSymbol } from '../offers/terms';
import type { Client } from '../support/client';
import {
  listWeeklyStarts,
  MEASURED,
  scheduleScene,
  WEDNESDAYS,
} from './scheduleScene';

async function expectToStayOff(seller: Client, run: { id: string }) {
  expect((await seller.call(offerRoutes.get, at(run))).canRestore).toBe(false);
  expect((await seller.refusal(offerRoutes.restore, at(run))).code).toBe(
    'not_restorable',
  );
}

describe('restoring a skipped run', () => {
  it('brings it back once, with its own volume and measurements, and it opens for bids', async () => {
    const { market, seller, run, upcoming } = await scheduleScene(WEDNESDAYS);
    await seller.call(
      offerRoutes.edit,
      editOf(run(0), { volumeT: 20, measurements: MEASURED }),
    );
    await seller.call(offerRoutes.skip, at(run(0)));
    expect(await seller.call(offerRoutes.get, at(run(0)))).toMatchObject({
      canRestore: true,
    });

    await seller.call(offerRoutes.restore, at(run(0)));
    await seller.call(offerRoutes.restore, at(run(0)));
    expect(await upcoming()).toEqual(
      listWeeklyStarts('2027-02-03', { count: 5 }),
    );

    await market.advanceTo(run(0).startsAt);
    await market.bid(await market.buyer(), run(0), 20, 15_000);
    await market.close(run(0));
    expect(await market.auction(run(0))).toMatchObject({
      cancelReason: null,
      lot: { measurements: MEASURED },
      result: { soldT: 20, unsoldT: 0 },
    });
  });

  it("is refused from its start, and never undoes an admin's cancellation", async () => {
    const { market, seller, run } = await scheduleScene();
    await seller.call(offerRoutes.skip, at(run(0)));
    await market.advanceTo(run(0).startsAt);
    await expectToStayOff(seller, run(0));

    await market.admin.call(auctionRoutes.cancel, {
      ...at(run(1)),
      body: { reason: 'The warehouse flooded' },
    });
    await expectToStayOff(seller, run(1));
  });

  it('is refused while the schedule would not sell those goods that day', async () => {
    const { market, seller, schedule, run, edit } = await scheduleScene({
      ...WEDNESDAYS,
      skipsHolidays: true,
    });
    await seller.call(offerRoutes.skip, at(run(0)));

    await seller.call(scheduleRoutes.pause, at(schedule));
    await expectToStayOff(seller, run(0));
    await seller.call(scheduleRoutes.resume, at(schedule));

    await edit({ weekday: 4 });
    await expectToStayOff(seller, run(0));
    await edit({ symbolId: (await ownSymbol(seller)).id });
    await expectToStayOff(seller, run(0));
    await edit({});

    const day = '2027-02-03';
    await market.admin.call(holidayRoutes.add, { body: { day, name: 'Rest' } });
    await expectToStayOff(seller, run(0));
    await market.admin.call(holidayRoutes.remove, { params: { day } });

    expect((await seller.call(offerRoutes.restore, at(run(0)))).status).toBe(
      'scheduled',
    );
  });
});
