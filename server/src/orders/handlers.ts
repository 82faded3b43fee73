import { orderRoutes } from '@kwian/core/contract/orders';
import { handle, type Handler } from '../http/handler';
import { confirmReceipt, markDelivered } from './delivery';
import { answerDispute, raiseDispute } from './disputing';
import { exportOrders } from './exportCsv';
import { findOwnOrder } from './orderRows';
import { listOrders, orderDetail } from './reading';

export const orderHandlers: Handler[] = [
  handle(orderRoutes.list, (market, { actor, query }) =>
    listOrders(market, actor, query),
  ),
  handle(orderRoutes.export, (market, { actor, query, language }) =>
    exportOrders(market, actor, query, language),
  ),
  handle(orderRoutes.get, (market, { actor, params }) =>
    orderDetail(market, findOwnOrder(market, actor, params.id).id),
  ),
  handle(orderRoutes.receive, (market, { actor, params }) =>
    confirmReceipt(market, actor, params.id),
  ),
  handle(orderRoutes.dispute, (market, { actor, params, body }) =>
    raiseDispute(market, actor, params.id, body),
  ),
  handle(orderRoutes.deliver, (market, { actor, params, body }) =>
    markDelivered(market, actor, params.id, body),
  ),
  handle(orderRoutes.answerDispute, (market, { actor, params, body }) =>
    answerDispute(market, actor, params.id, body),
  ),
];
