import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, StyleSheet, View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Hold } from '@/hooks/shared/useHold';
import { usePress } from '@/hooks/shared/usePress';
import { corner, palette } from '@/theme';

import { holdAction } from '../accessibility';
import { centeredAt, type Point } from '../shapes/geometry';
import { pieceFace, tapsUpTo } from './pieceProps';
import { type PiecePose, useDrag } from './useDrag';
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
 * A piece that is dragged to a zone, or tapped and then sent there with a second tap. Its target
 * stays at home under the picture: iOS cancels a touch whose view is raised, and cannot tell a drag
 * from a hold on one that moves.
 */
export function Draggable(props: DraggableProps): ReactNode {
  const { board, piece, home, size, pickedUp, label, testID, hold, children } = props;
  const { gesture, pose, inAir, tap } = useDrag(board, piece, home, hold?.holdMs ?? Infinity);
  const press = usePress(tap);
  const place = centeredAt(home, size);
  const face = {
    'aria-hidden': true,
    testID: `face-${testID}`,
    style: [place, pieceFace(inAir || hold?.holding), pickedUp && styles.pickedUp],
    children,
  };
  return (
    <>
      <GestureDetector gesture={hold ? Gesture.Simultaneous(gesture, hold.gesture) : gesture}>
        <Pressable
          role="button"
          testID={testID}
          aria-label={pickedUp ? `${label}, picked up` : label}
          accessibilityHint={pickedUp ? 'Puts it down.' : 'Picks it up. Then choose where it goes.'}
          {...press}
          {...(hold && { ...holdAction(hold), ...tapsUpTo(hold.holdMs) })}
          style={place}
        />
      </GestureDetector>
      {/* An animated view is slow to build, and most of a round's tiles are never touched. */}
      {inAir === null ? <View {...face} /> : <MovingFace pose={pose} {...face} />}
    </>
  );
}

function MovingFace({ pose, style, ...rest }: ViewProps & { pose: PiecePose }): ReactNode {
  const motion = useAnimatedStyle(() => {
    const { x, y, scale } = pose.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  return <Animated.View style={[style, motion]} {...rest} />;
}

const styles = StyleSheet.create({
  pickedUp: { borderRadius: corner.lg, backgroundColor: palette.accent },
});
