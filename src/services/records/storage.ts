export type StorageKey = 'settings' | 'pairs' | 'attempts';

/** Holds one JSON text for each key. Any call may fail. */
export interface KeyStorage {
  load: (key: StorageKey) => Promise<string | null>;
  save: (key: StorageKey, value: string) => Promise<void>;
  remove: (key: StorageKey) => Promise<void>;
}
