import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

export const isInForeground = (): boolean => AppState.currentState !== 'background';

export function onForegroundChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export function useInForeground(): boolean {
  return useSyncExternalStore(onForegroundChange, isInForeground);
}
