import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Auction } from '@kwian/core/contract/auctions/auctions';
import { resultSheetRoutes } from '@kwian/core/contract/auctions/resultSheet';
import type { Language } from '@kwian/core/language';
import { MINUTE_MS } from '@kwian/core/limits';
import { beforeAll, describe, expect, test } from 'vitest';
import { resultSheet } from '../../src/auctions/resultSheet/resultSheet';
import type { PdfContent } from '../../src/platform/documents/content';
import { MIGRATIONS_DIR } from '../../src/platform/paths';
import { auctionScene } from './scene';

const { market, seller, a, b, c, offer } = await auctionScene({
  startAt: '2027-02-01T09:00:00+07:00',
});

const advanceTo = (time: string) =>
  market.advanceTo(`2027-02-01T${time}+07:00`);

/** Every row of the sheet's tables, as "cell | cell". */
function getRows({ id }: Auction, language: Language = 'en') {
  const { blocks } = resultSheet.build(market, {
    auctionId: id,
    language,
  }) as PdfContent;
  return blocks.flatMap(block =>
    'rows' in block ? block.rows.map(row => row.flat().join(' | ')) : [],
  );
}

async function sellLot(priceTHB: number) {
  const auction = await offer();
  await market.bid(a, auction, 50, priceTHB);
  await market.close(auction);
  return auction;
}

describe('the sheet of a lot with a hold, a void and two extensions', () => {
  let auction: Auction;
  let codeA: string, codeB: string, codeC: string;

  beforeAll(async () => {
    await sellLot(15_050);
    await advanceTo('10:00:00');
    auction = await offer({ paymentDueDays: 7 });
    const first = await market.bid(a, auction, 50, 15_000);
    const mistyped = await market.bid(c, auction, 10, 151_000);
    await advanceTo('10:05:00');
    await market.holdAuction(auction, 'A bid is being checked');
    await advanceTo('10:10:00');
    await market.voidBid(mistyped, 'Mistyped price');
    await market.resumeAuction(auction);
    await advanceTo('10:34:30');
    const late = await market.bid(b, auction, 30, 15_100);
    await advanceTo('10:35:45');
    await market.bid(a, auction, 30, 15_200, { replacesBidId: first.id });
    await market.close(auction);
    await sellLot(19_000);
    [codeA, codeB, codeC] = [first, late, mistyped].map(bid => bid.bidderCode);
  });

  const expectRows = (expected: string[], language?: Language) =>
    expect(getRows(auction, language).join('\n')).toContain(
      expected.join('\n'),
    );

  test('gives the terms', () => {
    expectRows([
      'Offered | 50 t',
      'Minimum price | ฿15,000 a tonne',
      `Smallest bid | ${auction.minBidT} t`,
      'Step to outbid | ฿100 above the highest bid',
      'Deliver by | 4 Feb 2027, 10:37',
      'Haulage | The cooperative delivers',
      'Payment | Within 7 days of delivery',
    ]);
  });

  test('compares with the sale before it, although a later one has closed', () => {
    expectRows([
      'Clearing price | ฿15,160 a tonne',
      'Previous clearing price | ฿15,050 a tonne · 1 Feb 2027, 09:30 | Change +฿110',
    ]);
  });

  test('counts bidders and bids', () => {
    expectRows(['Number of bidders | 3', 'Number of bids | 4']);
  });

  test('lists the winners, best first', () => {
    expectRows([
      `4 | 1 Feb 2027 10:35:45 | ${codeA} | ฿15,200 | 30 | ฿456,000`,
      `3 | 1 Feb 2027 10:34:30 | ${codeB} | ฿15,100 | 20 | ฿302,000`,
    ]);
  });

  test('lists every bid with its outcome', () => {
    expectRows([
      `1 | 1 Feb 2027 10:00:00 | ${codeA} | ฿15,000 | 50 | Raised later`,
      `2 | 1 Feb 2027 10:00:00 | ${codeC} | ฿151,000 | 10 | Voided`,
      `3 | 1 Feb 2027 10:34:30 | ${codeB} | ฿15,100 | 30 | Won 20 of 30`,
      `4 | 1 Feb 2027 10:35:45 | ${codeA} | ฿15,200 | 30 | Won`,
    ]);
  });

  test('dates the hold, the void and each extension', () => {
    expectRows([
      '1 Feb 2027 10:05:00 | Put on hold by the market | Reason: A bid is being checked | –',
      `1 Feb 2027 10:10:00 | Bid voided by the market | Bid 2 by ${codeC}: 10 t at ฿151,000 | Reason: Mistyped price | –`,
      '1 Feb 2027 10:10:00 | Resumed | 1 Feb 2027 10:35:00',
      `1 Feb 2027 10:34:30 | Extension 1 of 10, for a bid in the last minute | Bid 3 by ${codeB}: 30 t at ฿15,100 | 1 Feb 2027 10:36:00`,
      `1 Feb 2027 10:35:45 | Extension 2 of 10, for a bid in the last minute | Bid 4 by ${codeA}: 30 t at ฿15,200 | 1 Feb 2027 10:37:00`,
    ]);
  });

  test('in Thai, has Buddhist Era years and translates one-tap reasons', () => {
    expectRows(
      [
        '1 ก.พ. 2570 10:05:00 | พักการประมูล โดยผู้ดูแลตลาด | เหตุผล: กำลังตรวจสอบข้อเสนอ',
      ],
      'th',
    );
  });

  test('names no buyer', () => {
    expect(getRows(auction).join()).not.toMatch(
      new RegExp(`Chao Phraya|${a.userId}`),
    );
  });

  test('reaches the cooperative as a named PDF', async () => {
    const { headers, body } = await seller.send(resultSheetRoutes.resultSheet, {
      params: { id: auction.id },
    });
    expect(headers.get('content-disposition')).toContain(
      `kwian-lot-${auction.lotNumber}-result-en.pdf`,
    );
    expect(String(body)).toMatch(/^%PDF-/);
  });

  test('has the same extensions when the migration derives them from stored bids', () => {
    const expected = getRows(auction);
    market.store.db.exec('DROP TABLE auction_extensions');
    market.store.db.exec(
      readFileSync(join(MIGRATIONS_DIR, '028_auction_extensions.sql'), 'utf8'),
    );
    expect(getRows(auction)).toEqual(expected);
  });
});

test('an unsold lot has a sheet without a clearing price', async () => {
  const auction = await offer({ symbolId: (await market.symbol('rubber')).id });
  await market.close(auction);
  expect(getRows(auction).slice(2, 5)).toEqual([
    'Total value | ฿0',
    'Previous clearing price | No earlier sale of these goods',
    'Number of bidders | 0',
  ]);
});

test('a sheet records an outage', async () => {
  const auction = await offer({ durationMin: 2 });
  await market.restart(MINUTE_MS);
  await market.close(auction);
  expect(getRows(auction)).toContainEqual(
    expect.stringContaining('Close postponed after an outage | Down since'),
  );
});

test('a live lot has no sheet', async () => {
  const { id } = await offer();
  expect(
    await seller.refusal(resultSheetRoutes.resultSheet, { params: { id } }),
  ).toMatchObject({ status: 409, code: 'auction_not_closed' });
});
