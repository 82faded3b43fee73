import type { Connection } from '../../../domain/realtime';
import { useObservable } from '../app/useObservable';
import { useServices } from '../app/useServices';

export const useConnection = (): Connection =>
  useObservable(useServices().realtime.connection);
