import { symbolRoutes } from '@kwian/core/contract/symbols/symbols';
import { formatPackaging } from '@kwian/core/format/definition';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import type { Client } from '../support/client';
import { startMarket, type TestMarket } from '../support/testMarket';
import { riceDefinition } from './definitions';

const BLOCK_PACKING = '35 kg bales, 36 a pallet';
const SHEET_PACKING = 'Loose sheets or 111.11 kg bales';
const STARTER_CATALOGUE = [
  [
    'RICE-HM-A',
    'Moisture max 14% · Purity min 92% · Brokens max 4% · Chalky kernels max 3% · Grain length min 7 mm',
    '50 kg bags',
  ],
  [
    'RICE-WH-B',
    'Moisture max 14% · Whole kernels min 60% · Brokens max 4.5%',
    '50 kg bags',
  ],
  [
    'RICE-GL-10',
    'Moisture max 14% · Whole kernels min 55% · Brokens max 12%',
    '50 kg bags',
  ],
  [
    'RICE-PB-100',
    'Moisture measured per lot · Whole kernels min 80% · Brokens max 4% · Yellow kernels max 0.25%',
    '50 kg bags',
  ],
  ['RICE-PADDY-HM', 'Moisture priced at 15%', 'Bulk'],
  ['RICE-PADDY-WH', 'Moisture priced at 15%', 'Bulk'],
  ['RICE-PADDY-GL', 'Moisture priced at 15%', 'Bulk'],
  [
    'RUB-RSS-1',
    'Graded by eye: clean and dry, with pinhead bubbles only',
    SHEET_PACKING,
  ],
  [
    'RUB-RSS-2',
    'Blemished bales max 5% · Graded by eye: slight rust or dry mould is allowed within the limit',
    SHEET_PACKING,
  ],
  [
    'RUB-RSS-3',
    'Graded by eye to the Green Book; the benchmark grade',
    SHEET_PACKING,
  ],
  [
    'RUB-USS',
    'Moisture max 3% · Thickness max 3 mm · Sheet weight 800–1,200 g',
    'Loose sheets',
  ],
  [
    'RUB-STR-5',
    'Dirt max 0.04% · Volatile matter max 0.8% · Ash max 0.6% · Nitrogen max 0.6% · PRI min 60',
    BLOCK_PACKING,
  ],
  [
    'RUB-STR-10',
    'Dirt max 0.08% · Volatile matter max 0.8% · Ash max 0.6% · Nitrogen max 0.6% · PRI min 50 · Po min 30',
    BLOCK_PACKING,
  ],
  [
    'RUB-STR-20',
    'Dirt max 0.16% · Volatile matter max 0.8% · Ash max 0.8% · Nitrogen max 0.6% · PRI min 40 · Po min 30',
    BLOCK_PACKING,
  ],
  [
    'RUB-LATEX-HA',
    'DRC min 60% · Total solids min 61.5% · Ammonia min 0.6%',
    '205 kg drums or 20 t flexibag',
  ],
  ['RUB-LATEX-FIELD', 'DRC measured per lot', 'Tanker'],
  ['RUB-CUP', 'DRC measured per lot', 'Bulk'],
];
const STARTER_CODES = STARTER_CATALOGUE.map(([code]) => code);

let market: TestMarket;
let buyer: Client;

beforeAll(async () => {
  market = await startMarket();
  buyer = await market.signUp();
});
afterAll(() => market.stop());

const list = async (query = {}, reader = buyer) =>
  (await reader.call(symbolRoutes.list, { query })).items;
const codes = async (query = {}, reader = buyer) =>
  (await list(query, reader)).map(symbol => symbol.code);

describe('the starter catalogue', () => {
  it('holds every grade with its published figures', async () => {
    const symbols = await list();
    expect(
      symbols.map(({ code, specs, packaging }) => [
        code,
        specs,
        formatPackaging(packaging, 'en'),
      ]),
    ).toEqual(STARTER_CATALOGUE);
    expect(
      symbols
        .filter(symbol => symbol.weightBasis === 'dry')
        .map(symbol => symbol.code),
    ).toEqual(['RUB-LATEX-FIELD', 'RUB-CUP']);
    expect(symbols[0]).toMatchObject({
      commodity: 'rice',
      grade: 'Hom Mali 100% A',
      unit: 'tonne',
      deliveryDays: 3,
      version: 1,
    });
  });

  it("words the specs in the reader's language", async () => {
    const thai = await market.signInAgain(buyer);
    thai.language = 'th';
    const [sheet] = await list({ search: 'RUB-USS' }, thai);
    expect(sheet?.specs).toBe(
      'ความชื้น ไม่เกิน 3% · ความหนา ไม่เกิน 3 มม. · น้ำหนักต่อแผ่น 800–1,200 กรัม',
    );
  });

  it('is stocked once, however often the server starts', async () => {
    const before = await list();
    await market.restart();
    expect(await list()).toEqual(before);
  });

  it('is for signed-in users only', async () => {
    expect((await market.visitor().refusal(symbolRoutes.list)).status).toBe(
      401,
    );
  });
});

describe('search', () => {
  it.each([
    ['rice-hm-a', ['RICE-HM-A']],
    ['  hom mali ', ['RICE-HM-A', 'RICE-PADDY-HM']],
    ['paddy hommali', ['RICE-PADDY-HM']],
    ['หอมมะลิ', ['RICE-HM-A', 'RICE-PADDY-HM']],
    ['ยางเเท่ง ๒๐', ['RUB-STR-20']],
    ['น\u0E4D\u0E49\u0E32ยางสด', ['RUB-LATEX-FIELD']],
    ['rss3', ['RUB-RSS-3']],
    ['10%', ['RICE-GL-10']],
    ['_', []],
  ])('for %j finds %j', async (search, found) => {
    expect(await codes({ search })).toEqual(found);
  });

  it('narrows to a commodity', async () => {
    expect(await codes({ commodity: 'rubber' })).toEqual(
      STARTER_CODES.slice(7),
    );
    expect(await codes({ commodity: 'other' })).toEqual([]);
  });
});

describe('following', () => {
  it("is safe to repeat both ways, and is each buyer's own", async () => {
    const params = { symbolId: (await market.symbol('rubber')).id };
    await buyer.call(symbolRoutes.follow, { params });
    await buyer.call(symbolRoutes.follow, { params });
    expect(await list({ followed: true })).toMatchObject([
      { code: 'RUB-RSS-1', followed: true },
    ]);
    expect(await codes({ followed: true }, await market.signUp())).toEqual([]);

    await buyer.call(symbolRoutes.unfollow, { params });
    await buyer.call(symbolRoutes.unfollow, { params });
    expect(await codes({ followed: true })).toEqual([]);
  });

  it('refuses a symbol that does not exist', async () => {
    const params = { symbolId: 'gone' };
    expect((await buyer.refusal(symbolRoutes.follow, { params })).status).toBe(
      404,
    );
  });
});

it('keeps the starter catalogue on the first page as cooperatives add symbols', async () => {
  const { seller } = await market.cooperative();
  const added = Array.from({ length: 15 }, (_, index) => `AAA-${index}`);
  for (const code of added)
    await seller.call(symbolRoutes.create, {
      body: { ...riceDefinition(), code },
    });

  const first = await seller.call(symbolRoutes.list);
  const rest = await codes({ cursor: first.nextCursor });
  expect(rest).toHaveLength(2);
  expect([...first.items.map(symbol => symbol.code), ...rest]).toEqual([
    ...STARTER_CODES,
    ...added,
  ]);
});
