import { createHash } from 'node:crypto';

/** Returns the next pseudo-random number in [min, max), by default [0, 1). */
export type Random = (min?: number, max?: number) => number;

const MODULUS = 2147483647;
const MULTIPLIER = 48271;

/** Creates a Lehmer generator; equal `seedParts` give equal sequences. */
export function createRandom(...seedParts: (string | number)[]): Random {
  const digest = createHash('sha256').update(seedParts.join('|')).digest();
  let state = (digest.readUInt32BE() % (MODULUS - 1)) + 1;
  return (min = 0, max = 1) => {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state / MODULUS) * (max - min);
  };
}

export function pickItem<Item>(
  random: Random,
  items: readonly [Item, ...Item[]],
): Item {
  return items[Math.floor(random(0, items.length))] ?? items[0];
}
