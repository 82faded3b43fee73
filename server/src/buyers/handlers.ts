import { buyerRoutes } from '@kwian/core/contract/buyers';
import { handle, type Handler } from '../http/handler';
import { approval, decide, rejection } from './decisions';
import { buyerFile, listBuyerFiles } from './files';
import { reinstate, suspend } from './suspension';

export const buyerHandlers: Handler[] = [
  handle(buyerRoutes.list, (market, { query }) =>
    listBuyerFiles(market, query),
  ),
  handle(buyerRoutes.get, (market, { params }) =>
    buyerFile(market, params.userId),
  ),
  handle(buyerRoutes.approve, (market, { actor, params, body }) => {
    decide(market, actor, params.userId, approval(body));
    return buyerFile(market, params.userId);
  }),
  handle(buyerRoutes.reject, (market, { actor, params, body }) => {
    decide(market, actor, params.userId, rejection(body));
    return buyerFile(market, params.userId);
  }),
  handle(buyerRoutes.suspend, (market, { actor, params, body }) => {
    suspend(market, actor, params.userId, body.reason);
    return buyerFile(market, params.userId);
  }),
  handle(buyerRoutes.reinstate, (market, { actor, params, body }) => {
    reinstate(market, actor, params.userId, body.reason);
    return buyerFile(market, params.userId);
  }),
];
