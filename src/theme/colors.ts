/** Green always means prime, violet composite, and grey the number 1. */
export const palette = {
  background: '#F0F7FF',
  surface: '#FFFFFF',
  tint: '#DBEAFE',
  wash: '#E8F1FD',
  line: '#BFD3EE',
  scrim: 'rgba(15, 23, 42, 0.6)',

  ink: '#1E293B',
  muted: '#475569',
  faint: '#94A3B8',
  onFill: '#FFFFFF',

  accent: '#2563EB',
  accentDark: '#1D4ED8',
  prime: '#15803D',
  primeGlow: '#BBF7D0',
  composite: '#6D28D9',
  compositeTint: '#EDE9FE',
  crossedOut: '#A78BFA',
  neither: '#5F6672',
  neitherTint: '#C5C8CE',

  star: '#FBBF24',
  starEdge: '#B45309',
  caution: '#9A3412',
} as const;

/**
 * How strongly a drawing tints what is under it, where text stands on top. Some browsers darken
 * cards and lighten text whatever the page asks, but leave a drawing's colours alone.
 */
export const tintOpacity = { light: 0.1, medium: 0.2, strong: 0.36 } as const;
