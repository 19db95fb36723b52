import type { ReactNode } from 'react';

import { useAnnouncement } from '@/components/shared/accessibility';
import { Button } from '@/components/shared/controls/Buttons';
import { BoardLayout } from '@/components/shared/layout/BoardScreen';
import { Slot } from '@/components/shared/layout/Slot';
import { AppText } from '@/components/shared/text/AppText';
import { Message } from '@/components/shared/text/Message';
import { StatusLine } from '@/components/shared/text/StatusLine';
import type { Guided } from '@/hooks/screens/useGuided';
import { useViewport } from '@/hooks/shared/useViewport';
import { canAdvance, type GuidedState, treeInHand } from '@/services/activities/guided';
import { guidedInstruction } from '@/services/text/guidedText';

import { PlaceStep } from './PlaceStep';
import { LEAST_PLACING_HEIGHT } from './placingLayout';
import { SplitStep } from './SplitStep';

interface GuidedStepsProps extends Omit<Guided, 'start'> {
  state: GuidedState;
  holdMs: number;
}

/** Steps 1 to 3, in which the child holds and drags. */
export function GuidedSteps(props: GuidedStepsProps): ReactNode {
  const { state, feedback, hold, drop, next, holdMs } = props;
  const { wide } = useViewport();
  const { step, mistakes } = state;
  const instruction = guidedInstruction(state, holdMs);
  const live = useAnnouncement(instruction);

  return (
    <BoardLayout
      beside={wide}
      words={
        <>
          <StatusLine progress={`Step ${step} of 4`} mistakes={mistakes} />
          <AppText testID="instruction" {...live} bold centered>
            {instruction}
          </AppText>
          <Message text={feedback} />
        </>
      }
      action={<Button testID="next" label="Next" disabled={!canAdvance(state)} onPress={next} />}
    >
      {step <= 2 ? (
        <SplitStep key={step} tree={treeInHand(state)} holdMs={holdMs} onHold={hold} />
      ) : (
        <Slot minHeight={LEAST_PLACING_HEIGHT}>
          {(size) => <PlaceStep state={state} onDrop={drop} {...size} />}
        </Slot>
      )}
    </BoardLayout>
  );
}
