import { expect, it } from 'vitest';
import { formatRunPattern } from './runPattern';

it.each([
  ['daily', 'en', 'Every day at 00:30'],
  ['daily', 'th', 'ทุกวัน 00:30 น.'],
  ['weekly', 'en', 'Every Sunday at 00:30'],
  ['weekly', 'th', 'ทุกวันอาทิตย์ 00:30 น.'],
] as const)('words a %s schedule in %s', (recurrence, language, words) => {
  expect(
    formatRunPattern({ recurrence, weekday: 0, startTime: '00:30' }, language),
  ).toBe(words);
});
