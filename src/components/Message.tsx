import { memo, useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, Text, View } from 'react-native';

import { useViewport } from '@/hooks/useViewport';

import { AppText } from './AppText';

interface MessageProps {
  text: string;
  /** Said before the text, for what only the picture shows. */
  unseen?: string;
}

/** Android and browsers speak a live region when it changes; iOS has to be asked. */
export function useSpokenOnIos(text: string | undefined): void {
  useEffect(() => {
    if (Platform.OS !== 'ios' || !text) return;
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [text]);
}

/** Explains a tap, drop, hold or step. It keeps room for two lines, so that nothing moves. */
export const Message = memo(function Message({ text, unseen }: MessageProps) {
  const { messageLine } = useViewport();
  useSpokenOnIos([unseen, text].filter(Boolean).join(' '));
  return (
    <View accessible aria-live="polite" style={[styles.slot, { minHeight: 2 * messageLine }]}>
      {unseen && <Text style={styles.unseen}>{unseen}</Text>}
      <AppText centered testID="message">
        {text}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  slot: { justifyContent: 'center' },
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', color: 'transparent' },
});
