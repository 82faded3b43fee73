import type { Connection } from '../../domain/realtime';
import { useObservable } from './useObservable';
import { useServices } from './useServices';

export const useConnection = (): Connection =>
  useObservable(useServices().realtime.connection);
