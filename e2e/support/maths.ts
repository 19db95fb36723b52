// Worked out by trying every number, so that the tests do not lean on the app's own logic.
export const upTo = (last, first = 1) =>
  Array.from({ length: last - first + 1 }, (_, i) => first + i);

export const divisors = (n) => upTo(n).filter((d) => n % d === 0);

export const prime = (n) => divisors(n).length === 2;

export const composite = (n) => divisors(n).length > 2;

export const primesOf = (n) =>
  divisors(n)
    .filter(prime)
    .flatMap((p) => upTo(6).flatMap((power) => (n % p ** power === 0 ? [p] : [])));

export const greatestShared = (a, b) => Math.max(...divisors(a).filter((d) => b % d === 0));

export const leastShared = (a, b) => a * upTo(b).find((times) => (a * times) % b === 0);

export const median = (values) => [...values].sort((a, b) => a - b)[values.length >> 1];

/** A small seeded generator, giving numbers from 0 up to 1. */
export function seeded(seed) {
  let state = (Math.abs(seed) * 7919 + 104729) % 2147483647 || 1;
  const next = () => ((state = (state * 48271) % 2147483647) - 1) / 2147483646;
  next();
  return next;
}
