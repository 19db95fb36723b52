import { factorsOf } from '../numbers/primes';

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

/** The fewest rows that make a block taller than it is long. */
export const fewestTallRows = (count: number): number => Math.floor(Math.sqrt(count)) + 1;

export const onItsSide = (dots: DotRows): DotRows => ({ count: dots.count, rows: rowLength(dots) });
