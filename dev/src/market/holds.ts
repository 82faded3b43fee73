import { adminAuctionRoutes } from '@kwian/core/contract/admin/auctions';
import { MAX_HOLD_MS } from '@kwian/core/rules/auctions/auctionTime';
import { unlessRefused, type Floor } from './floor';
import { LOT_CODES } from './lots';
import { offerLot } from './offers';

const HOLD_REASON = 'A bid is being checked';
const TOP_BID_TICKS = 30;

/** Holds a lot whose small top bid has shut out a better one, unless some lot is already on hold. */
export async function keepLotOnHold(floor: Floor): Promise<void> {
  const counts = await unlessRefused(
    floor.admin.call(adminAuctionRoutes.liveCounts),
  );
  if (counts?.held !== 0) return;

  for (const code of LOT_CODES) {
    const lot = await unlessRefused(offerLot(floor, code, { durationMin: 90 }));
    if (!lot) continue;
    const { volumeT, minBidT, minPriceTHB, tickTHB } = lot;
    const bids = [
      ['wholesaler', volumeT - minBidT, minPriceTHB],
      ['processor', minBidT, minPriceTHB + TOP_BID_TICKS * tickTHB],
      ['exporter', volumeT, minPriceTHB + (TOP_BID_TICKS / 3) * tickTHB],
    ] as const;
    for (const [buyer, qtyT, priceTHB] of bids)
      await unlessRefused(floor.bid(floor.trader(buyer), lot, qtyT, priceTHB));
    await unlessRefused(floor.holdAuction(lot, HOLD_REASON));
    return;
  }
}

/** Resumes the lots whose hold would expire by `presentMs`, so that catching up cancels none. */
export async function resumeExpiringHolds(
  floor: Floor,
  presentMs: number,
): Promise<void> {
  const held = await unlessRefused(floor.admin.call(adminAuctionRoutes.held));
  for (const lot of held?.items ?? []) {
    if (lot.heldAt && Date.parse(lot.heldAt) + MAX_HOLD_MS <= presentMs)
      await unlessRefused(floor.resumeAuction(lot));
  }
}
