import Bookmark from 'lucide-react-native/icons/bookmark';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { type PropsWithChildren, type ReactNode, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/shared/controls/Buttons';
import { CardBottom, CardRow, CardTop } from '@/components/shared/layout/Card';
import { AppText } from '@/components/shared/text/AppText';
import { PairLabel } from '@/components/shared/text/PairLabel';
import type { PairFields, SavedPair } from '@/services/records/pairs';
import { palette } from '@/theme';

import { PairForm } from './PairForm';
import { SectionTitle } from './Section';

interface PairListProps extends PropsWithChildren {
  pairs: SavedPair[];
  onSave: (fields: PairFields, edited?: SavedPair) => void;
  onDelete: (id: string) => void;
}

/** The page's one scrolling list: the form, the saved pairs, and then `children`. */
export function PairList({ pairs, onSave, onDelete, children }: PairListProps): ReactNode {
  const list = useRef<FlatList>(null);
  const [editedId, setEditedId] = useState<string | null>(null);
  const edited = pairs.find(({ id }) => id === editedId);

  const form = (
    <>
      <SectionTitle icon={Bookmark} title="Saved pairs" />
      <CardTop>
        <PairForm
          key={edited?.id}
          pairs={pairs}
          edited={edited}
          // The top of the page is where the keyboard cannot cover the form.
          onFocus={() => list.current?.scrollToOffset({ offset: 0, animated: false })}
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
      </CardTop>
    </>
  );

  return (
    <FlatList
      ref={list}
      data={pairs}
      initialNumToRender={7}
      keyboardShouldPersistTaps="handled"
      // Android would take the keyboard from a field that has scrolled out of view.
      removeClippedSubviews={false}
      ListHeaderComponent={form}
      renderItem={({ item }) => <PairRow pair={item} onEdit={setEditedId} onDelete={onDelete} />}
      ListFooterComponent={
        <>
          <CardBottom />
          {children}
        </>
      }
    />
  );
}

interface PairRowProps {
  pair: SavedPair;
  onEdit: (id: string) => void;
  onDelete: (id: string) => void;
}

function PairRow({ pair: { id, a, b, label }, onEdit, onDelete }: PairRowProps): ReactNode {
  return (
    <CardRow>
      <View style={styles.words}>
        <AppText size="md" bold>
          {a} and {b}
        </AppText>
        {label && <PairLabel>{label}</PairLabel>}
      </View>
      <IconButton
        testID={`edit-${a}-${b}`}
        aria-label={`Edit ${a} and ${b}`}
        icon={Pencil}
        pressRule="shifts"
        onPress={() => onEdit(id)}
      />
      <IconButton
        testID={`delete-${a}-${b}`}
        aria-label={`Delete ${a} and ${b}`}
        icon={Trash}
        color={palette.caution}
        pressRule="shifts"
        onPress={() => onDelete(id)}
      />
    </CardRow>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
