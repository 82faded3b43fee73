import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { adminAuctionRoutes } from '@kwian/core/contract/admin/auctions';
import { buyerRoutes } from '@kwian/core/contract/admin/buyers';
import { enquiryRoutes } from '@kwian/core/contract/admin/enquiries';
import { cooperativeRoutes } from '@kwian/core/contract/members/cooperatives';
import { disputeRoutes } from '@kwian/core/contract/orders/disputes';
import { orderRoutes } from '@kwian/core/contract/orders/orders';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@kwian/core/limits';
import { ORDER_STATES } from '@kwian/core/rules/orders/orderStates';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { MovableClock } from '../../server/test/support/movableClock';
import { openDemoMarket, type DemoMarket } from '../src/market/demoMarket';
import { DemoScenario } from '../src/market/demoScenario';
import { LOT_CODES } from '../src/market/lots';
import { rivalBids, RIVALS } from '../src/market/rivals';

const dataDir = mkdtempSync(join(tmpdir(), 'kwian-demo-'));
const present = new MovableClock('2027-02-07T06:10:00+07:00', true);
let market: DemoMarket;
let scenario: DemoScenario;

async function open() {
  market = await openDemoMarket(dataDir, '0', present);
  scenario = new DemoScenario(market.url, present);
  await scenario.signEveryoneIn();
}

afterAll(async () => {
  await market.stop();
  rmSync(dataDir, { recursive: true });
});

function itLooksLikeAWorkingMarket() {
  it('has live lots with bids and photos, one closing within minutes, and more to come', async () => {
    const buyer = scenario.trader('buyer');
    const live = await scenario.auctions(buyer, 'live');
    const soonest = await scenario.auction(live[0], buyer);

    expect(live.length).toBeGreaterThanOrEqual(5);
    expect(Date.parse(soonest.endsAt) - present.now()).toBeLessThan(
      5 * MINUTE_MS,
    );
    expect(soonest.bidCount).toBeGreaterThan(0);
    expect(soonest.lot.photoUrls).not.toEqual([]);
    expect(await scenario.auctions(buyer, 'scheduled')).not.toEqual([]);
  });

  it('has one lot on hold, flagged for its small top bid', async () => {
    const { items } = await scenario.admin.call(adminAuctionRoutes.held);
    const query = { lotNumbers: items.map(lot => lot.lotNumber).join() };

    expect(items).toHaveLength(1);
    expect(
      (await scenario.admin.call(adminAuctionRoutes.flags, { query })).lots,
    ).toMatchObject([{ shelter: { topT: items[0].minBidT } }]);
  });

  it('has sold every kind of lot, and missed no scheduled run', async () => {
    const closed = await scenario.auctions(scenario.admin, 'closed');
    const sold = closed.filter(auction => auction.result?.soldT);

    expect(new Set(sold.map(auction => auction.symbol.code))).toEqual(
      new Set(LOT_CODES),
    );
    expect(await scenario.auctions(scenario.admin, 'cancelled')).toEqual([]);
  });

  it.each(['buyer', 'secondBuyer'] as const)(
    'gives %s an order in every state',
    async key => {
      const { items } = await scenario.trader(key).call(orderRoutes.list);
      expect(new Set(items.map(order => order.state))).toEqual(
        new Set(ORDER_STATES),
      );
    },
  );
}

describe('a first start, at six on a Sunday morning', () => {
  beforeAll(open);
  itLooksLikeAWorkingMarket();

  it('leaves the admin a verification, a dispute and an enquiry', async () => {
    const { admin } = scenario;
    const pending = await admin.call(buyerRoutes.list, {
      query: { status: 'pending' },
    });
    const disputes = await admin.call(disputeRoutes.list);

    expect(pending.items).toMatchObject([
      { email: 'pending@example.com', duplicates: [] },
      { email: 'dealer@example.com', status: 'verified' },
    ]);
    expect(disputes.items.map(dispute => dispute.outcome)).toContain('open');
    expect((await admin.call(enquiryRoutes.list)).items).toHaveLength(1);
  });

  it('has rivals who answer a bid and then give up', async () => {
    const buyer = scenario.trader('buyer');
    const [lot] = await scenario.auctions(buyer, 'live');
    let seen = await scenario.auction(lot, buyer);

    while (seen.myPosition?.winningT !== lot.volumeT) {
      await scenario.bid(
        buyer,
        lot,
        lot.volumeT,
        seen.highBidTHB + lot.tickTHB,
        {
          replacesBidId: seen.myBids[0]?.id,
        },
      );
      for (const rival of RIVALS) await rivalBids(scenario, rival);
      seen = await scenario.auction(lot, buyer);
    }

    expect(seen.myBids.length).toBeGreaterThan(1);
    expect(seen.myBids.length).toBeLessThan(5);
  });
});

describe('a start four days later, with a rival suspended and a seller removed', () => {
  beforeAll(async () => {
    await scenario.admin.call(buyerRoutes.suspend, {
      params: { userId: scenario.trader('dealer').userId },
      body: { reason: 'Trying the admin screens' },
    });
    const { id: userId, cooperativeId: id } =
      scenario.staffOf('north').session.user;
    await scenario.admin.call(cooperativeRoutes.removeStaff, {
      params: { id, userId },
    });
    await market.stop();
    present.advance(4 * DAY_MS + 4 * HOUR_MS);
    await open();
  });
  itLooksLikeAWorkingMarket();

  it('keeps what was done before', async () => {
    const query = { status: 'suspended' } as const;
    expect(
      (await scenario.admin.call(buyerRoutes.list, { query })).items,
    ).toHaveLength(1);
  });
});
