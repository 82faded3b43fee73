import { offerRefusals } from '@kwian/core/contract/refusals/offers';
import { bangkokDay } from '@kwian/core/format/time';
import { takesPlace } from '@kwian/core/rules/offers/runPlan';
import type { AuctionContext } from '../../auctions/context';
import {
  visibleAuction,
  type AuctionRow,
} from '../../auctions/queries/reading';
import { reinstateAuction } from '../../auctions/terms';
import type { Seller } from '../../platform/actor';
import type { QueryContext } from '../../platform/context';
import { notifyLotAnnounced } from '../publishing/announcements';
import { requireUnsuspended } from '../publishing/commitments';
import { findSchedule } from './rows';
import { planSchedule, type Run } from './runs';
import { syncRuns } from './syncRuns';

/** A skip can be undone until the run's start, if its schedule would still sell those goods that day. */
export function canRestore(context: QueryContext, row: AuctionRow): boolean {
  if (row.schedule_id === null || row.cancel_cause !== 'skipped') return false;
  const schedule = findSchedule(context, row.schedule_id);
  if (schedule.state !== 'active' || schedule.symbol_id !== row.symbol_id)
    return false;
  const restored: Run = {
    row,
    day: bangkokDay(row.starts_at),
    startsAtMs: row.starts_at,
    state: 'announced',
  };
  return planSchedule(context, schedule, [restored]).days.some(
    planned => planned.run === restored && takesPlace(planned),
  );
}

/** Announces a skipped run again, exactly as it was. Safe to repeat. */
export function restoreRun(
  context: AuctionContext,
  seller: Seller,
  auctionId: string,
): AuctionRow {
  return context.store.transaction(() => {
    const row = visibleAuction(context, seller, auctionId);
    if (row.status === 'scheduled') return row;
    requireUnsuspended(context, seller);
    if (!row.schedule_id || !canRestore(context, row))
      throw offerRefusals.not_restorable();
    const restored = reinstateAuction(context, row);
    notifyLotAnnounced(context, restored);
    syncRuns(context, row.schedule_id);
    return restored;
  });
}
