import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PictureCard } from '@/components/shared/layout/Card';
import { Slot } from '@/components/shared/layout/Slot';
import type { Size } from '@/components/shared/shapes/geometry';
import { AppText, TITLE_GROWTH } from '@/components/shared/text/AppText';
import { useViewport } from '@/hooks/shared/useViewport';
import type { NumberPair } from '@/services/numbers/numberPair';
import type { Method } from '@/services/teaching/lessons';
import type { Goal } from '@/services/text/answerText';
import { EVERYDAY_PROBLEMS, type EverydayProblem } from '@/services/text/everydayText';
import { MEANINGS } from '@/services/text/lessonText';
import { sentencePerLine } from '@/services/text/phrases';
import { corner, palette, space } from '@/theme';

import { PICTURES } from './methodPictures';

interface LessonCardProps {
  goal: Goal;
  method: Method;
  pair: NumberPair;
  step: number;
  answered: boolean;
}

/** What the question and its reply take at most, with a little to spare for the picture. */
const QUESTION_HEIGHT = 110;

/** The word's meaning, an everyday question where the picture leaves room for it, and the picture. */
export function LessonCard({ goal, method, pair, step, answered }: LessonCardProps): ReactNode {
  const { zoom } = useViewport();
  const { fontScale } = useWindowDimensions();
  const { Picture, leastHeight } = PICTURES[method];
  const least = leastHeight(pair) * zoom;
  const picture = (room: Size): ReactNode => (
    <Picture key={pair.join()} pair={pair} step={step} room={room} />
  );
  return (
    // It has no control of its own, so the tab stop lets a keyboard scroll it.
    <PictureCard tabIndex={0}>
      <AppText centered color={palette.muted} style={styles.meaning}>
        {MEANINGS[goal]}
      </AppText>
      <Slot minHeight={least}>
        {(size) => (
          <View style={size}>
            {size.height - least >= QUESTION_HEIGHT * zoom * fontScale && (
              <EverydayQuestion {...EVERYDAY_PROBLEMS[goal](pair)} answered={answered} />
            )}
            <Slot key={`${method} ${pair}`}>{picture}</Slot>
          </View>
        )}
      </Slot>
    </PictureCard>
  );
}

function EverydayQuestion({
  question,
  reply,
  answered,
}: EverydayProblem & { answered: boolean }): ReactNode {
  return (
    <View style={styles.question}>
      <AppText testID="question" size="sm" centered mostGrowth={TITLE_GROWTH}>
        {sentencePerLine(question)}
      </AppText>
      <AppText
        testID="reply"
        size="sm"
        bold
        centered
        mostGrowth={TITLE_GROWTH}
        color={palette.accentDark}
      >
        {answered ? reply : '\u00a0'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  meaning: { paddingVertical: 2 },
  question: {
    margin: 2,
    padding: space.xs,
    borderRadius: corner.md,
    backgroundColor: palette.background,
  },
});
