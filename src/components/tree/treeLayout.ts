import { countFrom } from '@/services/numbers/range';

import { clamp, type Point, type Room } from '../geometry';

export interface SplitPlaces {
  parent: Point;
  prime: Point;
  rest: Point;
}

export interface TreeLayout {
  radius: number;
  root: Point;
  splits: SplitPlaces[];
  /** Where each split's sum and reason stand. */
  notes?: { width: number; middles: number[]; underneath?: boolean };
}

// All in cell radii.
export const GLOW_RADIUS = 1.28;
const TIGHTEST_GAP = 3.1;
const WIDEST_GAP = 4.2;
const LEAST_STRIDE = 0.9;
const TIGHTEST_ROW = 2.55;
const WIDEST_ROW = 4.2;

/**
 * Places the finished tree, so that nothing moves while it grows. Primes hang to the left and the
 * trunk strides to the right; in a narrow room the trunk stands more upright.
 */
export function layOutTree(levels: number, room: Room, largestRadius: number): TreeLayout {
  const margin = 2 * GLOW_RADIUS;
  const leastWidth = margin + TIGHTEST_GAP + Math.max(0, levels - 1) * LEAST_STRIDE;
  const leastHeight = margin + levels * TIGHTEST_ROW;
  const radius = Math.min(largestRadius, room.width / leastWidth, room.height / leastHeight);
  if (levels === 0) return { radius, root: { x: room.width / 2, y: room.height / 2 }, splits: [] };

  const across = room.width - margin * radius;
  const gap = clamp((2 * across) / (levels + 1), TIGHTEST_GAP * radius, WIDEST_GAP * radius);
  const stride = levels > 1 ? Math.min(gap / 2, (across - gap) / (levels - 1)) : gap / 2;
  const row = Math.min(WIDEST_ROW * radius, (room.height - margin * radius) / levels);

  const span = gap + (levels - 1) * stride;
  const root = { x: (room.width - span) / 2 + gap - stride, y: (room.height - levels * row) / 2 };
  const trunk = (level: number): Point => ({ x: root.x + level * stride, y: root.y + level * row });
  const splits = countFrom(0, levels - 1).map((level) => {
    const rest = trunk(level + 1);
    return { parent: trunk(level), prime: { x: rest.x - gap, y: rest.y }, rest };
  });
  return { radius, root, splits };
}

/** A deep tree needs the width itself, and its reasons are short: its numbers are mostly even. */
const notesShare = (levels: number): number => (levels > 3 ? 0.39 : 0.47);

const LONE_SPLIT_GROWTH = 1.4;

/** Notes stand beside their splits. A lone split is drawn large, with its note underneath. */
export function layOutNotedTree(levels: number, room: Room, largestRadius: number): TreeLayout {
  const { width, height } = room;
  if (levels <= 1) {
    const noteHeight = 1.7 * largestRadius;
    const above = { width, height: height - noteHeight };
    const tree = layOutTree(levels, above, LONE_SPLIT_GROWTH * largestRadius);
    const middles = tree.splits.map(
      ({ rest }) => rest.y + GLOW_RADIUS * tree.radius + noteHeight / 2
    );
    return { ...tree, notes: { width, middles, underneath: true } };
  }
  const notesWidth = width * notesShare(levels);
  const tree = layOutTree(levels, { width: width - notesWidth, height }, largestRadius);
  const middles = tree.splits.map(({ parent, rest }) => (parent.y + rest.y) / 2);
  return { ...tree, notes: { width: notesWidth, middles } };
}
