import { FACTORABLE_RULE, readFactorable } from '../numbers/parse';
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
  if (isDuplicate(pairs, fields, ownId)) return 'This pair is already saved.';
  const full = pairs.length >= PAIR_LIMIT && !pairs.some(({ id }) => id === ownId);
  return full ? `You can save up to ${PAIR_LIMIT} pairs. Delete one first.` : undefined;
}

/** Checks what was typed for a new pair, or for the one with `editedId`. */
export function checkPairDraft(draft: PairDraft, pairs: SavedPair[], editedId?: string): PairCheck {
  const a = readFactorable(draft.a);
  const b = readFactorable(draft.b);
  const label = draft.label.trim();

  const problems: PairProblems = {};
  if (a === null) problems.a = `Type ${FACTORABLE_RULE}.`;
  if (b === null) problems.b = `Type ${FACTORABLE_RULE}.`;
  if (!labelFits(label)) problems.label = `Use up to ${LABEL_LIMIT} characters.`;
  if (a === null || b === null || problems.label) return { problems };

  const fields = { a, b, label: label || null };
  const pair = whyNotSaved(pairs, fields, editedId);
  return pair ? { problems: { pair } } : { fields };
}
