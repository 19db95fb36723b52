import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { afterPaint } from '@/hooks/shared/afterPaint';
import { useAppNavigation } from '@/hooks/shared/useAppNavigation';
import { isComposite } from '@/services/numbers/primes';
import { LAST_SIEVE_STEP } from '@/services/numbers/sieve';
import { type ChartView, opensFactorization } from '@/services/teaching/chartViews';
import { tapCaptions, viewCaptions } from '@/services/text/chartText';
import type { Caption } from '@/services/text/dotsText';
import { sieveCaption } from '@/services/text/sieveText';
import { useStore } from '@/store';

interface Chart {
  view: ChartView;
  /** Null unless the sieve is running. */
  sieveStep: number | null;
  caption: Caption;
  /** Whether the card shows what it did before any press: an example, or a step of the sieve. */
  atRest: boolean;
  /** Whether the card's page is in the dialog. */
  enlarged: boolean;
  setEnlarged: (enlarged: boolean) => void;
  chooseView: (view: ChartView) => void;
  tap: (n: number) => void;
  startSieve: () => void;
  /** Turns the card's page, or takes the sieve's next step. */
  next: () => void;
  /** Goes to Composites and opens the tapped number, if it is a composite. */
  split?: () => void;
}

const storedView = (): ChartView => useStore.getState().settings.lastChartView;

function pagesFor(view: ChartView, sieveStep: number | null, tapped: number | null): Caption[] {
  if (sieveStep !== null) return [sieveCaption(sieveStep, tapped)];
  return tapped ? tapCaptions(tapped, view) : viewCaptions(view);
}

export function useChart(): Chart {
  const { open } = useAppNavigation();
  // Read once, so that another browser tab cannot change the view in front of the child.
  const [view, setView] = useState(storedView);
  const changeSettings = useStore((state) => state.changeSettings);
  const tapped = useStore((state) => state.chartNumber);
  const showOnChart = useStore((state) => state.showOnChart);
  const [page, setPage] = useState(0);
  const [sieveStep, setSieveStep] = useState<number | null>(null);
  const [enlarged, setEnlarged] = useState(false);

  useEffect(() => () => showOnChart(null), [showOnChart]);

  const goToSieveStep = (step: number | null): void => {
    showOnChart(null);
    setPage(0);
    setEnlarged(false);
    setSieveStep(step);
  };
  const chooseView = useLatestCallback((lastChartView: ChartView) => {
    goToSieveStep(null);
    setView(lastChartView);
    if (lastChartView !== storedView()) void changeSettings({ lastChartView });
  });
  const pages = pagesFor(view, sieveStep, tapped);
  const split = (n: number): void => {
    if (!open('Factorization', { n: `${n}` })) return;
    setEnlarged(false);
    // The chart is about to be covered, so its new view must not hold up the next screen.
    afterPaint(() => {
      chooseView('composites');
      showOnChart(n);
    });
  };

  return {
    view,
    sieveStep,
    caption: pages[page % pages.length],
    atRest: tapped === null && page === 0,
    enlarged,
    setEnlarged,
    chooseView,
    tap: (n) => {
      if (opensFactorization(n, view)) open('Factorization', { n: `${n}` });
      else showOnChart(n);
      setPage(0);
    },
    startSieve: () => goToSieveStep(0),
    next: () => {
      if (sieveStep === null) setPage(page + 1);
      else goToSieveStep(sieveStep < LAST_SIEVE_STEP ? sieveStep + 1 : null);
    },
    split: tapped && isComposite(tapped) ? () => split(tapped) : undefined,
  };
}
