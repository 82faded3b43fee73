import type {
  Auction,
  AuctionPage,
  AuctionQuery,
  AuctionStatus,
} from '../../contract/auctions/auctions';
import type { PositionUpdate, PriceUpdate, Quote } from '../../contract/events';
import { bangkokDay, bangkokDayStartMs, toIso } from '../../format/time';
import { DAY_MS } from '../../limits';
import { deliveryDeadlineMs } from '../orders/orderStates';
import { isFinished } from './auctionTime';

export type ListFilter = Pick<
  AuctionQuery,
  'status' | 'commodity' | 'symbolId' | 'mine' | 'closedToday'
> &
  Pick<AuctionPage, 'followedSymbolIds'>;

/** A list's groups, in order. */
export function getListedStatuses({
  status,
  mine,
}: ListFilter): AuctionStatus[] {
  if (status) return [status];
  return mine
    ? ['live', 'scheduled', 'closed', 'cancelled']
    : ['live', 'scheduled', 'closed'];
}

/** Where `closedToday` cuts off. A buyer's own lots stay through the next day. */
export const getEndedSinceMs = ({ mine }: ListFilter, nowMs: number): number =>
  bangkokDayStartMs(bangkokDay(mine ? nowMs - DAY_MS : nowMs));

/** The conditions of `GET /auctions` that a row shows; `mine` and a search are not among them. */
export function matchesFilter(auction: Auction, filter: ListFilter): boolean {
  const { commodity, symbolId, followedSymbolIds } = filter;
  return (
    getListedStatuses(filter).includes(auction.status) &&
    (!commodity || commodity === auction.symbol.commodity) &&
    (!symbolId || symbolId === auction.symbolId) &&
    (!followedSymbolIds || followedSymbolIds.includes(auction.symbolId))
  );
}

const GROUP_INDEX: Record<AuctionStatus, number> = {
  live: 0,
  scheduled: 1,
  closed: 2,
  cancelled: 3,
};

const getSortKey = ({ status, startsAt, endsAt, id }: Auction): string =>
  (status === 'scheduled' ? startsAt : endsAt) + id;

/** The order of `GET /auctions`. */
export function compareListed(a: Auction, b: Auction): number {
  if (a.status !== b.status)
    return GROUP_INDEX[a.status] - GROUP_INDEX[b.status];
  const [keyA, keyB] = [getSortKey(a), getSortKey(b)];
  const ascending = Number(keyA > keyB) - Number(keyA < keyB);
  return isFinished(a.status) ? -ascending : ascending;
}

export const toEnding = (
  endsAt: string,
): Pick<Auction, 'endsAt' | 'deliverBy'> => ({
  endsAt,
  deliverBy: toIso(deliveryDeadlineMs(Date.parse(endsAt))),
});

const pickPrices = ({
  seq,
  bidCount,
  highBidTHB,
  lowestWinningTHB,
  coveredT,
  proceedsTHB,
}: Auction): Partial<Auction> => ({
  seq,
  bidCount,
  highBidTHB,
  lowestWinningTHB,
  coveredT,
  proceedsTHB,
});

const getProgress = ({ status }: Pick<Auction, 'status'>): number =>
  isFinished(status) ? 2 : Number(status === 'live');

/** Prices are throttled apart and can overtake an opening or a later end, which still applies. */
function mergeRows<Row extends Auction>(row: Row, pushed: Row): Row {
  if (pushed.seq >= row.seq) return pushed;
  const isAhead =
    getProgress(pushed) > getProgress(row) ||
    (pushed.status === 'live' &&
      row.status === 'live' &&
      pushed.endsAt > row.endsAt);
  return isAhead ? { ...pushed, ...pickPrices(row) } : row;
}

export const applyQuote = <Row extends Auction>(
  row: Row,
  { auctionId, ...quote }: Quote,
): Row =>
  auctionId === row.id
    ? mergeRows(row, { ...row, ...quote, ...toEnding(quote.endsAt) })
    : row;

/** A pushed row is the same for every reader, so the reader's own fields are kept. */
export const applyListing = (
  row: Auction | undefined,
  listing: Auction,
): Auction =>
  row
    ? mergeRows(row, {
        ...listing,
        myPosition: row.myPosition,
        myAutoBid: row.myAutoBid,
      })
    : listing;

export const applyPosition = (
  row: Auction,
  { quote, myPosition, myAutoBid }: PositionUpdate,
): Auction => ({
  ...applyQuote(row, quote),
  myPosition,
  myAutoBid,
});

export function applyPrices(row: Auction, update: PriceUpdate): Auction {
  const [, seq, bidCount, highBidTHB, lowestWinningTHB, coveredT, proceedsTHB] =
    update;
  return seq > row.seq
    ? {
        ...row,
        seq,
        bidCount,
        highBidTHB,
        lowestWinningTHB,
        coveredT,
        proceedsTHB,
      }
    : row;
}
