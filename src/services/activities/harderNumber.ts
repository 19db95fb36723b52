import { COMPOSITES, primeFactors } from '../numbers/primes';

/** A number is harder for being larger, and for taking more splits. */
const difficulty = (n: number): number => n * primeFactors(n).length;

const NOTICEABLY = 1.1;

/** Nothing takes more work than 96, so after it comes the composite that looks most like a prime. */
const TRICKIEST = 91;

/** The easiest composite that is noticeably harder than n. */
export function harderNumber(n: number): number {
  const harder = COMPOSITES.filter((other) => difficulty(other) >= NOTICEABLY * difficulty(n));
  return harder.sort((a, b) => difficulty(a) - difficulty(b))[0] ?? TRICKIEST;
}
