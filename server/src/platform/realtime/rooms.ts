import type { Actor } from '../actor';

export type Audience =
  | { readonly userId: string }
  | { readonly cooperativeId: string }
  | 'admins'
  /** Buyers and admins, who see every cooperative's lots. */
  | 'traders'
  | 'everyone';

export const MARKET_ROOM = 'market';
export const COMPACT_MARKET_ROOM = 'market-compact';

export const auctionRoom = (auctionId: string): string =>
  `auction:${auctionId}`;

/** For the watchers of an auction who take a burst of events as one frame. */
export const batchedRoom = (auctionId: string): string =>
  `auction-batched:${auctionId}`;

export const SECTIONS = 16;

/** Rooms that may hold every socket. Like batched rooms, they have sections. */
export const SECTIONED_ROOMS = [
  MARKET_ROOM,
  COMPACT_MARKET_ROOM,
  'traders',
  'everyone',
];

/**
 * A large room is written to a section at a time. Writing to thousands of sockets in
 * one go would hold up every bid, and the last socket would get old news.
 */
export const sectionRoom = (room: string, section: number): string =>
  `${room}:${section}`;

export const sessionRoom = (sessionId: string): string =>
  `session:${sessionId}`;

export function audienceRoom(audience: Audience): string {
  if (typeof audience === 'string') return audience;
  return 'userId' in audience
    ? `user:${audience.userId}`
    : `cooperative:${audience.cooperativeId}`;
}

/** The rooms that a socket is in from the moment it connects. */
export function ownRooms(actor: Actor): string[] {
  const audiences: Audience[] = ['everyone', { userId: actor.userId }];
  if (actor.role !== 'seller') audiences.push('traders');
  if (actor.role === 'admin') audiences.push('admins');
  if (actor.role === 'seller') {
    audiences.push({ cooperativeId: actor.cooperativeId });
  }
  return [sessionRoom(actor.sessionId), ...audiences.map(audienceRoom)];
}
