import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { Caption } from '@/services/teaching/chartText';
import { corner, palette, space } from '@/theme';

import { AppText } from '../AppText';
import type { FillTone } from '../grid/GridFill';
import { useSpokenOnIos } from '../Message';

interface ChartCaptionProps {
  caption: Caption;
  tone: FillTone;
  /** On a tall screen it fills the room under the chart. */
  large: boolean;
}

export function ChartCaption({
  caption: { lead, text },
  tone,
  large,
}: ChartCaptionProps): ReactNode {
  useSpokenOnIos(`${lead}. ${text}`);
  return (
    <View accessible aria-live="polite" style={[styles.caption, large && styles.card]}>
      <AppText testID="message" centered size={large ? 'lg' : undefined}>
        <AppText bold size={large ? 'xxl' : undefined} color={palette[tone]}>
          {`${lead}\n`}
        </AppText>
        {/* In an element of its own: changing bare text slows a browser's first switch. */}
        <Text>{large ? text.replaceAll('. ', '.\n') : text}</Text>
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexGrow: 1, justifyContent: 'center' },
  card: { padding: space.md, borderRadius: corner.lg, backgroundColor: palette.surface },
});
