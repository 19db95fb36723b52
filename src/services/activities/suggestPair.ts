import { gcf } from '../numbers/ladder';
import { isSamePair, type NumberPair } from '../numbers/numberPair';
import { type Random, sample } from '../numbers/random';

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
    const a = sample(allowed, random);
    const b = sample(allowed, random);
    if (isGoodPractice(a, b) && !isSamePair([a, b], current)) return [a, b];
  }
}
