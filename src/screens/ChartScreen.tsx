import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { PICTURE_INSET, PictureCard } from '@/components/Card';
import { ChartCaption } from '@/components/chart/ChartCaption';
import { NeitherTag } from '@/components/chart/NeitherTag';
import { ViewSelector } from '@/components/chart/ViewSelector';
import { clamp } from '@/components/geometry';
import type { FillTone } from '@/components/grid/GridFill';
import { COLUMNS } from '@/components/grid/gridShapes';
import { HundredGrid } from '@/components/grid/HundredGrid';
import { ScreenFrame } from '@/components/ScreenFrame';
import { useMoves } from '@/hooks/useMoves';
import { usePreview } from '@/hooks/usePreview';
import { useViewport, type Viewport } from '@/hooks/useViewport';
import {
  circleLabel,
  opensFactorization,
  tapCaption,
  viewCaption,
} from '@/services/teaching/chartText';
import { type ChartView, numbersInView } from '@/services/teaching/chartViews';
import { useStore } from '@/store';

const TONES: Partial<Record<ChartView, FillTone>> = { primes: 'prime', composites: 'composite' };

const CAPTION_LINES = 3;
const SMALLEST_PITCH = 28;
const LARGE_CAPTION_ROOM = 110;

/** The largest cell that leaves the selector and the caption in view, and the height left over. */
function fitChart(viewport: Viewport): { pitch: number; spare: number } {
  const { width, height, target, zoom, gap, messageLine } = viewport;
  const labelLines = 2 * 22 * zoom;
  const rest = 2 * target + labelLines + CAPTION_LINES * messageLine + 2 * gap;
  const fitting = (side: number): number => (side - 2 * PICTURE_INSET) / COLUMNS;
  const pitch = clamp(fitting(height - rest), SMALLEST_PITCH, fitting(width));
  return { pitch, spare: height - rest - pitch * COLUMNS };
}

export function ChartScreen(): ReactNode {
  return (
    <ScreenFrame title="Chart">
      <Chart />
    </ScreenFrame>
  );
}

/** Apart from its frame, so that a switch of view redraws only what changes. */
function Chart(): ReactNode {
  const { open } = useMoves();
  const { pitch, spare } = fitChart(useViewport());
  const keptView = useStore((state) => state.settings.lastChartView);
  const [lastTapped, setTapped] = useState<number | null>(null);

  const keepView = useLatestCallback((lastChartView: ChartView) => {
    setTapped(null);
    if (lastChartView !== keptView) void useStore.getState().changeSettings({ lastChartView });
  });
  const { previewed, touchesFor } = usePreview(keepView);
  const view = previewed ?? keptView;
  const tapped = previewed ? null : lastTapped;
  const filled = useMemo(() => numbersInView(view), [view]);
  const tone = TONES[view] ?? 'accent';

  const tap = useLatestCallback((n: number) => {
    if (opensFactorization(n, view) && !open('Factorization', { n: `${n}` })) return;
    setTapped(n);
  });

  return (
    <>
      <ViewSelector value={view} onChange={keepView} touchesFor={touchesFor} />
      <PictureCard style={styles.chart}>
        <NeitherTag pitch={pitch} />
        <HundredGrid
          pitch={pitch}
          idPrefix="cell"
          filled={filled}
          tone={tone}
          marked={tapped}
          labelOf={(n) => circleLabel(n, view)}
          onPress={tap}
        />
      </PictureCard>
      <ChartCaption
        caption={tapped ? tapCaption(tapped, view) : viewCaption(view)}
        tone={tone}
        large={spare >= LARGE_CAPTION_ROOM}
      />
    </>
  );
}

const styles = StyleSheet.create({ chart: { zIndex: 1 } });
