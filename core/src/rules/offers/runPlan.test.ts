import { describe, expect, it } from 'vitest';
import { bangkokDay, formatBangkok, toIso } from '../../format/time';
import { DAY_MS } from '../../limits';
import { bangkokInstantMs, type RunPattern } from './runDays';
import {
  planRuns,
  type ExistingRun,
  type PlanInput,
  type RunState,
} from './runPlan';

const MONDAY_AT_NINE = Date.parse('2027-02-01T09:00:00+07:00');
const WEDNESDAYS: RunPattern = {
  recurrence: 'weekly',
  weekday: 3,
  startTime: '10:00',
  skipsHolidays: true,
};

const createRun = (day: string, state: RunState, time = '10:00') => ({
  day,
  state,
  startsAtMs: bangkokInstantMs(day, time),
});

const getPlan = (input: Partial<PlanInput<ExistingRun>>) =>
  planRuns({
    pattern: WEDNESDAYS,
    stopCause: null,
    canAddRuns: true,
    runs: [],
    holidays: new Set(),
    nowMs: MONDAY_AT_NINE,
    ...input,
  });

/** "Wed 3 Feb", followed by the cause if that day's run does not take place. */
const describePlan = (input: Partial<PlanInput<ExistingRun>>) =>
  getPlan(input).days.map(({ startsAtMs, cancelCause }) =>
    `${formatBangkok(startsAtMs, 'day', 'en')} ${cancelCause ?? ''}`.trim(),
  );

describe('planRuns', () => {
  it('plans four runs of a weekly schedule', () => {
    expect(describePlan({})).toEqual([
      'Wed 3 Feb',
      'Wed 10 Feb',
      'Wed 17 Feb',
      'Wed 24 Feb',
    ]);
  });

  it.each([
    ['09:01', 'Mon 1 Feb', 'Sun 7 Feb'],
    ['09:00', 'Tue 2 Feb', 'Mon 8 Feb'],
  ])('plans a daily schedule at %s from %s to %s', (startTime, first, last) => {
    const days = describePlan({ pattern: { recurrence: 'daily', startTime } });
    expect([days.length, days[0], days.at(-1)]).toEqual([7, first, last]);
  });

  it('names a holiday and adds a run to make up four', () => {
    expect(describePlan({ holidays: new Set(['2027-02-10']) })).toEqual([
      'Wed 3 Feb',
      'Wed 10 Feb holiday',
      'Wed 17 Feb',
      'Wed 24 Feb',
      'Wed 3 Mar',
    ]);
  });

  it('gives the day of a final run no other', () => {
    expect(describePlan({ runs: [createRun('2027-02-03', 'final')] })).toEqual([
      'Wed 10 Feb',
      'Wed 17 Feb',
      'Wed 24 Feb',
      'Wed 3 Mar',
    ]);
  });

  it('brings back a suspended run however far ahead it is', () => {
    expect(
      describePlan({ runs: [createRun('2027-03-31', 'suspended')] }),
    ).toContain('Wed 31 Mar');
  });

  it.each([
    ['on another weekday', createRun('2027-02-04', 'announced'), WEDNESDAYS],
    [
      'whose start has moved into the past',
      createRun('2027-02-01', 'announced', '08:30'),
      { recurrence: 'daily', startTime: '08:30' } as const,
    ],
  ])('cancels a run %s', (_, run, pattern) => {
    const { days } = getPlan({ runs: [run], pattern });
    expect(days.find(day => day.run === run)?.cancelCause).toBe('moved');
  });

  it('cancels every run of a stopped schedule and adds none', () => {
    expect(
      describePlan({
        stopCause: 'paused',
        runs: [createRun('2027-02-03', 'announced')],
      }),
    ).toEqual(['Wed 3 Feb paused']);
  });

  it('applies holidays to the runs of a schedule that can add none', () => {
    expect(
      describePlan({
        canAddRuns: false,
        holidays: new Set(['2027-02-03']),
        runs: [
          createRun('2027-02-03', 'announced'),
          createRun('2027-02-10', 'suspended'),
        ],
      }),
    ).toEqual(['Wed 3 Feb holiday', 'Wed 10 Feb']);
  });

  it('adds no run more than 90 days ahead', () => {
    const runs = Array.from({ length: 12 }, (_, week) =>
      createRun(bangkokDay(MONDAY_AT_NINE + (2 + 7 * week) * DAY_MS), 'final'),
    );
    expect(describePlan({ runs })).toEqual(['Wed 28 Apr']);
  });

  it('expires when the next run opens', () => {
    expect(toIso(getPlan({}).expiresAtMs)).toBe('2027-02-03T03:00:00.000Z');
  });

  it('throws for a weekly pattern without a weekday, which would never run', () => {
    expect(() =>
      getPlan({ pattern: { recurrence: 'weekly', startTime: '09:00' } }),
    ).toThrow('weekday');
  });
});
