import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { useTapGuard } from '@/hooks/usePress';
import { CHART_NUMBERS, countFrom } from '@/services/numbers/range';
import { palette } from '@/theme';

import { centeredAt } from '../shapes/geometry';
import { type CellLook, GridCell } from './GridCell';
import { GridCircles } from './GridCircles';
import { cellCenter, COLUMNS, type FillTone } from './gridShapes';
import { SwollenCircle } from './SwollenCircle';

interface HundredGridProps extends PropsWithChildren {
  /** The side of one cell. */
  pitch: number;
  idPrefix: string;
  filled: readonly number[];
  tone: FillTone;
  /** The numbers that can be pressed; without it, all. */
  enabled?: readonly number[];
  /** A number to frame, such as the one just tapped. */
  marked?: number | null;
  labelOf: (n: number) => string;
  onPress: (n: number) => void;
}

const ROWS = countFrom(0, COLUMNS - 1).map((row) =>
  countFrom(row * COLUMNS + 1, (row + 1) * COLUMNS)
);

/** `children` are drawn over the circles and under their numerals. */
export function HundredGrid(props: HundredGridProps): ReactNode {
  const { pitch, idPrefix, filled, tone, marked, labelOf, onPress, children } = props;
  const enabled = props.enabled ?? CHART_NUMBERS;
  const [touched, setTouched] = useState<number | null>(null);
  const guard = useTapGuard();
  const side = pitch * COLUMNS;
  const untouch = (): void => setTouched(null);
  const press = useLatestCallback((n: number, event?: GestureResponderEvent) =>
    guard(event, () => onPress(n))
  );

  const lookOf = (n: number): CellLook => {
    if (!enabled.includes(n)) return 'disabled';
    return filled.includes(n) ? 'filled' : 'plain';
  };
  const rows = ROWS.map((row) => (
    <View key={row[0]} style={styles.row}>
      {row.map((n) => (
        <GridCell
          key={n}
          n={n}
          idPrefix={idPrefix}
          label={labelOf(n)}
          look={lookOf(n)}
          pitch={pitch}
          onPress={press}
          onTouch={setTouched}
        />
      ))}
    </View>
  ));

  return (
    <View style={{ width: side, height: side }} onTouchEnd={untouch} onTouchCancel={untouch}>
      <GridCircles pitch={pitch} enabled={enabled} filled={filled} tone={tone} />
      {children}
      {marked && (
        <View
          testID="just-seen"
          style={[styles.mark, centeredAt(cellCenter(marked, pitch), pitch + 6)]}
        />
      )}
      {rows}
      {touched && (
        <SwollenCircle n={touched} pitch={pitch} tone={filled.includes(touched) ? tone : null} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  mark: { borderWidth: 3, borderRadius: 10, borderColor: palette.ink },
});
