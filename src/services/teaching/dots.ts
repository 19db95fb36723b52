import { writeCount } from '../numbers/notation';
import type { NumberKind } from '../numbers/primes';

/** A number as dots, set out in equal rows. Those that do not fill a row are left over. */
export interface DotRows {
  count: number;
  perRow: number;
  /** Whether the point is its shape, so that its rows must stay in one stack. */
  rectangle?: boolean;
}

export const fullRows = ({ count, perRow }: DotRows): number => Math.floor(count / perRow);

export const leftOver = ({ count, perRow }: DotRows): number => count % perRow;

/** "7 rows of 13", "19 rows of 3 and 1 left over". */
export function writeRows(dots: DotRows): string {
  const rows = `${writeCount(fullRows(dots), 'row')} of ${dots.perRow}`;
  return leftOver(dots) > 0 ? `${rows} and ${leftOver(dots)} left over` : rows;
}

export function describeDots(dots: DotRows): string {
  if (fullRows(dots) === 0) return `${dots.count} dots are too few for a row of ${dots.perRow}`;
  return `${dots.count} dots make ${writeRows(dots)}`;
}

/** What a headline or a picture is about, which gives it its colour. */
export type Subject = NumberKind | 'multiple' | 'other';

/** One page of the card under the chart. */
export interface Caption {
  headline: string;
  subject: Subject;
  text: string;
  dots: DotRows;
  /** Where the dots are about something other than the headline. */
  dotsSubject?: Subject;
  /** The words on the button that leads on from this page. */
  next?: string;
}
