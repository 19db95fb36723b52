import { oneOf, type Random, someOf } from '../numbers/chance';
import { COMPOSITES, kindOf, PRIMES } from '../numbers/primes';

export type SortKind = 'prime' | 'composite';

export interface Tile {
  value: number;
  target: boolean;
  placed: boolean;
}

export interface RoundState {
  tiles: Tile[];
  mistakes: number;
  status: 'playing' | 'won' | 'abandoned';
}

const TILE_COUNT = 12;
const TARGET_COUNTS = [4, 5, 6];

/** Every round holds some of these, so that "odd means prime" does not win. */
const PRIME_LOOKALIKES = COMPOSITES.filter((n) => n % 2 !== 0 && n % 5 !== 0);
const LOOKALIKE_COUNT = 2;

export function dealRound(kind: SortKind, random: Random): RoundState {
  const targets = oneOf(TARGET_COUNTS, random);
  const primeCount = kind === 'prime' ? targets : TILE_COUNT - targets;
  const lookalikes = someOf(PRIME_LOOKALIKES, LOOKALIKE_COUNT, random);
  const otherComposites = COMPOSITES.filter((n) => !lookalikes.includes(n));
  const values = [
    ...someOf(PRIMES, primeCount, random),
    ...lookalikes,
    ...someOf(otherComposites, TILE_COUNT - primeCount - LOOKALIKE_COUNT, random),
  ];
  const tiles = someOf(values, TILE_COUNT, random).map((value) => ({
    value,
    target: kindOf(value) === kind,
    placed: false,
  }));
  return { tiles, mistakes: 0, status: 'playing' };
}

/** Gives back the same round when the drop no longer counts: a late or repeated one. */
export function dropTile(round: RoundState, value: number): RoundState {
  const tile = round.tiles.find((candidate) => candidate.value === value);
  if (round.status !== 'playing' || !tile || tile.placed) return round;
  if (!tile.target) return { ...round, mistakes: round.mistakes + 1 };
  const tiles = round.tiles.map((other) => (other === tile ? { ...tile, placed: true } : other));
  const won = tiles.every(({ target, placed }) => placed || !target);
  return { ...round, tiles, status: won ? 'won' : 'playing' };
}
