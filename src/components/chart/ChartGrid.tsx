import type { ReactNode } from 'react';

import { COLUMNS, type FillTone } from '@/components/shared/grid/gridShapes';
import { HundredGrid } from '@/components/shared/grid/HundredGrid';
import { Sweep } from '@/components/shared/grid/Sweep';
import { PictureCard } from '@/components/shared/layout/Card';
import { Slot } from '@/components/shared/layout/Slot';
import { usePrevious } from '@/hooks/usePrevious';
import { useViewport } from '@/hooks/useViewport';
import { CHART_NUMBERS } from '@/services/numbers/range';
import { crossedOutBy, keptPrimes, LAST_SIEVE_STEP } from '@/services/numbers/sieve';
import { circleLabel } from '@/services/teaching/chartText';
import { type ChartView, numbersInView } from '@/services/teaching/chartViews';
import { sieveLabel } from '@/services/teaching/sieveText';

import { Crossings } from './Crossings';
import { NeitherTag, TAG_HEIGHT } from './NeitherTag';

interface ChartGridProps {
  view: ChartView;
  tapped: number | null;
  sieveStep: number | null;
  onTap: (n: number) => void;
}

const TONES: Partial<Record<ChartView, FillTone>> = { primes: 'prime', composites: 'composite' };

/** With less room than this for a cell, the chart scrolls. A phone on its side has no more to give. */
const SMALLEST_PITCH = { upright: 26, wide: 23 };

export function ChartGrid({ view, tapped, sieveStep, onTap }: ChartGridProps): ReactNode {
  const { wide } = useViewport();
  // The view that the chart opens on arrives with the screen, so only a later one sweeps.
  const switched = usePrevious(view) !== view;
  const sweeps = sieveStep === null ? switched : sieveStep === LAST_SIEVE_STEP;
  const filled = sieveStep === null ? numbersInView(view) : keptPrimes(sieveStep);
  // A number that an earlier step crossed out has lost its circle.
  const circled = sieveStep
    ? CHART_NUMBERS.filter((n) => !crossedOutBy(n, sieveStep - 1))
    : undefined;
  const tone = TONES[view] ?? 'accent';
  const labelOf = (n: number): string =>
    sieveStep === null ? circleLabel(n, view) : sieveLabel(n, sieveStep);
  return (
    <PictureCard>
      <Slot minHeight={(COLUMNS + TAG_HEIGHT) * SMALLEST_PITCH[wide ? 'wide' : 'upright']}>
        {({ width, height }) => {
          const pitch = Math.min(width / COLUMNS, height / (COLUMNS + TAG_HEIGHT));
          return (
            <>
              <NeitherTag pitch={pitch} />
              <HundredGrid
                pitch={pitch}
                idPrefix="cell"
                circled={circled}
                filled={filled}
                tone={tone}
                marked={tapped}
                labelOf={labelOf}
                onPress={onTap}
              >
                {sieveStep !== null && <Crossings key={sieveStep} step={sieveStep} pitch={pitch} />}
                {sweeps && <Sweep key={view} numbers={filled} tone={tone} pitch={pitch} />}
              </HundredGrid>
            </>
          );
        }}
      </Slot>
    </PictureCard>
  );
}
