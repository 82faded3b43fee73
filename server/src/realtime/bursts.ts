/**
 * Sends what one turn adds under a key at once, and whatever follows within `restMs` of
 * that as one burst. The rest starts after the sending, so a big room cannot starve bids.
 */
export class Bursts<Item> {
  private readonly waiting = new Map<string, Item[]>();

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
      queueMicrotask(() => this.flush(key));
    }
  }

  flushAll(): void {
    for (const key of this.waiting.keys()) this.flush(key);
  }

  private flush(key: string): void {
    const items = this.waiting.get(key)?.splice(0);
    if (items?.length) {
      this.send(key, items);
      setTimeout(() => this.flush(key), this.restMs).unref();
    } else {
      this.waiting.delete(key);
    }
  }
}
