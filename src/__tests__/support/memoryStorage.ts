/** The in-memory twin of the device's storage, with switches that make it fail or dawdle. */
export function memoryStorage(stored = {}) {
  const texts = new Map(
    Object.entries(stored).map(([key, value]) => [
      key,
      typeof value === 'string' ? value : JSON.stringify(value),
    ])
  );

  async function write(key, apply) {
    storage.writes.push(key);
    const delay = storage.writeDelays.shift();
    if (delay) await new Promise((resolve) => setTimeout(resolve, delay));
    if (storage.failingWrites-- > 0) throw new Error('The disk is full');
    apply();
  }

  const storage = {
    failReads: false,
    /** How many of the coming writes fail. */
    failingWrites: 0,
    /** How long each of the coming writes takes, in milliseconds. */
    writeDelays: [],
    writes: [],
    peek: (key) => JSON.parse(texts.get(key) ?? 'null'),
    load: async (key) => {
      if (storage.failReads) throw new Error('The disk is busy');
      return texts.get(key) ?? null;
    },
    save: (key, text) => write(key, () => texts.set(key, text)),
    remove: (key) => write(key, () => texts.delete(key)),
  };
  return storage;
}
