import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { Easing, StyleSheet, View } from 'react-native';
import { AnimatedCircularProgress } from 'react-native-circular-progress';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import type { Hold } from '@/hooks/useHold';
import { palette, timings } from '@/theme';

import { centeredAt } from '../geometry';

/** Wider than a fingertip, so that the ring shows round it. */
const SMALLEST_RING = 92;

const SHAKE = [-8, 8, -6, 6, 0];

interface HoldFeedbackProps extends PropsWithChildren {
  hold: Hold;
  /** The side of the piece that is held. */
  size: number;
}

/** The ring that fills during a hold, and the shake of a prime that will not split. */
export function HoldFeedback({ hold, size, children }: HoldFeedbackProps): ReactNode {
  const { holding, holdMs, refusals } = hold;
  const offset = useSharedValue(0);
  const shake = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const ring = Math.max(SMALLEST_RING, size + 28);

  useEffect(() => {
    if (refusals === 0) return;
    offset.set(withSequence(...SHAKE.map((to) => withTiming(to, { duration: timings.shakeBeat }))));
  }, [refusals, offset]);

  return (
    <Animated.View style={shake}>
      {children}
      {holding && (
        <View
          testID="hold-ring"
          style={[styles.ring, centeredAt({ x: size / 2, y: size / 2 }, ring)]}
        >
          <AnimatedCircularProgress
            size={ring}
            width={8}
            fill={100}
            rotation={0}
            lineCap="round"
            duration={holdMs}
            easing={Easing.linear}
            tintColor={palette.accent}
            backgroundColor={palette.line}
          />
        </View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ ring: { pointerEvents: 'none' } });
