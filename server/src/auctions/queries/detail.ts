import type { AuctionDetail } from '@kwian/core/contract/auctions/auctions';
import { toIso } from '@kwian/core/format/time';
import { deliveryRecord } from '../../members/cooperatives/deliveryRecord';
import type { Actor } from '../../platform/actor';
import { clearingPrices } from '../../symbols/clearingPrices';
import { symbolVersion } from '../../symbols/versions';
import type { AuctionQueryContext } from '../context';
import { floorOf } from '../floor';
import {
  bidsOfBuyer,
  fillOf,
  latestBids,
  toBid,
  toFilledBid,
  winningFills,
} from './bidRows';
import { getLot } from './lot';
import { positionIn } from './positions';
import { toAuction, visibleAuction } from './reading';

export function auctionDetail(
  context: AuctionQueryContext,
  actor: Actor,
  auctionId: string,
): AuctionDetail {
  const { store } = context;
  const row = visibleAuction(context, actor, auctionId);
  const mine = bidsOfBuyer(store, auctionId, actor.userId);
  const winning =
    row.status === 'live'
      ? floorOf(context, row).book.fills()
      : winningFills(store, row);
  return {
    ...toAuction(context, row),
    definition: symbolVersion(context, row.symbol_id, row.symbol_version),
    lot: getLot(context, auctionId),
    deliveryRecord: deliveryRecord(context, row.cooperative_id),
    lastClearingPrice: clearingPrices(context, row.symbol_id, 1)[0] ?? null,
    ladder: latestBids(store, auctionId).map(bid =>
      toFilledBid(fillOf(row, bid)),
    ),
    book: winning.map(toFilledBid),
    myBids: mine.map(bid => toBid(store, row, bid)),
    myBidderCode: mine[0]?.bidderCode ?? null,
    myPosition: positionIn(context, row, actor.userId),
    serverTime: toIso(context.clock.now()),
  };
}
