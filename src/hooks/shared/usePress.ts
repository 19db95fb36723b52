import { useLayoutEffect, useRef } from 'react';
import type { GestureResponderEvent, NativeTouchEvent } from 'react-native';

import {
  type GuardedControl,
  latestPress,
  type PressRule,
  takePress,
  type Tap,
} from '@/services/input/tapGuard';

import { keepFocus } from './keepFocus';

export interface PressProps {
  onPress: (event?: GestureResponderEvent) => void;
  onAccessibilityTap: () => void;
}

export interface PressDetails {
  /** Given only when a finger or a mouse made the press. */
  touch?: GestureResponderEvent;
  /** Whether the same burst of taps has just pressed this control. */
  repeated: boolean;
}

type Action = (press: PressDetails) => void;

/** Null for a press by keyboard or screen reader. A browser counts no clicks for those. */
function tapOf(event?: GestureResponderEvent): Tap | null {
  const touch: Partial<NativeTouchEvent> & { detail?: number } = event?.nativeEvent ?? {};
  const { pageX: x, pageY: y, detail, timestamp } = touch;
  if (!event || x === undefined || y === undefined || detail === 0) return null;
  return { x, y, timeMs: timestamp ?? event.timeStamp };
}

/** Runs a press's action unless it is a stray tap. A change of `job` makes it a new control. */
export function useTapGuard(
  rule?: PressRule,
  job?: string
): (event: GestureResponderEvent | undefined, action: Action) => void {
  const control = useRef<GuardedControl>({});
  useLayoutEffect(() => {
    control.current = { broughtBy: latestPress() };
  }, [job]);

  return (event, action) => {
    const tap = tapOf(event);
    const kind = takePress(tap, control.current, rule);
    if (kind === 'stray') return;
    keepFocus();
    action({ touch: tap ? event : undefined, repeated: kind === 'repeat' });
  };
}

/** The guarded handlers of a Pressable. */
export function usePress(action: Action, rule?: PressRule, job?: string): PressProps {
  const guard = useTapGuard(rule, job);
  return {
    onPress: (event) => guard(event, action),
    // Without this, VoiceOver would send a touch, which could be taken for a stray one.
    onAccessibilityTap: () => guard(undefined, action),
  };
}
