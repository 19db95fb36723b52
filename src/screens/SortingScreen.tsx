import type { ReactNode } from 'react';

import { Watching } from '@/components/factorization/Watching';
import { BoardLayout, BoardScreen } from '@/components/shared/layout/BoardScreen';
import { Dialog } from '@/components/shared/layout/Dialog';
import { Slot } from '@/components/shared/layout/Slot';
import { Message } from '@/components/shared/text/Message';
import { StatusLine } from '@/components/shared/text/StatusLine';
import { RoundResult } from '@/components/sorting/RoundResult';
import { SortingBoard } from '@/components/sorting/SortingBoard';
import { useSortingRound } from '@/hooks/screens/useSortingRound';
import { useAppNavigation } from '@/hooks/shared/useAppNavigation';
import { useHoldMs } from '@/hooks/shared/usePacing';
import { useViewport } from '@/hooks/shared/useViewport';
import type { ScreenProps } from '@/navigation/routes';
import { writeFound } from '@/services/text/gameText';
import { ACTIVITY_TITLES } from '@/services/text/titles';

const GAMES = {
  PickPrimes: { kind: 'prime', activity: 'pickPrimes' },
  PickComposites: { kind: 'composite', activity: 'pickComposites' },
} as const;

export function SortingScreen({ route }: ScreenProps<keyof typeof GAMES>): ReactNode {
  const { kind, activity } = GAMES[route.name];
  const { width, columnWidth, height, wide } = useViewport();
  const { back } = useAppNavigation();
  const holdMs = useHoldMs();
  const { round, message, result, opened, drop, hold, closeOpened, playAgain } = useSortingRound(
    activity,
    kind
  );
  if (!round) return null;

  return (
    <BoardScreen spread title={ACTIVITY_TITLES[activity]}>
      <BoardLayout
        words={
          <>
            <StatusLine progress={writeFound(round)} mistakes={round.mistakes} />
            <Message text={message} />
          </>
        }
      >
        <Slot minHeight={wide ? 180 : 330}>
          {(size) => (
            <SortingBoard
              kind={kind}
              round={round}
              holdMs={holdMs}
              onDrop={drop}
              onHold={hold}
              result={
                result && <RoundResult attempt={result} onPlayAgain={playAgain} onHome={back} />
              }
              {...size}
            />
          )}
        </Slot>
      </BoardLayout>
      {opened && (
        <Dialog
          testID="overlay"
          title={`Prime factors of ${opened}`}
          onClose={closeOpened}
          fill={{ width: wide ? width : columnWidth, height }}
        >
          <Watching key={opened} n={opened} />
        </Dialog>
      )}
    </BoardScreen>
  );
}
