import type { NumberKind } from '../numbers/primes';
import { type DotRows, leftOver, rowLength } from '../teaching/dots';
import { writeCount } from './phrases';

/** What a page is about, which gives it its colour. */
export type Subject = NumberKind | 'multiple' | 'other';

/** One page of the card under the chart. Its headline, dots and words are about one number. */
export interface Caption {
  headline: string;
  subject: Subject;
  text: string;
  dots: DotRows;
  /** `counted` numbers the columns; `turned` shows the block standing, and then on its side. */
  showing?: 'counted' | 'turned';
  /** The full blocks found so far. */
  pairs?: DotRows[];
  /** The words on the button that leads on from this page. */
  next?: string;
}

const writeBlock = (dots: DotRows): string =>
  `${writeCount(dots.rows, 'row')} of ${rowLength(dots)}`;

const writeLeftOver = (dots: DotRows): string => `and ${leftOver(dots)} left over`;

/** "7 rows of 13", "3 rows of 19 and 1 left over". */
export function writeRows(dots: DotRows): string {
  return leftOver(dots) > 0 ? `${writeBlock(dots)} ${writeLeftOver(dots)}` : writeBlock(dots);
}

export const writeTimesFact = (block: DotRows): string => `${block.rows} × ${rowLength(block)}`;

/** The names that stand by the block, and by the dots that are not in it. */
export function dotsLabels(dots: DotRows): [block: string, rest?: string] {
  if (rowLength(dots) === 0) return [`${dots.rows} rows?`, 'too few'];
  return leftOver(dots) > 0 ? [writeBlock(dots), writeLeftOver(dots)] : [writeBlock(dots)];
}

/** What comes of trying two or more rows. */
export function describeDots(dots: DotRows): string {
  const { count, rows } = dots;
  if (count < rows) return `${count} dots are too few to make ${rows} rows.`;
  if (leftOver(dots) === 0) return `${count} dots make ${rows} equal rows of ${rowLength(dots)}.`;
  return `With ${rows} rows, ${leftOver(dots)} ${leftOver(dots) === 1 ? 'is' : 'are'} left over.`;
}

export const SLIDE_HINT = 'Slide the dots to see them all.';

/** The button of a last page, which leads back to the first. */
export const AGAIN = 'Again';
