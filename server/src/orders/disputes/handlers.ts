import { disputeRoutes } from '@kwian/core/contract/orders/disputes';
import { handle, type Handler } from '../../platform/http/handler';
import { getDisputeCase, listDisputes } from './cases';
import { decideDispute } from './decisions';

export const disputeHandlers: Handler[] = [
  handle(disputeRoutes.list, (context, { query }) =>
    listDisputes(context, query),
  ),
  handle(disputeRoutes.get, (context, { params }) =>
    getDisputeCase(context, params.id),
  ),
  handle(disputeRoutes.resolve, (context, { actor, params, body }) =>
    decideDispute(context, actor, params.id, body),
  ),
];
