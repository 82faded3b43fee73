import { auctionRoutes } from '@kwian/core/contract/auctions/auctions';
import { cooperativeRoutes } from '@kwian/core/contract/members/cooperatives';
import { symbolRoutes } from '@kwian/core/contract/symbols/symbols';
import { toIso } from '@kwian/core/format/time';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { searchCooperatives } from '../../src/services/search/search';
import { startMarket } from '../support/testMarket';
import { riceDefinition } from '../symbols/definitions';

const KHUAN = 'Khuan Saeng Dao Rubber Cooperative';
const HAT_YAI = 'สหกรณ์การเกษตรหาดใหญ่ จำกัด';
const THUNG_KULA = 'Thung Kula Cooperative';
const TAPI = 'Tapi Growers’ Cooperative';

let market, buyer, hatYai;

beforeAll(async () => {
  market = await startMarket();
  buyer = await market.buyer();
  const khuan = await market.cooperative({ name: KHUAN, province: 'Songkhla' });
  hatYai = await market.cooperative({ name: HAT_YAI, province: 'สงขลา' });
  const thungKula = await market.cooperative({ name: THUNG_KULA });
  const tapi = await market.cooperative({
    name: TAPI,
    province: 'Surat Thani',
  });
  const { items } = await buyer.call(symbolRoutes.list);
  const offer = ({ seller }, code, terms = {}) =>
    market.offer(seller, {
      symbolId: items.find(symbol => symbol.code === code).id,
      ...terms,
    });

  // Lots 101 (closed), 102 to 104 (live), 105 (announced) and 106 (cancelled).
  await market.close(await offer(khuan, 'RUB-RSS-3'));
  await market.bid(buyer, await offer(hatYai, 'RUB-RSS-1'), 10, 15_000);
  await offer(hatYai, 'RICE-WH-B', { durationMin: 40 });
  await offer(thungKula, 'RICE-HM-A', { durationMin: 50 });
  await offer(tapi, 'RUB-RSS-3', {
    startsAt: toIso(market.clock.now() + 3_600_000),
  });
  const { id } = await offer(tapi, 'RUB-RSS-1');
  await market.admin.call(auctionRoutes.cancel, {
    params: { id },
    body: { reason: 'Flooded store' },
  });
});
afterAll(() => market.stop());

const findLots = async (query, reader = buyer) =>
  (await reader.call(auctionRoutes.list, { query })).items.map(
    lot => lot.lotNumber,
  );
const listCooperatives = query =>
  market.admin.call(cooperativeRoutes.list, { query });
const findCooperatives = async query =>
  (await listCooperatives(query)).items.map(({ name }) => name);

describe('auction search', () => {
  it.each([
    ['ยางรมควัน', [102, 105, 101]],
    ['ยางแผ่นชั้น 3', [105, 101]],
    ['songkhla rubber', [102, 101]],
    ['ข้าวเจ้าสงขลา', [103]],
    ['jasmine ร้อยเอ็ด', [104]],
    ['grade A', [104]],
    ['jasmine songkhla', []],
    ['thung kula', [104]],
    ['101', [101]],
    ['๑๐๓', [103]],
    ['ล็อตที่๑๐๕', [105]],
    ['#106', [106]],
    ['Lot 104 · Hom Mali rice 100% grade A · Thung Kula Cooperative', [104]],
    ['104 rubber', []],
    ['lot 3', []],
    ['107', []],
    ['%', []],
    ['  ', [102, 103, 104, 105, 101]],
  ])('for %j finds %j', async (search, expected) => {
    expect(await findLots({ search })).toEqual(expected);
  });

  it.each([
    [{ search: 'songkhla', commodity: 'rice' }, [103]],
    [{ search: 'songkhla', status: 'closed' }, [101]],
    [{ search: 'songkhla', mine: true }, [102]],
    [{ search: 'songkhla', followed: true }, []],
    [{ search: '101', status: 'live' }, []],
    [{ search: '101', commodity: 'rice' }, []],
  ])('combines the filters %j', async (query, expected) => {
    expect(await findLots(query)).toEqual(expected);
  });

  it('pages across live, announced and closed lots', async () => {
    const query = { search: 'smoked', limit: 1 };
    const { nextCursor } = await buyer.call(auctionRoutes.list, { query });
    expect(await findLots({ search: 'smoked', cursor: nextCursor })).toEqual([
      105, 101,
    ]);
  });

  it.each([
    ['rubber', [102]],
    ['101', []],
  ])(
    "shows a seller only their cooperative's lots for %j",
    async (search, expected) => {
      expect(await findLots({ search }, hatYai.seller)).toEqual(expected);
    },
  );

  it('puts a lot number before goods that have the same number', async () => {
    const { id } = await hatYai.seller.call(symbolRoutes.create, {
      body: riceDefinition({ grade: 'KDML 105' }),
    });
    const { lotNumber } = await market.offer(hatYai.seller, { symbolId: id });
    expect(await findLots({ search: '105' })).toEqual([105, lotNumber]);
  });

  it('omits a lot whose goods and cooperative each match only in other lots', async () => {
    const surin = await market.cooperative({
      name: 'Prasat',
      province: 'Surin',
    });
    const other = await market.cooperative({
      name: 'Phimai',
      province: 'Korat',
    });
    const { id } = await other.seller.call(symbolRoutes.create, {
      body: riceDefinition({ grade: 'Surin' }),
    });
    const byProvince = await market.offer(surin.seller);
    const byGoods = await market.offer(other.seller, {
      symbolId: id,
      durationMin: 40,
    });
    await market.offer(other.seller);
    expect(await findLots({ search: 'surin' })).toEqual([
      byProvince.lotNumber,
      byGoods.lotNumber,
    ]);
  });
});

