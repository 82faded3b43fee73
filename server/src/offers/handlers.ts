import { offerRoutes } from '@kwian/core/contract/offers';
import { findAuction, toAuction } from '../auctions/reading';
import { handle, type Handler } from '../http/handler';
import { restoreRun } from '../schedules/restore';
import { cancelOffer, editOffer, skipRun } from './change';
import { offerRecord } from './offerRecord';
import { publishOffer, reofferUnsold } from './publish';
import { publishOnce } from '../publishing/publishOnce';

export const offerHandlers: Handler[] = [
  handle(offerRoutes.publish, (market, call) => {
    const id = publishOnce(market, call, () =>
      publishOffer(market, call.actor, call.body),
    );
    return toAuction(market, findAuction(market, id));
  }),
  handle(offerRoutes.get, (market, { actor, params }) =>
    offerRecord(market, actor, params.id),
  ),
  handle(offerRoutes.edit, (market, { actor, params, body }) =>
    toAuction(market, editOffer(market, actor, params.id, body)),
  ),
  handle(offerRoutes.cancel, (market, { actor, params, body }) =>
    toAuction(market, cancelOffer(market, actor, params.id, body.reason)),
  ),
  handle(offerRoutes.skip, (market, { actor, params }) =>
    toAuction(market, skipRun(market, actor, params.id)),
  ),
  handle(offerRoutes.restore, (market, { actor, params }) =>
    toAuction(market, restoreRun(market, actor, params.id)),
  ),
  handle(offerRoutes.reoffer, (market, call) => {
    const id = publishOnce(market, call, () =>
      reofferUnsold(market, call.actor, call.params.id),
    );
    return toAuction(market, findAuction(market, id));
  }),
];
