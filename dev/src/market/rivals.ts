import type { Auction } from '@kwian/core/contract/auctions/auctions';
import { SECOND_MS } from '@kwian/core/limits';
import type { BuyerKey } from './cast';
import { unlessRefused, type DemoScenario } from './demoScenario';

// Those who bid by hand leave the last minute alone, so that a person can have the last word.
const HOLD_BACK_MS = 70 * SECOND_MS;

interface Rival {
  key: BuyerKey;
  /** How much of a lot it wants. */
  share: number;
  /** The most that it pays, in ticks over the minimum price. */
  limitTicks: number;
  /** Sets its limit as a maximum once, and leaves the bidding to the market. */
  isAutomatic?: boolean;
}

export const RIVALS: readonly Rival[] = [
  { key: 'dealer', share: 0.3, limitTicks: 4, isAutomatic: true },
  { key: 'wholesaler', share: 0.5, limitTicks: 6 },
  { key: 'processor', share: 0.4, limitTicks: 8, isAutomatic: true },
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

const getQuantityT = (rival: Rival, auction: Auction): number =>
  Math.max(auction.minBidT, Math.floor(auction.volumeT * rival.share));

async function placeManualBid(
  scenario: DemoScenario,
  rival: Rival,
  auction: Auction,
): Promise<void> {
  const priceTHB = nextPriceTHB(rival, auction, scenario.clock.now());
  if (priceTHB === undefined) return;
  const client = scenario.trader(rival.key);
  const [standing] = auction.myPosition
    ? (await scenario.auction(auction, client)).myBids
    : [];
  await scenario.bid(client, auction, getQuantityT(rival, auction), priceTHB, {
    replacesBidId: standing?.id,
  });
}

async function setMaximum(
  scenario: DemoScenario,
  rival: Rival,
  auction: Auction,
): Promise<void> {
  const { myAutoBid, highBidTHB, minPriceTHB, tickTHB } = auction;
  const maxPriceTHB = minPriceTHB + rival.limitTicks * tickTHB;
  if (myAutoBid || (highBidTHB ?? 0) + tickTHB > maxPriceTHB) return;
  await scenario.setAutoBid(
    scenario.trader(rival.key),
    auction,
    getQuantityT(rival, auction),
    maxPriceTHB,
  );
}

export async function rivalBids(
  scenario: DemoScenario,
  rival: Rival,
): Promise<void> {
  const takeTurn = rival.isAutomatic ? setMaximum : placeManualBid;
  for (const auction of await scenario.auctions(
    scenario.trader(rival.key),
    'live',
  ))
    if (!auction.heldAt)
      await unlessRefused(takeTurn(scenario, rival, auction));
}
