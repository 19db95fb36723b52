/** Gives a number from 0 up to 1, as Math.random does. */
export type Random = () => number;

export function sample<T>(items: readonly T[], random: Random): T {
  return items[Math.floor(random() * items.length)];
}

/** `count` different items, in random order. */
export function sampleSize<T>(items: readonly T[], count: number, random: Random): T[] {
  const bag = [...items];
  return Array.from({ length: count }, () => bag.splice(Math.floor(random() * bag.length), 1)[0]);
}
