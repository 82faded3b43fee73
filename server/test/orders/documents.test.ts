import { orderRoutes } from '@kwian/core/contract/orders/orders';
import readExcelFile from 'read-excel-file/node';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { tradeConfirmation } from '../../src/orders/documents/confirmation';
import { ordersCsv } from '../../src/orders/documents/exports';
import {
  MAX_QUEUED_PER_ACCOUNT,
  produceDocument,
} from '../../src/platform/documents/produceDocument';
import { renderPdf } from '../../src/platform/documents/renderPdf';
import { startMarket, type TestMarket } from '../support/testMarket';
import { OrderScene } from './orderScene';

const COMPANY = '=SUM(1) & <b>โรงสี</b>';
const THIS_DAY = { from: '2027-02-01', to: '2027-02-01' };
const EMPTY_DAY = { from: '2027-01-01', to: '2027-01-01' };

let market: TestMarket;
let scene: OrderScene;
let order;

beforeAll(async () => {
  market = await startMarket();
  scene = await OrderScene.in(market, {
    companyName: COMPANY,
    taxId: '0105536112014',
    branchNumber: '00002',
  });
  order = await scene.won(10, 70_200, {
    symbolId: await scene.findSymbolId('RUB-LATEX-FIELD'),
    measurements: [{ parameter: 'drc', value: 33 }],
    paymentDueDays: 7,
  });
  await scene.addLoad(order, {
    netT: 15,
    drcPercent: 31,
    transportReference: '0004512',
  });
  await scene.addLoad(order, { netT: 5, transportReference: '-' });
  await scene.decide(await scene.disputeAsSeller(order), {
    outcome: 'buyer',
    remedy: { kind: 'cancel' },
    note: 'Coagulated on arrival',
  });
});
afterAll(() => market.stop());

const countPages = (pdf: Buffer) =>
  pdf.toString('latin1').match(/\/Type \/Page\n/g).length;

async function readSheets(query) {
  const sheets = await readExcelFile(
    await scene.seller.call(orderRoutes.exportWorkbook, { query }),
  );
  return sheets.map(({ data: [headings, ...rows] }) =>
    rows.map(row =>
      Object.fromEntries(
        headings.map((heading, index) => [heading, row[index]]),
      ),
    ),
  );
}

describe('the workbook', () => {
  it('has typed cells in Bangkok time, and keeps text as typed', async () => {
    const [orders, loads] = await readSheets(THIS_DAY);
    expect(orders).toMatchObject([
      {
        'Closed (Bangkok time)': new Date('2027-02-01T09:02Z'),
        Buyer: COMPANY,
        'Total (THB)': 702_000,
        'Final value (THB)': 0,
      },
    ]);
    expect(loads).toMatchObject([
      {
        'Truck or weighbridge': '0004512',
        'Net (t)': 15,
        'Counts as (t)': 4.65,
      },
      { 'Truck or weighbridge': '-', 'Counts as (t)': 5 },
    ]);
  });

  it('says that a range is empty', async () => {
    const [[row]] = await readSheets(EMPTY_DAY);
    expect(row.Reference).toMatch(/^No orders/);
  });
});

describe('the CSV', () => {
  it('shows that a sale is void', async () => {
    const csv = String(
      await scene.buyer.call(orderRoutes.export, { query: THIS_DAY }),
    );
    expect(csv).toContain('"702000.00","Cancelled"');
    expect(csv).toContain(
      '"0.00","Decided for the buyer · Sale cancelled","Coagulated on arrival"',
    );
  });

  it('is refused for an empty range on request', async () => {
    const query = { ...EMPTY_DAY, refuseEmpty: true };
    expect(
      await scene.buyer.refusal(orderRoutes.export, { query }),
    ).toMatchObject({ status: 422, code: 'export_empty' });
  });
});

describe('the trade confirmation', () => {
  const getText = language =>
    JSON.stringify(
      tradeConfirmation.build(market, { orderId: order.id, language }),
    );

  it('is a named PDF', async () => {
    const { headers, body } = await scene.buyer.send(orderRoutes.confirmation, {
      params: { id: order.id },
    });
    expect(headers.get('content-type')).toBe('application/pdf');
    expect(headers.get('content-disposition')).toContain('KW-100-001.pdf');
    expect(countPages(body)).toBe(1);
  });

  it.each([
    'Thung Kula Cooperative',
    'Tax ID 0-1055-36112-01-4',
    'Branch 00002',
    'Within 7 days of delivery',
    '0004512',
    '9.65 dry t',
    'Decided for the buyer · Sale cancelled',
  ])('states "%s"', text => {
    expect(getText('en')).toContain(text);
  });

  it('gives the declared DRC in place of "measured per lot"', () => {
    expect(getText('en')).toMatch(/DRC\)? 33%/);
    expect(getText('en')).not.toContain('measured per lot');
  });

  it('shows the photos that were bid on', async () => {
    const other = await OrderScene.in(market);
    const photoUrls = [
      await market.photo(other.seller),
      await market.photo(other.seller),
    ];
    const { id } = await other.won(30, 16_000, { photoUrls });
    const { body } = await other.buyer.send(orderRoutes.confirmation, {
      params: { id },
    });
    expect(body.toString('latin1').match(/\/Subtype \/Image/g)).toHaveLength(2);
  });

  it("is in the reader's language", () => {
    expect(getText('th')).toContain('ตัดสินให้ผู้ซื้อ · ยกเลิกการซื้อขาย');
  });
});

it('continues a long table on further pages', async () => {
  const rows = Array.from({ length: 110 }, (_, index) => [String(index)]);
  const blocks = [
    { kind: 'table', columns: [{ heading: 'Bid', width: 1 }], rows },
  ];
  expect(
    countPages(
      await renderPdf(
        {
          format: 'pdf',
          language: 'en',
          title: 'Bids',
          subtitle: 'Lot 101',
          blocks,
        },
        market.dataDir,
      ),
    ),
  ).toBe(3);
});

describe('the document queue', () => {
  function exportAs(userId: string) {
    const actor = { role: 'buyer', userId, sessionId: '' } as const;
    return produceDocument(market.server.context, actor, ordersCsv, {
      actor,
      query: EMPTY_DAY,
      language: 'en',
    });
  }

  it('lets accounts take turns', async () => {
    const finished = [];
    await Promise.all(
      ['a', 'a', 'a', 'b'].map(userId =>
        exportAs(userId).then(() => finished.push(userId)),
      ),
    );
    expect(finished).toEqual(['a', 'b', 'a', 'a']);
  });

  it("refuses what exceeds an account's limit", async () => {
    const results = await Promise.allSettled(
      Array.from({ length: MAX_QUEUED_PER_ACCOUNT + 1 }, () => exportAs('a')),
    );
    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject(
      [{ reason: { code: 'rate_limited' } }],
    );
  });
});
