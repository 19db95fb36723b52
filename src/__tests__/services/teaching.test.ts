import { listMultiples } from '@/services/numbers/multiples';
import { storyLength } from '@/services/teaching/factorStory';
import { METHODS as PLANS } from '@/services/teaching/lessons';
import { autoPace } from '@/services/teaching/playback';
import { writeCheck } from '@/services/text/answerText';
import { EVERYDAY_PROBLEMS } from '@/services/text/everydayText';
import {
  explainKind,
  speakFactorization,
  splitReason,
  writeFactorization,
} from '@/services/text/factorText';
import { keepSumsWhole } from '@/services/text/phrases';
import { storyLine } from '@/services/text/storyText';

import { composite, greatestShared, leastShared, primesOf, upTo } from '../../../e2e/support/maths';
import published from '../fixtures/published-examples.json';
import { faultsIn } from '../support/sentences';

const workOut = (method, ...pair) => PLANS[method].workOut(...pair);

describe('factorization', () => {
  test.each([
    [72, '72 = 2³ × 3²'],
    [64, '64 = 2⁶'],
    [90, '90 = 2 × 3² × 5'],
    [23, '23 is prime'],
  ])('%i is written as %s', (n, line) => expect(writeFactorization(n)).toBe(line));

  test.each([
    [18, '18 is even'],
    [87, '8 + 7 = 15, and 3 goes into 15'],
    [9, '9 is in the 3 times table'],
    [55, '55 ends in 5'],
    [91, '2, 3 and 5 do not go into 91, but 7 does'],
    [3, '3 is prime'],
  ])('%i divides because %s', (n, reason) => expect(splitReason(n)).toBe(reason));

  test.each(['tree', 'ladder'])(
    'on the %s, every reason names its number and is true of it',
    (method) => {
      for (const n of upTo(100).filter(composite)) {
        const lineAt = (step, playing = false) => storyLine(n, method, { step, playing });
        const last = storyLength(n, method);
        expect(last).toBe(primesOf(n).length + (method === 'tree' ? 0 : 1));
        let value = n;
        for (const step of upTo(last - 1)) {
          const factor = primesOf(n)[step - 1];
          const sum =
            method === 'tree'
              ? `${value} = ${factor} × ${value / factor}`
              : `${value} ÷ ${factor} = ${value / factor}`;
          const named = new RegExp(`\\b${value}\\b|^${[...`${value}`].join(' \\+ ')} =`);
          expect(splitReason(value)).toMatch(named);
          expect(lineAt(step)).toMatch(`${splitReason(value)}. So ${sum}.`);
          expect([faultsIn(lineAt(step)), lineAt(step, true)]).toEqual([[], lineAt(0)]);
          value /= factor;
        }
        const largest = primesOf(n).at(-1);
        expect([
          faultsIn(lineAt(last)),
          lineAt(last).includes(`${largest}, so it is prime`),
        ]).toEqual([[], largest > 7]);
      }
    }
  );

  test.each([
    [72, 'tree', 0, 'We split 72 into factors, until only primes are left.'],
    [72, 'ladder', 0, 'We divide 72 by primes until we get to 1.'],
    [87, 'tree', 1, 'Add the digits of 87: 8 + 7 = 15, and 3 goes into 15. So 87 = 3 × 29.'],
    [72, 'tree', 5, 'Only primes are left. The prime factorization of 72 is 2³ × 3².'],
    [72, 'ladder', 6, 'We stop at 1. The prime factorization of 72 is 2³ × 3².'],
    [
      58,
      'tree',
      2,
      '2, 3 and 5 do not go into 29, so it is prime. The prime factorization of 58 is 2 × 29.',
    ],
    [
      22,
      'ladder',
      3,
      '2 and 3 do not go into 11, so it is prime. The prime factorization of 22 is 2 × 11.',
    ],
    [23, 'tree', 0, '23 is prime. It has just two factors: 1 and 23.'],
  ])('%i on the %s at step %i says: %s', (n, method, step, line) => {
    expect(storyLine(n, method, { step, playing: false })).toBe(line);
  });

  test('a composite is proved by a factor besides 1 and itself', () => {
    expect(explainKind(91)).toBe('91 = 7 × 13. It has more than two factors, so it is composite.');
  });

  test('a screen reader hears the result in words, and a sum has no place to break', () => {
    expect([45, 23].map(speakFactorization)).toEqual([
      '45 equals 3 to the power of 2, times 5',
      '23 is prime',
    ]);
    expect(keepSumsWhole('So 8 + 4 = 2 × 12 ÷ 2 here').split(' ')).toHaveLength(3);
  });
});

