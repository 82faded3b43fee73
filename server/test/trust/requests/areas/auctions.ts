import { onLiveAuction, reason, type Maker } from '../makers';

export const access = `
nobody  buyer  otherBuyer  seller  otherSeller  admin  route
401     ok     ok          ok      ok           ok     GET /auctions
401     ok     ok          ok      404          ok     GET /auctions/:id
401     ok     ok          403     403          403    POST /auctions/:id/bids
401     ok     ok          403     403          403    POST /auctions/:id/bids/resolve
401     ok     ok          403     403          403    GET /bids/totals
401     403    403         403     403          ok     POST /admin/auctions/:id/cancel
`;

export const examples: Record<string, Maker> = {
  'auctions.get': onLiveAuction(),
  'auctions.bid': onLiveAuction({ priceTHB: 15_000, qtyT: 10 }),
  'auctions.resolveBid': onLiveAuction({ idempotencyKey: 'tap' }),
  'auctions.cancel': onLiveAuction({ reason }),
};
