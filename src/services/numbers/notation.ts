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

/** "2", "2 and 3", "2, 3 and 5". */
export function writeList(items: readonly (number | string)[]): string {
  return [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(' and ');
}

/** "a 7", "an 11". */
export const withArticle = (n: number): string =>
  `${/^(8|11$|18$)/.test(`${n}`) ? 'an' : 'a'} ${n}`;

/** Joins each sum with no-break spaces, so that it is never parted across two lines. */
export const keepSumsWhole = (text: string): string =>
  text.replace(/ ([×÷+=]) /g, '\u00a0$1\u00a0');

export function writeCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function writeDuration(seconds: number): string {
  const minutes = Math.floor(seconds / 60);
  return minutes > 0 ? `${minutes} min ${seconds % 60} s` : `${seconds} s`;
}
