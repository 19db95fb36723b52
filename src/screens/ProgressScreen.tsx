import { type ReactNode, useMemo } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { clamp } from '@/components/geometry';
import { ActivityCard } from '@/components/progress/ActivityCard';
import { ScreenFrame } from '@/components/ScreenFrame';
import { useRowsInBatches } from '@/hooks/useRowsInBatches';
import { ACTIVITY_IDS, summarize } from '@/services/records/attempts';
import { useStore } from '@/store';

export function ProgressScreen(): ReactNode {
  const attempts = useStore((state) => state.attempts);
  const rowsDrawn = useRowsInBatches(attempts.length, 10);
  const summaries = useMemo(
    () => ACTIVITY_IDS.map((activity) => summarize(attempts, activity)),
    [attempts]
  );
  const lengths = summaries.map(({ recent }) => recent.length);
  const rowsAbove = (index: number): number => lengths.slice(0, index).reduce((a, b) => a + b, 0);

  return (
    <ScreenFrame title="Progress" readOnly>
      {attempts.length === 0 ? (
        <Card>
          <AppText testID="progress-empty" size="md" centered>
            No games played yet — try Pick Primes!
          </AppText>
        </Card>
      ) : (
        ACTIVITY_IDS.map((activity, index) => (
          <ActivityCard
            key={activity}
            activity={activity}
            summary={summaries[index]}
            rows={clamp(rowsDrawn - rowsAbove(index), 0, lengths[index])}
          />
        ))
      )}
    </ScreenFrame>
  );
}
