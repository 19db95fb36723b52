import { factorTree, openSplits, splitCount } from '../numbers/factorTree';
import { closingLine, explainSplit, speakFactorization } from './factorText';

export interface FactorMoment {
  /** How many of n's primes are in view; the ladder has a rung for each. */
  primesFound: number;
  message: string;
  /** What the picture shows at the end, for a child who cannot see it. */
  unseen?: string;
}

/** Each split frees one prime, and the last frees two. */
export const primesFoundBy = (n: number, step: number): number =>
  step === splitCount(n) ? step + 1 : step;

/** Where the factorization of n stands after `step` splits. */
export function factorMoment(n: number, step: number): FactorMoment {
  const latest = openSplits(factorTree(n, step)).at(-1);
  const primesFound = primesFoundBy(n, step);
  if (step === splitCount(n)) {
    return {
      primesFound,
      message: closingLine(n),
      unseen: latest && `${explainSplit(latest)} ${speakFactorization(n)}.`,
    };
  }
  return {
    primesFound,
    message: latest ? explainSplit(latest) : `What is the smallest prime that goes into ${n}?`,
  };
}
