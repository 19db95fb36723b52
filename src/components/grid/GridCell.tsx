import { memo } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';

import { palette, textSize, typeface } from '@/theme';

interface GridCellProps {
  n: number;
  testID: string;
  label: string;
  pitch: number;
  filled: boolean;
  disabled: boolean;
  onPress: (n: number) => void;
  onTouch: (n: number | null) => void;
}

/** The whole square is the target, because the circle is smaller than a fingertip. */
export const GridCell = memo(function GridCell(props: GridCellProps) {
  const { n, testID, label, pitch, filled, disabled, onPress, onTouch } = props;
  const fontSize = Math.max(textSize.sm, Math.round(pitch * 0.44)) * (n > 99 ? 0.88 : 1);
  return (
    <Pressable
      role="button"
      testID={testID}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress(n)}
      onPressIn={() => onTouch(n)}
      onPressOut={() => onTouch(null)}
      style={styles.cell}
    >
      <Text
        allowFontScaling={false}
        style={[styles.number, filled && styles.filled, disabled && styles.disabled, { fontSize }]}
      >
        {n}
      </Text>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center', userSelect: 'none' },
  number: { fontFamily: typeface.regular, color: palette.ink, includeFontPadding: false },
  filled: { color: palette.onFill },
  disabled: { color: palette.line },
});
