import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Segment, Segments } from '@/components/shared/controls/Segments';
import { AppText } from '@/components/shared/text/AppText';
import { useViewport } from '@/hooks/shared/useViewport';
import {
  CHART_VIEWS,
  type ChartView,
  MULTIPLE_BASES,
  showsMultiples,
} from '@/services/teaching/chartViews';
import { viewName } from '@/services/text/chartText';
import { corner, palette } from '@/theme';

const KINDS: Segment<ChartView>[] = [
  { value: 'primes', label: 'Primes', testID: 'view-primes', color: palette.prime },
  { value: 'composites', label: 'Composites', testID: 'view-composites', color: palette.composite },
];

const MULTIPLES: Segment<ChartView>[] = CHART_VIEWS.filter(showsMultiples).map((view) => ({
  value: view,
  label: `${MULTIPLE_BASES[view]}`,
  spoken: viewName(view),
  testID: `view-${view}`,
}));

/** The least that the multiples' name needs, in targets. */
const NAME_WIDTH = 1.15;

interface ViewSelectorProps {
  value: ChartView;
  onChange: (view: ChartView) => void;
}

/** One track for all eight views. Where there is width, the multiples' name shares their row. */
export function ViewSelector(props: ViewSelectorProps): ReactNode {
  const { panelWidth, target } = useViewport();
  const inline = panelWidth >= (MULTIPLES.length + NAME_WIDTH) * target;
  const nameWidth = Math.min(1.45 * target, panelWidth - MULTIPLES.length * target - 1);
  return (
    <View style={styles.track}>
      <Segments label="Kinds of number" size="md" segments={KINDS} {...props} />
      <View style={[styles.multiples, inline && styles.inline]}>
        <AppText
          size="xs"
          centered
          color={palette.muted}
          mostGrowth={inline ? 1 : undefined}
          style={inline && { width: nameWidth, fontSize: Math.floor(nameWidth / 5.5) }}
        >
          {inline ? 'Multiples\nof' : 'Multiples of'}
        </AppText>
        {/* Yoga takes a segment's percentage from the view round its track. */}
        <View style={inline && styles.fill}>
          <Segments label="Multiples" size="lg" segments={MULTIPLES} {...props} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: corner.md, backgroundColor: palette.surface },
  multiples: { borderTopWidth: 2, borderTopColor: palette.background },
  inline: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
});
