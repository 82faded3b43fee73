import { offerRoutes } from '@kwian/core/contract/offers/offers';
import { orderRoutes } from '@kwian/core/contract/orders/orders';
import {
  symbolRoutes,
  type ListedSymbol,
} from '@kwian/core/contract/symbols/symbols';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import type { Client } from '../support/client';
import { startMarket, type TestMarket } from '../support/testMarket';
import { riceDefinition } from './definitions';

let market: TestMarket;
let seller: Client;
let buyer: Client;

beforeAll(async () => {
  market = await startMarket();
  ({ seller } = await market.cooperative());
  buyer = await market.buyer();
});
afterAll(() => market.stop());

const define = () =>
  seller.call(symbolRoutes.create, { body: riceDefinition() });
const read = ({ id }: ListedSymbol, reader = buyer) =>
  reader.call(symbolRoutes.get, { params: { id } });
const withMoisture = (symbol: ListedSymbol, max: number) => ({
  params: { id: symbol.id },
  body: { ...symbol, limits: [{ parameter: 'moisture', max }] },
});

async function trade(
  { id }: ListedSymbol,
  ...bids: [qtyT: number, priceTHB: number][]
) {
  const auction = await market.offer(seller, { symbolId: id, durationMin: 2 });
  for (const [qtyT, priceTHB] of bids)
    await market.bid(buyer, auction, qtyT, priceTHB);
  await market.close(auction);
}

describe('a revision', () => {
  it('leaves a live auction and its order on the version that was bid on', async () => {
    const symbol = await define();
    const auction = await market.offer(seller, { symbolId: symbol.id });
    await market.bid(buyer, auction, 10, 15_000);

    await seller.call(symbolRoutes.revise, withMoisture(symbol, 16));

    const asBidOn = { version: 1, limits: symbol.limits };
    expect(await read(symbol)).toMatchObject({
      version: 2,
      specs: 'Moisture max 16%',
    });
    expect((await market.auction(auction, buyer)).definition).toMatchObject(
      asBidOn,
    );
    await market.close(auction);
    const query = { auctionId: auction.id };
    const [order] = (await buyer.call(orderRoutes.list, { query })).items;
    const params = { id: order?.id ?? '' };
    expect(
      (await buyer.call(orderRoutes.get, { params })).definition,
    ).toMatchObject(asBidOn);
    expect(
      (await market.offer(seller, { symbolId: symbol.id })).symbol.version,
    ).toBe(2);
  });

  it('is made once when sent twice, and refused when based on an old version', async () => {
    const symbol = await define();
    await seller.call(symbolRoutes.revise, withMoisture(symbol, 15));
    expect(
      (await seller.call(symbolRoutes.revise, withMoisture(symbol, 15)))
        .version,
    ).toBe(2);
    expect(
      (await seller.refusal(symbolRoutes.revise, withMoisture(symbol, 13)))
        .code,
    ).toBe('symbol_changed');
  });

  it('is for the defining cooperative and admins', async () => {
    const symbol = await define();
    const { seller: stranger } = await market.cooperative();
    const starter = await market.symbol();
    expect((await read(symbol, stranger)).canRevise).toBe(false);
    expect(
      (await stranger.refusal(symbolRoutes.revise, withMoisture(symbol, 20)))
        .status,
    ).toBe(404);
    expect(
      (await seller.refusal(symbolRoutes.revise, withMoisture(starter, 20)))
        .status,
    ).toBe(404);
    expect(
      (await buyer.refusal(symbolRoutes.revise, withMoisture(symbol, 20)))
        .status,
    ).toBe(403);
    expect(
      (await market.admin.call(symbolRoutes.revise, withMoisture(symbol, 20)))
        .version,
    ).toBe(2);
  });

  it('cannot change what a tonne means, or copy another symbol', async () => {
    const [symbol, other] = [await define(), await define()];
    const params = { id: symbol.id };
    expect(
      await seller.refusal(symbolRoutes.revise, {
        params,
        body: { ...symbol, weightBasis: 'dry' },
      }),
    ).toMatchObject({ code: 'needs_new_symbol' });
    expect(
      await seller.refusal(symbolRoutes.revise, { params, body: other }),
    ).toMatchObject({
      code: 'symbol_exists',
      details: { symbolId: other.id },
    });
  });

  it('is found by its new name', async () => {
    const symbol = await define();
    const body = { ...symbol, name: { th: 'ข้าวสังข์หยด' } };
    await seller.call(symbolRoutes.revise, { params: { id: symbol.id }, body });
    const { items } = await buyer.call(symbolRoutes.list, {
      query: { search: 'สังข์หยด' },
    });
    expect(items).toMatchObject([{ id: symbol.id }]);
  });
});

describe('a retired symbol', () => {
  it('takes no new offer or revision, and keeps its live auction and prices', async () => {
    const symbol = await define();
    await trade(symbol, [10, 15_500]);
    const live = await market.offer(seller, { symbolId: symbol.id });
    const params = { id: symbol.id };
    expect((await seller.refusal(symbolRoutes.retire, { params })).status).toBe(
      403,
    );

    const { retiredAt } = await market.admin.call(symbolRoutes.retire, {
      params,
    });

    const body = {
      ...live,
      startsAt: null,
      durationMin: 30,
      commitsToDelivery: true,
    };
    expect((await seller.refusal(offerRoutes.publish, { body })).code).toBe(
      'symbol_retired',
    );
    expect(
      (await seller.refusal(symbolRoutes.revise, withMoisture(symbol, 9))).code,
    ).toBe('symbol_retired');
    expect((await market.bid(buyer, live, 5, 15_000)).state).toBe('active');
    expect(await read(symbol)).toMatchObject({
      retiredAt,
      lastPriceTHB: 15_500,
    });
    const found = async (includeRetired: boolean) =>
      (
        await seller.call(symbolRoutes.list, {
          query: { search: symbol.code, includeRetired },
        })
      ).items.length;
    expect([await found(false), await found(true)]).toEqual([0, 1]);
  });
});

describe('clearing prices', () => {
  it('are absent until an auction sells', async () => {
    const symbol = await define();
    await trade(symbol);
    expect(await read(symbol)).toMatchObject({
      lastPriceTHB: null,
      priceChangeTHB: null,
      clearingPrices: [],
    });
  });

  it('have no change after a single trade', async () => {
    const symbol = await define();
    await trade(symbol, [30, 16_000], [30, 15_500]);
    expect(await read(symbol)).toMatchObject({
      lastPriceTHB: 15_800,
      priceChangeTHB: null,
      clearingPrices: [
        { priceTHB: 15_800, lowTHB: 15_500, highTHB: 16_000, soldT: 50 },
      ],
    });
  });

  it('are the last ten, newest first, with the change to the satang', async () => {
    const symbol = await define();
    for (let step = 0; step < 10; step++)
      await trade(symbol, [10, 15_000 + step * 100]);
    await trade(symbol, [1, 15_100], [2, 15_000]);

    const { clearingPrices } = await read(symbol);
    expect(clearingPrices.map(price => price.priceTHB)).toEqual([
      15_033.33, 15_900, 15_800, 15_700, 15_600, 15_500, 15_400, 15_300, 15_200,
      15_100,
    ]);
    const { items } = await buyer.call(symbolRoutes.list, {
      query: { search: symbol.code },
    });
    expect(items).toMatchObject([
      { lastPriceTHB: 15_033.33, priceChangeTHB: -866.67 },
    ]);
  });
});
