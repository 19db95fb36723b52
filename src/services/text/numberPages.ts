import { factorsOf, kindOf, type NumberKind } from '../numbers/primes';
import { countFrom } from '../numbers/range';
import {
  type DotRows,
  fewestTallRows,
  fullBlocks,
  leftOver,
  onItsSide,
  rowLength,
  singleRow,
} from '../teaching/dots';
import { AGAIN, type Caption, describeDots } from './dotsText';
import { explainKind, justTwoFactors, writeKind } from './factorText';
import { inWords, writeList } from './phrases';

type Page = Omit<Caption, 'headline' | 'subject'>;

export const notAFactor = (dots: DotRows): string =>
  `${describeDots(dots)} So ${dots.rows} is not a factor of ${dots.count}.`;

/** "3 and 4 are factors". */
function factorsShown(block: DotRows): string {
  const length = rowLength(block);
  return block.rows === length
    ? `${length} is a factor`
    : `${block.rows} and ${length} are factors`;
}

export const oneRowWorks = (n: number): string =>
  `One row always works. So 1 and ${n} are factors of ${n}.`;

export function countFactors(n: number): string {
  const factors = factorsOf(n);
  return `${n} has ${inWords(factors.length)} factors: ${writeList(factors)}.`;
}

/** A page for each factor pair, and one that counts the factors. */
function compositePages(n: number): Page[] {
  const [squarest, ...others] = fullBlocks(n).slice(0, -1);
  const next = 'More factors';
  return [
    {
      dots: squarest,
      text: `${describeDots(squarest)} So ${factorsShown(squarest)}, as well as 1 and ${n}.`,
      next,
    },
    ...others.map((dots) => ({
      dots,
      text: `${describeDots(dots)} So ${factorsShown(dots)} of ${n} too.`,
      next,
    })),
    { dots: singleRow(n), text: oneRowWorks(n), next: 'All factors' },
    {
      dots: squarest,
      text: `${countFactors(n)} More than two makes it composite, not prime!`,
      next: AGAIN,
    },
  ];
}

const tryRows = (rows: number): string => `Try ${rows}\u00a0rows`;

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
  const lastTry = fewestTallRows(n);
  const long = onItsSide({ count: n, rows: lastTry + 1 });
  // 2, 3, 5 and 7 are small enough to try everything.
  if (long.rows < 2) {
    const text = `${n} rows work, but that is just our first line, standing up.`;
    return [
      ...failingPages(n, n - 1, tryRows(n)),
      { dots: { count: n, rows: n }, text, next: 'Next' },
    ];
  }
  const tall = onItsSide(long);

  return [
    ...failingPages(n, lastTry, 'More rows'),
    {
      dots: tall,
      text: 'Even more rows make a tall block, like this one. Turn it on its side!',
      next: 'Turn it',
    },
    {
      dots: long,
      showing: 'turned',
      text: `Now it has ${long.rows} rows. We tried ${long.rows} rows already!`,
      next: 'Next',
    },
    {
      dots: tall,
      text: 'Every tall block is one we tried, standing up. So we can stop.',
      next: 'Next',
    },
  ];
}

function primePages(n: number): Page[] {
  const dots = singleRow(n);
  return [
    {
      dots,
      text: `One row works, so 1 and ${n} are factors. A prime has no others. Let’s check!`,
      next: tryRows(2),
    },
    ...tryingPages(n),
    {
      dots,
      text: `Only a single line works, so ${n} is prime. It has ${justTwoFactors(n)}. Tap another number!`,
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
  return {
    headline: `${n} is ${fits ? '' : 'not '}a multiple of ${base}`,
    subject: fits ? 'multiple' : 'other',
    text: `${describeDots(dots)} Counting in ${base}s ${fits ? 'lands on' : 'jumps past'} ${n}.`,
    dots,
    showing: 'counted',
  };
}
