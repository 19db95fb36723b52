import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/shared/controls/Buttons';
import { PictureLayout } from '@/components/shared/layout/PictureLayout';
import { Slot } from '@/components/shared/layout/Slot';
import { Stars } from '@/components/shared/shapes/Stars';
import { AnswerLines } from '@/components/shared/text/AnswerLines';
import { StatusLine } from '@/components/shared/text/StatusLine';
import type { GuidedState } from '@/services/activities/guided';
import { starsFor } from '@/services/records/attempts';
import { guidedAnswers, guidedChecks, guidedRules } from '@/services/text/guidedText';
import { space } from '@/theme';

import { Venn } from './Venn';
import { layOutVenn } from './vennLayout';

/** Step 4: the finished diagram, and both products written out. */
export function GuidedAnswers({
  state,
  onFinish,
}: {
  state: GuidedState;
  onFinish: () => void;
}): ReactNode {
  return (
    <PictureLayout
      tabs={<StatusLine progress="Step 4 of 4" mistakes={state.mistakes} />}
      picture={
        <Slot minHeight={160}>{(size) => <Venn state={state} layout={layOutVenn(size)} />}</Slot>
      }
    >
      <AnswerLines
        shown
        answers={guidedAnswers(state)}
        checks={guidedChecks(state)}
        rules={guidedRules(state)}
      />
      <View style={styles.ending}>
        <Stars testID="stars" count={starsFor(state.mistakes, true)} size={32} />
        <Button testID="finish" label="Finish" onPress={onFinish} style={styles.finish} />
      </View>
    </PictureLayout>
  );
}

const styles = StyleSheet.create({
  ending: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  finish: { flex: 1 },
});
