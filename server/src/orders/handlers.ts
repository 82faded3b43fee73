import { adminOrderRoutes } from '@kwian/core/contract/orders/adminOrders';
import { orderRoutes } from '@kwian/core/contract/orders/orders';
import { handle, type Handler } from '../platform/http/handler';
import { declineOrder } from './cancellation';
import { confirmReceipt, markDelivered } from './delivery';
import { answerDispute, raiseDispute } from './disputes/statements';
import { orderDocumentHandlers } from './documents/handlers';
import { addLoad, correctLoad, removeLoad } from './loads/loads';
import { removeReading, saveReading, weighDelivery } from './loads/readings';
import { findVisibleOrder } from './orderRows';
import { countOrders, listAllOrders } from './queries/adminList';
import { toOrderDetail } from './queries/detail';
import { listOrders } from './queries/list';
import { getTotals } from './queries/totals';

export const orderHandlers: Handler[] = [
  handle(orderRoutes.list, (context, { actor, query }) =>
    listOrders(context, actor, query),
  ),
  handle(adminOrderRoutes.listAll, (context, { query }) =>
    listAllOrders(context, query),
  ),
  // These two precede the routes whose `:id` would match their last segment.
  handle(orderRoutes.totals, (context, { actor }) => getTotals(context, actor)),
  handle(adminOrderRoutes.count, context => ({
    late: countOrders(context, 'late'),
    unconfirmed: countOrders(context, 'unconfirmed'),
  })),
  ...[orderRoutes.get, adminOrderRoutes.getAny].map((route): Handler =>
    handle(route, (context, { actor, params }) =>
      toOrderDetail(context, findVisibleOrder(context, actor, params.id)),
    ),
  ),
  ...orderDocumentHandlers,

  handle(orderRoutes.addLoad, (context, { actor, params, body }) =>
    addLoad(context, actor, params.id, body),
  ),
  handle(orderRoutes.correctLoad, (context, { actor, params, body }) =>
    correctLoad(context, actor, params, body),
  ),
  handle(orderRoutes.removeLoad, (context, { actor, params }) =>
    removeLoad(context, actor, params),
  ),
  handle(orderRoutes.weighDelivery, (context, { actor, params, body }) =>
    weighDelivery(context, actor, params.id, body),
  ),
  handle(orderRoutes.saveReading, (context, { actor, params, body }) =>
    saveReading(context, actor, params, body),
  ),
  handle(orderRoutes.removeReading, (context, { actor, params }) =>
    removeReading(context, actor, params),
  ),
  handle(orderRoutes.deliver, (context, { actor, params, body }) =>
    markDelivered(context, actor, params.id, body),
  ),
  handle(orderRoutes.receive, (context, { actor, params, body }) =>
    confirmReceipt(context, actor, params.id, body.revision),
  ),
  handle(orderRoutes.decline, (context, { actor, params }) =>
    declineOrder(context, actor, params.id),
  ),
  ...[orderRoutes.dispute, orderRoutes.disputeAsSeller].map((route): Handler =>
    handle(route, (context, { actor, params, body }) =>
      raiseDispute(context, actor, params.id, body),
    ),
  ),
  ...[orderRoutes.answerDispute, orderRoutes.answerAsBuyer].map(
    (route): Handler =>
      handle(route, (context, { actor, params, body }) =>
        answerDispute(context, actor, params.id, body),
      ),
  ),
];
