import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { imageProps } from '@/components/shared/accessibility';
import { writeRows } from '@/services/text/dotsText';

import { DotsBlock, type DotsProps } from './DotsBlock';
import { TurnedDots } from './TurnedDots';

/** A page's picture: its number as dots in equal rows. */
export function Dots(props: DotsProps): ReactNode {
  const { dots, showing, width, height } = props;
  return (
    <View
      testID="dots"
      {...imageProps(writeRows(dots))}
      style={[styles.clipped, { width, height }]}
    >
      {showing === 'turned' ? <TurnedDots key={dots.rows} {...props} /> : <DotsBlock {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({ clipped: { overflow: 'hidden' } });
