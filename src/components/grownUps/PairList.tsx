import Bookmark from 'lucide-react-native/icons/bookmark';
import { type PropsWithChildren, type ReactNode, useRef, useState } from 'react';
import { FlatList } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { CardBottom, CardTop } from '@/components/shared/layout/Card';
import { AppText } from '@/components/shared/text/AppText';
import { whyNotSaved } from '@/services/records/pairForm';
import { type PairFields, type SavedPair, withDeleted } from '@/services/records/pairs';
import { PAIR_TEXT } from '@/services/text/grownUpsText';
import { palette } from '@/theme';

import { PairForm } from './PairForm';
import { PairRow } from './PairRow';
import { SectionTitle } from './Section';

interface PairListProps extends PropsWithChildren {
  pairs: SavedPair[];
  onSave: (fields: PairFields, edited?: SavedPair) => void;
  onDelete: (id: string) => void;
  onRestore: (pair: SavedPair, followers: SavedPair[]) => void;
}

/** The page's one scrolling list: the form, the saved pairs, and then `children`. */
export function PairList({
  pairs,
  onSave,
  onDelete,
  onRestore,
  children,
}: PairListProps): ReactNode {
  const list = useRef<FlatList>(null);
  const [editedId, setEditedId] = useState<string | null>(null);
  const [rowsAtDeletion, setRowsAtDeletion] = useState<SavedPair[]>([]);
  const [refusals, setRefusals] = useState<Record<string, string | undefined>>({});
  const [news, setNews] = useState<string>();
  const rows = withDeleted(pairs, rowsAtDeletion);
  // Deleting the pair in the form leaves the form open, or the rows under it would slide.
  const edited = rows.find(({ id }) => id === editedId);

  const remove = useLatestCallback((id: string) => {
    setRowsAtDeletion(rows);
    // The line keeps its room, or the next bin would slide under the finger.
    setNews(news && '\u00a0');
    onDelete(id);
  });
  const undo = useLatestCallback((pair: SavedPair) => {
    const problem = whyNotSaved(pairs, pair);
    setRefusals({ ...refusals, [pair.id]: problem });
    if (!problem) onRestore(pair, rows.slice(rows.indexOf(pair) + 1));
  });

  const form = (
    <>
      <SectionTitle icon={Bookmark} title="Saved pairs" />
      <CardTop>
        <PairForm
          key={edited?.id}
          pairs={pairs}
          edited={edited}
          news={news}
          // The top of the page is where the keyboard cannot cover the form.
          onFocus={() => list.current?.scrollToOffset({ offset: 0, animated: false })}
          onCancel={() => setEditedId(null)}
          onSave={(fields) => {
            onSave(fields, edited);
            setNews(PAIR_TEXT.saved(fields.a, fields.b));
            setEditedId(null);
          }}
        />
        {rows.length === 0 && (
          <AppText testID="pairs-empty" color={palette.muted}>
            {PAIR_TEXT.none}
          </AppText>
        )}
      </CardTop>
    </>
  );

  return (
    <FlatList
      ref={list}
      data={rows}
      initialNumToRender={7}
      keyboardShouldPersistTaps="handled"
      // Android would take the keyboard from a field that has scrolled out of view.
      removeClippedSubviews={false}
      ListHeaderComponent={form}
      renderItem={({ item }) => (
        <PairRow
          pair={item}
          deleted={!pairs.includes(item)}
          problem={refusals[item.id]}
          onEdit={setEditedId}
          onDelete={remove}
          onUndo={undo}
        />
      )}
      ListFooterComponent={
        <>
          <CardBottom />
          {children}
        </>
      }
    />
  );
}
