import { useEffect, useRef, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';

import { springs } from '@/theme';

import type { Point } from '../shapes/geometry';
import { type Grip, moveGrip, takeGrip } from './grips';
import type { Board } from './useDragBoard';
import { zoneAt } from './zones';

/** A drag starts almost at once, so that the piece does not lag behind the finger. */
const DRAG_AFTER = 6;

/** A browser sends a click straight after a drag with a mouse. */
const CLICK_ECHO_MS = 50;

export type PiecePose = SharedValue<Point & { scale: number }>;

interface Drag {
  gesture: PanGesture;
  pose: PiecePose;
  /** From a touch until the piece is home again. Null until it is first touched. */
  inAir: boolean | null;
  tap: () => void;
}

function springHome(pose: PiecePose, setInAir: (inAir: boolean) => void): void {
  'worklet';
  pose.set(
    withSpring({ x: 0, y: 0, scale: 1 }, springs.home, (arrived) => {
      if (arrived) scheduleOnRN(setInAir, false);
    })
  );
}

export function useDrag(
  board: Board,
  piece: number,
  { x: homeX, y: homeY }: Point,
  longestTapMs: number
): Drag {
  const { circles, aim, grips, inForeground } = board;
  const [inAir, setInAir] = useState<boolean | null>(null);
  const pose = useSharedValue({ x: 0, y: 0, scale: 1 });
  const endedAt = useRef(-Infinity);
  const onBoard = useRef(true);

  const end = useLatestCallback(({ x, y, travelled }: Grip, pressMs: number) => {
    endedAt.current = performance.now();
    if (!onBoard.current) return;
    if (travelled) board.release(piece, zoneAt(circles, { x: homeX + x, y: homeY + y }));
    else if (pressMs < longestTapMs) board.toggle(piece);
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
    .maxPointers(1)
    .onBegin((finger) => {
      'worklet';
      takeGrip(grips, piece, finger);
      pose.set({ x: 0, y: 0, scale: 0.96 });
      scheduleOnRN(setInAir, true);
    })
    .onUpdate((finger) => {
      'worklet';
      const { x, y } = moveGrip(grips, piece, finger);
      pose.set({ x, y, scale: 1.15 });
      aim.set({ x: homeX + x, y: homeY + y });
    })
    // Unlike onEnd, this runs however the touch ends. `released` is true only after a whole drag.
    .onFinalize((finger, released) => {
      'worklet';
      aim.set(null);
      springHome(pose, setInAir);
      if (!released) return;
      const grip = moveGrip(grips, piece, finger);
      scheduleOnRN(end, grip, Date.now() - grip.since);
    });

  return { gesture, pose, inAir, tap };
}
