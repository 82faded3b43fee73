import { cooperativeRoutes } from '@kwian/core/contract/members/cooperatives';
import { offerRoutes } from '@kwian/core/contract/offers/offers';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startMarket, type TestMarket } from '../support/testMarket';
import { createOfferFixture } from './offerFixture';
import { at, editOf, ownSymbol } from './terms';

let market: TestMarket;
beforeAll(async () => {
  market = await startMarket();
});
afterAll(() => market.stop());

async function openOfferTwice() {
  const { seller, announceOffer, fetchRecord } =
    await createOfferFixture(market);
  const auction = await announceOffer();
  const { revision } = await fetchRecord(auction);
  return {
    seller,
    auction,
    saveOffer: (changes: object) =>
      seller.call(offerRoutes.edit, editOf(auction, { revision, ...changes })),
  };
}

describe('two edits of an offer from one revision', () => {
  it('merge where they change different fields', async () => {
    const { seller, auction, saveOffer } = await openOfferTwice();
    const photoUrls = [await market.photo(seller)];
    await saveOffer({ volumeT: 30, photoUrls });
    await saveOffer({ note: 'Dried on the floor' });
    expect(await market.auction(auction)).toMatchObject({
      volumeT: 30,
      lot: { photoUrls, note: 'Dried on the floor' },
    });
  });

  it.each([
    ['change the same field', { volumeT: 30 }, { volumeT: 40 }],
    ['are invalid together', { volumeT: 10 }, { minBidT: 20 }],
  ])('clash where they %s', async (_, first, second) => {
    const { auction, saveOffer } = await openOfferTwice();
    await saveOffer(first);
    await expect(saveOffer(second)).rejects.toThrow('edit_conflict');
    expect(await market.auction(auction)).toMatchObject(first);
  });

  it('clash where one changes the goods', async () => {
    const { seller, saveOffer } = await openOfferTwice();
    await saveOffer({ symbolId: (await ownSymbol(seller)).id });
    await expect(saveOffer({ minPriceTHB: 16_000 })).rejects.toThrow(
      'edit_conflict',
    );
  });
});

it("keeps a schedule's new price when a run is saved from before it", async () => {
  const { seller, publishSchedule, editSchedule, fetchRecord } =
    await createOfferFixture(market);
  const schedule = await publishSchedule();
  const [run] = schedule.runs;
  const { revision } = await fetchRecord(run);
  await editSchedule(schedule, { minPriceTHB: 16_000 });
  expect(
    await seller.call(offerRoutes.edit, editOf(run, { revision, volumeT: 12 })),
  ).toMatchObject({ minPriceTHB: 16_000, volumeT: 12 });
});

it('merges two edits of a schedule', async () => {
  const { publishSchedule, editSchedule } = await createOfferFixture(market);
  const schedule = await publishSchedule();
  const { revision } = schedule;
  await editSchedule(schedule, { revision, startTime: '11:00' });
  expect(await editSchedule(schedule, { revision, volumeT: 20 })).toMatchObject(
    { startTime: '11:00', volumeT: 20 },
  );
});

it('merges two edits of a cooperative', async () => {
  const params = at(await market.cooperative());
  const opened = await market.admin.call(cooperativeRoutes.get, params);
  const saveCooperative = (changes: object) =>
    market.admin.call(cooperativeRoutes.update, {
      ...params,
      body: { ...opened, ...changes },
    });
  await saveCooperative({ address: '12 Moo 4' });
  expect(await saveCooperative({ contactName: 'Malee' })).toMatchObject({
    address: '12 Moo 4',
    contactName: 'Malee',
  });
});
