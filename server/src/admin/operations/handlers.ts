import { setImmediate } from 'node:timers/promises';
import { operationRoutes } from '@kwian/core/contract/admin/operations';
import { handle, type Handler } from '../../platform/http/handler';
import { rewriteOnRequest } from '../account/sweep';
import { getStorageStatus } from './storageStatus';

export const operationHandlers: Handler[] = [
  handle(operationRoutes.storageStatus, getStorageStatus),
  handle(
    operationRoutes.rewriteDatabase,
    async (context, { actor, recordKey }) => {
      // VACUUM cannot run in the transaction that a command starts in.
      await setImmediate();
      rewriteOnRequest(context, actor);
      context.store.transaction(() => recordKey());
      return getStorageStatus(context);
    },
  ),
];
