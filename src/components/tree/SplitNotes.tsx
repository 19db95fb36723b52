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
}

interface SplitNotesProps extends NoteStyle {
  /** The numbers that have been split so far. */
  values: number[];
  /** The height at which each one's note stands. */
  middles: number[];
}

/** The column beside a tree or ladder in which each split leaves its sum and its reason. */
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

const Note = memo(function Note({ value, middle, fresh, form, width }: NoteProps) {
  const { roomy } = useViewport();
  const split = splitOf(value);
  return (
    <Appear animate={fresh} style={[styles.note, { width, top: middle - NOTE_HEIGHT / 2 }]}>
      <AppText testID="split-sum" bold size={roomy ? 'lg' : 'sm'} {...PICTURE_TEXT}>
        {form === 'product' ? writeSplit(split) : writeDivision(split)}
      </AppText>
      <AppText
        testID="split-reason"
        size={roomy ? 'sm' : 'xs'}
        color={palette.muted}
        {...PICTURE_TEXT}
      >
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
