import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

/** Returns a uniform value in [0, 1). */
export type Random = () => number;

export function createRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  return () => uniformFloat32(generator);
}

export function pickIndex(length: number, random: Random): number {
  return Math.floor(random() * length);
}

/** `items` must not be empty. */
export function pickItem<Item>(items: Item[], random: Random): Item {
  return items[pickIndex(items.length, random)]!;
}