describe('cooperative search', () => {
  it.each([
    ['songkhla rubber', [KHUAN, HAT_YAI]],
    ['songkla ruber', [KHUAN, HAT_YAI]],
    ['หาดไหญ่', [HAT_YAI]],
    ['thungkula', [THUNG_KULA]],
    ['จ.ร้อยเอ็ด', [THUNG_KULA]],
    ['สุราษธานี', [TAPI]],
    ['สุราษฎร์ฯ', [TAPI]],
    ['roi et rubber', []],
  ])('for %j finds %j', async (search, expected) => {
    expect(await findCooperatives({ search })).toEqual(expected);
  });

  it('pages in rank order', async () => {
    const search = 'songkhla rubber';
    const { nextCursor } = await listCooperatives({ search, limit: 1 });
    expect(await findCooperatives({ search, cursor: nextCursor })).toEqual([
      HAT_YAI,
    ]);
  });
});

describe('the search index', () => {
  const rename = (id, name) =>
    market.store.run('UPDATE cooperatives SET name = ? WHERE id = ?', name, id);
  const findIds = search => searchCooperatives(market.server.context, search);

  it('follows a write that no command made', async () => {
    const { id } = await market.cooperative({ name: 'Lamduan' });
    expect(findIds('lamduan')).toEqual([id]);
    rename(id, 'Bualuang');
    expect([findIds('lamduan'), findIds('bualuang')]).toEqual([[], [id]]);
  });

  it('ignores a write that is searched for and then rolled back', async () => {
    const { id } = await market.cooperative({ name: 'Ratchaphruek' });
    expect(() =>
      market.store.transaction(() => {
        rename(id, 'Inthanin');
        findIds('inthanin');
        throw new Error('rollback');
      }),
    ).toThrow('rollback');
    expect([findIds('inthanin'), findIds('ratchaphruek')]).toEqual([[], [id]]);
  });

  it('is rebuilt after a restart', async () => {
    await market.restart();
    expect(await findLots({ search: 'songkhla rubber' })).toEqual([102, 101]);
  });
});

it('finds the same lots when hundreds of cooperatives have offered the goods', async () => {
  const { id: symbolId } = await market.symbol('rubber');
  market.store.transaction(() => {
    for (let index = 0; index < 250; index++) {
      const id = `bulk-${index}`;
      market.store.run(
        `INSERT INTO cooperatives (id, name, province, lat, lng, search_key, created_at)
         VALUES (@id, @id, 'Yala', 6.5, 101.3, @id, 0)`,
        { id },
      );
      market.store.run('INSERT INTO symbol_uses VALUES (?, ?)', symbolId, id);
    }
  });
  expect(await findLots({ search: 'smoked' })).toEqual([102, 105, 101]);
});
