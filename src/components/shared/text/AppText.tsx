import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useViewport } from '@/hooks/shared/useViewport';
import { palette, type TextRole, textRoles, type TextSize, textSize, typeface } from '@/theme';

export interface AppTextProps extends TextProps {
  size?: TextSize | TextRole;
  color?: string;
  bold?: boolean;
  centered?: boolean;
  heading?: 1 | 2;
  /** How far the device's text size may enlarge it, for text in a bar that never scrolls away. */
  mostGrowth?: number;
}

const isRole = (size: string): size is TextRole => size in textRoles;

export function useFontSize(size: TextSize | TextRole = 'body'): number {
  const { zoom, roomy } = useViewport();
  return zoom * textSize[isRole(size) ? textRoles[size][roomy ? 'roomy' : 'small'] : size];
}

export function AppText({
  size,
  color = palette.ink,
  bold,
  centered,
  heading,
  mostGrowth,
  style,
  ...rest
}: AppTextProps): ReactNode {
  const fontSize = useFontSize(size);
  return (
    <Text
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...(mostGrowth && { maxFontSizeMultiplier: mostGrowth, dataSet: { mostGrowth } })}
      style={[
        bold || heading ? styles.bold : styles.regular,
        centered && styles.centered,
        { fontSize, color },
        style,
      ]}
      {...rest}
    />
  );
}

/**
 * For text that is sized with its picture, not with the device's text size. The data attribute
 * lets the browser tests tell it apart when they enlarge the rest.
 */
export const FIXED_SIZE = { allowFontScaling: false, dataSet: { mostGrowth: 1 } };

export const TITLE_GROWTH = 1.25;

/** A number or a label inside a picture. */
export function PictureText({ style, ...rest }: TextProps): ReactNode {
  return <Text {...FIXED_SIZE} style={[styles.bold, styles.inPicture, style]} {...rest} />;
}

// Android's font padding would make each line 1.40 em tall, not 1.25.
const styles = StyleSheet.create({
  regular: { fontFamily: typeface.regular, includeFontPadding: false },
  bold: { fontFamily: typeface.bold, includeFontPadding: false },
  centered: { textAlign: 'center' },
  inPicture: { color: palette.ink, userSelect: 'none' },
});
