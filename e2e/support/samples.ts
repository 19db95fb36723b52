const ACTIVITIES = ['pickPrimes', 'pickComposites', 'lcmLesson', 'gcfLesson', 'guided'];

export const settings = (changes) => ({
  soundOn: true,
  animSpeed: 'normal',
  holdMs: 1000,
  lastChartView: 'primes',
  ...changes,
});

/** Attempts without serials, oldest first, a minute apart and spread over the activities. */
export const attempts = (count) =>
  Array.from({ length: count }, (_, index) => ({
    id: `attempt-${index}`,
    activity: ACTIVITIES[index % ACTIVITIES.length],
    startedAt: new Date(Date.UTC(2026, 8, 1, 9, index)).toISOString(),
    durationSec: 20 + (index % 70),
    mistakes: 1 + (index % 2),
    stars: index % 7 === 3 ? 0 : 2,
    numbers: index % 5 < 2 ? [2, 3, 5, 7, 9, 21, 51, 60, 64, 87, 91, 100] : [12, 18],
    completed: index % 7 !== 3,
  }));

export const pair = (a, b, label = null) => ({
  id: `pair-${a}-${b}`,
  a,
  b,
  label,
  createdAt: '2026-09-01T09:00:00.000Z',
  updatedAt: '2026-09-01T09:00:00.000Z',
});

export const THREE_PAIRS = [pair(20, 30), pair(4, 6), pair(8, 12)];
