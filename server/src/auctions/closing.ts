import { goodsFacts } from '@kwian/core/contract/notifications';
import { clearingPriceSatang, valueSatang } from '@kwian/core/rules/allocation';
import { kgToTonnes } from '@kwian/core/rules/money';
import { bidId } from '@kwian/core/rules/ownBids';
import type { Market } from '../market';
import { notify, notifyCooperative } from '../notifications/notify';
import { createOrders } from '../orders/createOrders';
import { bidderIds } from './bidders';
import { winningFills } from './bidRows';
import { resultOf, symbolOf, type AuctionRow } from './reading';
import { moveAuction } from './status';

function tellResult(
  market: Market,
  closed: AuctionRow,
  winnerIds: ReadonlySet<string>,
): void {
  const symbol = symbolOf(market, closed);
  for (const userId of bidderIds(market.store, closed.id)) {
    if (winnerIds.has(userId)) continue;
    notify(market, userId, {
      type: 'lost',
      refId: closed.id,
      facts: { symbolCode: symbol.code },
    });
  }
  notifyCooperative(market, closed.cooperative_id, {
    type: 'auction_result',
    refId: closed.id,
    facts: {
      ...goodsFacts(symbol),
      soldT: kgToTonnes(closed.covered_kg),
      volumeT: kgToTonnes(closed.volume_kg),
    },
  });
}

/** Allocates a live auction afresh from its stored bids, and makes an order of each fill. */
export function closeAuction(market: Market, row: AuctionRow): AuctionRow {
  const fills = winningFills(market.store, row);
  if (valueSatang(fills) !== row.proceeds_satang) {
    throw new Error(`Auction ${row.id}: its bids do not add up to its totals`);
  }
  const closed = moveAuction(market, row, {
    status: 'closed',
    clearing_price_satang: clearingPriceSatang(fills),
  });
  market.publisher.toAuction('auction:closed', {
    auctionId: row.id,
    seq: closed.seq,
    result: resultOf(closed),
  });
  createOrders(
    market,
    {
      auctionId: row.id,
      cooperativeId: row.cooperative_id,
      symbolId: row.symbol_id,
      symbolVersion: row.symbol_version,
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
  tellResult(market, closed, new Set(fills.map(({ bid }) => bid.buyerId)));
  return closed;
}
