import { describe, expect, it } from 'vitest';
import { getDetailAfter, withAutoBid } from '../../../test/auctionDetail';
import {
  findBidToRaise,
  getAddableT,
  suggestAutoBid,
  suggestBid,
  suggestQuantity,
} from './bidSuggestions';

it.each([
  [undefined, 5],
  [2, 5],
  [12.5, 12.5],
  [200, 50],
])(
  'after a last quantity of %j, a lot of 5 to 50 t starts at %d',
  (lastQtyT, expected) => {
    expect(
      suggestQuantity(getDetailAfter('', { minBidKg: 5000 }), { lastQtyT }),
    ).toBe(expected);
  },
);

it.each([
  ['A 30 @ 15000', 20],
  ['B 15 @ 15000; A 30 @ 16000', 20],
  ['A 30 @ 16000; B 20 @ 16500', 0],
  ['A 30 @ 15000; B 50 @ 15100', 50],
])(
  'after %s, A can add %d t without displacing its own',
  (script, expected) => {
    expect(getAddableT(getDetailAfter(script))).toBe(expected);
  },
);

describe('suggestBid', () => {
  it.each([
    ['highest', 20_100],
    ['lowest', 15_100],
  ] as const)('names the entry price under `%s`', (outbidRule, priceTHB) => {
    expect(
      suggestBid(
        getDetailAfter('B 49 @ 15000; C 1 @ 20000', { outbidRule }),
        10,
      ),
    ).toEqual({ qtyT: 10, priceTHB });
  });

  it.each([
    ['B 30 @ 16000; C 20 @ 15000', 22, 15_100],
    ['B 30 @ 16000; C 20 @ 15000', 23, 16_001],
    ['B 49 @ 15000; C 1 @ 20000', 50, 15_100],
    ['A 30 @ 16000; C 20 @ 15000', 40, 16_001],
  ])('under `lowest`, after %s, %d t need %i', (script, qtyT, priceTHB) => {
    const auction = getDetailAfter(script, { outbidRule: 'lowest' });
    expect(suggestBid(auction, qtyT, findBidToRaise(auction))).toMatchObject({
      priceTHB,
    });
  });

  it('raises an outbid bid to the price that leads again', () => {
    const auction = getDetailAfter('A 30 @ 15000; B 50 @ 15250');
    expect(suggestBid(auction, 30, findBidToRaise(auction))).toEqual({
      qtyT: 30,
      priceTHB: 15_350,
      replacesBidId: 'bid-2',
    });
  });

  it('suggests no extra bid that only outbids its owner', () => {
    expect(
      suggestBid(getDetailAfter('A 30 @ 16000; B 20 @ 16500'), 20),
    ).toBeUndefined();
  });

  it('suggests no raise of a bid that is winning all its tonnes', () => {
    const auction = getDetailAfter('A 30 @ 15000');
    expect(suggestBid(auction, 30, findBidToRaise(auction))).toBeUndefined();
  });
});

describe('suggestAutoBid', () => {
  const draft = { qtyT: 1, priceTHB: 15_000 };

  it('starts above the standing bid, for at least the tonnes that it is winning', () => {
    expect(suggestAutoBid(getDetailAfter('A 30 @ 15200'), draft)).toEqual({
      qtyT: 30,
      maxPriceTHB: 15_300,
    });
  });

  it('leaves a maximum that holds as it is', () => {
    const auction = withAutoBid(getDetailAfter('A 30 to 16000'), 30, 16_000);
    expect(suggestAutoBid(auction, draft)).toEqual({
      qtyT: 30,
      maxPriceTHB: 16_000,
    });
  });

  it('lifts a passed maximum to the needed price', () => {
    const auction = withAutoBid(
      getDetailAfter('A 30 to 16000; B 50 @ 16500'),
      30,
      16_000,
      'passed',
    );
    expect(suggestAutoBid(auction, draft)).toEqual({
      qtyT: 30,
      maxPriceTHB: 16_600,
    });
  });
});
