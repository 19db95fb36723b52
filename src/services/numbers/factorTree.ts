import { isComposite, isPrime, primeFactors, smallestPrimeFactor } from './primes';
import { assertInRange } from './range';

export interface FactorNode {
  /** Cells are numbered as they are born, from the root's 0, so an id can index a list of them. */
  id: number;
  value: number;
  children: [FactorNode, FactorNode] | null;
  /** Children of a cell that is not expanded are planned, but not yet shown. */
  expanded: boolean;
}

export type ParentNode = FactorNode & { children: [FactorNode, FactorNode] };

/** One cell division: value = factor × rest. */
export interface Split {
  value: number;
  factor: number;
  rest: number;
}

export const splitBy = (value: number, factor: number): Split => ({
  value,
  factor,
  rest: value / factor,
});

export const splitCount = (n: number): number => primeFactors(n).length - 1;

/** The ids of the two cells that a split makes. Splits are counted from 0. */
export function bornIn(split: number): [left: number, right: number] {
  'worklet';
  return [2 * split + 1, 2 * split + 2];
}

/** The split that made a cell; −1 for the root. */
export function splitThatMade(id: number): number {
  'worklet';
  return Math.ceil(id / 2) - 1;
}

export const loneCell = (value: number, id = 0): FactorNode => ({
  id,
  value,
  children: null,
  expanded: false,
});

/** The tree that takes the smallest prime each time, with its first `opened` splits expanded. */
export function factorTree(n: number, opened = Infinity, id = 0): FactorNode {
  assertInRange(n, 2);
  if (isPrime(n)) return loneCell(n, id);
  const prime = smallestPrimeFactor(n);
  return {
    id,
    value: n,
    children: [loneCell(prime, id + 1), factorTree(n / prime, opened - 1, id + 2)],
    expanded: opened > 0,
  };
}

const hasSplit = (cell: FactorNode): cell is ParentNode => cell.expanded;

/** The cells in view, oldest first. */
export function cellsOf(tree: FactorNode): FactorNode[] {
  const below = hasSplit(tree) ? tree.children.flatMap(cellsOf) : [];
  return [tree, ...below.sort((a, b) => a.id - b.id)];
}

export const cellWithId = (tree: FactorNode, id: number): FactorNode => cellsOf(tree)[id];

/** The cells in view that have not split, from left to right. They multiply to the root. */
export function leavesOf(tree: FactorNode): FactorNode[] {
  return hasSplit(tree) ? tree.children.flatMap(leavesOf) : [tree];
}

/** The cells that have split, in the order that they did. */
export function parentsOf(tree: FactorNode): ParentNode[] {
  return cellsOf(tree)
    .filter(hasSplit)
    .sort((a, b) => a.children[0].id - b.children[0].id);
}

export function splitsOf(tree: FactorNode): Split[] {
  return parentsOf(tree).map(({ value, children }) => splitBy(value, children[0].value));
}

function replaceCell(tree: FactorNode, cell: FactorNode): FactorNode {
  if (tree.id === cell.id) return cell;
  if (!hasSplit(tree)) return tree;
  const [left, right] = tree.children;
  return { ...tree, children: [replaceCell(left, cell), replaceCell(right, cell)] };
}

/** Divides one leaf by any of its factors but 1 and itself. */
export function splitLeaf(tree: FactorNode, leaf: FactorNode, factor: number): FactorNode {
  const [left, right] = bornIn(parentsOf(tree).length);
  const children: ParentNode['children'] = [
    loneCell(factor, left),
    loneCell(leaf.value / factor, right),
  ];
  return replaceCell(tree, { ...leaf, children, expanded: true });
}

export function nextToSplit(tree: FactorNode): FactorNode | undefined {
  return leavesOf(tree).find(({ value }) => isComposite(value));
}
