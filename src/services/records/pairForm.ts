import { FACTORABLE_RULE, readFactorable } from '../numbers/parse';
import { isDuplicate, LABEL_LIMIT, labelFits, type PairFields, type SavedPair } from './pairs';

const PAIR_LIMIT = 100;

export type PairDraft = Record<keyof PairFields, string>;

export type PairProblems = Partial<Record<keyof PairFields | 'pair', string>>;

export type PairCheck = { fields: PairFields } | { problems: PairProblems };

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
  if (isDuplicate(pairs, fields, editedId)) {
    return { problems: { pair: 'This pair is already saved.' } };
  }
  if (!editedId && pairs.length >= PAIR_LIMIT) {
    return { problems: { pair: `You can save up to ${PAIR_LIMIT} pairs. Delete one first.` } };
  }
  return { fields };
}
