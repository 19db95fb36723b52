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
  [/(\d+) × (\d+) is more than (\d+)/g, (a, b, n) => a * b > n],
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
  [
    /(\d+) dots make (\d+) rows? of (\d+)(?: and (\d+) left over)?/g,
    (n, rows, each, left = 0) => n === rows * each + left && left < each,
  ],
  [/(\d+) dots are too few for a row of (\d+)/g, (n, each) => n < each],
  [
    new RegExp(`${LIST} do(?:es)? not go into \\d+`, 'g'),
    (...list) => list.slice(0, -1).every((d) => list.at(-1) % d !== 0),
  ],
  [
    new RegExp(`all the factors of \\d+: ${LIST}`, 'g'),
    (n, ...list) => `${list}` === `${divisors(n)}`,
  ],
];

const SLIPS =
  /undefined|NaN|null|Infinity|\d\.\d|  |\ba (8|11|18)\b|\ban [2-79]|\b1 (rows|dots)|\b([2-9]|\d\d) row\b/;

/** What is false or badly made in a sentence. */
export function faultsIn(sentence) {
  const words = sentence.replaceAll('\u00a0', ' ');
  const untrue = CLAIMS.flatMap(([pattern, holds]) =>
    (words.match(pattern) ?? []).filter((claim) => !holds(...numbersIn(claim)))
  );
  return untrue.length > 0 || SLIPS.test(words) ? [words] : [];
}
