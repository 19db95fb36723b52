import {
  currentCell,
  hasAnotherWay,
  isAppsSplit,
  type Practice,
  type PracticeKey,
} from '../activities/practice';
import { type FactorNode, factorTree, splitBy, splitsOf } from '../numbers/factorTree';
import { isComposite, smallestPrimeFactor } from '../numbers/primes';
import type { FactorMethod } from '../teaching/factorStory';
import {
  explainKind,
  explainReason,
  isPrimeBySight,
  primeEvidence,
  writeDivision,
  writeSplit,
} from './factorText';

export const PRIME_KEY = 'It’s prime';

/** How a working began: "6 × 12" on a tree, "72 ÷ 3" on a ladder. */
export function writeStart(tree: FactorNode, method: FactorMethod): string {
  const [{ value, factor, rest }] = splitsOf(tree);
  return method === 'tree' ? `${factor} × ${rest}` : `${value} ÷ ${factor}`;
}

/** Points at the test that would show n to be composite, without giving its result. */
function nudge(n: number): string {
  switch (smallestPrimeFactor(n)) {
    case 2:
      return `Is ${n} even or odd?`;
    case 3:
      return n < 10
        ? `Is ${n} in the 3 times table?`
        : `Add the digits of ${n}. Does 3 go into the total?`;
    case 5:
      return `Look at the last digit of ${n}.`;
    default:
      return 'Try the primes in order: 2, 3, 5 and 7.';
  }
}

function hint(n: number): string {
  if (isComposite(n)) return `${explainReason(n)} Try ${smallestPrimeFactor(n)}.`;
  return `${isPrimeBySight(n) ? explainKind(n) : primeEvidence(n)} Tap “${PRIME_KEY}”.`;
}

function whyWrong(n: number, key: PracticeKey): string {
  if (key === 'prime') return `${n} is not prime.`;
  if (key === n) return `${n} × 1 gets nowhere: you would still have ${n}.`;
  if (key > n) return `${key} is more than ${n}, so it does not go into ${n}.`;
  return `${n} ÷ ${key} is ${Math.floor(n / key)} with ${n % key} left over.`;
}

function explainMiss(n: number, key: PracticeKey, misses: number): string {
  if (misses > 1) return `${whyWrong(n, key)} Hint:\u00a0${hint(n)}`;
  if (key === 'prime') return `${whyWrong(n, key)} ${nudge(n)}`;
  return `${whyWrong(n, key)} ${key >= n ? 'Try again.' : `So ${key} does not go into ${n}.`}`;
}

function ending({ tree, method }: Practice): string {
  const n = tree.value;
  const asTheApp = splitsOf(tree).map((split) => isAppsSplit(split, method));
  if (!asTheApp[0]) {
    return `You started with ${writeStart(tree, method)}, and the app with ${writeStart(factorTree(n), method)}. Different start, same primes!`;
  }
  if (asTheApp.includes(false))
    return 'You started as the app did, then went your own way. You still got the same primes!';
  return hasAnotherWay(n, method)
    ? 'You went the same way as the app. Will another way give the same primes?'
    : `You found the primes of ${n}, just as the app did!`;
}

export function practiceLine(practice: Practice): string {
  const { method, answer, misses } = practice;
  const cell = currentCell(practice);
  if (!cell) return ending(practice);
  const question = `${method === 'tree' ? 'What' : 'Which prime'} goes into ${cell.value}?`;
  if (!answer) return `${question} Tap a number, or tap “${PRIME_KEY}”.`;
  const { key, verdict } = answer;
  const { id, value } = answer.cell;
  if (verdict === 'wrong') return explainMiss(value, key, misses[id]);
  const write = method === 'tree' ? writeSplit : writeDivision;
  return `Yes! ${key === 'prime' ? `${value} is prime` : write(splitBy(value, key))}. ${question}`;
}
