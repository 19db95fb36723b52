import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { type Hold, holdAction } from '@/hooks/useHold';
import { corner, palette, pressedLook } from '@/theme';

import { centeredAt, type Point } from '../geometry';
import { useDrag } from './useDrag';
import type { Board } from './useDragBoard';

export interface DraggableProps extends PropsWithChildren {
  board: Board;
  piece: number;
  home: Point;
  size: number;
  pickedUp: boolean;
  label: string;
  testID: string;
  /** Lets the piece be held as well as dragged. */
  hold?: Hold;
}

/**
 * A piece that is dragged to a zone, or tapped and then sent there with a second tap. The view with
 * the gestures stays at home: on one that moves, iOS cannot tell a drag from a hold, and the web
 * loses each move that crosses the view's edge.
 */
export function Draggable(props: DraggableProps): ReactNode {
  const { board, piece, home, size, pickedUp, label, testID, hold, children } = props;
  const { gesture, motion, inAir, tap } = useDrag(board, piece, home);
  return (
    <GestureDetector gesture={hold ? Gesture.Simultaneous(gesture, hold.gesture) : gesture}>
      <View
        collapsable={false}
        style={[centeredAt(home, size), (inAir || hold?.holding) && styles.raised]}
      >
        <Animated.View style={[styles.fill, motion]}>
          <Pressable
            role="button"
            testID={testID}
            aria-label={pickedUp ? `${label}, picked up` : label}
            accessibilityHint="Picks it up. Then choose where it goes."
            {...(hold && holdAction(hold))}
            onPress={tap}
            style={({ pressed }) => [
              styles.piece,
              pickedUp && styles.pickedUp,
              pressed && pressedLook,
            ]}
          >
            {children}
          </Pressable>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  raised: { zIndex: 3 },
  fill: { flex: 1 },
  piece: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: corner.lg },
  pickedUp: { backgroundColor: palette.accent },
});
