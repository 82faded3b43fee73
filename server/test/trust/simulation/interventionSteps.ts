import { interventionRoutes } from '@kwian/core/contract/auctions/interventions';
import { MINUTE } from './auctionModel';
import {
  changeAuction,
  endModelAutoBid,
  notifyParticipants,
} from './biddingModel';
import { auctionToBidIn, placeRandomBid } from './biddingSteps';
import { World } from './world';

const body = { reason: 'A fault was reported' };

/** Resumes a held auction if there is one, and otherwise holds one. */
export async function toggleHold(world: World) {
  const { model } = world;
  const heldAuction = model.auctions.find(each => each.heldAt !== null);
  if (heldAuction) {
    await world.ask(interventionRoutes.resume, {
      params: { id: heldAuction.id },
    });
    heldAuction.postponeTo(
      model.now + Math.max(heldAuction.endsAt - heldAuction.heldAt, 5 * MINUTE),
    );
    heldAuction.heldAt = null;
    return notifyParticipants(model, heldAuction, 'auction_resumed');
  }
  const auction = await auctionToBidIn(world);
  const refusal =
    (auction.isOver && 'auction_closed') ||
    (auction.status === 'scheduled' && 'auction_not_started');
  if (
    !(await world.ask(interventionRoutes.hold, {
      params: { id: auction.id },
      body,
      refusal,
    }))
  )
    return;
  auction.heldAt = model.now;
  notifyParticipants(model, auction, 'auction_held');
  await placeRandomBid(world, auction);
}

export async function voidRandomBid(world: World) {
  const { dice, model } = world;
  const auction = await auctionToBidIn(world);
  for (let count = 0; count < 4; count++) await placeRandomBid(world, auction);
  const manualBids = auction.bids.filter(each => each.key);
  const bid =
    manualBids.findLast(each => each.raises && !each.endedAs) ??
    dice.pick(manualBids);
  if (!bid) return;
  const refusal =
    (auction.isOver && 'auction_closed') || (bid.endedAs && 'bid_not_standing');
  if (
    !(await world.ask(interventionRoutes.voidBid, {
      params: { id: bid.id },
      body,
      refusal,
    }))
  )
    return;

  model.tell(bid.buyer.id, 'bid_voided', auction.id);
  endModelAutoBid(auction, bid.buyer);
  if (auction.heldAt === null) auction.postponeTo(model.now + 2 * MINUTE);
  const apply = () => {
    bid.endedAs = 'withdrawn';
    if (bid.raises) bid.raises.endedAs = undefined;
  };
  changeAuction(model, auction, {
    apply,
    subject: bid.buyer,
    reportsGains: true,
  });
}
