import { gcf, lcm } from '../numbers/ladder';
import type { NumberPair } from '../numbers/numberPair';
import type { Goal } from './answerText';

/** What an LCM or a GCF is for, told with the child's own numbers. */
export interface EverydayProblem {
  question: string;
  reply: string;
}

function blinkingLights([a, b]: NumberPair): EverydayProblem {
  const paces =
    a === b
      ? `Both blink every ${a} seconds.`
      : `One blinks every ${a} seconds, the other every ${b}.`;
  return {
    question: `Two lights start together. ${paces} When do they next blink together?`,
    reply: `After ${lcm(a, b)} seconds!`,
  };
}

function cutRibbons([a, b]: NumberPair): EverydayProblem {
  const piece = gcf(a, b);
  const lengths = a === b ? `both ${a}\u00a0cm` : `${a}\u00a0cm and ${b}\u00a0cm`;
  const question = `Two ribbons are ${lengths} long. Cut equal pieces, with none left over. What is the longest a piece can be?`;
  if (a === b) return { question, reply: `${piece} cm! They need no cutting.` };
  if (piece === 1) return { question, reply: 'Just 1 cm! Nothing longer fits both.' };
  const whole = piece === Math.min(a, b) ? ' The short one stays whole.' : '';
  return { question, reply: `${piece} cm!${whole}` };
}

export const EVERYDAY_PROBLEMS: Record<Goal, (pair: NumberPair) => EverydayProblem> = {
  lcm: blinkingLights,
  gcf: cutRibbons,
};
