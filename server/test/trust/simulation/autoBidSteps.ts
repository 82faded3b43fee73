import { autoBidRoutes } from '@kwian/core/contract/auctions/autoBids';
import { offerRoutes } from '@kwian/core/contract/offers/offers';
import { ModelAuction } from './auctionModel';
import { changeAuction, endModelAutoBid } from './biddingModel';
import { placeRandomBid } from './biddingSteps';
import { inventTerms, termsBody } from './offerSteps';
import { World } from './world';

async function setRandomAutoBid(world: World, auction: ModelAuction) {
  const { dice, model } = world;
  const { volumeKg, minBidKg, tickTHB } = auction.terms;
  const buyer = world.someBuyer();
  const autoBid = {
    buyer,
    maxPriceTHB:
      auction.entryTHB +
      dice.pick([-1, 0, 1, 3 * tickTHB, 3 * tickTHB, 20 * tickTHB]),
    qtyKg: dice.pick([volumeKg, minBidKg, dice.between(minBidKg, volumeKg)]),
    signature: auction.signature,
  };
  const answer = await world.ask(autoBidRoutes.setAutoBid, {
    by: buyer.id,
    params: { id: auction.id },
    body: { maxPriceTHB: autoBid.maxPriceTHB, qtyT: autoBid.qtyKg / 1000 },
    refusal: auction.getAutoBidRefusal(autoBid),
  });
  if (!answer) return;
  endModelAutoBid(auction, buyer);
  changeAuction(model, auction, {
    apply: () => auction.autoBids.push(autoBid),
    subject: buyer,
  });
}

export async function contestAutomatically(
  world: World,
  auction = world.someAuction(world.dice.pick(['live', 'scheduled'])),
) {
  for (let count = world.dice.between(2, 6); count > 0; count--) {
    await (world.dice.oneIn(3) ? placeRandomBid : setRandomAutoBid)(
      world,
      auction,
    );
  }
}

export async function contestUnderLowest(world: World) {
  const { dice, model } = world;
  const by = dice.pick(world.sellerIds);
  const auction = new ModelAuction(by, inventTerms(world), model.now);
  auction.outbidRule = 'lowest';
  const body = { ...termsBody(auction.terms), outbidRule: 'lowest' };
  auction.id = (await world.ask(offerRoutes.publish, { by, body })).id;
  model.auctions.push(auction);
  model.catchUp();
  await contestAutomatically(world, auction);
}

export async function stopRandomAutoBid(world: World) {
  const auction = world.dice.pick(
    world.model.auctions.filter(each => each.autoBids.length > 0),
  );
  if (!auction) return;
  const { buyer } = world.dice.pick(auction.autoBids);
  await world.ask(autoBidRoutes.stopAutoBid, {
    by: buyer.id,
    params: { id: auction.id },
  });
  endModelAutoBid(auction, buyer);
}
