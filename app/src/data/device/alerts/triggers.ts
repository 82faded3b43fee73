import { SECOND_MS } from '@kwian/core/limits';
import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import type { AlertPermissions, Reminder } from '../../../domain/alerts';
import { toNotification } from './toNotification';

// Android keeps 50 triggers and iOS 64.
const MAX_TRIGGER_COUNT = 50;

export async function getPermissions(): Promise<AlertPermissions> {
  const { authorizationStatus, android } =
    await notifee.getNotificationSettings();
  return {
    canAlert: authorizationStatus >= AuthorizationStatus.AUTHORIZED,
    // notifee reports ENABLED on iOS, and on Android before 12.
    canScheduleExactly: android.alarm === AndroidNotificationSetting.ENABLED,
  };
}

/**
 * On Android a cancellation resolves before its rows are deleted, so cancelling all triggers
 * could delete the next ones created. Only ids that will not be created again are cancelled.
 */
export async function cancelTriggersExcept(keptIds: string[]): Promise<void> {
  const pendingIds = await notifee.getTriggerNotificationIds();
  const staleIds = pendingIds.filter(id => !keptIds.includes(id));
  if (staleIds.length > 0) await notifee.cancelTriggerNotifications(staleIds);
}

/** notifee deletes a trigger when it fires, so one that is still pending was deferred. */
async function displayIfPending(reminder: Reminder): Promise<void> {
  const pendingIds = await notifee.getTriggerNotificationIds();
  if (!pendingIds.includes(reminder.id)) return;
  await notifee.cancelTriggerNotifications([reminder.id]);
  await notifee.displayNotification(toNotification(reminder));
}

/** Each `dueInMs` counts from `requestedAtMs`. A trigger overwrites a pending one with its id. */
export async function replaceTriggers(
  reminders: Reminder[],
  requestedAtMs: number,
): Promise<void> {
  const soonest = [...reminders]
    .sort((a, b) => a.dueInMs - b.dueInMs)
    .slice(0, MAX_TRIGGER_COUNT);
  await cancelTriggersExcept(soonest.map(({ id }) => id));

  // notifee drops an exact alarm that is not allowed. Its default, WorkManager, does not run in Doze.
  const alarmType = (await getPermissions()).canScheduleExactly
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  for (const reminder of soonest) {
    if (reminder.dueInMs <= 0) await displayIfPending(reminder);
    const timestamp = requestedAtMs + reminder.dueInMs;
    // notifee throws on a time that has passed.
    if (timestamp < Date.now() + SECOND_MS) continue;
    await notifee.createTriggerNotification(toNotification(reminder), {
      type: TriggerType.TIMESTAMP,
      timestamp,
      alarmManager: { type: alarmType },
    });
  }
}
