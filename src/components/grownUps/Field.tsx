import type { ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { useAnnouncement } from '@/components/shared/accessibility';
import { AppText } from '@/components/shared/text/AppText';
import { useViewport } from '@/hooks/shared/useViewport';
import { corner, palette, space, textSize, typeface } from '@/theme';

export function FormProblem({ words, testID }: { words?: string; testID: string }): ReactNode {
  const live = useAnnouncement(words);
  return (
    words && (
      <AppText role="alert" {...live} testID={testID} size="sm" color={palette.caution}>
        {words}
      </AppText>
    )
  );
}

interface FieldProps extends TextInputProps {
  label: string;
  problem?: string;
  /** Stands on the field's own line, so that a keyboard that spares one spares both. */
  button?: ReactNode;
}

export function Field({ label, problem, button, ...input }: FieldProps): ReactNode {
  const { zoom, target } = useViewport();
  return (
    <View style={styles.field}>
      <AppText size="sm" color={palette.muted}>
        {label}
      </AppText>
      <View style={styles.line}>
        <TextInput
          aria-label={label}
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
          submitBehavior="submit"
          blurOnSubmit={false}
          style={[
            styles.input,
            { minHeight: target, fontSize: textSize.md * zoom },
            problem !== undefined && styles.refused,
          ]}
          {...input}
        />
        {button}
      </View>
      <FormProblem words={problem} testID={`${input.testID}-problem`} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 2 },
  line: { flexDirection: 'row', gap: space.sm },
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: space.sm,
    borderWidth: 2,
    borderRadius: corner.sm,
    borderColor: palette.neither,
    color: palette.ink,
    fontFamily: typeface.regular,
  },
  refused: { borderColor: palette.caution },
});
