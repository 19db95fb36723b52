import { factorTree, splitsOf } from '../numbers/factorTree';
import { divisionsOf, ladderOf } from '../numbers/ladder';
import { FACTORABLE_RULE } from '../numbers/parse';
import { isPrime, isPrimeBySight, primeFactors } from '../numbers/primes';
import { type FactorMethod, storyLength } from '../teaching/factorStory';
import type { Playback } from '../teaching/playback';
import { explainKind, explainSplit, primeEvidence, writeDivision, writePowers } from './factorText';

function ending(n: number, method: FactorMethod): string {
  const last = Math.max(...primeFactors(n));
  const stop = method === 'tree' ? 'Only primes are left.' : 'We stop at 1.';
  return `${isPrimeBySight(last) ? stop : primeEvidence(last)} The prime factorization of ${n} is ${writePowers(n)}.`;
}

export const INVITATION = 'Now\u00a0you\u00a0try!';

/** Steps that play pass too quickly to be read, so they share one line. */
export function storyLine(n: number, method: FactorMethod, { step, playing }: Playback): string {
  if (isPrime(n)) return explainKind(n);
  if (step === storyLength(n, method)) return ending(n, method);
  if (playing || step === 0) {
    return method === 'tree'
      ? `We split ${n} into factors, until only primes are left.`
      : `We divide ${n} by primes until we get to 1.`;
  }
  return method === 'tree'
    ? explainSplit(splitsOf(factorTree(n))[step - 1])
    : explainSplit(divisionsOf(ladderOf([n]))[step - 1], writeDivision);
}

export const NOT_SPLITTABLE = `Only ${FACTORABLE_RULE} can be split here. Go back and pick one.`;
