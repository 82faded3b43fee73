import { buyerRoutes } from '@kwian/core/contract/admin/buyers';
import type { AuctionContext } from '../../auctions/context';
import { handle, type Handler } from '../../platform/http/handler';
import { consentHandlers } from './consentHandlers';
import { approve, reject } from './decisions';
import { buyerFile, listBuyerFiles } from './files';
import { setLimit } from './limits';
import { reinstate, suspend } from './suspension';
import { getTradingRecord } from './tradingRecord';

export const buyerHandlers: Handler<AuctionContext>[] = [
  ...consentHandlers,
  handle(buyerRoutes.list, (context, { query }) =>
    listBuyerFiles(context, query),
  ),
  handle(buyerRoutes.get, (context, { params }) =>
    buyerFile(context, params.userId),
  ),
  handle(buyerRoutes.tradingRecord, (context, { params }) =>
    getTradingRecord(context, params.userId),
  ),
  handle(buyerRoutes.approve, (context, { actor, params, body }) => {
    approve(context, actor, params.userId, body);
    return buyerFile(context, params.userId);
  }),
  handle(buyerRoutes.reject, (context, { actor, params, body }) => {
    reject(context, actor, params.userId, body);
    return buyerFile(context, params.userId);
  }),
  handle(buyerRoutes.setLimit, (context, { actor, params, body }) => {
    setLimit(context, actor, params.userId, body.limitTHB);
    return buyerFile(context, params.userId);
  }),
  handle(buyerRoutes.suspend, (context, { actor, params, body }) => {
    suspend(context, actor, params.userId, body.reason);
    return buyerFile(context, params.userId);
  }),
  handle(buyerRoutes.reinstate, (context, { actor, params, body }) => {
    reinstate(context, actor, params.userId, body.reason);
    return buyerFile(context, params.userId);
  }),
];
