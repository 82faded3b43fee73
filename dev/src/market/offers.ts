import { randomInt } from 'node:crypto';
import type { Auction } from '@kwian/core/contract/auctions/auctions';
import {
  offerRoutes,
  type OfferInput,
} from '@kwian/core/contract/offers/offers';
import { toIso } from '@kwian/core/format/time';
import { MINUTE_MS } from '@kwian/core/limits';
import { unlessRefused, type DemoScenario } from './demoScenario';
import { drawGoods } from './drawings';
import { LOT_CODES, LOTS, type LotCode, type UsualLot } from './lots';

const LIVE_LOTS = 5;
const UPCOMING_LOTS = 3;
const QUICK_LOT_MIN = 5;
const QUARTER_HOUR_MS = 15 * MINUTE_MS;

type Timing = Pick<OfferInput, 'durationMin' | 'startsAt'>;

/** A cooperative's usual lot, at a price that wanders a little from day to day. */
export async function usualTerms(
  scenario: DemoScenario,
  code: LotCode,
): Promise<Omit<OfferInput, keyof Timing>> {
  const { cooperative, goods, measured, ...terms }: UsualLot = LOTS[code];
  const seller = scenario.staffOf(cooperative);
  return {
    ...terms,
    symbolId: await scenario.symbolId(seller, code),
    minPriceTHB: terms.minPriceTHB + randomInt(-4, 5) * terms.tickTHB,
    photoUrls: await scenario.album(seller, goods, () => drawGoods(goods)),
    measurements: Object.entries(measured).map(([parameter, value]) => ({
      parameter,
      value,
    })),
    commitsToDelivery: true,
  };
}

export async function offerLot(
  scenario: DemoScenario,
  code: LotCode,
  timing: Timing,
): Promise<Auction> {
  const body = { ...(await usualTerms(scenario, code)), ...timing };
  return scenario
    .staffOf(LOTS[code].cooperative)
    .call(offerRoutes.publish, { body });
}

function gapsOnBoard(
  live: Auction[],
  upcoming: Auction[],
  nowMs: number,
): Timing[] {
  const closesSoon = ({ endsAt }: Auction): boolean => {
    const minutesLeft = (Date.parse(endsAt) - nowMs) / MINUTE_MS;
    return minutesLeft > 1 && minutesLeft <= QUICK_LOT_MIN;
  };
  const quarter = Math.ceil(nowMs / QUARTER_HOUR_MS) + randomInt(5, 16);

  const gaps: Timing[] = [];
  if (!live.some(closesSoon)) gaps.push({ durationMin: QUICK_LOT_MIN });
  if (live.length < LIVE_LOTS) gaps.push({ durationMin: 15 * randomInt(5, 9) });
  if (upcoming.length < UPCOMING_LOTS) {
    gaps.push({ durationMin: 45, startsAt: toIso(quarter * QUARTER_HOUR_MS) });
  }
  return gaps;
}

/** Those offered singly, as opposed to a schedule's runs. */
export async function upcomingLots(scenario: DemoScenario): Promise<Auction[]> {
  const scheduled = await scenario.auctions(
    scenario.trader('exporter'),
    'scheduled',
  );
  return scheduled.filter(auction => auction.scheduleId === null);
}

/** Tops the board up with live lots, upcoming ones, and one that closes within minutes. */
export async function restock(scenario: DemoScenario): Promise<void> {
  const live = await scenario.auctions(scenario.trader('exporter'), 'live');
  const upcoming = await upcomingLots(scenario);
  const taken = [...live, ...upcoming].map(auction => auction.symbol.code);
  // Symbols that are not on the board come first, in any order.
  const choices = LOT_CODES.map(code => ({
    code,
    rank: Number(taken.includes(code)) + Math.random(),
  }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ code }) => code);

  const running = live.filter(auction => auction.heldAt === null);
  const gaps = gapsOnBoard(running, upcoming, scenario.clock.now());
  for (const code of choices) {
    const [timing] = gaps;
    if (!timing) return;
    if (await unlessRefused(offerLot(scenario, code, timing))) gaps.shift();
  }
}
