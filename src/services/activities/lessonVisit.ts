import { isSamePair, type NumberPair, type Place } from '../numbers/numberPair';
import { FIRST_PAIR } from './suggestPair';

/** One stay on a lesson's screen, which decides the pairs that count as attempts. */
export interface LessonVisit {
  pair: NumberPair;
  /** False for the opening pair, until the child does something with it. */
  asked: boolean;
  answered: boolean;
  /** The number just changed, while the child may still be on the way to changing the other. */
  halfChanged?: Place;
  /** Earlier pairs that have counted. */
  counted: NumberPair[];
}

export const OPENING_VISIT: LessonVisit = {
  pair: FIRST_PAIR,
  asked: false,
  answered: false,
  counted: [],
};

export const workedOn = (visit: LessonVisit): LessonVisit => ({
  ...visit,
  asked: true,
  halfChanged: undefined,
});

const completesChange = ({ halfChanged }: LessonVisit, changed?: Place): boolean =>
  halfChanged !== undefined && changed === 1 - halfChanged;

/** Whether the pair in view counts, when it is left now or by changing the number `changed`. */
export function pairCounts(visit: LessonVisit, changed?: Place): boolean {
  const { pair, asked, answered, counted } = visit;
  const repeated = counted.some((earlier) => isSamePair(earlier, pair));
  return asked && answered && !repeated && !completesChange(visit, changed);
}

export function withNewPair(visit: LessonVisit, pair: NumberPair, changed?: Place): LessonVisit {
  return {
    pair,
    asked: true,
    answered: false,
    halfChanged: completesChange(visit, changed) ? undefined : changed,
    counted: pairCounts(visit, changed) ? [...visit.counted, visit.pair] : visit.counted,
  };
}
