import { useState } from 'react';
import type { GestureResponderEvent, NativeTouchEvent } from 'react-native';

import { isStrayTap, notePress, noteShift, pressCount, type Tap } from '@/services/input/tapGuard';

/**
 * `shifts` is for a control whose press moves rows or empties a form, and `always` for one that no
 * double tap may hold up.
 */
export type PressRule = 'shifts' | 'always';

export interface PressProps {
  onPress: (event?: GestureResponderEvent) => void;
  onAccessibilityTap: () => void;
}

/** Null for a press by keyboard or screen reader. A browser counts no clicks for those. */
function tapOf(event?: GestureResponderEvent): Tap | null {
  const touch: Partial<NativeTouchEvent> & { detail?: number } = event?.nativeEvent ?? {};
  const { pageX: x, pageY: y, detail, timestamp } = touch;
  if (!event || x === undefined || y === undefined || detail === 0) return null;
  return { x, y, timeMs: timestamp ?? event.timeStamp };
}

type Action = (touch?: GestureResponderEvent) => void;

/**
 * Runs a press's action unless it is the stray half of a double tap. The action gets the event only
 * when a finger or a mouse made it.
 */
export function useTapGuard(
  rule?: PressRule
): (event: GestureResponderEvent | undefined, action: Action) => void {
  const [pressCountAtMount] = useState(pressCount);
  return (event, action) => {
    const tap = tapOf(event);
    if (tap && rule !== 'always' && isStrayTap(tap, pressCountAtMount)) return;
    notePress(tap);
    if (rule === 'shifts') noteShift();
    action(tap ? event : undefined);
  };
}

/** The guarded handlers of a Pressable. */
export function usePress(action: Action, rule?: PressRule): PressProps {
  const guard = useTapGuard(rule);
  return {
    onPress: (event) => guard(event, action),
    // Without this, VoiceOver would send a touch, which could be taken for a stray one.
    onAccessibilityTap: () => guard(undefined, action),
  };
}
