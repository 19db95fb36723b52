import { memo } from 'react';
import { StyleSheet, Text, type TextStyle, type ViewProps } from 'react-native';

import { palette, textSize, typeface } from '@/theme';

export type CellLook = 'plain' | 'filled' | 'disabled';

interface GridCellProps {
  n: number;
  idPrefix: string;
  label: string;
  look: CellLook;
  size: TextStyle;
  onPress: (n: number) => void;
  onTouch: (n: number | null) => void;
}

/** One sheet for all the cells of a grid. `wide` is for 100. */
export function cellSizes(pitch: number): Record<'usual' | 'wide', TextStyle> {
  const fontSize = Math.max(textSize.sm, Math.round(pitch * 0.44));
  return StyleSheet.create({
    usual: { lineHeight: pitch, fontSize },
    wide: { lineHeight: pitch, fontSize: Math.round(fontSize * 0.88) },
  });
}

/**
 * The whole square is the target, because the circle is smaller than a fingertip. It is a bare
 * Text, not a Pressable, because one switch of view can redraw 99 of them.
 */
export const GridCell = memo(function GridCell(props: GridCellProps) {
  const { n, idPrefix, label, look, size, onPress, onTouch } = props;
  const disabled = look === 'disabled';
  const touch: Pick<ViewProps, 'onTouchStart'> = {
    onTouchStart: disabled ? undefined : () => onTouch(n),
  };
  return (
    <Text
      role="button"
      testID={`${idPrefix}-${n}`}
      aria-label={label}
      aria-disabled={disabled || undefined}
      allowFontScaling={false}
      suppressHighlighting
      onPress={disabled ? undefined : () => onPress(n)}
      {...touch}
      style={[styles.cell, styles[look], size]}
    >
      {n}
    </Text>
  );
});

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    // A positioned element is a paint layer of its own in a browser.
    position: 'static',
    textAlign: 'center',
    fontFamily: typeface.regular,
    includeFontPadding: false,
    userSelect: 'none',
  },
  plain: { color: palette.ink },
  filled: { color: palette.onFill },
  disabled: { color: palette.line },
});
