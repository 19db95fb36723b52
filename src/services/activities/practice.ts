import {
  type FactorNode,
  leavesOf,
  loneCell,
  type Split,
  splitBy,
  splitLeaf,
  splitsOf,
} from '../numbers/factorTree';
import type { Ladder } from '../numbers/ladder';
import { isPrime, isPrimeBySight, primesToTry, smallestPrimeFactor } from '../numbers/primes';
import { countFrom, LARGEST } from '../numbers/range';
import type { FactorMethod } from '../teaching/factorStory';
import type { Verdict } from './verdict';

export type PracticeKey = number | 'prime';

/** A tree's keys reach the smaller side of every factor pair up to 100. */
export const NUMBER_KEYS: Record<FactorMethod, readonly number[]> = {
  tree: countFrom(2, 10),
  ladder: primesToTry(LARGEST),
};

/** The child's own working on one number. A ladder is a tree in which each split takes off a prime. */
export interface Practice {
  method: FactorMethod;
  tree: FactorNode;
  /** The ids of the cells that the child has called prime. */
  confirmed: number[];
  /** The id of the cell that the keys act on, while it stays open. */
  chosen: number;
  /** How many wrong keys each cell has had, by id. */
  wrongKeys: Record<number, number>;
  /** The number that each wrong key was pressed on. Undo does not take these back. */
  missed: number[];
  /** The working as it stood before the latest right key. */
  previous?: Practice;
  /** The latest key, until the child does something else. */
  answer?: { cell: FactorNode; key: PracticeKey; verdict: Verdict };
}

export function beginPractice(n: number, method: FactorMethod): Practice {
  return { method, tree: loneCell(n), confirmed: [], chosen: 0, wrongKeys: {}, missed: [] };
}

/** The leaves that are still to be split or called prime. */
export function openCells({ method, tree, confirmed }: Practice): FactorNode[] {
  const leaves = leavesOf(tree);
  // On a ladder, every leaf but the last is a prime that the child has divided by.
  const unsettled =
    method === 'tree' ? leaves.filter(({ value }) => !isPrimeBySight(value)) : leaves.slice(-1);
  return unsettled.filter(({ id }) => !confirmed.includes(id));
}

/** Undefined once the working is finished. */
export function currentCell(practice: Practice): FactorNode | undefined {
  const open = openCells(practice);
  return open.find(({ id }) => id === practice.chosen) ?? open[0];
}

/** On a ladder, dividing a prime by itself says the same as "It's prime". */
const saysPrime = (method: FactorMethod, value: number, key: PracticeKey): boolean =>
  key === 'prime' || (method === 'ladder' && key === value);

export function pressKey(practice: Practice, key: PracticeKey): Practice {
  const cell = currentCell(practice);
  if (!cell) return practice;
  const { id, value } = cell;
  const previous = chooseCell(practice, id);
  const right = { ...practice, previous, answer: { cell, key, verdict: 'right' as const } };

  if (saysPrime(practice.method, value, key) && isPrime(value)) {
    return { ...right, confirmed: [...practice.confirmed, id] };
  }
  if (key !== 'prime' && key < value && value % key === 0) {
    const grown = { ...right, tree: splitLeaf(practice.tree, cell, key) };
    // The child goes on down this branch while it has an open cell.
    const older = openCells(practice);
    const newest = openCells(grown).find((open) => !older.includes(open));
    return { ...grown, chosen: newest?.id ?? id };
  }
  return {
    ...practice,
    wrongKeys: { ...practice.wrongKeys, [id]: (practice.wrongKeys[id] ?? 0) + 1 },
    missed: [...practice.missed, value],
    answer: { cell, key, verdict: 'wrong' },
  };
}

export const chooseCell = (practice: Practice, id: number): Practice => ({
  ...practice,
  chosen: id,
  answer: undefined,
});

/** Takes back one split, or one "It's prime". */
export function undoKey(practice: Practice): Practice {
  const { previous, missed } = practice;
  return previous ? { ...previous, missed } : practice;
}

/** The working as a ladder, which ends at 1 once its last prime has been named. */
export function ladderSoFar({ tree, confirmed }: Practice): Ladder {
  const rungs = splitsOf(tree).map(({ value, factor }) => ({ divisor: factor, values: [value] }));
  const { value } = leavesOf(tree)[rungs.length];
  if (confirmed.length === 0) return { rungs, foot: [value] };
  return { rungs: [...rungs, { divisor: value, values: [value] }], foot: [1] };
}

/** Whether a split is the one that the app would make. On a tree, 36 × 2 is the same as 2 × 36. */
export function isAppsSplit({ value, factor, rest }: Split, method: FactorMethod): boolean {
  return (method === 'tree' ? Math.min(factor, rest) : factor) === smallestPrimeFactor(value);
}

export function hasAnotherWay(n: number, method: FactorMethod): boolean {
  return NUMBER_KEYS[method].some(
    (key) => key < n && n % key === 0 && !isAppsSplit(splitBy(n, key), method)
  );
}
