import type { Subject } from '@/services/text/dotsText';
import { palette } from '@/theme';

export const SUBJECT_COLORS: Record<Subject, string> = {
  prime: palette.prime,
  composite: palette.composite,
  neither: palette.neither,
  multiple: palette.accent,
  other: palette.muted,
};
