import {
  operationRoutes,
  type StorageStatus,
} from '@kwian/core/contract/admin/operations';
import { SECOND_MS } from '@kwian/core/limits';
import { useApiQuery } from '../../../hooks/api/useApiQuery';

// Polled, because a backup that has stopped raises no event.
const POLL_INTERVAL_MS = 20 * SECOND_MS;

export const useStorageStatus = (): StorageStatus | undefined =>
  useApiQuery(
    operationRoutes.storageStatus,
    {},
    { refetchInterval: POLL_INTERVAL_MS },
  ).data;
