import { focusManager } from '@tanstack/react-query';
import type { Observable } from '../../../domain/observable';
import { useIsScreenVisible } from './useIsScreenVisible';
import { useObservable } from './useObservable';

const appIsAwake: Observable<boolean> = {
  getState: () => focusManager.isFocused(),
  subscribe: listener =>
    focusManager.subscribe(isAwake => listener(isAwake, !isAwake)),
};

/** False under another screen, and while the app sleeps: its socket may then die unnoticed. */
export function useIsInFront(): boolean {
  const isAwake = useObservable(appIsAwake);
  return useIsScreenVisible() && isAwake;
}
