import type { StoreApi } from 'zustand';

import type { Persistence } from '../persistence';

export interface LaunchSlice {
  /** Something stored was lost or could not be read, and the child has not yet been told. */
  loadFailed: boolean;
  load: () => Promise<void>;
  dismissLoadFailure: () => void;
}

export function launchSlice(
  set: StoreApi<LaunchSlice>['setState'],
  persistence: Persistence
): LaunchSlice {
  return {
    loadFailed: false,
    load: persistence.load,
    dismissLoadFailure: () => set({ loadFailed: false }),
  };
}
