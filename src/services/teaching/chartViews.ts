import { kindOf } from '../numbers/primes';
import { assertInRange, CHART_NUMBERS } from '../numbers/range';

export const CHART_VIEWS = [
  'primes',
  'composites',
  'mult2',
  'mult3',
  'mult5',
  'mult7',
  'mult10',
  'mult11',
] as const;

export type ChartView = (typeof CHART_VIEWS)[number];

/** The k of a "multiples of k" view. */
export function multipleBase(view: ChartView): number | null {
  return view.startsWith('mult') ? Number(view.slice('mult'.length)) : null;
}

export function isInView(n: number, view: ChartView): boolean {
  assertInRange(n);
  const base = multipleBase(view);
  if (base !== null) return n % base === 0;
  return kindOf(n) === (view === 'primes' ? 'prime' : 'composite');
}

export function opensFactorization(n: number, view: ChartView): boolean {
  return view === 'composites' && isInView(n, view);
}

export function numbersInView(view: ChartView): number[] {
  return CHART_NUMBERS.filter((n) => isInView(n, view));
}
