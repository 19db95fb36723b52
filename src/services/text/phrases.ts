/** "2", "2 and 3", "2, 3 and 5". */
export function writeList(items: readonly (number | string)[]): string {
  return [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(' and ');
}

/** "a 7", "an 11". */
export const withArticle = (n: number): string =>
  `${/^(8|11$|18$)/.test(`${n}`) ? 'an' : 'a'} ${n}`;

/** Joins each sum with no-break spaces, so that it is never parted across two lines. */
export const keepSumsWhole = (text: string): string =>
  text.replace(/ ([×÷+=]) /g, '\u00a0$1\u00a0');

export function writeCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function writeDuration(seconds: number): string {
  const minutes = Math.floor(seconds / 60);
  return minutes > 0 ? `${minutes} min ${seconds % 60} s` : `${seconds} s`;
}

const NUMBER_WORDS = (
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen ' +
  'fifteen sixteen seventeen eighteen nineteen twenty'
).split(' ');

/** For numbers up to 29. */
export const inWords = (n: number): string => NUMBER_WORDS[n] ?? `twenty-${NUMBER_WORDS[n - 20]}`;

export const writeHoldTime = (holdMs: number): string => writeCount(holdMs / 1000, 'second');

export type Definition = [topic: string, words: string];

/** Keeps a sentence's last number from starting a line, where it would seem to begin the next. */
export const keepEndingsWhole = (text: string): string =>
  text.replace(/(rows of)? \d+[.!?]/g, (ending) => ending.replaceAll(' ', '\u00a0'));

/** Where one sentence ends on a number and the next begins with one, a slow reader runs them together. */
export const sentencePerLine = (text: string): string =>
  keepEndingsWhole(text).replace(/([.!?]|factors:) /g, '$1\n');
