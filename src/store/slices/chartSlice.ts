import type { StoreApi } from 'zustand';

export interface ChartSlice {
  /** The number that the chart's card is about. Factorization can move on to another. */
  chartNumber: number | null;
  showOnChart: (n: number | null) => void;
}

export function chartSlice(set: StoreApi<ChartSlice>['setState']): ChartSlice {
  return { chartNumber: null, showOnChart: (chartNumber) => set({ chartNumber }) };
}
