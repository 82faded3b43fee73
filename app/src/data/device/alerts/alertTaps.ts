import notifee, { EventType, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { Alerts, AlertSubject } from '../../../domain/alerts';
import type { SubscribeToEvents } from './notifeeEvents';

/** Holds the latest tap until the app has a screen ready to open it. */
export function watchAlertTaps(subscribe: SubscribeToEvents): Alerts['onOpen'] {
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

  subscribe(({ type, detail }) => {
    if (type === EventType.PRESS) onTap(detail.notification);
  });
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
