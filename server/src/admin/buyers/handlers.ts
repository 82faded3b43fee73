import { buyerRoutes } from '@kwian/core/contract/admin/buyers';
import type { AuctionContext } from '../../auctions/context';
import { handle, type Handler } from '../../platform/http/handler';
import { approval, decide, rejection } from './decisions';
import { buyerFile, listBuyerFiles } from './files';
import { reinstate, suspend } from './suspension';

export const buyerHandlers: Handler<AuctionContext>[] = [
  handle(buyerRoutes.list, (context, { query }) =>
    listBuyerFiles(context, query),
  ),
  handle(buyerRoutes.get, (context, { params }) =>
    buyerFile(context, params.userId),
  ),
  handle(buyerRoutes.approve, (context, { actor, params, body }) => {
    decide(context, actor, params.userId, approval(body));
    return buyerFile(context, params.userId);
  }),
  handle(buyerRoutes.reject, (context, { actor, params, body }) => {
    decide(context, actor, params.userId, rejection(body));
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
