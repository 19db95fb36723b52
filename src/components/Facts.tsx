import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, space } from '@/theme';

import { AppText } from './AppText';

export type Fact = [topic: string, words: string];

export function Facts({ facts }: { facts: Fact[] }): ReactNode {
  return (
    <View style={styles.list}>
      {facts.map(([topic, words]) => (
        <View key={topic}>
          <AppText bold>{topic}</AppText>
          <AppText color={palette.muted}>{words}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: space.md } });
