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
import { fullBlocks, singleRow } from '../teaching/dots';
import { AGAIN, type Caption, describeDots } from './dotsText';
import { justTwoFactors, kindLabel } from './factorText';
import {
  aboutKind,
  countFactors,
  factorsShown,
  failingPages,
  kindPages,
  multiplePage,
  oneRowWorks,
  tryRows,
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

/**
 * What a child meets first. Each word comes with the picture that shows it: factor, composite,
 * prime. The composite is odd, so that the child does not take prime to mean odd.
 */
function firstLesson(): Caption[] {
  const [next, tryOneRow] = ['Next', 'Try one row'];
  const fifteen = { headline: 'Factors of 15', subject: 'other', next } as const;
  const seven = { headline: 'Factors of 7', subject: 'other', next } as const;
  const pairs = fullBlocks(15);
  const [block, row] = pairs;
  const found = { ...fifteen, dots: block, pairs: [block] };
  const prime = { ...aboutKind(7), dots: singleRow(7), pairs: fullBlocks(7) };
  return [
    { ...found, text: `${describeDots(block)} None are left over. ${factorsShown(block)}` },
    {
      ...found,
      text: '3 is a factor of 15. We can say it another way. 3 “goes into” 15.',
      next: tryRows(2),
    },
    ...failingPages(15, 2, tryOneRow).map((page) => ({ ...fifteen, ...page })),
    { ...fifteen, dots: row, pairs, text: oneRowWorks(15) },
    {
      ...aboutKind(15),
      dots: block,
      pairs,
      text: `${countFactors(15)} A number with more than two factors is called composite.`,
      next: 'Now try 7\u00a0dots',
    },
    ...failingPages(7, 3, tryRows(4)).map((page) => ({ ...seven, ...page })),
    {
      ...seven,
      dots: { count: 7, rows: 4 },
      text: 'With 4 rows, 3 are left over. 5 rows and 6 rows have dots left over too.',
      next: tryOneRow,
    },
    {
      ...prime,
      text: `7 has ${justTwoFactors(7)}. A number with just two factors is called prime.`,
      next,
    },
    {
      ...prime,
      text: 'On the chart, the primes are green. Now tap any number there to see its dots!',
      next: AGAIN,
    },
  ];
}

const PATTERNS: Record<MultiplesView, string> = {
  mult2: 'Multiples of 2 are the even numbers.',
  mult3: 'A trick! Add the digits: 1 + 2 = 3. You always get a multiple of 3.',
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
  const text = `6 has more than two factors: ${writeList(factorsOf(6))}. Tap a composite to split it into primes!`;
  const pairs = fullBlocks(6);
  return [{ ...aboutKind(6), dots: pairs[0], pairs, text }];
}

/** The pages that answer a tap. Where the tap opens Factorization, they are read on coming back. */
export function tapCaptions(n: number, view: ChartView): Caption[] {
  return n > 1 && showsMultiples(view) ? [multiplePage(n, MULTIPLE_BASES[view])] : kindPages(n);
}
