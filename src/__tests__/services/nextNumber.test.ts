import { nextNumber } from '@/services/activities/nextNumber';
import { currentCell, NUMBER_KEYS, pressKey } from '@/services/activities/practice';
import { solvesOf, startAgain, visitOn, withWorking } from '@/services/activities/practiceVisit';

import { composite, prime, primesOf, seeded, upTo } from '../../../e2e/support/maths';

const COMPOSITES = upTo(100).filter(composite);
const KEYS = [...NUMBER_KEYS.tree, 'prime'];

function levelOf(n) {
  if ([39, 51, 57, 69, 87, 91, 93].includes(n)) return 4;
  return primesOf(n).at(-1) > 7 ? 3 : Math.min(2, primesOf(n).length - 2);
}

const rightKey = (n) => (prime(n) ? 'prime' : primesOf(n)[0]);

const CHILDREN = {
  knows: rightKey,
  guesses: (_n, _working, random) => KEYS[Math.floor(random() * KEYS.length)],
  missesThrees: (n, { missed }) =>
    rightKey(n) === 3 && missed.length === 0 ? 'prime' : rightKey(n),
};

function run(child, start, length = 30) {
  const random = seeded(start);
  for (let visit = visitOn(start); ;) {
    let working = visit.workings.tree;
    while (currentCell(working))
      working = pressKey(working, child(currentCell(working).value, working, random));
    const solves = solvesOf(withWorking(visit, working));
    if (solves.length === length) return solves;
    visit = visitOn(nextNumber(solves, random), solves);
  }
}

const RUNS = Object.fromEntries(
  Object.entries(CHILDREN).map(([name, child]) => [
    name,
    COMPOSITES.map((start) => run(child, start)),
  ])
);
const numbersOf = (solves) => solves.map(({ n }) => n);
const windows = (numbers, size) =>
  upTo(numbers.length - size, 0).map((first) => numbers.slice(first, first + size));

test.each(Object.keys(CHILDREN))(
  'for a child who %s, each number follows from the last',
  (name) => {
    for (const solves of RUNS[name]) {
      const numbers = numbersOf(solves);
      expect(windows(numbers, 10).filter((ten) => new Set(ten).size < 10)).toEqual([]);
      const unsuited = solves.slice(0, -1).filter(({ n, missed }, index) => {
        const [next, met] = [numbers[index + 1], numbers.slice(0, index + 1)];
        const [from, to] = [levelOf(n), levelOf(next)];
        const level = (wanted) => COMPOSITES.filter((other) => levelOf(other) === wanted);
        if (met.includes(next) && level(to).some((other) => !met.includes(other))) return true;
        if (missed.length === 0) return to < Math.min(from + 1, 2);
        if (missed.length > 2) return to !== Math.max(0, from - 1);
        return to !== from && level(from).some((other) => !met.slice(-9).includes(other));
      });
      expect(unsuited).toEqual([]);
    }
  }
);

test('clean solves climb a level at a time, and any 20 differ, with at most 7 of one split', () => {
  for (const start of COMPOSITES) {
    const numbers = numbersOf(run(CHILDREN.knows, start, 80));
    const climb = upTo(4, levelOf(start));
    expect(numbers.slice(0, climb.length).map(levelOf)).toEqual(climb);
    const short = new Set(numbers.filter((n) => primesOf(n).length === 2));
    const dull = windows(numbers, 20).filter(
      (twenty) => new Set(twenty).size < 20 || twenty.filter((n) => short.has(n)).length > 7
    );
    expect(dull).toEqual([]);
  }
});

test('a guesser gets easy numbers, and a child who misses threes gets more of them', () => {
  const share = (name, holds) => numbersOf(RUNS[name].flat()).filter(holds).length / (30 * 74);
  const easy = (n) => levelOf(n) < 2;
  const threes = (n) => n % 3 === 0;
  expect(share('guesses', easy)).toBeGreaterThan(0.8);
  expect(share('knows', easy)).toBeLessThan(0.05);
  expect(share('missesThrees', threes)).toBeGreaterThan(share('knows', threes) + 0.1);
});

test('a number finished twice counts once, with the misses of both tries', () => {
  const solve = (visit, ...keys) => withWorking(visit, keys.reduce(pressKey, visit.workings.tree));
  expect(solvesOf(solve(visitOn(12), 5, 3))).toEqual([]);
  const again = startAgain(solve(visitOn(12), 5, 3, 2), 'tree');
  for (const visit of [again, solve(again, 2, 2)])
    expect(solvesOf(visit)).toEqual([{ n: 12, missed: [12] }]);
});
