import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useRowsInBatches } from '@/hooks/useRowsInBatches';
import { useViewport } from '@/hooks/useViewport';
import { type NumberPair, suggestPair } from '@/services/activities/suggestPair';
import type { SavedPair } from '@/services/records/pairs';
import { corner, palette, space } from '@/theme';

import { AppText } from '../AppText';
import { Button, Tappable } from '../Buttons';
import { NumberDialog } from './NumberDialog';

interface PairChooserProps {
  pair: NumberPair;
  allowed: readonly number[];
  saved: SavedPair[];
  onChange: (pair: NumberPair) => void;
}

const PLACES = [
  { testID: 'pick-a', title: 'First number' },
  { testID: 'pick-b', title: 'Second number' },
];

/** Two number pickers, "Pick for me" and the saved pairs. */
export const PairChooser = memo(function PairChooser(props: PairChooserProps) {
  const { pair, allowed, saved, onChange } = props;
  const { gap, zoom } = useViewport();
  const [choosing, setChoosing] = useState<number | null>(null);

  const picker = (place: number): ReactNode => (
    <Tappable
      testID={PLACES[place].testID}
      aria-label={`${pair[place]}, ${PLACES[place].title.toLowerCase()}`}
      onPress={() => setChoosing(place)}
      style={styles.picker}
    >
      <AppText bold size="lg">
        {pair[place]}
      </AppText>
      <ChevronDown size={16 * zoom} color={palette.accent} />
    </Tappable>
  );

  return (
    <View style={{ gap }}>
      <View style={[styles.row, { gap }]}>
        {picker(0)}
        <AppText color={palette.muted}>and</AppText>
        {picker(1)}
        <Button
          testID="pick-for-me"
          label="Pick for me"
          look="quiet"
          onPress={() => onChange(suggestPair(allowed, pair, Math.random))}
          style={styles.suggest}
        />
      </View>
      {saved.length > 0 && <SavedPairs saved={saved} onChange={onChange} />}
      {choosing !== null && (
        <NumberDialog
          title={PLACES[choosing].title}
          current={pair[choosing]}
          allowed={allowed}
          onClose={() => setChoosing(null)}
          onChoose={(n) => onChange(choosing === 0 ? [n, pair[1]] : [pair[0], n])}
        />
      )}
    </View>
  );
});

const SavedPairs = memo(function SavedPairs({
  saved,
  onChange,
}: Pick<PairChooserProps, 'saved' | 'onChange'>) {
  const drawn = useRowsInBatches(saved.length, 6);
  return (
    <ScrollView horizontal contentContainerStyle={styles.saved}>
      <AppText size="sm" color={palette.muted}>
        Saved
      </AppText>
      {saved.slice(0, drawn).map(({ id, a, b, label }) => (
        <Tappable
          key={id}
          testID={`pair-${a}-${b}`}
          onPress={() => onChange([a, b])}
          style={styles.savedPair}
        >
          <AppText size="sm" bold color={palette.accentDark}>
            {a} and {b}
          </AppText>
          {label && (
            <AppText size="xs" color={palette.muted}>
              {label}
            </AppText>
          )}
        </Tappable>
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  picker: {
    flexGrow: 1,
    flexDirection: 'row',
    paddingHorizontal: space.xs,
    gap: 2,
    borderWidth: 2,
    borderRadius: corner.md,
    borderColor: palette.accent,
    backgroundColor: palette.surface,
  },
  suggest: { flexGrow: 1, paddingHorizontal: space.sm },
  saved: { alignItems: 'center', gap: space.sm },
  savedPair: {
    alignItems: 'flex-start',
    paddingHorizontal: space.md,
    borderRadius: corner.md,
    backgroundColor: palette.surface,
  },
});
