import { splitCount } from '../numbers/factorTree';
import {
  COMPOSITES,
  endsLikeAPrime,
  isPrimeBySight,
  primeFactors,
  smallestPrimeFactor,
} from '../numbers/primes';
import { type Random, sample } from '../numbers/random';
import { countFrom } from '../numbers/range';

/** A number that the child has finished, and the number that each wrong key was pressed on. */
export interface Solve {
  n: number;
  missed: number[];
}

/** What a child must know to factorize a number, easiest first. */
const LEVELS = { tableFact: 0, twoSplits: 1, longTree: 2, largePrime: 3, looksPrime: 4 };

function levelOf(n: number): number {
  const largest = Math.max(...primeFactors(n));
  if (isPrimeBySight(largest)) return Math.min(splitCount(n) - 1, LEVELS.longTree);
  // A double digit gives 11 away.
  return largest > 11 && endsLikeAPrime(n) ? LEVELS.looksPrime : LEVELS.largePrime;
}

const BY_LEVEL = Object.values(LEVELS).map((): number[] => []);
for (const n of COMPOSITES) BY_LEVEL[levelOf(n)].push(n);

const SEVERAL_MISSES = 3;

/** So many numbers in a row are always different. */
const DIFFERENT_RUN = 10;

/** Of any run of clean solves, only so many need just one split. */
const ONE_SPLIT = { most: 7, run: 20 };

/** The levels that suit, best first. Past the top, the three hardest take turns. */
function levelsAfter({ n, missed }: Solve): number[] {
  const level = levelOf(n);
  if (missed.length >= SEVERAL_MISSES) return [Math.max(LEVELS.tableFact, level - 1)];
  if (missed.length > 0) return [level];
  return [...countFrom(level + 1, LEVELS.looksPrime), ...countFrom(LEVELS.longTree, level)];
}

function keepLeast(numbers: number[], cost: (n: number) => number): number[] {
  const costs = numbers.map(cost);
  const least = Math.min(...costs);
  return numbers.filter((_, index) => costs[index] === least);
}

/** The number to follow the last of these `solves`. */
export function nextNumber(solves: Solve[], random: Random): number {
  const last = solves[solves.length - 1];
  const met = solves.map(({ n }) => n);
  const levels = levelsAfter(last);
  const clean = last.missed.length === 0;
  const isShort = (n: number): boolean => splitCount(n) === 1;
  const enoughShort =
    clean && met.slice(1 - ONE_SPLIT.run).filter(isShort).length >= ONE_SPLIT.most;
  const recent = met.slice(1 - DIFFERENT_RUN);
  const allowedIn = (level: number): number[] =>
    BY_LEVEL[level].filter((n) => !recent.includes(n) && !(enoughShort && isShort(n)));
  const suited = levels.flatMap(allowedIn);

  const costs: ((n: number) => number)[] = [
    (n) => met.lastIndexOf(n),
    (n) => levels.findIndex((level) => BY_LEVEL[level].includes(n)),
    (n) => Number(clean ? isShort(n) : n % smallestPrimeFactor(last.missed[0]) !== 0),
  ];
  // The top level is small enough to run out.
  const candidates = suited.length > 0 ? suited : allowedIn(LEVELS.largePrime);
  return sample(costs.reduce(keepLeast, candidates), random);
}
