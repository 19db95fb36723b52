import { type ReactNode, useMemo, useState } from 'react';

import { useStepPlayer } from '@/hooks/useStepPlayer';
import { useViewport } from '@/hooks/useViewport';
import { factorTree, splitCount } from '@/services/numbers/factorTree';
import { ladderOf } from '@/services/numbers/ladder';
import { factorMoment } from '@/services/teaching/factorStory';
import { DIVISION_SHARE } from '@/theme';

import { PICTURE_INSET, PictureCard } from '../Card';
import type { Room } from '../geometry';
import { DivisionLadder } from '../ladder/DivisionLadder';
import { Message } from '../Message';
import { type Segment, Segments } from '../Segments';
import { StepControls } from '../StepControls';
import { GREEN } from '../tree/divisionShapes';
import { FactorTree } from '../tree/FactorTree';
import { FactorResult, resultHeight } from './FactorResult';

type Form = 'tree' | 'division';

const FORMS: Segment<Form>[] = [
  { value: 'tree', label: 'Factor tree', testID: 'tab-tree' },
  { value: 'division', label: 'Division', testID: 'tab-division' },
];

/** Six levels of readable cells need this much. With less room the page scrolls. */
const LEAST_PICTURE_HEIGHT = 228;

interface FactorizationProps extends Room {
  n: number;
  stepMs: number;
}

/** Plays n's factorization as a tree or a ladder. One player drives both, so they keep in step. */
export function Factorization({ n, stepMs, width, height }: FactorizationProps): ReactNode {
  const viewport = useViewport();
  const { target, gap, messageLine, roomy } = viewport;
  const [form, setForm] = useState<Form>('tree');
  const script = useMemo(() => ({ lastStep: splitCount(n), stepMs, autoplay: true }), [n, stepMs]);
  const player = useStepPlayer(script);
  const ladder = useMemo(() => ladderOf([n]), [n]);
  const { primesFound, message, unseen } = factorMoment(n, player.step);

  const around = 2 * target + 2 * messageLine + resultHeight(viewport) + 4 * gap;
  // Where there is room, a glowing prime stays clear of the card's edge.
  const picture = {
    width: width - 2 * PICTURE_INSET - (roomy ? 2 * gap : 0),
    height: Math.max(LEAST_PICTURE_HEIGHT, Math.floor(height - around - 2 * PICTURE_INSET)),
  };

  return (
    <>
      <Segments label="Method" segments={FORMS} value={form} onChange={setForm} />
      <PictureCard testID="picture">
        {form === 'tree' ? (
          <FactorTree tree={factorTree(n, player.step)} stepMs={stepMs} withNotes {...picture} />
        ) : (
          <DivisionLadder ladder={ladder} rungsShown={primesFound} withNotes {...picture} />
        )}
      </PictureCard>
      <Message text={message} unseen={unseen} />
      <FactorResult
        n={n}
        step={player.step}
        lagMs={form === 'tree' ? stepMs * DIVISION_SHARE * GREEN : 0}
      />
      <StepControls player={player} />
    </>
  );
}
