import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '@/components/shared/accessibility';
import { Button } from '@/components/shared/controls/Buttons';
import { Card } from '@/components/shared/layout/Card';
import { AppText } from '@/components/shared/text/AppText';
import { useInForeground } from '@/hooks/useInForeground';
import { askGateQuestion, opensGate } from '@/services/activities/gate';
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
    else if (typed.trim() === '') setProblem('Type the answer in digits.');
    else askAgain('That is not it. Here is a new question.');
  }

  return (
    <Card style={styles.card}>
      <AppText color={palette.muted}>This part is for parents and teachers.</AppText>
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
