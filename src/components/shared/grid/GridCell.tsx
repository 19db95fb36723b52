import type { ReactNode } from 'react';
import { type GestureResponderEvent, StyleSheet, Text, type ViewProps } from 'react-native';

import { LARGEST } from '@/services/numbers/range';
import { palette, textSize, typeface } from '@/theme';

import { FIXED_SIZE } from '../text/AppText';

export type CellLook = 'plain' | 'filled' | 'disabled';

interface GridCellProps {
  n: number;
  idPrefix: string;
  label: string;
  look: CellLook;
  pitch: number;
  onPress: (n: number, event?: GestureResponderEvent) => void;
  onTouch: (n: number) => void;
}

/**
 * The whole square is the target, because the circle is smaller than a fingertip. It is a bare
 * Text, not a Pressable, because one switch of view can redraw 99 of them.
 */
export function GridCell({
  n,
  idPrefix,
  label,
  look,
  pitch,
  onPress,
  onTouch,
}: GridCellProps): ReactNode {
  const disabled = look === 'disabled';
  const usual = Math.max(Math.min(textSize.sm, pitch * 0.54), pitch * 0.42);
  const touch: Pick<ViewProps, 'onTouchStart'> = {
    onTouchStart: disabled ? undefined : () => onTouch(n),
  };
  return (
    <Text
      role="button"
      testID={`${idPrefix}-${n}`}
      aria-label={label}
      aria-disabled={disabled || undefined}
      {...FIXED_SIZE}
      suppressHighlighting
      onPress={disabled ? undefined : (event) => onPress(n, event)}
      {...touch}
      style={[
        styles.cell,
        styles[look],
        { lineHeight: pitch, fontSize: Math.round(n === LARGEST ? usual * 0.86 : usual) },
      ]}
    >
      {n}
    </Text>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    textAlign: 'center',
    fontFamily: typeface.regular,
    includeFontPadding: false,
    userSelect: 'none',
  },
  plain: { color: palette.ink },
  filled: { color: palette.onFill },
  disabled: { color: palette.line },
});
