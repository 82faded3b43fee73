import { on, onLiveAuction, type Maker } from '../makers';

export const access = `
nobody  buyer  otherBuyer  seller  otherSeller  admin  route
401     403    403         403     403          ok     GET /admin/auctions/counts
401     403    403         403     403          ok     GET /admin/auctions/held
401     403    403         403     403          ok     GET /admin/auctions/flags
401     403    403         403     403          ok     GET /admin/auctions/:id/bidders
401     403    403         403     403          ok     GET /admin/auctions/:id/bids
401     403    403         403     403          ok     GET /admin/bids/:id
401     ok     ok          ok      404          ok     GET /auctions/:id/result.pdf
`;

export const examples: Record<string, Maker> = {
  'desk.flags': async stage => ({
    query: { lotNumbers: String((await stage.liveAuction()).lotNumber) },
  }),
  'auctions.bidders': onLiveAuction(),
  'auctions.namedBids': onLiveAuction(),
  'auctions.namedBid': on(async stage =>
    stage.market.bid(stage.buyer, await stage.liveAuction(), 10, 15_000),
  ),
  'auctions.resultSheet': on(async stage => ({
    id: (await stage.order('awaiting_delivery')).auctionId,
  })),
};
