import { buyerRoutes } from '@kwian/core/contract/admin/buyers';
import type { AuctionContext } from '../../auctions/context';
import { handle, type Handler } from '../../platform/http/handler';
import { consentHandlers } from './consentHandlers';
import { approveBuyer, rejectBuyer } from './decisions';
import { getBuyerFile, listBuyerFiles } from './files';
import { setLimit } from './limits';
import { reinstateBuyer, suspendBuyer } from './suspension';
import { getTradingRecord } from './tradingRecord';

export const buyerHandlers: Handler<AuctionContext>[] = [
  ...consentHandlers,
  handle(buyerRoutes.list, (context, { query }) =>
    listBuyerFiles(context, query),
  ),
  handle(buyerRoutes.get, (context, { params }) =>
    getBuyerFile(context, params.userId),
  ),
  handle(buyerRoutes.tradingRecord, (context, { params }) =>
    getTradingRecord(context, params.userId),
  ),
  handle(buyerRoutes.approve, (context, { actor, params, body }) => {
    approveBuyer(context, actor, params.userId, body);
    return getBuyerFile(context, params.userId);
  }),
  handle(buyerRoutes.reject, (context, { actor, params, body }) => {
    rejectBuyer(context, actor, params.userId, body);
    return getBuyerFile(context, params.userId);
  }),
  handle(buyerRoutes.setLimit, (context, { actor, params, body }) => {
    setLimit(context, actor, params.userId, body.limitTHB);
    return getBuyerFile(context, params.userId);
  }),
  handle(buyerRoutes.suspend, (context, { actor, params, body }) => {
    suspendBuyer(context, actor, params.userId, body.reason);
    return getBuyerFile(context, params.userId);
  }),
  handle(buyerRoutes.reinstate, (context, { actor, params, body }) => {
    reinstateBuyer(context, actor, params.userId, body.reason);
    return getBuyerFile(context, params.userId);
  }),
];
