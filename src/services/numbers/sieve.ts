import { COMPOSITES, PRIMES, primesToTry, smallestPrimeFactor } from './primes';
import { LARGEST } from './range';

/** 2, 3, 5 and 7 cross out their multiples, and then 11 finds that nothing is left for it. */
const SIEVE_PRIMES = PRIMES.slice(0, primesToTry(LARGEST).length + 1);

/** Each prime has two steps: it is kept, and then it crosses out. One more shows what is left. */
export const LAST_SIEVE_STEP = 2 * SIEVE_PRIMES.length + 1;

/** The primes that have crossed out their multiples by this step. */
export const primesSieved = (step: number): number[] => SIEVE_PRIMES.slice(0, Math.trunc(step / 2));

/** The step that crosses out each composite: the second of its smallest prime's two. */
const CROSSED_AT = new Map(
  COMPOSITES.map((n) => [n, 2 * (PRIMES.indexOf(smallestPrimeFactor(n)) + 1)])
);

export const isCrossedOut = (n: number, step: number): boolean =>
  step >= (CROSSED_AT.get(n) ?? Infinity);

export const crossedOut = (step: number): number[] =>
  COMPOSITES.filter((n) => isCrossedOut(n, step));

export const newlyCrossedOut = (step: number): number[] =>
  COMPOSITES.filter((n) => CROSSED_AT.get(n) === step);

export const keptPrimes = (step: number): readonly number[] =>
  step === LAST_SIEVE_STEP ? PRIMES : SIEVE_PRIMES.slice(0, Math.ceil(step / 2));
