import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GuidedMoves } from '@/hooks/useGuided';
import { useViewport } from '@/hooks/useViewport';
import { guidedAnswers, guidedInstruction, guidedRules } from '@/services/activities/activityText';
import { canAdvance, type GuidedState, treeInHand } from '@/services/activities/guided';
import { starsFor } from '@/services/records/attempts';
import { space } from '@/theme';

import { AnswerLines } from '../AnswerLines';
import { AppText } from '../AppText';
import { Button } from '../Buttons';
import { Message, useSpokenOnIos } from '../Message';
import { Stars } from '../Stars';
import { StatusLine } from '../StatusLine';
import { PlaceStep } from './PlaceStep';
import { SplitStep } from './SplitStep';
import { Venn } from './Venn';
import { layOutVenn } from './vennLayout';

interface GuidedStepsProps {
  state: GuidedState;
  moves: GuidedMoves;
  holdMs: number;
  stepMs: number;
  onFinish: () => void;
}

export function GuidedSteps({
  state,
  moves,
  holdMs,
  stepMs,
  onFinish,
}: GuidedStepsProps): ReactNode {
  const { width, height, target, gap, messageLine } = useViewport();
  const { step, mistakes } = state;
  const room = { width, height: Math.floor(height - 4 * messageLine - target - 4 * gap) };
  const instruction = guidedInstruction(state, holdMs);
  useSpokenOnIos(instruction);

  return (
    <>
      <StatusLine progress={`Step ${step} of 4`} mistakes={mistakes} />
      <AppText testID="instruction" aria-live="polite" bold centered>
        {instruction}
      </AppText>
      {step < 4 && <Message text={moves.feedback} />}
      <View style={[styles.work, { gap: 2 * gap }]}>
        {step <= 2 && (
          <SplitStep
            key={step}
            tree={treeInHand(state)}
            holdMs={holdMs}
            stepMs={stepMs}
            onHold={moves.hold}
            {...room}
          />
        )}
        {step === 3 && <PlaceStep state={state} onDrop={moves.drop} {...room} />}
        {step === 4 && (
          <>
            <Venn state={state} layout={layOutVenn({ width, height: width })} />
            <AnswerLines answers={guidedAnswers(state)} rules={guidedRules(state)} />
          </>
        )}
      </View>
      {/* Finish is not where Next was, so that a double tap cannot skip the answers. */}
      <View style={styles.ending}>
        <View style={styles.half}>
          {step === 4 && <Button testID="finish" label="Finish" onPress={onFinish} />}
        </View>
        <View style={[styles.half, step === 4 && styles.centered]}>
          {step === 4 ? (
            <Stars testID="stars" count={starsFor(mistakes, true)} size={32} />
          ) : (
            <Button testID="next" label="Next" disabled={!canAdvance(state)} onPress={moves.next} />
          )}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  work: { flexGrow: 1, justifyContent: 'center', zIndex: 1 },
  ending: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  half: { flex: 1 },
  centered: { alignItems: 'center' },
});
