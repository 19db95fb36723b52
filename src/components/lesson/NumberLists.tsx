import { memo, type PropsWithChildren, type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { NumberPair } from '@/services/activities/suggestPair';
import { gcf } from '@/services/numbers/ladder';
import { listMultiples } from '@/services/numbers/multiples';
import { factorsOf } from '@/services/numbers/primes';
import { countFrom } from '@/services/numbers/range';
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

interface StretchProps {
  base: number;
  /** How many times the base its first and last multiples are. */
  first: number;
  last: number;
  /** Rings the last of them as the LCM. */
  met: boolean;
}

/** A row is drawn in stretches of this many, so that adding to a long one is no slower. */
const STRETCH = 10;

const Stretch = memo(function Stretch({ base, first, last, met }: StretchProps) {
  return (
    <View style={styles.stretch}>
      {countFrom(first, last).map((times) => (
        <NumberChip
          key={times}
          value={base * times}
          mark={met && times === last ? 'answer' : 'plain'}
          answerName="the LCM"
        />
      ))}
    </View>
  );
});

interface GrowingRowProps extends Pick<StretchProps, 'base' | 'met'> {
  count: number;
  testID: string;
}

/** Keeps its newest entries in view as it grows. */
const GrowingRow = memo(function GrowingRow({ base, count, met, testID }: GrowingRowProps) {
  const row = useRef<ScrollView>(null);
  return (
    <TitledList title={`Multiples of ${base}`}>
      <ScrollView
        ref={row}
        horizontal
        tabIndex={0}
        testID={testID}
        onContentSizeChange={() => row.current?.scrollToEnd({ animated: false })}
      >
        {countFrom(0, Math.ceil(count / STRETCH) - 1).map((index) => {
          const last = Math.min(count, (index + 1) * STRETCH);
          return (
            <Stretch
              key={index}
              base={base}
              first={index * STRETCH + 1}
              last={last}
              met={met && last === count}
            />
          );
        })}
      </ScrollView>
    </TitledList>
  );
});

export function MultipleRows({ pair, step }: { pair: NumberPair; step: number }): ReactNode {
  const rows = listMultiples(...pair, step);
  const met = rows[0].at(-1) === rows[1].at(-1);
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
  lists: { alignSelf: 'stretch', gap: space.md, padding: space.sm },
  title: { paddingLeft: space.xs, paddingBottom: space.xs },
  stretch: { flexDirection: 'row' },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap' },
});
