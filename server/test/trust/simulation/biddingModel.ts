import { resolveNaively } from '../naiveAutoBids';
import { sum } from '../naiveRules';
import {
  MINUTE,
  ModelAuction,
  type ModelAutoBid,
  type ModelBid,
  type ModelBuyer,
} from './auctionModel';
import { MarketModel } from './marketModel';

/** Places the automatic bids that now move, then `manualBid`, and extends at most once. */
function placeModelBids(
  model: MarketModel,
  auction: ModelAuction,
  manualBid?: ModelBid,
) {
  if (auction.status !== 'live' || auction.heldAt !== null) return;
  const { standing } = auction;
  const autoBids = auction.autoBids.filter(
    ({ buyer }) => !auction.getRightsRefusal(buyer),
  );
  const bids: ModelBid[] = resolveNaively(
    auction.naiveTerms,
    standing,
    autoBids,
    manualBid,
  ).map(bid => ({
    ...bid,
    raises: standing.find(({ buyer }) => buyer === bid.buyer),
  }));
  if (bids.length > 0) model.saw(`automatic bid under ${auction.outbidRule}`);
  if (manualBid) bids.push(manualBid);
  for (const bid of bids) {
    if (bid.raises) bid.raises.endedAs = 'replaced';
    auction.bids.push(bid);
  }
  if (bids.length === 0 || auction.endsAt - model.now > MINUTE) return;
  model.saw(auction.extensions < 10 ? 'extension' : 'no eleventh extension');
  auction.extensions = Math.min(auction.extensions + 1, 10);
}

export function endModelAutoBid(auction: ModelAuction, buyer: ModelBuyer) {
  auction.autoBids = auction.autoBids.filter(each => each.buyer !== buyer);
}

function isPassed(
  auction: ModelAuction,
  { buyer, maxPriceTHB, qtyKg }: ModelAutoBid,
) {
  const aheadKg = sum(
    auction.standing
      .filter(bid => bid.priceTHB >= maxPriceTHB)
      .map(bid => bid.qtyKg),
  );
  return (
    auction.getWinningKg(buyer) < qtyKg &&
    (maxPriceTHB < auction.entryTHB || auction.terms.volumeKg - aheadKg < qtyKg)
  );
}

interface Change {
  readonly apply?: () => void;
  readonly manualBid?: ModelBid;
  /** The buyer whom the change is about, who gets no notice of their position. */
  readonly subject?: ModelBuyer;
  readonly reportsGains?: boolean;
}

/** Applies a change, lets the automatic bids answer it, and notifies those whose tonnes moved. */
export function changeAuction(
  model: MarketModel,
  auction: ModelAuction,
  { apply, manualBid, subject, reportsGains }: Change = {},
) {
  const buyers = model.buyers.filter(buyer => buyer !== subject);
  const previousKg = buyers.map(buyer => auction.getWinningKg(buyer));
  const previousStatus = auction.status;
  apply?.();
  placeModelBids(model, auction, manualBid);

  for (const [index, buyer] of buyers.entries()) {
    const keptKg = auction.getWinningKg(buyer);
    const hasLost = keptKg < previousKg[index];
    const autoBid = auction.autoBids.find(
      each => each.buyer === buyer && !each.isPassReported,
    );
    if (
      autoBid &&
      (hasLost || auction.status !== previousStatus) &&
      isPassed(auction, autoBid)
    ) {
      autoBid.isPassReported = true;
      model.tell(buyer.id, 'maximum_passed', auction.id, keptKg);
    } else if (hasLost) {
      model.notices = model.notices.filter(
        ({ userId, type, about }) =>
          userId !== buyer.id || type !== 'outbid' || about !== auction.id,
      );
      model.tell(buyer.id, 'outbid', auction.id, keptKg);
    } else if (reportsGains && keptKg > previousKg[index]) {
      model.tell(buyer.id, 'winning_again', auction.id, keptKg);
    }
  }
}

/** Ends the automatic bids of a lot that is over or edited, and lets the others move. */
export function reviewAutoBids(model: MarketModel, auction: ModelAuction) {
  for (const { buyer, signature } of auction.autoBids) {
    if (!auction.isOver && signature === auction.signature) continue;
    endModelAutoBid(auction, buyer);
    if (!auction.isOver) model.tell(buyer.id, 'auto_bid_ended', auction.id);
    const hasBid = auction.bids.some(bid => bid.buyer === buyer);
    if (auction.isOver && !hasBid)
      model.tell(
        buyer.id,
        auction.status === 'closed' ? 'lost' : 'auction_cancelled',
        auction.id,
      );
  }
  if (auction.autoBids.length > 0) changeAuction(model, auction);
}

export function notifyParticipants(
  model: MarketModel,
  auction: ModelAuction,
  type: string,
) {
  const buyerIds = [...auction.bids, ...auction.autoBids].map(
    ({ buyer }) => buyer.id,
  );
  for (const userId of new Set([...buyerIds, auction.sellerId]))
    model.tell(userId, type, auction.id);
}
