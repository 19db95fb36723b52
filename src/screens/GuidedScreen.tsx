import type { ReactNode } from 'react';

import { BoardFrame } from '@/components/drag/BoardFrame';
import { GuidedSetup } from '@/components/guided/GuidedSetup';
import { GuidedSteps } from '@/components/guided/GuidedSteps';
import { useGuided } from '@/hooks/useGuided';
import { useMoves } from '@/hooks/useMoves';
import { useHoldMs, useStepMs } from '@/hooks/usePacing';
import { ACTIVITY_TITLES } from '@/services/activities/titles';
import { useStore } from '@/store';

export function GuidedScreen(): ReactNode {
  const { back } = useMoves();
  const saved = useStore((state) => state.pairs);
  const holdMs = useHoldMs();
  const stepMs = useStepMs();
  const { state, start, ...moves } = useGuided();

  return (
    <BoardFrame title={ACTIVITY_TITLES.guided}>
      {state ? (
        <GuidedSteps state={state} moves={moves} holdMs={holdMs} stepMs={stepMs} onFinish={back} />
      ) : (
        <GuidedSetup saved={saved} onStart={start} />
      )}
    </BoardFrame>
  );
}
