import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import { expect, it } from 'vitest';
import { HOUR_MS } from '../limits';
import { bangkokDay, bangkokDayStartMs, formatBangkok } from './time';

dayjs.extend(timezone);

it('shows Bangkok time, with Buddhist Era years in Thai', () => {
  const instant = '2026-12-31T17:30:00Z';
  expect(formatBangkok(instant, 'dateTime', 'en')).toBe('1 Jan 2027, 00:30');
  expect(formatBangkok(instant, 'dateTime', 'th')).toBe('1 ม.ค. 2570 00:30 น.');
  expect(bangkokDayStartMs(bangkokDay(instant))).toBe(
    Date.parse('2026-12-31T17:00:00Z'),
  );
});

it('agrees with the timezone plugin through a year', () => {
  for (let ms = Date.UTC(2027, 0); ms < Date.UTC(2028, 0); ms += 23 * HOUR_MS) {
    expect(formatBangkok(ms, 'dateTime', 'en')).toBe(
      dayjs(ms).tz('Asia/Bangkok').format('D MMM YYYY, HH:mm'),
    );
  }
});
