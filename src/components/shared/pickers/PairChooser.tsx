import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useViewport } from '@/hooks/shared/useViewport';
import { suggestPair } from '@/services/activities/suggestPair';
import type { NumberPair } from '@/services/numbers/numberPair';
import type { SavedPair } from '@/services/records/pairs';
import { corner, palette, space } from '@/theme';

import { Button, Tappable } from '../controls/Buttons';
import { AppText } from '../text/AppText';
import { PairLabel } from '../text/PairLabel';
import { NumberDialog } from './NumberDialog';

interface PairChooserProps {
  pair: NumberPair;
  allowed: readonly number[];
  saved: SavedPair[];
  onChange: (pair: NumberPair) => void;
  /** Tells when the grid of numbers opens and closes. */
  onPicking?: (picking: boolean) => void;
}

/** The first or the second number of a pair. */
type Place = 0 | 1;

const PLACES = [
  { testID: 'pick-a', title: 'First number' },
  { testID: 'pick-b', title: 'Second number' },
];

/** Two number pickers, "Pick for me" and the saved pairs. */
export function PairChooser({
  pair,
  allowed,
  saved,
  onChange,
  onPicking,
}: PairChooserProps): ReactNode {
  const { gap, zoom } = useViewport();
  const [choosing, setChoosing] = useState<Place | null>(null);
  const choose = (place: Place | null): void => {
    setChoosing(place);
    onPicking?.(place !== null);
  };

  const picker = (place: Place): ReactNode => (
    <Tappable
      testID={PLACES[place].testID}
      aria-label={`${pair[place]}, ${PLACES[place].title.toLowerCase()}`}
      onPress={() => choose(place)}
      style={styles.picker}
    >
      <AppText bold size="lg">
        {pair[place]}
      </AppText>
      <ChevronDown size={Math.ceil(16 * zoom)} color={palette.accent} />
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
          onClose={() => choose(null)}
          onChoose={(n) => {
            choose(null);
            onChange(choosing === 0 ? [n, pair[1]] : [pair[0], n]);
          }}
        />
      )}
    </View>
  );
}

function SavedPairs({ saved, onChange }: Pick<PairChooserProps, 'saved' | 'onChange'>): ReactNode {
  return (
    <FlatList
      horizontal
      data={saved}
      initialNumToRender={5}
      contentContainerStyle={styles.saved}
      ListHeaderComponent={
        <AppText size="sm" color={palette.muted}>
          Saved
        </AppText>
      }
      renderItem={({ item: { a, b, label } }) => (
        <Tappable
          testID={`pair-${a}-${b}`}
          onPress={() => onChange([a, b])}
          style={styles.savedPair}
        >
          <AppText size="sm" bold color={palette.accentDark}>
            {a} and {b}
          </AppText>
          {label && <PairLabel size="xs">{label}</PairLabel>}
        </Tappable>
      )}
    />
  );
}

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
  saved: { alignItems: 'center' },
  savedPair: {
    marginLeft: space.sm,
    alignItems: 'flex-start',
    paddingHorizontal: space.md,
    borderRadius: corner.md,
    backgroundColor: palette.surface,
  },
});
