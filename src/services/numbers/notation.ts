import { primeFactors } from './primes';

export interface Power {
  prime: number;
  exponent: number;
  /** Where this prime first stands in the full list of prime factors. */
  position: number;
}

const SUPERSCRIPTS = '⁰¹²³⁴⁵⁶';

export function powersOf(n: number): Power[] {
  const primes = primeFactors(n);
  return [...new Set(primes)].map((prime) => {
    const position = primes.indexOf(prime);
    return { prime, exponent: primes.lastIndexOf(prime) - position + 1, position };
  });
}

export function writePower({ prime, exponent }: Power): string {
  return exponent === 1 ? `${prime}` : `${prime}${SUPERSCRIPTS[exponent]}`;
}

export const writeProduct = (terms: readonly (number | string)[]): string => terms.join(' × ');
