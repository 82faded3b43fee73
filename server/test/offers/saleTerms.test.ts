import { DEFAULT_SALE_TERMS } from '@kwian/core/contract/auctions/saleTerms';
import { offerRoutes } from '@kwian/core/contract/offers/offers';
import { symbolRoutes } from '@kwian/core/contract/symbols/symbols';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startMarket, type TestMarket } from '../support/testMarket';
import { createOfferFixture } from './offerFixture';
import { at, editOf, termsFor } from './terms';

let market: TestMarket;
beforeAll(async () => {
  market = await startMarket();
});
afterAll(() => market.stop());

const TERMS = {
  outbidRule: 'lowest',
  paymentDueDays: 7,
  deliveryRadiusKm: 150,
  moistureDeductionKgPerT: 15,
};

/** `symbolId` is of collected goods with no priced moisture; `paddyId` takes every term. */
async function createFixture() {
  const fixture = await createOfferFixture(market);
  const { items } = await fixture.seller.call(symbolRoutes.list, {
    query: { search: 'RICE-PADDY-HM' },
  });
  return { ...fixture, paddyId: items[0]?.id };
}

it('states no term and the highest-bid rule by default', async () => {
  const { publishOffer } = await createFixture();
  expect(await publishOffer()).toMatchObject({
    outbidRule: 'highest',
    paymentDueDays: null,
    deliveryRadiusKm: null,
    moistureDeductionKgPerT: null,
  });
});

it('shows buyers the terms as a clerk typed them', async () => {
  const { publishOffer, paddyId } = await createFixture();
  const auction = await publishOffer({
    symbolId: paddyId,
    outbidRule: 'lowest',
    paymentDueDays: '๗ วัน',
    deliveryRadiusKm: '150 กม.',
    moistureDeductionKgPerT: '15 kg/t',
  });
  expect(await market.auction(auction, await market.signUp())).toMatchObject(
    TERMS,
  );
});

it.each([
  ['paymentDueDays', -1],
  ['paymentDueDays', 91],
  ['deliveryRadiusKm', 12.5],
  ['outbidRule', 'middle'],
  ['moistureDeductionKgPerT', 15],
  ['tickTHB', 15_000],
])('refuses %s of %j, naming the field', async (field, value) => {
  const { seller, symbolId } = await createOfferFixture(market);
  const { status, fields } = await seller.refusal(offerRoutes.publish, {
    body: { ...termsFor(symbolId), [field]: value },
  });
  expect([status, Object.keys(fields ?? {})]).toEqual([422, [field]]);
});

it('keeps the terms that an edit leaves out, and clears those that it sets to null', async () => {
  const { seller, announceOffer, paddyId } = await createFixture();
  const auction = await announceOffer({ symbolId: paddyId, ...TERMS });
  expect(
    await seller.call(
      offerRoutes.edit,
      editOf(auction, { deliveryRadiusKm: null }),
    ),
  ).toMatchObject({ ...TERMS, deliveryRadiusKm: null });
});

it("gives a schedule's edited term to its runs, which keep their other terms", async () => {
  const { seller, publishSchedule, editSchedule, paddyId } =
    await createFixture();
  const schedule = await publishSchedule({ symbolId: paddyId, ...TERMS });
  await seller.call(
    offerRoutes.edit,
    editOf(schedule.runs[0], { paymentDueDays: 0 }),
  );
  const { runs } = await editSchedule(schedule, {
    symbolId: paddyId,
    deliveryRadiusKm: 80,
  });
  expect(runs.slice(0, 2)).toMatchObject([
    { ...TERMS, deliveryRadiusKm: 80, paymentDueDays: 0 },
    { ...TERMS, deliveryRadiusKm: 80 },
  ]);
});

it('offers unsold tonnes again on the same terms', async () => {
  const { seller, publishOffer, paddyId } = await createFixture();
  const auction = await publishOffer({ symbolId: paddyId, ...TERMS });
  await market.close(auction);
  expect(
    await seller.call(offerRoutes.reoffer, {
      ...at(auction),
      body: { commitsToDelivery: true },
    }),
  ).toMatchObject(TERMS);
});

describe('the terms that a new offer starts from', () => {
  it("are those of the cooperative's own last offer", async () => {
    const { seller, publishOffer, paddyId } = await createFixture();
    const other = await market.cooperative();
    await publishOffer({ symbolId: paddyId, ...TERMS });
    expect(await seller.call(offerRoutes.lastTerms)).toEqual(TERMS);
    expect(await other.seller.call(offerRoutes.lastTerms)).toEqual(
      DEFAULT_SALE_TERMS,
    );
  });

  it('outlast an offer of goods to which they do not apply', async () => {
    const { seller, publishOffer, paddyId } = await createFixture();
    await publishOffer({ symbolId: paddyId, ...TERMS });
    await publishOffer({ outbidRule: 'lowest', paymentDueDays: 0 });
    expect(await seller.call(offerRoutes.lastTerms)).toEqual({
      ...TERMS,
      paymentDueDays: 0,
    });
  });

  it("outlast an edit of an older lot's volume", async () => {
    const { seller, announceOffer, publishSchedule, paddyId } =
      await createFixture();
    const older = await announceOffer({ symbolId: paddyId });
    await publishSchedule({ symbolId: paddyId, ...TERMS });
    await seller.call(offerRoutes.edit, editOf(older, { volumeT: 20 }));
    expect(await seller.call(offerRoutes.lastTerms)).toEqual(TERMS);
  });
});
