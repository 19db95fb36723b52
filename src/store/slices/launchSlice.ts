import type { StoreApi } from 'zustand';

import type { Archive } from '../archive';

export interface LaunchSlice {
  /** Something stored was lost or could not be read, and the child has not yet been told. */
  loadTrouble: boolean;
  load: () => Promise<void>;
  dismissLoadTrouble: () => void;
}

export function launchSlice(set: StoreApi<LaunchSlice>['setState'], archive: Archive): LaunchSlice {
  return {
    loadTrouble: false,
    load: archive.open,
    dismissLoadTrouble: () => set({ loadTrouble: false }),
  };
}
