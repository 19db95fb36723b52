import type { Point, Size } from '@/components/shared/shapes/geometry';
import { clamp } from '@/services/numbers/range';
import { type DotRows, onItsSide } from '@/services/teaching/dots';
import type { Caption } from '@/services/text/dotsText';

/** A few numbers that place every dot, so that the UI thread can work out the rest. */
export interface DotsLayout extends DotRows {
  /** From one dot's centre to the next, both across and down. */
  pitch: number;
  /** The centre of the first dot. */
  x: number;
  y: number;
}

/** The line under a block: each column's running total, or factor pairs. */
type Footer = 'counts' | 'pairs';

export interface DotsPicture {
  layout: DotsLayout;
  /** Wider than the room, where the dots would otherwise be too small. */
  size: Size;
  fontSize: number;
  /** A tall block has its labels at its sides, and a long one above it. */
  labelsBeside: boolean;
  footer?: Footer;
}

interface DotsScale {
  large: boolean;
  zoom: number;
}

interface DotsOptions extends DotsScale {
  footer?: Footer;
}

const LARGEST_PITCH = { card: 40, large: 80 };
/** It also holds a two-digit number under each column. */
const COUNTABLE_PITCH = 14.5;
/** Smaller dots take the footer's room. */
const FOOTER_FROM_PITCH: Record<Footer, number> = { counts: COUNTABLE_PITCH, pairs: 7 };

// In font sizes.
export const SIDE_LABEL_WIDTH = 5;
export const LABEL_HEIGHT = 1.6;
const LABEL_WIDTH = 8;

export const footerOf = ({
  showing,
  pairs,
}: Pick<Caption, 'showing' | 'pairs'>): Footer | undefined =>
  showing === 'counted' ? 'counts' : pairs && 'pairs';

const columnsOf = ({ count, rows }: DotRows): number => Math.ceil(count / rows);

const labelSize = (room: Size, zoom: number): number =>
  Math.round(clamp(Math.min(room.height / 9, room.width / 17), 12, 24 * zoom));

const largestPitch = ({ large, zoom }: DotsScale): number =>
  LARGEST_PITCH[large ? 'large' : 'card'] * zoom;

/** Puts the middle of the dots, with those left over, at `center`. */
function centerDots(dots: DotRows, pitch: number, center: Point): DotsLayout {
  const x = center.x - ((columnsOf(dots) - 1) * pitch) / 2;
  const y = center.y - ((dots.rows - 1) * pitch) / 2;
  return { ...dots, pitch, x, y };
}

/** Sets the dots out in one block, as large as it and its labels can be. */
export function layOutDots(dots: DotRows, room: Size, options: DotsOptions): DotsPicture {
  const { rows } = dots;
  const { large, footer, zoom } = options;
  const columns = columnsOf(dots);
  const fontSize = labelSize(room, zoom);
  const line = LABEL_HEIGHT * fontSize;
  const height = room.height - (footer ? line : 0);
  const fit = (across: number, down: number): number =>
    Math.min(largestPitch(options), across / columns, down / rows);

  const under = fit(room.width, height - line);
  const between = fit(room.width - 2 * SIDE_LABEL_WIDTH * fontSize, height);
  const labelsBeside = between > under;
  // The card cannot scroll, so only a single row, which has no ragged end, may run off its edge.
  const least = Math.min(COUNTABLE_PITCH, (height - line) / rows);
  const pitch = Math.max(under, between, large || rows === 1 ? least : 0);
  if (footer && pitch < FOOTER_FROM_PITCH[footer]) return layOutDots(dots, room, { large, zoom });

  const width = Math.max(room.width, Math.floor(columns * pitch));
  const center = { x: width / 2, y: (height + (labelsBeside ? 0 : line)) / 2 };
  return {
    layout: centerDots(dots, pitch, center),
    size: { width, height: room.height },
    fontSize,
    labelsBeside,
    footer,
  };
}

interface TurnPicture {
  standing: DotsPicture;
  lying: DotsPicture;
  /** The width of the arrow between the two. */
  arrow: number;
}

/** Sets out a block twice, standing and then lying, with dots of one size. */
export function layOutTurn(lying: DotRows, room: Size, scale: DotsScale): TurnPicture {
  const standing = onItsSide(lying);
  const fontSize = labelSize(room, scale.zoom);
  const line = LABEL_HEIGHT * fontSize;
  const arrow = 2 * fontSize;
  const half = (room.width - arrow) / 2;
  const across = columnsOf(lying) + 0.5;
  const pitch = Math.min(largestPitch(scale), half / across, (room.height - line) / standing.rows);
  const width = Math.min(half, Math.max(across * pitch, LABEL_WIDTH * fontSize));
  const pictureOf = (dots: DotRows): DotsPicture => ({
    layout: centerDots(dots, pitch, { x: width / 2, y: (room.height + line) / 2 }),
    size: { width, height: room.height },
    fontSize,
    labelsBeside: false,
  });
  return { standing: pictureOf(standing), lying: pictureOf(lying), arrow };
}

/** Dots are dealt a column at a time, so those left over come at the end. */
export function dotCenter({ rows, pitch, x, y }: DotsLayout, index: number): Point {
  'worklet';
  return { x: x + Math.floor(index / rows) * pitch, y: y + (index % rows) * pitch };
}
