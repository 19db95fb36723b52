import { crossedOut, keptPrimes, newlyCrossedOut } from '@/services/numbers/sieve';
import { circleLabel, tapCaptions, viewCaption } from '@/services/teaching/chartText';
import { CHART_VIEWS, numbersInView, opensFactorization } from '@/services/teaching/chartViews';
import { writeRows } from '@/services/teaching/dots';
import { sieveCaption, sieveLabel } from '@/services/teaching/sieveText';

import { composite, divisors, prime, upTo } from '../../../e2e/support/maths';
import { faultsIn } from '../support/sentences';

const BASES = [2, 3, 5, 7, 10, 11];
const COMPOSITES = upTo(100).filter(composite);

test('the checker of sentences finds a false one', () => {
  for (const untrue of [
    '9 is prime',
    '12 = 2 × 5',
    '2 and 3 do not go into 9',
    'Pair a 11',
    '7 dots make 2 rows of 3.',
  ]) {
    expect(faultsIn(untrue)).toEqual([untrue]);
  }
});

test('each view fills the right circles, and only a composite on Composites opens', () => {
  expect(numbersInView('primes')).toEqual(upTo(100).filter(prime));
  expect(numbersInView('composites')).toEqual(COMPOSITES);
  for (const k of BASES)
    expect(numbersInView(`mult${k}`)).toEqual(upTo(Math.floor(100 / k)).map((i) => i * k));
  expect(
    CHART_VIEWS.flatMap((view) => upTo(100).filter((n) => opensFactorization(n, view)))
  ).toEqual(COMPOSITES);
  expect([7, 8].map((n) => circleLabel(n, 'primes'))).toEqual(['7, prime', '8']);
  expect(circleLabel(22, 'mult11')).toBe('22, multiple of 11');
  for (const view of CHART_VIEWS) expect(circleLabel(1, view)).toBe('1, neither');
});

test('before a tap, the card counts the view, shows one of its numbers and invites a tap', () => {
  const captions = CHART_VIEWS.map(viewCaption);
  expect(captions.map(({ headline }) => parseInt(headline, 10))).toEqual([
    25, 74, 50, 33, 20, 14, 10, 9,
  ]);
  captions.forEach(({ text, dots }, index) => {
    const view = CHART_VIEWS[index];
    expect(numbersInView(view)).toContain(dots.count);
    expect(dots.count % dots.perRow === 0).toBe(view !== 'primes');
    expect(text).toMatch(new RegExp(`\\b${dots.count}\\b.*Tap`));
    expect(faultsIn(text)).toEqual([]);
  });
});

test('for every number on every view, the dots count to it and every sentence is true', () => {
  for (const view of CHART_VIEWS) {
    for (const n of upTo(100)) {
      const pages = tapCaptions(n, view);
      for (const { headline, text, dots, next } of pages) {
        const [rows, perRow, left = 0] = writeRows(dots).match(/\d+/g).map(Number);
        expect([dots.count, rows * perRow + left, parseInt(headline, 10), left < perRow]).toEqual([
          n,
          n,
          n,
          true,
        ]);
        expect([headline, text].flatMap(faultsIn)).toEqual([]);
        expect(text.match(/leave (\d+) over/)?.[1] ?? `${left}`).toBe(`${left}`);
        expect(next !== undefined).toBe(pages.length > 1);
      }
      expect(pages[0].text.includes('Go to Composites')).toBe(
        composite(n) && view !== 'composites'
      );
    }
  }
});

test('a composite shows each factor pair once as a rectangle, and then lists its factors', () => {
  for (const n of COMPOSITES) {
    const pages = tapCaptions(n, 'primes');
    expect(pages.map(({ dots }) => dots.perRow)).toEqual(divisors(n).filter((d) => d * d >= n));
    expect(pages.every(({ dots, subject }) => dots.rectangle && subject === 'composite')).toBe(
      true
    );
    expect(pages.at(-1).text).toMatch(`all the factors of ${n}:`);
  }
  expect(tapCaptions(12, 'composites').map(({ text, next }) => [text, next])).toEqual([
    ['12 dots make 3 rows of 4, so 3 and 4 are factors of 12, besides 1 and 12.', 'More factors'],
    [
      '12 dots make 2 rows of 6, so 2 and 6 are factors of 12. So far we have 2, 3, 4 and 6.',
      'More factors',
    ],
    ['12 dots make 1 row of 12. Now we have all the factors of 12: 1, 2, 3, 4, 6 and 12.', 'Again'],
  ]);
  expect(tapCaptions(49, 'primes')[0].text).toMatch('so 7 is a factor of 49');
});

