import notifee, {
  AndroidImportance,
  AuthorizationStatus,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { Alerts } from '../../../domain/alerts';
import { watchAlertTaps } from './alertTaps';
import { createForegroundService } from './foregroundService';
import { listenToNotifee } from './notifeeEvents';
import { createTaskQueue } from './taskQueue';
import { ALERT_CHANNEL_ID, toNotification } from './toNotification';
import {
  cancelTriggersExcept,
  getPermissions,
  replaceTriggers,
} from './triggers';

export function createAlerts(): Alerts {
  const enqueue = createTaskQueue();
  const subscribe = listenToNotifee();

  return {
    async enable(channelName) {
      await notifee.createChannel({
        id: ALERT_CHANNEL_ID,
        name: channelName,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      const { authorizationStatus } = await notifee.requestPermission();
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    },
    getPermissions,
    openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    show: alert =>
      enqueue(() => notifee.displayNotification(toNotification(alert))),
    dismiss: ids => enqueue(() => notifee.cancelDisplayedNotifications(ids)),
    setReminders(reminders) {
      const requestedAtMs = Date.now();
      return enqueue(() => replaceTriggers(reminders, requestedAtMs));
    },
    clear: () =>
      enqueue(async () => {
        await cancelTriggersExcept([]);
        await notifee.cancelDisplayedNotifications();
      }),
    onOpen: watchAlertTaps(subscribe),
    foregroundService:
      Platform.OS === 'android' ? createForegroundService(subscribe) : null,
  };
}
