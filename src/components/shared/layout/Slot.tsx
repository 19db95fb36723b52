import { type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '../shapes/geometry';
import { measure } from './measure';

interface SlotProps {
  /** The least that the picture needs. With less room than this, the page scrolls. */
  minHeight?: number;
  children: (size: Size) => ReactNode;
}

/** Takes the room that flexbox has left, and draws a picture at that size from the first frame. */
export function Slot({ minHeight, children }: SlotProps): ReactNode {
  const view = useRef<View>(null);
  const [width, setWidth] = useState(0);
  const [height, setHeight] = useState(0);

  const resize = (size: Size): void => {
    // In a browser, a screen under another one measures nothing.
    if (size.width === 0) return;
    // A browser's onLayout rounds, and the first measure must agree with it.
    setWidth(Math.round(size.width));
    setHeight(Math.round(size.height));
  };

  useLayoutEffect(() => {
    if (view.current) measure(view.current, resize);
  }, []);

  return (
    <View
      ref={view}
      onLayout={({ nativeEvent }) => resize(nativeEvent.layout)}
      style={[styles.slot, { minHeight }]}
    >
      <View style={styles.picture}>{width > 0 && children({ width, height })}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { flexGrow: 1, alignSelf: 'stretch' },
  picture: { ...StyleSheet.absoluteFillObject, alignItems: 'center', justifyContent: 'center' },
});
