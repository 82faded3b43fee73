import type {
  AuctionStatus,
  CancelCause,
} from '../../contract/auctions/auctions';
import { MAX_DAYS_AHEAD } from '../../contract/offers/offers';
import { bangkokDay } from '../../format/time';
import { DAY_MS } from '../../limits';
import {
  bangkokInstantMs,
  dayAfter,
  matchesRecurrence,
  type Holidays,
  type RunPattern,
} from './runDays';

/** A schedule announces this many runs, and every run within the horizon. */
const MIN_ANNOUNCED_RUNS = 4;
const HORIZON_MS = 7 * DAY_MS;
/** Each skip adds a later run, so this bounds how many a schedule can have. */
const MAX_LEAD_MS = MAX_DAYS_AHEAD * DAY_MS;

const STOP_CAUSES = ['paused', 'ended', 'cooperative_suspended'] as const;
const PLAN_CAUSES = [...STOP_CAUSES, 'moved', 'holiday'] as const;
export type StopCause = (typeof STOP_CAUSES)[number];
export type PlanCause = (typeof PLAN_CAUSES)[number];

/**
 * A suspended run was cancelled by the plan, and returns when its day fits again.
 * A final one has opened, or a person cancelled it: its day gets no other run.
 */
export type RunState = 'announced' | 'suspended' | 'final';

export function getRunState(
  status: AuctionStatus,
  cancelCause: CancelCause | null,
  hasStarted: boolean,
): RunState {
  if (PLAN_CAUSES.some(cause => cause === cancelCause)) return 'suspended';
  return status === 'scheduled' && !hasStarted ? 'announced' : 'final';
}

export interface ExistingRun {
  readonly day: string;
  readonly startsAtMs: number;
  readonly state: RunState;
}

export interface PlanInput<Run extends ExistingRun> {
  readonly pattern: RunPattern;
  /** Why the whole schedule holds no runs, if so. */
  readonly stopCause: StopCause | null;
  /** False once the symbol is retired: the existing runs stand, and no more are added. */
  readonly canAddRuns: boolean;
  /** From today on. */
  readonly runs: readonly Run[];
  readonly holidays: Holidays;
  readonly nowMs: number;
}

export interface PlannedDay<Run extends ExistingRun> {
  readonly day: string;
  readonly startsAtMs: number;
  /** Absent where the day has no auction yet. */
  readonly run?: Run;
  /** Null if the day's run takes place. */
  readonly cancelCause: PlanCause | null;
}

export interface RunPlan<Run extends ExistingRun> {
  /** Soonest first, without the days of final runs. */
  readonly days: PlannedDay<Run>[];
  /** When the passing of time alone changes the plan. */
  readonly expiresAtMs: number;
}

function planDay<Run extends ExistingRun>(
  { pattern, stopCause, holidays, nowMs }: PlanInput<Run>,
  day: string,
  run?: Run,
): PlannedDay<Run> {
  const startsAtMs =
    run?.startsAtMs ?? bangkokInstantMs(day, pattern.startTime);
  function getCancelCause(): PlanCause | null {
    if (stopCause) return stopCause;
    if (startsAtMs <= nowMs || !matchesRecurrence(pattern, day)) return 'moved';
    return pattern.skipsHolidays && holidays.has(day) ? 'holiday' : null;
  }
  return { day, startsAtMs, run, cancelCause: getCancelCause() };
}

export const takesPlace = ({ cancelCause }: PlannedDay<ExistingRun>): boolean =>
  cancelCause === null;

/** Plans the days without an auction, up to the last run that must be announced. */
function planNewDays<Run extends ExistingRun>(
  input: PlanInput<Run>,
  existingDays: PlannedDay<Run>[],
): RunPlan<Run> {
  const { pattern, runs, nowMs } = input;
  if (pattern.recurrence === 'weekly' && typeof pattern.weekday !== 'number') {
    throw new Error('A weekly pattern needs a weekday');
  }
  const days: PlannedDay<Run>[] = [];
  for (let day = bangkokDay(nowMs); ; day = dayAfter(day)) {
    if (!matchesRecurrence(pattern, day)) continue;
    if (runs.some(run => run.day === day)) continue;
    const planned = planDay(input, day);
    if (planned.startsAtMs <= nowMs) continue;
    const earlierStarts = [...existingDays, ...days]
      .filter(earlier => earlier.day < day && takesPlace(earlier))
      .map(earlier => earlier.startsAtMs);
    const leadMs =
      earlierStarts.length < MIN_ANNOUNCED_RUNS ? MAX_LEAD_MS : HORIZON_MS;
    const dueAtMs = planned.startsAtMs - leadMs;
    if (dueAtMs > nowMs) {
      return { days, expiresAtMs: Math.min(dueAtMs, ...earlierStarts) };
    }
    days.push(planned);
  }
}

/** Says which of a schedule's runs should exist. The server applies it, and the review screen shows it. */
export function planRuns<Run extends ExistingRun>(
  input: PlanInput<Run>,
): RunPlan<Run> {
  const existingDays = input.runs
    .filter(run => run.state !== 'final')
    .map(run => planDay(input, run.day, run));
  const { days: newDays, expiresAtMs } =
    input.canAddRuns && !input.stopCause
      ? planNewDays(input, existingDays)
      : { days: [], expiresAtMs: Number.MAX_SAFE_INTEGER };
  return {
    days: [...existingDays, ...newDays].sort((a, b) =>
      a.day < b.day ? -1 : 1,
    ),
    expiresAtMs,
  };
}
