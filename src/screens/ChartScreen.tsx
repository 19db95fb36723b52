import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BigDots } from '@/components/chart/BigDots';
import { CaptionCard, ChartCaption } from '@/components/chart/ChartCaption';
import { ChartGrid } from '@/components/chart/ChartGrid';
import { ViewSelector } from '@/components/chart/ViewSelector';
import { Button } from '@/components/shared/controls/Buttons';
import { PictureLayout } from '@/components/shared/layout/PictureLayout';
import { Screen } from '@/components/shared/layout/Screen';
import { useChart } from '@/hooks/screens/useChart';
import { corner, palette, space } from '@/theme';

export function ChartScreen(): ReactNode {
  const {
    view,
    sieveStep,
    caption,
    atRest,
    enlarged,
    setEnlarged,
    chooseView,
    tap,
    startSieve,
    next,
    split,
  } = useChart();

  const sieving = sieveStep !== null;
  const page = { caption, sieving, onNext: next, onSplit: split };
  return (
    <Screen
      spread
      title="Chart"
      action={
        view === 'primes' &&
        !sieving && (
          <Button
            testID="sieve"
            label="Find the primes"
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
        picture={
          <ChartGrid view={view} marked={caption.dots.count} sieveStep={sieveStep} onTap={tap} />
        }
      >
        <CaptionCard>
          {!enlarged && (
            <ChartCaption {...page} still={atRest} onEnlarge={() => setEnlarged(true)} />
          )}
        </CaptionCard>
      </PictureLayout>
      {enlarged && <BigDots {...page} onClose={() => setEnlarged(false)} />}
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
