import { type FactorNode, nextToSplit, splitBy } from '../numbers/factorTree';
import { withArticle, writeCount } from '../numbers/notation';
import { isPrime } from '../numbers/primes';
import { type Region, REGIONS } from '../numbers/sharedPrimes';
import { gcfFromPrimes, writeAnswer } from '../teaching/answers';
import { alreadyPrime, explainKind, explainSplit } from '../teaching/factorText';
import type { Answers, Goal } from '../teaching/lessonSteps';
import {
  canAdvance,
  type GuidedState,
  judgeLeaf,
  OWN_SIDE,
  placedPrimes,
  treeInHand,
} from './guided';
import type { RoundState, SortKind } from './sortingRound';
import type { Verdict } from './verdict';

const writeHoldTime = (holdMs: number): string => writeCount(holdMs / 1000, 'second');

export function writeFound({ tiles }: RoundState): string {
  const targets = tiles.filter(({ target }) => target);
  return `Found ${targets.filter(({ placed }) => placed).length} of ${targets.length}`;
}

export function roundPrompt(kind: SortKind, holdMs: number): string {
  return kind === 'prime'
    ? 'Drag every prime into the circle. Leave the composites out.'
    : `Drag every composite into the circle. Hold one there for ${writeHoldTime(holdMs)} to split it.`;
}

export function explainTileDrop(value: number, verdict: Verdict, holdMs: number): string {
  if (verdict === 'wrong') return explainKind(value);
  return isPrime(value)
    ? `Yes! ${explainKind(value)}`
    : `Yes! ${value} is composite. Hold it for ${writeHoldTime(holdMs)} to see its primes.`;
}

export const placeBeforeHolding = (value: number): string =>
  `Put ${value} in the circle first, then hold it.`;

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
  const names = regionNames(state);
  const right = judgeLeaf(state, index, region) === 'right';
  const otherLacksIt = other % prime !== 0;
  const goesAlone = `so this ${prime} goes in “${names[OWN_SIDE[source]]}”.`;

  if (region === 'shared') {
    if (right)
      return `Yes! Both numbers have ${withArticle(prime)}. That pair counts once, so we keep one ${prime}.`;
    return otherLacksIt
      ? `${other} has no ${prime}, ${goesAlone}`
      : `Every ${prime} of ${other} is in a pair already, ${goesAlone}`;
  }
  if (right) {
    return otherLacksIt
      ? `Yes! ${other} has no ${prime}, ${goesAlone}`
      : `Yes! ${own} has more ${prime}s than ${other} has, ${goesAlone}`;
  }
  if (own === other) return `Both numbers are ${own}, so every prime goes in “Shared”.`;
  return region === OWN_SIDE[source]
    ? `${other} has ${withArticle(prime)} to pair it with, so it goes in “Shared”.`
    : `This ${prime} came from ${own}, so it cannot go in “${names[region]}”.`;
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
