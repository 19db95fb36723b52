import type { StoreApi } from 'zustand';

import {
  dealRound,
  dropTile,
  type RoundState,
  type SortKind,
} from '@/services/activities/sortingRound';

export interface RoundSlice {
  round: RoundState | null;
  startRound: (kind: SortKind) => void;
  dropInCircle: (value: number) => void;
  leaveRound: () => void;
}

export function roundSlice(set: StoreApi<RoundSlice>['setState']): RoundSlice {
  return {
    round: null,
    startRound: (kind) => set({ round: dealRound(kind, Math.random) }),
    dropInCircle: (value) => set(({ round }) => ({ round: round && dropTile(round, value) })),
    leaveRound: () =>
      set(({ round }) => ({
        round: round?.status === 'playing' ? { ...round, status: 'abandoned' } : null,
      })),
  };
}
