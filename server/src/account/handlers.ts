import { accountRoutes } from '@kwian/core/contract/account';
import { handle, type Handler } from '../http/handler';
import { completeDeletion } from './erase';
import { listRequests, requestDeletion, requestOf } from './requests';

export const accountHandlers: Handler[] = [
  handle(accountRoutes.requestDeletion, (market, { actor }) =>
    requestDeletion(market, actor.userId),
  ),
  handle(accountRoutes.openDeletion, (market, { actor }) => ({
    request: requestOf(market, actor.userId),
  })),
  handle(accountRoutes.listDeletions, (market, { query }) =>
    listRequests(market, query),
  ),
  handle(accountRoutes.completeDeletion, (market, { actor, params }) =>
    completeDeletion(market, actor, params.id),
  ),
];
