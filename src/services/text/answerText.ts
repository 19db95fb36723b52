import { writeProduct } from '../numbers/notation';
import { productOf } from '../numbers/primes';

/** "LCM = 6 × 2 × 3 = 36". A lone factor is not repeated. */
export function writeAnswer(name: 'LCM' | 'GCF', factors: readonly number[]): string {
  const working = factors.length > 1 ? `${writeProduct(factors)} = ` : '';
  return `${name} = ${working}${productOf(factors)}`;
}

export function gcfFromPrimes(shared: readonly number[]): string {
  return shared.length > 0 ? writeAnswer('GCF', shared) : 'no shared prime: GCF = 1';
}
