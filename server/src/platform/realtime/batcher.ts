import type { AuctionEvent } from '@kwian/core/contract/events';
import { KeyedThrottle } from './keyedThrottle';
import { batchedRoom } from './rooms';
import { emitThrough, type Outlet } from './sockets';

const INTERVAL_MS = 10;

/** Sends auctions' events through one outlet, to the watchers who take them in batches. */
export class Batcher {
  private readonly bursts = new KeyedThrottle<AuctionEvent>(
    INTERVAL_MS,
    (room, events) => this.send(room, events),
  );

  constructor(private readonly outlet: Outlet) {}

  add(event: AuctionEvent): void {
    const room = batchedRoom(event.payload.auctionId);
    if (!this.outlet.reaches(room)) return;
    for (const part of this.outlet.partsOf(room)) this.bursts.add(part, event);
  }

  flush(): void {
    this.bursts.flushAll();
  }

  private send(room: string, events: AuctionEvent[]): void {
    const [{ name, payload }] = events as [AuctionEvent];
    const { auctionId } = payload;
    if (events.length === 1) emitThrough(this.outlet, room, name, payload);
    else emitThrough(this.outlet, room, 'auction:batch', { auctionId, events });
  }
}
