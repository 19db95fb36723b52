import { useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';

import { useInForeground } from '@/hooks/shared/useInForeground';

import type { Circle, Point } from '../shapes/geometry';
import type { Grips } from './grips';
import { OUTSIDE, type Zone } from './zones';

/** What pieces and zones share. Every position is in the board's own space. */
export interface Board {
  circles: readonly Circle[];
  /** The centre of the piece being dragged. */
  aim: SharedValue<Point | null>;
  grips: Grips;
  /** A drag ends when the app goes to the background. */
  inForeground: boolean;
  /** A tap picks a piece up, and a second one puts it down. */
  toggle: (piece: number) => void;
  release: (piece: number, zone: Zone) => void;
}

interface DragBoard {
  board: Board;
  /** The piece that was tapped, and now waits for a tap on a zone. */
  pickedUp: number | null;
  tapZone: (zone: Zone) => void;
}

export function useDragBoard(
  circles: readonly Circle[],
  onDrop: (piece: number, zone: Zone) => void
): DragBoard {
  const aim = useSharedValue<Point | null>(null);
  const grips: Grips = useSharedValue({});
  const inForeground = useInForeground();
  const [pickedUp, setPickedUp] = useState<number | null>(null);

  const release = useLatestCallback((piece: number, zone: Zone) => {
    setPickedUp(null);
    if (zone !== OUTSIDE) onDrop(piece, zone);
  });
  const toggle = (piece: number): void => setPickedUp((now) => (now === piece ? null : piece));
  const tapZone = useLatestCallback((zone: Zone) => {
    if (pickedUp !== null) release(pickedUp, zone);
  });

  return { board: { circles, aim, grips, inForeground, release, toggle }, pickedUp, tapZone };
}
