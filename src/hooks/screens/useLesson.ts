import { useState } from 'react';

import { useAttempt } from '@/hooks/shared/useAttempt';
import { useStepMs } from '@/hooks/shared/usePacing';
import { type StepPlayer, useStepPlayer } from '@/hooks/shared/useStepPlayer';
import {
  afterPress,
  OPENING_VISIT,
  pairCounts,
  withAnswerShown,
  withNewPair,
} from '@/services/activities/lessonVisit';
import type { NumberPair } from '@/services/numbers/numberPair';
import { type LessonId, LESSONS, type Method, METHODS } from '@/services/teaching/lessons';
import { autoPace, type PlaybackCommand } from '@/services/teaching/playback';
import type { Answers } from '@/services/text/answerText';
import { HURRYING_LINE } from '@/services/text/lessonText';

interface Lesson<Id extends LessonId> {
  pair: NumberPair;
  method: Method<Id>;
  line: string;
  answers: Answers;
  player: StepPlayer;
  choosePair: (pair: NumberPair) => void;
  chooseMethod: (method: Method<Id>) => void;
  setPicking: (picking: boolean) => void;
}

export function useLesson<Id extends LessonId>(activity: Id): Lesson<Id> {
  const stepMs = useStepMs();
  const { goal, methods } = LESSONS[activity];
  const [visit, setVisit] = useState(OPENING_VISIT);
  const [method, setMethod] = useState(methods[0]);
  const [picking, setPicking] = useState(false);
  const { pair } = visit;
  const { lastStep, lineAt, answers } = METHODS[method].workOut(pair[0], pair[1], goal);
  const pace = autoPace(lastStep, stepMs);
  const player = useStepPlayer({ lastStep, stepMs: pace, autoplay: false, covered: picking });
  const seen = player.step === lastStep ? withAnswerShown(visit) : visit;
  if (seen !== visit) setVisit(seen);

  const attempt = useAttempt(activity, (stoodMs, leaving) =>
    pairCounts(visit, stoodMs, leaving)
      ? { numbers: [...pair], mistakes: 0, completed: true }
      : null
  );
  const notePress = (press: PlaybackCommand | 'tab'): void => {
    if (!visit.started) attempt.begin();
    setVisit((now) => afterPress(now, press));
  };

  const { send } = player;
  const restart = (next: Method): void =>
    send(METHODS[next].steps === 'automatic' ? 'replay' : 'rewind');

  return {
    pair,
    method,
    line: player.playing && pace < stepMs ? HURRYING_LINE : lineAt(player.step),
    answers,
    player: {
      ...player,
      send: (command) => {
        notePress(command);
        send(command);
      },
    },
    choosePair: (next) => {
      setVisit(withNewPair(visit, next, attempt.end() !== null));
      attempt.begin();
      restart(method);
    },
    chooseMethod: (next) => {
      if (next === method && visit.started) return;
      notePress('tab');
      setMethod(next);
      restart(next);
    },
    setPicking: (open) => {
      setPicking(open);
      attempt.setCovered(open);
    },
  };
}
