import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { askGateQuestion, opensGate } from '@/services/activities/gate';
import { palette, space } from '@/theme';

import { AppText } from '../AppText';
import { Button } from '../Buttons';
import { Card } from '../Card';
import { Field } from './Field';

export function Gate({ onOpen }: { onOpen: () => void }): ReactNode {
  const [question, setQuestion] = useState(() => askGateQuestion(Math.random));
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState<string>();

  function submit(): void {
    if (opensGate(question, typed)) return onOpen();
    if (typed.trim() === '') return setProblem('Type the answer in digits.');
    setProblem('That is not it. Here is a new question.');
    setQuestion(askGateQuestion(Math.random, question));
    setTyped('');
  }

  return (
    <Card style={styles.card}>
      <AppText color={palette.muted}>This part is for parents and teachers.</AppText>
      <AppText testID="gate-question" aria-live="polite" bold size="lg">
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
        button={<Button testID="gate-submit" label="Enter" onPress={submit} />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.sm } });
