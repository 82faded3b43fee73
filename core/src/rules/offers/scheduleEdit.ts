import { bangkokInstantMs, type RunPattern } from './runDays';
import type { ExistingRun } from './runPlan';

/**
 * A run takes each term that the schedule's edit changed and keeps the rest, so that raising
 * the minimum for all runs does not undo the smaller volume that one of them was given.
 * Its own figures do not carry over to another symbol.
 */
export function getEditedRunTerms<
  Terms extends { symbolId: string; volumeT: number; minBidT: number },
>(runTerms: Terms, before: Terms, after: Terms): Terms {
  if (before.symbolId !== after.symbolId) return after;
  const terms = { ...runTerms };
  for (const name of Object.keys(after) as (keyof Terms)[]) {
    if (before[name] !== after[name]) terms[name] = after[name];
  }
  return { ...terms, minBidT: Math.min(terms.minBidT, terms.volumeT) };
}

export const getEditedRunStartMs = (
  run: Pick<ExistingRun, 'day' | 'startsAtMs'>,
  before: Pick<RunPattern, 'startTime'>,
  after: Pick<RunPattern, 'startTime'>,
): number =>
  before.startTime === after.startTime
    ? run.startsAtMs
    : bangkokInstantMs(run.day, after.startTime);
