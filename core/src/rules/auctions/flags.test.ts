import { describe, expect, test } from 'vitest';
import type { OutbidRule } from '../../contract/auctions/saleTerms';
import { allocate } from './allocation';
import { findShelter, groupMatchingAccounts } from './flags';

const volumeKg = 100_000;

/** A lot of 100 t with a tick of 100. `refused` holds each buyer's refused price. */
const findShelterIn = (
  bids: [buyerId: string, qtyT: number, priceTHB: number][],
  refused: Record<string, number> = {},
  outbidRule: OutbidRule = 'highest',
) =>
  findShelter({
    outbidRule,
    volumeKg,
    tickTHB: 100,
    fills: allocate(
      bids.map(([buyerId, qtyT, priceTHB], seq) => ({
        seq,
        buyerId,
        priceTHB,
        qtyKg: qtyT * 1000,
      })),
      volumeKg,
    ),
    refusedBids: Object.entries(refused).map(([buyerId, priceTHB]) => ({
      buyerId,
      priceTHB,
    })),
  });

describe('findShelter', () => {
  const narrowGap: Parameters<typeof findShelterIn>[0] = [
    ['a', 99, 15_000],
    ['b', 1, 15_500],
  ];

  test('flags a small top bid once a bid that beats the cheap tonnes is refused', () => {
    expect(findShelterIn(narrowGap, { c: 15_100, d: 15_400 })).toEqual({
      topBuyerId: 'b',
      topPriceTHB: 15_500,
      topT: 1,
      shelteredPriceTHB: 15_000,
      shelteredT: 99,
      bestRefusedTHB: 15_400,
    });
  });

  test.each([
    ['nobody was refused', {}],
    [
      'the refused bid is less than a tick over the cheap tonnes',
      { c: 15_099 },
    ],
    ['the refused price would be accepted now', { c: 15_600 }],
    ['only the top bidder was refused', { b: 15_400 }],
  ])('ignores a narrow gap when %s', (_, refused) => {
    expect(findShelterIn(narrowGap, refused)).toBeNull();
  });

  test.each([
    [15_749, false],
    [15_750, true],
  ])(
    'without refusals, a top price of %i over 15,000 is flagged: %s',
    (priceTHB, isFlagged) => {
      expect(
        findShelterIn([
          ['a', 99, 15_000],
          ['b', 1, priceTHB],
        ]) !== null,
      ).toBe(isFlagged);
    },
  );

  test.each([
    [20, true],
    [21, false],
  ])('a top bid of %i t is flagged: %s', (qtyT, isFlagged) => {
    expect(
      findShelterIn([
        ['a', 100, 15_000],
        ['b', qtyT, 20_000],
      ]) !== null,
    ).toBe(isFlagged);
  });

  test('adds up a shelter that is split into several bids', () => {
    expect(
      findShelterIn([
        ['a', 97, 15_000],
        ['b', 2, 20_000],
        ['c', 1, 20_100],
      ]),
    ).toMatchObject({ topBuyerId: 'c', topT: 3, shelteredT: 97 });
  });

  test('counts small bids at the cheap price as sheltered', () => {
    expect(
      findShelterIn([
        ['a', 5, 15_000],
        ['c', 94, 15_000],
        ['a', 1, 20_000],
      ]),
    ).toMatchObject({ topT: 1, shelteredT: 99 });
  });

  test('ignores two buyers racing for the next tick', () => {
    expect(
      findShelterIn(
        [
          ['a', 100, 15_000],
          ['b', 1, 15_100],
        ],
        { c: 15_100 },
      ),
    ).toBeNull();
  });

  test('ignores a lot that is mostly still free', () => {
    expect(
      findShelterIn([
        ['a', 10, 15_000],
        ['b', 1, 20_000],
      ]),
    ).toBeNull();
  });

  test('ignores a lot where a bid need only beat the lowest winner', () => {
    expect(
      findShelterIn(
        [
          ['a', 99, 15_000],
          ['b', 1, 20_000],
        ],
        {},
        'lowest',
      ),
    ).toBeNull();
  });
});

test('groupMatchingAccounts lists each set of bidders once, the closest match first', () => {
  expect(
    groupMatchingAccounts([
      { kind: 'phone', buyerIds: ['c', 'd'] },
      { kind: 'document', buyerIds: ['b', 'a'] },
      { kind: 'document', buyerIds: ['a', 'b'] },
      { kind: 'taxId', buyerIds: ['a', 'b'] },
    ]),
  ).toEqual([
    { buyerIds: ['a', 'b'], shares: ['document', 'taxId'] },
    { buyerIds: ['c', 'd'], shares: ['phone'] },
  ]);
});
