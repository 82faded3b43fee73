import { adminAuctionRoutes } from '@kwian/core/contract/admin/auctions';
import { MAX_HOLD_MS } from '@kwian/core/rules/auctions/auctionTime';
import { unlessRefused, type DemoScenario } from './demoScenario';
import { LOT_CODES } from './lots';
import { offerLot } from './offers';

const HOLD_REASON = 'A bid is being checked';
const TOP_BID_TICKS = 30;

/** Holds a lot whose small top bid has shut out a better one, unless some lot is already on hold. */
export async function keepLotOnHold(scenario: DemoScenario): Promise<void> {
  const counts = await unlessRefused(
    scenario.admin.call(adminAuctionRoutes.liveCounts),
  );
  if (counts?.held !== 0) return;

  for (const code of LOT_CODES) {
    const lot = await unlessRefused(
      offerLot(scenario, code, { durationMin: 90 }),
    );
    if (!lot) continue;
    const { volumeT, minBidT, minPriceTHB, tickTHB } = lot;
    const bids = [
      ['wholesaler', volumeT - minBidT, minPriceTHB],
      ['processor', minBidT, minPriceTHB + TOP_BID_TICKS * tickTHB],
      ['exporter', volumeT, minPriceTHB + (TOP_BID_TICKS / 3) * tickTHB],
    ] as const;
    for (const [buyer, qtyT, priceTHB] of bids)
      await unlessRefused(
        scenario.bid(scenario.trader(buyer), lot, qtyT, priceTHB),
      );
    await unlessRefused(scenario.holdAuction(lot, HOLD_REASON));
    return;
  }
}

/** Resumes the lots whose hold would expire by `presentMs`, so that catching up cancels none. */
export async function resumeExpiringHolds(
  scenario: DemoScenario,
  presentMs: number,
): Promise<void> {
  const held = await unlessRefused(
    scenario.admin.call(adminAuctionRoutes.held),
  );
  for (const lot of held?.items ?? []) {
    if (lot.heldAt && Date.parse(lot.heldAt) + MAX_HOLD_MS <= presentMs)
      await unlessRefused(scenario.resumeAuction(lot));
  }
}
