import { bangkokDay, bangkokDayStartMs } from '../../format/time';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../limits';

export interface RunPattern {
  readonly recurrence: 'daily' | 'weekly';
  /** 0 is Sunday. */
  readonly weekday?: number | null;
  /** HH:mm in Bangkok. */
  readonly startTime: string;
  readonly skipsHolidays?: boolean;
}

/** Bangkok calendar days, as YYYY-MM-DD. */
export type Holidays = ReadonlySet<string>;

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

export const dayAfter = (day: string): string =>
  bangkokDay(bangkokDayStartMs(day) + DAY_MS);

export function runsOn(
  pattern: RunPattern,
  day: string,
  holidays: Holidays,
): boolean {
  if (pattern.skipsHolidays && holidays.has(day)) return false;
  return (
    pattern.recurrence === 'daily' ||
    new Date(day).getUTCDay() === pattern.weekday
  );
}

/** The first day, from `fromDay` on, on which the schedule runs. */
export function firstRunDay(
  pattern: RunPattern,
  fromDay: string,
  holidays: Holidays,
): string {
  const hasWeekday = WEEKDAYS.some(weekday => weekday === pattern.weekday);
  if (pattern.recurrence === 'weekly' && !hasWeekday) {
    throw new Error('A weekly schedule needs a weekday');
  }
  let day = fromDay;
  while (!runsOn(pattern, day, holidays)) day = dayAfter(day);
  return day;
}

/** A Bangkok day and HH:mm as an instant, without the timezone plugin that Hermes misreads. */
export const bangkokInstantMs = (day: string, time: string): number =>
  bangkokDayStartMs(day) +
  Number(time.slice(0, 2)) * HOUR_MS +
  Number(time.slice(3)) * MINUTE_MS;

/** When a schedule published at `nowMs` would open its first `count` runs. */
export function nextRunStarts(
  pattern: RunPattern,
  nowMs: number,
  holidays: Holidays,
  count: number,
): number[] {
  const starts: number[] = [];
  let fromDay = bangkokDay(nowMs);
  while (starts.length < count) {
    const day = firstRunDay(pattern, fromDay, holidays);
    const startsAt = bangkokInstantMs(day, pattern.startTime);
    if (startsAt > nowMs) starts.push(startsAt);
    fromDay = dayAfter(day);
  }
  return starts;
}
