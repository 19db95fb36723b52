import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { CHART_NUMBERS, countFrom } from '@/services/numbers/range';
import { palette, space } from '@/theme';

import { Figure } from '../AppText';
import { Disc } from '../Disc';
import { centeredAt, clamp } from '../geometry';
import { GridCell } from './GridCell';
import { type FillTone, GridFill } from './GridFill';
import { cellCenter, circleRadius, circlesPath, COLUMNS } from './gridShapes';

interface HundredGridProps {
  /** The side of one cell. */
  pitch: number;
  idPrefix: string;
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

/** Wider than a fingertip, so that the pressed circle shows round it. */
const SWOLLEN_RADIUS = 36;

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
  const size = pitch * COLUMNS;
  const isFilled = (n: number): boolean => filled.includes(n);

  const emptyCircles = useMemo(() => {
    const radius = circleRadius(pitch);
    return (
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Path d={circlesPath(enabled, pitch, radius)} fill={palette.wash} />
        {enabled.includes(1) && <Path d={circlesPath([1], pitch, radius)} fill={palette.neither} />}
      </Svg>
    );
  }, [enabled, pitch, size]);

  return (
    <View style={{ width: size, height: size }}>
      {emptyCircles}
      <GridFill key={filled.join()} numbers={filled} tone={tone} pitch={pitch} />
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
              testID={`${idPrefix}-${n}`}
              label={labelOf(n)}
              pitch={pitch}
              filled={n === 1 || isFilled(n)}
              disabled={!enabled.includes(n)}
              onPress={onPress}
              onTouch={setTouched}
            />
          ))}
        </View>
      ))}
      {touched && <Swollen n={touched} pitch={pitch} tone={isFilled(touched) ? tone : null} />}
    </View>
  );
}

function Swollen({
  n,
  pitch,
  tone,
}: {
  n: number;
  pitch: number;
  tone: FillTone | null;
}): ReactNode {
  const radius = Math.max(SWOLLEN_RADIUS, pitch * 0.8);
  const center = cellCenter(n, pitch);
  // It rises a little, so that its number clears the finger, and stays on the screen at the edges.
  const edge = radius - space.sm;
  const place = centeredAt(
    { x: clamp(center.x, edge, pitch * COLUMNS - edge), y: center.y - radius / 2 },
    2 * radius
  );
  const fill = n === 1 ? palette.neither : tone && palette[tone];
  return (
    <View aria-hidden testID="swollen" style={[styles.swollen, place]}>
      {tone === 'prime' ? (
        <Disc value={n} radius={radius} look="prime" />
      ) : (
        <View
          style={[styles.bubble, { borderRadius: radius, backgroundColor: fill ?? palette.tint }]}
        >
          <Figure style={{ fontSize: radius * 0.85, color: fill ? palette.onFill : palette.ink }}>
            {n}
          </Figure>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  mark: { borderWidth: 3, borderRadius: 10, borderColor: palette.ink },
  swollen: { pointerEvents: 'none' },
  bubble: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
