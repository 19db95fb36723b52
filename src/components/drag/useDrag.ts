import { useEffect, useMemo, useRef } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';

import { WOBBLE } from '@/hooks/useHold';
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
  tap: () => void;
}

/** `onStray` is called when the piece has moved too far to count as held. */
export function useDrag(board: Board, piece: number, home: Point, onStray?: () => void): Drag {
  const { circles, aim } = board;
  const inForeground = useInForeground();
  const offset = useSharedValue(AT_HOME);
  // Pan's own translation leaves out the distance it took to start, so the piece would lag.
  const grip = useSharedValue(AT_HOME);
  const farthest = useSharedValue(0);
  const lifted = useSharedValue(false);
  const endedAt = useRef(-Infinity);
  const onBoard = useRef(true);

  const stray = useLatestCallback(() => onStray?.());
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

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .enabled(inForeground)
        .minDistance(DRAG_AFTER)
        .maxPointers(1)
        .onBegin(({ absoluteX, absoluteY }) => {
          grip.set({ x: absoluteX - offset.get().x, y: absoluteY - offset.get().y });
          farthest.set(0);
        })
        .onStart(() => {
          lifted.set(true);
        })
        .onUpdate(({ absoluteX, absoluteY }) => {
          const x = absoluteX - grip.get().x;
          const y = absoluteY - grip.get().y;
          offset.set({ x, y });
          aim.set({ x: home.x + x, y: home.y + y });
          const distance = Math.hypot(x, y);
          if (distance > WOBBLE && farthest.get() <= WOBBLE) scheduleOnRN(stray);
          farthest.set(Math.max(distance, farthest.get()));
        })
        .onEnd(({ absoluteX, absoluteY }, released) => {
          const x = absoluteX - grip.get().x;
          const y = absoluteY - grip.get().y;
          const zone = released ? zoneAt(circles, { x: home.x + x, y: home.y + y }) : OUTSIDE;
          const wasTap = released && Math.max(Math.hypot(x, y), farthest.get()) < TAP_SLOP;
          lifted.set(false);
          aim.set(null);
          offset.set(withSpring({ x: 0, y: 0 }, springs.home));
          scheduleOnRN(end, zone, wasTap);
        }),
    [inForeground, circles, home, aim, offset, grip, farthest, lifted, stray, end]
  );

  const motion = useAnimatedStyle(() => {
    const { x, y } = offset.get();
    return {
      zIndex: lifted.get() ? 4 : x !== 0 || y !== 0 ? 3 : 1,
      transform: [{ translateX: x }, { translateY: y }, { scale: lifted.get() ? LIFTED_SCALE : 1 }],
    };
  });

  const tap = (): void => {
    if (performance.now() - endedAt.current > CLICK_ECHO_MS) board.pickUp(piece);
  };

  return { gesture, motion, tap };
}
