import type { ReactNode } from 'react';

import { Dialog, dialogRoom } from '@/components/Dialog';
import { BoardFrame } from '@/components/drag/BoardFrame';
import { Factorization } from '@/components/factorization/Factorization';
import { Message } from '@/components/Message';
import { RoundResult } from '@/components/sorting/RoundResult';
import { SortingBoard } from '@/components/sorting/SortingBoard';
import { StatusLine } from '@/components/StatusLine';
import { useMoves } from '@/hooks/useMoves';
import { useHoldMs, useStepMs } from '@/hooks/usePacing';
import { useSortingRound } from '@/hooks/useSortingRound';
import { useViewport } from '@/hooks/useViewport';
import type { ScreenProps } from '@/navigation/routes';
import { writeFound } from '@/services/activities/activityText';
import { ACTIVITY_TITLES } from '@/services/activities/titles';

const GAMES = {
  PickPrimes: { kind: 'prime', activity: 'pickPrimes' },
  PickComposites: { kind: 'composite', activity: 'pickComposites' },
} as const;

export function SortingScreen({ route }: ScreenProps<keyof typeof GAMES>): ReactNode {
  const { kind, activity } = GAMES[route.name];
  const viewport = useViewport();
  const { width, height, messageLine, gap } = viewport;
  const { back } = useMoves();
  const holdMs = useHoldMs();
  const stepMs = useStepMs();
  const game = useSortingRound(activity, kind);
  const { round, result, opened } = game;
  if (!round) return null;

  return (
    <BoardFrame title={ACTIVITY_TITLES[activity]}>
      <StatusLine progress={writeFound(round)} mistakes={round.mistakes} />
      <Message text={game.message} />
      <SortingBoard
        kind={kind}
        round={round}
        width={width}
        height={height - 3 * messageLine - 2 * gap}
        holdMs={holdMs}
        onDrop={game.drop}
        onHold={game.hold}
        result={
          result && <RoundResult attempt={result} onPlayAgain={game.playAgain} onHome={back} />
        }
      />
      {opened && (
        <Dialog testID="overlay" title={`Prime factors of ${opened}`} onClose={game.closeOpened}>
          <Factorization key={opened} n={opened} stepMs={stepMs} {...dialogRoom(viewport)} />
        </Dialog>
      )}
    </BoardFrame>
  );
}
