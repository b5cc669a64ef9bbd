import { createHash } from "node:crypto";

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** Returns a uniformly distributed number from `min` to `max`. */
export type GetRandom = (min: number, max: number) => number;

/** A Lehmer generator. The same `seed` always gives the same sequence. */
export function createSeededRandom(seed: string): GetRandom {
  const hash = createHash("sha256").update(seed).digest().readUInt32BE();
  let state = (hash % (MODULUS - 1)) + 1;
  return function getRandom(min, max) {
    state = (state * MULTIPLIER) % MODULUS;
    return min + ((max - min) * state) / MODULUS;
  };
}
