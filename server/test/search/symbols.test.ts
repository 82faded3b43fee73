import { symbolRoutes } from '@kwian/core/contract/symbols/symbols';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import type { Client } from '../support/client';
import { startMarket, type TestMarket } from '../support/testMarket';
import { cassavaDefinition, riceDefinition } from '../symbols/definitions';

const HOM_MALI = ['RICE-HM-A', 'RICE-PADDY-HM'];
const GLUTINOUS = ['RICE-GL-10', 'RICE-PADDY-GL'];
const SMOKED = ['RUB-RSS-1', 'RUB-RSS-2', 'RUB-RSS-3'];

let market: TestMarket;
let seller: Client;

beforeAll(async () => {
  market = await startMarket();
  ({ seller } = await market.cooperative());
});
afterAll(() => market.stop());

const list = query => seller.call(symbolRoutes.list, { query });
const findCodes = async (search, filters = {}) =>
  (await list({ search, ...filters })).items.map(symbol => symbol.code);
const define = body => seller.call(symbolRoutes.create, { body });

describe.each([
  [
    "the trade's names",
    [
      ['ยางรมควัน', SMOKED],
      ['ยางแผ่นชั้น 3', ['RUB-RSS-3']],
      ['ข้าวสารหอมมะลิ', ['RICE-HM-A']],
      ['ข้าวเจ้า', ['RICE-PADDY-WH', 'RICE-WH-B']],
      ['jasmine', HOM_MALI],
      ['fragrant rice', HOM_MALI],
      ['sticky rice', GLUTINOUS],
      ['Thai Hom Mali', HOM_MALI],
      ['rubber sheets', [...SMOKED, 'RUB-USS']],
      ['ข้าวหอมมะลิ 105', HOM_MALI],
      ['KDML105', HOM_MALI],
      ['น้ำยางข้น 60%', ['RUB-LATEX-HA']],
      ['ยางแผ่นเบอร์ 3', ['RUB-RSS-3']],
      ['ขี้ยาง', ['RUB-CUP']],
      ['TSR20', ['RUB-STR-20']],
      ['fresh latex', ['RUB-LATEX-FIELD']],
      ['ribbed smoked sheet no. 1', ['RUB-RSS-1']],
      ['ยางพาราแผ่นดิบ', ['RUB-USS']],
      ['smoked', SMOKED],
      ['unsmoked', ['RUB-USS']],
    ],
  ],
  [
    'words in any order or language',
    [
      ['ข้าวเหนียวเปลือก', ['RICE-PADDY-GL']],
      ['ชั้น๓รมควัน', ['RUB-RSS-3']],
      ['paddy หอมมะลิ', ['RICE-PADDY-HM']],
      ['mali hom', HOM_MALI],
    ],
  ],
  [
    'an unfinished word',
    [
      ['jasm', HOM_MALI],
      ['หอมมะ', HOM_MALI],
      ['ข้าวเหนี', GLUTINOUS],
      ['parb', ['RICE-PB-100']],
    ],
  ],
  [
    'a small misspelling',
    [
      ['jasmien', HOM_MALI],
      ['glutenous', GLUTINOUS],
      ['hom maly', HOM_MALI],
      ['smoked ruber', SMOKED],
      ['ข้าวหอมมะลี', HOM_MALI],
      ['ข้าวเหนี่ยว', GLUTINOUS],
      ['ยางรมควน', SMOKED],
      ['น้ำยางค้น', ['RUB-LATEX-HA']],
    ],
  ],
  [
    'an exact grade or number',
    [
      ['grade A', ['RICE-HM-A']],
      ['เกรด B', ['RICE-WH-B']],
      ['ข้าวหอมมะลิเกรดเอ', ['RICE-HM-A']],
      ['ข้าวขาวเกรดบี', ['RICE-WH-B']],
      ['ยางแผ่นชั้นสาม', ['RUB-RSS-3']],
      ['ข้าวขาว 100 เปอร์เซ็นต์', ['RICE-WH-B']],
      ['grade C', []],
      ['เกรดซี', []],
      ['RSS 4', []],
      ['STR 2', []],
      ['STR 10', ['RUB-STR-10']],
    ],
  ],
  [
    'goods that the market lacks',
    [
      ['ข้าวโพด', []],
      ['ข้าวสาลี', []],
      ['brown rice', []],
      ['"; DROP TABLE symbols', []],
    ],
  ],
])('a search by %s', (_, cases) => {
  it.each(cases)('for %j finds %j', async (search, expected) => {
    expect(await findCodes(search)).toEqual(expected);
  });
});

it('puts an exact code before older symbols that contain it', async () => {
  await define({ ...riceDefinition(), code: 'SURIN-GOLD-EXTRA' });
  await define({ ...riceDefinition(), code: 'SURIN-GOLD' });
  expect(await findCodes('surin-gold')).toEqual([
    'SURIN-GOLD',
    'SURIN-GOLD-EXTRA',
  ]);
});

it('puts the typed word before its synonym', async () => {
  const cassava = await define(cassavaDefinition());
  const tapioca = await define(
    cassavaDefinition({ name: { th: 'มันเส้น', en: 'Tapioca chips' } }),
  );
  expect(await findCodes('tapioca')).toEqual([tapioca.code, cassava.code]);
});

it('applies the commodity filter to the matches', async () => {
  expect(await findCodes('10', { commodity: 'rubber' })).toEqual([
    'RUB-STR-10',
  ]);
});

it('pages through the matches in rank order', async () => {
  const first = await list({ search: 'smoked', limit: 1 });
  const rest = await findCodes('smoked', { cursor: first.nextCursor });
  expect([first.items[0].code, ...rest]).toEqual(SMOKED);
});
