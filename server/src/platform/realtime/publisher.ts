import type {
  AuctionEvent,
  AuctionEventName,
  AuctionEvents,
  ServerEvents,
  UserEvents,
} from '@kwian/core/contract/events';
import {
  toStaleData,
  type DataChange,
} from '@kwian/core/rules/common/dataChanges';
import type { Logger } from 'pino';
import type { Store } from '../database/store';
import { KeyedThrottle } from './keyedThrottle';
import { auctionRoom, audienceRoom, sessionRoom } from './rooms';
import { SectionWriter } from './sectionWriter';
import type { Outlet } from './sockets';

const CHANGES_INTERVAL_MS = 250;
const LATEST_INTERVAL_MS = 500;

/** A resource whose latest state is still to be sent. */
interface PendingUpdate {
  readonly id: string;
  readonly send: (ids: string[]) => void;
}

/** Tells sockets what happened. Every method waits for the open transaction to commit. */
export class Publisher {
  private readonly writers: readonly SectionWriter[];
  private readonly changes = new KeyedThrottle<DataChange>(
    CHANGES_INTERVAL_MS,
    (room, changes) => this.emit(room, 'data:changed', toStaleData(changes)),
  );
  private readonly updates = new KeyedThrottle<PendingUpdate>(
    LATEST_INTERVAL_MS,
    (key, updates) => {
      try {
        updates.at(-1)?.send([...new Set(updates.map(({ id }) => id))]);
      } catch (error) {
        this.log.error(
          { err: error, key },
          'A committed change was not published',
        );
      }
    },
  );

  constructor(
    private readonly store: Store,
    private readonly outlets: readonly Outlet[],
    private readonly log: Logger,
  ) {
    this.writers = outlets.map(outlet => new SectionWriter(outlet));
  }

  toAuction<Name extends AuctionEventName>(
    name: Name,
    payload: AuctionEvents[Name],
  ): void {
    const { auctionId } = payload;
    const event = { name, payload } as AuctionEvent;
    this.store.afterCommit(() => {
      this.emit(auctionRoom(auctionId), event.name, event.payload);
      for (const writer of this.writers) writer.addAuctionEvent(event);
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
    if (!this.hasSubscribers(room)) return;
    this.store.afterCommit(() => this.changes.add(room, change));
  }

  /**
   * Sends a room the latest state of the resources that changed, at most once an interval.
   * `buildPayload` runs when the event is sent, and receives the ids that changed since the last.
   */
  publishLatest<Name extends keyof ServerEvents>(
    room: string,
    name: Name,
    id: string,
    buildPayload: (ids: string[]) => ServerEvents[Name],
  ): void {
    if (!this.hasSubscribers(room)) return;
    const send = (ids: string[]): void =>
      this.emit(room, name, buildPayload(ids));
    this.store.afterCommit(() =>
      this.updates.add(`${name} ${room}`, { id, send }),
    );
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
    this.changes.flushAll();
    this.updates.flushAll();
    for (const writer of this.writers) writer.flush();
  }

  private hasSubscribers(room: string): boolean {
    return this.outlets.some(outlet => outlet.reaches(room));
  }

  private emit<Name extends keyof ServerEvents>(
    room: string,
    name: Name,
    payload: ServerEvents[Name],
  ): void {
    for (const writer of this.writers) writer.broadcast(room, name, payload);
  }
}
