import { type Split, splitOf } from '../numbers/factorTree';
import { type Power, powersOf, writeList, writePower, writeProduct } from '../numbers/notation';
import { factorsOf, isPrime, kindOf, PRIMES } from '../numbers/primes';

export const writeSplit = ({ value, prime, rest }: Split): string =>
  `${value} = ${prime} × ${rest}`;

export const writeDivision = ({ value, prime, rest }: Split): string =>
  `${value} ÷ ${prime} = ${rest}`;

export function explainKind(n: number): string {
  switch (kindOf(n)) {
    case 'neither':
      return '1 is neither prime nor composite: its only factor is 1.';
    case 'prime':
      return `${n} is prime: only 1 and ${n} divide it.`;
    case 'composite':
      return `${writeSplit(splitOf(n))}, so it is composite.`;
  }
}

export const alreadyPrime = (n: number): string => `${n} is already prime, so it cannot split.`;

/** How a child can tell that the split's prime goes in. */
export function splitReason({ value, prime, rest }: Split): string {
  if (rest === 1) return 'it is prime';
  if (prime === 2) return 'it is even';
  if (prime === 5) return 'it ends in 5';
  if (prime === 3) {
    // Adding up one digit would explain nothing.
    if (value < 10) return 'it is in the 3 times table';
    return `its digits add up to ${Math.floor(value / 10) + (value % 10)}`;
  }
  const tried = PRIMES.filter((smaller) => smaller < prime);
  return `${writeList(tried)} do not go in, but ${prime} does`;
}

export function explainSplit(split: Split): string {
  return `Look at ${split.value}: ${splitReason(split)}. So ${writeSplit(split)}.`;
}

export function writeFactorization(n: number): string {
  return isPrime(n) ? `${n} is prime` : `${n} = ${writeProduct(powersOf(n).map(writePower))}`;
}

function speakPower({ prime, exponent }: Power): string {
  return exponent === 1 ? `${prime}` : `${prime} to the power of ${exponent}`;
}

export function speakFactorization(n: number): string {
  if (isPrime(n)) return writeFactorization(n);
  return `${n} equals ${powersOf(n).map(speakPower).join(', times ')}`;
}

/** The most even first split that is not the one the tree takes, if there is one. */
export function otherFirstSplit(n: number): [number, number] | null {
  const { prime } = splitOf(n);
  const factor = factorsOf(n).findLast((f) => f > prime && f * f <= n);
  return factor ? [factor, n / factor] : null;
}

export function closingLine(n: number): string {
  if (isPrime(n)) return explainKind(n);
  const other = otherFirstSplit(n);
  return other
    ? `Start with ${n} = ${writeProduct(other)} instead, and you end with the same primes.`
    : 'Only primes are left, so the splitting stops.';
}
