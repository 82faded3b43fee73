import { auctionRoutes } from '@kwian/core/contract/auctions/auctions';
import { handle, type Handler } from '../platform/http/handler';
import { resolveBid } from './attempts';
import { placeBid } from './bidQueue';
import { cancelAsAdmin } from './cancel';
import type { AuctionContext } from './context';
import { auctionDetail } from './queries/detail';
import { listAuctions } from './queries/list';
import { bidTotals } from './queries/positions';
import { toAuction } from './queries/reading';

export const auctionHandlers: Handler<AuctionContext>[] = [
  handle(auctionRoutes.list, (context, { actor, query }) =>
    listAuctions(context, actor, query),
  ),
  handle(auctionRoutes.get, (context, { actor, params }) =>
    auctionDetail(context, actor, params.id),
  ),
  handle(
    auctionRoutes.bid,
    (context, { actor, params, body, idempotencyKey }) =>
      placeBid(context, {
        auctionId: params.id,
        buyerId: actor.userId,
        request: body,
        idempotencyKey,
      }),
  ),
  handle(auctionRoutes.resolveBid, (context, { actor, params, body }) => ({
    bid: resolveBid(context, params.id, actor.userId, body.idempotencyKey),
  })),
  handle(auctionRoutes.totals, (context, { actor }) =>
    bidTotals(context, actor.userId),
  ),
  handle(auctionRoutes.cancel, (context, { actor, params, body }) =>
    toAuction(context, cancelAsAdmin(context, actor, params.id, body.reason)),
  ),
];
