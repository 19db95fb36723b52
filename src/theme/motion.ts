export const springs = {
  /** A piece that missed goes home with one small bounce. */
  home: { damping: 22, stiffness: 280, mass: 0.8 },
} as const;

export const timings = {
  shake: 420,
  appear: 240,
  sweep: 520,
  sieve: 1400,
  dots: 700,
  turn: 1100,
  /** Long enough to see the child's own order before the primes slide out of it. */
  beforeGather: 700,
  gather: 800,
} as const;

/** A cell division fills this much of its step, so that it rests before the next one. */
export const DIVISION_SHARE = 0.92;

export const pressedLook = { transform: [{ scale: 0.96 }], opacity: 0.9 } as const;
