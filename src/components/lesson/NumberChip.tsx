import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { imageProps } from '@/components/shared/accessibility';
import type { Size } from '@/components/shared/shapes/geometry';
import { PictureText } from '@/components/shared/text/AppText';
import { corner, palette, textSize } from '@/theme';

export type ChipMark = 'plain' | 'shared' | 'answer';

interface NumberChipProps {
  value: number;
  mark: ChipMark;
  size: Size;
  /** What a screen reader hears after the number when it is the answer. */
  answerName: string;
}

/** A number in a list. Shared ones are filled, and the answer is ringed too. */
export function NumberChip({ value, mark, size, answerName }: NumberChipProps): ReactNode {
  const fontSize = Math.max(textSize.sm, Math.round(0.35 * size.height));
  const words = { plain: '', shared: ', shared', answer: `, ${answerName}` }[mark];
  return (
    <View
      testID={`chip-${mark}`}
      {...imageProps(`${value}${words}`)}
      style={[styles.ring, size, mark === 'answer' && styles.ringed]}
    >
      <View style={[styles.chip, mark !== 'plain' && styles.filled]}>
        <PictureText style={{ fontSize, color: mark === 'plain' ? palette.ink : palette.onFill }}>
          {value}
        </PictureText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { padding: 2, borderWidth: 2, borderRadius: corner.round, borderColor: 'transparent' },
  ringed: { borderColor: palette.ink },
  chip: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
    backgroundColor: palette.wash,
  },
  filled: { backgroundColor: palette.accent },
});
