import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TouchesFor } from '@/hooks/usePreview';
import { corner, palette, type TextSize } from '@/theme';

import { AppText } from './AppText';
import { Tappable } from './Buttons';

export interface Segment<Value> {
  value: Value;
  label: string;
  testID: string;
  spoken?: string;
  color?: string;
}

interface SharedProps<Value> {
  onChange: (value: Value) => void;
  /** Lets a segment show its choice while it is still being pressed. */
  touchesFor?: TouchesFor<Value>;
  /** Tabs switch what is shown; radios set something. */
  role?: 'tab' | 'radio';
  size?: TextSize;
  /** On white, the segments that are not chosen need a tint to look like buttons. */
  onCard?: boolean;
}

interface SegmentsProps<Value> extends SharedProps<Value> {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
}

export function Segments<Value>(props: SegmentsProps<Value>): ReactNode {
  const { label, segments, value, ...shared } = props;
  return (
    <View
      role={shared.role === 'radio' ? 'radiogroup' : 'tablist'}
      aria-label={label}
      style={styles.track}
    >
      {segments.map((segment) => (
        <MemoSegmentButton
          key={segment.testID}
          segment={segment}
          chosen={segment.value === value}
          among={segments.length}
          {...shared}
        />
      ))}
    </View>
  );
}

interface SegmentButtonProps<Value> extends SharedProps<Value> {
  segment: Segment<Value>;
  chosen: boolean;
  among: number;
}

function SegmentButton<Value>(props: SegmentButtonProps<Value>): ReactNode {
  const { segment, chosen, among, onChange, touchesFor, role = 'tab', size, onCard } = props;
  const { value, label, testID, spoken, color = palette.accent } = segment;
  const restingFill = onCard ? palette.background : palette.surface;
  // Equal shares of one row, until large text outgrows them and they wrap.
  const minWidth = `${Math.floor(100 / among)}%` as const;
  return (
    <Tappable
      testID={testID}
      role={role}
      aria-label={spoken}
      {...(role === 'tab' ? { 'aria-selected': chosen } : { 'aria-checked': chosen })}
      onPress={() => onChange(value)}
      {...touchesFor?.(value)}
      style={[styles.segment, { minWidth, backgroundColor: chosen ? color : restingFill }]}
    >
      <AppText bold centered size={size} color={chosen ? palette.onFill : color}>
        {label}
      </AppText>
    </Tappable>
  );
}

const MemoSegmentButton = memo(SegmentButton) as typeof SegmentButton;

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: corner.md,
    backgroundColor: palette.surface,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    borderWidth: 2,
    borderRadius: corner.md,
    borderColor: palette.surface,
  },
});
