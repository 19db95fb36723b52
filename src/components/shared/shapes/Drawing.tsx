import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import type { Size } from './geometry';

/**
 * An SVG that lies behind its siblings and takes no touches. Its size is rounded up, because a
 * phone cuts it to a whole number, which would flatten the right and bottom of a circle.
 */
export function Drawing({ width, height, children }: PropsWithChildren<Size>): ReactNode {
  return (
    <Svg aria-hidden width={Math.ceil(width)} height={Math.ceil(height)} style={styles.drawing}>
      {children}
    </Svg>
  );
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
});
