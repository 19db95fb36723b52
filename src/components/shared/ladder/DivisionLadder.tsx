import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';

import { Drawing } from '@/components/shared/shapes/Drawing';
import { usePrevious } from '@/hooks/shared/usePrevious';
import { useViewport } from '@/hooks/shared/useViewport';
import type { Ladder } from '@/services/numbers/ladder';
import { kindOf } from '@/services/numbers/primes';
import type { StepNote } from '@/services/text/factorText';
import { palette, space, textSize } from '@/theme';

import { imageProps } from '../accessibility';
import { Appear } from '../shapes/Appear';
import { Disc } from '../shapes/Disc';
import type { Size } from '../shapes/geometry';
import { PictureText } from '../text/AppText';
import { StepNotes } from '../text/StepNotes';

interface DivisionLadderProps extends Size {
  ladder: Ladder;
  rungsShown: number;
  /** One for each rung, shown or not. */
  notes: StepNote[];
  idPrefix?: string;
  /** Keeps room for this many rungs, for a ladder that is still being worked out. */
  sizedFor?: number;
  /** Leaves the bottom number without a colour that would give it away. */
  openBottom?: boolean;
}

const TALLEST_ROW = 88;
const SHORTEST_ROW = 22.5;

export const leastLadderHeight = (rungs: number): number => (rungs + 1) * SHORTEST_ROW;

// All in row heights.
const FONT_SIZE = 0.48;
const COLUMN = 1.2;

/** The ladder as it is written by hand, for one number or two. Its rows never move. */
export function DivisionLadder(props: DivisionLadderProps): ReactNode {
  const {
    ladder,
    rungsShown,
    notes,
    sizedFor,
    openBottom,
    width,
    height,
    idPrefix = 'ladder',
  } = props;
  const { zoom, roomy } = useViewport();
  const rows = [...ladder.rungs.map(({ values }) => values), ladder.foot];
  const rowCount = (sizedFor ?? ladder.rungs.length) + 1;
  const across = 1.4 + COLUMN * ladder.foot.length;
  const row = Math.min(
    TALLEST_ROW * zoom,
    (height - (roomy ? space.md : 0)) / rowCount,
    (width * (ladder.foot.length > 1 ? 0.7 : 0.48)) / across
  );
  // The ladder and its notes stand together in the middle of their room.
  const longestReason = Math.max(0, ...notes.map(({ reason }) => reason?.length ?? 0));
  const wanted = Math.max(130, 9 * longestReason) * zoom;
  const notesWidth = notes.length > 0 || sizedFor ? Math.min(width - across * row, wanted) : 0;
  const before = usePrevious(rungsShown);
  const top = (height - rowCount * row) / 2;

  return (
    <View style={{ width: across * row + notesWidth, height }}>
      {rows.slice(0, rungsShown + 1).map((values, index) => (
        <View key={index} style={[styles.row, { top: top + index * row, height: row }]}>
          {(index < rungsShown || rowCount === 1) && (
            <Bracket
              testID={`${idPrefix}-divisor`}
              divisor={ladder.rungs[index]?.divisor}
              fresh={index >= before}
              row={row}
              columns={values.length}
            />
          )}
          <Appear animate={index > before} drop={row / 2} style={[styles.part, { left: row }]}>
            {values.map((value, place) => (
              <PictureText
                key={place}
                testID={index === rungsShown ? `${idPrefix}-bottom` : undefined}
                style={[
                  styles.value,
                  {
                    width: Math.max(30, COLUMN * row),
                    fontSize: Math.max(textSize.sm, Math.round(FONT_SIZE * row)),
                  },
                  !(openBottom && index === rungsShown) && { color: palette[kindOf(value)] },
                ]}
              >
                {value}
              </PictureText>
            ))}
          </Appear>
        </View>
      ))}
      <StepNotes
        notes={notes.slice(0, rungsShown)}
        middles={notes.map((_, index) => top + (index + 0.5) * row)}
        width={notesWidth}
        height={row}
      />
    </View>
  );
}

interface BracketProps {
  /** Without one, it is the empty bracket of two numbers that share no prime. */
  divisor?: number;
  testID: string;
  fresh: boolean;
  row: number;
  columns: number;
}

function Bracket({ divisor, testID, fresh, row, columns }: BracketProps): ReactNode {
  const width = (COLUMN * columns + 0.25) * row;
  return (
    <Appear animate={fresh} drop={0} style={styles.part}>
      <View style={{ width: row }}>
        {divisor && (
          <Disc
            testID={testID}
            {...imageProps(`${divisor}`)}
            value={divisor}
            radius={Math.max(11, row * 0.42)}
            look="prime"
          />
        )}
      </View>
      <View style={{ width, height: row }}>
        <Drawing width={width} height={row}>
          <Path
            d={`M1 0V${row - 1}H${width}`}
            fill="none"
            stroke={palette.neither}
            strokeWidth={2}
          />
        </Drawing>
      </View>
    </Appear>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', left: 0, right: 0 },
  part: { position: 'absolute', top: 0, bottom: 0, flexDirection: 'row', alignItems: 'center' },
  value: { textAlign: 'right' },
});
