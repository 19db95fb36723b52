import { isComposite, primeFactors, smallestPrimeFactor } from './primes';
import { assertInRange } from './range';

export interface FactorNode {
  value: number;
  children: [FactorNode, FactorNode] | null;
  expanded: boolean;
}

/** One cell division: value = prime × rest, where prime is the smallest that goes in. */
export interface Split {
  value: number;
  prime: number;
  rest: number;
}

export function splitOf(value: number): Split {
  const prime = smallestPrimeFactor(value);
  return { value, prime, rest: value / prime };
}

export const splitCount = (n: number): number => primeFactors(n).length - 1;

/** The whole tree of n, with its first `opened` splits expanded. */
export function factorTree(n: number, opened = splitCount(n)): FactorNode {
  assertInRange(n, 2);
  if (!isComposite(n)) return { value: n, children: null, expanded: false };
  const { prime, rest } = splitOf(n);
  return {
    value: n,
    children: [factorTree(prime), factorTree(rest, opened - 1)],
    expanded: opened > 0,
  };
}

/** The expanded splits from the root down. Only a right child can split, so they form a chain. */
export function openSplits({ value, children, expanded }: FactorNode): Split[] {
  if (!children || !expanded) return [];
  const [prime, rest] = children;
  return [{ value, prime: prime.value, rest: rest.value }, ...openSplits(rest)];
}

/** The tree's one composite leaf, or null once only primes are left. */
export function nextToSplit(tree: FactorNode): number | null {
  const tip = openSplits(tree).at(-1)?.rest ?? tree.value;
  return isComposite(tip) ? tip : null;
}
