import { describe, expect, test } from 'vitest';
import { Refusal } from '../../contract/common/refusal';
import { kgToTonnes, tonnesToKg } from '../common/money';
import type { RankedBid } from './allocation';
import { judgeBid, lowestPriceToWin } from './bidding';
import { Book } from './book';

const TERMS = { minBidKg: 1000, minPriceTHB: 15_000, tickTHB: 100 };
const VOLUME_KG = 50_000;

type Placed = RankedBid & { buyer: string };

/** Plays steps such as "A 30 @ 15000", "A raises 30 @ 15200" and "A suspended". */
function play(script: string) {
  let standing: Placed[] = [];
  let book = new Book<Placed>(VOLUME_KG);
  const told: string[] = [];

  for (const [index, step] of script.split('; ').entries()) {
    const buyer = step.charAt(0);
    if (step.endsWith('suspended')) {
      standing = standing.filter(bid => bid.buyer !== buyer);
      book = new Book(VOLUME_KG, standing);
      continue;
    }
    const [qtyT = 0, priceTHB = 0] = (step.match(/[\d.]+/g) ?? []).map(Number);
    const bid = { seq: index + 1, buyer, priceTHB, qtyKg: tonnesToKg(qtyT) };
    const raises = step.includes('raises')
      ? (standing.find(own => own.buyer === buyer) ?? null)
      : undefined;
    const verdict = judgeBid(TERMS, book, { ...bid, raises });
    if (verdict instanceof Refusal) {
      const needed = verdict.reason.details?.neededTHB;
      told.push(`${buyer} ${needed ? `needs ${needed}` : verdict.code}`);
      continue;
    }
    standing = [...standing.filter(other => other !== raises), bid];
    for (const loss of book.enter(bid, raises ?? undefined)) {
      told.push(`${loss.bid.buyer} keeps ${kgToTonnes(book.fillKg(loss.bid))}`);
    }
  }
  const fills = book
    .fills()
    .map(({ bid, filledKg }) => `${bid.buyer} ${kgToTonnes(filledKg)}`);
  return { book, outcome: [fills.join(', '), ...told] };
}

describe('the worked examples', () => {
  test.each([
    ['A 50 @ 15000; B 50 @ 15100', ['B 50', 'A keeps 0']],
    ['A 50 @ 15000; B 50 @ 15050', ['A 50', 'B needs 15100']],
    ['A 50 @ 15000; B 50 @ 15000', ['A 50', 'B needs 15100']],
    ['A 10 @ 15000; B 10 @ 15100', ['B 10, A 10']],
    ['A 30 @ 16000; B 30 @ 15500', ['A 30, B 20']],
    ['B 30 @ 15500; A 30 @ 16000', ['A 30, B 20', 'B keeps 20']],
    [
      'A 30 @ 16000; B 30 @ 15500; C 10 @ 15800',
      ['A 30, B 20', 'C needs 16100'],
    ],
    ['A 30 @ 15000; B 30 @ 15000', ['A 30, B 20']],
    [
      'A 30 @ 15000; B 30 @ 15100; A raises 30 @ 15200',
      ['A 30, B 20', 'A keeps 20', 'B keeps 20'],
    ],
    ['A 30 @ 15000; A raises 10 @ 15200', ['A 30', 'A invalid_raise']],
    [
      'A 50 @ 15000; B 50 @ 15100; B suspended; C 50 @ 15050',
      ['A 50', 'A keeps 0', 'C needs 15100'],
    ],
    ['A 49.5 @ 16000; B 10 @ 15000', ['A 49.5, B 0.5']],
  ])('%s', (script, outcome) => {
    expect(play(script).outcome).toEqual(outcome);
  });
});

describe('edges', () => {
  test.each([
    [
      'the quantity is checked before the price',
      'A 0.999 @ 100; A 50.001 @ 100',
      ['', 'A quantity_out_of_range', 'A quantity_out_of_range'],
    ],
    [
      'the minimum is checked before the raise',
      'A raises 1 @ 14999; A raises 1 @ 15000',
      ['', 'A below_minimum', 'A invalid_raise'],
    ],
    [
      'the raise is checked before the tick',
      'A 50 @ 15000; B 50 @ 15100; A raises 50 @ 15000',
      ['B 50', 'A keeps 0', 'A invalid_raise'],
    ],
    [
      'a price need not sit on the tick',
      'A 50 @ 15003; B 50 @ 15103',
      ['B 50', 'A keeps 0'],
    ],
    [
      'a raise that displaces nobody needs no tick',
      'A 30 @ 16000; B 30 @ 15500; B raises 30 @ 15501',
      ['A 30, B 20'],
    ],
    [
      'a raise may drop the tonnes that it is not winning',
      'A 30 @ 16000; B 30 @ 15500; B raises 20 @ 16001',
      ['B 20, A 30'],
    ],
    [
      'the leader needs a tick over itself to take more',
      'A 30 @ 16000; B 30 @ 15500; A raises 31 @ 16050',
      ['A 30, B 20', 'A needs 16100'],
    ],
    [
      "one's own other bid can be displaced too",
      'A 50 @ 15000; A 10 @ 15050',
      ['A 50', 'A needs 15100'],
    ],
    [
      'one kilogram taken is a displacement',
      'A 49 @ 15000; B 1.001 @ 15001',
      ['A 49', 'B needs 15100'],
    ],
    [
      'of equal prices the later loses first',
      'A 20 @ 15000; B 20 @ 15000; C 35 @ 15100',
      ['C 35, A 15', 'B keeps 0', 'A keeps 15'],
    ],
  ])('%s', (_, script, outcome) => {
    expect(play(script).outcome).toEqual(outcome);
  });
});

test('the minimum wins whatever is uncovered, and more takes a tick over the high bid', () => {
  const { book } = play('A 30 @ 16000');
  expect(lowestPriceToWin(TERMS, book, 20_000)).toBe(15_000);
  expect(lowestPriceToWin(TERMS, book, 20_001)).toBe(16_100);
});
