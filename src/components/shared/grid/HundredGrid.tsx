import { type PropsWithChildren, type ReactNode, useRef, useState } from 'react';
import { type GestureResponderEvent, Pressable, StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { useTapGuard } from '@/hooks/shared/usePress';
import { CHART_NUMBERS } from '@/services/numbers/range';
import { palette } from '@/theme';

import { centeredAt } from '../shapes/geometry';
import { cellStyles, GridCells } from './GridCells';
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
  /** The numbers that have a circle; without it, all that can be pressed. */
  circled?: readonly number[];
  /** A number to frame, such as the one just tapped. */
  marked?: number;
  labelOf: (n: number) => string;
  onPress: (n: number) => void;
}

/** `children` are drawn over the circles and under their numerals. */
export function HundredGrid(props: HundredGridProps): ReactNode {
  const { pitch, idPrefix, filled, tone, marked, labelOf, onPress, children } = props;
  const enabled = props.enabled ?? CHART_NUMBERS;
  const [touched, setTouched] = useState<number | null>(null);
  // A quick tap can end before the render that its start asked for.
  const lastTouched = useRef<number>(null);
  const guard = useTapGuard();
  const side = pitch * COLUMNS;
  const untouch = (): void => setTouched(null);
  const touch = (n: number | null): void => {
    lastTouched.current = n;
    setTouched(n);
  };
  const press = useLatestCallback((n: number, event?: GestureResponderEvent) =>
    guard(event, () => onPress(n))
  );

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={(event) => lastTouched.current && press(lastTouched.current, event)}
      onTouchEnd={untouch}
      onTouchCancel={untouch}
      style={{ width: side, height: side }}
    >
      <GridCircles pitch={pitch} circled={props.circled ?? enabled} filled={filled} tone={tone} />
      {children}
      {marked && (
        <View
          testID="just-seen"
          style={[styles.mark, centeredAt(cellCenter(marked, pitch), pitch + 6)]}
        />
      )}
      <GridCells
        idPrefix={idPrefix}
        enabled={enabled}
        filled={filled}
        labelOf={labelOf}
        usual={cellStyles(pitch)}
        threeDigits={cellStyles(pitch, 0.86)}
        onActivate={press}
        onTouch={touch}
      />
      {touched && (
        <SwollenCircle n={touched} pitch={pitch} tone={filled.includes(touched) ? tone : null} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  mark: { borderWidth: 3, borderRadius: 10, borderColor: palette.ink, pointerEvents: 'none' },
});
