import { lcm } from './ladder';

/** How many more multiples are listed, after a and b themselves, until both rows reach the LCM. */
export function listingSteps(a: number, b: number): number {
  const common = lcm(a, b);
  return common / a + common / b - 2;
}

/** Which row of multiples ends on the smaller number, or null once they have met. */
export function rowBehind([rowA, rowB]: number[][]): 0 | 1 | null {
  const lead = rowA[rowA.length - 1] - rowB[rowB.length - 1];
  return lead === 0 ? null : lead < 0 ? 0 : 1;
}

/** Both rows after some steps. Each step extends the row that is behind, until they meet. */
export function listMultiples(a: number, b: number, steps: number): number[][] {
  const rows = [[a], [b]];
  for (let step = 0; step < steps; step++) {
    const behind = rowBehind(rows);
    if (behind === null) break;
    const row = rows[behind];
    row.push(row[0] * (row.length + 1));
  }
  return rows;
}
