import { useEffect, useState } from 'react';
import { useServices } from '../app/useServices';

/** Unlike `useOnline`, stays true while only the server fails to answer. */
export function useHasNetwork(): boolean {
  const { network } = useServices().device;
  const [hasNetwork, setHasNetwork] = useState(true);
  useEffect(() => network.onChange(setHasNetwork), [network]);
  return hasNetwork;
}
