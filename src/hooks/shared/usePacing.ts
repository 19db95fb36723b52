import { STEP_MS } from '@/services/records/settings';
import { useStore } from '@/store';
import { DIVISION_SHARE } from '@/theme';

export const useStepMs = (): number => useStore((state) => STEP_MS[state.settings.animSpeed]);

export const useHoldMs = (): number => useStore((state) => state.settings.holdMs);

/** How long one cell takes to divide. */
export const useDivisionMs = (): number => useStepMs() * DIVISION_SHARE;
