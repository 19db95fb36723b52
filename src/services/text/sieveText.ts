import { PRIMES, smallestPrimeFactor } from '../numbers/primes';
import {
  isCrossedOut,
  keptPrimes,
  LAST_SIEVE_STEP,
  newlyCrossedOut,
  primesSieved,
} from '../numbers/sieve';
import { singleRow } from '../teaching/dots';
import { type Caption, describeDots } from './dotsText';
import { explainKind, kindLabel } from './factorText';
import { aboutKind } from './numberPages';
import { writeCount, writeList } from './phrases';

export function sieveLabel(n: number, step: number): string {
  if (isCrossedOut(n, step)) return `${n}, crossed out`;
  return n === 1 || keptPrimes(step).includes(n) ? kindLabel(n) : `${n}`;
}

export function sieveCount(step: number): string {
  const kept = writeCount(keptPrimes(step).length, 'prime');
  return step === LAST_SIEVE_STEP ? kept : `${kept} so far`;
}

function crossingCaption(prime: number, step: number): Caption {
  const [first, ...others] = newlyCrossedOut(step);
  const page = { subject: 'composite', next: 'Next' } as const;
  if (!first) {
    return {
      ...page,
      headline: `${2 * prime} is out already`,
      text: `${2 * prime}, ${3 * prime} and the rest are out already. Bigger primes have nothing new to cross out either.`,
      dots: { count: 2 * prime, rows: prime },
    };
  }
  const named = others.length > 2 ? [...others.slice(0, 2), 'more'] : others;
  return {
    ...page,
    headline: `${first} is crossed out`,
    text: `Out go ${writeList([first, ...named])}. They make ${prime} equal rows, so they are composite. You can tap a crossed-out number.`,
    dots: { count: first, rows: prime },
  };
}

function stepCaption(step: number): Caption {
  if (step === 0) {
    const text =
      'We will cross out every composite, like 4. Only the primes and the gray 1 will be left.';
    return { ...aboutKind(4), text, dots: { count: 4, rows: 2 }, next: 'Start' };
  }
  const prime = PRIMES[Math.ceil(step / 2) - 1];
  if (step % 2 === 0) return crossingCaption(prime, step);
  const page = { ...aboutKind(prime), dots: singleRow(prime) };
  if (step === LAST_SIEVE_STEP) {
    const text = `We found every prime up to 100! Like ${prime}, each one has just two factors: 1 and itself.`;
    return { ...page, text, next: 'Done' };
  }
  const rest = `rest of the ${prime} times table`;
  const [then, next] =
    newlyCrossedOut(step + 1).length > 0
      ? [`The ${rest} must go.`, 'Cross them out']
      : [`Is the ${rest} out yet?`, 'Check'];
  return {
    ...page,
    headline: `Keep ${prime}`,
    text: `${prime} is prime, so it stays. ${then}`,
    next,
  };
}

function numberCaption(n: number, step: number): Caption {
  if (n === 1 || keptPrimes(step).includes(n)) {
    return { ...aboutKind(n), text: explainKind(n), dots: singleRow(n) };
  }
  if (isCrossedOut(n, step)) {
    const dots = { count: n, rows: smallestPrimeFactor(n) };
    const text = `${describeDots(dots)} So ${n} is composite.`;
    return { headline: `${n} is crossed out`, subject: 'composite', text, dots };
  }
  const dots = { count: n, rows: primesSieved(step).at(-1) ?? 1 };
  const soFar = dots.rows === 1 ? 'Nothing is crossed out yet.' : describeDots(dots);
  return {
    headline: `${n} is still in`,
    subject: 'other',
    text: `${soFar} Go on, and see if ${n} stays.`,
    dots,
  };
}

/** The card at one step of the sieve, or for a number tapped during it. */
export function sieveCaption(step: number, tapped: number | null): Caption {
  if (!tapped) return stepCaption(step);
  return { ...numberCaption(tapped, step), next: step === LAST_SIEVE_STEP ? 'Done' : 'Go on' };
}
