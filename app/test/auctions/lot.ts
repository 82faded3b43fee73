import type { AuctionDetail } from '@kwian/core/contract/auctions/auctions';
import type { Bid } from '@kwian/core/contract/auctions/bids';
import type { AuctionEvents } from '@kwian/core/contract/events';
import {
  applyAuctionEvents,
  withMyBid,
} from '@kwian/core/rules/auctions/liveAuction';
import { bidId } from '@kwian/core/rules/auctions/ownBids';
import { announcedLot } from '../offer/fixtures';
import { fromNow, sampleAuction } from '../support/fixtures';

type BidEvent = AuctionEvents['bid:new'];

export const ME = 'MINE';
export const RIVAL = 'RIVL';

/** 50 t from 15,000 by 100, at seq 1. */
export const openLot: AuctionDetail = announcedLot(sampleAuction());

export const bidEvent = (
  seq: number,
  bidderCode: string,
  qtyT: number,
  priceTHB: number,
): BidEvent => ({
  auctionId: openLot.id,
  seq,
  bidderCode,
  qtyT,
  priceTHB,
  createdAt: fromNow(0),
  replacesSeq: null,
});

export const acceptedBid = ({
  auctionId,
  seq,
  qtyT,
  priceTHB,
  createdAt,
}: BidEvent): Bid => ({
  id: bidId(auctionId, seq),
  auctionId,
  seq,
  bidderCode: ME,
  qtyT,
  priceTHB,
  createdAt,
  filledT: qtyT,
  state: 'active',
  buyerId: 'me',
  orderId: null,
});

export const lotAfter = (...bids: BidEvent[]): AuctionDetail =>
  bids.reduce((lot, payload) => {
    const { auction } = applyAuctionEvents(lot, [{ name: 'bid:new', payload }]);
    return payload.bidderCode === ME
      ? withMyBid(auction, acceptedBid(payload))
      : auction;
  }, openLot);
