import { type ReactNode, useMemo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { RoundState, SortKind } from '@/services/activities/sortingRound';
import { palette } from '@/theme';

import { AppText, PICTURE_TEXT } from '../AppText';
import { useDragBoard } from '../drag/useDragBoard';
import { ZoneLight } from '../drag/ZoneLight';
import { centeredAt, circlePath, type Room } from '../geometry';
import { layOutSorting } from './sortingLayout';
import { HoldableLooseTile, LooseTile, PlacedTile, type TileHolding } from './Tiles';

const IN_CIRCLE = 1;

interface SortingBoardProps extends Room, TileHolding {
  kind: SortKind;
  round: RoundState;
  onDrop: (value: number) => void;
  /** Takes the place of the loose tiles once the round is won. */
  result: ReactNode;
}

export function SortingBoard(props: SortingBoardProps): ReactNode {
  const { kind, round, width, height, onDrop, result, ...holding } = props;
  const targets = round.tiles.filter(({ target }) => target);
  const seats = targets.length;
  const layout = useMemo(() => layOutSorting({ width, height }, seats), [width, height, seats]);
  const { board, pickedUp, tapZone } = useDragBoard(layout.circles, onDrop);
  const [circle] = layout.circles;
  const tapCircle = (): void => tapZone(IN_CIRCLE);

  return (
    <View style={[styles.board, { minHeight: layout.height }]}>
      <Pressable
        role="button"
        testID="drop-circle"
        aria-label={pickedUp ? `Put ${pickedUp} in the circle` : `Circle of ${kind}s`}
        onPress={tapCircle}
        style={[
          styles.circle,
          centeredAt(circle, 2 * circle.radius),
          { borderColor: palette[kind] },
        ]}
      >
        <AppText bold color={palette[kind]} {...PICTURE_TEXT}>
          {pickedUp ? 'Tap here' : `${kind}s`}
        </AppText>
      </Pressable>
      <ZoneLight
        board={board}
        zone={IN_CIRCLE}
        outline={circlePath(circle.x, circle.y, circle.radius - 1)}
        inviting={pickedUp !== null}
        width={width}
        height={layout.trayTop}
      />
      {targets.map(
        ({ value, placed }, seat) =>
          placed && (
            <PlacedTile
              key={value}
              value={value}
              seat={layout.seats[seat]}
              size={layout.seatSize}
              onTap={tapCircle}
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
      {result && <View style={{ marginTop: layout.trayTop }}>{result}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  board: { zIndex: 1, userSelect: 'none' },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: 999,
    backgroundColor: palette.surface,
  },
});
