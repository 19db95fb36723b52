import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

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
  view: ChartView;
  onChange: (view: ChartView) => void;
}

export const ViewSelector = memo(function ViewSelector({ view, onChange }: ViewSelectorProps) {
  return (
    <View style={styles.card}>
      <Segments
        label="Kinds of number"
        size="md"
        onCard
        segments={KINDS}
        value={view}
        onChange={onChange}
      />
      <View style={styles.divider}>
        <View style={styles.rule} />
        <AppText size="sm" color={palette.muted}>
          Multiples of
        </AppText>
        <View style={styles.rule} />
      </View>
      <Segments
        label="Multiples"
        size="lg"
        onCard
        segments={MULTIPLES}
        value={view}
        onChange={onChange}
      />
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
