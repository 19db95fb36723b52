import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { AnimatedCircularProgress } from 'react-native-circular-progress';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useEntrance } from '@/hooks/shared/useEntrance';
import type { Hold } from '@/hooks/shared/useHold';
import { palette, timings } from '@/theme';

import { centeredAt } from '../shapes/geometry';

/** Wider than a fingertip, so that the ring shows round it. */
const SMALLEST_RING = 92;

const SHAKE_SWINGS = 3;
const SHAKE_REACH = 10;

interface HoldFeedbackProps extends PropsWithChildren {
  hold: Hold;
  /** The side of the piece that is held. */
  size: number;
}

/** The ring that fills during a hold, and the shake of a prime that will not split. */
export function HoldFeedback({ hold, size, children }: HoldFeedbackProps): ReactNode {
  const { holding, holdMs, refusals } = hold;
  const ring = Math.ceil(Math.max(SMALLEST_RING, size + 28));

  return (
    <View>
      {refusals > 0 ? <Shake key={refusals}>{children}</Shake> : children}
      {holding && (
        <View testID="hold-ring" style={centeredAt({ x: size / 2, y: size / 2 }, ring)}>
          <AnimatedCircularProgress
            size={ring}
            width={8}
            fill={100}
            rotation={0}
            lineCap="round"
            duration={holdMs}
            easing={(share) => share}
            tintColor={palette.accent}
            backgroundColor={palette.line}
          />
        </View>
      )}
    </View>
  );
}

/** Shakes once, when it appears. */
function Shake({ children }: PropsWithChildren): ReactNode {
  const progress = useEntrance(true, timings.shake);
  const shake = useAnimatedStyle(() => {
    const swing = Math.sin(progress.get() * 2 * Math.PI * SHAKE_SWINGS);
    return { transform: [{ translateX: SHAKE_REACH * swing * (1 - progress.get()) }] };
  });
  return (
    <Animated.View testID="shake" style={shake}>
      {children}
    </Animated.View>
  );
}
