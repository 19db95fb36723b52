import { type Attempt, attemptsFormat } from '@/services/records/attempts';
import { pairsFormat, type SavedPair } from '@/services/records/pairs';
import { type PersistedValue, persistValue } from '@/services/records/persistedValue';
import type { RecordFormat } from '@/services/records/salvage';
import { type Settings, settingsFormat } from '@/services/records/settings';
import type { KeyStorage, StorageKey } from '@/services/records/storage';

export interface Records {
  settings: Settings;
  pairs: SavedPair[];
  attempts: Attempt[];
}

/** The three stored keys. Slices change stored data only through this. */
export interface Persistence {
  /** Reads every key: at launch, and again when another browser tab has written. */
  load: () => Promise<void>;
  edit: <K extends StorageKey>(key: K, edit: (value: Records[K]) => Records[K]) => Promise<void>;
  clear: (key: StorageKey) => Promise<void>;
}

export function createPersistence(
  storage: KeyStorage,
  onChange: (changed: Partial<Records>) => void,
  onFailure: () => void
): Persistence {
  const persist = <T>(format: RecordFormat<T>): PersistedValue<T> =>
    persistValue(storage, format, {
      onValue: (value) => onChange({ [format.key]: value }),
      onFailure,
    });
  const values: { [K in StorageKey]: PersistedValue<Records[K]> } = {
    settings: persist(settingsFormat),
    pairs: persist(pairsFormat),
    attempts: persist(attemptsFormat),
  };
  const all = Object.values(values);
  let loaded = false;

  // Every key is flushed, so one whose last write failed catches up with the next change.
  async function flush(): Promise<void> {
    if (loaded) await Promise.all(all.map((value) => value.flush()));
  }

  return {
    load: async () => {
      await Promise.all(all.map((value) => value.read()));
      loaded = true;
      void flush();
    },
    edit: (key, edit) => {
      values[key].edit(edit);
      return flush();
    },
    clear: (key) => {
      values[key].clear();
      return flush();
    },
  };
}
