import notifee, { type Event } from '@notifee/react-native';
import type { Unsubscribe } from '../../../domain/device';

export type SubscribeToEvents = (
  listener: (event: Event) => void,
) => Unsubscribe;

/** notifee takes one background handler, which must be registered at start-up. */
export function listenToNotifee(): SubscribeToEvents {
  const listeners = new Set<(event: Event) => void>();
  const dispatchEvent = (event: Event): void =>
    listeners.forEach(listener => listener(event));

  notifee.onForegroundEvent(dispatchEvent);
  notifee.onBackgroundEvent(event => Promise.resolve(dispatchEvent(event)));
  return listener => {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  };
}
