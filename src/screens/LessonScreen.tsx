import { type ReactNode, useEffect, useRef } from 'react';
import { ScrollView } from 'react-native';

import { LessonCard } from '@/components/lesson/LessonCard';
import { type Segment, Segments } from '@/components/shared/controls/Segments';
import { StepControls } from '@/components/shared/controls/StepControls';
import { PictureLayout } from '@/components/shared/layout/PictureLayout';
import { Screen } from '@/components/shared/layout/Screen';
import { PairChooser } from '@/components/shared/pickers/PairChooser';
import { AnswerLines } from '@/components/shared/text/AnswerLines';
import { Message } from '@/components/shared/text/Message';
import { useLesson } from '@/hooks/screens/useLesson';
import type { ScreenProps } from '@/navigation/routes';
import { CHART_NUMBERS } from '@/services/numbers/range';
import { LESSONS, type Method, METHODS } from '@/services/teaching/lessons';
import { writeCheck } from '@/services/text/answerText';
import { ACTIVITY_TITLES } from '@/services/text/titles';
import { useStore } from '@/store';

const ACTIVITIES = { LcmLesson: 'lcmLesson', GcfLesson: 'gcfLesson' } as const;

const LESSON_NUMBERS = CHART_NUMBERS.slice(1);

/** Each word stands on its own line, so that three tabs fit the narrowest phone. */
function tabOf(value: Method): Segment<Method> {
  const { name } = METHODS[value];
  return { value, label: name.replace(' ', '\n'), spoken: name, testID: `tab-${value}` };
}

export function LessonScreen({ route }: ScreenProps<keyof typeof ACTIVITIES>): ReactNode {
  const activity = ACTIVITIES[route.name];
  const { goal, methods } = LESSONS[activity];
  const saved = useStore((state) => state.pairs);
  const { pair, method, line, answers, player, choosePair, chooseMethod, setPicking } =
    useLesson(activity);
  const { steps } = METHODS[method];
  const answered = player.step === player.lastStep;

  // On a small phone the tallest pictures do not fit, and their ending is at the bottom.
  const page = useRef<ScrollView>(null);
  const nearingEnd = player.step > player.lastStep / 2;
  useEffect(() => {
    if (nearingEnd) page.current?.scrollToEnd();
  }, [nearingEnd]);

  return (
    <Screen spread title={ACTIVITY_TITLES[activity]}>
      <PictureLayout
        scrollRef={page}
        tabs={
          <Segments
            label="Method"
            size="sm"
            segments={methods.map(tabOf)}
            value={method}
            onChange={chooseMethod}
          />
        }
        choices={
          <PairChooser
            pair={pair}
            allowed={LESSON_NUMBERS}
            saved={saved}
            onChange={choosePair}
            onPicking={setPicking}
          />
        }
        picture={
          <LessonCard
            goal={goal}
            method={method}
            pair={pair}
            step={player.step}
            answered={answered}
          />
        }
      >
        <Message text={line} />
        <AnswerLines
          answers={answers}
          checks={{ [goal]: writeCheck(goal, pair) }}
          shown={answered}
        />
        {steps !== 'none' && (
          <StepControls player={player} playLabel={steps === 'byHand' ? 'Auto' : 'Play'} />
        )}
      </PictureLayout>
    </Screen>
  );
}
