import { runInTimeSlices } from '../timeSlices';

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
      this.markDue(key);
    }
  }

  flushAll(): void {
    for (const key of this.pendingItems.keys()) this.flushKey(key);
  }

  private readonly sendNextKey = (): boolean => {
    const key = this.dueKeys.shift();
    if (key !== undefined) this.flushKey(key);
    return this.dueKeys.length > 0;
  };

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
    this.dueKeys.push(key);
    runInTimeSlices(this.sendNextKey);
  }
}
