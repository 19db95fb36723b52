import { type RecordFormat, salvageText } from './salvage';
import type { KeyStorage } from './storage';

type Edit<T> = (value: T) => T;

export interface PersistedValue<T> {
  /** Reads the key, and keeps any edits that are not yet written on top of what it finds. */
  read: () => Promise<void>;
  edit: (edit: Edit<T>) => void;
  /** Forgets the value, even one that could not be read. */
  clear: () => void;
  /** Writes the value if storage is behind. Resolves once every earlier write has ended too. */
  flush: () => Promise<void>;
}

interface Listener<T> {
  onValue: (value: T) => void;
  onFailure: () => void;
}

/**
 * Keeps one key in step with storage. Each write reads the key first and makes its edits on what is
 * there, so it loses neither another browser tab's work nor data that could not be read at launch.
 */
export function persistValue<T>(
  storage: KeyStorage,
  format: RecordFormat<T>,
  { onValue, onFailure }: Listener<T>
): PersistedValue<T> {
  /** The latest clearing. Each is a function of its own, so that a write cannot tick off a later one. */
  let reset: Edit<T> | undefined;
  let value = format.fresh;
  let unwritten: Edit<T>[] = [];
  /** What storage held when last seen; undefined until it has been read. */
  let storedText: string | null | undefined;
  let queue = Promise.resolve();

  const isCleared = (): boolean => unwritten.some((edit) => edit === reset);

  function publish(next: T): void {
    value = next;
    onValue(next);
  }

  async function read(): Promise<void> {
    const text = await storage.load(format.key);
    if (text === storedText) return;
    storedText = text;
    const stored = salvageText(format, text);
    publish(unwritten.reduce((edited, edit) => edit(edited), stored.value));
    if (stored.damaged && !isCleared()) {
      // Writing back what was valid makes the notice show only once.
      unwritten.push((valid) => valid);
      onFailure();
    }
  }

  async function write(): Promise<void> {
    if (unwritten.length === 0) return;
    // A key that cannot be read may hold good data, so the edits wait. Clearing needs none of it.
    if (!isCleared()) await read();
    const edits = new Set(unwritten);
    const text = unwritten.at(-1) === reset ? null : JSON.stringify(value);
    const send = (): Promise<void> =>
      text === null ? storage.remove(format.key) : storage.save(format.key, text);
    await send().catch(send);
    storedText = text;
    unwritten = unwritten.filter((edit) => !edits.has(edit));
  }

  return {
    read: () => (queue = queue.then(read).catch(onFailure)),
    edit: (edit) => {
      unwritten.push(edit);
      publish(edit(value));
    },
    clear: () => {
      reset = () => format.fresh;
      unwritten = [reset];
      publish(format.fresh);
    },
    flush: () => (queue = queue.then(write).catch(() => undefined)),
  };
}
