import { type ReactNode, useState } from 'react';
import { StyleSheet, type TextInputProps, View } from 'react-native';

import { useAnnouncement } from '@/components/shared/accessibility';
import { Button } from '@/components/shared/controls/Buttons';
import { AppText } from '@/components/shared/text/AppText';
import { checkPairDraft, type PairDraft, type PairProblems } from '@/services/records/pairForm';
import type { PairFields, SavedPair } from '@/services/records/pairs';
import { palette, space } from '@/theme';

import { Field, FormProblem } from './Field';

interface PairFormProps {
  pairs: SavedPair[];
  edited?: SavedPair;
  /** Says that a pair was saved, since its row may be out of view. */
  news?: string;
  onSave: (fields: PairFields) => void;
  onCancel: () => void;
  onFocus: () => void;
}

const BLANK: PairDraft = { a: '', b: '', label: '' };

export function PairForm({
  pairs,
  edited,
  news,
  onSave,
  onCancel,
  onFocus,
}: PairFormProps): ReactNode {
  const [draft, setDraft] = useState(
    edited ? { a: `${edited.a}`, b: `${edited.b}`, label: edited.label ?? '' } : BLANK
  );
  const [problems, setProblems] = useState<PairProblems>({});

  const live = useAnnouncement(news);

  function submit(): void {
    const check = checkPairDraft(draft, pairs, edited?.id);
    if ('problems' in check) return setProblems(check.problems);
    setProblems({});
    setDraft(BLANK);
    onSave(check.fields);
  }

  const field = (name: keyof PairDraft): TextInputProps & { problem?: string } => ({
    testID: `pair-${name}`,
    value: draft[name],
    problem: problems[name],
    onFocus,
    onSubmitEditing: submit,
    onChangeText: (typed) => {
      setDraft((old) => ({ ...old, [name]: typed }));
      setProblems((old) => ({ ...old, [name]: undefined, pair: undefined }));
    },
  });

  return (
    <>
      <View style={styles.numbers}>
        <View style={styles.half}>
          <Field label="First number" inputMode="numeric" autoFocus={!!edited} {...field('a')} />
        </View>
        <View style={styles.half}>
          <Field label="Second number" inputMode="numeric" {...field('b')} />
        </View>
      </View>
      <Field
        label="Label (optional)"
        {...field('label')}
        button={
          <Button
            testID="pair-save"
            label={edited ? 'Save' : 'Add'}
            pressRule="shifts"
            onPress={submit}
          />
        }
      />
      <FormProblem testID="pair-problem" words={problems.pair} />
      {news && !problems.pair && (
        <AppText
          testID="pair-saved"
          role="status"
          {...live}
          size="sm"
          bold
          color={palette.accentDark}
        >
          {news}
        </AppText>
      )}
      {edited && (
        <Button
          testID="pair-cancel"
          label="Cancel editing"
          look="quiet"
          pressRule="shifts"
          compact
          onPress={onCancel}
          style={styles.cancel}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  numbers: { flexDirection: 'row', gap: space.sm },
  half: { flex: 1 },
  // A row slides into its place, so it keeps clear of the rows' buttons.
  cancel: { alignSelf: 'flex-start', maxWidth: '60%' },
});
