import { bangkokDayStartMs, toIso } from '../../format/time';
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

export const dayAfter = (day: string): string =>
  toIso(Date.parse(day) + DAY_MS).slice(0, day.length);

export const matchesRecurrence = (
  { recurrence, weekday }: RunPattern,
  day: string,
): boolean => recurrence === 'daily' || new Date(day).getUTCDay() === weekday;

/** A Bangkok day and HH:mm as an instant, without the timezone plugin that Hermes misreads. */
export const bangkokInstantMs = (day: string, time: string): number =>
  bangkokDayStartMs(day) +
  Number(time.slice(0, 2)) * HOUR_MS +
  Number(time.slice(3)) * MINUTE_MS;
