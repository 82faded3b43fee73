import * as autoBids from './autoBidSteps';
import * as interventions from './interventionSteps';
import * as bidding from './biddingSteps';
import * as buyers from './buyerSteps';
import * as clock from './clockSteps';
import * as offers from './offerSteps';
import * as orders from './orderSteps';
import * as schedules from './scheduleSteps';
import { expect, it, onTestFinished } from 'vitest';
import { verifyClosedAuctions } from '../../../src/auctions/queries/verify';
import { startMarket } from '../../support/testMarket';
import { Dice } from '../dice';
import { DAY, MINUTE } from './auctionModel';
import { checkErasedBytes } from './erasedBytes';
import { checkRecords, checkView } from './invariants';
import { World, type Step } from './world';

const { SEED, SEEDS = 2 } = process.env;
const seeds = SEED
  ? [Number(SEED)]
  : Array.from({ length: Number(SEEDS) }, (_, index) => index + 1);

const often = (times: number, ...steps: Step[]) =>
  Array<Step[]>(times).fill(steps).flat();

const STEPS = [
  often(24, bidding.contest),
  often(12, orders.moveOrder),
  often(10, clock.wait),
  often(6, autoBids.contestAutomatically),
  often(
    3,
    autoBids.contestUnderLowest,
    interventions.toggleHold,
    interventions.voidRandomBid,
  ),
  often(2, autoBids.stopRandomAutoBid, clock.restart),
  often(4, offers.offer, schedules.switchHoliday, buyers.switchSuspension),
  often(3, offers.cancelOffer, schedules.switchSchedule, buyers.eraseBuyer),
  often(4, buyers.submitOrDecideChange),
  often(2, offers.editOffer, schedules.publishSchedule, schedules.editSchedule),
  often(
    2,
    buyers.switchFollowing,
    buyers.switchReview,
    orders.deliverAtTheDeadline,
  ),
  often(
    2,
    bidding.snipe,
    bidding.resendBid,
    clock.restart,
    clock.stepClockBack,
  ),
  [offers.skipRun, offers.reviseSymbol, offers.replaceSymbol],
].flat();

const outcomes = (name: string, list: string) =>
  list.split(' ').map(outcome => `${name}: ${outcome}`);

const MUST_HAPPEN = [
  ['raise', 'bid resent', 'extension', 'no eleventh extension', 'partial fill'],
  ['run sold', 'run lost to a holiday', 'run back from a holiday'],
  ['bids cancelled', 'delivery at the deadline', 'winner erased'],
  ['restart', 'clock stepped back', 'erased bytes checked'],
  ['automatic bid under highest', 'automatic bid under lowest'],
  outcomes(
    'auctions.setAutoBid',
    'done several_bids invalid_raise price_too_low',
  ),
  outcomes(
    'notice',
    'maximum_passed auction_postponed auction_held auction_resumed bid_voided',
  ),
  outcomes(
    'auctions.bid',
    'done suspended not_verified licence_expired auction_not_started auction_closed auction_on_hold quantity_out_of_range below_minimum invalid_raise price_too_low',
  ),
  outcomes(
    'notice',
    'starting outbid winning_again won lost auction_missed late delivered received disputed dispute_resolved',
  ),
  outcomes('offers.edit', 'done auction_locked'),
  outcomes('offers.cancel', 'done offer_has_bids'),
  outcomes('account.completeDeletion', 'deletion_held'),
  'offers.skip symbols.revise symbols.retire buyers.reinstate buyers.approve buyers.reject account.withdrawDeletion schedules.edit schedules.pause schedules.resume schedules.end'
    .split(' ')
    .map(name => `${name}: done`),
].flat();

const happened = new Map<string, number>();
const saw = (event: string) =>
  void happened.set(event, (happened.get(event) ?? 0) + 1);

async function foundWorld(seed: number) {
  const market = await startMarket();
  onTestFinished(() => market.stop());
  const world = new World(market, new Dice(seed), saw);
  for (const commodity of ['rice', 'rubber'] as const) {
    const { seller } = await market.cooperative();
    world.users.set(seller.userId, seller);
    world.sellerIds.push(seller.userId);
    await offers.defineSymbol(world, commodity);
  }
  for (let count = 0; count < 5; count++) await buyers.admitBuyer(world);
  await schedules.publishSchedule(world, {
    startTime: '10:00',
    skipsHolidays: true,
  });
  await offers.offer(world);
  await world.runJobs();
  return world;
}

async function simulateTwoWeeks(seed: number) {
  const world = await foundWorld(seed);
  const endsAt = world.model.now + 14 * DAY;
  for (let count = 1; world.model.now < endsAt; count++) {
    const step = world.dice.pick(STEPS);
    try {
      await step(world);
      await world.runJobs();
      checkRecords(world);
      checkErasedBytes(world);
      await checkView(world);
      saw('step');
    } catch (cause) {
      throw new Error(
        `Step ${count}, ${step.name}. Replay: SEED=${seed} npm run test:simulation`,
        { cause },
      );
    }
  }
  expect(verifyClosedAuctions(world.market.store)).toEqual([]);
}

it.each(seeds)(
  'agrees with the model after each step of two weeks (replay with SEED=%i)',
  simulateTwoWeeks,
);

it.skipIf(SEED)(
  'saw every kind of step take effect',
  { timeout: 5 * MINUTE },
  async ({ annotate }) => {
    const listMissing = () => MUST_HAPPEN.filter(event => !happened.has(event));
    // Any new step changes what each seed draws, so further seeds make up for a rare event.
    for (
      let seed = seeds.length + 1;
      seed <= 10 && listMissing().length > 0;
      seed++
    )
      await simulateTwoWeeks(seed);
    expect(listMissing()).toEqual([]);
    await annotate(
      `${happened.get('step')} steps, ${happened.get('auctions.bid: done')} bids, ${happened.get('notice: won')} orders`,
    );
  },
);
