import type {
  Alert,
  Alerts,
  AlertSubject,
  ForegroundService,
  Reminder,
} from '@kwian/app/src/domain/alerts';
import { currentConditions, handset } from '../handset';
import { openSettings } from './openSettings';

// A longer delay overflows, and the timer fires at once.
const MAX_TIMER_MS = 2 ** 31 - 1;

const openListeners = new Set<(subject: AlertSubject) => void>();
let reminderTimers: number[] = [];

const isAllowed = (): boolean => currentConditions().alerts === 'allowed';

const alertsOtherThan = (id: string): Alert[] =>
  handset.getState().alerts.filter(alert => alert.id !== id);

function show(alert: Alert): void {
  if (!isAllowed()) return;
  handset.setState({ alerts: [...alertsOtherThan(alert.id), alert] });
}

function dismiss(ids: string[]): void {
  handset.setState(({ alerts }) => ({
    alerts: alerts.filter(({ id }) => !ids.includes(id)),
  }));
}

function setReminders(requested: Reminder[]): void {
  // A page's timers are exact, so an overdue reminder has been shown.
  const reminders = requested.filter(({ dueInMs }) => dueInMs > 0);
  for (const timer of reminderTimers) window.clearTimeout(timer);
  reminderTimers = reminders.map(({ dueInMs, ...alert }) =>
    window.setTimeout(() => show(alert), Math.min(dueInMs, MAX_TIMER_MS)),
  );
  handset.setState({ reminders });
}

function clear(): void {
  setReminders([]);
  handset.setState({ alerts: [] });
}

export function tapAlert(id: string): void {
  const tapped = handset.getState().alerts.find(alert => alert.id === id);
  if (!tapped) throw new Error(`No alert ${id} is showing`);
  handset.setState({ alerts: alertsOtherThan(id) });
  for (const listener of openListeners) listener(tapped.subject);
}

/** A page keeps running anyway, so this only shows the status among the alerts. */
function createForegroundService(): ForegroundService {
  let statusId = '';
  return {
    show(status) {
      statusId = status.id;
      return Promise.resolve(show(status));
    },
    stop: () => Promise.resolve(dismiss([statusId])),
    getBackgroundDurationMs: () => 0,
    onStopPress: () => () => undefined,
  };
}

/** Alerts collect in the panel beside the phone. */
export const browserAlerts: Alerts = {
  enable: () => Promise.resolve(isAllowed()),
  getPermissions: () =>
    Promise.resolve({
      canAlert: isAllowed(),
      canScheduleExactly: currentConditions().alarms === 'allowed',
    }),
  openAlarmSettings: openSettings,
  show: alert => Promise.resolve(show(alert)),
  dismiss: ids => Promise.resolve(dismiss(ids)),
  setReminders: reminders => Promise.resolve(setReminders(reminders)),
  clear: () => Promise.resolve(clear()),
  onOpen(listener) {
    openListeners.add(listener);
    return () => void openListeners.delete(listener);
  },
  foregroundService:
    currentConditions().platform === 'android'
      ? createForegroundService()
      : null,
};
