import { type PropsWithChildren, type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { NumberPair } from '@/services/activities/suggestPair';
import { gcf, lcm } from '@/services/numbers/ladder';
import { listMultiples } from '@/services/numbers/multiples';
import { factorsOf } from '@/services/numbers/primes';
import { sharedFactors } from '@/services/teaching/lessonSteps';
import { palette, space } from '@/theme';

import { AppText } from '../AppText';
import { NumberChip } from './NumberChip';

function TitledList({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View>
      <AppText bold color={palette.muted} style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

/** Keeps its newest entries in view as it grows. */
function GrowingRow({ testID, children }: PropsWithChildren<{ testID: string }>): ReactNode {
  const row = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={row}
      horizontal
      tabIndex={0}
      testID={testID}
      onContentSizeChange={() => row.current?.scrollToEnd({ animated: false })}
    >
      {children}
    </ScrollView>
  );
}

export function MultipleRows({ pair, step }: { pair: NumberPair; step: number }): ReactNode {
  const rows = listMultiples(...pair, step);
  const common = lcm(...pair);
  const met = rows.every((row) => row.includes(common));
  return (
    <View style={styles.lists}>
      {rows.map((row, place) => (
        <TitledList key={place} title={`Multiples of ${pair[place]}`}>
          <GrowingRow testID={`multiples-${place}`}>
            {row.map((value) => (
              <NumberChip
                key={value}
                value={value}
                mark={met && value === common ? 'answer' : 'plain'}
                answerName="the LCM"
              />
            ))}
          </GrowingRow>
        </TitledList>
      ))}
    </View>
  );
}

export function FactorLists({ pair }: { pair: NumberPair }): ReactNode {
  const shared = sharedFactors(...pair);
  const greatest = gcf(...pair);
  return (
    <View style={styles.lists}>
      {pair.map((n, place) => (
        <TitledList key={place} title={`Factors of ${n}`}>
          <View style={styles.wrapped}>
            {factorsOf(n).map((value) => (
              <NumberChip
                key={value}
                value={value}
                mark={value === greatest ? 'answer' : shared.includes(value) ? 'shared' : 'plain'}
                answerName="the GCF"
              />
            ))}
          </View>
        </TitledList>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lists: { alignSelf: 'stretch', gap: space.md, padding: space.sm },
  title: { paddingLeft: space.xs, paddingBottom: space.xs },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap' },
});
