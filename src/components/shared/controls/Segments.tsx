import type { ReactNode } from 'react';
import {
  type DimensionValue,
  Platform,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { corner, palette, type TextSize } from '@/theme';

import { AppText } from '../text/AppText';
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
  /** Tabs switch what is shown; radios set something. */
  role?: 'tab' | 'radio';
  size?: TextSize;
}

interface SegmentsProps<Value> extends SharedProps<Value> {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  style?: StyleProp<ViewStyle>;
}

export function Segments<Value>(props: SegmentsProps<Value>): ReactNode {
  const { label, segments, value, style, ...shared } = props;
  return (
    <View
      role={shared.role === 'radio' ? 'radiogroup' : 'tablist'}
      aria-label={label}
      style={[styles.track, style]}
    >
      {segments.map((segment) => (
        <SegmentButton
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

/** iOS has no trait for a tab, so VoiceOver would read one as plain text. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

function SegmentButton<Value>(props: SegmentButtonProps<Value>): ReactNode {
  const { segment, chosen, among, onChange, role = 'tab', size } = props;
  const { value, label, testID, spoken } = segment;
  const color = segment.color ?? palette.accent;
  // Equal shares of one row, until large text outgrows them and they wrap.
  const minWidth: DimensionValue = `${Math.floor(10_000 / among) / 100}%`;
  return (
    <Tappable
      testID={testID}
      role={role === 'tab' ? TAB_ROLE : role}
      aria-label={spoken}
      {...(role === 'tab' ? { 'aria-selected': chosen } : { 'aria-checked': chosen })}
      onPress={() => onChange(value)}
      style={[styles.segment, { minWidth }, chosen && { backgroundColor: color }]}
    >
      <AppText bold centered size={size} mostGrowth={1.5} color={chosen ? palette.onFill : color}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: corner.md,
    backgroundColor: palette.surface,
  },
  segment: { flexGrow: 1, maxWidth: '100%', borderRadius: corner.md },
});
