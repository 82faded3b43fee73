import type { Auction } from '@kwian/core/contract/auctions/auctions';
import { SECOND_MS } from '@kwian/core/limits';
import type { BuyerKey } from './cast';
import { unlessRefused, type Floor } from './floor';

// They leave the last minute alone, so a person can always have the last word.
const HOLD_BACK_MS = 70 * SECOND_MS;

interface Rival {
  key: BuyerKey;
  /** How much of a lot it wants. */
  share: number;
  /** The most that it pays, in ticks over the minimum price. */
  limitTicks: number;
}

export const RIVALS: readonly Rival[] = [
  { key: 'dealer', share: 0.3, limitTicks: 4 },
  { key: 'wholesaler', share: 0.5, limitTicks: 6 },
  { key: 'processor', share: 0.4, limitTicks: 8 },
  { key: 'exporter', share: 0.6, limitTicks: 12 },
];

/** A rival starts at half its limit and warms to the whole of it as the close nears. */
function nextPriceTHB(
  rival: Rival,
  auction: Auction,
  nowMs: number,
): number | undefined {
  const { highBidTHB, minPriceTHB, tickTHB, myPosition } = auction;
  const leftMs = Date.parse(auction.endsAt) - nowMs;
  const isContent = myPosition && myPosition.winningT === myPosition.askedT;
  if (isContent || leftMs < HOLD_BACK_MS) return undefined;

  const lengthMs = Date.parse(auction.endsAt) - Date.parse(auction.startsAt);
  const ticks = rival.limitTicks * (1 - leftMs / lengthMs / 2);
  const openingTHB = minPriceTHB + Math.floor(Math.random() * ticks) * tickTHB;
  const priceTHB = highBidTHB === null ? openingTHB : highBidTHB + tickTHB;
  return priceTHB <= minPriceTHB + ticks * tickTHB ? priceTHB : undefined;
}

export async function rivalBids(floor: Floor, rival: Rival): Promise<void> {
  const client = floor.trader(rival.key);
  for (const auction of await floor.auctions(client, 'live')) {
    const priceTHB = nextPriceTHB(rival, auction, floor.clock.now());
    if (priceTHB === undefined) continue;

    const qtyT = Math.max(
      auction.minBidT,
      Math.floor(auction.volumeT * rival.share),
    );
    const [standing] = auction.myPosition
      ? (await floor.auction(auction, client)).myBids
      : [];
    await unlessRefused(
      floor.bid(client, auction, qtyT, priceTHB, {
        replacesBidId: standing?.id,
      }),
    );
  }
}
