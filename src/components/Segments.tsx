import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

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

interface SegmentsProps<Value> {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Tabs switch what is shown; radios set something. */
  role?: 'tab' | 'radio';
  size?: TextSize;
  /** On white, the segments that are not chosen need a tint to look like buttons. */
  onCard?: boolean;
}

export function Segments<Value>({
  label,
  segments,
  value,
  onChange,
  role = 'tab',
  size,
  onCard,
}: SegmentsProps<Value>): ReactNode {
  // Equal shares of one row, until large text outgrows them and they wrap.
  const share = `${Math.floor(100 / segments.length)}%` as const;
  const restingFill = onCard ? palette.background : palette.surface;
  return (
    <View role={role === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {segments.map((segment) => {
        const chosen = segment.value === value;
        const color = segment.color ?? palette.accent;
        return (
          <Tappable
            key={segment.testID}
            testID={segment.testID}
            role={role}
            aria-label={segment.spoken}
            {...(role === 'tab' ? { 'aria-selected': chosen } : { 'aria-checked': chosen })}
            onPress={() => onChange(segment.value)}
            style={[
              styles.segment,
              { minWidth: share, backgroundColor: chosen ? color : restingFill },
            ]}
          >
            <AppText
              bold
              centered
              size={size}
              color={chosen ? palette.onFill : (segment.color ?? palette.accentDark)}
            >
              {segment.label}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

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
