import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { imageProps } from '@/components/shared/accessibility';
import { AppText } from '@/components/shared/text/AppText';
import { useViewport } from '@/hooks/useViewport';
import { corner, palette } from '@/theme';

export type ChipMark = 'plain' | 'shared' | 'answer';

interface NumberChipProps {
  value: number;
  mark: ChipMark;
  /** What a screen reader hears after the number when it is the answer. */
  answerName: string;
}

/** A number in a list. Shared ones are filled, and the answer is ringed too. */
export function NumberChip({ value, mark, answerName }: NumberChipProps): ReactNode {
  const { roomy } = useViewport();
  const words = { plain: '', shared: ', shared', answer: `, ${answerName}` }[mark];
  return (
    <View
      testID={`chip-${mark}`}
      {...imageProps(`${value}${words}`)}
      style={[styles.ring, mark === 'answer' && styles.ringed]}
    >
      <AppText
        bold
        centered
        size={roomy ? 'lg' : 'md'}
        color={mark === 'plain' ? palette.ink : palette.onFill}
        style={[styles.chip, mark !== 'plain' && styles.filled]}
      >
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { padding: 2, borderWidth: 2, borderRadius: corner.xl, borderColor: 'transparent' },
  ringed: { borderColor: palette.ink },
  chip: {
    minWidth: 36,
    padding: 6,
    overflow: 'hidden',
    borderRadius: corner.lg,
    backgroundColor: palette.wash,
  },
  filled: { backgroundColor: palette.accent },
});
