import { space, TARGET } from '@/theme';

/** With a screen's gutter, this clears the strip in which Android takes a drag for its Back gesture. */
const EDGE_INSET = 24;

/** Six pieces in a row keep their size first. No Android phone is that narrow. */
const NARROWEST = 6 * TARGET + space.sm;

/** How much of a board's width its pieces may rest in. */
export const widthClearOfEdges = (width: number): number =>
  Math.max(width - 2 * EDGE_INSET, Math.min(width, NARROWEST));
