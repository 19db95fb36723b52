import { lcm } from './ladder';

/** How many more multiples are listed, after a and b themselves, until both rows reach the LCM. */
export function listingSteps(a: number, b: number): number {
  const common = lcm(a, b);
  return common / a + common / b - 2;
}

/** Both rows after some steps. Each step extends the row that is behind, until they meet. */
export function listMultiples(a: number, b: number, steps: number): [number[], number[]] {
  const rowA = [a];
  const rowB = [b];
  for (let step = 0; step < steps; step++) {
    const lead = a * rowA.length - b * rowB.length;
    if (lead < 0) rowA.push(a * (rowA.length + 1));
    if (lead > 0) rowB.push(b * (rowB.length + 1));
  }
  return [rowA, rowB];
}
