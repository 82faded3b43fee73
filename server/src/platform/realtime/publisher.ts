import type {
  AuctionEvent,
  AuctionEventName,
  AuctionEvents,
  Quote,
  ServerEvents,
  UserEvents,
} from '@kwian/core/contract/events';
import {
  mergeChanges,
  type DataChange,
} from '@kwian/core/rules/common/dataChanges';
import type { Store } from '../database/store';
import { Batcher } from './batcher';
import { KeyedThrottle } from './keyedThrottle';
import { auctionRoom, audienceRoom, MARKET_ROOM, sessionRoom } from './rooms';
import { emitThrough, type Outlet } from './sockets';

const CHANGES_INTERVAL_MS = 250;
const QUOTES_INTERVAL_MS = 500;

type PendingQuote = [auctionId: string, getQuote: () => Quote];

/** Tells sockets what happened. Every method waits for the open transaction to commit. */
export class Publisher {
  private readonly batchers: readonly Batcher[];

  private readonly changes = new KeyedThrottle<DataChange>(
    CHANGES_INTERVAL_MS,
    (room, changes) => this.emit(room, 'data:changed', mergeChanges(changes)),
  );

  private readonly quotes = new KeyedThrottle<PendingQuote>(
    QUOTES_INTERVAL_MS,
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

  /** Tells a room that cached data is stale. `trackChanges` calls it for every write. */
  publishChange(room: string, change: DataChange): void {
    this.store.afterCommit(() => {
      if (this.isHeard(room)) this.changes.add(room, change);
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
