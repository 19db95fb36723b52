import type { ReactNode } from 'react';

import { Button } from '@/components/shared/controls/Buttons';
import { StepControls } from '@/components/shared/controls/StepControls';
import { DivisionLadder, leastLadderHeight } from '@/components/shared/ladder/DivisionLadder';
import { PictureCard } from '@/components/shared/layout/Card';
import { PictureLayout } from '@/components/shared/layout/PictureLayout';
import { Slot } from '@/components/shared/layout/Slot';
import type { Size } from '@/components/shared/shapes/geometry';
import { Message } from '@/components/shared/text/Message';
import { FactorTree, LARGEST_RADIUS } from '@/components/shared/tree/FactorTree';
import { layOutNotedTree } from '@/components/shared/tree/treeLayout';
import { useFactorStory } from '@/hooks/screens/useFactorStory';
import { useViewport } from '@/hooks/shared/useViewport';
import { factorTree } from '@/services/numbers/factorTree';
import { divisionsOf, ladderOf } from '@/services/numbers/ladder';
import type { FactorMethod } from '@/services/teaching/factorStory';
import { noteOn, speakFactorization, writeDivision } from '@/services/text/factorText';
import { INVITATION, storyLine } from '@/services/text/storyText';

import { FactorResult } from './FactorResult';
import { MethodTabs } from './MethodTabs';

interface WatchingProps {
  n: number;
  firstMethod?: FactorMethod;
  /** Without it, the child only watches. */
  onPractice?: (method: FactorMethod) => void;
}

/** Plays the app's own factorization of n, as a tree or a ladder. */
export function Watching({ n, firstMethod = 'tree', onPractice }: WatchingProps): ReactNode {
  const { method, player, chooseMethod } = useFactorStory(n, firstMethod);
  const { step } = player;
  const ended = step === player.lastStep;
  const ladder = ladderOf([n]);

  const picture = (size: Size): ReactNode =>
    method === 'tree' ? (
      <NotedTree n={n} splits={step} {...size} />
    ) : (
      <DivisionLadder
        ladder={ladder}
        rungsShown={Math.min(step, ladder.rungs.length)}
        notes={divisionsOf(ladder).map((split) => noteOn(split, writeDivision))}
        {...size}
      />
    );

  return (
    <PictureLayout
      tabs={<MethodTabs value={method} onChange={chooseMethod} />}
      picture={
        <PictureCard>
          <Slot minHeight={leastLadderHeight(Math.max(4, ladder.rungs.length))}>{picture}</Slot>
        </PictureCard>
      }
    >
      <Message
        lines={3}
        text={`${storyLine(n, method, player)}${ended && onPractice ? ` ${INVITATION}` : ''}`}
        unseen={ended ? `${speakFactorization(n)}.` : undefined}
      />
      <FactorResult n={n} method={method} step={step} />
      <StepControls player={player} quiet={onPractice !== undefined} />
      {onPractice && (
        <Button testID="your-turn" nextToDo label="Your turn" onPress={() => onPractice(method)} />
      )}
    </PictureLayout>
  );
}

/** A component of its own, so that the tree is laid out once and not at each step. */
function NotedTree({ n, splits, width, height }: Size & { n: number; splits: number }): ReactNode {
  const { zoom } = useViewport();
  const layout = layOutNotedTree(n, { width, height }, LARGEST_RADIUS * zoom);
  return <FactorTree tree={factorTree(n, splits)} {...{ layout, width, height }} />;
}
