import {
  currentCell,
  hasAnotherWay,
  isAppsSplit,
  type Practice,
  type PracticeKey,
} from '../activities/practice';
import { type FactorNode, splitBy, splitsOf } from '../numbers/factorTree';
import { isComposite, isPrimeBySight, primesToTry, smallestPrimeFactor } from '../numbers/primes';
import { LARGEST } from '../numbers/range';
import { explainKind, explainReason, primeEvidence, writeDivision, writeSplit } from './factorText';
import { writeList } from './phrases';

export const PRIME_KEY = 'It’s\u00a0prime';

/** A working's first split, to stand before its primes: "6 × 12 =". */
export function writeStart(tree: FactorNode): string {
  const [{ factor, rest }] = splitsOf(tree);
  return `${factor} × ${rest} =`;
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
  return `${whyWrong(n, key)} ${key >= n ? '' : `So ${key} does not go into ${n}. `}Try\u00a0again.`;
}

/** The test that would have spared a miss on n. */
function advice(n: number): string {
  if (!isComposite(n)) return `test ${writeList(primesToTry(LARGEST))} to spot a prime`;
  switch (smallestPrimeFactor(n)) {
    case 2:
      return 'try 2 on an even number';
    case 3:
      return n < 10 ? 'think of the 3 times table' : 'add the digits to test for 3';
    case 5:
      return 'try 5 when the last digit is 5';
    default:
      return 'try 7 when 2, 3 and 5 fail';
  }
}

/** Undefined when the child went the app's way. */
function compareRoutes({ tree, method }: Practice): string | undefined {
  const asTheApp = splitsOf(tree).map((split) => isAppsSplit(split, method));
  if (!asTheApp[0]) return 'Different start, same primes!';
  return asTheApp.includes(false) ? 'Different way, same primes!' : undefined;
}

function ending(practice: Practice): string {
  const { tree, method, missed } = practice;
  const comparison = compareRoutes(practice);
  if (missed.length > 0) {
    return `You kept going${comparison ? `! ${comparison}` : ', and got there!'}\nNext time, ${advice(missed[0])}.`;
  }
  const sameWay = hasAnotherWay(tree.value, method)
    ? 'Will another way give the same primes?'
    : `You found the primes of ${tree.value}.`;
  return `Every step was right!\n${comparison ?? sameWay}`;
}

export function practiceLine(practice: Practice): string {
  const { method, answer, wrongKeys } = practice;
  const cell = currentCell(practice);
  if (!cell) return ending(practice);
  const question = `${method === 'tree' ? 'What' : 'Which prime'} goes into ${cell.value}?`;
  if (!answer) return `${question} Tap a number, or tap “${PRIME_KEY}”.`;
  const { key, verdict } = answer;
  const { id, value } = answer.cell;
  if (verdict === 'wrong') return explainMiss(value, key, wrongKeys[id]);
  const write = method === 'tree' ? writeSplit : writeDivision;
  return `Yes! ${key === 'prime' ? `${value} is prime` : write(splitBy(value, key))}. ${question}`;
}
