import { type PropsWithChildren, type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Size } from '@/components/shared/shapes/geometry';
import { AppText, FIXED_SIZE } from '@/components/shared/text/AppText';
import { useViewport } from '@/hooks/shared/useViewport';
import { gcf } from '@/services/numbers/ladder';
import { listMultiples, rowBehind } from '@/services/numbers/multiples';
import { factorsOf } from '@/services/numbers/primes';
import { countFrom } from '@/services/numbers/range';
import { sharedFactors } from '@/services/text/lessonText';
import { palette, space } from '@/theme';

import { CHIPS_ACROSS, chipSize, linesOf, longestOf } from './chipLayout';
import { NumberChip } from './NumberChip';
import type { PictureProps } from './pictureProps';

function TitledList({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View>
      <AppText bold color={palette.muted} style={styles.title} {...FIXED_SIZE}>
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
  chip: Size;
  testID: string;
}

/** Keeps its newest entries in view as it grows. */
function GrowingRow({ base, count, met, chip, testID }: GrowingRowProps): ReactNode {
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
            size={chip}
            answerName="the LCM"
          />
        ))}
      </ScrollView>
    </TitledList>
  );
}

/** The chips are sized for the finished rows, so that none changes as the rows grow. */
export function MultipleRows({ pair, step, room }: PictureProps): ReactNode {
  const { zoom } = useViewport();
  const rows = listMultiples(...pair, step);
  const met = rowBehind(rows) === null;
  const finished = listMultiples(...pair, Infinity);
  const chip = chipSize(finished, finished.length, room, zoom);
  return (
    <View style={[styles.lists, { width: widthOf(finished, chip, room) }]}>
      {rows.map((row, place) => (
        <GrowingRow
          key={place}
          testID={`multiples-${place}`}
          base={pair[place]}
          count={row.length}
          met={met}
          chip={chip}
        />
      ))}
    </View>
  );
}

export function FactorLists({ pair, room }: PictureProps): ReactNode {
  const { zoom } = useViewport();
  const shared = sharedFactors(...pair);
  const greatest = gcf(...pair);
  const lists = pair.map(factorsOf);
  const chip = chipSize(lists, linesOf(lists), room, zoom);
  return (
    <View
      style={[
        styles.lists,
        { width: Math.min(CHIPS_ACROSS * chip.width + 1, widthOf(lists, chip, room)) },
      ]}
    >
      {lists.map((factors, place) => (
        <TitledList key={place} title={`Factors of ${pair[place]}`}>
          <View style={styles.wrapped}>
            {factors.map((value) => (
              <NumberChip
                key={value}
                value={value}
                size={chip}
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

/** Of the longer list, with a point to spare for rounding. */
const widthOf = (lists: number[][], chip: Size, room: Size): number =>
  Math.min(room.width, longestOf(lists) * chip.width + 1);

const styles = StyleSheet.create({
  lists: { flexGrow: 1, minWidth: '42%', justifyContent: 'space-evenly' },
  title: { paddingLeft: space.xs, paddingBottom: space.xs },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap' },
});
