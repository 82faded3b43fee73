import notifee, {
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { Alerts, AlertSubject } from '../../domain/device';

/**
 * Hears taps from start-up on, as notifee requires, and holds the latest one
 * until the app has a screen ready to open it.
 */
export function watchAlertTaps(): Alerts['onOpen'] {
  const listeners = new Set<(subject: AlertSubject) => void>();
  let unopened: AlertSubject | undefined;

  function open(subject: AlertSubject): void {
    unopened = listeners.size === 0 ? subject : undefined;
    for (const listener of listeners) listener(subject);
  }

  function onTap(notification: Notification | undefined): void {
    const { type, refId } = notification?.data ?? {};
    if (typeof type === 'string' && typeof refId === 'string') {
      open({ type, refId });
    }
  }

  function onEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) onTap(detail.notification);
  }

  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(event => Promise.resolve(onEvent(event)));
  // iOS reports the tap that started the app as an event too.
  if (Platform.OS === 'android') {
    void notifee
      .getInitialNotification()
      .then(initial => onTap(initial?.notification));
  }

  return listener => {
    listeners.add(listener);
    if (unopened) open(unopened);
    return () => void listeners.delete(listener);
  };
}
