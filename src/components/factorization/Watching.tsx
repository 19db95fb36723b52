import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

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
import { useFactorStory } from '@/hooks/useFactorStory';
import { useViewport } from '@/hooks/useViewport';
import { factorTree } from '@/services/numbers/factorTree';
import { divisionsOf, ladderOf } from '@/services/numbers/ladder';
import { type FactorMethod, primesFound } from '@/services/teaching/factorStory';
import { noteOn, speakFactorization, writeDivision } from '@/services/text/factorText';
import { storyLine } from '@/services/text/storyText';
import { TARGET } from '@/theme';

import { FactorResult } from './FactorResult';
import { MethodTabs } from './MethodTabs';

interface WatchingProps {
  n: number;
  stepMs: number;
  firstMethod?: FactorMethod;
  /** Without it, the child only watches. */
  onYourTurn?: (method: FactorMethod) => void;
}

/** Plays the app's own factorization of n, as a tree or a ladder. */
export function Watching({
  n,
  stepMs,
  firstMethod = 'tree',
  onYourTurn,
}: WatchingProps): ReactNode {
  const { zoom, roomy } = useViewport();
  const { method, player, chooseMethod } = useFactorStory(n, stepMs, firstMethod);
  const { step } = player;
  const ended = step === player.lastStep;
  const ladder = ladderOf([n]);
  const rungs = primesFound(n, method, step);
  const yourTurn = onYourTurn && (
    <Button
      testID="your-turn"
      nextToDo
      label="Your turn"
      compact={!roomy}
      onPress={() => onYourTurn(method)}
      style={!roomy && styles.inRow}
    />
  );

  const picture = (size: Size): ReactNode =>
    method === 'tree' ? (
      <FactorTree
        tree={factorTree(n, step)}
        layout={layOutNotedTree(n, size, LARGEST_RADIUS * zoom)}
        stepMs={stepMs}
        {...size}
      />
    ) : (
      <DivisionLadder
        ladder={ladder}
        rungsShown={rungs}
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
        text={`${storyLine(n, method, player)}${ended && onYourTurn ? ' Now\u00a0you\u00a0try!' : ''}`}
        unseen={ended ? `${speakFactorization(n)}.` : undefined}
      />
      <FactorResult n={n} method={method} step={step} stepMs={stepMs} />
      <StepControls player={player}>{!roomy && yourTurn}</StepControls>
      {roomy && yourTurn}
    </PictureLayout>
  );
}

const styles = StyleSheet.create({ inRow: { width: TARGET, flexGrow: 1, paddingHorizontal: 0 } });
