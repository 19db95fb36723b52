import {
  type FactorNode,
  factorTree,
  parentsOf,
  splitCount,
  splitThatMade,
} from '@/services/numbers/factorTree';
import { countFrom } from '@/services/numbers/range';

import type { Point, Size } from '../shapes/geometry';
import type { NotesLayout } from '../text/StepNotes';
import type { TreeMotion } from './treeMotion';

// All in cell radii.
export const GLOW_RADIUS = 1.28;
const MARGIN = 2 * GLOW_RADIUS + 0.2;
const TIGHTEST_GAP = 2.7;
const WIDEST_GAP = 4.2;
const USUAL_ROW = 2.55;
const TIGHTEST_ROW = 2.05;
const WIDEST_ROW = 4.2;

const LONE_SPLIT_GROWTH = 1.4;

/** Just holds two digits at the smallest text size. */
const SMALLEST_RADIUS = 11.5;

/** The least height that keeps a tree of this many splits readable. */
export const leastTreeHeight = (splits: number): number =>
  Math.ceil(SMALLEST_RADIUS * (MARGIN + splits * TIGHTEST_ROW));

/** The radius at which a tree `span` gaps wide and `levels` rows deep fits its room. */
function cellRadius(span: number, levels: number, room: Size, largest: number): number {
  const byWidth = room.width / (MARGIN + span * TIGHTEST_GAP);
  const byHeight = room.height / (MARGIN + levels * USUAL_ROW);
  return Math.max(SMALLEST_RADIUS, Math.min(largest, byWidth, byHeight));
}

interface Spot {
  id: number;
  /** In gaps, from the root. */
  column: number;
  level: number;
}

/** Sets each parent midway above its two branches, which stand as close as they can on every level. */
function arrange({ id, children }: FactorNode, splits: number): Spot[] {
  const top = { id, column: 0, level: 0 };
  if (!children || splitThatMade(children[0].id) >= splits) return [top];
  const [left, right] = children.map((child) => arrange(child, splits));
  const overlaps = left.flatMap((a) =>
    right.filter((b) => b.level === a.level).map((b) => a.column - b.column)
  );
  const reach = (Math.max(...overlaps) + 1) / 2;
  const hang = (spots: Spot[], shift: number): Spot[] =>
    spots.map((spot) => ({ id: spot.id, column: spot.column + shift, level: spot.level + 1 }));
  return [top, ...hang(left, -reach), ...hang(right, reach)];
}

/** Each cell's centre, by id, for the tree's first `splits` splits, planned ones included. */
function layOutTree(tree: FactorNode, splits: number, room: Size, radius: number): Point[] {
  const spots = arrange(tree, splits).sort((a, b) => a.id - b.id);
  const columns = spots.map(({ column }) => column);
  const [first, last] = [Math.min(...columns), Math.max(...columns)];
  const levels = Math.max(...spots.map(({ level }) => level));
  const gap = Math.min(WIDEST_GAP * radius, (room.width - MARGIN * radius) / (last - first));
  const row = Math.min(WIDEST_ROW * radius, (room.height - MARGIN * radius) / levels);
  return spots.map(({ column, level }) => ({
    x: room.width / 2 + (column - (first + last) / 2) * gap,
    y: room.height / 2 + (level - levels / 2) * row,
  }));
}

export interface TreeLayout {
  radius: number;
  keyframes: TreeMotion['keyframes'];
  notes?: NotesLayout;
}

/** The app's own tree is laid out whole, so nothing moves as it is revealed. */
export function layOutPlannedTree(
  n: number,
  room: Size,
  largest: number,
  sizedFor = 0
): TreeLayout {
  const splits = splitCount(n);
  const levels = Math.max(splits, sizedFor);
  const radius = cellRadius((levels + 1) / 2, levels, room, largest);
  return { radius, keyframes: [layOutTree(factorTree(n), splits, room, radius)] };
}

/**
 * The child's tree is laid out afresh for each split. Its cells are sized for the deepest and the
 * widest that it could become, so that they only glide, and never change size.
 */
export function layOutGrowingTree(tree: FactorNode, room: Size, largest: number): TreeLayout {
  const most = splitCount(tree.value);
  const radius = cellRadius(most, most, room, most > 1 ? largest : LONE_SPLIT_GROWTH * largest);
  const keyframes = countFrom(0, parentsOf(tree).length).map((splits) =>
    layOutTree(tree, splits, room, radius)
  );
  return { radius, keyframes };
}

/** A deep tree needs the width itself, and its reasons are short: its numbers are mostly even. */
const notesShare = (splits: number): number => (splits > 3 ? 0.38 : 0.47);

/** Notes stand beside their splits. A lone split is drawn large, with its note underneath. */
export function layOutNotedTree(n: number, room: Size, largest: number): TreeLayout {
  const { width, height } = room;
  const splits = splitCount(n);
  if (splits <= 1) {
    const noteHeight = Math.min(2 * largest, height / 3);
    const tree = layOutPlannedTree(
      n,
      { width, height: height - noteHeight },
      LONE_SPLIT_GROWTH * largest
    );
    const bottom = Math.max(...tree.keyframes[0].map(({ y }) => y)) + GLOW_RADIUS * tree.radius;
    return {
      ...tree,
      notes: { width, height: noteHeight, middles: [bottom + noteHeight / 2], underneath: true },
    };
  }
  const notesWidth = width * notesShare(splits);
  const tree = layOutPlannedTree(n, { width: width - notesWidth, height }, largest);
  const [root, child] = tree.keyframes[0];
  const row = child.y - root.y;
  const middles = countFrom(0, splits - 1).map((level) => root.y + (level + 0.5) * row);
  return { ...tree, notes: { width: notesWidth, height: row, middles } };
}

/** Starts a planned tree in the middle of its room, from where its first split carries it aside. */
export const fromCenter = (layout: TreeLayout, { width, height }: Size): TreeLayout => ({
  ...layout,
  keyframes: [[{ x: width / 2, y: height / 2 }], ...layout.keyframes],
});
