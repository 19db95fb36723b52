import { readFactorable } from '../numbers/parse';
import { PAIR_TEXT } from '../text/grownUpsText';
import { isDuplicate, LABEL_LIMIT, labelFits, type PairFields, type SavedPair } from './pairs';

const PAIR_LIMIT = 100;

export type PairDraft = Record<keyof PairFields, string>;

export type PairProblems = Partial<Record<keyof PairFields | 'pair', string>>;

export type PairCheck = { fields: PairFields } | { problems: PairProblems };

/** Why the list cannot take these numbers, as a new pair or as the one with `ownId`. */
export function whyNotSaved(
  pairs: SavedPair[],
  fields: PairFields,
  ownId?: string
): string | undefined {
  if (isDuplicate(pairs, fields, ownId)) return PAIR_TEXT.duplicate;
  const full = pairs.length >= PAIR_LIMIT && !pairs.some(({ id }) => id === ownId);
  return full ? PAIR_TEXT.full(PAIR_LIMIT) : undefined;
}

/** Checks what was typed for a new pair, or for the one with `editedId`. */
export function checkPairDraft(draft: PairDraft, pairs: SavedPair[], editedId?: string): PairCheck {
  const a = readFactorable(draft.a);
  const b = readFactorable(draft.b);
  const label = draft.label.trim();

  const problems: PairProblems = {};
  if (a === null) problems.a = PAIR_TEXT.badNumber;
  if (b === null) problems.b = PAIR_TEXT.badNumber;
  if (!labelFits(label)) problems.label = PAIR_TEXT.longLabel(LABEL_LIMIT);
  if (a === null || b === null || problems.label) return { problems };

  const fields = { a, b, label: label || null };
  const pair = whyNotSaved(pairs, fields, editedId);
  return pair ? { problems: { pair } } : { fields };
}
