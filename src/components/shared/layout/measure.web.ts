import type { Size } from '../shapes/geometry';

/** react-native-web's own `measure` answers only after the frame has been painted. */
export function measure(view: HTMLElement, onSize: (size: Size) => void): void {
  onSize(view.getBoundingClientRect());
}
