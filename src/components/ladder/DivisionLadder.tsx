import { memo, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { usePreviousCount } from '@/hooks/useEntrance';
import { useViewport } from '@/hooks/useViewport';
import type { Ladder } from '@/services/numbers/ladder';
import { kindOf } from '@/services/numbers/primes';
import { palette } from '@/theme';

import { Appear } from '../Appear';
import { Figure } from '../AppText';
import { Disc, spokenAs } from '../Disc';
import type { Room } from '../geometry';
import { SplitNotes } from '../tree/SplitNotes';

interface DivisionLadderProps extends Room {
  ladder: Ladder;
  rungsShown: number;
  /** For one number: writes each division and its reason beside its rung. */
  withNotes?: boolean;
}

interface Measures {
  row: number;
  fontSize: number;
  /** The width of one number's column. */
  column: number;
  /** Where the upright stroke stands. */
  bar: number;
  lineWidth: number;
}

const TALLEST_ROW = 68;
const NOTES_SHARE = 0.52;

function measure(ladder: Ladder, width: number, row: number): Measures {
  const fontSize = Math.round(row * 0.48);
  const column = fontSize * (ladder.foot.length > 1 ? 2.9 : 2.4);
  const lineWidth = column * ladder.foot.length + fontSize * 0.4;
  return { row, fontSize, column, lineWidth, bar: (width - lineWidth + row) / 2 };
}

/** The ladder as it is written by hand, for one number or two. Its rows never move. */
export function DivisionLadder(props: DivisionLadderProps): ReactNode {
  const { ladder, rungsShown, width, height, withNotes } = props;
  const { zoom } = useViewport();
  const rows = [...ladder.rungs.map(({ values }) => values), ladder.foot];
  const notesWidth = withNotes ? width * NOTES_SHARE : 0;
  const row = Math.min(TALLEST_ROW * zoom, height / rows.length, (width - notesWidth) / 2.6);
  const measures = useMemo(
    () => measure(ladder, width - notesWidth, row),
    [ladder, width, notesWidth, row]
  );
  const before = usePreviousCount(rungsShown);
  const topOf = (index: number): number => (height - rows.length * row) / 2 + index * row;
  const shown = ladder.rungs.slice(0, rungsShown);

  return (
    <View style={{ width, height }}>
      {rows.slice(0, rungsShown + 1).map((values, index) => (
        <View key={index} style={[styles.row, { top: topOf(index), height: row }]}>
          {(index < rungsShown || rows.length === 1) && (
            <Bracket divisor={shown[index]?.divisor} fresh={index >= before} measures={measures} />
          )}
          <Values
            values={values}
            atFoot={index === rungsShown}
            fresh={index > before}
            measures={measures}
          />
        </View>
      ))}
      {withNotes && (
        <SplitNotes
          form="division"
          values={shown.map(({ values }) => values[0])}
          middles={shown.map((_, index) => topOf(index + 0.5))}
          width={notesWidth}
        />
      )}
    </View>
  );
}

interface RowPart {
  fresh: boolean;
  measures: Measures;
}

/** Without a divisor it is the empty bracket of two numbers that share no prime. */
const Bracket = memo(function Bracket({
  divisor,
  fresh,
  measures,
}: RowPart & { divisor?: number }) {
  const { row, bar, lineWidth } = measures;
  return (
    <Appear animate={fresh} drop={0} style={[styles.part, { left: bar - row }]}>
      <View style={{ width: row }}>
        {divisor && (
          <Disc
            testID="ladder-divisor"
            {...spokenAs(`${divisor}`)}
            value={divisor}
            radius={row * 0.42}
            look="prime"
          />
        )}
      </View>
      <Svg width={lineWidth} height={row}>
        <Path d={`M1 0V${row - 1}H${lineWidth}`} stroke={palette.ink} strokeWidth={2} fill="none" />
      </Svg>
    </Appear>
  );
});

interface ValuesProps extends RowPart {
  values: number[];
  atFoot: boolean;
}

const Values = memo(function Values({ values, atFoot, fresh, measures }: ValuesProps) {
  const { row, bar, column, fontSize } = measures;
  return (
    <Appear animate={fresh} drop={row / 2} style={[styles.part, { left: bar }]}>
      {values.map((value, place) => (
        <Figure
          key={place}
          testID={atFoot ? 'ladder-bottom' : undefined}
          style={[styles.value, { width: column, fontSize, color: palette[kindOf(value)] }]}
        >
          {value}
        </Figure>
      ))}
    </Appear>
  );
});

const styles = StyleSheet.create({
  row: { position: 'absolute', left: 0, right: 0 },
  part: { position: 'absolute', top: 0, bottom: 0, flexDirection: 'row', alignItems: 'center' },
  value: { textAlign: 'right' },
});
