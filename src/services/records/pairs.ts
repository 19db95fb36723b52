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

const pairNumber = z.number().int().min(2).max(LARGEST);

const pairSchema = z.object({
  id: z.string().min(1),
  a: pairNumber,
  b: pairNumber,
  label: z.string().refine(labelFits).nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type SavedPair = z.infer<typeof pairSchema>;

export type PairFields = Pick<SavedPair, 'a' | 'b' | 'label'>;

export const pairsFormat: RecordFormat<SavedPair[]> = {
  key: 'pairs',
  fresh: [],
  salvage: (stored) => salvageList(stored, pairSchema),
};

/** Whether a pair other than `ownId` holds the same two numbers, in either order. */
export function isDuplicate(pairs: SavedPair[], { a, b }: PairFields, ownId?: string): boolean {
  return pairs.some((other) => other.id !== ownId && isSamePair([a, b], [other.a, other.b]));
}

/** Adds the pair, or replaces the one with its id. A duplicate changes nothing. */
export function withPair(pairs: SavedPair[], pair: SavedPair): SavedPair[] {
  if (isDuplicate(pairs, pair, pair.id)) return pairs;
  return pairs.some(({ id }) => id === pair.id)
    ? pairs.map((other) => (other.id === pair.id ? pair : other))
    : [...pairs, pair];
}
