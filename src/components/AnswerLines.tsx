import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useViewport, type Viewport } from '@/hooks/useViewport';
import type { Answers, Goal } from '@/services/teaching/lessonSteps';
import { LINE_HEIGHT, palette, space, textSize } from '@/theme';

import { AppText } from './AppText';
import { Card } from './Card';
import { useSpokenOnIos } from './Message';

interface AnswerLinesProps {
  answers: Answers;
  /** A line over each answer that says how it was found. */
  rules?: Record<Goal, string>;
}

const GOALS: Goal[] = ['gcf', 'lcm'];

/** The room to keep for answers that are still to come. */
export function answersHeight(answers: Answers, { roomy, zoom }: Viewport): number {
  const line = textSize[roomy ? 'lg' : 'md'] * zoom * LINE_HEIGHT + 2;
  return GOALS.filter((goal) => answers[goal]).length * line + 2 * space.sm;
}

export function AnswerLines({ answers, rules }: AnswerLinesProps): ReactNode {
  const { roomy } = useViewport();
  const goals = GOALS.filter((goal) => answers[goal]);
  useSpokenOnIos(goals.map((goal) => answers[goal]).join('. '));
  return (
    <Card role="alert" style={styles.card}>
      {goals.map((goal) => [
        rules && (
          <AppText key="rule" centered size="sm">
            {rules[goal]}
          </AppText>
        ),
        <AppText
          key="answer"
          testID={`answer-${goal}`}
          bold
          centered
          size={roomy ? 'lg' : 'md'}
          color={palette.accentDark}
        >
          {answers[goal]}
        </AppText>,
      ])}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.sm, gap: 2, backgroundColor: palette.tint },
});
