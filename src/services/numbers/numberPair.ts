export type NumberPair = readonly [number, number];

/** The first or the second number of a pair. */
export type Place = 0 | 1;

/** In either order. */
export const isSamePair = ([a, b]: NumberPair, [c, d]: NumberPair): boolean =>
  (a === c && b === d) || (a === d && b === c);
