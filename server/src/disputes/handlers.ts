import { disputeRoutes } from '@kwian/core/contract/disputes';
import { handle, type Handler } from '../http/handler';
import { decideDispute, disputeCase, listDisputes } from './cases';

export const disputeHandlers: Handler[] = [
  handle(disputeRoutes.list, (market, { query }) =>
    listDisputes(market, query),
  ),
  handle(disputeRoutes.get, (market, { params }) =>
    disputeCase(market, params.id),
  ),
  handle(disputeRoutes.resolve, (market, { actor, params, body }) =>
    decideDispute(market, actor, params.id, body),
  ),
];
