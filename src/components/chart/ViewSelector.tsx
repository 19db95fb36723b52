import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TouchesFor } from '@/hooks/usePreview';
import { viewName } from '@/services/teaching/chartText';
import { CHART_VIEWS, type ChartView, multipleBase } from '@/services/teaching/chartViews';
import { corner, palette, space } from '@/theme';

import { AppText } from '../AppText';
import { type Segment, Segments } from '../Segments';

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
  touchesFor: TouchesFor<ChartView>;
}

export const ViewSelector = memo(function ViewSelector(props: ViewSelectorProps) {
  return (
    <View style={styles.card}>
      <Segments label="Kinds of number" size="md" onCard segments={KINDS} {...props} />
      <View style={styles.divider}>
        <View style={styles.rule} />
        <AppText size="sm" color={palette.muted}>
          Multiples of
        </AppText>
        <View style={styles.rule} />
      </View>
      <Segments label="Multiples" size="lg" onCard segments={MULTIPLES} {...props} />
    </View>
  );
});

const styles = StyleSheet.create({
  card: { borderRadius: corner.md, backgroundColor: palette.surface },
  divider: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
  },
  rule: { flex: 1, height: 1, backgroundColor: palette.tint },
});
