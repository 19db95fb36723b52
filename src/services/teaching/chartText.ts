import { kindOf } from '../numbers/primes';
import { type ChartView, isInView, multipleBase, numbersInView } from './chartViews';
import { explainKind, writeFactorization } from './factorText';

export interface Caption {
  lead: string;
  text: string;
}

const THING_TO_NOTICE: Record<ChartView, string> = {
  primes: 'A prime has exactly two factors, 1 and itself. 2 is the only even prime.',
  composites: 'Each is made of primes. All evens after 2 are here. Tap one to watch it split!',
  mult2: 'Count in 2s. They are the even numbers, and they end in 0, 2, 4, 6 or 8.',
  mult3: 'Count in 3s. Their digits add up to a multiple of 3. For 57, 5 + 7 = 12.',
  mult5: 'Count in 5s. They end in 5 or 0, so they stand in two columns.',
  mult7: 'Count in 7s. Look at 49, 77 and 91: they seem prime, but 7 goes in.',
  mult10: 'Count in 10s. They end in 0, and each is a multiple of both 2 and 5.',
  mult11: 'Count in 11s. Each has the same digit twice, so they make a diagonal.',
};

export function viewName(view: ChartView): string {
  const base = multipleBase(view);
  return base === null ? view : `multiples of ${base}`;
}

export function viewCaption(view: ChartView): Caption {
  return { lead: `${numbersInView(view).length} ${viewName(view)}`, text: THING_TO_NOTICE[view] };
}

export function circleLabel(n: number, view: ChartView): string {
  if (n === 1) return '1, neither';
  if (!isInView(n, view)) return `${n}`;
  const base = multipleBase(view);
  return `${n}, ${base === null ? kindOf(n) : `multiple of ${base}`}`;
}

function explainMultiple(n: number, base: number): string {
  if (n < base) return `${n} is not a multiple of ${base}. The first one is ${base}.`;
  const times = `${n} = ${base} × ${Math.floor(n / base)}`;
  return n % base === 0
    ? `${times}, so it is a multiple of ${base}.`
    : `${times} + ${n % base}, so it is not a multiple of ${base}.`;
}

export function opensFactorization(n: number, view: ChartView): boolean {
  return view === 'composites' && isInView(n, view);
}

/** The answer to a tap. Where the tap opens Factorization, it is read on coming back. */
export function tapCaption(n: number, view: ChartView): Caption {
  if (opensFactorization(n, view)) {
    return { lead: writeFactorization(n), text: 'Tap another composite to watch it split!' };
  }
  const base = multipleBase(view);
  const text = base === null || n === 1 ? explainKind(n) : explainMultiple(n, base);
  return { lead: viewCaption(view).lead, text };
}
