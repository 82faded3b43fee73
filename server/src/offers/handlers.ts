import { auctionRoutes } from '@kwian/core/contract/auctions/auctions';
import { cooperativeRoutes } from '@kwian/core/contract/members/cooperatives';
import { offerRoutes } from '@kwian/core/contract/offers/offers';
import type { AuctionContext } from '../auctions/context';
import { replayAuction } from '../auctions/handlers';
import { toAuction, visibleAuction } from '../auctions/queries/reading';
import { findCooperative } from '../members/cooperatives/reading';
import { handle, type Handler } from '../platform/http/handler';
import { cancelOffer, cancelOfferAsAdmin, skipRun } from './change';
import { editOffer } from './edit';
import { getOfferRecord } from './offerRecord';
import { publishOffer, reofferUnsold } from './publish';
import { getLastSaleTerms } from './publishing/lastSaleTerms';
import { commitAndReconcile } from './reconcile';
import { restoreRun } from './schedules/restore';
import { setSuspension } from './suspension';

export const offerHandlers: Handler<AuctionContext>[] = [
  handle(
    offerRoutes.publish,
    (context, { actor, body }) =>
      toAuction(context, publishOffer(context, actor, body)),
    replayAuction,
  ),
  handle(offerRoutes.lastTerms, (context, { actor }) =>
    getLastSaleTerms(context, actor),
  ),
  handle(offerRoutes.get, (context, { actor, params }) =>
    getOfferRecord(context, visibleAuction(context, actor, params.id)),
  ),
  handle(
    offerRoutes.edit,
    (context, { actor, params, body }) =>
      toAuction(context, editOffer(context, actor, params.id, body)),
    replayAuction,
  ),
  handle(
    offerRoutes.cancel,
    (context, { actor, params, body }) =>
      toAuction(context, cancelOffer(context, actor, params.id, body.reason)),
    replayAuction,
  ),
  handle(
    auctionRoutes.cancel,
    (context, { actor, params, body }) =>
      toAuction(
        context,
        cancelOfferAsAdmin(context, actor, params.id, body.reason),
      ),
    replayAuction,
  ),
  handle(
    offerRoutes.skip,
    (context, { actor, params }) =>
      toAuction(context, skipRun(context, actor, params.id)),
    replayAuction,
  ),
  handle(
    offerRoutes.restore,
    (context, { actor, params }) =>
      toAuction(context, restoreRun(context, actor, params.id)),
    replayAuction,
  ),
  handle(
    offerRoutes.reoffer,
    (context, { actor, params }) =>
      toAuction(context, reofferUnsold(context, actor, params.id)),
    replayAuction,
  ),
  handle(
    cooperativeRoutes.suspend,
    (context, { actor, params, body, recordKey }) =>
      commitAndReconcile(context, recordKey, () =>
        setSuspension(context, actor, params.id, body.reason),
      ),
    (context, { params }) => findCooperative(context, params.id),
  ),
  handle(
    cooperativeRoutes.reinstate,
    (context, { actor, params, recordKey }) =>
      commitAndReconcile(context, recordKey, () =>
        setSuspension(context, actor, params.id, null),
      ),
    (context, { params }) => findCooperative(context, params.id),
  ),
];
