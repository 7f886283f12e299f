import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export const MAX_SEED = 2 ** 31 - 1;

export class Random {
  private readonly generator;

  constructor(seed: number) {
    this.generator = xoroshiro128plus(seed);
    // The first outputs of nearby seeds are correlated.
    this.generator.jump();
  }

  /** Both ends included. */
  pickInteger(min: number, max: number): number {
    return uniformInt(this.generator, min, max);
  }

  pickBoolean(truePercent: number): boolean {
    return this.pickInteger(1, 100) <= truePercent;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    if (items.length === 0) throw new Error('items is empty.');
    return items[this.pickInteger(0, items.length - 1)] as Item;
  }

  shuffleItems<Item>(items: readonly Item[]): Item[] {
    return items
      .map((item) => ({ item, sortKey: this.pickInteger(0, MAX_SEED) }))
      .sort((first, second) => first.sortKey - second.sortKey)
      .map(({ item }) => item);
  }

  /** A separate generator keeps one task's choices independent of how tasks interleave. */
  createChild(): Random {
    return new Random(this.pickInteger(0, MAX_SEED));
  }
}
