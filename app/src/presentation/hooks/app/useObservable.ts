import { useSyncExternalStore } from 'react';
import type { Observable } from '../../../domain/observable';

export const useObservable = <Value>(source: Observable<Value>): Value =>
  useSyncExternalStore(source.subscribe, source.getState);
