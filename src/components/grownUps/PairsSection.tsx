import Bookmark from 'lucide-react-native/icons/bookmark';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { memo, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRowsInBatches } from '@/hooks/useRowsInBatches';
import type { PairFields, SavedPair } from '@/services/records/pairs';
import { palette } from '@/theme';

import { AppText } from '../AppText';
import { IconButton } from '../Buttons';
import { PairForm } from './PairForm';
import { Section, SectionRow } from './Section';

interface PairsSectionProps {
  pairs: SavedPair[];
  onSave: (fields: PairFields, edited?: SavedPair) => void;
  onDelete: (id: string) => void;
  onFormFocus: () => void;
}

export function PairsSection({
  pairs,
  onSave,
  onDelete,
  onFormFocus,
}: PairsSectionProps): ReactNode {
  const [editedId, setEditedId] = useState<string | null>(null);
  const edited = pairs.find(({ id }) => id === editedId);
  const rows = useRowsInBatches(pairs.length, 7);
  return (
    <Section icon={Bookmark} title="Saved pairs">
      <PairForm
        key={edited?.id}
        pairs={pairs}
        edited={edited}
        onFocus={onFormFocus}
        onCancel={() => setEditedId(null)}
        onSave={(fields) => {
          onSave(fields, edited);
          setEditedId(null);
        }}
      />
      {pairs.length === 0 && (
        <AppText testID="pairs-empty" color={palette.muted}>
          No saved pairs yet. Pairs that you add show up in the lessons.
        </AppText>
      )}
      {pairs.slice(0, rows).map((pair) => (
        <PairRow key={pair.id} pair={pair} onEdit={setEditedId} onDelete={onDelete} />
      ))}
    </Section>
  );
}

interface PairRowProps {
  pair: SavedPair;
  onEdit: (id: string) => void;
  onDelete: (id: string) => void;
}

const PairRow = memo(function PairRow({
  pair: { id, a, b, label },
  onEdit,
  onDelete,
}: PairRowProps) {
  return (
    <SectionRow style={styles.row}>
      <View style={styles.words}>
        <AppText size="md" bold>
          {a} and {b}
        </AppText>
        {label && <AppText color={palette.muted}>{label}</AppText>}
      </View>
      <IconButton
        testID={`edit-${a}-${b}`}
        aria-label={`Edit ${a} and ${b}`}
        icon={Pencil}
        onPress={() => onEdit(id)}
      />
      <IconButton
        testID={`delete-${a}-${b}`}
        aria-label={`Delete ${a} and ${b}`}
        icon={Trash}
        color={palette.caution}
        onPress={() => onDelete(id)}
      />
    </SectionRow>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 0 },
  words: { flex: 1 },
});
