import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Definition } from '@/services/text/phrases';
import { palette, space } from '@/theme';

import { AppText } from './AppText';

export function DefinitionList({ items }: { items: Definition[] }): ReactNode {
  return (
    <View style={styles.list}>
      {items.map(([topic, words]) => (
        <View key={topic}>
          <AppText bold>{topic}</AppText>
          <AppText color={palette.muted}>{words}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: space.md } });
