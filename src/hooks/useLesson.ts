import { useEffect, useState } from 'react';

import {
  OPENING_VISIT,
  pairCounts,
  withNewPair,
  workedOn,
} from '@/services/activities/lessonVisit';
import type { NumberPair, Place } from '@/services/numbers/numberPair';
import { LESSONS, type Method, METHODS } from '@/services/teaching/lessons';
import { type Answers, autoPace, HURRYING_LINE } from '@/services/teaching/lessonSteps';

import { useAttempt } from './useAttempt';
import { type StepPlayer, useStepPlayer } from './useStepPlayer';

interface Lesson {
  pair: NumberPair;
  method: Method;
  line: string;
  answers: Answers;
  player: StepPlayer;
  choosePair: (pair: NumberPair, changed?: Place) => void;
  chooseMethod: (method: Method) => void;
  setPicking: (picking: boolean) => void;
}

export function useLesson(activity: keyof typeof LESSONS, stepMs: number): Lesson {
  const { goal, methods } = LESSONS[activity];
  const [visit, setVisit] = useState(OPENING_VISIT);
  const [method, setMethod] = useState(methods[0]);
  const [picking, setPicking] = useState(false);
  const { pair } = visit;
  const { lastStep, lineAt, answers } = METHODS[method].workOut(pair[0], pair[1], goal);
  const pace = autoPace(lastStep, stepMs);
  const player = useStepPlayer({ lastStep, stepMs: pace, autoplay: false, covered: picking });
  if (player.step === lastStep && !visit.answered) setVisit({ ...visit, answered: true });

  const attempt = useAttempt(activity, () =>
    pairCounts(visit) ? { numbers: [...pair], mistakes: 0, completed: true } : null
  );
  useEffect(() => attempt.begin(), [attempt]);

  const { send } = player;
  const restart = (next: Method): void =>
    send(METHODS[next].steps === 'played' ? 'replay' : 'rewind');

  return {
    pair,
    method,
    line: player.playing && pace < stepMs ? HURRYING_LINE : lineAt(player.step),
    answers,
    player: {
      ...player,
      send: (command) => {
        setVisit(workedOn);
        send(command);
      },
    },
    choosePair: (next, changed) => {
      if (pairCounts(visit, changed)) attempt.end();
      attempt.begin();
      setVisit(withNewPair(visit, next, changed));
      restart(method);
    },
    chooseMethod: (next) => {
      setVisit(workedOn);
      if (next === method) return;
      setMethod(next);
      restart(next);
    },
    setPicking,
  };
}
