import type { ReactNode } from 'react';

import { COLUMNS, type FillTone } from '@/components/shared/grid/gridShapes';
import { HundredGrid } from '@/components/shared/grid/HundredGrid';
import { Sweep } from '@/components/shared/grid/Sweep';
import { PictureCard } from '@/components/shared/layout/Card';
import { Slot } from '@/components/shared/layout/Slot';
import { usePrevious } from '@/hooks/shared/usePrevious';
import { CHART_NUMBERS } from '@/services/numbers/range';
import { isCrossedOut, keptPrimes, LAST_SIEVE_STEP } from '@/services/numbers/sieve';
import { type ChartView, numbersInView } from '@/services/teaching/chartViews';
import { circleLabel, viewCount } from '@/services/text/chartText';
import { sieveCount, sieveLabel } from '@/services/text/sieveText';

import { Crossings } from './Crossings';
import { GridLegend, LEGEND_HEIGHT } from './GridLegend';

interface ChartGridProps {
  view: ChartView;
  /** The number that the card is about. */
  marked: number;
  sieveStep: number | null;
  onTap: (n: number) => void;
}

const TONES: Partial<Record<ChartView, FillTone>> = { primes: 'prime', composites: 'composite' };

/** With less room than this for a cell, the chart scrolls. */
const SMALLEST_PITCH = 22;

export function ChartGrid({ view, marked, sieveStep, onTap }: ChartGridProps): ReactNode {
  // The view that the chart opens on arrives with the screen, so only a later one sweeps.
  const switched = usePrevious(view) !== view;
  const sweeps = sieveStep === null ? switched : sieveStep === LAST_SIEVE_STEP;
  const filled = sieveStep === null ? numbersInView(view) : keptPrimes(sieveStep);
  // A number that an earlier step crossed out has lost its circle.
  const circled = sieveStep
    ? CHART_NUMBERS.filter((n) => !isCrossedOut(n, sieveStep - 1))
    : undefined;
  const tone = TONES[view] ?? 'accent';
  const count = sieveStep === null ? viewCount(view) : sieveCount(sieveStep);
  const labelOf = (n: number): string =>
    sieveStep === null ? circleLabel(n, view) : sieveLabel(n, sieveStep);
  return (
    <PictureCard>
      <Slot minHeight={(COLUMNS + LEGEND_HEIGHT) * SMALLEST_PITCH}>
        {({ width, height }) => {
          const pitch = Math.min(width / COLUMNS, height / (COLUMNS + LEGEND_HEIGHT));
          return (
            <>
              <GridLegend pitch={pitch} count={count} tone={tone} />
              <HundredGrid
                pitch={pitch}
                idPrefix="cell"
                circled={circled}
                filled={filled}
                tone={tone}
                marked={marked}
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
