import { PRIMES, primesToTry } from './primes';
import { CHART_NUMBERS, LARGEST } from './range';

/** The primes whose multiples the sieve crosses out, one a step: 2, 3, 5 and 7. */
export const SIEVE_PRIMES: readonly number[] = primesToTry(LARGEST);

/** After the four primes comes one step that shows what is left. */
export const LAST_SIEVE_STEP = SIEVE_PRIMES.length + 1;

/** The prime that has crossed n out by this step, if one has. */
export function crossedOutBy(n: number, step: number): number | undefined {
  return SIEVE_PRIMES.slice(0, step).find((prime) => n > prime && n % prime === 0);
}

export const crossedOut = (step: number): number[] =>
  CHART_NUMBERS.filter((n) => crossedOutBy(n, step));

export const newlyCrossedOut = (step: number): number[] =>
  crossedOut(step).filter((n) => !crossedOutBy(n, step - 1));

export const keptPrimes = (step: number): readonly number[] =>
  step === LAST_SIEVE_STEP ? PRIMES : SIEVE_PRIMES.slice(0, step);
