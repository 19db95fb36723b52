import { factorTree, splitCount, splitsOf } from '../numbers/factorTree';
import { divisionsOf, ladderOf } from '../numbers/ladder';
import { isPrime, primeFactors } from '../numbers/primes';
import {
  explainKind,
  explainSplit,
  isPrimeBySight,
  primeEvidence,
  writeDivision,
} from './factorText';
import type { Playback } from './playback';

export type FactorMethod = 'tree' | 'division';

/** A step for each split or rung, and one more in which equal primes gather into their powers. */
export function storyLength(n: number, method: FactorMethod): number {
  if (isPrime(n)) return 0;
  return splitCount(n) + (method === 'tree' ? 1 : 2);
}

/** How many of n's primes are in view. A tree's last split frees two. */
export function primesFound(n: number, method: FactorMethod, step: number): number {
  const splits = splitCount(n);
  return step >= splits + (method === 'tree' || splits === 0 ? 0 : 1) ? splits + 1 : step;
}

function ending(n: number, method: FactorMethod): string {
  const last = Math.max(...primeFactors(n));
  const stop =
    method === 'tree'
      ? 'Only primes are left, and primes cannot split.'
      : 'No prime goes into 1, so we stop.';
  if (isPrimeBySight(last)) return stop;
  return `${primeEvidence(last)} So ${last} is prime. ${method === 'tree' ? 'It cannot split.' : 'We stop at 1.'}`;
}

/** Steps that play pass too quickly to be read, so they share one line. */
export function storyLine(n: number, method: FactorMethod, { step, playing }: Playback): string {
  if (isPrime(n)) return explainKind(n);
  if (step === storyLength(n, method)) return ending(n, method);
  if (playing || step === 0) {
    return method === 'tree'
      ? `We split ${n} until only primes are left.`
      : `We divide ${n} by primes until we get to 1.`;
  }
  return method === 'tree'
    ? explainSplit(splitsOf(factorTree(n))[step - 1])
    : explainSplit(divisionsOf(ladderOf([n]))[step - 1], writeDivision);
}
