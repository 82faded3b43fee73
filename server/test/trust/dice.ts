import { hash } from 'node:crypto';

/** Random choices that a seed repeats. */
export class Dice {
  private throws = 0;

  constructor(private readonly seed: number) {}

  /** A whole number, both ends included. */
  between(least: number, most: number): number {
    const bytes = hash('sha256', `${this.seed} ${++this.throws}`, 'buffer');
    return least + (bytes.readUIntBE(0, 6) % (most - least + 1));
  }

  oneIn(times: number): boolean {
    return this.between(1, times) === 1;
  }

  /** Undefined if there is nothing to pick from. */
  pick<Item>(items: readonly Item[]): Item {
    return items[this.between(0, Math.max(0, items.length - 1))];
  }
}
