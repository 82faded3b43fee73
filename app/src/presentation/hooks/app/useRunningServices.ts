import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { Unsubscribe } from '../../../domain/device';
import type { Observable } from '../../../domain/observable';
import type { Services } from '../../../domain/services';
import { i18n } from '../../i18n/i18n';

function follow<Value>(
  source: Observable<Value>,
  apply: (value: Value) => void,
): Unsubscribe {
  apply(source.getState());
  return source.subscribe(value => apply(value));
}

/** Starts the services, and ties React Query and the texts to them. */
export function useRunningServices(services: Services): void {
  useEffect(() => {
    const { online, language, clock } = services;
    onlineManager.setEventListener(setOnline => follow(online, setOnline));
    const appStateListener = AppState.addEventListener('change', state => {
      // While 'inactive', as under iOS's Control Centre, the app and its socket keep running.
      focusManager.setFocused(state !== 'background');
      if (state === 'active') void clock.sync();
    });
    const stops = [
      (): void => appStateListener.remove(),
      // Android reports a reopened app as active before this listens again.
      (): void => focusManager.setFocused(undefined),
      follow(language, chosen => void i18n.changeLanguage(chosen)),
      services.start(),
    ];
    return () => stops.forEach(stop => stop());
  }, [services]);
}
