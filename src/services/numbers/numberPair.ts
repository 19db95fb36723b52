export type NumberPair = readonly [number, number];

/** In either order. */
export const isSamePair = ([a, b]: NumberPair, [c, d]: NumberPair): boolean =>
  (a === c && b === d) || (a === d && b === c);
