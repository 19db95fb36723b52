import { type Split, splitBy } from './factorTree';
import { PRIMES, productOf } from './primes';
import { assertInRange } from './range';

export interface Rung {
  divisor: number;
  values: number[];
}

export interface Ladder {
  rungs: Rung[];
  foot: number[];
}

/** Divides by the smallest prime that goes into every number, until there is none. */
export function ladderOf(numbers: readonly [number, ...number[]]): Ladder {
  numbers.forEach((n) => assertInRange(n));
  const rungs: Rung[] = [];
  let values = [...numbers];
  for (const divisor of PRIMES) {
    while (values.every((value) => value % divisor === 0)) {
      rungs.push({ divisor, values });
      values = values.map((value) => value / divisor);
    }
  }
  return { rungs, foot: values };
}

export const leftColumn = (ladder: Ladder): number[] => ladder.rungs.map((rung) => rung.divisor);

/** What each rung does to the ladder's first number. */
export const divisionsOf = (ladder: Ladder): Split[] =>
  ladder.rungs.map(({ divisor, values }) => splitBy(values[0], divisor));

export const gcf = (a: number, b: number): number => productOf(leftColumn(ladderOf([a, b])));

export const lcm = (a: number, b: number): number => (a * b) / gcf(a, b);
