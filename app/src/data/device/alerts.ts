import { SECOND_MS } from '@kwian/core/limits';
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { Alert, Alerts, Reminder } from '../../domain/device';
import { watchAlertTaps } from './alertTaps';

const CHANNEL_ID = 'market';

// Android keeps 50 triggers and iOS 64.
const MAX_REMINDERS = 50;

const EXACT_ALARM = { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE };

/** Android reads an alert's texts as HTML, and they hold names that people typed. */
const asPlainText = (text: string): string =>
  Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;

const toNotification = ({ id, title, body, subject }: Alert): Notification => ({
  id,
  title: asPlainText(title),
  body: asPlainText(body),
  data: { type: subject.type, refId: subject.refId },
  android: {
    channelId: CHANNEL_ID,
    smallIcon: 'ic_alert',
    // Without it a tap opens nothing.
    pressAction: { id: 'default' },
  },
  ios: { sound: 'default' },
});

async function replaceReminders(reminders: Reminder[]): Promise<void> {
  const askedAt = Date.now();
  const { android } = await notifee.getNotificationSettings();
  // Android drops an exact alarm that the user has not allowed.
  const mayBeExact = android.alarm === AndroidNotificationSetting.ENABLED;
  const soonest = [...reminders]
    .sort((a, b) => a.dueInMs - b.dueInMs)
    .slice(0, MAX_REMINDERS);

  await notifee.cancelTriggerNotifications();
  for (const reminder of soonest) {
    const timestamp = askedAt + reminder.dueInMs;
    // notifee throws on a time that has passed.
    if (timestamp < Date.now() + SECOND_MS) continue;
    await notifee.createTriggerNotification(toNotification(reminder), {
      type: TriggerType.TIMESTAMP,
      timestamp,
      ...(mayBeExact && { alarmManager: EXACT_ALARM }),
    });
  }
}

export function createAlerts(): Alerts {
  let lastChange = Promise.resolve();

  // In turn, or a replacement still under way could outlive the sign-out that follows it.
  const inTurn = (change: () => Promise<void>): Promise<void> =>
    (lastChange = lastChange.then(change, change));

  return {
    async enable(channelName) {
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: channelName,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      const { authorizationStatus } = await notifee.requestPermission();
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    },
    async show(alert) {
      await notifee.displayNotification(toNotification(alert));
    },
    setReminders: reminders => inTurn(() => replaceReminders(reminders)),
    clear: () => inTurn(() => notifee.cancelAllNotifications()),
    onOpen: watchAlertTaps(),
  };
}
