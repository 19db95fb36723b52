import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { usePrevious } from '@/hooks/shared/usePrevious';
import { useViewport } from '@/hooks/shared/useViewport';
import type { StepNote } from '@/services/text/factorText';
import { keepSumsWhole } from '@/services/text/phrases';
import { palette, space, type TextSize } from '@/theme';

import { Appear } from '../shapes/Appear';
import type { Size } from '../shapes/geometry';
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

/** The sizes of the sum and of the reason, largest first, and the room that each needs. */
const SIZES: [least: Size, sum: TextSize, reason: TextSize][] = [
  [{ width: 200, height: 62 }, 'lg', 'md'],
  [{ width: 150, height: 76 }, 'lg', 'md'],
  [{ width: 150, height: 56 }, 'md', 'sm'],
  [{ width: 100, height: 62 }, 'md', 'sm'],
];

function noteSizes(width: number, height: number): TextSize[] {
  const fitting = SIZES.find(([least]) => width >= least.width && height >= least.height);
  return fitting ? [fitting[1], fitting[2]] : ['sm', 'xs'];
}

/** A note without a sum has this much more for its reason. */
const SUM_HEIGHT = 24;

/** A generous average, at the smallest size. */
const LETTER_WIDTH = 6.5;

/** In a shorter row the reason stands alone, since the picture shows the sum. */
const heightWithSum = (reason: string, width: number): number =>
  reason.length * LETTER_WIDTH > width ? 48 : 34;

/** A long note may borrow from its neighbours' rows. */
const BOX_GROWTH = 1.5;

function Note(props: StepNote & NotePlace & { middle: number; fresh: boolean }): ReactNode {
  const { sum, reason, middle, fresh, width, height, underneath } = props;
  const { zoom } = useViewport();
  const [sumSize, reasonSize] = noteSizes(
    width / zoom,
    (sum ? height : height + SUM_HEIGHT) / zoom
  );
  return (
    <Appear
      animate={fresh}
      style={[
        styles.note,
        { width, height: BOX_GROWTH * height, top: middle - (BOX_GROWTH * height) / 2 },
      ]}
    >
      {sum && (!reason || height >= heightWithSum(reason, width)) && (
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
