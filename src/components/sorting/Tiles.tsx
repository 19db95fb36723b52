import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Hold, useHold } from '@/hooks/useHold';
import { isPrime, kindOf } from '@/services/numbers/primes';
import { corner, palette, space } from '@/theme';

import { Appear } from '../Appear';
import { Figure } from '../AppText';
import { Disc } from '../Disc';
import { Draggable, type DraggableProps } from '../drag/Draggable';
import { centeredAt, type Point } from '../geometry';
import { Holdable } from '../hold/Holdable';
import { HoldFeedback } from '../hold/HoldFeedback';

export interface TileHolding {
  holdMs: number;
  onHold: (value: number, placed: boolean) => void;
}

type LooseTileProps = Pick<DraggableProps, 'board' | 'piece' | 'home' | 'size' | 'pickedUp'>;

/** Neutral until it is placed, so that its colour gives nothing away. */
export const LooseTile = memo(function LooseTile({
  hold,
  ...tile
}: LooseTileProps & { hold?: Hold }) {
  const side = tile.size - space.sm;
  const face = (
    <View style={[styles.face, { width: side, height: side }]}>
      <Figure style={[styles.number, { fontSize: Math.round(side * 0.42) }]}>{tile.piece}</Figure>
    </View>
  );
  return (
    <Draggable {...tile} hold={hold} label={`${tile.piece}`} testID={`tile-${tile.piece}`}>
      {hold ? (
        <HoldFeedback hold={hold} size={side}>
          {face}
        </HoldFeedback>
      ) : (
        face
      )}
    </Draggable>
  );
});

export const HoldableLooseTile = memo(function HoldableLooseTile({
  holdMs,
  onHold,
  ...tile
}: LooseTileProps & TileHolding) {
  const hold = useHold({
    holdMs,
    refuses: isPrime(tile.piece),
    onHold: () => onHold(tile.piece, false),
  });
  return <LooseTile {...tile} hold={hold} />;
});

interface PlacedTileProps extends TileHolding {
  value: number;
  seat: Point;
  size: number;
  onTap: () => void;
}

export function PlacedTile({
  value,
  seat,
  size,
  holdMs,
  onHold,
  onTap,
}: PlacedTileProps): ReactNode {
  return (
    <Holdable
      testID={`placed-${value}`}
      label={`${value}, ${kindOf(value)}, in the circle`}
      size={size}
      holdMs={holdMs}
      refuses={isPrime(value)}
      onHold={() => onHold(value, true)}
      onTap={onTap}
      style={centeredAt(seat, size)}
    >
      <Appear animate>
        <Disc value={value} radius={size / 2} look={isPrime(value) ? 'prime' : 'composite'} />
      </Appear>
    </Holdable>
  );
}

const styles = StyleSheet.create({
  face: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: corner.md,
    borderColor: palette.line,
    backgroundColor: palette.surface,
  },
  number: { color: palette.ink },
});
