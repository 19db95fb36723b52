import { type Attempt, attemptsFormat } from '@/services/records/attempts';
import { keepValue, type KeptValue } from '@/services/records/keptValue';
import { pairsFormat, type SavedPair } from '@/services/records/pairs';
import type { RecordFormat } from '@/services/records/salvage';
import { type Settings, settingsFormat } from '@/services/records/settings';
import type { KeyStorage, StorageKey } from '@/services/records/storage';

export interface Records {
  settings: Settings;
  pairs: SavedPair[];
  attempts: Attempt[];
}

/** The three stored keys. Slices change stored data only through this. */
export interface Archive {
  open: () => Promise<void>;
  edit: <K extends StorageKey>(key: K, edit: (value: Records[K]) => Records[K]) => Promise<void>;
  clear: (key: StorageKey) => Promise<void>;
}

export function createArchive(
  storage: KeyStorage,
  onChange: (changed: Partial<Records>) => void,
  onTrouble: () => void
): Archive {
  const keep = <T>(format: RecordFormat<T>): KeptValue<T> =>
    keepValue(storage, format, {
      onValue: (value) => onChange({ [format.key]: value }),
      onTrouble,
    });
  const kept: { [K in StorageKey]: KeptValue<Records[K]> } = {
    settings: keep(settingsFormat),
    pairs: keep(pairsFormat),
    attempts: keep(attemptsFormat),
  };
  const all = Object.values(kept);
  let opened = false;

  // Every key is flushed, so one whose last write failed catches up with the next change.
  async function flush(): Promise<void> {
    if (opened) await Promise.all(all.map((value) => value.flush()));
  }

  return {
    open: async () => {
      await Promise.all(all.map((value) => value.open()));
      opened = true;
      void flush();
    },
    edit: (key, edit) => {
      kept[key].edit(edit);
      return flush();
    },
    clear: (key) => {
      kept[key].clear();
      return flush();
    },
  };
}
