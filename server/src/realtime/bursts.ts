// A longer slice delays incoming bids; a shorter one spends more of the core on commits.
const TIME_SLICE_MS = 2;

/**
 * Sends what one turn adds under a key at once, and whatever follows within `restMs` of
 * that as one burst. Keys that are due together take turns, with bids served in between.
 */
export class Bursts<Item> {
  private readonly waiting = new Map<string, Item[]>();
  private readonly due: string[] = [];

  constructor(
    private readonly restMs: number,
    private readonly send: (key: string, items: Item[]) => void,
  ) {}

  add(key: string, item: Item): void {
    const items = this.waiting.get(key);
    if (items) {
      items.push(item);
    } else {
      this.waiting.set(key, [item]);
      if (this.due.push(key) === 1) queueMicrotask(() => this.sendDue());
    }
  }

  flushAll(): void {
    for (const key of this.waiting.keys()) this.flush(key);
  }

  private sendDue(): void {
    const deadlineMs = performance.now() + TIME_SLICE_MS;
    for (let key = this.due.shift(); key; key = this.due.shift()) {
      this.flush(key);
      if (performance.now() >= deadlineMs) break;
    }
    if (this.due.length > 0) setImmediate(() => this.sendDue());
  }

  private flush(key: string): void {
    const items = this.waiting.get(key)?.splice(0);
    if (items?.length) {
      this.send(key, items);
      setTimeout(() => this.endRest(key), this.restMs).unref();
    } else {
      this.waiting.delete(key);
    }
  }

  private endRest(key: string): void {
    if (this.due.push(key) === 1) setImmediate(() => this.sendDue());
  }
}
