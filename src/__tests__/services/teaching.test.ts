import { splitOf } from '@/services/numbers/factorTree';
import { listMultiples } from '@/services/numbers/multiples';
import { circleLabel, tapCaption, viewCaption } from '@/services/teaching/chartText';
import { CHART_VIEWS, numbersInView } from '@/services/teaching/chartViews';
import { factorMoment } from '@/services/teaching/factorStory';
import { otherFirstSplit, splitReason, writeFactorization } from '@/services/teaching/factorText';
import { autoPace, workOut } from '@/services/teaching/lessonSteps';

import {
  composite,
  divisors,
  greatestShared,
  leastShared,
  prime,
  upTo,
} from '../../../e2e/support/maths';
import published from '../fixtures/published-examples.json';

describe('the chart', () => {
  test('each view fills the right circles', () => {
    expect(numbersInView('primes')).toEqual(upTo(100).filter(prime));
    expect(numbersInView('composites')).toEqual(upTo(100).filter(composite));
    for (const k of [2, 3, 5, 7, 10, 11]) {
      expect(numbersInView(`mult${k}`)).toEqual(upTo(Math.floor(100 / k)).map((i) => i * k));
    }
  });

  test('captions count the filled circles, and 1 is always neither', () => {
    const counts = CHART_VIEWS.map((view) => parseInt(viewCaption(view).lead, 10));
    expect(counts).toEqual([25, 74, 50, 33, 20, 14, 10, 9]);
    for (const view of CHART_VIEWS) expect(circleLabel(1, view)).toBe('1, neither');
  });

  test.each([
    [7, 'primes', '7 is prime: only 1 and 7 divide it.'],
    [51, 'primes', '51 = 3 × 17, so it is composite.'],
    [22, 'mult11', '22 = 11 × 2, so it is a multiple of 11.'],
    [23, 'mult11', '23 = 11 × 2 + 1, so it is not a multiple of 11.'],
    [5, 'mult11', '5 is not a multiple of 11. The first one is 11.'],
    [1, 'mult2', '1 is neither prime nor composite: its only factor is 1.'],
  ])('a tap on %i in %s is answered', (n, view, text) => {
    expect(tapCaption(n, view).text).toBe(text);
  });
});

describe('factorization', () => {
  test.each([
    [72, '72 = 2³ × 3²'],
    [64, '64 = 2⁶'],
    [90, '90 = 2 × 3² × 5'],
    [23, '23 is prime'],
  ])('%i is written as %s', (n, line) => expect(writeFactorization(n)).toBe(line));

  test.each([
    [72, 'it is even'],
    [27, 'its digits add up to 9'],
    [9, 'it is in the 3 times table'],
    [35, 'it ends in 5'],
    [91, '2, 3 and 5 do not go in, but 7 does'],
  ])('%i splits because %s', (n, reason) => expect(splitReason(splitOf(n))).toBe(reason));

  test('another first split is offered exactly where there is one', () => {
    for (const n of upTo(100).filter(composite)) {
      const other = otherFirstSplit(n);
      expect([n, other !== null]).toEqual([n, divisors(n).length > 4]);
      if (other)
        expect([other[0] * other[1], other.includes(splitOf(n).prime)]).toEqual([n, false]);
    }
    expect(otherFirstSplit(72)).toEqual([8, 9]);
  });

  test('a screen reader hears the last split and the result in words', () => {
    expect(factorMoment(45, 2).unseen).toBe(
      'Look at 15: its digits add up to 6. So 15 = 3 × 5. 45 equals 3 to the power of 2, times 5.'
    );
  });
});

describe('lessons', () => {
  const METHODS = { lcm: ['multiples', 'ladder'], gcf: ['factors', 'primes', 'ladder'] };

  /** The answer that a line ends with, or NaN if its working does not multiply out to that. */
  function answerOf(line) {
    const sides = line.split(' = ').slice(1);
    const values = sides.map((side) => side.split(' × ').reduce((product, n) => product * n, 1));
    return new Set(values).size === 1 ? values[0] : NaN;
  }
  const answersBy = (goal, a, b) =>
    METHODS[goal].map((method) => answerOf(workOut(method, a, b, goal).answers[goal]));

  test('all five methods agree with brute force for all 9,801 pairs', () => {
    const wrong = [];
    for (const a of upTo(100, 2)) {
      for (const b of upTo(100, 2)) {
        const [least, greatest] = [leastShared(a, b), greatestShared(a, b)];
        if (answersBy('lcm', a, b).some((answer) => answer !== least)) wrong.push(['lcm', a, b]);
        if (answersBy('gcf', a, b).some((answer) => answer !== greatest)) wrong.push(['gcf', a, b]);
      }
    }
    expect(wrong).toEqual([]);
  });

  test('all five methods agree with the published examples', () => {
    for (const goal of ['lcm', 'gcf']) {
      for (const example of published[goal]) {
        expect(new Set(answersBy(goal, example.a, example.b))).toEqual(new Set([example[goal]]));
      }
    }
  });

  test('listing extends the row that is behind, and stops where the rows meet', () => {
    expect(listMultiples(12, 18, 1)).toEqual([[12, 24], [18]]);
    expect(listMultiples(12, 18, 2)).toEqual([
      [12, 24],
      [18, 36],
    ]);
    expect(listMultiples(12, 18, 50)).toEqual([
      [12, 24, 36],
      [18, 36],
    ]);
    const { lastStep } = workOut('multiples', 99, 100, 'lcm');
    expect(listMultiples(99, 100, lastStep).flat()).toHaveLength(199);
    expect(autoPace(lastStep, 1200) * lastStep).toBeLessThan(15_000);
    expect(autoPace(3, 1200)).toBe(1200);
  });

  test('the ladder explains each step and writes its answers out', () => {
    const { lastStep, lineAt, answers } = workOut('ladder', 12, 18, 'lcm');
    expect(upTo(lastStep, 0).map(lineAt)).toEqual([
      'What is the smallest prime that goes into both 12 and 18?',
      '2 goes into both: 12 ÷ 2 = 6 and 18 ÷ 2 = 9.',
      '3 goes into both: 6 ÷ 3 = 2 and 9 ÷ 3 = 3.',
      'No prime goes into both 2 and 3. LCM = GCF × the two numbers at the foot.',
    ]);
    expect(answers).toEqual({ gcf: 'GCF = 2 × 3 = 6', lcm: 'LCM = 6 × 2 × 3 = 36' });
    expect(workOut('ladder', 8, 15, 'lcm').answers).toEqual({
      gcf: 'no shared prime: GCF = 1',
      lcm: 'LCM = 8 × 15 = 120',
    });
  });
});
