import {
  clearingPriceSatang,
  valueSatang,
} from '@kwian/core/rules/auctions/allocation';
import { bidId } from '@kwian/core/rules/auctions/ownBids';
import { kgToTonnes } from '@kwian/core/rules/common/money';
import { createOrders } from '../orders/createOrders';
import type { CommandContext } from '../platform/context';
import { audienceRoom } from '../platform/realtime/rooms';
import { notify, notifyCooperative } from '../services/notifications/notify';
import { getLotFacts } from '../symbols/lotFacts';
import { bidderIds } from './bidders';
import type { AuctionContext } from './context';
import { winningFills } from './queries/bidRows';
import { resultOf, type AuctionRow } from './queries/reading';
import { moveAuction } from './status';

function tellResult(
  context: CommandContext,
  closed: AuctionRow,
  winnerIds: ReadonlySet<string>,
): void {
  const lot = getLotFacts(context, closed.id);
  for (const userId of bidderIds(context.store, closed.id)) {
    context.publisher.publishChange(audienceRoom({ userId }), {
      area: 'auctions',
    });
    if (winnerIds.has(userId)) continue;
    notify(context, userId, {
      type: 'lost',
      refId: closed.id,
      facts: lot,
    });
  }
  notifyCooperative(context, closed.cooperative_id, {
    type: 'auction_result',
    refId: closed.id,
    facts: {
      ...lot,
      soldT: kgToTonnes(closed.covered_kg),
      volumeT: kgToTonnes(closed.volume_kg),
    },
  });
}

/** Allocates a live auction afresh from its stored bids, and makes an order of each fill. */
export function closeAuction(
  context: AuctionContext,
  row: AuctionRow,
): AuctionRow {
  const fills = winningFills(context.store, row);
  if (valueSatang(fills) !== row.proceeds_satang) {
    throw new Error(`Auction ${row.id}: its bids do not add up to its totals`);
  }
  const closed = moveAuction(context, row, {
    status: 'closed',
    clearing_price_satang: clearingPriceSatang(fills),
  });
  context.publisher.toAuction('auction:closed', {
    auctionId: row.id,
    seq: closed.seq,
    result: resultOf(closed),
  });
  createOrders(
    context,
    {
      auctionId: row.id,
      cooperativeId: row.cooperative_id,

      endsAt: row.ends_at,
    },
    fills.map(({ bid, filledKg }) => ({
      bidId: bidId(row.id, bid.seq),
      buyerId: bid.buyerId,
      priceTHB: bid.priceTHB,
      qtyKg: filledKg,
      askedKg: bid.qtyKg,
    })),
  );
  tellResult(context, closed, new Set(fills.map(({ bid }) => bid.buyerId)));
  return closed;
}
