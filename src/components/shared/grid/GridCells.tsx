import type { ReactNode } from 'react';
import { type GestureResponderEvent, StyleSheet, Text, type TextStyle, View } from 'react-native';

import { countFrom, LARGEST } from '@/services/numbers/range';
import { palette, textSize, typeface } from '@/theme';

import { FIXED_SIZE } from '../text/AppText';
import { COLUMNS } from './gridShapes';
import { useGridKeys } from './useGridKeys';

type CellStyles = Record<'plain' | 'filled' | 'disabled', TextStyle>;

/** One flat style for each look, shared by all of a grid's cells. */
export function cellStyles(pitch: number, shrink = 1): CellStyles {
  const fontSize = Math.max(Math.min(textSize.sm, pitch * 0.54), pitch * 0.42);
  const cell = {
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
  tabStop: boolean;
  style: TextStyle;
  /** A click or a screen reader's double tap. A phone's touches go to the grid's own Pressable. */
  onActivate: (n: number, event?: GestureResponderEvent) => void;
  onTouch: (n: number | null) => void;
}

interface GridCellsProps extends Pick<GridCellProps, 'idPrefix' | 'onActivate' | 'onTouch'> {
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
  const { idPrefix, labelOf, usual, threeDigits, onActivate, onTouch } = props;
  const enabled = new Set(props.enabled);
  const filled = new Set(props.filled);
  const { tabStop, handlers } = useGridKeys(props.filled[0] ?? props.enabled[0]);
  const rows = ROWS.map((row) => (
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
            tabStop={look !== 'disabled' && n === (tabStop ?? n)}
            style={style}
            onActivate={onActivate}
            onTouch={onTouch}
          />
        );
      })}
    </View>
  ));
  return (
    <View {...handlers} style={styles.fill}>
      {rows}
    </View>
  );
}

/**
 * The whole square is the target, because the circle is smaller than a fingertip. A hundred
 * Pressables are slow to build, and a bare Text neither updates its label on iOS nor takes
 * Android's click.
 */
function GridCell(props: GridCellProps): ReactNode {
  const { n, idPrefix, label, disabled, tabStop, style, onActivate, onTouch } = props;
  const activation = disabled
    ? { 'aria-disabled': true }
    : {
        onClick: (event: GestureResponderEvent) => {
          event.stopPropagation();
          onActivate(n, event);
        },
        onAccessibilityTap: () => onActivate(n),
      };
  return (
    <View
      accessible
      role="button"
      testID={`${idPrefix}-${n}`}
      aria-label={label}
      tabIndex={tabStop ? 0 : -1}
      onTouchStart={() => onTouch(disabled ? null : n)}
      {...activation}
      style={styles.fill}
    >
      <Text {...FIXED_SIZE} style={style}>
        {n}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flex: 1, flexDirection: 'row' }, fill: { flex: 1 } });
