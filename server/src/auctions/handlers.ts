import { auctionRoutes } from '@kwian/core/contract/auctions';
import { handle, type Handler } from '../http/handler';
import { resolveBid } from './attempts';
import { placeBid } from './bidQueue';
import { cancelAsAdmin } from './cancel';
import { auctionDetail } from './detail';
import { listAuctions } from './list';
import { bidTotals } from './positions';
import { toAuction } from './reading';

export const auctionHandlers: Handler[] = [
  handle(auctionRoutes.list, (market, { actor, query }) =>
    listAuctions(market, actor, query),
  ),
  handle(auctionRoutes.get, (market, { actor, params }) =>
    auctionDetail(market, actor, params.id),
  ),
  handle(auctionRoutes.bid, (market, { actor, params, body, idempotencyKey }) =>
    placeBid(market, {
      auctionId: params.id,
      buyerId: actor.userId,
      request: body,
      idempotencyKey,
    }),
  ),
  handle(auctionRoutes.resolveBid, (market, { actor, params, body }) => ({
    bid: resolveBid(market, params.id, actor.userId, body.idempotencyKey),
  })),
  handle(auctionRoutes.totals, (market, { actor }) =>
    bidTotals(market, actor.userId),
  ),
  handle(auctionRoutes.cancel, (market, { actor, params, body }) =>
    toAuction(market, cancelAsAdmin(market, actor, params.id, body.reason)),
  ),
];
