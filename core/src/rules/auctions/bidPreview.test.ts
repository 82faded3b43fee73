import { describe, expect, it } from 'vitest';
import { getDetailAfter, withAutoBid } from '../../../test/auctionDetail';
import type { BidTotals } from '../../contract/auctions/bids';
import type { ClearingPrice } from '../../contract/symbols/clearingPrice';
import { previewAutoBid, previewBid } from './bidPreview';
import { checkHeadroom } from './headroom';

describe('previewBid', () => {
  it('shows an extra bid that takes its tonnes from the buyer’s own', () => {
    const auction = getDetailAfter('A 30 @ 16000; B 20 @ 16500');
    expect(previewBid(auction, { qtyT: 20, priceTHB: 16_600 })).toMatchObject({
      before: { winningT: 30, winningTHB: 480_000 },
      after: { winningT: 30, winningTHB: 492_000 },
      displacedOwnT: 20,
    });
  });

  it.each([
    ['an outbid bid', 'A 30 @ 15000; B 50 @ 15100', 0],
    ['a partly filled bid', 'A 30 @ 15000; B 40 @ 15100', 10],
  ])('shows the position around a raise of %s', (_, script, beforeT) => {
    expect(
      previewBid(getDetailAfter(script), {
        qtyT: 30,
        priceTHB: 15_200,
        replacesBidId: 'bid-2',
      }),
    ).toMatchObject({
      before: { winningT: beforeT },
      after: { winningT: 30, winningTHB: 456_000 },
      displacedOwnT: 0,
      mostOwedTHB: 456_000,
      addedExposureTHB: 6000,
    });
  });

  it('leaves higher bids their tonnes under `lowest`', () => {
    const auction = getDetailAfter('B 30 @ 16000; C 20 @ 15000', {
      outbidRule: 'lowest',
    });
    expect(previewBid(auction, { qtyT: 50, priceTHB: 15_100 }).winsT).toBe(20);
  });

  it('counts outbid bids towards the most owed, but never more than the lot', () => {
    const auction = getDetailAfter('A 30 @ 15000; B 50 @ 15100');
    expect(previewBid(auction, { qtyT: 30, priceTHB: 16_000 })).toMatchObject({
      totalTHB: 480_000,
      mostOwedTHB: 780_000,
    });
  });

  it('measures a winning buyer’s raise against the price that they already pay', () => {
    const request = { qtyT: 30, priceTHB: 16_000, replacesBidId: 'bid-2' };
    expect(
      previewBid(getDetailAfter('A 30 @ 15000'), request).warning,
    ).toMatchObject({ referenceTHB: 15_000, excessTHB: 30_000 });
  });

  it('frees the limit held by the automatic bid that it ends', () => {
    const auction = withAutoBid(getDetailAfter('A 30 @ 15000'), 30, 16_000);
    const request = { qtyT: 30, priceTHB: 15_100, replacesBidId: 'bid-2' };
    expect(previewBid(auction, request).addedExposureTHB).toBe(-27_000);
  });

  it.each([
    [
      undefined,
      'The minimum price is ฿15.00 per kg (฿15,000 per tonne)',
      'ราคาขั้นต่ำ กก.ละ 15.00 บาท หรือตันละ 15,000 บาท',
    ],
    ['kg', 'The minimum price is ฿15.00 per kg', 'ราคาขั้นต่ำ กก.ละ 15.00 บาท'],
    [
      'tonne',
      'The minimum price is ฿15,000 per tonne',
      'ราคาขั้นต่ำ ตันละ 15,000 บาท',
    ],
  ] as const)(
    'words a rubber refusal for the unit %s, with details per tonne',
    (unit, en, th) => {
      const auction = getDetailAfter('', { commodity: 'rubber' });
      expect(
        previewBid(auction, { qtyT: 1, priceTHB: 14_900 }, unit).refusal
          ?.reason,
      ).toMatchObject({ en, th, details: { minPriceTHB: 15_000 } });
    },
  );
});

