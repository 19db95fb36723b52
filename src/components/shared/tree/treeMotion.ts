import { between, easeOut, type Point } from '../shapes/geometry';
import { type Pose, poseAt } from './divisionShapes';

/**
 * All that the UI thread needs to draw a tree at any moment. A moment is a `clock` that counts
 * splits: at 2.5, the third split is half done.
 */
export interface TreeMotion {
  radius: number;
  keyframes: Point[][];
  /** The id of the cell that each split divides. */
  parents: number[];
}

/** The split that makes a cell, counted from 0. The root's is −1. */
export function birthOf(id: number): number {
  'worklet';
  return Math.ceil(id / 2) - 1;
}

/** A cell that is older than the split under way glides to make room for it. */
function olderCellAt({ keyframes }: TreeMotion, clock: number, id: number): Point {
  'worklet';
  const split = Math.min(Math.floor(clock), keyframes.length - 1);
  const to = keyframes[Math.min(split + 1, keyframes.length - 1)];
  return between(keyframes[split][id], to[id], easeOut(Math.min(1, clock - split)));
}

/** The cell that is dividing, or null between splits. */
export function dividingAt(motion: TreeMotion, clock: number): Pose | null {
  'worklet';
  const split = Math.floor(clock);
  if (split === clock || split >= motion.parents.length) return null;
  const after = motion.keyframes[split + 1];
  const parent = olderCellAt(motion, clock, motion.parents[split]);
  return poseAt(parent, after[2 * split + 1], after[2 * split + 2], motion.radius, clock - split);
}

/** Null for a cell that is not yet born. */
export function cellAt(motion: TreeMotion, clock: number, id: number): Point | null {
  'worklet';
  const birth = birthOf(id);
  if (birth >= clock || birth >= motion.parents.length) return null;
  if (birth + 1 <= clock) return olderCellAt(motion, clock, id);
  const pose = dividingAt(motion, clock);
  return pose && { x: pose.x + (id % 2 === 1 ? -pose.reach : pose.reach), y: pose.y };
}

export function branchesPath(motion: TreeMotion, clock: number): string {
  'worklet';
  let path = 'M0 0';
  for (let id = 1; id <= 2 * motion.parents.length; id++) {
    const child = cellAt(motion, clock, id);
    const parent = child && cellAt(motion, clock, motion.parents[birthOf(id)]);
    if (child && parent) path += `M${parent.x} ${parent.y}L${child.x} ${child.y}`;
  }
  return path;
}
