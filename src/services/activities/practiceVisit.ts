import type { FactorMethod } from '../teaching/factorStory';
import type { Solve } from './nextNumber';
import { beginPractice, currentCell, type Practice } from './practice';

/** One stay on the Factorization screen. */
export interface PracticeVisit {
  n: number;
  /** Each tab keeps its own. */
  workings: Record<FactorMethod, Practice>;
  /** Finished workings on n that the child has put aside, to try another way. */
  putAside: Practice[];
  /** The numbers before n. */
  earlier: Solve[];
}

export function visitOn(n: number, earlier: Solve[] = []): PracticeVisit {
  const workings = { tree: beginPractice(n, 'tree'), ladder: beginPractice(n, 'ladder') };
  return { n, workings, putAside: [], earlier };
}

export const withWorking = (visit: PracticeVisit, working: Practice): PracticeVisit => ({
  ...visit,
  workings: { ...visit.workings, [working.method]: working },
});

export const startAgain = (visit: PracticeVisit, method: FactorMethod): PracticeVisit => ({
  ...withWorking(visit, beginPractice(visit.n, method)),
  putAside: [...visit.putAside, visit.workings[method]],
});

/** The numbers finished so far. A miss in any working on a number counts for that number. */
export function solvesOf({ n, workings, putAside, earlier }: PracticeVisit): Solve[] {
  const all = [...putAside, ...Object.values(workings)];
  if (all.every(currentCell)) return earlier;
  return [...earlier, { n, missed: all.flatMap(({ missed }) => missed) }];
}

/** The `wanted` tab, unless the child's work is all on the other one. */
export function tabWithWork({ workings }: PracticeVisit, wanted: FactorMethod): FactorMethod {
  const worked = [workings[wanted], ...Object.values(workings)].find(
    ({ previous, missed }) => previous || missed.length > 0
  );
  return worked?.method ?? wanted;
}
