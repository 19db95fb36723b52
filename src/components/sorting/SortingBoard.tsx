import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDragBoard } from '@/components/shared/drag/useDragBoard';
import { ZoneLight } from '@/components/shared/drag/ZoneLight';
import { ZoneTarget } from '@/components/shared/drag/ZoneTarget';
import { centeredAt, circlePath, type Size } from '@/components/shared/shapes/geometry';
import { AppText, FIXED_SIZE } from '@/components/shared/text/AppText';
import type { RoundState, SortKind } from '@/services/activities/sortingRound';
import { CIRCLE_NAMES } from '@/services/text/gameText';
import { corner, palette } from '@/theme';

import { layOutSorting } from './sortingLayout';
import { HoldableLooseTile, LooseTile, PlacedTile, type TileHolding } from './Tiles';

const IN_CIRCLE = 1;

interface SortingBoardProps extends Size, TileHolding {
  kind: SortKind;
  round: RoundState;
  onDrop: (value: number) => void;
  /** Takes the place of the loose tiles once the round is won. */
  result: ReactNode;
}

export function SortingBoard(props: SortingBoardProps): ReactNode {
  const { kind, round, width, height, onDrop, result, ...holding } = props;
  const targets = round.tiles.filter(({ target }) => target);
  const layout = layOutSorting({ width, height }, targets.length);
  const { circles, tray } = layout;
  const { board, pickedUp, tapZone } = useDragBoard(circles, onDrop);
  const [circle] = circles;
  const diameter = 2 * circle.radius;

  return (
    <View style={{ width, height }}>
      <View
        aria-hidden
        style={[styles.circle, centeredAt(circle, diameter), { borderColor: palette[kind] }]}
      >
        <AppText bold color={palette[kind]} {...FIXED_SIZE}>
          {pickedUp ? 'Tap here' : CIRCLE_NAMES[kind]}
        </AppText>
      </View>
      <ZoneTarget
        testID="drop-circle"
        label={pickedUp ? `Put ${pickedUp} in the circle` : `Circle of ${CIRCLE_NAMES[kind]}`}
        circles={circles}
        center={circle}
        size={{ width: diameter, height: diameter }}
        onTap={tapZone}
      />
      <ZoneLight
        board={board}
        zone={IN_CIRCLE}
        outline={circlePath(circle.x, circle.y, circle.radius - 1)}
        inviting={pickedUp !== null}
        width={circle.x + circle.radius + 2}
        height={circle.y + circle.radius + 2}
      />
      {targets.map(
        ({ value, placed }, seat) =>
          placed && (
            <PlacedTile
              key={value}
              value={value}
              seat={layout.seats[seat]}
              size={layout.seatSize}
              onTap={() => tapZone(IN_CIRCLE)}
              {...holding}
            />
          )
      )}
      {round.status === 'playing' &&
        round.tiles.map(({ value, placed }, index) => {
          if (placed) return null;
          const home = layout.homes[index];
          const tile = {
            board,
            home,
            piece: value,
            size: layout.tileSize,
            pickedUp: pickedUp === value,
          };
          return kind === 'composite' ? (
            <HoldableLooseTile key={value} {...tile} {...holding} />
          ) : (
            <LooseTile key={value} {...tile} />
          );
        })}
      {result && <View style={centeredAt(tray, tray.width, tray.height)}>{result}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: corner.round,
    backgroundColor: palette.surface,
  },
});
