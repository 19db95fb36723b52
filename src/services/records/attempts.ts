import { z } from 'zod/v3';

import { type RecordFormat, salvageList, timestampSchema } from './salvage';

export const ACTIVITY_IDS = [
  'pickPrimes',
  'pickComposites',
  'lcmLesson',
  'gcfLesson',
  'guided',
] as const;

export type Activity = (typeof ACTIVITY_IDS)[number];

export const MOST_STARS = 3;

const RECENT_COUNT = 20;

const tally = z.number().int().min(0).safe();

const attemptSchema = z.object({
  id: z.string().min(1),
  activity: z.enum(ACTIVITY_IDS),
  startedAt: timestampSchema,
  durationSec: tally,
  mistakes: tally,
  stars: tally.max(MOST_STARS),
  // A schema for each of a round's 12 numbers would slow a full launch.
  numbers: z.custom<number[]>((list) => Array.isArray(list) && list.every(Number.isInteger)),
  completed: z.boolean(),
  /** The running number within its activity, which keeps the count exact under the cap. */
  serial: tally.min(1).optional(),
});

export type Attempt = z.infer<typeof attemptSchema>;

export interface ActivitySummary {
  count: number;
  bestStars: number;
  recent: Attempt[];
}

export function starsFor(mistakes: number, completed: boolean): number {
  if (!completed) return 0;
  if (mistakes === 0) return 3;
  return mistakes <= 2 ? 2 : 1;
}

const ofActivity = (attempts: Attempt[], activity: Activity): Attempt[] =>
  attempts.filter((attempt) => attempt.activity === activity);

/** `attempts` is newest first, as every list that this file gives back is. */
export function summarize(attempts: Attempt[], activity: Activity): ActivitySummary {
  const own = ofActivity(attempts, activity);
  return {
    count: own[0]?.serial ?? 0,
    bestStars: Math.max(0, ...own.map(({ stars }) => stars)),
    recent: own.slice(0, RECENT_COUNT),
  };
}

/** Keeps the newest 20 of one activity, and its best if that is older. */
function capped(own: Attempt[]): Attempt[] {
  const best = own.reduce((top, attempt) => (attempt.stars > top.stars ? attempt : top), own[0]);
  return own.filter((attempt, index) => index < RECENT_COUNT || attempt === best);
}

/** Orders one activity's attempts and numbers any that were stored without a serial. */
function numbered(own: Attempt[]): Attempt[] {
  // Serials outrank dates, because a device's clock can be set back.
  const bySerial = own.every(({ serial }) => serial !== undefined);
  let serial = 0;
  return own
    .map((attempt) => ({
      attempt,
      age: bySerial ? Number(attempt.serial) : Date.parse(attempt.startedAt),
    }))
    .sort((first, second) => first.age - second.age)
    .map(({ attempt }) => {
      serial = Math.max(serial + 1, attempt.serial ?? 0);
      return { ...attempt, serial };
    })
    .reverse();
}

/** Brings the attempt with this id up to date, unless it has been cleared. */
export function withUpdatedAttempt(attempts: Attempt[], attempt: Attempt): Attempt[] {
  return attempts.map((old) => (old.id === attempt.id ? { ...old, ...attempt } : old));
}

/** Adds the attempt, or brings the one with its id up to date. */
export function withAttempt(attempts: Attempt[], attempt: Attempt): Attempt[] {
  if (attempts.some(({ id }) => id === attempt.id)) return withUpdatedAttempt(attempts, attempt);
  const serial = summarize(attempts, attempt.activity).count + 1;
  return [
    ...capped([{ ...attempt, serial }, ...ofActivity(attempts, attempt.activity)]),
    ...attempts.filter(({ activity }) => activity !== attempt.activity),
  ];
}

export const attemptsFormat: RecordFormat<Attempt[]> = {
  key: 'attempts',
  fresh: [],
  salvage: (stored) => {
    const { value, damaged } = salvageList(stored, attemptSchema);
    const kept = ACTIVITY_IDS.flatMap((activity) => capped(numbered(ofActivity(value, activity))));
    return { value: kept, damaged };
  },
};
