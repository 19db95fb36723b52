import { clamp } from '@/services/numbers/range';

import { circleArcs, circlePath, type Point } from '../shapes/geometry';

export const COLUMNS = 10;

export type FillTone = 'prime' | 'composite' | 'accent';

export interface GridKeys {
  /** The one cell that Tab stops at; without it, every cell. */
  tabStop?: number;
  /** A browser's key and focus handlers, which React Native's types do not have. */
  handlers?: object;
}

export const circleRadius = (pitch: number): number => pitch * 0.46;

export function cellCenter(n: number, pitch: number): Point {
  'worklet';
  return {
    x: (((n - 1) % COLUMNS) + 0.5) * pitch,
    y: (Math.floor((n - 1) / COLUMNS) + 0.5) * pitch,
  };
}

export function circlesPath(numbers: readonly number[], pitch: number, radius: number): string {
  'worklet';
  const arcs = circleArcs(radius);
  return numbers.reduce((path, n) => {
    const { x, y } = cellCenter(n, pitch);
    return path + circlePath(x, y, radius, arcs);
  }, 'M0 0');
}

/** How many numbers a sweep passes while it works on one. */
const SWEEP_SPAN = 24;

/** How far a sweep in counting order has got with n, from 0 to 1. */
export function sweptShare(n: number, progress: number): number {
  'worklet';
  return clamp((progress * (COLUMNS * COLUMNS + SWEEP_SPAN) - n) / SWEEP_SPAN, 0, 1);
}

/** The circles that the sweep is passing, each swollen by how near its crest is. */
export function wavePath(
  numbers: readonly number[],
  pitch: number,
  radius: number,
  progress: number
): string {
  'worklet';
  let path = 'M0 0';
  for (const n of numbers) {
    const share = sweptShare(n, progress);
    if (share === 0) break;
    if (share === 1) continue;
    const { x, y } = cellCenter(n, pitch);
    path += circlePath(x, y, radius * (1 + 0.2 * Math.sin(Math.PI * share)));
  }
  return path;
}
