import { describe, expect, test } from 'vitest';
import { playScript } from '../../../test/auctionScript';
import { lowestPriceToWin } from './bidding';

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
      ['A 50', 'A keeps 0', 'A regains 50', 'C needs 15100'],
    ],
    ['A 49.5 @ 16000; B 10 @ 15000', ['A 49.5, B 0.5']],
  ])('%s', (script, outcome) => {
    expect(playScript(script).outcome).toEqual(outcome);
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
    expect(playScript(script).outcome).toEqual(outcome);
  });
});

test('the minimum wins whatever is uncovered, and more takes a tick over the high bid', () => {
  const { book, terms } = playScript('A 30 @ 16000').state;
  expect(lowestPriceToWin(terms, book, 20_000)).toBe(15_000);
  expect(lowestPriceToWin(terms, book, 20_001)).toBe(16_100);
});
