import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useViewport } from '@/hooks/useViewport';
import { palette, type TextSize, textSize, typeface } from '@/theme';

interface AppTextProps extends TextProps {
  /** Without one: 16, or 14 on a small phone. */
  size?: TextSize;
  color?: string;
  bold?: boolean;
  centered?: boolean;
  heading?: 1 | 2;
}

export function AppText({
  size,
  color = palette.ink,
  bold,
  centered,
  heading,
  style,
  ...rest
}: AppTextProps): ReactNode {
  const { zoom, roomy } = useViewport();
  const fontSize = textSize[size ?? (roomy ? 'md' : 'sm')] * zoom;
  return (
    <Text
      {...(heading && { role: 'heading', 'aria-level': heading })}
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

/** A number inside a picture. It is sized with the picture, not with the device's text size. */
export function Figure({ style, ...rest }: TextProps): ReactNode {
  return <Text allowFontScaling={false} style={[styles.figure, style]} {...rest} />;
}

const styles = StyleSheet.create({
  regular: { fontFamily: typeface.regular },
  bold: { fontFamily: typeface.bold },
  centered: { textAlign: 'center' },
  figure: { fontFamily: typeface.bold, includeFontPadding: false, userSelect: 'none' },
});
