import { nextToSplit, splitOf } from '../numbers/factorTree';
import { writeCount } from '../numbers/notation';
import { isPrime } from '../numbers/primes';
import { type Region, REGIONS } from '../numbers/sharedPrimes';
import { gcfFromPrimes, writeAnswer } from '../teaching/answers';
import { alreadyPrime, explainKind, explainSplit } from '../teaching/factorText';
import type { Answers, Goal } from '../teaching/lessonSteps';
import {
  canAdvance,
  type GuidedState,
  judgeLeaf,
  placedPrimes,
  type Placement,
  treeInHand,
} from './guided';
import type { RoundState, SortKind } from './sortingRound';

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

export function explainTileDrop(value: number, kind: SortKind, holdMs: number): string {
  if (isPrime(value) !== (kind === 'prime')) return explainKind(value);
  return kind === 'prime'
    ? `Yes! ${explainKind(value)}`
    : `Yes! ${value} is composite. Hold it for ${writeHoldTime(holdMs)} to see its primes.`;
}

export const placeBeforeHolding = (value: number): string =>
  `Put ${value} in the circle first, then hold it.`;

export function guidedInstruction(state: GuidedState, holdMs: number): string {
  if (state.step === 4) return 'Multiply to find the GCF and the LCM.';
  if (canAdvance(state)) {
    return `${state.step === 3 ? 'Every prime is in place' : 'Only primes are left'}. Press Next.`;
  }
  if (state.step === 3) return 'Drag each prime to where it belongs.';
  return `Hold ${nextToSplit(treeInHand(state))} for ${writeHoldTime(holdMs)} to split it.`;
}

export function explainCellHold(state: GuidedState, value: number): string {
  if (isPrime(value)) return alreadyPrime(value);
  return nextToSplit(treeInHand(state)) === value
    ? explainSplit(splitOf(value))
    : `${value} has split already.`;
}

export function explainLeafDrop(state: GuidedState, leaf: Placement, region: Region): string {
  const { prime, source } = leaf;
  const [own, other] = source === 'a' ? [state.a, state.b] : [state.b, state.a];
  const noPartner = `${other} has no ${other % prime === 0 ? 'spare ' : ''}${prime} to pair it with`;
  switch (judgeLeaf(state, leaf, region)) {
    case 'fits':
      return region === 'shared'
        ? `Yes! Both have a ${prime}. The pair counts once, so its twin goes too.`
        : `Yes! ${noPartner}.`;
    case 'otherSide':
      return own === other
        ? `Both numbers are ${own}, so every prime is shared.`
        : `This ${prime} came from ${own}, so it cannot go on the side of ${other}.`;
    case 'needsSharing':
      return `${other} has a ${prime} to pair it with, so it goes in Shared.`;
    case 'noPartner':
      return `${noPartner}, so it belongs only to ${own}.`;
  }
}

export function guidedRules(state: GuidedState): Record<Goal, string> {
  return {
    gcf:
      placedPrimes(state).shared.length > 0
        ? 'Multiply the shared primes:'
        : 'The middle is empty.',
    lcm: 'Multiply the primes in all three parts:',
  };
}

export function guidedAnswers(state: GuidedState): Answers {
  const placed = placedPrimes(state);
  const everyPrime = REGIONS.flatMap((region) => placed[region]);
  return { gcf: gcfFromPrimes(placed.shared), lcm: writeAnswer('LCM', everyPrime) };
}
