import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { usePrevious } from '@/hooks/usePrevious';
import { useViewport } from '@/hooks/useViewport';
import { keepSumsWhole } from '@/services/numbers/notation';
import type { StepNote } from '@/services/teaching/factorText';
import { palette, space, type TextSize } from '@/theme';

import { Appear } from '../shapes/Appear';
import { AppText, FIXED_SIZE } from './AppText';

interface NotePlace {
  width: number;
  /** The height that each note has to itself. */
  height: number;
  /** Centred under the picture, and not beside it. */
  underneath?: boolean;
}

export interface NotesLayout extends NotePlace {
  /** The height at which each note stands. */
  middles: number[];
}

/** The sum and the reason that each step leaves by its tree or ladder. */
export function StepNotes({
  notes,
  middles,
  ...place
}: NotesLayout & { notes: StepNote[] }): ReactNode {
  const before = usePrevious(notes.length);
  return notes.map(({ sum, reason }, index) => (
    <Note
      key={index}
      sum={sum}
      reason={reason}
      middle={middles[index]}
      fresh={index >= before}
      {...place}
    />
  ));
}

/** The sizes of the sum and of the reason, by the room that a note has. */
function noteSizes(width: number, height: number): [TextSize, TextSize] {
  if (width >= 150 && height >= (width >= 200 ? 62 : 84)) return ['lg', 'md'];
  return width >= 120 && height >= 52 ? ['md', 'sm'] : ['sm', 'xs'];
}

/** In a shorter row the reason stands alone, since the picture shows the sum. */
const TWO_LINES = 34;

/** A long note may borrow from its neighbours' rows. */
const BOX_GROWTH = 1.5;

function Note(props: StepNote & NotePlace & { middle: number; fresh: boolean }): ReactNode {
  const { sum, reason, middle, fresh, width, height, underneath } = props;
  const { zoom } = useViewport();
  const [sumSize, reasonSize] = noteSizes(width / zoom, (sum ? height : height + 20) / zoom);
  return (
    <Appear
      animate={fresh}
      style={[
        styles.note,
        { width, height: BOX_GROWTH * height, top: middle - (BOX_GROWTH * height) / 2 },
      ]}
    >
      {sum && (height >= TWO_LINES || !reason) && (
        <AppText testID="split-sum" bold size={sumSize} centered={underneath} {...FIXED_SIZE}>
          {keepSumsWhole(sum)}
        </AppText>
      )}
      {reason && (
        <AppText
          testID="split-reason"
          size={reasonSize}
          color={palette.muted}
          centered={underneath}
          {...FIXED_SIZE}
        >
          {keepSumsWhole(reason)}
        </AppText>
      )}
    </Appear>
  );
}

const styles = StyleSheet.create({
  note: {
    position: 'absolute',
    right: 0,

    paddingLeft: space.xs,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
