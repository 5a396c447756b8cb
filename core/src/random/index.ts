import alea from 'alea';

/** Returns a number in [0, 1). */
export type RandomSource = () => number;

/** Returns a repeatable pseudo-random sequence. It is not suitable for secrets. */
export function createRandomSource(seed: number): RandomSource {
  return alea(seed);
}
