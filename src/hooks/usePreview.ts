import { useCallback, useRef, useState } from 'react';
import type { NativeTouchEvent, ViewProps } from 'react-native';

import { TARGET } from '@/theme';

export type TouchesFor<Value> = (
  value: Value
) => Pick<ViewProps, 'onTouchStart' | 'onTouchMove' | 'onTouchEnd' | 'onTouchCancel'>;

interface Preview<Value> {
  /** The choice that a finger is resting on. */
  previewed: Value | null;
  touchesFor: TouchesFor<Value>;
}

type Finger = Pick<NativeTouchEvent, 'identifier' | 'pageX' | 'pageY'>;

function hasSlidAway(from: Finger, fingers: Finger[]): boolean {
  // A browser's list of touches is not an array.
  const now = Array.from(fingers).find(({ identifier }) => identifier === from.identifier) ?? from;
  return Math.hypot(now.pageX - from.pageX, now.pageY - from.pageY) > TARGET;
}

/**
 * Shows a choice as soon as a finger lands on it, and keeps it when the finger lifts, however long
 * it pressed. Sliding away, or a scroll, calls it off. `keep` must be a stable function.
 */
export function usePreview<Value>(keep: (value: Value) => void): Preview<Value> {
  const [previewed, setPreviewed] = useState<Value | null>(null);
  const touch = useRef<{ value: Value; from: Finger }>(null);

  const touchesFor = useCallback<TouchesFor<Value>>(
    (value) => {
      const end = (kept: boolean): void => {
        // With two fingers down, only the later one counts.
        if (touch.current?.value !== value) return;
        touch.current = null;
        if (kept) keep(value);
        setPreviewed(null);
      };
      return {
        onTouchStart: ({ nativeEvent }) => {
          const { identifier, pageX, pageY } = nativeEvent.changedTouches[0];
          touch.current = { value, from: { identifier, pageX, pageY } };
          setPreviewed(value);
        },
        onTouchMove: ({ nativeEvent }) => {
          if (touch.current && hasSlidAway(touch.current.from, nativeEvent.touches)) end(false);
        },
        onTouchEnd: () => end(true),
        onTouchCancel: () => end(false),
      };
    },
    [keep]
  );

  return { previewed, touchesFor };
}
