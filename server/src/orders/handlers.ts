import { orderRoutes } from '@kwian/core/contract/orders/orders';
import { handle, type Handler } from '../platform/http/handler';
import { confirmReceipt, markDelivered } from './delivery';
import { answerDispute, raiseDispute } from './disputing';
import { exportOrders } from './exportCsv';
import { findOwnOrder } from './orderRows';
import { listOrders, orderDetail } from './reading';

export const orderHandlers: Handler[] = [
  handle(orderRoutes.list, (context, { actor, query }) =>
    listOrders(context, actor, query),
  ),
  handle(orderRoutes.export, (context, { actor, query, language }) =>
    exportOrders(context, actor, query, language),
  ),
  handle(orderRoutes.get, (context, { actor, params }) =>
    orderDetail(context, findOwnOrder(context, actor, params.id).id),
  ),
  handle(orderRoutes.receive, (context, { actor, params }) =>
    confirmReceipt(context, actor, params.id),
  ),
  handle(orderRoutes.dispute, (context, { actor, params, body }) =>
    raiseDispute(context, actor, params.id, body),
  ),
  handle(orderRoutes.deliver, (context, { actor, params, body }) =>
    markDelivered(context, actor, params.id, body),
  ),
  handle(orderRoutes.answerDispute, (context, { actor, params, body }) =>
    answerDispute(context, actor, params.id, body),
  ),
];
