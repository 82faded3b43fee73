import { scheduleRoutes } from '@kwian/core/contract/offers/schedules';
import { symbolRoutes } from '@kwian/core/contract/symbols/symbols';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startMarket } from '../support/testMarket';
import { cassavaDefinition, riceDefinition } from './definitions';

const COFFEE = { name: { th: 'เมล็ดกาแฟ', en: 'Coffee beans' } };
const NEW_TERMS = { deliveryTerms: 'collected' };

let market, owner, other;
let serial = 0;

beforeAll(async () => {
  market = await startMarket();
  owner = await market.cooperative();
  other = await market.cooperative();
});
afterAll(() => market.stop());

const define = (body = cassavaDefinition({ grade: `G${++serial}` })) =>
  owner.seller.call(symbolRoutes.create, { body });
const buildRevision = (symbol, changes) => ({
  params: { id: symbol.id },
  body: { ...symbol, ...changes },
});

async function defineAndOffer({ seller }, body?) {
  const symbol = await define(body);
  await market.offer(seller, { symbolId: symbol.id });
  return symbol;
}

it('lets the owner rename goods that were never offered', async () => {
  const revised = await owner.seller.call(
    symbolRoutes.revise,
    buildRevision(await define(), COFFEE),
  );
  expect(revised).toMatchObject({ ...COFFEE, version: 2, usage: 'unused' });
});

it('names the defining cooperative, and none for the starter catalogue', async () => {
  expect((await define()).owner).toEqual({ id: owner.id, name: owner.name });
  expect((await market.symbol()).owner).toBeNull();
});

it("records a seller's revision in the audit log once", async () => {
  const symbol = await define();
  await owner.seller.call(
    symbolRoutes.revise,
    buildRevision(symbol, NEW_TERMS),
  );
  await owner.seller.call(
    symbolRoutes.revise,
    buildRevision(symbol, NEW_TERMS),
  );
  expect(
    market.store.all(
      'SELECT action, actor_id, note FROM audit_log WHERE ref_id = ?',
      symbol.id,
    ),
  ).toEqual([
    {
      action: 'symbol_revised',
      actor_id: owner.seller.userId,
      note: `${symbol.code} v2`,
    },
  ]);
});

describe('a symbol that its owner has offered', () => {
  it.each([
    ['grade', { grade: 'Premium' }],
    ['gradeInThai', { gradeInThai: 'พิเศษ' }],
    ['name.th', COFFEE],
    ['name.en', { name: { ...cassavaDefinition().name, en: 'Coffee beans' } }],
  ])('keeps its %s', async (field, changes) => {
    const symbol = await defineAndOffer(owner);
    const refusal = await owner.seller.refusal(
      symbolRoutes.revise,
      buildRevision(symbol, changes),
    );
    expect(refusal.code).toBe('goods_locked');
    expect(Object.keys(refusal.fields)).toEqual([field]);
  });

  it('takes new terms', async () => {
    const symbol = await defineAndOffer(owner);
    expect(
      await owner.seller.call(
        symbolRoutes.revise,
        buildRevision(symbol, NEW_TERMS),
      ),
    ).toMatchObject({ ...NEW_TERMS, usage: 'owner_only', canRevise: true });
  });

  it('takes a new name if it is rice', async () => {
    const symbol = await defineAndOffer(owner, riceDefinition());
    const name = { th: 'ข้าวปทุมคัด', en: 'Select Pathum rice' };
    expect(
      await owner.seller.call(
        symbolRoutes.revise,
        buildRevision(symbol, { name }),
      ),
    ).toMatchObject({ name });
  });
});

describe('a symbol that another cooperative has offered', () => {
  it('refuses any revision by its owner', async () => {
    const symbol = await defineAndOffer(other);
    expect(
      await owner.seller.refusal(
        symbolRoutes.revise,
        buildRevision(symbol, NEW_TERMS),
      ),
    ).toMatchObject({ code: 'symbol_shared' });
  });

  it('lets an admin correct the goods', async () => {
    const symbol = await defineAndOffer(other);
    expect(
      await market.admin.call(
        symbolRoutes.revise,
        buildRevision(symbol, COFFEE),
      ),
    ).toMatchObject({ ...COFFEE, canRevise: true });
  });

  it('counts a schedule as an offer', async () => {
    const { id } = await define();
    await other.seller.call(scheduleRoutes.publish, {
      body: {
        symbolId: id,
        recurrence: 'weekly',
        weekday: 0,
        startTime: '09:00',
        durationMin: 30,
        volumeT: 20,
        minPriceTHB: 7000,
        tickTHB: 50,
        commitsToDelivery: true,
      },
    });
    expect(
      await owner.seller.call(symbolRoutes.get, { params: { id } }),
    ).toMatchObject({ usage: 'shared', canRevise: false });
  });
});

describe('a retired symbol', () => {
  const retire = ({ id }) =>
    market.admin.call(symbolRoutes.retire, { params: { id } });
  const isListed = async ({ id }, reader, query = {}) =>
    (
      await reader.call(symbolRoutes.list, {
        query: { commodity: 'other', ...query },
      })
    ).items.some(symbol => symbol.id === id);

  it('is listed for buyers until its last lot closes', async () => {
    const [symbol, buyer] = [await define(), await market.signUp()];
    const auction = await market.offer(owner.seller, { symbolId: symbol.id });
    await retire(symbol);
    expect(await isListed(symbol, buyer)).toBe(true);
    await market.close(auction);
    expect(await isListed(symbol, buyer)).toBe(false);
  });

  it('is listed for a follower until they unfollow it', async () => {
    const [symbol, buyer] = [await define(), await market.signUp()];
    const params = { symbolId: symbol.id };
    await buyer.call(symbolRoutes.follow, { params });
    await retire(symbol);
    expect(await isListed(symbol, buyer, { followed: true })).toBe(true);
    await buyer.call(symbolRoutes.unfollow, { params });
    expect(await isListed(symbol, buyer)).toBe(false);
  });
});
