import { z } from 'zod';
import type { Auction, AuctionResult } from './auctions/auctions';
import type { PublicBid } from './auctions/bids';
import { id } from './common/fields';
import type { RefusalBody } from './common/refusal';
import type { Area } from './common/route';
import type { Notification } from './services/notifications';

interface Sequenced {
  auctionId: string;
  /** Counts the auction's events, so that a client can drop repeats and notice a gap. */
  seq: number;
}

/** The events of an auction's room. None holds a user id or a name. */
export interface AuctionEvents {
  /** `replacesSeq` is the `seq` of the bid that this one raises. */
  'bid:new': Sequenced & PublicBid & { replacesSeq: number | null };
  'auction:extended': Sequenced & { endsAt: string; extensions: number };
  'auction:closed': Sequenced & { result: AuctionResult };
  /** Opened, edited, cancelled, or bids withdrawn: fetch the auction again. */
  'auction:changed': Sequenced;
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
    | 'highBidTHB'
    | 'coveredT'
    | 'bidCount'
    | 'proceedsTHB'
    | 'result'
  >;

export interface StaleData {
  /** Cached answers from these areas are stale. */
  areas: Area[];
  /** For an area listed here, only its lists and the resources with these ids are. */
  ids?: Partial<Record<Area, string[]>>;
}

/** The events of a user's own room. */
export interface UserEvents {
  'notification:new': Notification;
  'data:changed': StaleData;
}

/** Every event that the server sends, with its payload. */
export interface ServerEvents extends AuctionEvents, UserEvents {
  /** A burst of one auction's events, in order, for a client that joined with `batched`. */
  'auction:batch': { auctionId: string; events: AuctionEvent[] };
  'market:quotes': Quote[];
}

export const auctionRoomSchema = z.object({
  auctionId: id,
  batched: z.boolean().optional(),
});
export type AuctionRoom = z.output<typeof auctionRoomSchema>;

export type Acknowledgement = { ok: true } | ({ ok: false } & RefusalBody);
type Acknowledge = (answer: Acknowledgement) => void;

/** The two maps that Socket.IO's `Server` and `Socket` types take. */
export type ServerToClientEvents = {
  [Name in keyof ServerEvents]: (payload: ServerEvents[Name]) => void;
};

export interface ClientToServerEvents {
  'auction:join': (room: AuctionRoom, acknowledge: Acknowledge) => void;
  'auction:leave': (room: AuctionRoom, acknowledge: Acknowledge) => void;
  'market:join': (acknowledge: Acknowledge) => void;
  'market:leave': (acknowledge: Acknowledge) => void;
}
