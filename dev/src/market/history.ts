import type { Auction } from '@kwian/core/contract/auctions/auctions';
import { bangkokDay } from '@kwian/core/format/time';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@kwian/core/limits';
import { bangkokInstantMs } from '@kwian/core/rules/offers/runDays';
import { moveGoods } from './deliveries';
import type { DemoScenario } from './demoScenario';
import { DAILY_LOTS, LOT_CODES, MORNING_SESSION } from './lots';
import { offerLot, restock, upcomingLots } from './offers';
import { orderStories } from './orderStories';
import { rivalBids, RIVALS } from './rivals';
import { pauseAt, type Step, type Story } from './step';

export const HISTORY_DAYS = 10;

const OCCASIONAL_LOTS = LOT_CODES.filter(code => !DAILY_LOTS.includes(code));
const OCCASIONAL_EVERY_DAYS = 4;
const RESTOCKED_MINUTES_AGO = [58, 41, 27, 12, 1];

/** Each rival takes one turn. `shift` changes who goes first, and with that the price. */
const biddingRound = (
  scenario: DemoScenario,
  fromMs: number,
  apartMs: number,
  shift = 0,
): Step[] =>
  RIVALS.map((rival, index) => ({
    atMs: fromMs + (((index + shift) % RIVALS.length) + 1) * apartMs,
    act: () => rivalBids(scenario, rival),
  }));

function morningSession(scenario: DemoScenario, dayMs: number): Story {
  const { startTime, durationMin } = MORNING_SESSION;
  const atMs = bangkokInstantMs(bangkokDay(dayMs), startTime);
  const dayNumber = Math.floor(atMs / DAY_MS);
  const lots = OCCASIONAL_LOTS.filter(
    (_, index) => (dayNumber + index) % OCCASIONAL_EVERY_DAYS === 0,
  );
  return [
    { atMs, act: () => moveGoods(scenario) },
    ...lots.map(code => ({
      atMs,
      act: () => offerLot(scenario, code, { durationMin }),
    })),
    ...biddingRound(scenario, atMs, 11 * MINUTE_MS, dayNumber),
    pauseAt(atMs + (durationMin + 1) * MINUTE_MS),
  ];
}

/** Without a step inside its hours, the server would call the auction off as missed. */
const sale = (
  scenario: DemoScenario,
  { startsAt, endsAt }: Auction,
): Step[] => [
  ...biddingRound(scenario, Date.parse(startsAt), MINUTE_MS),
  pauseAt(Date.parse(endsAt)),
];

const restocking = (scenario: DemoScenario, atMs: number): Story => [
  { atMs, act: () => restock(scenario) },
  ...biddingRound(scenario, atMs, 13 * SECOND_MS),
];

/** What the market did between two times while nobody was running it, earliest first. */
export async function historyBetween(
  scenario: DemoScenario,
  fromMs: number,
  nowMs: number,
): Promise<Step[]> {
  const stories = [
    ...Array.from({ length: HISTORY_DAYS }, (_, daysAgo) =>
      morningSession(scenario, nowMs - daysAgo * DAY_MS),
    ),
    ...orderStories(scenario, nowMs),
    ...RESTOCKED_MINUTES_AGO.map(ago =>
      restocking(scenario, nowMs - ago * MINUTE_MS),
    ),
  ];
  return stories
    .filter(([first]) => first.atMs > fromMs)
    .flat()
    .concat((await upcomingLots(scenario)).flatMap(lot => sale(scenario, lot)))
    .filter(step => step.atMs < nowMs)
    .sort((a, b) => a.atMs - b.atMs);
}
