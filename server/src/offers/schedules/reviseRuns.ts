import {
  getEditedRunStartMs,
  getEditedRunTerms,
} from '@kwian/core/rules/offers/scheduleEdit';
import { measurementRefusal } from '@kwian/core/rules/symbols/quality';
import { cancelAuction } from '../../auctions/cancel';
import type { AuctionContext } from '../../auctions/context';
import { reviseAuction, updateAuctionTerms } from '../../auctions/terms';
import { supersedeRevision } from '../../platform/database/revisions';
import { getOfferValues, hasLotChanged, refitEvidence, saveLot } from '../lots';
import { toAuctionTerms } from '../publishing/lotTerms';
import {
  getRunPattern,
  getScheduleSymbol,
  getScheduleTerms,
  type ScheduleRow,
} from './rows';
import { findRuns, planSchedule, type Run } from './runs';

interface ScheduleEdit {
  before: ScheduleRow;
  after: ScheduleRow;
}

function reviseRun(
  context: AuctionContext,
  { before, after }: ScheduleEdit,
  { row, startsAtMs, state }: Run,
): void {
  const symbol = getScheduleSymbol(context, after);
  const current = getOfferValues(context, row);
  // Staff cannot correct a suspended run, so it gives up its day instead of blocking the edit.
  if (
    state === 'suspended' &&
    measurementRefusal(symbol.limits, current.measurements)
  ) {
    context.store.run('DELETE FROM schedule_runs WHERE auction_id = ?', row.id);
    return;
  }
  const terms = getEditedRunTerms(
    current,
    getScheduleTerms(before),
    getScheduleTerms(after),
  );
  const auctionTerms = toAuctionTerms(symbol, terms, startsAtMs);
  supersedeRevision(context, row.id, current);
  saveLot(context, row.id, after.commitment_id, terms);
  refitEvidence(context, row, symbol);
  if (state === 'suspended') {
    updateAuctionTerms(context, row.id, auctionTerms);
  } else {
    reviseAuction(context, row.id, auctionTerms, {
      hasLotChanged: hasLotChanged(context, row.id, current),
    });
  }
}

/** Applies a schedule's edit to its announced and suspended runs. */
export function reviseRuns(context: AuctionContext, edit: ScheduleEdit): void {
  const { before, after } = edit;
  const movedRuns = findRuns(context, after.id).map(run => ({
    ...run,
    startsAtMs: getEditedRunStartMs(
      run,
      getRunPattern(before),
      getRunPattern(after),
    ),
  }));
  const { days } = planSchedule(context, after, movedRuns);
  for (const { run, cancelCause } of days) {
    if (!run) continue;
    if (cancelCause && run.state === 'announced') {
      // Cancelled first, since a start that moves into the past would open the run.
      cancelAuction(context, run.row.id, cancelCause);
      reviseRun(context, edit, { ...run, state: 'suspended' });
    } else {
      reviseRun(context, edit, run);
    }
  }
}
