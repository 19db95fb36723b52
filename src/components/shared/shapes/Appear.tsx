import type { PropsWithChildren, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useEntrance } from '@/hooks/shared/useEntrance';
import { timings } from '@/theme';

interface AppearProps extends PropsWithChildren {
  animate: boolean;
  /** How far above its place it starts. */
  drop?: number;
  delay?: number;
  style?: StyleProp<ViewStyle>;
}

/** Fades its content in and lets it settle into place. */
export function Appear({ animate, drop = 8, delay, style, children }: AppearProps): ReactNode {
  const progress = useEntrance(animate, timings.appear, delay);
  const entrance = useAnimatedStyle(() => {
    const opacity = progress.get();
    return { opacity, transform: [{ translateY: -drop * (1 - opacity) ** 2 }] };
  });
  return <Animated.View style={[style, entrance]}>{children}</Animated.View>;
}
