import {
  notifyManager,
  useQueryClient,
  type Query,
} from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { isPassing } from '../../../domain/api';

const showsOldCopy = (query: Query): boolean =>
  isPassing(query.state.error) &&
  query.state.data !== undefined &&
  query.isActive();

/** Whether an open screen holds a copy that the server has since failed to refresh. */
export function useHasFailedRefresh(): boolean {
  const cache = useQueryClient().getQueryCache();
  return useSyncExternalStore(
    useCallback(
      onChange => cache.subscribe(notifyManager.batchCalls(onChange)),
      [cache],
    ),
    () => cache.getAll().some(showsOldCopy),
  );
}
