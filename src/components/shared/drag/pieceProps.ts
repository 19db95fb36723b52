import { type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

const styles = StyleSheet.create({
  face: { zIndex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  raised: { zIndex: 2 },
});

/** Every face lies above every target, so raising one reorders no view that has a gesture. */
export const pieceFace = (raised?: boolean): StyleProp<ViewStyle> => [
  styles.face,
  raised && styles.raised,
];

/** A press that lasts longer was a hold, however early it was let go. */
export const LONGEST_TAP_MS = 350;

/** A Pressable that has a long press does not count one as a press, so an early release does nothing. */
export const SHORT_TAPS_ONLY: PressableProps = {
  delayLongPress: LONGEST_TAP_MS,
  onLongPress: () => undefined,
};
