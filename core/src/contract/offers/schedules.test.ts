import { describe, expect, it } from 'vitest';
import { scheduleInput } from './schedules';

const parse = (changes: object) =>
  scheduleInput.safeParse({
    symbolId: 'rice',
    volumeT: 50,
    minPriceTHB: 15_000,
    tickTHB: 100,
    durationMin: 30,
    commitsToDelivery: true,
    recurrence: 'daily',
    startTime: '10:00',
    ...changes,
  });

describe('scheduleInput', () => {
  it.each(['09:30', '9:30', '9.30', '0930', '930', ' ๐๙.๓๐ น. '])(
    'reads %j as 09:30',
    startTime => {
      expect(parse({ startTime }).data?.startTime).toBe('09:30');
    },
  );

  it.each([
    ['startTime', { startTime: '24:00' }],
    ['startTime', { startTime: '9.5' }],
    ['startTime', { startTime: '9:30 pm' }],
    ['weekday', { recurrence: 'weekly' }],
    ['weekday', { recurrence: 'weekly', weekday: 7 }],
    ['durationMin', { durationMin: 1441 }],
    ['minBidT', { minBidT: 51 }],
    ['volumeT', { volumeT: '12,5', minBidT: 5 }],
  ])('faults only %s for %j', (field, changes) => {
    expect(parse(changes).error?.issues.map(issue => issue.path)).toEqual([
      [field],
    ]);
  });

  it('accepts its own output', () => {
    const { data } = parse({ startTime: '9.30', volumeT: '1,250', note: ' ' });
    expect(scheduleInput.parse(data)).toEqual(data);
  });
});
