import { auctionRoutes } from '@kwian/core/contract/auctions/auctions';
import { offerRoutes } from '@kwian/core/contract/offers/offers';
import { symbolRoutes } from '@kwian/core/contract/symbols/symbols';
import { latexDefinition, riceDefinition } from '../../symbols/definitions';
import { HOUR, ModelAuction, type Terms } from './auctionModel';
import { notifyFollowers } from './notifyFollowers';
import type { World } from './world';

const DEFINITIONS = { rice: riceDefinition, rubber: latexDefinition };

export async function defineSymbol(world: World, commodity: 'rice' | 'rubber') {
  const { symbols } = world.model;
  const { id } = await world.ask(symbolRoutes.create, {
    by: world.dice.pick(world.sellerIds),
    body: DEFINITIONS[commodity]({ grade: `Grade ${symbols.length}` }),
  });
  symbols.push({ id, commodity, version: 1, retired: false });
}

export async function reviseSymbol(world: World) {
  const symbol = world.someSymbol();
  const grade = `Grade ${world.model.symbols.indexOf(symbol)} v${++symbol.version}`;
  await world.ask(symbolRoutes.revise, {
    params: { id: symbol.id },
    body: DEFINITIONS[symbol.commodity]({ grade }),
  });
}

export async function replaceSymbol(world: World) {
  const symbol = world.someSymbol();
  await world.ask(symbolRoutes.retire, { params: { id: symbol.id } });
  symbol.retired = true;
  await defineSymbol(world, symbol.commodity);
}

export function inventTerms(world: World, symbol = world.someSymbol()): Terms {
  const { dice } = world;
  return {
    symbol,
    version: symbol.version,
    volumeKg: dice.pick([12_345, 50_000]),
    minBidKg: dice.pick([1000, 2500]),
    minPriceTHB: dice.pick([15_000, 61_255]),
    tickTHB: dice.pick([1, 100]),
    durationMin: dice.pick([30, 240, 1440]),
  };
}

export const termsBody = (terms: Terms) => ({
  symbolId: terms.symbol.id,
  volumeT: terms.volumeKg / 1000,
  minBidT: terms.minBidKg / 1000,
  minPriceTHB: terms.minPriceTHB,
  tickTHB: terms.tickTHB,
  durationMin: terms.durationMin,
  commitsToDelivery: true,
});

export async function offer(
  world: World,
  hoursAhead = world.dice.pick([0, 1, 30]),
) {
  const { dice, model } = world;
  const by = dice.pick(world.sellerIds);
  const startsAt = model.now + hoursAhead * HOUR;
  const auction = new ModelAuction(by, inventTerms(world), startsAt);
  const body = { ...termsBody(auction.terms), startsAt: new Date(startsAt) };
  auction.id = (await world.ask(offerRoutes.publish, { by, body })).id;
  model.auctions.push(auction);
  model.catchUp();
  notifyFollowers(model, 'lot_announced', auction);
}

const lockOn = ({ isOver, status }: ModelAuction) =>
  (isOver && 'offer_over') || (status === 'live' && 'auction_locked');

export async function editOffer(world: World) {
  const auction = world.someAuction(world.dice.pick(['scheduled', 'live']));
  const terms = inventTerms(world, auction.terms.symbol);
  const growsRetiredLot =
    terms.symbol.retired && terms.volumeKg > auction.terms.volumeKg;
  const edited = await world.ask(offerRoutes.edit, {
    by: auction.sellerId,
    params: { id: auction.id },
    body: { ...termsBody(terms), startsAt: new Date(auction.startsAt) },
    refusal: lockOn(auction) || (growsRetiredLot && 'retired_lot_cannot_grow'),
  });
  if (edited) auction.terms = terms;
}

function callOff({ model }: World, auction: ModelAuction) {
  notifyFollowers(model, 'lot_called_off', auction);
  model.cancel(auction);
}

export async function skipRun(world: World) {
  const auction = world.someAuction('scheduled');
  const skipped = await world.ask(offerRoutes.skip, {
    by: auction.sellerId,
    params: { id: auction.id },
    refusal: lockOn(auction) || (!auction.scheduleId && 'not_a_run'),
  });
  if (skipped) callOff(world, auction);
}

/** The cooperative tries first, and then turns to the admin. */
export async function cancelOffer(world: World) {
  const auction = world.someAuction(world.dice.pick(['scheduled', 'live']));
  const { id, sellerId, isOver, bids } = auction;
  const input = { params: { id }, body: { reason: 'The barn flooded' } };
  const bySeller = await world.ask(offerRoutes.cancel, {
    ...input,
    by: sellerId,
    refusal: (isOver && 'offer_over') || (bids.length > 0 && 'offer_has_bids'),
  });
  if (!bySeller) {
    const refusal = isOver && 'auction_closed';
    if (!(await world.ask(auctionRoutes.cancel, { ...input, refusal }))) return;
    world.model.tell(sellerId, 'auction_cancelled', id);
  }
  callOff(world, auction);
}
