import { FACTORABLE_RULE } from '../numbers/parse';
import { inWords } from './phrases';

export const askProduct = (a: number, b: number): string =>
  `What is ${inWords(a)} times ${inWords(b)}?`;

export const GATE_TEXT = {
  intro: 'This part is for parents and teachers.',
  empty: 'Type the answer in digits.',
  wrong: 'That is not it. Here is a new question.',
};

export const PAIR_TEXT = {
  none: 'No saved pairs yet. Pairs that you add show up in the lessons.',
  badNumber: `Type ${FACTORABLE_RULE}.`,
  duplicate: 'This pair is already saved.',
  saved: (a: number, b: number): string => `Saved ${a} and ${b}.`,
  longLabel: (limit: number): string => `Use up to ${limit} characters.`,
  full: (limit: number): string => `You can save up to ${limit} pairs. Delete one first.`,
};

export const PROGRESS_TEXT = {
  empty: 'No games played yet — try Pick Primes!',
  saved: 'Attempts and stars are saved on this device.',
  noneSaved: 'No progress is saved.',
  warning: 'Every attempt and star will be deleted for good. Saved pairs and settings stay.',
};
