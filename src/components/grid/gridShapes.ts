import { circlePath, type Point } from '../geometry';

export const COLUMNS = 10;

export const circleRadius = (pitch: number): number => pitch * 0.475;

export function cellCenter(n: number, pitch: number): Point {
  'worklet';
  return {
    x: (((n - 1) % COLUMNS) + 0.5) * pitch,
    y: (Math.floor((n - 1) / COLUMNS) + 0.5) * pitch,
  };
}

export function circlesPath(numbers: readonly number[], pitch: number, radius: number): string {
  return numbers.reduce((path, n) => {
    const { x, y } = cellCenter(n, pitch);
    return path + circlePath(x, y, radius);
  }, 'M0 0');
}

/** How many numbers the sweep passes while one circle grows. */
const GROWTH_SPAN = 24;

/** The circles that a sweep has reached at `progress`, each as large as it has grown. */
export function sweptPath(
  numbers: readonly number[],
  pitch: number,
  radius: number,
  progress: number
): string {
  'worklet';
  const front = progress * (COLUMNS * COLUMNS + GROWTH_SPAN);
  let path = 'M0 0';
  for (const n of numbers) {
    if (n >= front) break;
    const left = Math.max(0, 1 - (front - n) / GROWTH_SPAN);
    const { x, y } = cellCenter(n, pitch);
    path += circlePath(x, y, Math.round(radius * (1 - left * left) * 100) / 100);
  }
  return path;
}
