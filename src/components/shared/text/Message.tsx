import type { ReactNode } from 'react';
import { ScrollView, type StyleProp, StyleSheet, Text, View, type ViewStyle } from 'react-native';

import { keepSumsWhole } from '@/services/text/phrases';
import { LINE_HEIGHT } from '@/theme';

import { useAnnouncement } from '../accessibility';
import { AppText, useFontSize } from './AppText';

interface MessageProps {
  text: string;
  /** How many lines to keep room for, so that nothing moves as messages come and go. */
  lines?: number;
  /** Said before the text, for what only the picture shows. */
  unseen?: string;
  centered?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Explains a tap, drop, hold or step. Very large text scrolls within it. */
export function Message({
  text,
  lines = 2,
  unseen,
  centered = true,
  style,
}: MessageProps): ReactNode {
  const live = useAnnouncement([unseen, text].filter(Boolean).join(' '));
  const minHeight = lines * Math.ceil(useFontSize() * LINE_HEIGHT);
  return (
    <ScrollView
      alwaysBounceVertical={false}
      nestedScrollEnabled
      style={[styles.message, { minHeight }, style]}
      contentContainerStyle={styles.content}
    >
      <View accessible {...live}>
        {unseen && <Text style={styles.unseen}>{unseen}</Text>}
        <AppText testID="message" centered={centered}>
          {keepSumsWhole(text)}
        </AppText>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 0 },
  content: { flexGrow: 1, justifyContent: 'center' },
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', color: 'transparent' },
});
