import { COMPOSITES, endsLikeAPrime, kindOf, PRIMES } from '../numbers/primes';
import { type Random, sample, sampleSize } from '../numbers/random';
import type { Verdict } from './verdict';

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
const PRIME_LOOKALIKES = COMPOSITES.filter(endsLikeAPrime);
const LOOKALIKE_COUNT = 2;

export function dealRound(kind: SortKind, random: Random): RoundState {
  const targets = sample(TARGET_COUNTS, random);
  const primeCount = kind === 'prime' ? targets : TILE_COUNT - targets;
  const lookalikes = sampleSize(PRIME_LOOKALIKES, LOOKALIKE_COUNT, random);
  const otherComposites = COMPOSITES.filter((n) => !lookalikes.includes(n));
  const values = [
    ...sampleSize(PRIMES, primeCount, random),
    ...lookalikes,
    ...sampleSize(otherComposites, TILE_COUNT - primeCount - LOOKALIKE_COUNT, random),
  ];
  const tiles = sampleSize(values, TILE_COUNT, random).map((value) => ({
    value,
    target: kindOf(value) === kind,
    placed: false,
  }));
  return { tiles, mistakes: 0, status: 'playing' };
}

/** Null when the drop no longer counts: a late or repeated one. */
export function judgeTile(round: RoundState, value: number): Verdict | null {
  const tile = round.tiles.find((candidate) => candidate.value === value);
  if (round.status !== 'playing' || !tile || tile.placed) return null;
  return tile.target ? 'right' : 'wrong';
}

export function dropTile(round: RoundState, value: number): RoundState {
  const verdict = judgeTile(round, value);
  if (!verdict) return round;
  if (verdict === 'wrong') return { ...round, mistakes: round.mistakes + 1 };
  const tiles = round.tiles.map((tile) =>
    tile.value === value ? { ...tile, placed: true } : tile
  );
  const won = tiles.every(({ target, placed }) => placed || !target);
  return { ...round, tiles, status: won ? 'won' : 'playing' };
}
