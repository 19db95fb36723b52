import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { palette } from '@/theme';

import { AppText, type AppTextProps } from './AppText';

/** What a grown-up typed, clipped to its own line so that stacked accents cover nothing else. */
export function PairLabel(props: AppTextProps): ReactNode {
  return <AppText testID="pair-text" color={palette.muted} style={styles.clipped} {...props} />;
}

const styles = StyleSheet.create({ clipped: { overflow: 'hidden' } });
