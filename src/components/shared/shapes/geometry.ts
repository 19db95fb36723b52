import type { ViewStyle } from 'react-native';

export interface Point {
  x: number;
  y: number;
}

export interface Circle extends Point {
  radius: number;
}

export interface Size {
  width: number;
  height: number;
}

export function between(from: Point, to: Point, share: number): Point {
  'worklet';
  return { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
}

export function easeOut(share: number): number {
  'worklet';
  return 1 - (1 - share) * (1 - share);
}

export function easeInOut(share: number): number {
  'worklet';
  return share * share * (3 - 2 * share);
}

/** Places a box by its centre. */
export function centeredAt({ x, y }: Point, width: number, height = width): ViewStyle {
  return { position: 'absolute', left: x - width / 2, top: y - height / 2, width, height };
}

/** Path data is built for every frame, and whole tenths are far quicker to write out. */
export function tenths(value: number): number {
  'worklet';
  return Math.round(value * 10) / 10;
}

/** Path data that goes once round a circle, from its leftmost point. */
export function circleArcs(radius: number): string {
  'worklet';
  const r = tenths(radius);
  const arc = `a${r} ${r} 0 1 0`;
  return `${arc} ${2 * r} 0${arc} ${-2 * r} 0`;
}

/** A circle as path data, so that many circles can be one SVG element. Equal ones can share `arcs`. */
export function circlePath(x: number, y: number, radius: number, arcs?: string): string {
  'worklet';
  return `M${tenths(x - radius)} ${tenths(y)}${arcs ?? circleArcs(radius)}`;
}
