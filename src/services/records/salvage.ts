import { datetimeRegex, z } from 'zod/v3';

import type { StorageKey } from './storage';

/** What was valid in a stored value, and whether anything had to be dropped. */
export interface Salvage<T> {
  value: T;
  damaged: boolean;
}

export interface RecordFormat<T> {
  key: StorageKey;
  fresh: T;
  salvage: (stored: unknown) => Salvage<T>;
}

// `.datetime()` would build this pattern again for every value, which slows a full launch.
export const timestampSchema = z
  .string()
  .regex(datetimeRegex({ offset: true }))
  .refine((text) => !Number.isNaN(Date.parse(text)));

/** Keeps each record that fits the schema, and the first of any that share an id. */
export function salvageList<T extends { id: string }>(
  stored: unknown,
  schema: z.ZodType<T>
): Salvage<T[]> {
  if (!Array.isArray(stored)) return { value: [], damaged: true };
  const valid = new Map<string, T>();
  for (const candidate of stored) {
    const { data } = schema.safeParse(candidate);
    if (data && !valid.has(data.id)) valid.set(data.id, data);
  }
  return { value: [...valid.values()], damaged: valid.size < stored.length };
}

export function salvageText<T>(format: RecordFormat<T>, text: string | null): Salvage<T> {
  if (text === null) return { value: format.fresh, damaged: false };
  let stored: unknown;
  try {
    stored = JSON.parse(text);
  } catch {
    return { value: format.fresh, damaged: true };
  }
  return format.salvage(stored);
}
