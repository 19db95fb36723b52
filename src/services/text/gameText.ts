import type { RoundState, SortKind } from '../activities/sortingRound';
import type { Verdict } from '../activities/verdict';
import { isPrime } from '../numbers/primes';
import { explainKind } from './factorText';
import { writeHoldTime } from './phrases';

export function writeFound({ tiles }: RoundState): string {
  const targets = tiles.filter(({ target }) => target);
  return `Found ${targets.filter(({ placed }) => placed).length} of ${targets.length}`;
}

export function roundPrompt(kind: SortKind, holdMs: number): string {
  return kind === 'prime'
    ? 'Drag every prime into the circle. Leave the composites out.'
    : `Drag every composite into the circle. Hold one there for ${writeHoldTime(holdMs)} to split it.`;
}

export function explainTileDrop(value: number, verdict: Verdict, holdMs: number): string {
  if (verdict === 'wrong') return explainKind(value);
  return isPrime(value)
    ? `Yes! ${explainKind(value)}`
    : `Yes! ${value} is composite. Hold it for ${writeHoldTime(holdMs)} to see its primes.`;
}

export const placeBeforeHolding = (value: number): string =>
  `Put ${value} in the circle first, then hold it.`;

export const CIRCLE_NAMES: Record<SortKind, string> = { prime: 'primes', composite: 'composites' };

/** By stars. */
export const PRAISE: Record<number, string> = {
  3: 'Careful thinking!',
  2: 'Good work!',
  1: 'You kept going!',
};
