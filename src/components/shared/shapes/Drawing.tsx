import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { Size } from './geometry';

/**
 * An SVG that takes no room and no touches. Its size is rounded up, because a
 * phone cuts it to a whole number, which would flatten the right and bottom of a circle.
 */
export function Drawing({ width, height, children }: PropsWithChildren<Size>): ReactNode {
  const size = { width: Math.ceil(width), height: Math.ceil(height) };
  // A native Svg does its own hit testing, so it is a View that turns touches away.
  return (
    <View aria-hidden style={[styles.drawing, size]}>
      <Svg {...size}>{children}</Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
});
