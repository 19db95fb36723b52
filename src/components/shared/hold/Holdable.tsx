import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { type HoldOptions, useHold } from '@/hooks/shared/useHold';
import { usePress } from '@/hooks/shared/usePress';
import { TARGET } from '@/theme';

import { holdOnActivate } from '../accessibility';
import { pieceFace, tapsUpTo } from '../drag/pieceProps';
import { centeredAt, type Point } from '../shapes/geometry';
import { HoldFeedback } from './HoldFeedback';

interface HoldableProps extends HoldOptions, PropsWithChildren {
  center: Point;
  size: number;
  label: string;
  testID: string;
  onTap?: () => void;
}

/** A press that lasts longer was meant as a hold, however early it was let go. */
const LONGEST_TAP_MS = 350;

/** As in Draggable, the target lies under the picture, and only the picture is raised. */
export function Holdable(props: HoldableProps): ReactNode {
  const { center, size, label, testID, onTap, children, ...options } = props;
  const hold = useHold(options);
  const press = usePress(({ touch }) => (touch ? onTap?.() : hold.complete()));
  return (
    <>
      <GestureDetector gesture={hold.gesture}>
        <Pressable
          role="button"
          testID={testID}
          aria-label={label}
          {...press}
          {...holdOnActivate(hold)}
          {...tapsUpTo(LONGEST_TAP_MS)}
          style={centeredAt(center, Math.max(TARGET, size))}
        />
      </GestureDetector>
      <View aria-hidden style={[centeredAt(center, size), pieceFace(hold.holding)]}>
        <HoldFeedback hold={hold} size={size}>
          {children}
        </HoldFeedback>
      </View>
    </>
  );
}
