import { useMemo, useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';

import type { Point, Round } from '../geometry';
import { OUTSIDE, type Zone } from './zones';

/** What pieces and zones share. Every position is in the board's own space: none is measured. */
export interface Board {
  circles: readonly Round[];
  /** The centre of the piece being dragged. */
  aim: SharedValue<Point | null>;
  pickUp: (piece: number) => void;
  release: (piece: number, zone: Zone) => void;
}

interface DragBoard {
  board: Board;
  /** The piece that was tapped, and now waits for a tap on a zone. */
  pickedUp: number | null;
  tapZone: (zone: Zone) => void;
}

export function useDragBoard(
  circles: readonly Round[],
  onDrop: (piece: number, zone: Zone) => void
): DragBoard {
  const aim = useSharedValue<Point | null>(null);
  const [pickedUp, setPickedUp] = useState<number | null>(null);

  const release = useLatestCallback((piece: number, zone: Zone) => {
    setPickedUp(null);
    if (zone !== OUTSIDE) onDrop(piece, zone);
  });
  const tapZone = useLatestCallback((zone: Zone) => {
    if (pickedUp !== null) release(pickedUp, zone);
  });
  const board = useMemo(
    () => ({ circles, aim, release, pickUp: setPickedUp }),
    [circles, aim, release]
  );

  return { board, pickedUp, tapZone };
}
