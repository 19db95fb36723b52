import { heldBytes } from './support/memory';
import { expect, test } from './support/test';

const VISITS = [
  ['home-chart', 'view-primes', 'cell-97', 'sieve', 'sieve-next', 'view-composites'],
  ['cell-72', 'step-forward', 'your-turn', 'key-6', 'back', 'back'],
  ['home-pickComposites', 'back'],
  ['home-gcfLesson', 'pick-a', 'choose-64', 'tab-primes', 'step-forward', 'back'],
  ['home-guided', 'start', 'back'],
  ['home-progress', 'back', 'home-grownUps', 'back'],
];

const ROUNDS = 4;

/** A round keeps about 5,000, its attempts included. A forgotten listener or timer adds more. */
const MOST_BYTES_A_ROUND = 7500;

test('screens that have been left are let go', async ({ child }) => {
  async function heldAfterVisits() {
    for (let round = 0; round < ROUNDS; round++) await child.tap(...VISITS.flat());
    return heldBytes(child);
  }
  const warm = await heldAfterVisits();
  expect(((await heldAfterVisits()) - warm) / ROUNDS).toBeLessThan(MOST_BYTES_A_ROUND);
});
