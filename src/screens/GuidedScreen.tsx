import type { ReactNode } from 'react';

import { GuidedAnswers } from '@/components/guided/GuidedAnswers';
import { GuidedSetup } from '@/components/guided/GuidedSetup';
import { GuidedSteps } from '@/components/guided/GuidedSteps';
import { BoardScreen } from '@/components/shared/layout/BoardScreen';
import { useGuided } from '@/hooks/screens/useGuided';
import { useAppNavigation } from '@/hooks/shared/useAppNavigation';
import { useHoldMs } from '@/hooks/shared/usePacing';
import { ACTIVITY_TITLES } from '@/services/text/titles';
import { useStore } from '@/store';

export function GuidedScreen(): ReactNode {
  const { back } = useAppNavigation();
  const saved = useStore((state) => state.pairs);
  const holdMs = useHoldMs();
  const { state, start, ...guided } = useGuided();

  return (
    <BoardScreen spread title={ACTIVITY_TITLES.guided}>
      {state === null && <GuidedSetup saved={saved} onStart={start} />}
      {state && state.step < 4 && <GuidedSteps state={state} holdMs={holdMs} {...guided} />}
      {state?.step === 4 && <GuidedAnswers state={state} onFinish={back} />}
    </BoardScreen>
  );
}
