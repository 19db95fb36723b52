import { type PropsWithChildren, type ReactNode, useSyncExternalStore } from 'react';
import { Keyboard, KeyboardAvoidingView, Platform, StyleSheet } from 'react-native';

function onKeyboardChange(listener: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Android reports a hidden keyboard's top without the system bars, which would keep the page short. */
export function AboveKeyboard({ children }: PropsWithChildren): ReactNode {
  const open = useSyncExternalStore(onKeyboardChange, () => Keyboard.isVisible());
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={open || Platform.OS === 'ios'}
      style={styles.fill}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
