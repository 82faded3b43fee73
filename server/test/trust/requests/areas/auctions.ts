import { interventionRoutes } from '@kwian/core/contract/auctions/interventions';
import { at } from '../../../offers/terms';
import { on, onLiveAuction, reason, sending, type Maker } from '../makers';

export const access = `
nobody  buyer  otherBuyer  seller  otherSeller  admin  route
401     ok     ok          ok      ok           ok     GET /auctions
401     ok     ok          ok      404          ok     GET /auctions/:id
401     ok     ok          403     403          403    POST /auctions/:id/bids
401     ok     ok          403     403          403    POST /auctions/:id/bids/resolve
401     ok     ok          403     403          403    GET /bids/totals
401     403    403         403     403          ok     POST /admin/auctions/:id/cancel
401     ok     ok          403     403          403    PUT /auctions/:id/auto-bid
401     ok     ok          403     403          403    DELETE /auctions/:id/auto-bid
401     ok     ok          403     403          403    POST /auctions/:id/auto-bid/resolve
401     ok     ok          403     403          403    GET /auctions/:id/attempts
401     403    403         403     403          ok     GET /admin/auctions/:id/attempts
401     403    403         403     403          ok     POST /admin/auctions/:id/hold
401     403    403         403     403          ok     POST /admin/auctions/:id/resume
401     403    403         403     403          ok     POST /admin/auctions/:id/repair
401     403    403         403     403          ok     POST /admin/auctions/hold
401     403    403         403     403          ok     POST /admin/auctions/resume
401     403    403         403     403          ok     POST /admin/bids/:id/void
`;

export const examples: Record<string, Maker> = {
  'auctions.setAutoBid': onLiveAuction({ maxPriceTHB: 16_000, qtyT: 10 }),
  'auctions.stopAutoBid': onLiveAuction(),
  'auctions.resolveAutoBid': onLiveAuction({ idempotencyKey: 'tap' }),
  'bids.ownAttempts': onLiveAuction(),
  'bids.attempts': onLiveAuction(),
  'auctions.hold': onLiveAuction({ reason }),
  'auctions.holdAll': sending({ reason }),
  'auctions.resume': on(async stage =>
    stage.market.admin.call(interventionRoutes.hold, {
      ...at(await stage.liveAuction()),
      body: { reason },
    }),
  ),
  'auctions.repair': on(async ({ market, seller }) => {
    const auction = await market.offer(seller, { durationMin: 1 });
    market.store.run(
      'UPDATE auctions SET proceeds_satang = 1 WHERE id = ?',
      auction.id,
    );
    await market.close(auction);
    return auction;
  }),
  'auctions.voidBid': on(
    async stage =>
      stage.market.bid(stage.buyer, await stage.liveAuction(), 10, 15_000),
    { reason },
  ),
  'auctions.get': onLiveAuction(),
  'auctions.bid': onLiveAuction({ priceTHB: 15_000, qtyT: 10 }),
  'auctions.resolveBid': onLiveAuction({ idempotencyKey: 'tap' }),
  'auctions.cancel': onLiveAuction({ reason }),
};
