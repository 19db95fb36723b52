import { type PropsWithChildren, type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/text/AppText';
import { gcf } from '@/services/numbers/ladder';
import { listMultiples, rowBehind } from '@/services/numbers/multiples';
import type { NumberPair } from '@/services/numbers/numberPair';
import { factorsOf } from '@/services/numbers/primes';
import { countFrom } from '@/services/numbers/range';
import { sharedFactors } from '@/services/text/lessonText';
import { palette, space } from '@/theme';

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

interface GrowingRowProps {
  base: number;
  count: number;
  /** Rings the last multiple as the LCM. */
  met: boolean;
  testID: string;
}

/** Keeps its newest entries in view as it grows. */
function GrowingRow({ base, count, met, testID }: GrowingRowProps): ReactNode {
  const row = useRef<ScrollView>(null);
  const showNewest = (): void => row.current?.scrollToEnd({ animated: false });
  return (
    <TitledList title={`Multiples of ${base}`}>
      <ScrollView
        ref={row}
        horizontal
        tabIndex={0}
        testID={testID}
        onContentSizeChange={showNewest}
        onLayout={showNewest}
      >
        {countFrom(1, count).map((times) => (
          <NumberChip
            key={times}
            value={base * times}
            mark={met && times === count ? 'answer' : 'plain'}
            answerName="the LCM"
          />
        ))}
      </ScrollView>
    </TitledList>
  );
}

export function MultipleRows({ pair, step }: { pair: NumberPair; step: number }): ReactNode {
  const rows = listMultiples(...pair, step);
  const met = rowBehind(rows) === null;
  return (
    <View style={styles.lists}>
      {rows.map((row, place) => (
        <GrowingRow
          key={place}
          testID={`multiples-${place}`}
          base={pair[place]}
          count={row.length}
          met={met}
        />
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
  lists: { flexGrow: 1, justifyContent: 'center', gap: space.sm, padding: space.xs },
  title: { paddingLeft: space.xs, paddingBottom: space.xs },

  wrapped: { flexDirection: 'row', flexWrap: 'wrap' },
});
