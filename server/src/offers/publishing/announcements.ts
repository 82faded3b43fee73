import type { LotFacts } from '@kwian/core/contract/notices/defineNotice';
import { toIso } from '@kwian/core/format/time';
import { kgToTonnes } from '@kwian/core/rules/common/money';
import type { RunPattern } from '@kwian/core/rules/offers/runDays';
import type { AuctionRow } from '../../auctions/queries/reading';
import type { QueryContext, WriteContext } from '../../platform/context';
import { notifyFollowers } from '../../services/notifications/followerNotices';
import { getLotFacts } from '../../symbols/lotFacts';

type DatedLotFacts = LotFacts & { startsAt: string };

export const getDatedLotFacts = (
  context: QueryContext,
  row: AuctionRow,
): DatedLotFacts => ({
  ...getLotFacts(context, row.id),
  startsAt: toIso(row.starts_at),
});

const getOfferFacts = (
  context: QueryContext,
  row: AuctionRow,
): DatedLotFacts & { volumeT: number; minPriceTHB: number } => ({
  ...getDatedLotFacts(context, row),
  volumeT: kgToTonnes(row.volume_kg),
  minPriceTHB: row.min_price_thb,
});

/** A lot that opens at once is skipped, since its followers get `starting`. */
export function notifyLotAnnounced(
  context: WriteContext,
  row: AuctionRow,
): void {
  if (row.status !== 'scheduled') return;
  notifyFollowers(context, row.symbol_id, {
    type: 'lot_announced',
    refId: row.id,
    facts: getOfferFacts(context, row),
  });
}

export function notifyScheduleAnnounced(
  context: WriteContext,
  nextRun: AuctionRow,
  { weekday = null, startTime }: RunPattern,
): void {
  notifyFollowers(context, nextRun.symbol_id, {
    type: 'schedule_announced',
    refId: nextRun.id,
    facts: { ...getOfferFacts(context, nextRun), weekday, startTime },
  });
}

/** `row` is the lot, or a schedule's next run, as it was before. A lot that had opened tells its bidders instead. */
export function notifyCalledOff(
  context: WriteContext,
  row: AuctionRow,
  type: 'lot_called_off' | 'schedule_called_off' = 'lot_called_off',
): void {
  if (row.status !== 'scheduled') return;
  notifyFollowers(context, row.symbol_id, {
    type,
    refId: row.id,
    facts: getDatedLotFacts(context, row),
  });
}
