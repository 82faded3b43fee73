import { useConnection } from './useConnection';
import { useOnline } from './useOnline';

/** Whether news of the market is reaching this phone. */
export function useIsLinked(): boolean {
  const online = useOnline();
  return useConnection() === 'live' && online;
}
