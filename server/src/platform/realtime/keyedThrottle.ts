// A longer slice delays incoming bids; a shorter one spends more of the core on commits.
const TIME_SLICE_MS = 2;

/**
 * Sends a key's first items at once, and those added within `intervalMs` of a send as one
 * batch. Keys that are due together are sent in time slices, with I/O served in between.
 */
export class KeyedThrottle<Item> {
  private readonly pendingItems = new Map<string, Item[]>();
  private readonly dueKeys: string[] = [];

  constructor(
    private readonly intervalMs: number,
    private readonly send: (key: string, items: Item[]) => void,
  ) {}

  add(key: string, item: Item): void {
    const items = this.pendingItems.get(key);
    if (items) {
      items.push(item);
    } else {
      this.pendingItems.set(key, [item]);
      if (this.dueKeys.push(key) === 1)
        queueMicrotask(() => this.sendDueKeys());
    }
  }

  flushAll(): void {
    for (const key of this.pendingItems.keys()) this.flushKey(key);
  }

  private sendDueKeys(): void {
    const deadlineMs = performance.now() + TIME_SLICE_MS;
    for (let key = this.dueKeys.shift(); key; key = this.dueKeys.shift()) {
      this.flushKey(key);
      if (performance.now() >= deadlineMs) break;
    }
    if (this.dueKeys.length > 0) setImmediate(() => this.sendDueKeys());
  }

  private flushKey(key: string): void {
    const items = this.pendingItems.get(key)?.splice(0);
    if (items?.length) {
      this.send(key, items);
      setTimeout(() => this.markDue(key), this.intervalMs).unref();
    } else {
      this.pendingItems.delete(key);
    }
  }

  private markDue(key: string): void {
    if (this.dueKeys.push(key) === 1) setImmediate(() => this.sendDueKeys());
  }
}
