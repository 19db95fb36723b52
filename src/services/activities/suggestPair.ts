import { oneOf, type Random } from '../numbers/chance';
import { gcf } from '../numbers/ladder';

export type NumberPair = readonly [number, number];

/** What the pickers hold at first: short, and with a prime in each part of the diagram. */
export const FIRST_PAIR: NumberPair = [12, 18];

const LONGEST_ROW = 12;

/** Two different numbers that share a prime, with short rows of multiples. */
function isGoodPractice(a: number, b: number): boolean {
  const common = gcf(a, b);
  return a !== b && common > 1 && Math.max(a, b) / common <= LONGEST_ROW;
}

/** Draws from `allowed` until it has a good pair that is not the `current` one. */
export function suggestPair(
  allowed: readonly number[],
  current: NumberPair,
  random: Random
): NumberPair {
  for (;;) {
    const a = oneOf(allowed, random);
    const b = oneOf(allowed, random);
    if (isGoodPractice(a, b) && !(current.includes(a) && current.includes(b))) return [a, b];
  }
}
