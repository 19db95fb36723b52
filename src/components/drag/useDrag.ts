import { useEffect, useMemo, useRef, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';

import { useInForeground } from '@/hooks/useInForeground';
import { springs } from '@/theme';

import type { Point } from '../geometry';
import type { Board } from './useDragBoard';
import { OUTSIDE, type Zone, zoneAt } from './zones';

/** Less than a scroll view needs to start, so that a drag always wins over scrolling. */
const DRAG_AFTER = 6;

/** A drag shorter than this was a tap by an unsteady finger. */
const TAP_SLOP = 14;

/** A browser sends a click straight after a drag with a mouse. */
const CLICK_ECHO_MS = 50;

const LIFTED_SCALE = 1.15;
const AT_HOME = { x: 0, y: 0 };

interface Drag {
  gesture: PanGesture;
  motion: ReturnType<typeof useAnimatedStyle>;
  /** From the start of a drag until the piece is home again. */
  inAir: boolean;
  tap: () => void;
}

export function useDrag(board: Board, piece: number, home: Point): Drag {
  const { circles, aim } = board;
  const inForeground = useInForeground();
  const [inAir, setInAir] = useState(false);
  const offset = useSharedValue(AT_HOME);
  const lifted = useSharedValue(false);
  // Pan's own translation leaves out the distance it took to start, so the piece would lag.
  const grip = useSharedValue({ ...AT_HOME, travelled: false });
  const endedAt = useRef(-Infinity);
  const onBoard = useRef(true);

  const end = useLatestCallback((zone: Zone, wasTap: boolean) => {
    endedAt.current = performance.now();
    if (!onBoard.current) return;
    if (wasTap) board.pickUp(piece);
    else board.release(piece, zone);
  });

  // Another finger can end the round, or place this piece's twin, while it is in the air.
  useEffect(() => {
    onBoard.current = true;
    return () => {
      onBoard.current = false;
      aim.set(null);
    };
  }, [aim]);

  const gesture = useMemo(() => {
    const follow = ({ absoluteX, absoluteY }: { absoluteX: number; absoluteY: number }): Point => {
      'worklet';
      const start = grip.get();
      const x = absoluteX - start.x;
      const y = absoluteY - start.y;
      if (!start.travelled && Math.hypot(x, y) > TAP_SLOP) {
        grip.set({ x: start.x, y: start.y, travelled: true });
      }
      offset.set({ x, y });
      return { x: home.x + x, y: home.y + y };
    };
    return Gesture.Pan()
      .enabled(inForeground)
      .minDistance(DRAG_AFTER)
      .maxPointers(1)
      .onBegin(({ absoluteX, absoluteY }) => {
        grip.set({ x: absoluteX, y: absoluteY, travelled: false });
      })
      .onStart((event) => {
        lifted.set(true);
        aim.set(follow(event));
        scheduleOnRN(setInAir, true);
      })
      .onUpdate((event) => {
        aim.set(follow(event));
      })
      .onEnd((event, released) => {
        const zone = released ? zoneAt(circles, follow(event)) : OUTSIDE;
        lifted.set(false);
        aim.set(null);
        offset.set(
          withSpring({ x: 0, y: 0 }, springs.home, (arrived) => {
            if (arrived) scheduleOnRN(setInAir, false);
          })
        );
        scheduleOnRN(end, zone, released && !grip.get().travelled);
      });
  }, [inForeground, circles, home, aim, offset, grip, lifted, end]);

  const motion = useAnimatedStyle(() => ({
    transform: [
      { translateX: offset.get().x },
      { translateY: offset.get().y },
      { scale: lifted.get() ? LIFTED_SCALE : 1 },
    ],
  }));

  const tap = (): void => {
    if (performance.now() - endedAt.current > CLICK_ECHO_MS) board.pickUp(piece);
  };

  return { gesture, motion, inAir, tap };
}
