/** Counts occurrences by key. */
export class Counter<Key = string> extends Map<Key, number> {
  constructor(keys: Iterable<Key> = []) {
    super();
    for (const key of keys) this.incrementCount(key);
  }

  getCount(key: Key): number {
    return this.get(key) ?? 0;
  }

  incrementCount(key: Key): void {
    this.set(key, this.getCount(key) + 1);
  }
}
