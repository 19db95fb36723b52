import type { Size } from '@/components/shared/shapes/geometry';
import type { NumberPair } from '@/services/numbers/numberPair';

/** What every method's picture is given. */
export interface PictureProps {
  pair: NumberPair;
  step: number;
  room: Size;
}
