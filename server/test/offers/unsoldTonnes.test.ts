import { offerRoutes } from '@kwian/core/contract/offers/offers';
import { orderRoutes } from '@kwian/core/contract/orders/orders';
import { symbolRoutes } from '@kwian/core/contract/symbols/symbols';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startMarket, type TestMarket } from '../support/testMarket';
import { createOfferFixture } from './offerFixture';
import { at, editOf, ownSymbol, termsFor } from './terms';

let market: TestMarket;
beforeAll(async () => {
  market = await startMarket();
});
afterAll(() => market.stop());

/** A closed lot with 40 of its 50 t unsold. */
async function createUnsoldLot() {
  const fixture = await createOfferFixture(market);
  const source = await fixture.publishOffer();
  await market.bid(await market.buyer(), source, 10, 15_000);
  await market.close(source);
  return {
    ...fixture,
    source,
    reoffer: (terms: object) =>
      fixture.announceOffer({ reoffersAuctionId: source.id, ...terms }),
  };
}

it('refuses more tonnes than were left unsold', async () => {
  const { seller, symbolId, source } = await createUnsoldLot();
  expect(
    await seller.refusal(offerRoutes.publish, {
      body: {
        ...termsFor(symbolId),
        volumeT: 40.001,
        reoffersAuctionId: source.id,
      },
    }),
  ).toMatchObject({
    status: 422,
    code: 'more_than_unsold',
    details: { maxVolumeT: 40 },
  });
});

it('leaves the rest free after part is offered again', async () => {
  const { seller, source, reoffer, fetchRecord } = await createUnsoldLot();
  await reoffer({ volumeT: 10 });
  expect((await fetchRecord(source)).reofferableT).toBe(30);

  const rest = await seller.call(offerRoutes.reoffer, {
    ...at(source),
    body: { commitsToDelivery: true },
  });
  expect(rest.volumeT).toBe(30);
  expect(await fetchRecord(source)).toMatchObject({
    reofferableT: 0,
    reofferedAsId: rest.id,
  });
});

it('refuses other goods as the unsold tonnes', async () => {
  const { seller, reoffer } = await createUnsoldLot();
  const { id: symbolId } = await ownSymbol(seller);
  await expect(reoffer({ volumeT: 10, symbolId })).rejects.toThrow(
    'not_same_goods',
  );
});

it('counts tonnes that go unsold twice under the second lot only', async () => {
  const { source, reoffer, fetchRecord } = await createUnsoldLot();
  const second = await reoffer({ volumeT: 25, startsAt: undefined });
  await market.close(second);
  expect((await fetchRecord(source)).reofferableT).toBe(15);
  expect((await fetchRecord(second)).reofferableT).toBe(25);
});

it('adds the tonnes of a declined order', async () => {
  const { publishOffer, fetchRecord } = await createOfferFixture(market);
  const source = await publishOffer({ minBidT: 15 });
  const partialWinner = await market.buyer();
  await market.bid(partialWinner, source, 15, 15_000);
  await market.bid(await market.buyer(), source, 45, 15_100);
  await market.close(source);
  expect((await fetchRecord(source)).reofferableT).toBe(0);

  const { items } = await partialWinner.call(orderRoutes.list);
  await partialWinner.call(orderRoutes.decline, at(items[0]));
  expect((await fetchRecord(source)).reofferableT).toBe(5);
});

describe('an edit of unsold tonnes', () => {
  it('can grow to the free tonnes and no further', async () => {
    const { seller, reoffer } = await createUnsoldLot();
    const edited = await reoffer({ volumeT: 10 });
    await reoffer({ volumeT: 5 });
    const editVolume = (volumeT: number) =>
      seller.call(offerRoutes.edit, editOf(edited, { volumeT }));
    await expect(editVolume(36)).rejects.toThrow('more_than_unsold');
    expect((await editVolume(35)).volumeT).toBe(35);
  });

  it('cannot change the goods', async () => {
    const { seller, reoffer } = await createUnsoldLot();
    const edit = editOf(await reoffer({ volumeT: 10 }), {
      volumeT: 10,
      symbolId: (await ownSymbol(seller)).id,
    });
    expect((await seller.refusal(offerRoutes.edit, edit)).code).toBe(
      'not_same_goods',
    );
  });
});

describe('under a retired symbol', () => {
  it('a closed lot says that it cannot be offered again', async () => {
    const { symbolId, source, reoffer, fetchRecord } = await createUnsoldLot();
    await market.admin.call(symbolRoutes.retire, at({ id: symbolId }));
    expect((await fetchRecord(source)).isSymbolRetired).toBe(true);
    await expect(reoffer({ volumeT: 10 })).rejects.toThrow('symbol_retired');
  });

  it('an announced run cannot grow', async () => {
    const { seller, symbolId, publishSchedule } =
      await createOfferFixture(market);
    const { runs } = await publishSchedule({ volumeT: 11 });
    await market.admin.call(symbolRoutes.retire, at({ id: symbolId }));
    expect(
      await seller.refusal(
        offerRoutes.edit,
        editOf(runs[0], { volumeT: 5000 }),
      ),
    ).toMatchObject({
      code: 'retired_lot_cannot_grow',
      details: { maxVolumeT: 11 },
    });
  });
});
