import {
  accountRoutes,
  type DeletionRequest,
} from '@kwian/core/contract/admin/account';
import type { AuctionContext } from '../../auctions/context';
import type { QueryContext } from '../../platform/context';
import { handle, type Handler } from '../../platform/http/handler';
import { completeDeletion } from './erase';
import {
  findRequest,
  listRequests,
  requestDeletion,
  requestOf,
  withdrawRequest,
} from './requests';

const replayRequest = (
  context: QueryContext,
  _call: unknown,
  requestId: string,
): DeletionRequest => findRequest(context, requestId);

export const accountHandlers: Handler<AuctionContext>[] = [
  handle(
    accountRoutes.requestDeletion,
    (context, { actor }) => requestDeletion(context, actor.userId),
    replayRequest,
  ),
  handle(accountRoutes.openDeletion, (context, { actor }) => ({
    request: requestOf(context, actor.userId),
  })),
  handle(accountRoutes.withdrawDeletion, (context, { actor }) =>
    withdrawRequest(context, actor),
  ),
  handle(accountRoutes.listDeletions, (context, { query }) =>
    listRequests(context, query),
  ),
  handle(
    accountRoutes.completeDeletion,
    (context, { actor, params }) => completeDeletion(context, actor, params.id),
    replayRequest,
  ),
];
