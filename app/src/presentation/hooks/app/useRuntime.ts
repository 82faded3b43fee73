import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { followValue } from '../../../domain/followValue';
import type { Services } from '../../../domain/services';
import { AppRuntime } from '../../AppRuntime';
import { useEdition, type Edition } from '../session/useEdition';
import { useServices } from './useServices';

// Not React state: a root that Android mounts again must find the runtime that kept running.
const runtimes = new WeakMap<Services, AppRuntime>();

function getRuntime(services: Services, edition: Edition): AppRuntime {
  const runtime = runtimes.get(services) ?? new AppRuntime(services, edition);
  runtimes.set(services, runtime);
  return runtime;
}

export const useRuntime = (): AppRuntime =>
  getRuntime(useServices(), useEdition());

/** Keeps the runtime running while the app is mounted, and ties React Query to its services. */
export function useRetainedRuntime(services: Services): void {
  const edition = useEdition();
  useEffect(() => {
    const { online, clock } = services;
    onlineManager.setEventListener(setOnline => followValue(online, setOnline));
    const appStateListener = AppState.addEventListener('change', state => {
      // While 'inactive', as under iOS's Control Centre, the app and its socket keep running.
      focusManager.setFocused(state !== 'background');
      if (state === 'active') void clock.sync();
    });
    const stops = [
      (): void => appStateListener.remove(),
      // Android reports a reopened app as active before this listens again.
      (): void => focusManager.setFocused(undefined),
      getRuntime(services, edition).retain(),
    ];
    return () => stops.forEach(stop => stop());
  }, [services, edition]);
}
