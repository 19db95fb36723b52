import type { ViewStyle } from 'react-native';

export interface Point {
  x: number;
  y: number;
}

export interface Round extends Point {
  radius: number;
}

export interface Room {
  width: number;
  height: number;
}

export const clamp = (value: number, least: number, most: number): number =>
  Math.max(least, Math.min(value, most));

/** Places a box by its centre. */
export function centeredAt({ x, y }: Point, width: number, height = width): ViewStyle {
  return { position: 'absolute', left: x - width / 2, top: y - height / 2, width, height };
}

/** A circle as path data, so that many circles can be one SVG element. */
export function circlePath(x: number, y: number, radius: number): string {
  'worklet';
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
}
