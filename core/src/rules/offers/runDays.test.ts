import { describe, expect, it } from 'vitest';
import { formatBangkok } from '../../format/time';
import { nextRunStarts, type RunPattern } from './runDays';

const MONDAY_AT_NINE = Date.parse('2027-02-01T09:00:00+07:00');
const HOLIDAYS = new Set(['2027-02-02', '2027-02-08']);

const nextTwo = (pattern: RunPattern) =>
  nextRunStarts(pattern, MONDAY_AT_NINE, HOLIDAYS, 2).map(start =>
    formatBangkok(start, 'dayTime', 'en'),
  );

describe('nextRunStarts', () => {
  it.each<[RunPattern, string[]]>([
    [
      { recurrence: 'daily', startTime: '09:01' },
      ['Mon 1 Feb, 09:01', 'Tue 2 Feb, 09:01'],
    ],
    [
      { recurrence: 'daily', startTime: '09:00' },
      ['Tue 2 Feb, 09:00', 'Wed 3 Feb, 09:00'],
    ],
    [
      { recurrence: 'daily', startTime: '23:59', skipsHolidays: true },
      ['Mon 1 Feb, 23:59', 'Wed 3 Feb, 23:59'],
    ],
    [
      { recurrence: 'weekly', weekday: 0, startTime: '00:00' },
      ['Sun 7 Feb, 00:00', 'Sun 14 Feb, 00:00'],
    ],
    [
      {
        recurrence: 'weekly',
        weekday: 1,
        startTime: '08:00',
        skipsHolidays: true,
      },
      ['Mon 15 Feb, 08:00', 'Mon 22 Feb, 08:00'],
    ],
  ])('%j runs on %j', (pattern, starts) => {
    expect(nextTwo(pattern)).toEqual(starts);
  });

  it('throws for a weekly pattern without a weekday, which would never run', () => {
    expect(() => nextTwo({ recurrence: 'weekly', startTime: '09:00' })).toThrow(
      'weekday',
    );
  });
});
