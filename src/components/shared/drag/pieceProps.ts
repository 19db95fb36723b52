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

/** A Pressable that has a long press does not count one as a press. */
export const tapsUpTo = (delayLongPress: number): PressableProps => ({
  delayLongPress,
  onLongPress: () => undefined,
});
