import { ladderOf, leftColumn } from './ladder';
import { primeFactors } from './primes';

export const REGIONS = ['left', 'shared', 'right'] as const;

export type Region = (typeof REGIONS)[number];

export type PrimesByRegion = Record<Region, number[]>;

/** Pairs off the primes of a and b. What the ladder takes out is shared; its foot is not. */
export function matchPrimes(a: number, b: number): PrimesByRegion {
  const ladder = ladderOf([a, b]);
  const [left, right] = ladder.foot.map(primeFactors);
  return { left, shared: leftColumn(ladder), right };
}
