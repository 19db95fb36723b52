import {
  canAdvance,
  type GuidedState,
  judgeLeaf,
  OWN_SIDE,
  placedPrimes,
  treeInHand,
} from '../activities/guided';
import { type FactorNode, nextToSplit, splitBy } from '../numbers/factorTree';
import type { NumberPair } from '../numbers/numberPair';
import { type Region, REGIONS } from '../numbers/sharedPrimes';
import { type Answers, gcfFromPrimes, type Goal, writeAnswer, writeCheck } from './answerText';
import { alreadyPrime, explainSplit } from './factorText';
import { type Definition, withArticle, writeHoldTime } from './phrases';

export const SETUP_TEXT = {
  prompt: 'Pick two composite numbers.',
  hiddenPairs: 'A prime cannot split. Saved pairs with a prime are hidden here.',
};

export const guidedPlan = ([a, b]: NumberPair): Definition[] => [
  ['Steps 1 and 2', `Split ${a} and ${b} into primes.`],
  ['Step 3', 'Sort the primes into two circles.'],
  ['Step 4', 'Find the greatest common factor (GCF). Find the least common multiple (LCM).'],
];

export function guidedInstruction(state: GuidedState, holdMs: number): string {
  if (canAdvance(state)) {
    return `${state.step === 3 ? 'Every prime is in place' : 'Only primes are left'}. Tap Next.`;
  }
  if (state.step === 3) return 'Drag each prime to where it belongs.';
  return `Hold ${nextToSplit(treeInHand(state))?.value} for ${writeHoldTime(holdMs)} to split it.`;
}

export function explainCellHold({ value, children, expanded }: FactorNode): string {
  if (!children) return alreadyPrime(value);
  return expanded ? `${value} has split already.` : explainSplit(splitBy(value, children[0].value));
}

export function regionNames({ a, b }: GuidedState): Record<Region, string> {
  return { left: `Only ${a}`, shared: 'Shared', right: `Only ${b}` };
}

export function explainLeafDrop(state: GuidedState, index: number, region: Region): string {
  const { prime, source } = state.placements[index];
  const [own, other] = source === 'a' ? [state.a, state.b] : [state.b, state.a];
  const quoted = (named: Region): string => `“${regionNames(state)[named].replace(' ', '\u00a0')}”`;
  const right = judgeLeaf(state, index, region) === 'right';
  const otherLacksIt = other % prime !== 0;
  const goesAlone = `So this ${prime} goes in ${quoted(OWN_SIDE[source])}.`;

  if (region === 'shared') {
    if (right)
      return `Yes! Both numbers have ${withArticle(prime)}. That pair counts once, so we keep one ${prime}.`;
    return otherLacksIt
      ? `${other} has no ${prime}. ${goesAlone}`
      : `Every ${prime} of ${other} is in a pair already. ${goesAlone}`;
  }
  if (right) {
    return otherLacksIt
      ? `Yes! ${other} has no ${prime}. ${goesAlone}`
      : `Yes! ${own} has more ${prime}s than ${other} has. ${goesAlone}`;
  }
  if (own === other) return `Both numbers are ${own}, so every prime goes in “Shared”.`;
  return region === OWN_SIDE[source]
    ? `${other} has ${withArticle(prime)} to pair it with. So it goes in “Shared”.`
    : `This ${prime} came from ${own}. So it cannot go in ${quoted(region)}.`;
}

export function guidedRules(state: GuidedState): Record<Goal, string> {
  const rules = [
    '“Shared” is empty.',
    'take the prime in “Shared”.',
    'multiply the primes in “Shared”.',
  ];
  return {
    gcf: `Greatest common factor: ${rules[Math.min(placedPrimes(state).shared.length, 2)]}`,
    lcm: 'Least common multiple: multiply all the primes in the circles.',
  };
}

export function guidedAnswers(state: GuidedState): Answers {
  const placed = placedPrimes(state);
  const everyPrime = REGIONS.flatMap((region) => placed[region]);
  return { gcf: gcfFromPrimes(placed.shared), lcm: writeAnswer('LCM', everyPrime) };
}

export const guidedChecks = ({ a, b }: GuidedState): Answers => ({
  gcf: writeCheck('gcf', [a, b]),
  lcm: writeCheck('lcm', [a, b]),
});