describe('lessons', () => {
  const linesOf = (...working) => {
    const { lastStep, lineAt } = workOut(...working);
    return upTo(lastStep, 0).map(lineAt);
  };

  test('every line of every method is true and well made', () => {
    for (const a of upTo(100, 2)) {
      for (const b of [a, 8, 22, 23, 60, 97]) {
        const lines = [
          ...['factors', 'primes', 'ladder'].flatMap((method) => linesOf(method, a, b, 'gcf')),
          ...linesOf('ladder', a, b, 'lcm'),
          ...(a < 30 ? linesOf('multiples', a, b, 'lcm') : []),
        ];
        expect(lines.flatMap(faultsIn)).toEqual([]);
      }
    }
  });

  test.each([
    [
      ['multiples', 12, 18],
      [
        'Count in 12s and 18s until the rows meet. Tap Next or Auto.',
        'The multiples of 18 are behind. What is 18 + 18?',
        'The multiples of 12 are behind. What is 24 + 12?',
        '36 is the first number that is in both rows.',
      ],
    ],
    [
      ['factors', 12, 18],
      ['The factors in dark blue are in both lists. The greatest of them is 6.'],
    ],
    [['factors', 8, 15], ['Only 1 is in both lists, so it is the greatest.']],
    [
      ['primes', 22, 11],
      [
        '11 is prime already. Split 22 until only primes are left.',
        '11 is prime already. Which primes do both numbers have?',
        'Pair an 11 from each number.',
        '11 is prime already. There is one pair, so its prime is the GCF.',
      ],
    ],
    [
      ['primes', 6, 6],
      [
        'Split 6 until only primes are left.',
        'Which primes do both numbers have?',
        'Pair a 2 from each number.',
        'Pair a 3 from each number.',
        'Take one prime from each pair, and multiply.',
      ],
    ],
    [
      ['primes', 2, 3],
      [
        '2 and 3 are prime already. Which primes do both numbers have?',
        '2 and 3 are prime already. No prime is in both rows, so there are no pairs.',
      ],
    ],
    [['ladder', 8, 15, 'gcf'], ['No prime goes into both 8 and 15.']],
    [['ladder', 8, 15, 'lcm'], ['No prime goes into both 8 and 15, so multiply them.']],
  ])('%j is told in these lines', (working, lines) => expect(linesOf(...working)).toEqual(lines));

  test('the ladder says which primes make the GCF', () => {
    expect(linesOf('ladder', 12, 18, 'gcf').at(-1)).toMatch(/Multiply the circled primes\.$/);
    expect(linesOf('ladder', 4, 6, 'gcf').at(-1)).toMatch(/The circled prime is the GCF\.$/);
    expect(workOut('ladder', 4, 6, 'gcf').answers).toEqual({ gcf: 'GCF = 2' });
  });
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

  test('the check and the everyday question are true and short for all 9,801 pairs', () => {
    const numbersIn = (words) => `${words.match(/\d+/g)}`;
    const pairs = upTo(100, 2).flatMap((a) => upTo(100, 2).map((b) => [a, b]));
    const wrong = pairs.filter(([a, b]) => {
      const [least, greatest] = [leastShared(a, b), greatestShared(a, b)];
      return [
        ['lcm', least, `${a} × ${least / a} = ${least} and ${b} × ${least / b} = ${least}`],
        [
          'gcf',
          greatest,
          `${greatest} × ${a / greatest} = ${a} and ${greatest} × ${b / greatest} = ${b}`,
        ],
      ].some(([goal, answer, check]) => {
        const { question, reply } = EVERYDAY_PROBLEMS[goal]([a, b]);
        return (
          writeCheck(goal, [a, b]) !== check ||
          numbersIn(question) !== `${[...new Set([a, b])]}` ||
          numbersIn(reply) !== `${answer}` ||
          faultsIn(`${question} ${reply}`).length > 0
        );
      });
    });
    expect([pairs.length, wrong]).toEqual([9801, []]);
  });

  test.each([
    [[12, 18], '6 cm!'],
    [[7, 7], '7 cm! They need no cutting.'],
    [[12, 6], '6 cm! The short one stays whole.'],
    [[8, 15], 'Just 1 cm! Nothing longer fits both.'],
  ])('ribbons of %j give: %s', (pair, reply) =>
    expect(EVERYDAY_PROBLEMS.gcf(pair).reply).toBe(reply)
  );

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
      'Look for a prime that goes into both 12 and 18.',
      '2 goes into both: 12 ÷ 2 = 6 and 18 ÷ 2 = 9.',
      '3 goes into both: 6 ÷ 3 = 2 and 9 ÷ 3 = 3.',
      'No prime goes into both 2 and 3. Multiply the GCF by those two numbers.',
    ]);
    expect(answers).toEqual({ gcf: 'GCF = 2 × 3 = 6', lcm: 'LCM = 6 × 2 × 3 = 36' });
    expect(workOut('ladder', 8, 15, 'lcm').answers).toEqual({
      gcf: 'no shared prime: GCF = 1',
      lcm: 'LCM = 8 × 15 = 120',
    });
  });
});
