import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { usePreviousCount } from '@/hooks/useEntrance';
import { useViewport } from '@/hooks/useViewport';
import { splitOf } from '@/services/numbers/factorTree';
import { splitReason, writeDivision, writeSplit } from '@/services/teaching/factorText';
import { palette, space } from '@/theme';

import { Appear } from '../Appear';
import { AppText, PICTURE_TEXT } from '../AppText';

interface NoteStyle {
  form: 'product' | 'division';
  width: number;
  /** Centred under the picture, where it has room to be larger. */
  underneath?: boolean;
}

interface SplitNotesProps extends NoteStyle {
  /** The numbers that have been split so far. */
  values: number[];
  /** The height at which each one's note stands. */
  middles: number[];
}

/** The sum and the reason that each split leaves by its tree or ladder. */
export function SplitNotes({ values, middles, ...style }: SplitNotesProps): ReactNode {
  const before = usePreviousCount(values.length);
  return values.map((value, index) => (
    <Note key={value} value={value} middle={middles[index]} fresh={index >= before} {...style} />
  ));
}

interface NoteProps extends NoteStyle {
  value: number;
  middle: number;
  fresh: boolean;
}

const NOTE_HEIGHT = 120;

/** Of the sum and of the reason, as the room for them grows. */
const SIZES = [
  ['sm', 'xs'],
  ['lg', 'sm'],
  ['xl', 'md'],
] as const;

const Note = memo(function Note({ value, middle, fresh, form, width, underneath }: NoteProps) {
  const { roomy } = useViewport();
  const [sumSize, reasonSize] = SIZES[Number(roomy) + Number(Boolean(underneath))];
  const text = { ...PICTURE_TEXT, centered: underneath };
  const split = splitOf(value);
  return (
    <Appear animate={fresh} style={[styles.note, { width, top: middle - NOTE_HEIGHT / 2 }]}>
      <AppText testID="split-sum" bold size={sumSize} {...text}>
        {form === 'product' ? writeSplit(split) : writeDivision(split)}
      </AppText>
      <AppText testID="split-reason" size={reasonSize} color={palette.muted} {...text}>
        {splitReason(split)}
      </AppText>
    </Appear>
  );
});

const styles = StyleSheet.create({
  note: {
    position: 'absolute',
    right: 0,
    height: NOTE_HEIGHT,
    paddingLeft: space.xs,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
