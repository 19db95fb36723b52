import { factorsOf, isComposite, kindOf, type NumberKind } from '../numbers/primes';
import { countFrom } from '../numbers/range';
import {
  type DotRows,
  fullBlocks,
  leftOver,
  onItsSide,
  rowLength,
  singleRow,
  tallBlocks,
} from '../teaching/dots';
import { AGAIN, type Caption, describeDots } from './dotsText';
import { explainKind, justTwoFactors, writeKind } from './factorText';
import { inWords, writeCount, writeList } from './phrases';

type Page = Omit<Caption, 'headline' | 'subject'>;

const notAFactor = (dots: DotRows): string =>
  `${describeDots(dots)} So ${dots.rows} is not a factor of ${dots.count}.`;

/** "So 3 and 4 are factors of 12." */
export function factorsShown(block: DotRows): string {
  const { count, rows } = block;
  const length = rowLength(block);
  const factors = rows === length ? `${rows} is a factor` : `${rows} and ${length} are factors`;
  return `So ${factors} of ${count}.`;
}

export const oneRowWorks = (n: number): string =>
  `One row always works. ${factorsShown(singleRow(n))}`;

export function countFactors(n: number): string {
  const factors = factorsOf(n);
  return `${n} has ${inWords(factors.length)} factors: ${writeList(factors)}.`;
}

/** A page for each factor pair, and one that counts the factors. */
function compositePages(n: number): Page[] {
  const pairs = fullBlocks(n);
  return [
    ...pairs.slice(0, -1).map((dots, found) => ({
      dots,
      pairs: pairs.slice(0, found + 1),
      text: `${describeDots(dots)} ${factorsShown(dots)}`,
      next: 'More factors',
    })),
    { dots: singleRow(n), pairs, text: oneRowWorks(n), next: 'All factors' },
    {
      dots: pairs[0],
      pairs,
      text: `${countFactors(n)} More than two factors makes it composite, not prime!`,
      next: AGAIN,
    },
  ];
}

export const tryRows = (rows: number): string => `Try ${rows}\u00a0rows`;

/** A page for each count of rows from 2 to `last`, all of which fail. */
export function failingPages(count: number, last: number, thenNext: string): Page[] {
  return countFrom(2, last).map((rows) => ({
    dots: { count, rows },
    text: notAFactor({ count, rows }),
    next: rows < last ? tryRows(rows + 1) : thenNext,
  }));
}

/** Tries every count of rows until the block is tall, and then shows why that is enough. */
function tryingPages(n: number): Page[] {
  const [tall, taller] = tallBlocks(n);
  const lying = onItsSide(tall);
  const turned = { showing: 'turned', next: 'Next' } as const;
  // For 2, 3 and 5, that has tried everything.
  if (!taller) {
    const text = `${n} rows work. But on its side, that is just one row again.`;
    return [...failingPages(n, n - 1, tryRows(n)), { ...turned, dots: lying, text }];
  }
  return [
    ...failingPages(n, tall.rows, 'Turn the dots'),
    {
      ...turned,
      dots: lying,
      text: `On its side, it has ${lying.rows} rows. We already tried ${lying.rows} rows!`,
    },
    {
      ...turned,
      dots: onItsSide(taller),
      text: `${taller.rows} rows turn into ${writeCount(rowLength(taller), 'row')}. We tried that too! All the rest turn like this, so we can stop.`,
    },
  ];
}

function primePages(n: number): Page[] {
  const dots = singleRow(n);
  const pairs = [dots];
  return [
    { dots, pairs, text: `${oneRowWorks(n)} Are there any more?`, next: tryRows(2) },
    ...tryingPages(n),
    {
      dots,
      pairs,
      text: `${n} has ${justTwoFactors(n)}. So ${n} is prime. Tap another number!`,
      next: AGAIN,
    },
  ];
}

const PAGES: Record<NumberKind, (n: number) => Page[]> = {
  prime: primePages,
  composite: compositePages,
  neither: (n) => [{ dots: singleRow(n), text: `${explainKind(n)} Tap another number!` }],
};

export const aboutKind = (n: number): Pick<Caption, 'headline' | 'subject'> => ({
  headline: writeKind(n),
  subject: kindOf(n),
});

/** The pages that show why n is prime, composite or neither. */
export function kindPages(n: number): Caption[] {
  const about = aboutKind(n);
  return PAGES[kindOf(n)](n).map((page) => ({ ...about, ...page }));
}

export function multiplePage(n: number, base: number): Caption {
  const dots = { count: n, rows: base };
  const fits = leftOver(dots) === 0;
  // A composite has its Split button.
  const toDo = isComposite(n) ? '' : ' Tap another number!';
  return {
    headline: `${n} is ${fits ? '' : 'not '}a multiple of ${base}`,
    subject: fits ? 'multiple' : 'other',
    text: `${describeDots(dots)} Counting in ${base}s ${fits ? 'lands on' : 'jumps past'} ${n}.${toDo}`,
    dots,
    showing: 'counted',
  };
}
