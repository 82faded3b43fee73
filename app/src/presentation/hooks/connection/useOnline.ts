import { useObservable } from '../app/useObservable';
import { useServices } from '../app/useServices';

/** False without a network, and also while the server does not answer. */
export const useOnline = (): boolean => useObservable(useServices().online);
