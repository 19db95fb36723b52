import type { ReactNode } from 'react';

import { useViewport } from '@/hooks/shared/useViewport';
import { space } from '@/theme';

import { AppText, type AppTextProps, TITLE_GROWTH, useFontSize } from './AppText';

interface EquationProps extends AppTextProps {
  text: string;
}

/** Lexend's widths, in ems: a space, and a generous average for digits, signs and letters. */
const SPACE_WIDTH = 0.31;
const GLYPH_WIDTH = 0.6;

/** A sum on one line of its panel, made smaller if need be. `children` may colour its `text`. */
export function Equation({ text, size, children = text, ...rest }: EquationProps): ReactNode {
  const { panelWidth } = useViewport();
  const spaces = text.split(' ').length - 1;
  const ems = spaces * SPACE_WIDTH + (text.length - spaces) * GLYPH_WIDTH;
  const fitting = Math.floor((panelWidth - space.md) / ems);
  const fontSize = Math.min(useFontSize(size), fitting);
  return (
    <AppText
      bold
      centered
      mostGrowth={Math.min(fitting / fontSize, TITLE_GROWTH)}
      style={{ fontSize }}
      {...rest}
    >
      {children}
    </AppText>
  );
}
