import { useEffect, useRef, useState } from 'react';
import { Gesture, type LongPressGesture } from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';

import { useInForeground } from './useInForeground';

/** How far a holding finger may wobble. */
const WOBBLE = 32;

export interface HoldOptions {
  holdMs: number;
  /** A prime cannot split, so it shakes when the hold ends. */
  refuses: boolean;
  onHold: () => void;
}

export interface Hold {
  gesture: LongPressGesture;
  holdMs: number;
  holding: boolean;
  refusals: number;
  /** Ends the hold now, for those who cannot hold: keyboards and screen readers. */
  complete: () => void;
}

export function useHold({ holdMs, refuses, onHold }: HoldOptions): Hold {
  const inForeground = useInForeground();
  const [holding, setHolding] = useState(false);
  const [refusals, setRefusals] = useState(0);
  const underWay = useRef(false);

  const track = useLatestCallback((now: boolean) => {
    underWay.current = now;
    setHolding(now);
  });
  const complete = useLatestCallback(() => {
    track(false);
    if (refuses) setRefusals(refusals + 1);
    onHold();
  });
  const timeUp = useLatestCallback(() => {
    if (underWay.current) complete();
  });

  // The gesture's timer can outlive a piece that has left the screen.
  useEffect(() => () => track(false), [track]);

  const gesture = Gesture.LongPress()
    .runOnJS(true)
    .enabled(inForeground)
    .minDuration(holdMs)
    .maxDistance(WOBBLE)
    .shouldCancelWhenOutside(false)
    .onBegin(() => track(true))
    .onStart(timeUp)
    .onFinalize(() => track(false));

  return { gesture, holdMs, holding, refusals, complete };
}
