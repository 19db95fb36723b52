import { isSamePair, type NumberPair } from '../numbers/numberPair';
import type { PlaybackCommand } from '../teaching/playback';
import { FIRST_PAIR } from './suggestPair';

/** One stay on a lesson's screen, which decides the pairs that count as attempts. */
export interface LessonVisit {
  pair: NumberPair;
  /** False for the opening pair, until the child presses a tab or a step control. */
  started: boolean;
  /** Whether the latest press was one that leads on to the answer. */
  advancing: boolean;
  /** An answer is `reached` when the child's own press led to it. */
  answer: 'unseen' | 'shown' | 'reached';
  /** Earlier pairs that have counted. */
  counted: NumberPair[];
}

export const OPENING_VISIT: LessonVisit = {
  pair: FIRST_PAIR,
  started: false,
  advancing: false,
  answer: 'unseen',
  counted: [],
};

/** A pair that has stood uncovered for this long was looked at, and not just passed through. */
const READING_MS = 5000;

export function afterPress(visit: LessonVisit, press: PlaybackCommand | 'tab'): LessonVisit {
  return { ...visit, started: true, advancing: ['forward', 'toggle', 'skip'].includes(press) };
}

/** Gives back the same visit if the answer's showing is no news. */
export function withAnswerShown(visit: LessonVisit): LessonVisit {
  const answer = visit.advancing ? 'reached' : 'shown';
  return [answer, 'reached'].includes(visit.answer) ? visit : { ...visit, answer };
}

/** Whether the pair in view counts, after standing uncovered for `stoodMs`. */
export function pairCounts(visit: LessonVisit, stoodMs: number, leaving: boolean): boolean {
  const { pair, started, answer, counted } = visit;
  if (!started || answer === 'unseen') return false;
  if (counted.some((earlier) => isSamePair(earlier, pair))) return false;
  return answer === 'reached' || stoodMs >= READING_MS || leaving;
}

export function withNewPair(
  visit: LessonVisit,
  pair: NumberPair,
  oldCounted: boolean
): LessonVisit {
  const counted = oldCounted ? [...visit.counted, visit.pair] : visit.counted;
  return { ...OPENING_VISIT, pair, started: true, counted };
}
