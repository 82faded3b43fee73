import type { Unsubscribe } from './device';

/** What tapping an alert opens: a notification's type and refId. */
export interface AlertSubject {
  type: string;
  refId: string;
}

export interface Alert {
  /** An alert replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  subject: AlertSubject;
}

export interface Reminder extends Alert {
  /** Counted from now, since the phone's clock may be wrong. */
  dueInMs: number;
}

export interface AlertPermissions {
  canAlert: boolean;
  /** Android's "Alarms & reminders". Without it a reminder may come late. */
  canScheduleExactly: boolean;
}

/** The silent notification that stays for as long as the foreground service runs. */
export interface ServiceStatus extends Alert {
  channelName: string;
  stopLabel: string;
}

/** Keeps the process, its timers and its socket running while the app is in the background. */
export interface ForegroundService {
  /** Starts the service or updates its status. Android allows a start only in the foreground. */
  show(status: ServiceStatus): Promise<void>;
  stop(): Promise<void>;
  /** How long the app has been in the background, sleep included. Android limits it. */
  getBackgroundDurationMs(): number;
  onStopPress(listener: () => void): Unsubscribe;
}

export interface Alerts {
  /** Asks for permission where needed. `channelName` is what Android's settings show. */
  enable(channelName: string): Promise<boolean>;
  getPermissions(): Promise<AlertPermissions>;
  openAlarmSettings(): Promise<void>;
  show(alert: Alert): Promise<void>;
  /** Removes these alerts if they are shown. A pending reminder stays. */
  dismiss(ids: string[]): Promise<void>;
  /** Makes these the only pending reminders. An overdue one is shown now if it is still pending. */
  setReminders(reminders: Reminder[]): Promise<void>;
  /** Removes every shown alert and pending reminder. */
  clear(): Promise<void>;
  /** Also reports the tap that started the app, once. */
  onOpen(listener: (subject: AlertSubject) => void): Unsubscribe;
  /** Null on iOS, which has no equivalent. */
  foregroundService: ForegroundService | null;
}
