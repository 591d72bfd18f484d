const COMPACTION_THRESHOLD = 1024;

/** A first-in, first-out list. `Array.shift` would copy every item on Hermes. */
export class Queue<Item> {
  private items: Item[] = [];
  private startIndex = 0;

  push(item: Item): void {
    this.items.push(item);
  }

  /** The oldest item. */
  peek(): Item | undefined {
    return this.items[this.startIndex];
  }

  /** Removes the oldest item of a non-empty queue. */
  drop(): void {
    this.startIndex++;
    if (this.startIndex === COMPACTION_THRESHOLD) {
      this.items = this.items.slice(this.startIndex);
      this.startIndex = 0;
    }
  }

  /** Up to `count` items, newest first. */
  getNewest(count: number): Item[] {
    const index = Math.max(this.startIndex, this.items.length - count);
    return this.items.slice(index).reverse();
  }
}
