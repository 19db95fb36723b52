import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { LAST_SIEVE_STEP } from '@/services/numbers/sieve';
import { tapCaptions, viewCaption } from '@/services/teaching/chartText';
import { type ChartView, opensFactorization } from '@/services/teaching/chartViews';
import type { Caption } from '@/services/teaching/dots';
import { sieveCaption } from '@/services/teaching/sieveText';
import { useStore } from '@/store';

import { useAppNavigation } from './useAppNavigation';

interface Chart {
  view: ChartView;
  tapped: number | null;
  /** Null unless the sieve is running. */
  sieveStep: number | null;
  caption: Caption;
  chooseView: (view: ChartView) => void;
  tap: (n: number) => void;
  startSieve: () => void;
  /** Turns the card's page, or takes the sieve's next step. */
  next: () => void;
}

const storedView = (): ChartView => useStore.getState().settings.lastChartView;

export function useChart(): Chart {
  const { open } = useAppNavigation();
  // Read once, so that another browser tab cannot change the view in front of the child.
  const [view, setView] = useState(storedView);
  const changeSettings = useStore((state) => state.changeSettings);
  const tapped = useStore((state) => state.chartNumber);
  const showOnChart = useStore((state) => state.showOnChart);
  const [page, setPage] = useState(0);
  const [sieveStep, setSieveStep] = useState<number | null>(null);

  useEffect(() => () => showOnChart(null), [showOnChart]);

  const goToSieveStep = (step: number | null): void => {
    showOnChart(null);
    setSieveStep(step);
  };
  const chooseView = useLatestCallback((lastChartView: ChartView) => {
    goToSieveStep(null);
    setView(lastChartView);
    if (lastChartView !== storedView()) void changeSettings({ lastChartView });
  });
  const pages = tapped ? tapCaptions(tapped, view) : [viewCaption(view)];

  return {
    view,
    tapped,
    sieveStep,
    caption: sieveStep === null ? pages[page % pages.length] : sieveCaption(sieveStep, tapped),
    chooseView,
    tap: (n) => {
      if (opensFactorization(n, view) && !open('Factorization', { n: `${n}` })) return;
      showOnChart(n);
      setPage(0);
    },
    startSieve: () => goToSieveStep(0),
    next: () => {
      if (sieveStep === null) setPage(page + 1);
      else goToSieveStep(sieveStep < LAST_SIEVE_STEP ? sieveStep + 1 : null);
    },
  };
}
