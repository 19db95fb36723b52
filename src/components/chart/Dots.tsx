import { type ReactNode, useLayoutEffect, useState } from 'react';
import { View } from 'react-native';
import {
  Easing,
  useAnimatedProps,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { imageProps } from '@/components/shared/accessibility';
import { AnimatedPath } from '@/components/shared/shapes/AnimatedPath';
import { Drawing } from '@/components/shared/shapes/Drawing';
import { circlePath, type Size } from '@/components/shared/shapes/geometry';
import { clamp } from '@/services/numbers/range';
import { type DotRows, leftOver, writeRows } from '@/services/teaching/dots';
import { palette, space, timings } from '@/theme';

import { type DotsLayout, heapOf, layOutDots } from './dotsLayout';
import { type DotsMove, dotsPath, frameAt, frameOf } from './dotsMotion';
import { RowGuides } from './RowGuides';

interface DotsProps extends Size {
  dots: DotRows;
  color: string;
  zoom: number;
}

const LARGEST_PITCH = 40;

/** In pitches. */
const DOT_WIDTH = 0.7;
const HOLE_WIDTH = 0.42;

/** A number as dots. They fall from a heap into their rows, and move again when the rows change. */
export function Dots({ dots, color, zoom, width, height }: DotsProps): ReactNode {
  const { count, perRow, rectangle } = dots;
  // A rectangle's sides are numbered, where that leaves enough room for the dots.
  const fontSize =
    rectangle && height >= 80 * zoom ? Math.round(clamp(height * 0.11, 14, 24 * zoom)) : 0;
  const room = { width: width - 3.2 * fontSize, height: height - 1.3 * fontSize - space.xs };
  const layout = layOutDots({ count, perRow, rectangle }, room, LARGEST_PITCH * zoom);
  return (
    <View
      testID="dots"
      {...imageProps(writeRows(dots))}
      style={{ ...room, marginTop: 1.3 * fontSize }}
    >
      <RowGuides
        key={perRow}
        dots={dots}
        layout={layout}
        room={room}
        color={color}
        fontSize={fontSize}
      />
      <MovingDots layout={layout} inRows={count - leftOver(dots)} room={room} color={color} />
    </View>
  );
}

interface MovingDotsProps {
  layout: DotsLayout;
  inRows: number;
  room: Size;
  color: string;
}

/** All the dots are one drawing, moved on the UI thread. Those left over are hollow. */
function MovingDots({ layout, inRows, room, color }: MovingDotsProps): ReactNode {
  const [heap] = useState(() => frameOf(heapOf(layout.dots.length, room, layout.pitch)));
  const move = useSharedValue<DotsMove>({ from: heap, to: heap, inRows: layout.dots.length });
  const progress = useSharedValue(1);

  useLayoutEffect(() => {
    const to = frameOf(layout);
    scheduleOnUI(() => {
      'worklet';
      // From wherever they are now, so that a quick second press does not make them jump.
      move.set({ from: frameAt(move.get(), progress.get()), to, inRows });
      progress.set(0);
      progress.set(withTiming(1, { duration: timings.dots, easing: Easing.linear }));
    });
  }, [layout, inRows, move, progress]);

  const frame = useDerivedValue(() => frameAt(move.get(), progress.get()));
  const filled = useAnimatedProps(() => ({
    d: dotsPath(frame.get(), 0, move.get().inRows),
    strokeWidth: DOT_WIDTH * frame.get().pitch,
  }));
  const spare = useAnimatedProps(() => {
    const { centers, pitch } = frame.get();
    let d = 'M0 0';
    for (let index = 2 * move.get().inRows; index < centers.length; index += 2) {
      d += circlePath(centers[index], centers[index + 1], (pitch * (DOT_WIDTH + HOLE_WIDTH)) / 4);
    }
    return { d, strokeWidth: Math.max(1.25, (pitch * (DOT_WIDTH - HOLE_WIDTH)) / 2) };
  });

  return (
    <Drawing {...room}>
      <AnimatedPath
        testID="dots-in-rows"
        animatedProps={filled}
        stroke={color}
        strokeLinecap="round"
        fill="none"
      />
      <AnimatedPath
        testID="dots-left-over"
        animatedProps={spare}
        stroke={palette.caution}
        fill={palette.surface}
      />
    </Drawing>
  );
}
