import { crossedOut, keptPrimes, LAST_SIEVE_STEP, newlyCrossedOut } from '@/services/numbers/sieve';
import { CHART_VIEWS, numbersInView, opensFactorization } from '@/services/teaching/chartViews';
import { circleLabel, tapCaptions, viewCaptions, viewCount } from '@/services/text/chartText';
import { writeRows } from '@/services/text/dotsText';
import { sieveCaption, sieveCount, sieveLabel } from '@/services/text/sieveText';

import { composite, divisors, prime, upTo } from '../../../e2e/support/maths';
import { faultsIn, wordCount } from '../support/sentences';

const BASES = [2, 3, 5, 7, 10, 11];
const COMPOSITES = upTo(100).filter(composite);

test('the checker of sentences finds a false one', () => {
  for (const untrue of [
    '9 is prime',
    '12 = 2 × 5',
    '2 and 3 do not go into 9',
    'Pair a 11',
    '7 dots make 2 equal rows of 3.',
    '8 has three factors: 1, 2 and 8',
    'A sentence that runs on for thirteen words is one word too long.',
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

test('every page is short and true and leads on, and its headline, dots and words are about one number', () => {
  const pages = [
    ...CHART_VIEWS.flatMap(viewCaptions),
    ...upTo(LAST_SIEVE_STEP, 0).map((step) => sieveCaption(step, null)),
    ...upTo(100).flatMap((n) => {
      const tapped = [
        ...CHART_VIEWS.flatMap((view) => tapCaptions(n, view)),
        ...upTo(LAST_SIEVE_STEP, 0).map((step) => sieveCaption(step, n)),
      ];
      expect(new Set(tapped.map(({ dots }) => dots.count))).toEqual(new Set([n]));
      return tapped;
    }),
  ];
  const faulty = pages.filter(({ headline, text, dots, next }) => {
    const [rows, length, left = 0] = writeRows(dots).match(/\d+/g).map(Number);
    const says = (pattern, value) => Number(text.match(pattern)?.[1] ?? value) === value;
    return !(
      rows * length + left === dots.count &&
      left < rows &&
      Number(headline.match(/\d+/)[0]) === dots.count &&
      says(/(\d+) equal rows/, rows) &&
      says(/With (\d+) rows/, rows) &&
      says(/(\d+) (is|are) left over/, left) &&
      wordCount(text) <= 20 &&
      (next || /tap a/i.test(text) || composite(dots.count)) &&
      [headline, text].flatMap(faultsIn).length === 0
    );
  });
  expect(faulty).toEqual([]);
});

test('each view counts its numbers, and its opening pages end on one of them and invite a tap', () => {
  expect(CHART_VIEWS.map(viewCount).map(parseFloat)).toEqual([25, 74, 50, 33, 20, 14, 10, 9]);
  for (const view of CHART_VIEWS) {
    const { dots, text } = viewCaptions(view).at(-1);
    expect(numbersInView(view)).toContain(dots.count);
    expect(text).toMatch(/tap a/i);
  }
});

test('the first pages show rows, and then name factor, "goes into", composite and prime in turn', () => {
  const pages = viewCaptions('primes').map(({ headline, text }) => `${headline} ${text}`);
  const firstUse = (word) => pages.findIndex((page) => word.test(page));
  expect([/rows/, /factor/i, /goes\sinto/, /composite/, /prime/].map(firstUse)).toEqual([
    0, 0, 1, 4, 8,
  ]);
  expect(pages[4]).toMatch('15 is composite');
});

test('a composite shows each factor pair once, and then counts its factors', () => {
  const COUNTS = {
    3: 'three',
    4: 'four',
    5: 'five',
    6: 'six',
    7: 'seven',
    8: 'eight',
    9: 'nine',
    10: 'ten',
    12: 'twelve',
  };
  for (const n of COMPOSITES) {
    const pages = tapCaptions(n, 'primes');
    expect(pages.pop().text).toMatch(`${n} has ${COUNTS[divisors(n).length]} factors:`);
    expect(pages.map(({ dots }) => n / dots.rows)).toEqual(divisors(n).filter((d) => d * d >= n));
  }
});

test('a prime tries each count of rows in turn, shows the rest to be those on their side, and concludes', () => {
  for (const n of upTo(100).filter(prime)) {
    const pages = tapCaptions(n, 'composites');
    const turn = pages.findIndex(({ showing }) => showing === 'turned');
    const tried = pages.slice(0, turn).map(({ dots }) => dots.rows);
    expect(tried).toEqual(upTo(turn));
    for (const { dots, text } of pages.slice(turn, -1)) {
      const standingRows = Math.floor(n / dots.rows);
      expect(tried).toContain(dots.rows);
      expect([standingRows, dots.rows]).toEqual(
        expect.arrayContaining(text.match(/\d+/g).map(Number))
      );
      expect([Math.floor(n / standingRows), n % standingRows]).toEqual([dots.rows, n % dots.rows]);
    }
    const unexplained = upTo(n, turn + 1).filter((rows) => !tried.includes(Math.floor(n / rows)));
    expect([n, unexplained]).toEqual([n, []]);
    expect(pages.at(-1).text).toMatch(`just two factors: 1 and ${n}. So ${n} is prime.`);
    pages.forEach(({ next }, page) => {
      if (next.startsWith('Try')) expect(next).toBe(`Try ${page + 2}\u00a0rows`);
    });
  }
});

test('on a multiples view, the dots make as many rows as its number', () => {
  const said = (n, view) =>
    tapCaptions(n, view).map(({ headline, subject, dots }) => [headline, subject, writeRows(dots)]);
  expect(said(58, 'mult3')).toEqual([
    ['58 is not a multiple of 3', 'other', '3 rows of 19 and 1 left over'],
  ]);
  expect(said(57, 'mult3')).toEqual([['57 is a multiple of 3', 'multiple', '3 rows of 19']]);
  expect(tapCaptions(5, 'mult11')[0].text).toMatch('5 dots are too few to make 11 rows.');
  expect(said(1, 'mult2')).toEqual([['1 is neither', 'neither', '1 row of 1']]);
});

test('each step of the sieve agrees with one worked by brute force', () => {
  const takenBy = new Map();
  let kept = [];
  const counts = upTo(LAST_SIEVE_STEP, 0).map((step) => {
    const stillIn = upTo(100, 2).filter((n) => !takenBy.has(n));
    if (step % 2 === 1) kept = stillIn.slice(0, step === LAST_SIEVE_STEP ? 100 : kept.length + 1);
    const p = kept.at(-1);
    const fresh = stillIn.filter((n) => step % 2 === 0 && n > p && n % p === 0);
    for (const n of fresh) takenBy.set(n, p);
    expect([newlyCrossedOut(step), keptPrimes(step), parseFloat(sieveCount(step))]).toEqual([
      fresh,
      kept,
      kept.length,
    ]);
    expect(new Set(crossedOut(step))).toEqual(new Set(takenBy.keys()));
    if (step > 0) expect(/cross/i.test(sieveCaption(step - 1, null).next)).toBe(fresh.length > 0);
    if (fresh.length > 0) {
      const { text, dots } = sieveCaption(step, null);
      expect(dots).toEqual({ count: fresh[0], rows: p });
      expect(text).toMatch(
        new RegExp(`^Out go ${fresh[0]}, ${fresh[1]}\\b.*tap a crossed-out number`)
      );
    }

    for (const n of upTo(100, 2)) {
      const { headline, dots } = sieveCaption(step, n);
      const fate = takenBy.has(n) ? 'crossed out' : kept.includes(n) && 'prime';
      expect([sieveLabel(n, step), headline]).toEqual([
        fate ? `${n}, ${fate}` : `${n}`,
        `${n} is ${fate || 'still in'}`,
      ]);
      if (takenBy.has(n)) expect(dots.rows).toBe(takenBy.get(n));
    }
    return fresh.length;
  });
  expect(counts.filter(Boolean)).toEqual([49, 16, 6, 3]);
  expect(kept).toEqual(upTo(100).filter(prime));
  expect([sieveLabel(1, 2), sieveCaption(2, 1).headline]).toEqual(['1, neither', '1 is neither']);
});
