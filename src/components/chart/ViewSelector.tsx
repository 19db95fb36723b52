import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Segment, Segments } from '@/components/shared/controls/Segments';
import { AppText } from '@/components/shared/text/AppText';
import { useViewport } from '@/hooks/useViewport';
import { viewName } from '@/services/teaching/chartText';
import { CHART_VIEWS, type ChartView, multipleBase } from '@/services/teaching/chartViews';
import { corner, palette, space } from '@/theme';

const KINDS: Segment<ChartView>[] = [
  { value: 'primes', label: 'Primes', testID: 'view-primes', color: palette.prime },
  { value: 'composites', label: 'Composites', testID: 'view-composites', color: palette.composite },
];

const MULTIPLES: Segment<ChartView>[] = CHART_VIEWS.filter(multipleBase).map((view) => ({
  value: view,
  label: `${multipleBase(view)}`,
  spoken: viewName(view),
  testID: `view-${view}`,
}));

interface ViewSelectorProps {
  value: ChartView;
  onChange: (view: ChartView) => void;
}

/** One track for all eight views. Where there is width, the multiples' name shares their row. */
export function ViewSelector(props: ViewSelectorProps): ReactNode {
  const { panelWidth, target } = useViewport();
  const inline = panelWidth >= (MULTIPLES.length + 1.4) * target;
  return (
    <View style={styles.track}>
      <Segments label="Kinds of number" size="md" segments={KINDS} {...props} />
      <View style={[styles.multiples, inline && styles.inline]}>
        <AppText
          size="xs"
          centered
          color={palette.muted}
          mostGrowth={inline ? 1 : undefined}
          style={inline && styles.name}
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
  name: { paddingLeft: space.sm, paddingRight: space.xs },
  fill: { flex: 1 },
});
