import type { ReactNode } from 'react';
import {
  type GestureResponderEvent,
  StyleSheet,
  Text,
  type TextStyle,
  View,
  type ViewProps,
} from 'react-native';

import { countFrom, LARGEST } from '@/services/numbers/range';
import { palette, textSize, typeface } from '@/theme';

import { FIXED_SIZE } from '../text/AppText';
import { COLUMNS } from './gridShapes';

type CellStyles = Record<'plain' | 'filled' | 'disabled', TextStyle>;

/** One flat style for each look, shared by all of a grid's cells. */
export function cellStyles(pitch: number, shrink = 1): CellStyles {
  const fontSize = Math.max(Math.min(textSize.sm, pitch * 0.54), pitch * 0.42);
  const cell = {
    flex: 1,
    textAlign: 'center',
    fontFamily: typeface.regular,
    fontSize: Math.round(fontSize * shrink),
    lineHeight: pitch,
    includeFontPadding: false,
    userSelect: 'none',
  } as const;
  return StyleSheet.create({
    plain: { ...cell, color: palette.ink },
    filled: { ...cell, color: palette.onFill },
    disabled: { ...cell, color: palette.line },
  });
}

interface GridCellProps {
  n: number;
  idPrefix: string;
  label: string;
  disabled: boolean;
  style: TextStyle;
  onPress: (n: number, event?: GestureResponderEvent) => void;
  onTouch: (n: number) => void;
}

interface GridCellsProps extends Pick<GridCellProps, 'idPrefix' | 'onPress' | 'onTouch'> {
  enabled: readonly number[];
  filled: readonly number[];
  labelOf: (n: number) => string;
  usual: CellStyles;
  threeDigits: CellStyles;
}

const ROWS = countFrom(0, COLUMNS - 1).map((row) =>
  countFrom(row * COLUMNS + 1, (row + 1) * COLUMNS)
);

export function GridCells(props: GridCellsProps): ReactNode {
  const { idPrefix, labelOf, usual, threeDigits, onPress, onTouch } = props;
  const enabled = new Set(props.enabled);
  const filled = new Set(props.filled);
  return ROWS.map((row) => (
    <View key={row[0]} style={styles.row}>
      {row.map((n) => {
        const look = !enabled.has(n) ? 'disabled' : filled.has(n) ? 'filled' : 'plain';
        const style = (n === LARGEST ? threeDigits : usual)[look];
        return (
          <GridCell
            key={n}
            n={n}
            idPrefix={idPrefix}
            label={labelOf(n)}
            disabled={look === 'disabled'}
            style={style}
            onPress={onPress}
            onTouch={onTouch}
          />
        );
      })}
    </View>
  ));
}

/**
 * The whole square is the target, because the circle is smaller than a fingertip. It is a bare
 * Text, not a Pressable, because one switch of view can redraw 99 of them.
 */
function GridCell({
  n,
  idPrefix,
  label,
  disabled,
  style,
  onPress,
  onTouch,
}: GridCellProps): ReactNode {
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
      style={style}
    >
      {n}
    </Text>
  );
}

const styles = StyleSheet.create({ row: { flex: 1, flexDirection: 'row' } });
