import { gcf, lcm } from '../numbers/ladder';
import { writeProduct } from '../numbers/notation';
import type { NumberPair } from '../numbers/numberPair';
import { productOf } from '../numbers/primes';
import { writeList } from './phrases';

/** "LCM = 6 × 2 × 3 = 36". A lone factor is not repeated. */
export function writeAnswer(name: 'LCM' | 'GCF', factors: readonly number[]): string {
  const working = factors.length > 1 ? `${writeProduct(factors)} = ` : '';
  return `${name} = ${working}${productOf(factors)}`;
}

export function gcfFromPrimes(shared: readonly number[]): string {
  return shared.length > 0 ? writeAnswer('GCF', shared) : 'no shared prime: GCF = 1';
}

export type Goal = 'lcm' | 'gcf';

export type Answers = Partial<Record<Goal, string>>;

/** Shows that an answer fits both numbers: they go into the LCM, and the GCF goes into them. */
export function writeCheck(goal: Goal, pair: NumberPair): string {
  const goesInto = (factor: number, multiple: number): string =>
    `${factor} × ${multiple / factor} = ${multiple}`;
  return writeList(
    pair.map((n) => (goal === 'lcm' ? goesInto(n, lcm(...pair)) : goesInto(gcf(...pair), n)))
  );
}
