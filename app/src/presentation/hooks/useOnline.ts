import { useObservable } from './useObservable';
import { useServices } from './useServices';

/** False without a network, and also while the server does not answer. */
export const useOnline = (): boolean => useObservable(useServices().online);
