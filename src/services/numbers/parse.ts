import { LARGEST } from './range';

const isDigit = (codePoint: number): boolean => /\p{Nd}/u.test(String.fromCodePoint(codePoint));

/** Unicode keeps each script's digits in a run from 0 to 9, and some runs stand back to back. */
function digitValue(codePoint: number): number {
  let zero = codePoint;
  while (isDigit(zero - 1)) zero--;
  return (codePoint - zero) % 10;
}

/** Reads digits as people type them: in any script, with spaces around or leading zeros. */
export function readDigits(typed: string): number | null {
  // Right-to-left keyboards add invisible direction marks.
  const visible = typed.replace(/[\u061c\u200e\u200f]/g, '').trim();
  const codePoints = Array.from(visible, (character) => character.codePointAt(0) ?? 0);
  if (codePoints.length === 0 || !codePoints.every(isDigit)) return null;
  return codePoints.reduce((n, codePoint) => 10 * n + digitValue(codePoint), 0);
}

export const FACTORABLE_RULE = `a whole number from 2 to ${LARGEST}`;

/** The typed number, if it is one that has prime factors and is on the chart. */
export function readFactorable(typed: string): number | null {
  const n = readDigits(typed);
  return n !== null && n >= 2 && n <= LARGEST ? n : null;
}
