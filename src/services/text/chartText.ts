import { factorsOf } from '../numbers/primes';
import { countFrom } from '../numbers/range';
import {
  type ChartView,
  isInView,
  MULTIPLE_BASES,
  type MultiplesView,
  numbersInView,
  showsMultiples,
} from '../teaching/chartViews';
import { singleRow } from '../teaching/dots';
import { AGAIN, type Caption, describeDots } from './dotsText';
import { justTwoFactors, kindLabel } from './factorText';
import {
  aboutKind,
  countFactors,
  failingPages,
  kindPages,
  multiplePage,
  notAFactor,
  oneRowWorks,
} from './numberPages';
import { writeList } from './phrases';

const KIND_VIEW_NAMES: Record<Exclude<ChartView, MultiplesView>, string> = {
  primes: 'primes',
  composites: 'composites',
};

export function viewName(view: ChartView): string {
  return showsMultiples(view) ? `multiples of ${MULTIPLE_BASES[view]}` : KIND_VIEW_NAMES[view];
}

export const viewCount = (view: ChartView): string =>
  `${numbersInView(view).length} ${viewName(view)}`;

export function circleLabel(n: number, view: ChartView): string {
  if (n === 1) return kindLabel(n);
  if (!isInView(n, view)) return `${n}`;
  return showsMultiples(view) ? `${n}, multiple of ${MULTIPLE_BASES[view]}` : kindLabel(n);
}

/** What a child meets first. Each word is shown before it is used: factor, composite, prime. */
function firstLesson(): Caption[] {
  const six = { headline: 'Factors of 6', subject: 'other' } as const;
  const five = { headline: 'Factors of 5', subject: 'other' } as const;
  const block = { count: 6, rows: 2 };
  const ragged = { count: 6, rows: 4 };
  return [
    {
      ...six,
      headline: '6 dots',
      dots: block,
      text: `${describeDots(block)} None are left over, because 2 × 3 = 6.`,
      next: 'Next',
    },
    {
      ...six,
      dots: block,
      text: '2 rows of 3 use up all the dots. So we call 2 and 3 factors of 6.',
      next: 'Next',
    },
    { ...six, dots: ragged, text: notAFactor(ragged), next: 'Next' },
    {
      ...six,
      dots: singleRow(6),
      text: `${oneRowWorks(6)} We say each factor “goes\u00a0into” 6.`,
      next: 'Next',
    },
    {
      ...aboutKind(6),
      dots: block,
      text: `${countFactors(6)} More than two factors makes it composite!`,
      next: 'Now try\u00a05',
    },
    ...failingPages(5, 4, 'Next').map((page) => ({ ...five, ...page })),
    {
      ...aboutKind(5),
      dots: singleRow(5),
      text: `5 has ${justTwoFactors(5)}. That makes it prime! Now tap any number on the chart.`,
      next: AGAIN,
    },
  ];
}

const PATTERNS: Record<MultiplesView, string> = {
  mult2: 'Multiples of 2 are the even numbers.',
  mult3: 'Here is a trick. For 12, add 1 + 2. The total is a multiple of 3 too.',
  mult5: 'Multiples of 5 end in 5 or 0.',
  mult7: 'Multiples of 7 are the 7 times table.',
  mult10: 'Multiples of 10 end in 0.',
  mult11: 'Up to 99, multiples of 11 have the same digit twice.',
};

function multiplesLesson(view: MultiplesView): Caption[] {
  const base = MULTIPLE_BASES[view];
  // 4 is no view's number, so the block shows which way its rows run.
  const example = multiplePage(4 * base, base);
  const counted = countFrom(1, 4).map((times) => times * base);
  return [
    {
      ...example,
      text: `Each column has ${base} dots. Count in ${base}s: ${counted.join(', ')}. These are ${viewName(view)}.`,
      next: 'Next',
    },
    { ...example, text: `${PATTERNS[view]} Tap any number!`, next: AGAIN },
  ];
}

/** Before any tap: what the view's word means, shown on a small number. */
export function viewCaptions(view: ChartView): Caption[] {
  if (showsMultiples(view)) return multiplesLesson(view);
  if (view === 'primes') return firstLesson();
  const text = `6 has more than two factors: ${writeList(factorsOf(6))}. Tap a composite to split it!`;
  return [{ ...aboutKind(6), dots: { count: 6, rows: 2 }, text }];
}

/** The pages that answer a tap. Where the tap opens Factorization, they are read on coming back. */
export function tapCaptions(n: number, view: ChartView): Caption[] {
  return n > 1 && showsMultiples(view) ? [multiplePage(n, MULTIPLE_BASES[view])] : kindPages(n);
}
