import { offerRoutes } from '@kwian/core/contract/offers/offers';
import type { AuctionContext } from '../auctions/context';
import { findAuction, toAuction } from '../auctions/queries/reading';
import { handle, type Handler } from '../platform/http/handler';
import { cancelOffer, editOffer, skipRun } from './change';
import { offerRecord } from './offerRecord';
import { publishOffer, reofferUnsold } from './publish';
import { publishOnce } from './publishing/publishOnce';
import { restoreRun } from './schedules/restore';

export const offerHandlers: Handler<AuctionContext>[] = [
  handle(offerRoutes.publish, (context, call) => {
    const id = publishOnce(context, call, () =>
      publishOffer(context, call.actor, call.body),
    );
    return toAuction(context, findAuction(context, id));
  }),
  handle(offerRoutes.get, (context, { actor, params }) =>
    offerRecord(context, actor, params.id),
  ),
  handle(offerRoutes.edit, (context, { actor, params, body }) =>
    toAuction(context, editOffer(context, actor, params.id, body)),
  ),
  handle(offerRoutes.cancel, (context, { actor, params, body }) =>
    toAuction(context, cancelOffer(context, actor, params.id, body.reason)),
  ),
  handle(offerRoutes.skip, (context, { actor, params }) =>
    toAuction(context, skipRun(context, actor, params.id)),
  ),
  handle(offerRoutes.restore, (context, { actor, params }) =>
    toAuction(context, restoreRun(context, actor, params.id)),
  ),
  handle(offerRoutes.reoffer, (context, call) => {
    const id = publishOnce(context, call, () =>
      reofferUnsold(context, call.actor, call.params.id),
    );
    return toAuction(context, findAuction(context, id));
  }),
];
