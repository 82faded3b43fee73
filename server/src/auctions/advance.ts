import { toIso } from '@kwian/core/format/time';
import { statusDue } from '@kwian/core/rules/auctions/auctionTime';
import { kgToTonnes } from '@kwian/core/rules/common/money';
import { notify, notifyCooperative } from '../services/notifications/notify';
import { getLotFacts } from '../symbols/lotFacts';
import { announceChange } from './announce';
import { closeAuction } from './closing';
import type { AuctionContext } from './context';
import { timingOf, type AuctionRow } from './queries/reading';
import { moveAuction } from './status';

function openAuction(context: AuctionContext, row: AuctionRow): AuctionRow {
  const live = moveAuction(context, row, { status: 'live' });
  announceChange(context, live);
  const facts = {
    ...getLotFacts(context, row.id),
    startsAt: toIso(row.starts_at),
    volumeT: kgToTonnes(row.volume_kg),
  };
  const followers = context.store.all<{ buyer_id: string }>(
    'SELECT buyer_id FROM follows WHERE symbol_id = ?',
    row.symbol_id,
  );
  for (const follower of followers) {
    notify(context, follower.buyer_id, {
      type: 'starting',
      refId: row.id,
      facts,
    });
  }
  return live;
}

function cancelMissed(context: AuctionContext, row: AuctionRow): AuctionRow {
  const missed = moveAuction(context, row, {
    status: 'cancelled',
    cancel_cause: 'missed',
  });
  announceChange(context, missed);
  notifyCooperative(context, row.cooperative_id, {
    type: 'auction_missed',
    refId: row.id,
    facts: getLotFacts(context, row.id),
  });
  return missed;
}

/** Gives an auction the status that is due at `nowMs`. Call it inside a transaction. */
export function advanceAuction(
  context: AuctionContext,
  row: AuctionRow,
  nowMs: number,
): AuctionRow {
  const due = statusDue(timingOf(row), nowMs);
  if (due === row.status) return row;
  if (due === 'closed') return closeAuction(context, row);
  return due === 'live'
    ? openAuction(context, row)
    : cancelMissed(context, row);
}
