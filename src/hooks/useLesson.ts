import { useCallback, useEffect, useMemo, useRef, useState } from 'react';

import { FIRST_PAIR, type NumberPair } from '@/services/activities/suggestPair';
import type { Activity } from '@/services/records/attempts';
import {
  type Answers,
  autoPace,
  type Goal,
  HURRYING_LINE,
  type Method,
  workOut,
} from '@/services/teaching/lessonSteps';

import { type Outcome, useAttempt } from './useAttempt';
import { type StepPlayer, useStepPlayer } from './useStepPlayer';

interface Lesson {
  pair: NumberPair;
  method: Method;
  line: string;
  answers: Answers;
  player: StepPlayer;
  choosePair: (pair: NumberPair) => void;
  chooseMethod: (method: Method) => void;
}

interface LessonOptions {
  activity: Activity;
  goal: Goal;
  firstMethod: Method;
  stepMs: number;
}

export function useLesson({ activity, goal, firstMethod, stepMs }: LessonOptions): Lesson {
  const [pair, setPair] = useState(FIRST_PAIR);
  const [method, setMethod] = useState(firstMethod);
  const working = useMemo(() => workOut(method, ...pair, goal), [method, pair, goal]);
  const script = useMemo(
    () => ({
      lastStep: working.lastStep,
      stepMs: autoPace(working.lastStep, stepMs),
      autoplay: method !== 'multiples',
    }),
    [working, method, stepMs]
  );
  const { send, ...playback } = useStepPlayer(script);

  // A visit counts once the child has chosen something and an answer has been shown.
  const chose = useRef(false);
  const answered = useRef<NumberPair>(null);
  const outcomeNow = useCallback((): Outcome | null => {
    if (!chose.current || !answered.current) return null;
    return { numbers: [...answered.current], mistakes: 0, completed: true };
  }, []);
  const attempt = useAttempt(activity, outcomeNow);
  useEffect(() => attempt.begin(), [attempt]);

  const done = playback.step === playback.lastStep;
  useEffect(() => {
    if (done) answered.current = pair;
  }, [done, pair]);

  const choices = useMemo(() => {
    const noted =
      <Choice>(apply: (choice: Choice) => void) =>
      (choice: Choice): void => {
        chose.current = true;
        apply(choice);
      };
    return {
      pair: noted<NumberPair>(setPair),
      method: noted<Method>(setMethod),
      step: noted(send),
    };
  }, [send]);

  return {
    pair,
    method,
    line:
      playback.playing && script.stepMs < stepMs ? HURRYING_LINE : working.lineAt(playback.step),
    answers: working.answers,
    player: { ...playback, send: choices.step },
    choosePair: choices.pair,
    chooseMethod: choices.method,
  };
}
