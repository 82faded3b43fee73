import { DAY_MS, SECOND_MS } from '@kwian/core/limits';
import { AppState } from 'react-native';
import type { Unsubscribe } from '../../domain/device';
import type { Services } from '../../domain/services';
import { planReminders, toReminder, type PlannedReminder } from './reminders';
import type { TrackedLotsStore } from './trackedLots';

/** Long enough for an exact alarm to have fired. */
const ALARM_GRACE_MS = 2 * SECOND_MS;

/** Keeps the phone's pending reminders in step with the tracked lots. They need no connection to fire. */
export class ReminderScheduler {
  private clockSync: Promise<void> | null = null;
  /** What the phone holds, serialized, so that a bid which moves no reminder reschedules none. */
  private scheduledKey: string | null = null;
  private overdueTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly services: Services,
    private readonly lots: TrackedLotsStore,
  ) {}

  start(): Unsubscribe {
    const { language, online } = this.services;
    const update = (): void => void this.updateReminders();
    const appStateListener = AppState.addEventListener('change', state => {
      if (state !== 'active') return;
      // The clock may have stopped during sleep, and exact alarms may have been allowed.
      this.clockSync = null;
      this.scheduledKey = null;
      update();
    });
    const stops = [
      this.lots.subscribe(update),
      language.subscribe(update),
      online.subscribe(update),
      (): void => appStateListener.remove(),
      (): void => clearTimeout(this.overdueTimer),
    ];
    return () => stops.forEach(stop => stop());
  }

  private async updateReminders(): Promise<void> {
    const { clock, online } = this.services;
    // Offline, the clock cannot be trusted over what is already scheduled.
    if (!online.getState()) return;
    await (this.clockSync ??= clock.sync());
    if (online.getState()) this.scheduleReminders();
    else this.clockSync = null;
  }

  private scheduleReminders(): void {
    const { clock, device } = this.services;
    const language = this.services.language.getState();
    const { followedLots, bidLots } = this.lots.getState();
    if (!followedLots || !bidLots) return;

    const plan = planReminders(followedLots, bidLots, clock.now());
    this.scheduleOverdueCheck(plan);
    const key = JSON.stringify([
      language,
      plan.map(({ lot, eventAt, dueInMs }) => [
        lot.id,
        lot.volumeT,
        eventAt,
        dueInMs > 0,
      ]),
    ]);
    if (key === this.scheduledKey) return;
    this.scheduledKey = key;
    device.alerts
      .setReminders(plan.map(planned => toReminder(planned, language)))
      .catch(() => {
        this.scheduledKey = null;
      });
  }

  /** An inexact alarm can be deferred past a lot's close, so a running app does not wait for it. */
  private scheduleOverdueCheck(plan: PlannedReminder[]): void {
    clearTimeout(this.overdueTimer);
    const delaysMs = plan
      .filter(({ kind, dueInMs }) => kind === 'closing' && dueInMs > 0)
      .map(({ dueInMs }) => dueInMs + ALARM_GRACE_MS);
    if (delaysMs.length === 0) return;
    this.overdueTimer = setTimeout(
      () => void this.updateReminders(),
      Math.min(DAY_MS, ...delaysMs),
    );
  }
}
