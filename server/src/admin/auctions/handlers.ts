import {
  adminAuctionRoutes,
  adminBidRoutes,
} from '@kwian/core/contract/admin/auctions';
import type { AuctionContext } from '../../auctions/context';
import { handle, type Handler } from '../../platform/http/handler';
import { listBidders } from './bidders';
import { listLotFlags } from './flags';
import { countLiveAuctions, listHeldAuctions } from './holds';
import { getNamedBid, listNamedBids } from './namedBids';

export const adminAuctionHandlers: Handler<AuctionContext>[] = [
  handle(adminAuctionRoutes.liveCounts, countLiveAuctions),
  handle(adminAuctionRoutes.held, (context, { actor, query }) =>
    listHeldAuctions(context, actor, query),
  ),
  handle(adminAuctionRoutes.flags, async (context, { query }) => {
    context.attemptLog.flush();
    return { lots: await listLotFlags(context, query.lotNumbers) };
  }),
  handle(adminBidRoutes.bidders, (context, { params }) => ({
    bidders: listBidders(context, params.id),
  })),
  handle(adminBidRoutes.namedBids, (context, { params, query }) =>
    listNamedBids(context, params.id, query),
  ),
  handle(adminBidRoutes.namedBid, (context, { params }) =>
    getNamedBid(context, params.id),
  ),
];
