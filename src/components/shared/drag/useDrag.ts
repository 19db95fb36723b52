import { useEffect, useRef, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';

import { useInForeground } from '@/hooks/useInForeground';
import { springs } from '@/theme';

import type { Point } from '../shapes/geometry';
import { LONGEST_TAP_MS } from './pieceProps';
import type { Board } from './useDragBoard';
import { type Zone, zoneAt } from './zones';

/** A drag starts almost at once, so that the piece does not lag behind the finger. */
const DRAG_AFTER = 6;

/** A drag shorter than this was a tap by an unsteady finger. */
const TAP_SLOP = 14;

/** A browser sends a click straight after a drag with a mouse. */
const CLICK_ECHO_MS = 50;

const SCALES = { resting: 1, pressed: 0.96, lifted: 1.15 };

interface Drag {
  gesture: PanGesture;
  motion: ReturnType<typeof useAnimatedStyle>;
  /** From the start of a drag until the piece is home again. */
  inAir: boolean;
  tap: () => void;
}

export function useDrag(
  board: Board,
  piece: number,
  { x: homeX, y: homeY }: Point,
  holdable: boolean
): Drag {
  const { circles, aim } = board;
  const inForeground = useInForeground();
  const [inAir, setInAir] = useState(false);
  const offset = useSharedValue({ x: 0, y: 0 });
  // Pan's own translation leaves out the distance it took to start, so the piece would lag.
  const grip = useSharedValue({ x: 0, y: 0, at: 0, travelled: false, scale: SCALES.resting });
  const endedAt = useRef(-Infinity);
  const onBoard = useRef(true);

  const end = useLatestCallback((zone: Zone, travelled: boolean, pressMs: number) => {
    endedAt.current = performance.now();
    if (!onBoard.current) return;
    if (travelled) board.release(piece, zone);
    else if (!holdable || pressMs <= LONGEST_TAP_MS) board.toggle(piece);
  });
  const tap = useLatestCallback(() => {
    if (performance.now() - endedAt.current > CLICK_ECHO_MS) board.toggle(piece);
  });

  // Another finger can end the round, or place this piece's partner, while it is in the air.
  useEffect(() => {
    onBoard.current = true;
    return () => {
      onBoard.current = false;
      aim.set(null);
    };
  }, [aim]);

  const gesture = Gesture.Pan()
    .enabled(inForeground)
    .minDistance(DRAG_AFTER)
    .onBegin(({ absoluteX, absoluteY }) => {
      'worklet';
      grip.set({
        x: absoluteX,
        y: absoluteY,
        at: Date.now(),
        travelled: false,
        scale: SCALES.pressed,
      });
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      'worklet';
      const start = grip.get();
      const x = absoluteX - start.x;
      const y = absoluteY - start.y;
      if (start.scale !== SCALES.lifted) scheduleOnRN(setInAir, true);
      grip.set({
        ...start,
        scale: SCALES.lifted,
        travelled: start.travelled || Math.hypot(x, y) > TAP_SLOP,
      });
      offset.set({ x, y });
      aim.set({ x: homeX + x, y: homeY + y });
    })
    // Unlike onEnd, this runs however the touch ends. `released` is true only after a whole drag.
    .onFinalize(({ absoluteX, absoluteY }, released) => {
      'worklet';
      const start = grip.get();
      const x = absoluteX - start.x;
      const y = absoluteY - start.y;
      grip.set({ ...start, scale: SCALES.resting });
      if (start.scale === SCALES.lifted) {
        aim.set(null);
        offset.set(
          withSpring({ x: 0, y: 0 }, springs.home, (arrived) => {
            'worklet';
            if (arrived) scheduleOnRN(setInAir, false);
          })
        );
      }
      if (!released) return;
      const zone = zoneAt(circles, { x: homeX + x, y: homeY + y });
      scheduleOnRN(
        end,
        zone,
        start.travelled || Math.hypot(x, y) > TAP_SLOP,
        Date.now() - start.at
      );
    })
    .maxPointers(1);

  const motion = useAnimatedStyle(() => ({
    transform: [
      { translateX: offset.get().x },
      { translateY: offset.get().y },
      { scale: grip.get().scale },
    ],
  }));

  return { gesture, motion, inAir, tap };
}
