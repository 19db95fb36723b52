import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '@/components/shared/accessibility';
import { Button } from '@/components/shared/controls/Buttons';
import { Card } from '@/components/shared/layout/Card';
import { AppText } from '@/components/shared/text/AppText';
import { useInForeground } from '@/hooks/shared/useInForeground';
import { askGateQuestion, opensGate } from '@/services/activities/gate';
import { GATE_TEXT } from '@/services/text/grownUpsText';
import { palette, space } from '@/theme';

import { Field } from './Field';

export function Gate({ onOpen }: { onOpen: () => void }): ReactNode {
  const [question, setQuestion] = useState(() => askGateQuestion(Math.random));
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState<string>();

  const live = useAnnouncement(question.words);

  function askAgain(why?: string): void {
    setQuestion((old) => askGateQuestion(Math.random, old));
    setTyped('');
    setProblem(why);
  }

  // A child who leaves to fetch a calculator comes back to another question.
  const inForeground = useInForeground();
  const [wasInForeground, setWasInForeground] = useState(inForeground);
  if (inForeground !== wasInForeground) {
    setWasInForeground(inForeground);
    if (inForeground) askAgain();
  }

  function submit(): void {
    if (opensGate(question, typed)) onOpen();
    else if (typed.trim() === '') setProblem(GATE_TEXT.empty);
    else askAgain(GATE_TEXT.wrong);
  }

  return (
    <Card style={styles.card}>
      <AppText color={palette.muted}>{GATE_TEXT.intro}</AppText>
      <AppText testID="gate-question" {...live} bold size="lg">
        {question.words}
      </AppText>
      <Field
        testID="gate-answer"
        label="Answer"
        inputMode="numeric"
        value={typed}
        problem={problem}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        button={<Button testID="gate-submit" label="Enter" pressRule="shifts" onPress={submit} />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.sm } });
