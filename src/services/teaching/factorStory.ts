import { splitCount } from '../numbers/factorTree';
import { isPrime } from '../numbers/primes';

export type FactorMethod = 'tree' | 'ladder';

/** A step for each split or rung, and one more in which equal primes gather into their powers. */
export function storyLength(n: number, method: FactorMethod): number {
  if (isPrime(n)) return 0;
  return splitCount(n) + (method === 'tree' ? 1 : 2);
}

/** How many of n's primes are in view. The last split frees two. */
export function primesFound(n: number, step: number): number {
  const splits = splitCount(n);
  return step >= splits ? splits + 1 : step;
}
