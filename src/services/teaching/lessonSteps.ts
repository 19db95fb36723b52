import { splitCount } from '../numbers/factorTree';
import { gcf, ladderOf, leftColumn } from '../numbers/ladder';
import { listingSteps, listMultiples } from '../numbers/multiples';
import { writeList } from '../numbers/notation';
import { factorsOf } from '../numbers/primes';
import { matchPrimes } from '../numbers/sharedPrimes';
import { gcfFromPrimes, writeAnswer } from './answers';

export type Goal = 'lcm' | 'gcf';

export type Method = 'multiples' | 'ladder' | 'factors' | 'primes';

export type Answers = Partial<Record<Goal, string>>;

/** One method worked for one pair. Its answers show at `lastStep`. */
export interface Working {
  lastStep: number;
  lineAt: (step: number) => string;
  answers: Answers;
}

function byMultiples(a: number, b: number): Working {
  const lastStep = listingSteps(a, b);
  const endsAt = (step: number): number[] =>
    listMultiples(a, b, step).map((row) => row[row.length - 1]);
  const [common] = endsAt(lastStep);
  return {
    lastStep,
    lineAt: (step) => {
      if (step === lastStep) return `${common} is the first number that is in both rows.`;
      if (step === 0) return 'Tap Next to add a multiple to the row that is behind.';
      const [endA, endB] = endsAt(step);
      const [end, base] = endA < endB ? [endA, a] : [endB, b];
      return `The row of ${base} is behind. What is ${end} + ${base}?`;
    },
    answers: { lcm: writeAnswer('LCM', [common]) },
  };
}

function byLadder(a: number, b: number, goal: Goal): Working {
  const ladder = ladderOf([a, b]);
  const { rungs, foot } = ladder;
  const shared = leftColumn(ladder);
  const ending = (): string => {
    if (shared.length === 0) {
      return `No prime goes into both ${a} and ${b}${goal === 'lcm' ? ', so multiply them' : ''}.`;
    }
    const rule =
      goal === 'lcm' ? 'LCM = GCF × the two numbers at the foot' : 'Multiply the left column';
    return `No prime goes into both ${writeList(foot)}. ${rule}.`;
  };
  const lastStep = shared.length > 0 ? shared.length + 1 : 0;
  const lcmFactors = shared.length > 0 ? [gcf(a, b), ...foot] : foot;
  return {
    lastStep,
    lineAt: (step) => {
      if (step === lastStep) return ending();
      if (step === 0) return `What is the smallest prime that goes into both ${a} and ${b}?`;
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

function byFactors(a: number, b: number): Working {
  const shared = sharedFactors(a, b);
  const greatest = Math.max(...shared);
  const line =
    shared.length === 1
      ? 'Only 1 is in both lists, so it is the greatest.'
      : `The filled factors are in both lists. The greatest of them is ${greatest}.`;
  return { lastStep: 0, lineAt: () => line, answers: { gcf: writeAnswer('GCF', [greatest]) } };
}

/** Both trees grow together for this many steps; then their primes are paired, one pair a step. */
export const growingSteps = (a: number, b: number): number =>
  Math.max(splitCount(a), splitCount(b));

function byPrimes(a: number, b: number): Working {
  const { shared } = matchPrimes(a, b);
  const grown = growingSteps(a, b);
  const lastStep = grown + shared.length + 1;
  return {
    lastStep,
    lineAt: (step) => {
      if (step < grown) return 'Split both numbers until only primes are left.';
      if (step === grown) return 'Only primes are left. Which ones do both numbers have?';
      if (step < lastStep) return `Pair a ${shared[step - grown - 1]} from each number.`;
      return shared.length > 0
        ? 'Multiply one prime from each pair.'
        : 'No prime has a partner in the other number.';
    },
    answers: { gcf: gcfFromPrimes(shared) },
  };
}

const WORKINGS = { multiples: byMultiples, ladder: byLadder, factors: byFactors, primes: byPrimes };

export function workOut(method: Method, a: number, b: number, goal: Goal): Working {
  return WORKINGS[method](a, b, goal);
}

/** Leaves room for slow frames within the 15 s that the longest list may take. */
const LONGEST_AUTO_MS = 13_000;

/** Stands in for the steps' own lines when they pass too quickly to be read or spoken. */
export const HURRYING_LINE = 'Adding to the row that is behind, until the rows meet.';

/** Long lists of multiples speed up. No other method has enough steps to need it. */
export function autoPace(lastStep: number, stepMs: number): number {
  return Math.min(stepMs, LONGEST_AUTO_MS / lastStep);
}
