import { View } from 'react-native';

import type { Size } from '../shapes/geometry';

/** Calls back at once, so that a layout effect can draw in the frame that it measures. */
export function measure(view: View, onSize: (size: Size) => void): void {
  view.measure((_x, _y, width, height) => onSize({ width, height }));
}
