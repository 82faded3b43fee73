import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  applyAt,
  createState,
  playScript,
} from '../../../../test/auctionScript';
import { OUTBID_RULES } from '../../../contract/auctions/saleTerms';
import { Refusal } from '../../../contract/common/refusal';
import { getEntryPrice } from '../bidding';
import { applyCommand } from './applyCommand';
import type { AuctionCommand } from './commands';
import type { Transition } from './events';
import { getStandingBids, getWinningKg } from './state';

const announced = createState({ status: 'scheduled' });
const underLowest = createState({}, { outbidRule: 'lowest' });

describe('the worked examples', () => {
  test.each([
    ['A 50 to 16000', 'A 50 @ 15000'],
    ['A 50 to 16000; A 50 to 17000', 'A 50 @ 15000'],
    ['A 50 to 16000; B 50 @ 15400', 'A 50 @ 15500, B 0 @ 15400'],
    ['A 50 to 16000; B 50 @ 15950', 'A 50 @ 16000, B 0 @ 15950'],
    ['A 50 to 16000; B 50 @ 16000', 'A 50 @ 16000, B 0 @ 16000'],
    ['A 50 to 16000; B 50 to 15500', 'A 50 @ 15600, B 0 @ 15500'],
    ['A 50 to 15500; B 50 to 15500', 'A 50 @ 15500, B 0 @ 15500'],
    ['A 20 to 16000; B 30 to 15500', 'A 20 @ 15000, B 30 @ 15000'],
    ['A 30 to 16000; B 30 to 15500', 'A 30 @ 15600, B 20 @ 15500'],
    [
      'A 20 to 17000; B 20 to 16000; C 20 to 15500',
      'A 20 @ 15600, B 20 @ 15600, C 10 @ 15500',
    ],
    [
      'A 10 to 16000; B 40 @ 15100; C 10 @ 15200',
      'A 10 @ 15200, C 10 @ 15200, B 30 @ 15100',
    ],
    ['A 50 to 20000; B 1 to 20100', 'B 1 @ 15100, A 49 @ 15000'],
    [
      'A 10 @ 15000; B 10 @ 15000; C 1 @ 20000; A 50 to 17000',
      'C 1 @ 20000, A 39 @ 15001, B 10 @ 15000',
    ],
  ])('%s', (script, expected) => {
    expect(playScript(script).standing).toBe(expected);
  });

  test('three maximums that were set before the opening', () => {
    const script = 'A 30 to 16000; B 30 to 15800; C 30 to 15300; open';
    expect(playScript(script, announced).standing).toBe(
      'A 30 @ 15900, B 20 @ 15800, C 0 @ 15300',
    );
  });

  const SHELTERED = 'A 49 @ 15000; C 1 @ 20000; B 50 to 17000';

  test('under `highest`, 1 t at 20,000 shelters 49 t', () => {
    expect(playScript(SHELTERED).messages).toEqual(['B needs 20100']);
  });

  test('under `lowest`, it does not', () => {
    expect(playScript(SHELTERED, underLowest).standing).toBe(
      'C 1 @ 20000, B 49 @ 15100, A 0 @ 15000',
    );
  });

  test.each([
    [15_800, ['A 30, C 10, B 10', 'B keeps 10']],
    [15_550, ['A 30, B 20', 'C needs 15600']],
  ])('under `lowest`, a manual bid at %i', (priceTHB, expected) => {
    expect(
      playScript(`A 30 @ 16000; B 30 @ 15500; C 10 @ ${priceTHB}`, underLowest)
        .outcome,
    ).toEqual(expected);
  });
});

describe('refusals and notices', () => {
  test.each([
    [
      'more than one standing bid',
      'A 10 @ 15000; A 10 @ 15000; A 30 to 16000',
      ['A several_bids'],
    ],
    [
      'a maximum that is not above the standing bid',
      'A 10 @ 15500; A 10 to 15500',
      ['A invalid_raise'],
    ],
    [
      'fewer tonnes than the standing bid wins',
      'A 10 @ 15000; A 9 to 16000',
      ['A invalid_raise'],
    ],
    ['a maximum under the minimum', 'A 10 to 14999', ['A below_minimum']],
    ['more tonnes than the lot', 'A 51 to 16000', ['A quantity_out_of_range']],
    ['no notice while it holds its ground', 'A 50 to 16000; B 50 @ 15400', []],
    [
      'one alert for a passed maximum',
      'A 50 to 15500; B 20 @ 16000; C 20 @ 16100',
      ['A is passed with 30', 'A keeps 10'],
    ],
    [
      'a lifted maximum alerts again',
      'A 50 to 15500; B 50 @ 15600; A 50 to 16000; C 50 @ 17000',
      ['A is passed with 0', 'B keeps 0', 'A is passed with 0'],
    ],
    [
      'the last tenth is given up, with the maximum not passed',
      'A 50 to 20000; B 5 @ 15100',
      ['A keeps 45'],
    ],
  ])('%s', (_, script, expected) => {
    expect(playScript(script).messages).toEqual(expected);
  });

  test('a maximum that is passed at the opening is reported', () => {
    expect(
      playScript('A 50 to 16000; B 50 to 15300; open', announced).messages,
    ).toEqual(['B is passed with 0']);
  });
});

test("the owner's manual bid ends it", () => {
  expect(
    playScript('A 50 to 17000; A raises 50 @ 15200; B 50 @ 15300').standing,
  ).toBe('B 50 @ 15300, A 0 @ 15200');
});

