import { PRIMES } from '../numbers/primes';
import { LARGEST } from '../numbers/range';
import {
  crossedOutBy,
  keptPrimes,
  LAST_SIEVE_STEP,
  newlyCrossedOut,
  SIEVE_PRIMES,
} from '../numbers/sieve';
import { circleLabel, ONE_CAPTION } from './chartText';
import { type Caption, describeDots } from './dots';
import { noneGoInto } from './factorText';

export function sieveLabel(n: number, step: number): string {
  if (crossedOutBy(n, step)) return `${n}, crossed out`;
  return n === 1 || keptPrimes(step).includes(n) ? circleLabel(n, 'primes') : `${n}`;
}

function stepCaption(step: number): Caption {
  if (step === 0) {
    return {
      headline: 'Find the primes',
      subject: 'other',
      text: 'We will cross out every number that fills a rectangle, like 4. We leave 1 gray, because it is not prime.',
      dots: { count: 4, perRow: 2, rectangle: true },
      dotsSubject: 'composite',
    };
  }
  const prime = PRIMES[step - 1];
  if (step === LAST_SIEVE_STEP) {
    return {
      headline: `${PRIMES.length} primes are left`,
      subject: 'prime',
      text: `${prime} has nothing left to cross out. ${2 * prime}, ${3 * prime} and the rest are out already, and ${prime} × ${prime} is more than ${LARGEST}.`,
      dots: { count: 2 * prime, perRow: prime, rectangle: true },
      dotsSubject: 'composite',
    };
  }
  const crossed = newlyCrossedOut(step);
  const [first] = crossed;
  const why = step === 1 ? `${prime} is the first prime.` : `${prime} is still in, so it is prime.`;
  const count = `${crossed.length} ${step === 1 ? '' : 'more '}numbers`;
  return {
    headline: `Keep ${prime}`,
    subject: 'prime',
    text: `${why} Its other multiples, like ${first}, fill rows of ${prime}. We cross out ${count}.`,
    dots: { count: first, perRow: prime, rectangle: true },
    dotsSubject: 'composite',
  };
}

function numberCaption(n: number, step: number): Caption {
  if (n === 1) return ONE_CAPTION;
  const taker = crossedOutBy(n, step);
  if (taker) {
    const dots = { count: n, perRow: n / taker, rectangle: true };
    const text = `${taker} crossed it out, because ${describeDots(dots)}. So ${n} is composite.`;
    return { headline: `${n} is crossed out`, subject: 'composite', text, dots };
  }
  const line = { count: n, perRow: n };
  if (keptPrimes(step).includes(n)) {
    const text = `No smaller prime goes into ${n}, so nothing crosses it out.`;
    return { headline: `${n} is prime`, subject: 'prime', text, dots: line };
  }
  const tried = SIEVE_PRIMES.slice(0, step);
  const soFar = step === 0 ? 'Nothing is crossed out yet' : noneGoInto(tried, n);
  return {
    headline: `${n} is still in`,
    subject: 'other',
    text: `${soFar}. Go on, and see if ${n} stays.`,
    dots: step === 0 ? line : { count: n, perRow: tried[step - 1] },
  };
}

/** The card at one step of the sieve, or for a number tapped during it. */
export function sieveCaption(step: number, tapped: number | null): Caption {
  const next = step === 0 ? 'Start' : step === LAST_SIEVE_STEP ? 'Done' : 'Next';
  return { ...(tapped ? numberCaption(tapped, step) : stepCaption(step)), next };
}
