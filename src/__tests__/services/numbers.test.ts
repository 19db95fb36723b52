import { factorTree, nextToSplit, splitCount, splitsOf } from '@/services/numbers/factorTree';
import { gcf, ladderOf, lcm, leftColumn } from '@/services/numbers/ladder';
import { readDigits, readFactorable } from '@/services/numbers/parse';
import { factorsOf, isComposite, isPrime, kindOf, primeFactors } from '@/services/numbers/primes';
import { writeDuration } from '@/services/text/phrases';

import { composite, divisors, prime, primesOf, upTo } from '../../../e2e/support/maths';
import published from '../fixtures/published-examples.json';

test('every number from 1 to 100 agrees with brute force', () => {
  for (const n of upTo(100)) {
    expect([n, isPrime(n), isComposite(n)]).toEqual([n, prime(n), composite(n)]);
    expect(factorsOf(n)).toEqual(divisors(n));
    expect(primeFactors(n)).toEqual(primesOf(n));
  }
  expect(kindOf(1)).toBe('neither');
});

test('the tree and the ladder find the same primes, and the ladder ends at 1', () => {
  for (const n of upTo(100, 2)) {
    const splits = splitsOf(factorTree(n));
    const leaves = [...splits.map((split) => split.factor), splits.at(-1)?.rest ?? n];
    expect(leaves).toEqual(primesOf(n));
    expect(splitCount(n)).toBe(splits.length);
    expect(leftColumn(ladderOf([n]))).toEqual(primesOf(n));
    expect(ladderOf([n]).foot).toEqual([1]);
  }
});

test('a tree opens one composite at a time', () => {
  expect(upTo(4, 0).map((opened) => nextToSplit(factorTree(72, opened))?.value)).toEqual([
    72,
    36,
    18,
    9,
    undefined,
  ]);
});

test('published factorizations, LCMs and GCFs come out the same', () => {
  for (const { n, primes } of published.factorizations) expect(primeFactors(n)).toEqual(primes);
  for (const example of published.lcm) expect(lcm(example.a, example.b)).toBe(example.lcm);
  for (const example of published.gcf) expect(gcf(example.a, example.b)).toBe(example.gcf);
});

test.each([0, -4, 101, 2.5, NaN, Infinity])('%p is refused, and the error names it', (bad) => {
  for (const use of [kindOf, primeFactors, factorsOf, factorTree, (n) => ladderOf([6, n])]) {
    expect(() => use(bad)).toThrow(new RegExp(`whole number from [12] to 100, but got ${bad}`));
  }
});

test.each(['20', ' 20 ', '020', '\t20\n', '\u00a020', '２０', '٢٠', '\u200f۲۰', '२०', '২০', '2٠'])(
  '%p is read as 20',
  (typed) => {
    expect(readFactorable(typed)).toBe(20);
  }
);

test.each(['', ' ', '1', '101', '2.5', '-4', '1e1', '0x10', '2 0', '2²', 'ten', '9'.repeat(400)])(
  'bad number %# is not read',
  (typed) => expect(readFactorable(typed)).toBeNull()
);

test('every script’s decimal digits are the same number', () => {
  const scripts = Intl.supportedValuesOf('numberingSystem').filter((name) => name !== 'hanidec');
  expect(scripts.length).toBeGreaterThan(40);
  for (const numberingSystem of scripts) {
    const typed = (1234567890).toLocaleString('en', { numberingSystem, useGrouping: false });
    expect([numberingSystem, readDigits(typed)]).toEqual([numberingSystem, 1234567890]);
  }
  expect(readDigits(' ')).toBeNull();
});

test('durations are written in minutes and seconds', () => {
  expect([0, 59, 60, 132].map(writeDuration)).toEqual(['0 s', '59 s', '1 min 0 s', '2 min 12 s']);
});
