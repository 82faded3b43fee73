import type {
  AuctionEvent,
  AuctionEventName,
  AuctionEvents,
  Quote,
  ServerEvents,
  UserEvents,
} from '@kwian/core/contract/events';
import type { Area } from '@kwian/core/contract/route';
import type { Store } from '../store/store';
import { Batcher } from './batcher';
import { Bursts } from './bursts';
import {
  auctionRoom,
  audienceRoom,
  MARKET_ROOM,
  sessionRoom,
  type Audience,
} from './rooms';
import { emitThrough, type Outlet } from './sockets';

const CHANGES_REST_MS = 250;
const QUOTES_REST_MS = 500;

type PendingQuote = [auctionId: string, getQuote: () => Quote];

/** Tells sockets what happened. Every method waits for the open transaction to commit. */
export class Publisher {
  private readonly batchers: readonly Batcher[];

  private readonly changes = new Bursts<Area[]>(
    CHANGES_REST_MS,
    (room, areas) =>
      this.emit(room, 'data:changed', { areas: [...new Set(areas.flat())] }),
  );

  private readonly quotes = new Bursts<PendingQuote>(
    QUOTES_REST_MS,
    (room, pendingQuotes) => {
      const latestByAuction = new Map(pendingQuotes);
      const quotes = [...latestByAuction.values()].map(getQuote => getQuote());
      this.emit(room, 'market:quotes', quotes);
    },
  );

  constructor(
    private readonly store: Store,
    private readonly outlets: readonly Outlet[],
  ) {
    this.batchers = outlets.map(outlet => new Batcher(outlet));
  }

  toAuction<Name extends AuctionEventName>(
    name: Name,
    payload: AuctionEvents[Name],
  ): void {
    const { auctionId } = payload;
    const event = { name, payload } as AuctionEvent;
    this.store.afterCommit(() => {
      this.emit(auctionRoom(auctionId), event.name, event.payload);
      for (const batcher of this.batchers) batcher.add(event);
    });
  }

  toUser<Name extends keyof UserEvents>(
    userId: string,
    name: Name,
    payload: ServerEvents[Name],
  ): void {
    this.store.afterCommit(() =>
      this.emit(audienceRoom({ userId }), name, payload),
    );
  }

  /** Tells `audience` that what it has fetched from `areas` is out of date. */
  changed(audience: Audience, ...areas: Area[]): void {
    const room = audienceRoom(audience);
    this.store.afterCommit(() => {
      if (this.isHeard(room)) this.changes.add(room, areas);
    });
  }

  /** Calls `getQuote` only if no later quote of the auction supersedes it. */
  publishQuote(auctionId: string, getQuote: () => Quote): void {
    this.store.afterCommit(() => {
      if (!this.isHeard(MARKET_ROOM)) return;
      this.quotes.add(MARKET_ROOM, [auctionId, getQuote]);
    });
  }

  /** Ends a session's sockets, on every gateway too. */
  disconnect(sessionId: string): void {
    const room = sessionRoom(sessionId);
    this.store.afterCommit(() => {
      for (const outlet of this.outlets) {
        if (outlet.reaches(room))
          outlet.sockets.in(room).disconnectSockets(true);
      }
    });
  }

  /** Sends whatever is still held back. */
  flush(): void {
    for (const batcher of this.batchers) batcher.flush();
    this.changes.flushAll();
    this.quotes.flushAll();
  }

  private isHeard(room: string): boolean {
    return this.outlets.some(outlet => outlet.reaches(room));
  }

  private emit<Name extends keyof ServerEvents>(
    room: string,
    name: Name,
    payload: ServerEvents[Name],
  ): void {
    for (const outlet of this.outlets) emitThrough(outlet, room, name, payload);
  }
}
