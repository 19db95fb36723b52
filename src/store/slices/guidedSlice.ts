import type { StoreApi } from 'zustand';

import {
  advance,
  beginGuided,
  dropLeaf,
  type GuidedState,
  splitHeldCell,
} from '@/services/activities/guided';
import type { Region } from '@/services/numbers/sharedPrimes';

export interface GuidedSlice {
  guided: GuidedState | null;
  startGuided: (a: number, b: number) => void;
  splitGuidedCell: (id: number) => void;
  dropGuidedLeaf: (index: number, region: Region) => void;
  advanceGuided: () => void;
  leaveGuided: () => void;
}

export function guidedSlice(set: StoreApi<GuidedSlice>['setState']): GuidedSlice {
  const apply = (move: (state: GuidedState) => GuidedState): void =>
    set(({ guided }) => ({ guided: guided && move(guided) }));
  return {
    guided: null,
    startGuided: (a, b) => set({ guided: beginGuided(a, b) }),
    splitGuidedCell: (id) => apply((state) => splitHeldCell(state, id)),
    dropGuidedLeaf: (index, region) => apply((state) => dropLeaf(state, index, region)),
    advanceGuided: () => apply(advance),
    leaveGuided: () => set({ guided: null }),
  };
}
