import {
  beginPractice,
  chooseCell,
  currentCell,
  hasAnotherWay,
  ladderSoFar,
  NUMBER_KEYS,
  openCells,
  pressKey,
  undoKey,
} from '@/services/activities/practice';
import { cellsOf, leavesOf, splitsOf } from '@/services/numbers/factorTree';
import { leftColumn } from '@/services/numbers/ladder';
import { practiceLine } from '@/services/text/practiceText';

import { composite, divisors, prime, primesOf, upTo } from '../../../e2e/support/maths';
import { faultsIn } from '../support/sentences';
import { everyWorking } from '../support/workings';

const COMPOSITES = upTo(100).filter(composite);
const after = (n, method, ...keys) => keys.reduce(pressKey, beginPractice(n, method));
const line = (...working) => practiceLine(after(...working)).replace(/\s/g, ' ');
const leaves = ({ tree }) => leavesOf(tree).map(({ value }) => value);
const sorted = (numbers) => [...numbers].sort((a, b) => a - b);

describe.each(['tree', 'ladder'])('on the %s', (method) => {
  test('every route of every composite stays true, and ends in the right primes', () => {
    for (const n of COMPOSITES) {
      const workings = everyWorking(n, method);
      for (const working of workings) {
        expect(leaves(working).reduce((a, b) => a * b)).toBe(n);
        expect(cellsOf(working.tree).map(({ id }) => id)).toEqual(
          upTo(2 * leaves(working).length - 2, 0)
        );
        expect(faultsIn(practiceLine(working))).toEqual([]);
      }
      const finished = workings.filter((working) => !currentCell(working));
      expect(finished.length).toBeGreaterThan(0);
      for (const working of finished) {
        expect(sorted(leaves(working))).toEqual(primesOf(n));
        expect(pressKey(working, 2)).toBe(working);
        if (method === 'tree') continue;
        const ladder = ladderSoFar(working);
        expect([leftColumn(ladder), ladder.foot]).toEqual([leaves(working), [1]]);
      }
      const starts = new Set(
        finished
          .map(({ tree }) => splitsOf(tree)[0])
          .map(({ factor, rest }) => (method === 'tree' ? Math.min(factor, rest) : factor))
      );
      expect([n, hasAnotherWay(n, method)]).toEqual([n, starts.size > 1]);
      if (method === 'tree')
        expect(sorted(starts)).toEqual(divisors(n).filter((d) => d > 1 && d * d <= n));
    }
  });

  test('every key on every number is judged rightly, and a wrong one gets two true sentences', () => {
    for (const n of upTo(100, 2).filter((m) => method === 'ladder' || m > 7 || composite(m))) {
      for (const key of [...NUMBER_KEYS[method], 'prime']) {
        const right =
          key === 'prime' ? prime(n) : n % key === 0 && (key < n || method === 'ladder');
        const once = after(n, method, key);
        expect([n, key, once.answer.verdict]).toEqual([n, key, right ? 'right' : 'wrong']);
        if (right) continue;
        expect([leaves(once), currentCell(once).value]).toEqual([[n], n]);
        const [first, second] = [line(n, method, key), line(n, method, key, key)];
        expect([first, second].flatMap(faultsIn)).toEqual([]);
        expect(first).toMatch(new RegExp(`\\b${n}\\b(?!.*Hint)`));
        expect(second).toMatch(
          prime(n) ? /Hint.*Tap “It’s prime”\.$/ : new RegExp(`Hint.*Try ${primesOf(n)[0]}\\.$`)
        );
      }
    }
  });
});

