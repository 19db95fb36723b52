import type { PropsWithChildren, ReactNode } from 'react';
import { type GestureResponderEvent, Pressable, StyleSheet, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { holdAction, type HoldOptions, useHold } from '@/hooks/useHold';
import { TARGET } from '@/theme';

import { HoldFeedback } from './HoldFeedback';

interface HoldableProps extends HoldOptions, PropsWithChildren {
  size: number;
  label: string;
  testID: string;
  onTap?: () => void;
  style?: ViewStyle;
}

/** A browser reports a press by key or screen reader as a click with no clicks counted. */
function cameWithoutPointer({ nativeEvent }: GestureResponderEvent): boolean {
  return 'detail' in nativeEvent && nativeEvent.detail === 0;
}

export function Holdable(props: HoldableProps): ReactNode {
  const { size, label, testID, onTap, style, children, ...options } = props;
  const hold = useHold(options);
  return (
    <GestureDetector gesture={hold.gesture}>
      <Pressable
        role="button"
        testID={testID}
        aria-label={label}
        {...holdAction(hold)}
        onAccessibilityTap={hold.complete}
        onPress={(event) => (cameWithoutPointer(event) ? hold.complete() : onTap?.())}
        style={[styles.target, style, hold.holding && styles.raised]}
      >
        <HoldFeedback hold={hold} size={size}>
          {children}
        </HoldFeedback>
      </Pressable>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TARGET, minHeight: TARGET, alignItems: 'center', justifyContent: 'center' },
  raised: { zIndex: 2 },
});
