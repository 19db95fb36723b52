import { isComposite, isPrime, primeFactors, smallestPrimeFactor } from './primes';
import { assertInRange } from './range';

export interface FactorNode {
  /** Cells are numbered as they are born: the root is 0, and split k makes 2k − 1 and 2k. */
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

export const hasSplit = (cell: FactorNode): cell is ParentNode => cell.expanded;

/** The cells in view, oldest first. */
export function cellsOf(tree: FactorNode): FactorNode[] {
  const below = hasSplit(tree) ? tree.children.flatMap(cellsOf) : [];
  return [tree, ...below.sort((a, b) => a.id - b.id)];
}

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
  const born = cellsOf(tree).length;
  const children: ParentNode['children'] = [
    loneCell(factor, born),
    loneCell(leaf.value / factor, born + 1),
  ];
  return replaceCell(tree, { ...leaf, children, expanded: true });
}

/** Only for the newest split, so that the ids stay in an unbroken run. */
export function unsplit(tree: FactorNode, { id, value }: ParentNode): FactorNode {
  return replaceCell(tree, loneCell(value, id));
}

export function nextToSplit(tree: FactorNode): FactorNode | undefined {
  return leavesOf(tree).find(({ value }) => isComposite(value));
}