describe('a rival’s price jump', () => {
  const jumped = getDetailAfter('B 50 @ 15000; C 50 @ 51000');
  const request = { qtyT: 30, priceTHB: 51_100 };

  it('warns the bid that follows it', () => {
    expect(previewBid(jumped, request).warning).toEqual({
      referenceTHB: 15_000,
      jumpTHB: 51_000,
      excessTHB: 1_083_000,
      needsRetyping: false,
    });
  });

  it('warns the maximum that follows it', () => {
    expect(
      previewAutoBid(jumped, { qtyT: 30, maxPriceTHB: 51_100 }).warning,
    ).toMatchObject({ jumpTHB: 51_000 });
  });

  it.each([
    [
      'another rival has followed it',
      'B 50 @ 50900; C 50 @ 51000',
      51_100,
      50_900,
    ],
    [
      'the buyer has already followed it',
      'B 50 @ 50800; A 50 @ 50900; C 50 @ 51000',
      51_100,
      undefined,
    ],
    ['the bid takes free tonnes below it', 'B 1 @ 51000', 15_000, undefined],
    [
      'the price rose in steps',
      'B 50 @ 16000; C 50 @ 17500; D 50 @ 19000',
      19_100,
      undefined,
    ],
  ])('is judged when %s', (_, script, priceTHB, jumpTHB) => {
    expect(
      previewBid(getDetailAfter(script), { qtyT: 30, priceTHB }).warning
        ?.jumpTHB,
    ).toBe(jumpTHB);
  });

  it('is plausible near the last clearing price', () => {
    const lastClearingPrice = { priceTHB: 50_000 } as ClearingPrice;
    expect(
      previewBid({ ...jumped, lastClearingPrice }, request).warning,
    ).toBeUndefined();
  });

  it('is not measured from a voided bid', () => {
    const ladder = getDetailAfter('B 50 @ 16000').ladder.map(bid => ({
      ...bid,
      isVoided: true as const,
    }));
    expect(
      previewBid({ ...jumped, ladder, bidCount: 1 }, request).warning,
    ).toMatchObject({ referenceTHB: 15_000 });
  });

  it('is not inferred from bids that have left the ladder', () => {
    const auction = { ...getDetailAfter('B 50 @ 51000'), bidCount: 300 };
    expect(previewBid(auction, request).warning).toBeUndefined();
  });
});

describe('previewAutoBid', () => {
  const script = 'B 49 @ 15000; C 1 @ 20000';
  const request = { qtyT: 50, maxPriceTHB: 17_000 };

  it('needs the high bid and a tick under `highest`', () => {
    expect(
      previewAutoBid(getDetailAfter(script), request).refusal?.reason.details,
    ).toEqual({ neededTHB: 20_100 });
  });

  it('compares the maximum with the lowest winning bid under `lowest`', () => {
    expect(
      previewAutoBid(getDetailAfter(script, { outbidRule: 'lowest' }), request),
    ).toMatchObject({ refusal: undefined, warning: { referenceTHB: 15_000 } });
  });

  it('does not add the standing bid to the most owed', () => {
    expect(
      previewAutoBid(getDetailAfter('A 30 @ 15000'), request),
    ).toMatchObject({ mostOwedTHB: 850_000, addedExposureTHB: 400_000 });
  });
});

it.each([
  [100, 100, undefined],
  [101, 100, 'over_limit'],
  [-1, 0, undefined],
  [1e9, null, undefined],
])(
  'adding %d with headroom of %j gives the refusal %j',
  (addedExposureTHB, headroomTHB, code) => {
    const totals = {
      headroomTHB,
      limitTHB: headroomTHB === null ? null : 1000,
    } as BidTotals;
    expect(
      checkHeadroom({ mostOwedTHB: 0, addedExposureTHB }, totals)?.code,
    ).toBe(code);
  },
);
