import { composite, divisors, prime } from '../../../e2e/support/maths';

const numbersIn = (words) => words.match(/\d+/g).map(Number);
const LIST = String.raw`\d+(?:(?:, | and )\d+)*`;

/** The claims that the app makes, each with an independent check of it. */
const CLAIMS = [
  [/(\d+) = (\d+) × (\d+)/g, (n, a, b) => n === a * b],
  [/(\d+) ÷ (\d+) = (\d+)/g, (n, a, b) => n === a * b],
  [/(\d+) \+ (\d+) = (\d+)/g, (a, b, n) => n === a + b],
  [
    /(\d+) ÷ (\d+) is (\d+) with (\d+) left over/g,
    (n, d, q, r) => n === d * q + r && r > 0 && r < d,
  ],
  [/(?<!× )\b(\d+) is more than (\d+)/g, (a, b) => a > b],
  [/(\d+) is (?:already )?prime/g, prime],
  [/(\d+) is (?:composite|not prime)/g, composite],
  [/(\d+) is even\b/g, (n) => n % 2 === 0],
  [/(\d+) ends in (\d)/g, (n, digit) => n % 10 === digit],
  [/(\d+) is in the (\d) times table/g, (n, d) => n % d === 0],
  [/(\d+) goes into (\d+)/g, (d, n) => n % d === 0],
  [/(\d+) is a multiple of (\d+)/g, (n, d) => n % d === 0],
  [/(\d+) is not a multiple of (\d+)/g, (n, d) => n % d !== 0],
  [/(\d+) is a factor of (\d+)/g, (d, n) => n % d === 0],
  [/(\d+) is not a factor of (\d+)/g, (d, n) => n % d !== 0],
  [/(\d+) and (\d+) are factors of (\d+)/g, (a, b, n) => a * b === n],
  [/(\d+) dots make (\d+) equal rows of (\d+)/g, (n, rows, each) => n === rows * each],
  [/(\d+) dots are too few to make (\d+) rows/g, (n, rows) => n < rows],
  [/(?<!× )\b(\d+) × (\d+) = (\d+)/g, (a, b, n) => n === a * b],
  [/just two factors: 1 and (\d+)/g, (_, n) => prime(n)],
  [/in (\d+)s lands on (\d+)/g, (d, n) => n % d === 0],
  [/in (\d+)s jumps past (\d+)/g, (d, n) => n % d !== 0],
  [
    new RegExp(`Count in \\d+s: ${LIST}`, 'g'),
    (d, ...list) => list.every((n, i) => n === d * (i + 1)),
  ],
  [/Out go [^.]+\. They make \d+/g, (...list) => list.every((n) => n % list.at(-1) === 0)],
  [
    new RegExp(`${LIST} do(?:es)? not go into \\d+`, 'g'),
    (...list) => list.slice(0, -1).every((d) => list.at(-1) % d !== 0),
  ],
  [
    new RegExp(`\\d+ has [a-z ]+ factors: ${LIST}`, 'g'),
    (n, ...list) => `${list}` === `${divisors(n)}`,
  ],
];

const SLIPS =
  /undefined|NaN|null|Infinity|\d\.\d|  |\ba (8|11|18)\b|\ban [2-79]|\b1 (rows|dots)|\b([2-9]|\d\d) row\b/;

/** A list of numbers counts as one word, and so does a sum. */
export const wordCount = (words) =>
  words.replace(new RegExp(`\\d+(\\s[×÷+=]\\s\\d+)+|${LIST}`, 'g'), '0').split(/\s/).length;

/** What is false, too long or badly made in some sentences. */
export function faultsIn(sentence) {
  const words = sentence.replaceAll('\u00a0', ' ');
  const untrue = CLAIMS.flatMap(([pattern, holds]) =>
    (words.match(pattern) ?? []).filter((claim) => !holds(...numbersIn(claim)))
  );
  const wordy = words.split(/(?<=[.!?])\s/).some((one) => wordCount(one) > 12);
  return untrue.length > 0 || wordy || SLIPS.test(words) ? [words] : [];
}
