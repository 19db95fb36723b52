import { type ReactNode, useEffect, useRef } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';

import { AnswerLines, answersHeight } from '@/components/AnswerLines';
import { AppText } from '@/components/AppText';
import { PICTURE_INSET, PictureCard } from '@/components/Card';
import { LESSON_PLANS } from '@/components/lesson/lessonPlans';
import { MethodPicture } from '@/components/lesson/MethodPicture';
import { Message } from '@/components/Message';
import { PairChooser } from '@/components/pickers/PairChooser';
import { ScreenFrame } from '@/components/ScreenFrame';
import { Segments } from '@/components/Segments';
import { StepControls } from '@/components/StepControls';
import { useLesson } from '@/hooks/useLesson';
import { useStepMs } from '@/hooks/usePacing';
import { useViewport } from '@/hooks/useViewport';
import type { ScreenProps } from '@/navigation/routes';
import { ACTIVITY_TITLES } from '@/services/activities/titles';
import { CHART_NUMBERS } from '@/services/numbers/range';
import { useStore } from '@/store';
import { palette } from '@/theme';

const LESSON_NUMBERS = CHART_NUMBERS.slice(1);

export function LessonScreen({ route }: ScreenProps<keyof typeof LESSON_PLANS>): ReactNode {
  const { activity, goal, meaning, methods } = LESSON_PLANS[route.name];
  const viewport = useViewport();
  const { width, height, target, gap, messageLine } = viewport;
  const stepMs = useStepMs();
  const saved = useStore((state) => state.pairs);
  const lesson = useLesson({ activity, goal, stepMs, firstMethod: methods[0].value });
  const { pair, method, line, answers, player } = lesson;

  // On a small phone the tallest pictures do not fit, and their ending is at the bottom.
  const page = useRef<ScrollView>(null);
  const nearingEnd = player.step > player.lastStep / 2;
  useEffect(() => {
    if (nearingEnd) page.current?.scrollToEnd();
  }, [nearingEnd]);

  const answerRoom = answersHeight(answers, viewport);
  const controlRows = saved.length > 0 ? 4 : 3;
  const around = controlRows * (target + gap) + 4 * messageLine + answerRoom + 3 * gap;

  return (
    <ScreenFrame
      title={ACTIVITY_TITLES[activity]}
      scrollRef={page}
      footer={
        method !== 'factors' && (
          <StepControls player={player} playLabel={method === 'multiples' ? 'Auto' : 'Play'} />
        )
      }
    >
      <AppText centered color={palette.muted}>
        {meaning}
      </AppText>
      <PairChooser
        pair={pair}
        allowed={LESSON_NUMBERS}
        saved={saved}
        onChange={lesson.choosePair}
      />
      <Segments
        label="Method"
        size="sm"
        segments={methods}
        value={method}
        onChange={lesson.chooseMethod}
      />
      <Message text={line} />
      <PictureCard testID="picture" style={styles.picture}>
        <MethodPicture
          key={pair.join()}
          method={method}
          pair={pair}
          step={player.step}
          stepMs={stepMs}
          width={width - 2 * PICTURE_INSET}
          height={Math.floor(height - around - 2 * PICTURE_INSET)}
        />
      </PictureCard>
      <View style={{ minHeight: answerRoom }}>
        {player.step === player.lastStep && <AnswerLines answers={answers} />}
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ picture: { flexGrow: 1 } });
