import { type FactorNode, factorTree, nextToSplit, splitsOf } from '../numbers/factorTree';
import { allComposite, primeFactors } from '../numbers/primes';
import { matchPrimes, type PrimesByRegion, type Region } from '../numbers/sharedPrimes';
import type { Verdict } from './verdict';

export type Source = 'a' | 'b';

export interface Placement {
  prime: number;
  source: Source;
  region: Region | null;
}

export interface GuidedState {
  a: number;
  b: number;
  step: 1 | 2 | 3 | 4;
  treeA: FactorNode;
  treeB: FactorNode;
  placements: Placement[];
  mistakes: number;
}

export const OWN_SIDE = { a: 'left', b: 'right' } as const satisfies Record<Source, Region>;

export function beginGuided(a: number, b: number): GuidedState {
  if (!allComposite([a, b])) {
    throw new RangeError(`The guided exercise needs two composites, but got ${a} and ${b}.`);
  }
  const leaves = (n: number, source: Source): Placement[] =>
    primeFactors(n).map((prime) => ({ prime, source, region: null }));
  return {
    a,
    b,
    step: 1,
    treeA: factorTree(a, 0),
    treeB: factorTree(b, 0),
    placements: [...leaves(a, 'a'), ...leaves(b, 'b')],
    mistakes: 0,
  };
}

/** The tree that steps 1 and 2 work on. */
export const treeInHand = (state: GuidedState): FactorNode =>
  state.step === 1 ? state.treeA : state.treeB;

export function splitHeldCell(state: GuidedState, id: number): GuidedState {
  const tree = treeInHand(state);
  if (nextToSplit(tree)?.id !== id) return state;
  const grown = factorTree(tree.value, splitsOf(tree).length + 1);
  return state.step === 1 ? { ...state, treeA: grown } : { ...state, treeB: grown };
}

export function canAdvance(state: GuidedState): boolean {
  if (state.step <= 2) return !nextToSplit(treeInHand(state));
  return state.step === 3 && state.placements.every(({ region }) => region !== null);
}

export function advance(state: GuidedState): GuidedState {
  return canAdvance(state) ? { ...state, step: (state.step + 1) as GuidedState['step'] } : state;
}

/** What the diagram shows. A shared pair shows once. */
export function placedPrimes({ placements }: GuidedState): PrimesByRegion {
  const primesIn = (region: Region, source: Source): number[] =>
    placements
      .filter((leaf) => leaf.region === region && leaf.source === source)
      .map(({ prime }) => prime);
  return {
    left: primesIn('left', 'a'),
    shared: primesIn('shared', 'a'),
    right: primesIn('right', 'b'),
  };
}

/**
 * Copies of a prime are interchangeable, so a drop is judged by what its region still needs. Null
 * when the drop no longer counts, as when the leaf's partner got there first.
 */
export function judgeLeaf(state: GuidedState, index: number, region: Region): Verdict | null {
  const leaf = state.placements[index];
  if (state.step !== 3 || leaf?.region !== null) return null;
  if (region !== 'shared' && region !== OWN_SIDE[leaf.source]) return 'wrong';
  const copiesIn = (primes: PrimesByRegion): number =>
    primes[region].filter((prime) => prime === leaf.prime).length;
  return copiesIn(placedPrimes(state)) < copiesIn(matchPrimes(state.a, state.b))
    ? 'right'
    : 'wrong';
}

export function dropLeaf(state: GuidedState, index: number, region: Region): GuidedState {
  const verdict = judgeLeaf(state, index, region);
  if (!verdict) return state;
  if (verdict === 'wrong') return { ...state, mistakes: state.mistakes + 1 };
  const leaf = state.placements[index];
  const partner = state.placements.find(
    (other) => other.region === null && other.prime === leaf.prime && other.source !== leaf.source
  );
  const moved = region === 'shared' ? [leaf, partner] : [leaf];
  return {
    ...state,
    placements: state.placements.map((other) =>
      moved.includes(other) ? { ...other, region } : other
    ),
  };
}
