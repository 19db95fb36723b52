/** The chart's last number, and the largest that any activity uses. */
export const LARGEST = 100;

export function countFrom(first: number, last: number): number[] {
  const numbers = [];
  for (let n = first; n <= last; n++) numbers.push(n);
  return numbers;
}

export const CHART_NUMBERS: readonly number[] = countFrom(1, LARGEST);

export function clamp(value: number, least: number, most: number): number {
  'worklet';
  return Math.max(least, Math.min(value, most));
}

export function assertInRange(n: number, smallest = 1): void {
  if (!Number.isInteger(n) || n < smallest || n > LARGEST) {
    throw new RangeError(`Expected a whole number from ${smallest} to ${LARGEST}, but got ${n}.`);
  }
}
