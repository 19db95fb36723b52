import { bornIn, splitThatMade } from '@/services/numbers/factorTree';

import { between, easeOut, type Point, tenths } from '../shapes/geometry';
import { type Pose, poseAt } from './divisionShapes';

/**
 * All that the UI thread needs to draw a tree at any moment. A moment is a `clock` that counts
 * splits: at 2.5, the third split is half done.
 */
export interface TreeMotion {
  radius: number;
  /** Where the cells stand before any split, and after each one. The last holds for any later. */
  keyframes: Point[][];
  /** The id of the cell that each split divides. */
  parents: number[];
}

/** The cell that is dividing: which split it is, counted from 0, and how far that has got. */
export interface Division extends Pose {
  split: number;
  progress: number;
}

export interface TreeFrame {
  /** By id. Cells that are not yet born are left out. */
  cells: Point[];
  division: Division | null;
  /** As path data. */
  branches: string;
}

function branchesPath(cells: Point[], parents: number[]): string {
  'worklet';
  let path = 'M0 0';
  for (let id = 1; id < cells.length; id++) {
    const parent = cells[parents[splitThatMade(id)]];
    path += `M${tenths(parent.x)} ${tenths(parent.y)}L${tenths(cells[id].x)} ${tenths(cells[id].y)}`;
  }
  return path;
}

export function treeAt({ radius, keyframes, parents }: TreeMotion, clock: number): TreeFrame {
  'worklet';
  const split = Math.min(Math.floor(clock), parents.length);
  const progress = split < parents.length ? clock - split : 0;
  const before = keyframes[Math.min(split, keyframes.length - 1)];
  const after = keyframes[Math.min(split + 1, keyframes.length - 1)];
  // Older cells glide to make room for the two that are being born.
  const cells = before
    .filter((_, id) => splitThatMade(id) < split)
    .map((from, id) => between(from, after[id], easeOut(progress)));
  if (progress === 0) return { cells, division: null, branches: branchesPath(cells, parents) };
  const [left, right] = bornIn(split);
  const pose = poseAt(cells[parents[split]], after[left], after[right], radius, progress);
  cells.push({ x: pose.x - pose.reach, y: pose.y }, { x: pose.x + pose.reach, y: pose.y });
  const division = { x: pose.x, y: pose.y, reach: pose.reach, split, progress };
  return { cells, division, branches: branchesPath(cells, parents) };
}
