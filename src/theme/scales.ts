export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const corner = { sm: 8, md: 12, lg: 16, xl: 24, round: 999 } as const;

export const textSize = { xs: 12, sm: 14, md: 16, lg: 20, xl: 24, xxl: 32 } as const;

export type TextSize = keyof typeof textSize;

/** Text that is one size down on a small phone. */
export const textRoles = {
  body: { small: 'sm', roomy: 'md' },
  lead: { small: 'md', roomy: 'lg' },
  title: { small: 'lg', roomy: 'xl' },
  display: { small: 'xl', roomy: 'xxl' },
} as const;

export type TextRole = keyof typeof textRoles;

export const typeface = { regular: 'Lexend_400Regular', bold: 'Lexend_600SemiBold' } as const;

/** Lexend's line height, as a multiple of its size. */
export const LINE_HEIGHT = 1.25;

/** The smallest control that a child has to hit. */
export const TARGET = 48;
