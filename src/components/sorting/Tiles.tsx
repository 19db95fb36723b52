import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Draggable, type DraggableProps } from '@/components/shared/drag/Draggable';
import { Holdable } from '@/components/shared/hold/Holdable';
import { HoldFeedback } from '@/components/shared/hold/HoldFeedback';
import { Appear } from '@/components/shared/shapes/Appear';
import { Disc } from '@/components/shared/shapes/Disc';
import type { Point } from '@/components/shared/shapes/geometry';
import { PictureText } from '@/components/shared/text/AppText';
import { type Hold, useHold } from '@/hooks/shared/useHold';
import { isPrime } from '@/services/numbers/primes';
import { kindLabel } from '@/services/text/factorText';
import { corner, palette, space } from '@/theme';

export interface TileHolding {
  holdMs: number;
  onHold: (value: number, placed: boolean) => void;
}

type LooseTileProps = Pick<DraggableProps, 'board' | 'piece' | 'home' | 'size' | 'pickedUp'>;

/** Neutral until it is placed, so that its colour gives nothing away. */
export function LooseTile({
  board,
  piece,
  home,
  size,
  pickedUp,
  hold,
}: LooseTileProps & { hold?: Hold }): ReactNode {
  const side = size - space.sm;
  const face = (
    <View style={[styles.face, { width: side, height: side }]}>
      <PictureText style={{ fontSize: Math.round(side * 0.42) }}>{piece}</PictureText>
    </View>
  );
  return (
    <Draggable
      {...{ board, piece, home, size, pickedUp, hold }}
      label={`${piece}`}
      testID={`tile-${piece}`}
    >
      {hold ? (
        <HoldFeedback hold={hold} size={side}>
          {face}
        </HoldFeedback>
      ) : (
        face
      )}
    </Draggable>
  );
}

export function HoldableLooseTile({
  holdMs,
  onHold,
  ...tile
}: LooseTileProps & TileHolding): ReactNode {
  const hold = useHold({
    holdMs,
    refuses: isPrime(tile.piece),
    onHold: () => onHold(tile.piece, false),
  });
  return <LooseTile {...tile} hold={hold} />;
}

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
      label={`${kindLabel(value)}, in the circle`}
      size={size}
      holdMs={holdMs}
      refuses={isPrime(value)}
      onHold={() => onHold(value, true)}
      onTap={onTap}
      center={seat}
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
});
