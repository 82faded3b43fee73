import { randomUUID } from 'node:crypto';
import { auctionRoutes } from '@kwian/core/contract/auctions/auctions';
import { expect } from 'vitest';
import { MINUTE, type ModelAuction, type ModelBid } from './auctionModel';
import { offer } from './offerSteps';
import type { World } from './world';

function inventBid(world: World, auction: ModelAuction): ModelBid {
  const { dice } = world;
  const { volumeKg, minBidKg, minPriceTHB } = auction.terms;
  const buyer = world.someBuyer();
  const rivalTHB = dice.pick(auction.standing)?.priceTHB ?? minPriceTHB;
  const leadingTHB = auction.entryTHB;
  const own = auction.standing.filter(bid => bid.buyer === buyer);
  // The edges of each rule, and a step to either side of them.
  const near = (edges: number[]) => dice.pick(edges) + dice.between(-1, 1);
  return {
    buyer,
    key: randomUUID(),
    priceTHB: dice.oneIn(2)
      ? leadingTHB
      : near([minPriceTHB, rivalTHB, leadingTHB]),
    qtyKg: dice.oneIn(4)
      ? near([minBidKg, volumeKg, ...auction.fills.values()].filter(Boolean))
      : dice.between(minBidKg, Math.floor(volumeKg / 2)),
    raises: dice.oneIn(2)
      ? dice.pick(dice.oneIn(6) ? auction.bids : own)
      : undefined,
  };
}

const send = (
  world: World,
  { id }: ModelAuction,
  bid: ModelBid,
  refusal?: string,
) =>
  world.ask(auctionRoutes.bid, {
    by: bid.buyer.id,
    params: { id },
    body: {
      priceTHB: bid.priceTHB,
      qtyT: bid.qtyKg / 1000,
      replacesBidId: bid.raises?.id,
    },
    idempotencyKey: bid.key,
    refusal,
  });

export async function placeRandomBid(world: World, auction: ModelAuction) {
  world.loadAutomaticBidIds();
  const bid = inventBid(world, auction);
  const placed = await send(world, auction, bid, auction.getBidRefusal(bid));
  if (!placed) return;
  bid.id = placed.id;
  world.model.accept(auction, bid);
  expect(placed).toMatchObject({
    state: auction.fills.get(bid) > 0 ? 'active' : 'outbid',
    filledT: auction.fills.get(bid) / 1000,
  });
  if (bid.raises) world.saw('raise');
}

export async function auctionToBidIn(world: World) {
  const isQuiet = world.model.auctions.every(each => each.status !== 'live');
  if (isQuiet) await offer(world, 0);
  return world.someAuction(world.dice.oneIn(10) ? 'scheduled' : 'live');
}

export async function contest(world: World) {
  const auction = await auctionToBidIn(world);
  const bids = auction.status === 'live' ? world.dice.between(1, 8) : 1;
  for (let count = 0; count < bids; count++)
    await placeRandomBid(world, auction);
}

export async function snipe(world: World) {
  const { dice } = world;
  const auction = await auctionToBidIn(world);
  if (auction.status !== 'live' || auction.heldAt !== null) return;
  for (let left = dice.pick([2, 50]); left > 0; left--) {
    await world.passTimeTo(auction.endsAt - dice.pick([MINUTE + 1, MINUTE, 1]));
    await placeRandomBid(world, auction);
  }
  await world.passTimeTo(auction.endsAt);
  await placeRandomBid(world, auction);
}

export async function resendBid(world: World) {
  const { dice, model } = world;
  const auction = dice.pick(model.auctions.filter(each => each.bids.length));
  const bid = auction && dice.pick(auction.bids);
  if (!bid?.key || bid.buyer.erased) return;
  expect(await send(world, auction, bid)).toMatchObject({ id: bid.id });
  world.saw('bid resent');
}