test.each([
  [[72, 'tree'], 'What goes into 72? Tap a number, or tap “It’s prime”.'],
  [[72, 'tree', 6], 'Yes! 72 = 6 × 12. What goes into 6?'],
  [[84, 'ladder', 7], 'Yes! 84 ÷ 7 = 12. Which prime goes into 12?'],
  [[21, 'tree', 2], '21 ÷ 2 is 10 with 1 left over. So 2 does not go into 21. Try again.'],
  [[51, 'tree', 'prime'], '51 is not prime. Add the digits of 51. Does 3 go into the total?'],
  [[9, 'tree', 'prime'], '9 is not prime. Is 9 in the 3 times table?'],
  [[58, 'tree', 'prime'], '58 is not prime. Is 58 even or odd?'],
  [[35, 'tree', 'prime'], '35 is not prime. Look at the last digit of 35.'],
  [[91, 'tree', 'prime'], '91 is not prime. Try the primes in order: 2, 3, 5 and 7.'],
  [[6, 'tree', 6], '6 × 1 gets nowhere: you would still have 6. Try again.'],
  [[6, 'tree', 7], '7 is more than 6, so it does not go into 6. Try again.'],
  [[72, 'tree', 5, 6, 5], '6 ÷ 5 is 1 with 1 left over. So 5 does not go into 6. Try again.'],
  [[12, 'tree', 3, 2], 'Every step was right! Different start, same primes!'],
  [[6, 'ladder', 3, 2], 'Every step was right! Different start, same primes!'],
  [[24, 'tree', 2, 4, 2], 'Every step was right! Different way, same primes!'],
  [[12, 'tree', 6, 3], 'Every step was right! Will another way give the same primes?'],
  [[58, 'tree', 2, 'prime'], 'Every step was right! You found the primes of 58.'],
])('after %j the line is: %s', (working, words) => expect(line(...working)).toBe(words));

test('small primes settle by themselves on a tree, and a larger one waits to be named', () => {
  expect(openCells(after(35, 'tree', 5))).toEqual([]);
  expect(openCells(after(44, 'tree', 4)).map(({ value }) => value)).toEqual([4, 11]);
  expect(ladderSoFar(after(35, 'ladder', 7))).toEqual({
    rungs: [{ divisor: 7, values: [35] }],
    foot: [5],
  });
});

test('equal cells are apart, and the child stays on the branch that they chose', () => {
  const sixes = after(36, 'tree', 6);
  expect(leaves(pressKey(chooseCell(sixes, 2), 3))).toEqual([6, 3, 2]);
  expect(currentCell(pressKey(chooseCell(after(72, 'tree', 6), 2), 3)).value).toBe(4);
  const named = pressKey(chooseCell(after(44, 'tree', 4), 2), 'prime');
  expect(practiceLine(named)).toBe('Yes! 11 is prime. What goes into 4?');
});

test.each([
  [[51, 'tree', 2, 3, 'prime'], 'add the digits to test for 3'],
  [[9, 'tree', 2, 3], 'think of the 3 times table'],
  [[12, 'tree', 5, 3, 2], 'try 2 on an even number'],
  [[35, 'ladder', 'prime', 5, 2, 7], 'try 5 when the last digit is 5'],
  [[49, 'tree', 9, 7], 'try 7 when 2, 3 and 5 fail'],
  [[58, 'tree', 2, 3, 'prime'], 'test 2, 3, 5 and 7 to spot a prime'],
])('after %j the ending praises effort, and says: %s', (working, advice) => {
  expect(line(...working)).toMatch(new RegExp(`^You kept going.* Next time, ${advice}\\.$`));
  expect(faultsIn(line(...working))).toEqual([]);
});

describe('Undo', () => {
  const open = (practice) => openCells(practice).map(({ value }) => value);

  test('takes back one action at a time, and rings the cell that it was on', () => {
    const named = pressKey(chooseCell(after(88, 'tree', 8), 2), 'prime');
    let working = pressKey(named, 2);
    for (const [cells, ringed] of [
      [[8], 8],
      [[8, 11], 11],
      [[88], 88],
      [[88], 88],
    ]) {
      working = undoKey(working);
      expect([open(working), currentCell(working).value]).toEqual([cells, ringed]);
      expect(practiceLine(working)).toMatch(new RegExp(`^What goes into ${ringed}\\?`));
    }
    const rightBranch = pressKey(chooseCell(after(72, 'tree', 6), 2), 3);
    expect(currentCell(undoKey(rightBranch)).value).toBe(12);
  });

  test('leaves no hint from a removed cell on the next one, and forgets no miss', () => {
    const again = pressKey(undoKey(after(88, 'tree', 8, 3)), 4);
    expect(open(again)).toEqual([4, 22]);
    expect(practiceLine(pressKey(again, 3))).not.toMatch('Hint');
    expect(practiceLine([2, 2, 'prime'].reduce(pressKey, again))).toMatch(/^You kept going/);
  });
});
