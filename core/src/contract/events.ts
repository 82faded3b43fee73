import { z } from 'zod';
import type {
  Auction,
  AuctionDetail,
  AuctionResult,
} from './auctions/auctions';
import type { BidTotals, PublicBid } from './auctions/bids';
import type { Incident } from './auctions/incidents';
import { id } from './common/fields';
import type { RefusalBody } from './common/refusal';
import type { Area } from './common/route';
import type { Notification } from './services/notifications';

interface Sequenced {
  auctionId: string;
  /** Counts the auction's events, so that a client can drop repeats and notice a gap. */
  seq: number;
}

export type AuctionUpdate = Pick<Auction, 'status' | 'endsAt' | 'heldAt'> & {
  incident?: Incident;
};

/** The events of an auction's room. None holds a user id or a name. */
export interface AuctionEvents {
  /** `replacesSeq` is the `seq` of the bid that this one raises. */
  'bid:new': Sequenced & PublicBid & { replacesSeq: number | null };
  'auction:extended': Sequenced & { endsAt: string; extensions: number };
  'auction:closed': Sequenced & { result: AuctionResult };
  /** Anything else. Fetch the auction again, unless `update` says all that changed. */
  'auction:changed': Sequenced & { update?: AuctionUpdate };
}
export type AuctionEventName = keyof AuctionEvents;

export type AuctionEvent = {
  [Name in AuctionEventName]: { name: Name; payload: AuctionEvents[Name] };
}[AuctionEventName];

/** The part of a list row that moves. */
export type Quote = Sequenced &
  Pick<
    Auction,
    | 'status'
    | 'endsAt'
    | 'extensions'
    | 'heldAt'
    | 'highBidTHB'
    | 'lowestWinningTHB'
    | 'coveredT'
    | 'bidCount'
    | 'proceedsTHB'
    | 'result'
  >;

/** What a bid changes in a list row, in a seventh of a quote's bytes. */
export type PriceUpdate = [
  lotNumber: number,
  seq: number,
  bidCount: number,
  highBidTHB: number | null,
  lowestWinningTHB: number | null,
  coveredT: number,
  proceedsTHB: number,
];

/** A buyer's own part in one auction. */
export interface PositionUpdate extends Pick<
  AuctionDetail,
  'myPosition' | 'myAutoBid' | 'myBidderCode'
> {
  /** The auction as it stands with this position. */
  quote: Quote;
}

export interface StaleData {
  /** Cached answers from these areas are stale. */
  areas: Area[];
  /** For an area listed here, only its lists and the resources with these ids are. */
  ids?: Partial<Record<Area, string[]>>;
}

/** The events of a user's own room. */
export interface UserEvents {
  'notification:new': Notification;
  'notifications:unread': { count: number };
  /** The auctions in which the buyer's part changed, and their new totals. */
  'position:changed': { positions: PositionUpdate[]; totals: BidTotals };
  'data:changed': StaleData;
}

/** Every event that the server sends, with its payload. */
export interface ServerEvents extends AuctionEvents, UserEvents {
  /** A burst of one auction's events, in order, for a client that joined with `batched`. */
  'auction:batch': { auctionId: string; events: AuctionEvent[] };
  /** A bid's quote goes to the market room; that of a close or an incident to every socket. */
  'market:quotes': Quote[];
  /** In place of a bid's quote, for a client that joined the market with `compact`. */
  'market:prices': PriceUpdate[];
  /** Lots that were published, edited, opened or cancelled, with `myPosition` and `myAutoBid` null. */
  'market:auctions': Auction[];
}

export const marketRoomSchema = z.object({ compact: z.boolean() });

export const auctionRoomSchema = z.object({
  auctionId: id,
  batched: z.boolean().optional(),
});
export type AuctionRoom = z.output<typeof auctionRoomSchema>;

/** `seq` answers a batched `auction:join`: the socket gets every later event. */
export type Acknowledgement =
  { ok: true; seq?: number } | ({ ok: false } & RefusalBody);
type Acknowledge = (answer: Acknowledgement) => void;

/** The two maps that Socket.IO's `Server` and `Socket` types take. */
export type ServerToClientEvents = {
  [Name in keyof ServerEvents]: (payload: ServerEvents[Name]) => void;
};

export interface ClientToServerEvents {
  'auction:join': (room: AuctionRoom, acknowledge: Acknowledge) => void;
  'auction:leave': (room: AuctionRoom, acknowledge: Acknowledge) => void;
  'market:join': (
    room: z.output<typeof marketRoomSchema>,
    acknowledge: Acknowledge,
  ) => void;
  'market:leave': (acknowledge: Acknowledge) => void;
}
