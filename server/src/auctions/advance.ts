import { goodsFacts } from '@kwian/core/contract/notifications';
import { toIso } from '@kwian/core/format/time';
import { statusDue } from '@kwian/core/rules/auctionTime';
import { kgToTonnes } from '@kwian/core/rules/money';
import type { Market } from '../market';
import { notify, notifyCooperative } from '../notifications/notify';
import { announceChange } from './announce';
import { closeAuction } from './closing';
import { symbolOf, timingOf, type AuctionRow } from './reading';
import { moveAuction } from './status';

function openAuction(market: Market, row: AuctionRow): AuctionRow {
  const live = moveAuction(market, row, { status: 'live' });
  announceChange(market, live);
  const facts = {
    ...goodsFacts(symbolOf(market, row)),
    startsAt: toIso(row.starts_at),
    volumeT: kgToTonnes(row.volume_kg),
  };
  const followers = market.store.all<{ buyer_id: string }>(
    'SELECT buyer_id FROM follows WHERE symbol_id = ?',
    row.symbol_id,
  );
  for (const follower of followers) {
    notify(market, follower.buyer_id, {
      type: 'starting',
      refId: row.id,
      facts,
    });
  }
  return live;
}

function cancelMissed(market: Market, row: AuctionRow): AuctionRow {
  const missed = moveAuction(market, row, { status: 'cancelled' });
  announceChange(market, missed);
  notifyCooperative(market, row.cooperative_id, {
    type: 'auction_missed',
    refId: row.id,
    facts: { symbolCode: symbolOf(market, row).code },
  });
  return missed;
}

/** Gives an auction the status that is due at `nowMs`. Call it inside a transaction. */
export function advanceAuction(
  market: Market,
  row: AuctionRow,
  nowMs: number,
): AuctionRow {
  const due = statusDue(timingOf(row), nowMs);
  if (due === row.status) return row;
  if (due === 'closed') return closeAuction(market, row);
  return due === 'live' ? openAuction(market, row) : cancelMissed(market, row);
}
