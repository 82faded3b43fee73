import { accountRoutes } from '@kwian/core/contract/admin/account';
import type { AuctionContext } from '../../auctions/context';
import { handle, type Handler } from '../../platform/http/handler';
import { completeDeletion } from './erase';
import { listRequests, requestDeletion, requestOf } from './requests';

export const accountHandlers: Handler<AuctionContext>[] = [
  handle(accountRoutes.requestDeletion, (context, { actor }) =>
    requestDeletion(context, actor.userId),
  ),
  handle(accountRoutes.openDeletion, (context, { actor }) => ({
    request: requestOf(context, actor.userId),
  })),
  handle(accountRoutes.listDeletions, (context, { query }) =>
    listRequests(context, query),
  ),
  handle(accountRoutes.completeDeletion, (context, { actor, params }) =>
    completeDeletion(context, actor, params.id),
  ),
];
