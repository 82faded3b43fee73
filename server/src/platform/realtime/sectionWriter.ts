import type { AuctionEvent, ServerEvents } from '@kwian/core/contract/events';
import { KeyedThrottle } from './keyedThrottle';
import { batchedRoom, SECTIONED_ROOMS } from './rooms';
import { emitThrough, type Outlet } from './sockets';

const BATCH_INTERVAL_MS = 10;

type Emit = (room: string) => void;

/** Writes to the large rooms of one outlet a section at a time, with bids served in between. */
export class SectionWriter {
  private readonly batches = new KeyedThrottle<AuctionEvent>(
    BATCH_INTERVAL_MS,
    (room, events) => this.sendBatch(room, events),
  );
  private readonly broadcasts = new KeyedThrottle<Emit>(0, (room, emits) =>
    emits.forEach(emit => emit(room)),
  );

  constructor(private readonly outlet: Outlet) {}

  /** For the watchers who take an auction's events in batches. */
  addAuctionEvent(event: AuctionEvent): void {
    const room = batchedRoom(event.payload.auctionId);
    if (!this.outlet.reaches(room)) return;
    for (const section of this.outlet.partsOf(room))
      this.batches.add(section, event);
  }

  broadcast<Name extends keyof ServerEvents>(
    room: string,
    name: Name,
    payload: ServerEvents[Name],
  ): void {
    if (!SECTIONED_ROOMS.includes(room))
      return emitThrough(this.outlet, room, name, payload);
    const emit: Emit = section =>
      emitThrough(this.outlet, section, name, payload);
    for (const section of this.outlet.partsOf(room))
      this.broadcasts.add(section, emit);
  }

  flush(): void {
    this.batches.flushAll();
    this.broadcasts.flushAll();
  }

  private sendBatch(room: string, events: AuctionEvent[]): void {
    const [{ name, payload }] = events as [AuctionEvent];
    const { auctionId } = payload;
    if (events.length === 1) emitThrough(this.outlet, room, name, payload);
    else emitThrough(this.outlet, room, 'auction:batch', { auctionId, events });
  }
}
