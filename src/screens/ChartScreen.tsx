import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ChartCaption } from '@/components/chart/ChartCaption';
import { ChartGrid } from '@/components/chart/ChartGrid';
import { ViewSelector } from '@/components/chart/ViewSelector';
import { Button } from '@/components/shared/controls/Buttons';
import { PictureLayout } from '@/components/shared/layout/PictureLayout';
import { Screen } from '@/components/shared/layout/Screen';
import { useChart } from '@/hooks/useChart';
import { corner, palette, space } from '@/theme';

export function ChartScreen(): ReactNode {
  const { view, tapped, sieveStep, caption, chooseView, tap, startSieve, next } = useChart();
  // The dots of a number that opens Factorization fall into place when the child comes back.
  const inView = useIsFocused();
  const sieving = sieveStep !== null;
  return (
    <Screen
      spread
      title="Chart"
      action={
        view === 'primes' &&
        !sieving && (
          <Button
            testID="sieve"
            label="Why these?"
            look="quiet"
            compact
            onPress={startSieve}
            style={styles.sieve}
          />
        )
      }
    >
      <PictureLayout
        choices={<ViewSelector value={view} onChange={chooseView} />}
        picture={<ChartGrid view={view} tapped={tapped} sieveStep={sieveStep} onTap={tap} />}
      >
        <ChartCaption
          caption={caption}
          still={tapped === null || !inView}
          nextID={sieving ? 'sieve-next' : 'next-pair'}
          onNext={next}
        />
      </PictureLayout>
    </Screen>
  );
}

// The whole height of the title bar takes the tap, but the button looks clear of its edges.
const styles = StyleSheet.create({
  sieve: {
    borderWidth: space.xs,
    borderColor: palette.background,
    borderRadius: corner.lg,
    paddingHorizontal: 12,
  },
});
