import { type Split, splitBy } from '../numbers/factorTree';
import { type Power, powersOf, writePower, writeProduct } from '../numbers/notation';
import {
  isPrime,
  kindOf,
  type NumberKind,
  PRIMES,
  primesToTry,
  smallestPrimeFactor,
} from '../numbers/primes';
import { inWords, writeList } from './phrases';

export const writeSplit = ({ value, factor, rest }: Split): string =>
  `${value} = ${factor} × ${rest}`;

export const writeDivision = ({ value, factor, rest }: Split): string =>
  `${value} ÷ ${factor} = ${rest}`;

const KIND_NAMES: Record<NumberKind, string> = {
  prime: 'prime',
  composite: 'composite',
  neither: 'neither',
};

/** What a screen reader calls a number. */
export const kindLabel = (n: number): string => `${n}, ${KIND_NAMES[kindOf(n)]}`;

export const writeKind = (n: number): string => `${n} is ${KIND_NAMES[kindOf(n)]}`;

/** The one definition of a prime. */
export const justTwoFactors = (prime: number): string => `just two factors: 1 and ${prime}`;

export function explainKind(n: number): string {
  switch (kindOf(n)) {
    case 'neither':
      return '1 has only one factor. So it is not prime, and not composite.';
    case 'prime':
      return `${n} is prime. It has ${justTwoFactors(n)}.`;
    case 'composite':
      return `${writeSplit(splitBy(n, smallestPrimeFactor(n)))}. It has more than two factors, so it is composite.`;
  }
}

export const alreadyPrime = (n: number): string => `${n} is already prime, so it cannot split.`;

/** "2, 3 and 5 do not go into 29". */
const noneGoInto = (tried: number[], n: number): string =>
  `${writeList(tried)} ${tried.length > 1 ? 'do' : 'does'} not go into ${n}`;

/** What shows a number past 10 to be prime. */
export function primeEvidence(n: number): string {
  return `${noneGoInto(primesToTry(n), n)}, so it is prime.`;
}

const addsDigits = (n: number): boolean => n > 10 && smallestPrimeFactor(n) === 3;

/** How a child can find the smallest prime that goes into n. */
export function splitReason(n: number): string {
  const prime = smallestPrimeFactor(n);
  if (prime === n) return `${n} is prime`;
  if (prime === 2) return `${n} is even`;
  if (prime === 5) return `${n} ends in 5`;
  if (addsDigits(n)) {
    const [tens, ones] = [Math.floor(n / 10), n % 10];
    return `${tens} + ${ones} = ${tens + ones}, and 3 goes into ${tens + ones}`;
  }
  if (prime === 3) return `${n} is in the 3 times table`;
  return `${noneGoInto(PRIMES.slice(0, PRIMES.indexOf(prime)), n)}, but ${prime} does`;
}

/** The reason as a sentence that can stand away from its picture. */
export function explainReason(n: number): string {
  return `${addsDigits(n) ? `Add the digits of ${n}: ` : ''}${splitReason(n)}.`;
}

export function explainSplit(split: Split, write = writeSplit): string {
  return `${explainReason(split.value)} So ${write(split)}.`;
}

/** What stands beside one split of a tree or one rung of a ladder. */
export interface StepNote {
  sum?: string;
  reason?: string;
}

export function noteOn(split: Split, write = writeSplit): StepNote {
  return { sum: write(split), reason: splitReason(split.value) };
}

/** What the small number of n's first power means, if it has one. */
export function explainPower(n: number): string | undefined {
  const power = powersOf(n).find(({ exponent }) => exponent > 1);
  return (
    power && `${writePower(power)} means ${inWords(power.exponent)} ${power.prime}s multiplied`
  );
}

export const writePowers = (n: number): string => writeProduct(powersOf(n).map(writePower));

export function writeFactorization(n: number): string {
  return isPrime(n) ? writeKind(n) : `${n} = ${writePowers(n)}`;
}

function speakPower({ prime, exponent }: Power): string {
  return exponent === 1 ? `${prime}` : `${prime} to the power of ${exponent}`;
}

export function speakFactorization(n: number): string {
  if (isPrime(n)) return writeFactorization(n);
  return `${n} equals ${powersOf(n).map(speakPower).join(', times ')}`;
}
