import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod/v3';

import { isSamePair } from '../numbers/numberPair';
import { LARGEST } from '../numbers/range';
import { type RecordFormat, salvageList, timestampSchema } from './salvage';

export const LABEL_LIMIT = 20;

/** Room for 20 of the longest emoji, but not for one letter under thousands of accents. */
const LABEL_CODE_UNITS = 400;

/** Counts characters as a reader does: a flag or an accented letter is one. */
export function labelFits(label: string): boolean {
  if (label.length <= LABEL_LIMIT) return true;
  return label.length <= LABEL_CODE_UNITS && countGraphemes(label) <= LABEL_LIMIT;
}

/** Built on use, because a schema is slow to build and many devices have no saved pairs. */
const pairSchema = () => {
  const pairNumber = z.number().int().min(2).max(LARGEST);
  return z.object({
    id: z.string().min(1),
    a: pairNumber,
    b: pairNumber,
    label: z.string().refine(labelFits).nullable(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  });
};

export type SavedPair = z.infer<ReturnType<typeof pairSchema>>;

export type PairFields = Pick<SavedPair, 'a' | 'b' | 'label'>;

export const pairsFormat: RecordFormat<SavedPair[]> = {
  key: 'pairs',
  fresh: [],
  salvage: (stored) => salvageList(stored, pairSchema()),
};

/** Whether a pair other than `ownId` holds the same two numbers, in either order. */
export function isDuplicate(pairs: SavedPair[], { a, b }: PairFields, ownId?: string): boolean {
  return pairs.some((other) => other.id !== ownId && isSamePair([a, b], [other.a, other.b]));
}

const sameIn = (pairs: SavedPair[], { id }: SavedPair): SavedPair | undefined =>
  pairs.find((pair) => pair.id === id);

/**
 * Replaces the pair with this id, or else adds it: before the first of its `followers` that is in
 * the list, or at the end. A duplicate changes nothing.
 */
export function withPair(
  pairs: SavedPair[],
  pair: SavedPair,
  followers: SavedPair[] = []
): SavedPair[] {
  if (isDuplicate(pairs, pair, pair.id)) return pairs;
  if (sameIn(pairs, pair)) return pairs.map((other) => (other.id === pair.id ? pair : other));
  const place = pairs.findIndex((other) => sameIn(followers, other));
  return place < 0 ? [...pairs, pair] : [...pairs.slice(0, place), pair, ...pairs.slice(place)];
}

/** Today's pairs, with those of an `earlier` list that have since been deleted still in their places. */
export function withDeleted(pairs: SavedPair[], earlier: SavedPair[]): SavedPair[] {
  return [
    ...earlier.map((pair) => sameIn(pairs, pair) ?? pair),
    ...pairs.filter((pair) => !sameIn(earlier, pair)),
  ];
}
