import { type ReactNode, useRef } from 'react';
import { type NativeTouchEvent, Pressable, type PressableProps } from 'react-native';

import { usePress } from '@/hooks/shared/usePress';

import { centeredAt, type Circle, type Point, type Size } from '../shapes/geometry';
import { type Zone, zoneAt } from './zones';

interface ZoneTargetProps {
  circles: readonly Circle[];
  center: Point;
  size: Size;
  onTap: (zone: Zone) => void;
  /** Makes it a button. A keyboard or a screen reader then chooses the zone at its centre. */
  label?: string;
  testID?: string;
}

/** Takes the tap that sends a piece to a zone, and judges it by the drawn circles, as a drag is. */
export function ZoneTarget({
  circles,
  center,
  size,
  onTap,
  label,
  testID,
}: ZoneTargetProps): ReactNode {
  // Android locates a release in whichever view the finger has rolled onto, so the start is used.
  const start = useRef<Partial<NativeTouchEvent>>({});
  const press = usePress(({ touch }) => {
    if (!touch) return onTap(zoneAt(circles, center));
    // A browser gives no location with a touch, but an offset with its click.
    const click = touch.nativeEvent as Partial<Pick<MouseEvent, 'offsetX' | 'offsetY'>>;
    const x = center.x - size.width / 2 + Number(start.current.locationX ?? click.offsetX);
    const y = center.y - size.height / 2 + Number(start.current.locationY ?? click.offsetY);
    onTap(zoneAt(circles, { x, y }));
  });
  const role: PressableProps = label
    ? { role: 'button', 'aria-label': label }
    : { accessible: false, 'aria-hidden': true, tabIndex: -1 };
  return (
    <Pressable
      testID={testID}
      {...role}
      {...press}
      onTouchStart={({ nativeEvent }) => {
        start.current = nativeEvent;
      }}
      style={centeredAt(center, size.width, size.height)}
    />
  );
}
