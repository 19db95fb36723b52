import { type RecordFormat, salvageText } from './salvage';
import type { KeyStorage } from './storage';

type Edit<T> = (value: T) => T;

export interface KeptValue<T> {
  /** Reads the key at launch. */
  open: () => Promise<void>;
  edit: (edit: Edit<T>) => void;
  /** Forgets the value, even one that could not be read. */
  clear: () => void;
  /** Writes the value if storage is behind. Resolves once every earlier write has ended too. */
  flush: () => Promise<void>;
}

export interface KeptValueListener<T> {
  onValue: (value: T) => void;
  onTrouble: () => void;
}

/** Keeps one key in step with storage, without ever overwriting data that it has not read. */
export function keepValue<T>(
  storage: KeyStorage,
  format: RecordFormat<T>,
  { onValue, onTrouble }: KeptValueListener<T>
): KeptValue<T> {
  let value = format.fresh;
  /** Until the key has been read, edits are remembered so that they can be made again on it. */
  let editsBeforeRead: Edit<T>[] | null = [];
  let owed: 'save' | 'remove' | null = null;
  let queue = Promise.resolve();

  function publish(next: T): void {
    value = next;
    onValue(next);
  }

  async function read(): Promise<void> {
    const stored = salvageText(format, await storage.load(format.key));
    // It was cleared while the read was under way.
    if (!editsBeforeRead) return;
    const edits = editsBeforeRead;
    editsBeforeRead = null;
    publish(edits.reduce((edited, edit) => edit(edited), stored.value));
    if (stored.damaged) {
      owed = 'save';
      onTrouble();
    }
  }

  async function write(): Promise<void> {
    if (owed && editsBeforeRead) await read().catch(() => undefined);
    if (!owed || editsBeforeRead) return;
    const job = owed;
    const text = JSON.stringify(value);
    const send = (): Promise<void> =>
      job === 'save' ? storage.save(format.key, text) : storage.remove(format.key);
    owed = null;
    await send()
      .catch(send)
      .catch(() => {
        owed ??= job;
      });
  }

  return {
    open: () => read().catch(onTrouble),
    edit: (edit) => {
      editsBeforeRead?.push(edit);
      owed = 'save';
      publish(edit(value));
    },
    clear: () => {
      editsBeforeRead = null;
      owed = 'remove';
      publish(format.fresh);
    },
    flush: () => (queue = queue.then(write)),
  };
}
