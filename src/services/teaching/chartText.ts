import { writeList } from '../numbers/notation';
import { factorsOf, isComposite, isPrime, kindOf, primesToTry } from '../numbers/primes';
import { type ChartView, isInView, multipleBase, numbersInView } from './chartViews';
import { type Caption, describeDots, leftOver } from './dots';
import { explainKind, pastTheSquare } from './factorText';

export function viewName(view: ChartView): string {
  const base = multipleBase(view);
  return base === null ? view : `multiples of ${base}`;
}

export function circleLabel(n: number, view: ChartView): string {
  if (n === 1) return '1, neither';
  if (!isInView(n, view)) return `${n}`;
  const base = multipleBase(view);
  return `${n}, ${base === null ? kindOf(n) : `multiple of ${base}`}`;
}

const PATTERNS: Record<number, string> = {
  2: 'They are the even numbers.',
  3: 'Their digits add up to a multiple of 3.',
  5: 'They end in 5 or 0.',
  7: 'Count in 7s to find them.',
  10: 'They end in 0.',
  11: 'Up to 99, they have the same digit twice.',
};

/** Before any tap: what the view's word means, with a small example. */
export function viewCaption(view: ChartView): Caption {
  const headline = `${numbersInView(view).length} ${viewName(view)}`;
  const base = multipleBase(view);
  if (base !== null) {
    // 3 rows of 3 would not show which way the rows run.
    const count = base * (base === 3 ? 4 : 3);
    return {
      headline,
      subject: 'multiple',
      text: `Multiples of ${base}, like ${count}, fill rows of ${base} with none left over. ${PATTERNS[base]} Tap a number!`,
      dots: { count, perRow: base },
    };
  }
  if (view === 'primes') {
    return {
      headline,
      subject: 'prime',
      text: '7 dots cannot fill a rectangle, only a thin line. A number like that is prime. Tap any number to see its dots!',
      dots: { count: 7, perRow: 3 },
    };
  }
  return {
    headline,
    subject: 'composite',
    text: 'A composite, like 6, fills a rectangle. Its sides, 2 and 3, are called factors of 6. Tap a composite to split it!',
    dots: { count: 6, perRow: 3, rectangle: true },
  };
}

const GO_AND_SPLIT = 'Go to Composites to split it.';

/** A page for each factor pair, from the squarest rectangle to the single row. */
function compositePages(n: number, view: ChartView): Caption[] {
  const factors = factorsOf(n);
  const rowCounts = factors.filter((factor) => factor * factor <= n).reverse();
  return rowCounts.map((rows, page) => {
    const perRow = n / rows;
    const dots = { count: n, perRow, rectangle: true };
    const found = writeList(factors.filter((factor) => factor >= rows && factor <= perRow));
    const sides = rows === perRow ? `${rows} is a factor` : `${rows} and ${perRow} are factors`;
    const lesson = `${describeDots(dots)}, so ${sides} of ${n}`;
    const texts = {
      first: `${lesson}, besides 1 and ${n}. ${view === 'composites' ? '' : GO_AND_SPLIT}`.trim(),
      further: `${lesson}. So far we have ${found}.`,
      last: `${describeDots(dots)}. Now we have all the factors of ${n}: ${found}.`,
    };
    return {
      headline: `${n} is composite`,
      subject: 'composite',
      text: page === 0 ? texts.first : rows === 1 ? texts.last : texts.further,
      dots,
      next: rows === 1 ? 'Again' : 'More factors',
    };
  });
}

/** Why the trying goes from 3 to 5, and from 5 to 7. */
const SKIPS: Record<number, string> = {
  3: ' Skip 4: rows of 4 would split into rows of 2.',
  5: ' Skip 6: rows of 6 would split into rows of 2.',
};

/** A page for each length of row that has to be tried. */
function primePages(n: number): Caption[] {
  const about = { headline: `${n} is prime`, subject: 'prime' } as const;
  const tries = primesToTry(n);
  if (tries.length === 0) {
    const text = `${explainKind(n)} The smallest rectangle, 2 rows of 2, needs 4 dots.`;
    return [{ ...about, text, dots: { count: n, perRow: n, rectangle: true } }];
  }
  return tries.map((perRow, page) => {
    const dots = { count: n, perRow };
    const tried = `Rows of ${perRow} leave ${leftOver(dots)} over`;
    const stop = `We can stop: ${pastTheSquare(n)}`;
    if (tries.length === 1) return { ...about, dots, text: `${explainKind(n)} ${tried}. ${stop}.` };
    if (page === tries.length - 1) {
      const text = `${tried}. ${stop}, so a rectangle would need a shorter side, and none fits.`;
      return { ...about, dots, text, next: 'Again' };
    }
    const failed = `${tried}, so ${perRow} is not a factor of ${n}.`;
    const text = page === 0 ? `${explainKind(n)} ${failed}` : `${failed}${SKIPS[perRow]}`;
    return { ...about, dots, text, next: `Try ${tries[page + 1]}` };
  });
}

function multiplePage(n: number, base: number): Caption {
  const dots = { count: n, perRow: base };
  const fits = leftOver(dots) === 0;
  const lesson = fits ? `, with none left over. So ${base} is a factor of ${n}.` : '.';
  return {
    headline: `${n} is ${fits ? '' : 'not '}a multiple of ${base}`,
    subject: fits ? 'multiple' : 'other',
    text: `${describeDots(dots)}${lesson}${isComposite(n) ? ` Go to Composites to split ${n}.` : ''}`,
    dots,
    dotsSubject: 'multiple',
  };
}

export const ONE_CAPTION: Caption = {
  headline: '1 is neither',
  subject: 'neither',
  text: `${explainKind(1)} A prime has two factors, and a composite has more.`,
  dots: { count: 1, perRow: 1 },
};

/** The pages that answer a tap. Where the tap opens Factorization, they are read on coming back. */
export function tapCaptions(n: number, view: ChartView): Caption[] {
  if (n === 1) return [ONE_CAPTION];
  const base = multipleBase(view);
  if (base !== null) return [multiplePage(n, base)];
  return isPrime(n) ? primePages(n) : compositePages(n, view);
}
