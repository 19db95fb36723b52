/** The chart's last number, and the largest that any activity uses. */
export const LARGEST = 100;

export function countFrom(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, offset) => first + offset);
}

export const CHART_NUMBERS: readonly number[] = countFrom(1, LARGEST);

export function assertInRange(n: number, smallest = 1): void {
  if (!Number.isInteger(n) || n < smallest || n > LARGEST) {
    throw new RangeError(`Expected a whole number from ${smallest} to ${LARGEST}, but got ${n}.`);
  }
}

/** Reads digits as people type them: with spaces around, leading zeros or in full width. */
export function readDigits(typed: string): number | null {
  const digits = typed.trim().replace(/[０-９]/g, (wide) => wide.normalize('NFKC'));
  return /^\d+$/.test(digits) ? Number(digits) : null;
}

export const FACTORABLE_RULE = `a whole number from 2 to ${LARGEST}`;

/** The typed number, if it is one that has prime factors and is on the chart. */
export function readFactorable(typed: string): number | null {
  const n = readDigits(typed);
  return n !== null && n >= 2 && n <= LARGEST ? n : null;
}
