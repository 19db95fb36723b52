import { splitCount } from '../numbers/factorTree';
import { gcf, ladderOf, lcm, leftColumn, type Rung } from '../numbers/ladder';
import { listingSteps, listMultiples, rowBehind } from '../numbers/multiples';
import { factorsOf, isComposite, isPrime } from '../numbers/primes';
import { matchPrimes } from '../numbers/sharedPrimes';
import { type Answers, gcfFromPrimes, type Goal, writeAnswer } from './answerText';
import type { StepNote } from './factorText';
import { withArticle, writeList } from './phrases';

/** One method worked for one pair. Its answers show at `lastStep`. */
export interface Working {
  lastStep: number;
  lineAt: (step: number) => string;
  answers: Answers;
}

export function byMultiples(a: number, b: number): Working {
  const common = lcm(a, b);
  return {
    lastStep: listingSteps(a, b),
    lineAt: (step) => {
      const rows = listMultiples(a, b, step);
      const behind = rowBehind(rows);
      if (behind === null) return `${common} is the first number that is in both rows.`;
      if (step === 0) return `Count in ${a}s and ${b}s until the rows meet. Tap Next or Auto.`;
      const row = rows[behind];
      return `The multiples of ${row[0]} are behind. What is ${row.at(-1)} + ${row[0]}?`;
    },
    answers: { lcm: writeAnswer('LCM', [common]) },
  };
}

export const noteOnRung = ({ divisor, values }: Rung): StepNote => ({
  reason: `${divisor} goes into ${values.join('\u00a0and\u00a0')}`,
});

export function byLadder(a: number, b: number, goal: Goal): Working {
  const ladder = ladderOf([a, b]);
  const { rungs, foot } = ladder;
  const shared = leftColumn(ladder);
  const ending = (): string => {
    if (shared.length === 0) {
      return `No prime goes into both ${a} and ${b}${goal === 'lcm' ? ', so multiply them' : ''}.`;
    }
    const toGcf =
      shared.length > 1 ? 'Multiply the circled primes' : 'The circled prime is the GCF';
    const rule = goal === 'lcm' ? 'Multiply the GCF by those two numbers' : toGcf;
    return `No prime goes into both ${writeList(foot)}. ${rule}.`;
  };
  const lastStep = shared.length > 0 ? shared.length + 1 : 0;
  const lcmFactors = shared.length > 0 ? [gcf(a, b), ...foot] : foot;
  return {
    lastStep,
    lineAt: (step) => {
      if (step === lastStep) return ending();
      if (step === 0) return `Look for a prime that goes into both ${a} and ${b}.`;
      const { divisor, values } = rungs[step - 1];
      const divisions = values.map((value) => `${value} ÷ ${divisor} = ${value / divisor}`);
      return `${divisor} goes into both: ${writeList(divisions)}.`;
    },
    answers: {
      gcf: gcfFromPrimes(shared),
      lcm: goal === 'lcm' ? writeAnswer('LCM', lcmFactors) : undefined,
    },
  };
}

export function sharedFactors(a: number, b: number): number[] {
  return factorsOf(a).filter((factor) => b % factor === 0);
}

export function byFactors(a: number, b: number): Working {
  const shared = sharedFactors(a, b);
  const greatest = Math.max(...shared);
  const line =
    shared.length === 1
      ? 'Only 1 is in both lists, so it is the greatest.'
      : `The factors in dark blue are in both lists. The greatest of them is ${greatest}.`;
  return { lastStep: 0, lineAt: () => line, answers: { gcf: writeAnswer('GCF', [greatest]) } };
}

/** Both trees grow together for this many steps; then their primes are paired, one pair a step. */
export const growingSteps = (a: number, b: number): number =>
  Math.max(splitCount(a), splitCount(b));

export function byPrimes(a: number, b: number): Working {
  const { shared } = matchPrimes(a, b);
  const grown = growingSteps(a, b);
  const lastStep = grown + shared.length + 1;
  const numbers = [...new Set([a, b])];
  const primes = numbers.filter(isPrime);
  const unsplit =
    primes.length > 0
      ? `${writeList(primes)} ${primes.length > 1 ? 'are' : 'is'} prime already. `
      : '';
  return {
    lastStep,
    lineAt: (step) => {
      if (step < grown) {
        return `${unsplit}Split ${writeList(numbers.filter(isComposite))} until only primes are left.`;
      }
      if (step === grown) return `${unsplit}Which primes do both numbers have?`;
      if (step < lastStep) return `Pair ${withArticle(shared[step - grown - 1])} from each number.`;
      if (shared.length === 0) return `${unsplit}No prime is in both rows, so there are no pairs.`;
      return shared.length === 1
        ? `${unsplit}There is one pair, so its prime is the GCF.`
        : 'Take one prime from each pair, and multiply.';
    },
    answers: { gcf: gcfFromPrimes(shared) },
  };
}

/** Stands in for the steps' own lines when they pass too quickly to be read or spoken. */
export const HURRYING_LINE = 'Adding to the row that is behind, until the rows meet.';

/** Said on every visit, because children swap the two. */
export const MEANINGS: Record<Goal, string> = {
  lcm: 'LCM means least common multiple: the smallest number that both go into.',
  gcf: 'GCF (or HCF) means greatest common factor. It is the largest factor of both.',
};