test('a prime tries just the rows that it needs, and says why it can stop', () => {
  for (const n of upTo(100, 5).filter(prime)) {
    const pages = tapCaptions(n, 'composites');
    const tries = [2, 3, 5, 7].filter((p) => p * p <= n);
    expect(pages.map(({ dots }) => dots.perRow)).toEqual(tries);
    expect(pages[0].text).toMatch(`${n} is prime: only 1 and ${n} divide it.`);
    const untried = [2, 3, 5, 7, 11][tries.length];
    expect(pages.at(-1).text).toMatch(`We can stop: ${untried} × ${untried} is more than ${n}`);
  }
  expect(tapCaptions(97, 'primes').map(({ next }) => next)).toEqual([
    'Try 3',
    'Try 5',
    'Try 7',
    'Again',
  ]);
  expect(writeRows(tapCaptions(3, 'primes')[0].dots)).toBe('1 row of 3');
});

test('on a multiples view, dots fall into rows of its number', () => {
  const said = (n, view) =>
    tapCaptions(n, view).map(({ headline, subject, dots }) => [headline, subject, writeRows(dots)]);
  expect(said(58, 'mult3')).toEqual([
    ['58 is not a multiple of 3', 'other', '19 rows of 3 and 1 left over'],
  ]);
  expect(said(57, 'mult3')).toEqual([['57 is a multiple of 3', 'multiple', '19 rows of 3']]);
  expect(tapCaptions(5, 'mult11')[0].text).toBe('5 dots are too few for a row of 11.');
  expect(said(1, 'mult2')).toEqual([['1 is neither', 'neither', '1 row of 1']]);
});

test('each step of the sieve agrees with one worked by brute force', () => {
  const takenBy = new Map();
  const counts = [null, 2, 3, 5, 7, 11].map((p, step) => {
    const fresh = upTo(100).filter((n) => p && n > p && n % p === 0 && !takenBy.has(n));
    for (const n of fresh) takenBy.set(n, p);
    if (p) expect(newlyCrossedOut(step)).toEqual(fresh);
    expect(new Set(crossedOut(step))).toEqual(new Set(takenBy.keys()));
    const kept = upTo(100).filter((n) => prime(n) && (p === 11 || n <= p));
    expect(keptPrimes(step)).toEqual(kept);

    const { text, dots } = sieveCaption(step, null);
    expect([faultsIn(text), takenBy.has(dots.count)]).toEqual([[], step > 0]);
    expect([dots.rectangle, dots.count % dots.perRow]).toEqual([true, 0]);
    if (fresh.length > 0)
      expect(text).toMatch(
        new RegExp(
          `^${p} is .*like ${fresh[0]},.*cross out ${fresh.length} ${p > 2 ? 'more ' : ''}numbers`
        )
      );

    for (const n of upTo(100, 2)) {
      const tapped = sieveCaption(step, n);
      const [label, start] = takenBy.has(n)
        ? [', crossed out', `${takenBy.get(n)} crossed it out`]
        : kept.includes(n)
          ? [', prime', 'No smaller prime']
          : ['', `see if ${n} stays`];
      expect([sieveLabel(n, step), tapped.dots.count]).toEqual([`${n}${label}`, n]);
      expect(tapped.text).toMatch(start);
      if (takenBy.has(n))
        expect(tapped.dots).toEqual({ count: n, perRow: n / takenBy.get(n), rectangle: true });
      expect([tapped.headline, tapped.text].flatMap(faultsIn)).toEqual([]);
    }
    return fresh.length;
  });
  expect(counts).toEqual([0, 49, 16, 6, 3, 0]);
  expect(sieveCaption(5, null).text).toBe(
    '11 has nothing left to cross out. 22, 33 and the rest are out already, and 11 × 11 is more than 100.'
  );
  expect(upTo(5, 0).map((step) => sieveCaption(step, 1).next)).toEqual([
    'Start',
    'Next',
    'Next',
    'Next',
    'Next',
    'Done',
  ]);
  expect([sieveLabel(1, 2), sieveCaption(2, 1).headline]).toEqual(['1, neither', '1 is neither']);
});