test('setting it again counts as new in a tie', () => {
  expect(
    playScript('A 50 to 16000; B 50 to 16000; A 50 to 16000; open', announced)
      .standing,
  ).toBe('B 50 @ 16000, A 0 @ 16000');
});

test('it makes no bid while its owner may not bid', () => {
  const { state } = playScript('A 50 to 17000');
  const command = {
    type: 'bid',
    buyerId: 'B',
    qtyKg: 50_000,
    priceTHB: 15_100,
  } as const;
  expect(
    applyCommand(state, command, {
      nowMs: 0,
      canBid: buyerId => buyerId !== 'A',
    }),
  ).toMatchObject({
    events: [
      { type: 'bid_placed', bid: { buyerId: 'B' } },
      { type: 'outbid', buyerId: 'A' },
    ],
  });
});

test('a duel records as many bids with a tick of 1 as with a tick of 100', () => {
  const countBids = (tickTHB: number) =>
    playScript('A 50 to 90000; B 50 to 80000', createState({}, { tickTHB }))
      .state.bidCount;
  expect([countBids(1), countBids(100)]).toEqual([3, 3]);
});

describe('properties', () => {
  const commands = fc
    .record({
      kind: fc.nat(9),
      buyerId: fc.constantFrom(...'ABCDEF'),
      qtyKg: fc.oneof(
        fc.constantFrom(1000, 10_000, 25_000, 50_000),
        fc.integer({ min: 1000, max: 50_000 }),
      ),
      overMinimumTHB: fc.oneof(
        fc.nat(30).map(hundreds => hundreds * 100),
        fc.nat(3000),
      ),
    })
    .map(({ kind, buyerId, qtyKg, overMinimumTHB }): AuctionCommand => {
      if (kind === 0) return { type: 'withdraw', buyerId };
      return kind < 4
        ? { type: 'bid', buyerId, qtyKg, priceTHB: 15_000 + overMinimumTHB }
        : {
            type: 'set_auto_bid',
            buyerId,
            qtyKg,
            maxPriceTHB: 15_000 + overMinimumTHB,
          };
    });
  const auctions = fc.record({
    terms: fc.record({
      outbidRule: fc.constantFrom(...OUTBID_RULES),
      tickTHB: fc.constantFrom(1, 100),
    }),
    script: fc.array(commands, { minLength: 8, maxLength: 20 }),
  });
  const steps = fc
    .sample(auctions, { seed: 2570, numRuns: 400 })
    .flatMap(({ terms, script }) => {
      let state = createState({}, terms);
      return script.flatMap(command => {
        const before = state;
        const result = applyAt(before, command);
        if (result instanceof Refusal) return [];
        ({ state } = result);
        const bids = result.events.flatMap(event =>
          event.type === 'bid_placed' ? event.bid : [],
        );
        return {
          command,
          before,
          after: state,
          bids,
          automaticBids: bids.filter(bid => bid.isAutomatic),
        };
      });
    });

  test('the sample has contests of three or more', () => {
    expect(
      steps.filter(step => step.automaticBids.length >= 3).length,
    ).toBeGreaterThan(20);
  });

  test('no bid passes its maximum', () => {
    const violations = steps.filter(({ after, automaticBids }) =>
      automaticBids.some(
        bid => bid.priceTHB > after.autoBids.get(bid.buyerId).maxPriceTHB,
      ),
    );
    expect(violations).toEqual([]);
  });

  test('a buyer who is winning all their tonnes never pays more for raising it', () => {
    const raises = steps.filter(
      ({ command, before }) =>
        command.type === 'set_auto_bid' &&
        getWinningKg(before, command.buyerId) === command.qtyKg,
    );
    expect(raises.length).toBeGreaterThan(5);
    expect(raises.flatMap(step => step.bids)).toEqual([]);
  });

  test('no automatic bid is more than a tick above every other price', () => {
    const violations = steps.filter(({ before, bids, automaticBids }) =>
      automaticBids.some(bid => {
        const otherPrices = bids
          .filter(other => other !== bid)
          .map(other => other.priceTHB);
        return (
          bid.priceTHB >
          Math.max(15_000, before.book.highBidTHB ?? 0, ...otherPrices) +
            before.terms.tickTHB
        );
      }),
    );
    expect(violations).toEqual([]);
  });

  test('afterwards nobody who can move is under 90% of their target', () => {
    const violations = steps.filter(({ after }) =>
      [...after.autoBids.values()].some(({ buyerId, maxPriceTHB, qtyKg }) => {
        const ownTHB = getStandingBids(after, buyerId)[0]?.priceTHB ?? 0;
        const canMove =
          maxPriceTHB >= getEntryPrice(after.terms, after.book) &&
          maxPriceTHB > ownTHB;
        const targetKg = Math.min(
          qtyKg,
          after.book.getKgAvailableAt({ seq: Infinity, priceTHB: maxPriceTHB }),
        );
        return canMove && getWinningKg(after, buyerId) < 0.9 * targetKg;
      }),
    );
    expect(violations).toEqual([]);
  });

  test('resolving again changes nothing', () => {
    const events = steps.flatMap(
      ({ after }) => (applyAt(after, { type: 'resolve' }) as Transition).events,
    );
    expect(events).toEqual([]);
  });

  test('for the whole lot, the higher maximum wins, or the earlier of equal ones', () => {
    const maximum = fc.integer({ min: 15_100, max: 15_130 });
    fc.assert(
      fc.property(maximum, maximum, (first, second) => {
        const { state } = playScript(`A 50 to ${first}; B 50 to ${second}`);
        expect(getWinningKg(state, second > first ? 'B' : 'A')).toBe(50_000);
      }),
      { seed: 2570 },
    );
  });
});
