import type { Auction, AuctionDetail } from '../../contract/auctions/auctions';
import {
  LADDER_LENGTH,
  type Bid,
  type FilledBid,
  type PublicBid,
} from '../../contract/auctions/bids';
import type { AuctionEvent, AuctionEvents, Quote } from '../../contract/events';
import { toIso } from '../../format/time';
import { kgToTonnes, satangToBaht, tonnesToKg } from '../common/money';
import { deliveryDeadlineMs } from '../orders/orderStates';
import type { Fill, RankedBid } from './allocation';
import { Book } from './book';
import { bidId, isStanding, positionOf, standingState } from './ownBids';

export const toRanked = ({ seq, priceTHB, qtyT }: PublicBid): RankedBid => ({
  seq,
  priceTHB,
  qtyKg: tonnesToKg(qtyT),
});

const toFill = (bid: FilledBid): Fill => ({
  bid: toRanked(bid),
  filledKg: tonnesToKg(bid.filledT),
});

type Entry = RankedBid & { readonly shown: FilledBid };

const toEntry = (shown: FilledBid): Entry => ({ ...toRanked(shown), shown });

export const bookOf = (auction: AuctionDetail): Book<Entry> =>
  new Book(tonnesToKg(auction.volumeT), auction.book.map(toEntry));

const endingAt = (endsAt: string): Pick<Auction, 'endsAt' | 'deliverBy'> => ({
  endsAt,
  deliverBy: toIso(deliveryDeadlineMs(Date.parse(endsAt))),
});

/** Derives the states of the reader's bids, and their position, from the bids' fills. */
function withMyBids(auction: AuctionDetail, bids: Bid[]): AuctionDetail {
  const standing = bids.filter(isStanding).map(toFill);
  return {
    ...auction,
    myBids: bids.map(bid =>
      isStanding(bid)
        ? { ...bid, state: standingState(auction.status, toFill(bid)) }
        : bid,
    ),
    myPosition: standing.length > 0 ? positionOf(standing) : null,
  };
}

function withBid(
  auction: AuctionDetail,
  { auctionId, replacesSeq, ...announced }: AuctionEvents['bid:new'],
): AuctionDetail {
  const placed = { ...announced, filledT: announced.qtyT };
  const raised = auction.book.find(bid => bid.seq === replacesSeq);
  const book = bookOf(auction);
  book.enter(toEntry(placed), raised && toRanked(raised));

  // Rows whose fill is unchanged keep their identity, so that they are not redrawn.
  const refill = <B extends FilledBid>(bid: B): B => {
    if (bid.seq > placed.seq) return bid;
    const isOut = bid.filledT === 0 || bid.seq === replacesSeq;
    const filledT = isOut ? 0 : kgToTonnes(book.fillKg(toRanked(bid)));
    return filledT === bid.filledT ? bid : { ...bid, filledT };
  };

  const mine = auction.myBids.map<Bid>(bid =>
    bid.seq === replacesSeq ? { ...bid, state: 'replaced' } : bid,
  );
  const [latest] = mine;
  if (latest?.bidderCode === placed.bidderCode && latest.seq < placed.seq) {
    const id = bidId(auctionId, placed.seq);
    mine.unshift({ ...latest, ...placed, id, state: 'active' });
  }

  return withMyBids(
    {
      ...auction,
      bidCount: auction.bidCount + 1,
      highBidTHB: book.highBidTHB,
      coveredT: kgToTonnes(book.coveredKg),
      proceedsTHB: satangToBaht(book.proceedsSatang),
      ladder: [placed, ...auction.ladder].slice(0, LADDER_LENGTH).map(refill),
      book: book.fills().map(({ bid }) => refill(bid.shown)),
    },
    mine.map(refill),
  );
}

function withEvent(auction: AuctionDetail, event: AuctionEvent): AuctionDetail {
  const next = { ...auction, seq: event.payload.seq };
  switch (event.name) {
    case 'bid:new':
      return withBid(next, event.payload);
    case 'auction:extended': {
      const { endsAt, extensions } = event.payload;
      return { ...next, ...endingAt(endsAt), extensions };
    }
    case 'auction:closed': {
      const { result } = event.payload;
      return withMyBids({ ...next, status: 'closed', result }, next.myBids);
    }
    case 'auction:changed':
      // It does not say what changed, so nothing after it can be applied either.
      return auction;
  }
}

interface FollowedAuction {
  auction: AuctionDetail;
  /** Fetch the auction again: an event was missed or held too little, or the reader has new orders. */
  stale: boolean;
}

/** Brings a fetched auction up to date with its room's events, dropping those that it has. */
export function applyAuctionEvents(
  fetched: AuctionDetail,
  events: readonly AuctionEvent[],
): FollowedAuction {
  const own = events.filter(({ payload }) => payload.auctionId === fetched.id);
  const auction = own.reduce(
    (current, event) =>
      event.payload.seq === current.seq + 1
        ? withEvent(current, event)
        : current,
    fetched,
  );
  const isBehind = own.some(({ payload }) => payload.seq > auction.seq);
  const lacksOrders =
    auction.status === 'closed' &&
    auction.myBids.some(bid => bid.filledT > 0 && bid.orderId === null);
  return { auction, stale: isBehind || lacksOrders };
}

/**
 * Takes in the answer to the reader's first bid, whose event may come before or after it.
 * From then on their bids are known by their code.
 */
export function withMyBid(auction: AuctionDetail, bid: Bid): AuctionDetail {
  if (auction.myBids.length > 0) return auction;
  const winning =
    bid.seq > auction.seq
      ? bid
      : auction.book.find(({ seq }) => seq === bid.seq);
  return withMyBids({ ...auction, myBidderCode: bid.bidderCode }, [
    { ...bid, filledT: winning?.filledT ?? 0 },
  ]);
}

/** A list row with a quote applied, if the quote is for it and is newer. */
export const applyQuote = <Row extends Auction>(
  row: Row,
  { auctionId, ...quote }: Quote,
): Row =>
  auctionId === row.id && quote.seq > row.seq
    ? { ...row, ...quote, ...endingAt(quote.endsAt) }
    : row;
