import { useHasFailedRefresh } from '../api/useHasFailedRefresh';
import { useConnection } from './useConnection';
import { useOnline } from './useOnline';

export type LinkTrouble = 'offline' | 'reconnecting';

/** Why what is on screen may be behind the market, if it may be. */
export function useLinkTrouble(): LinkTrouble | null {
  const online = useOnline();
  const hasFailedRefresh = useHasFailedRefresh();
  const connection = useConnection();
  if (!online || hasFailedRefresh) return 'offline';
  return connection === 'reconnecting' ? connection : null;
}
