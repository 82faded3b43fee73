import {
  auctionRoutes,
  type Auction,
} from '@kwian/core/contract/auctions/auctions';
import { autoBidRoutes } from '@kwian/core/contract/auctions/autoBids';
import { bidRoutes } from '@kwian/core/contract/auctions/bids';
import { interventionRoutes } from '@kwian/core/contract/auctions/interventions';
import type { QueryContext } from '../platform/context';
import { handle, type Handler } from '../platform/http/handler';
import { resolveAutoBidRequest, stopAutoBid, submitAutoBid } from './autoBids';
import { placeBid, resolveBid } from './bids';
import type { AuctionContext } from './context';
import {
  getBid,
  holdAllAuctions,
  repairAsAdmin,
  resumeAllAuctions,
  runAsAdmin,
  voidAsAdmin,
} from './interventions';
import { listAttempts } from './queries/attempts';
import { getAuctionDetail } from './queries/detail';
import { getBidTotals } from './queries/exposure';
import { listAuctions } from './queries/list';
import { findAuction, toAuction } from './queries/reading';

export const replayAuction = (
  context: QueryContext,
  _call: unknown,
  auctionId: string,
): Auction => toAuction(context, findAuction(context, auctionId));

/** A repeated request changes no auction. */
const replayBulkAction = (): { auctionIds: string[] } => ({ auctionIds: [] });

export const auctionHandlers: Handler<AuctionContext>[] = [
  handle(auctionRoutes.list, (context, { actor, query }) =>
    listAuctions(context, actor, query),
  ),
  handle(auctionRoutes.get, (context, { actor, params }) =>
    getAuctionDetail(context, actor, params.id),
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
  handle(auctionRoutes.resolveBid, (context, { actor, params, body }) =>
    resolveBid(context, {
      auctionId: params.id,
      buyerId: actor.userId,
      ...body,
    }),
  ),
  handle(
    autoBidRoutes.setAutoBid,
    (context, { actor, params, body, idempotencyKey }) =>
      submitAutoBid(
        context,
        { auctionId: params.id, buyerId: actor.userId, idempotencyKey },
        body,
      ),
  ),
  handle(
    autoBidRoutes.stopAutoBid,
    (context, { actor, params, idempotencyKey }) =>
      stopAutoBid(context, {
        auctionId: params.id,
        buyerId: actor.userId,
        idempotencyKey,
      }),
  ),
  handle(autoBidRoutes.resolveAutoBid, (context, { actor, params, body }) =>
    resolveAutoBidRequest(context, {
      auctionId: params.id,
      buyerId: actor.userId,
      ...body,
    }),
  ),
  handle(bidRoutes.totals, (context, { actor }) =>
    getBidTotals(context, actor.userId),
  ),
  handle(bidRoutes.ownAttempts, (context, { actor, params, query }) => {
    context.attemptLog.flush();
    return listAttempts(context, params.id, {
      ...query,
      buyerId: actor.userId,
    });
  }),
  handle(bidRoutes.attempts, (context, { params, query }) => {
    context.attemptLog.flush();
    return listAttempts(context, params.id, query);
  }),
  handle(
    interventionRoutes.hold,
    (context, { actor, params, body }) =>
      toAuction(
        context,
        runAsAdmin(context, actor, params.id, {
          type: 'hold',
          cause: 'admin',
          reason: body.reason,
        }),
      ),
    replayAuction,
  ),
  handle(
    interventionRoutes.resume,
    (context, { actor, params }) =>
      toAuction(
        context,
        runAsAdmin(context, actor, params.id, { type: 'resume' }),
      ),
    replayAuction,
  ),
  handle(
    interventionRoutes.repair,
    (context, { actor, params }) =>
      toAuction(context, repairAsAdmin(context, actor, params.id)),
    replayAuction,
  ),
  handle(
    interventionRoutes.holdAll,
    (context, { actor, body }) => ({
      auctionIds: holdAllAuctions(context, actor, body.reason),
    }),
    replayBulkAction,
  ),
  handle(
    interventionRoutes.resumeAll,
    (context, { actor }) => ({ auctionIds: resumeAllAuctions(context, actor) }),
    replayBulkAction,
  ),
  handle(
    interventionRoutes.voidBid,
    (context, { actor, params, body }) =>
      voidAsAdmin(context, actor, params.id, body.reason),
    (context, { params }) => getBid(context, params.id),
  ),
];
