import { factorTree, openSplits, splitCount } from '../numbers/factorTree';
import { closingLine, explainSplit, speakFactorization } from './factorText';

export interface FactorMoment {
  /** How many of n's primes are in view; the ladder has a rung for each. */
  primesFound: number;
  message: string;
  /** What the picture shows at the end, for a child who cannot see it. */
  unseen?: string;
}

/** Where the factorization of n stands after `step` splits. The last split frees two primes. */
export function factorMoment(n: number, step: number): FactorMoment {
  const latest = openSplits(factorTree(n, step)).at(-1);
  if (step === splitCount(n)) {
    return {
      primesFound: step + 1,
      message: closingLine(n),
      unseen: latest && `${explainSplit(latest)} ${speakFactorization(n)}.`,
    };
  }
  return {
    primesFound: step,
    message: latest ? explainSplit(latest) : `What is the smallest prime that goes into ${n}?`,
  };
}
