import { useHasFailedRefresh } from '../api/useHasFailedRefresh';
import { useConnection } from './useConnection';
import { useOnline } from './useOnline';

export type LinkTrouble = 'offline' | 'reconnecting' | 'stale';

/** Why what is on screen may be behind the market, if it may be. */
export function useLinkTrouble(): LinkTrouble | null {
  const online = useOnline();
  const hasFailedRefresh = useHasFailedRefresh();
  const connection = useConnection();
  if (!online) return 'offline';
  if (hasFailedRefresh) return 'stale';
  return connection === 'reconnecting' ? connection : null;
}
