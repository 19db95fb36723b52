import { COMPOSITES, kindOf, PRIMES } from '../numbers/primes';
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

export type MultiplesView = Exclude<ChartView, 'primes' | 'composites'>;

/** The k of each "multiples of k" view. */
export const MULTIPLE_BASES: Record<MultiplesView, number> = {
  mult2: 2,
  mult3: 3,
  mult5: 5,
  mult7: 7,
  mult10: 10,
  mult11: 11,
};

export const showsMultiples = (view: ChartView): view is MultiplesView => view in MULTIPLE_BASES;

export function isInView(n: number, view: ChartView): boolean {
  assertInRange(n);
  if (showsMultiples(view)) return n % MULTIPLE_BASES[view] === 0;
  return kindOf(n) === (view === 'primes' ? 'prime' : 'composite');
}

export function opensFactorization(n: number, view: ChartView): boolean {
  return view === 'composites' && isInView(n, view);
}

export function numbersInView(view: ChartView): readonly number[] {
  if (!showsMultiples(view)) return view === 'primes' ? PRIMES : COMPOSITES;
  return CHART_NUMBERS.filter((n) => isInView(n, view));
}
