import type { AuctionDetail } from '@kwian/core/contract/auctions';
import { toIso } from '@kwian/core/format/time';
import type { Actor } from '../actor';
import type { Market } from '../market';
import { lotOf } from './lots';
import { deliveryRecord } from '../cooperatives/deliveryRecord';
import { symbolVersion } from '../symbols/versions';
import {
  bidsOfBuyer,
  fillOf,
  latestBids,
  toBid,
  toFilledBid,
  winningFills,
} from './bidRows';
import { clearingPrices } from '../symbols/clearingPrices';
import { floorOf } from './floor';
import { positionIn } from './positions';
import { toAuction, visibleAuction } from './reading';

export function auctionDetail(
  market: Market,
  actor: Actor,
  auctionId: string,
): AuctionDetail {
  const { store } = market;
  const row = visibleAuction(market, actor, auctionId);
  const mine = bidsOfBuyer(store, auctionId, actor.userId);
  const winning =
    row.status === 'live'
      ? floorOf(market, row).book.fills()
      : winningFills(store, row);
  return {
    ...toAuction(market, row),
    definition: symbolVersion(market, row.symbol_id, row.symbol_version),
    lot: lotOf(market, auctionId),
    deliveryRecord: deliveryRecord(market, row.cooperative_id),
    lastClearingPrice: clearingPrices(market, row.symbol_id, 1)[0] ?? null,
    ladder: latestBids(store, auctionId).map(bid =>
      toFilledBid(fillOf(row, bid)),
    ),
    book: winning.map(toFilledBid),
    myBids: mine.map(bid => toBid(store, row, bid)),
    myBidderCode: mine[0]?.bidderCode ?? null,
    myPosition: positionIn(market, row, actor.userId),
    serverTime: toIso(market.clock.now()),
  };
}
