import { factorsOf } from '../numbers/primes';
import { countFrom } from '../numbers/range';

/** A number as dots, shared out into equal rows. Those too few for one more column are left over. */
export interface DotRows {
  count: number;
  rows: number;
}

export const rowLength = ({ count, rows }: DotRows): number => Math.floor(count / rows);

export const leftOver = ({ count, rows }: DotRows): number => count % rows;

export const singleRow = (count: number): DotRows => ({ count, rows: 1 });

/** One for each factor pair, from the squarest to the single row. */
export function fullBlocks(count: number): DotRows[] {
  return factorsOf(count)
    .filter((rows) => rows * rows <= count)
    .map((rows) => ({ count, rows }))
    .reverse();
}

export const onItsSide = (dots: DotRows): DotRows => ({ count: dots.count, rows: rowLength(dots) });

/** The blocks that are taller than they are long and keep their left-over dots when turned, shortest first. */
export function tallBlocks(count: number): DotRows[] {
  return countFrom(2, count)
    .map((rows) => ({ count, rows }))
    .filter((dots) => dots.rows > rowLength(dots) && leftOver(dots) < rowLength(dots));
}
