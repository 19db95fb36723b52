import { z } from 'zod/v3';

import { CHART_VIEWS } from '../teaching/chartViews';
import type { RecordFormat } from './salvage';

const settingsSchema = z.object({
  soundOn: z.boolean(),
  animSpeed: z.enum(['slow', 'normal']),
  holdMs: z.union([z.literal(1000), z.literal(1500)]),
  lastChartView: z.enum(CHART_VIEWS),
});

export type Settings = z.infer<typeof settingsSchema>;

const DEFAULTS: Settings = {
  soundOn: true,
  animSpeed: 'normal',
  holdMs: 1000,
  lastChartView: 'primes',
};

export const STEP_MS: Record<Settings['animSpeed'], number> = { normal: 600, slow: 1200 };

export const settingsFormat: RecordFormat<Settings> = {
  key: 'settings',
  fresh: DEFAULTS,
  salvage: (stored) => {
    const fields = z.record(z.unknown()).safeParse(stored).data ?? {};
    const present = Object.entries(settingsSchema.shape).filter(([name]) => name in fields);
    const valid = present.filter(([name, schema]) => schema.safeParse(fields[name]).success);
    return {
      value: { ...DEFAULTS, ...Object.fromEntries(valid.map(([name]) => [name, fields[name]])) },
      damaged: valid.length === 0 || valid.length < present.length,
    };
  },
};
