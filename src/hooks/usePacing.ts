import { STEP_MS } from '@/services/records/settings';
import { useStore } from '@/store';

export const useStepMs = (): number => useStore((state) => STEP_MS[state.settings.animSpeed]);

export const useHoldMs = (): number => useStore((state) => state.settings.holdMs);
