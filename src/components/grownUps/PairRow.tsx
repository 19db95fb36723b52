import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/components/shared/accessibility';
import { IconButton } from '@/components/shared/controls/Buttons';
import { CardRow } from '@/components/shared/layout/Card';
import { AppText } from '@/components/shared/text/AppText';
import { PairLabel } from '@/components/shared/text/PairLabel';
import { useViewport } from '@/hooks/shared/useViewport';
import type { SavedPair } from '@/services/records/pairs';
import { palette } from '@/theme';

import { FormProblem } from './Field';

interface PairRowProps {
  pair: SavedPair;
  deleted: boolean;
  /** Why Undo could not bring it back. */
  problem?: string;
  onEdit: (id: string) => void;
  onDelete: (id: string) => void;
  onUndo: (pair: SavedPair) => void;
}

/** A deleted pair keeps its row, and its bin's place stays empty, so further taps there do nothing. */
export function PairRow({
  pair,
  deleted,
  problem,
  onEdit,
  onDelete,
  onUndo,
}: PairRowProps): ReactNode {
  const { target } = useViewport();
  const { id, a, b, label } = pair;
  const name = `${a} and ${b}`;
  const news = deleted ? `${name}, deleted` : undefined;
  const live = useAnnouncement(news);
  return (
    <CardRow>
      <View style={styles.words}>
        <AppText
          size="md"
          bold
          {...live}
          accessibilityLabel={news}
          color={deleted ? palette.neither : undefined}
          style={deleted && styles.struck}
        >
          {name}
        </AppText>
        {label && <PairLabel>{label}</PairLabel>}
      </View>
      {deleted ? (
        <IconButton
          testID="undo-delete"
          aria-label={`Undo deleting ${name}`}
          icon={Undo}
          label="Undo"
          onPress={() => onUndo(pair)}
          style={{ marginRight: target }}
        />
      ) : (
        <>
          <IconButton
            testID={`edit-${a}-${b}`}
            aria-label={`Edit ${name}`}
            icon={Pencil}
            pressRule="shifts"
            onPress={() => onEdit(id)}
          />
          <IconButton
            testID={`delete-${a}-${b}`}
            aria-label={`Delete ${name}`}
            icon={Trash}
            color={palette.caution}
            onPress={() => onDelete(id)}
          />
        </>
      )}
      {deleted && problem && (
        <View style={styles.problem}>
          <FormProblem testID="pair-problem" words={problem} />
        </View>
      )}
    </CardRow>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
  struck: { textDecorationLine: 'line-through' },
  problem: { width: '100%' },
});
