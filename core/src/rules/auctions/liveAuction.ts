import type { AuctionDetail } from '../../contract/auctions/auctions';
import {
  LADDER_LENGTH,
  MAX_BOOK_LENGTH,
  MAX_OWN_BIDS,
  type Bid,
  type FilledBid,
  type PublicBid,
} from '../../contract/auctions/bids';
import { MAX_LISTED_INCIDENTS } from '../../contract/auctions/incidents';
import type {
  AuctionEvent,
  AuctionEvents,
  AuctionUpdate,
  PositionUpdate,
} from '../../contract/events';
import { kgToTonnes, satangToBaht, tonnesToKg } from '../common/money';
import { byRank, type Fill, type RankedBid } from './allocation';
import { toEnding } from './auctionLists';
import { Book } from './book';
import { bidId, isStanding, standingState, toPosition } from './ownBids';

export const toRanked = ({ seq, priceTHB, qtyT }: PublicBid): RankedBid => ({
  seq,
  priceTHB,
  qtyKg: tonnesToKg(qtyT),
});

const toFill = (bid: FilledBid): Fill => ({
  bid: toRanked(bid),
  filledKg: tonnesToKg(bid.filledT),
});

/** The winning kilograms that `book` omits for its length. */
const getOmittedKg = ({ book, coveredT }: AuctionDetail): number =>
  book.length < MAX_BOOK_LENGTH
    ? 0
    : book.reduce(
        (kg, bid) => kg - tonnesToKg(bid.filledT),
        tonnesToKg(coveredT),
      );

/** Any omitted winners count as one bid at the lowest winning price. */
export function toBook(auction: AuctionDetail): Book {
  const bids = auction.book.map(toRanked);
  const qtyKg = getOmittedKg(auction);
  if (qtyKg > 0)
    bids.push({
      seq: Number.MAX_SAFE_INTEGER,
      priceTHB: auction.lowestWinningTHB ?? 0,
      qtyKg,
    });
  return new Book(tonnesToKg(auction.volumeT), bids);
}

/** As the server lists them: the latest bids, and the best standing ones. */
function limitOwnBids(newestFirst: Bid[]): Bid[] {
  const best = newestFirst
    .filter(isStanding)
    .sort(byRank)
    .slice(0, MAX_OWN_BIDS);
  return newestFirst.filter(
    (bid, index) => index < MAX_OWN_BIDS || best.includes(bid),
  );
}

/** Derives the states of the reader's bids, and their position, from the bids' fills. */
function withMyBids(auction: AuctionDetail, bids: Bid[]): AuctionDetail {
  // `bids` is bounded, so the book may hold further winners of the reader's.
  const unlisted = auction.book.filter(
    ({ bidderCode, seq }) =>
      bidderCode === auction.myBidderCode && bids.every(bid => bid.seq !== seq),
  );
  const standing = [...bids.filter(isStanding), ...unlisted].map(toFill);
  return {
    ...auction,
    myBids: bids.map(bid =>
      isStanding(bid)
        ? { ...bid, state: standingState(auction.status, toFill(bid)) }
        : bid,
    ),
    myPosition:
      standing.length > 0
        ? toPosition(standing, tonnesToKg(auction.volumeT))
        : null,
  };
}

function withBid(
  auction: AuctionDetail,
  { auctionId, replacesSeq, ...announced }: AuctionEvents['bid:new'],
): AuctionDetail {
  const placed = { ...announced, filledT: announced.qtyT };
  const raised = auction.book.find(bid => bid.seq === replacesSeq);
  const book = toBook(auction).replaceBids(raised ? [toRanked(raised)] : [], [
    toRanked(placed),
  ]);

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
    mine.unshift({
      ...placed,
      id,
      auctionId,
      buyerId: latest.buyerId,
      state: 'active',
      orderId: null,
    });
  }

  return withMyBids(
    {
      ...auction,
      bidCount: auction.bidCount + 1,
      highBidTHB: book.highBidTHB,
      lowestWinningTHB: book.margin?.priceTHB ?? null,
      coveredT: kgToTonnes(book.coveredKg),
      proceedsTHB: satangToBaht(book.proceedsSatang),
      ladder: [placed, ...auction.ladder].slice(0, LADDER_LENGTH).map(refill),
      book: [placed, ...auction.book]
        .map(refill)
        .filter(bid => bid.filledT > 0)
        .sort(byRank),
    },
    limitOwnBids(mine).map(refill),
  );
}

/** False if the outcome depends on bids that the copy lacks: omitted winners, or outbid ones. */
function canFoldBid(
  auction: AuctionDetail,
  { replacesSeq, qtyT }: AuctionEvents['bid:new'],
): boolean {
  const freesTonnes = auction.book.some(
    bid => bid.seq === replacesSeq && bid.filledT > qtyT,
  );
  return !freesTonnes && getOmittedKg(auction) === 0;
}

function applyUpdate(
  auction: AuctionDetail,
  { incident, ...timing }: AuctionUpdate,
): AuctionDetail {
  const incidents = incident
    ? [...auction.incidents, incident]
    : auction.incidents;
  return {
    ...auction,
    ...timing,
    ...toEnding(timing.endsAt),
    incidents: incidents.slice(-MAX_LISTED_INCIDENTS),
  };
}

/** Returns `auction` itself for an event that cannot be applied, which also stops the later ones. */
function withEvent(auction: AuctionDetail, event: AuctionEvent): AuctionDetail {
  const next = { ...auction, seq: event.payload.seq };
  switch (event.name) {
    case 'bid:new':
      return canFoldBid(auction, event.payload)
        ? withBid(next, event.payload)
        : auction;
    case 'auction:extended': {
      const { endsAt, extensions } = event.payload;
      return { ...next, ...toEnding(endsAt), extensions };
    }
    case 'auction:closed': {
      const { result } = event.payload;
      return withMyBids({ ...next, status: 'closed', result }, next.myBids);
    }
    case 'auction:changed': {
      const { update } = event.payload;
      return update ? applyUpdate(next, update) : auction;
    }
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

/** Takes in the reader's automatic bid, and the bidder code that its first bid gave them. */
export function applyOwnUpdate(
  auction: AuctionDetail,
  { myAutoBid, myBidderCode }: PositionUpdate,
  buyerId: string,
): AuctionDetail {
  return adoptOwnBids({ ...auction, myAutoBid, myBidderCode }, buyerId);
}

/** Fills an empty `myBids` from the ladder. Until a manual bid, each of them raised the one before. */
export function adoptOwnBids(
  auction: AuctionDetail,
  buyerId: string,
): AuctionDetail {
  if (auction.myBids.length > 0) return auction;
  const isOwn = (bid: FilledBid): boolean =>
    bid.bidderCode === auction.myBidderCode;
  const inLadder = auction.ladder.filter(isOwn);
  const ownBids = (
    inLadder.length > 0 ? inLadder : auction.book.filter(isOwn)
  ).map<Bid>((bid, index) => ({
    ...bid,
    id: bidId(auction.id, bid.seq),
    auctionId: auction.id,
    buyerId,
    state: index === 0 || bid.filledT > 0 ? 'active' : 'replaced',
    orderId: null,
  }));
  return ownBids.length > 0 ? withMyBids(auction, ownBids) : auction;
}
