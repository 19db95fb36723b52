import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { CHART_NUMBERS, countFrom, LARGEST } from '@/services/numbers/range';
import { palette } from '@/theme';

import { centeredAt } from '../geometry';
import { type CellLook, cellSizes, GridCell } from './GridCell';
import { type FillTone, GridFill } from './GridFill';
import { cellCenter, circleRadius, circlesPath, COLUMNS } from './gridShapes';
import { SwollenCircle } from './SwollenCircle';

interface HundredGridProps {
  /** The side of one cell. */
  pitch: number;
  idPrefix: string;
  /** A different array starts a new sweep. */
  filled: readonly number[];
  tone: FillTone;
  /** The numbers that can be pressed; without it, all. */
  enabled?: readonly number[];
  /** A number to frame, such as the one just seen. */
  marked?: number | null;
  labelOf: (n: number) => string;
  /** Should be stable, or all 100 cells redraw with their parent. */
  onPress: (n: number) => void;
}

const ROWS = countFrom(0, COLUMNS - 1).map((row) =>
  countFrom(row * COLUMNS + 1, (row + 1) * COLUMNS)
);

export function HundredGrid(props: HundredGridProps): ReactNode {
  const {
    pitch,
    idPrefix,
    filled,
    tone,
    enabled = CHART_NUMBERS,
    marked,
    labelOf,
    onPress,
  } = props;
  const [touched, setTouched] = useState<number | null>(null);
  const sizes = useMemo(() => cellSizes(pitch), [pitch]);
  const side = pitch * COLUMNS;
  const untouch = (): void => setTouched(null);

  const lookOf = (n: number): CellLook => {
    if (!enabled.includes(n)) return 'disabled';
    return filled.includes(n) ? 'filled' : 'plain';
  };

  const emptyCircles = useMemo(() => {
    const radius = circleRadius(pitch);
    return (
      <Svg width={side} height={side} style={StyleSheet.absoluteFill}>
        <Path d={circlesPath(enabled, pitch, radius)} fill={palette.wash} />
        {enabled.includes(1) && (
          <Path d={circlesPath([1], pitch, radius)} fill={palette.neitherTint} />
        )}
      </Svg>
    );
  }, [enabled, pitch, side]);

  return (
    <View style={{ width: side, height: side }} onTouchEnd={untouch} onTouchCancel={untouch}>
      {emptyCircles}
      <GridFill numbers={filled} tone={tone} pitch={pitch} />
      {marked && (
        <View
          testID="just-seen"
          style={[styles.mark, centeredAt(cellCenter(marked, pitch), pitch + 6)]}
        />
      )}
      {ROWS.map((row) => (
        <View key={row[0]} style={styles.row}>
          {row.map((n) => (
            <GridCell
              key={n}
              n={n}
              idPrefix={idPrefix}
              label={labelOf(n)}
              look={lookOf(n)}
              size={n === LARGEST ? sizes.wide : sizes.usual}
              onPress={onPress}
              onTouch={setTouched}
            />
          ))}
        </View>
      ))}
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
