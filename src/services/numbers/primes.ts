import { assertInRange, CHART_NUMBERS, countFrom } from './range';

export type NumberKind = 'prime' | 'composite' | 'neither';

export function smallestPrimeFactor(n: number): number {
  assertInRange(n, 2);
  for (let divisor = 2; divisor * divisor <= n; divisor++) {
    if (n % divisor === 0) return divisor;
  }
  return n;
}

export function kindOf(n: number): NumberKind {
  assertInRange(n);
  if (n === 1) return 'neither';
  return smallestPrimeFactor(n) === n ? 'prime' : 'composite';
}

export const isPrime = (n: number): boolean => kindOf(n) === 'prime';

export const isComposite = (n: number): boolean => kindOf(n) === 'composite';

/** A child knows the one-digit primes by sight, but has to test a larger one. */
export const isPrimeBySight = (n: number): boolean => n < 10 && isPrime(n);

export const endsLikeAPrime = (n: number): boolean => n % 2 !== 0 && n % 5 !== 0;

export const PRIMES: readonly number[] = CHART_NUMBERS.filter(isPrime);

export const COMPOSITES: readonly number[] = CHART_NUMBERS.filter(isComposite);

export const allComposite = (numbers: readonly number[]): boolean => numbers.every(isComposite);

/** If none of these primes goes into n, it is prime: a factor pair has one side up to √n. */
export const primesToTry = (n: number): number[] => PRIMES.filter((prime) => prime * prime <= n);

/** Smallest first, with repeats. 1 has none. */
export function primeFactors(n: number): number[] {
  if (kindOf(n) === 'neither') return [];
  const prime = smallestPrimeFactor(n);
  return [prime, ...primeFactors(n / prime)];
}

/** Every number that divides n, smallest first. */
export function factorsOf(n: number): number[] {
  assertInRange(n);
  return countFrom(1, n).filter((divisor) => n % divisor === 0);
}

export function productOf(numbers: readonly number[]): number {
  return numbers.reduce((product, n) => product * n, 1);
}
