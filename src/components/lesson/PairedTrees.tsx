import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '@/components/shared/shapes/geometry';
import { AppText, FIXED_SIZE } from '@/components/shared/text/AppText';
import { FactorTree, LARGEST_RADIUS } from '@/components/shared/tree/FactorTree';
import {
  GLOW_RADIUS,
  layOutPlannedTree,
  leastTreeHeight,
} from '@/components/shared/tree/treeLayout';
import { useViewport } from '@/hooks/shared/useViewport';
import { factorTree, splitCount } from '@/services/numbers/factorTree';
import type { NumberPair } from '@/services/numbers/numberPair';
import { isPrime } from '@/services/numbers/primes';
import { writeKind } from '@/services/text/factorText';
import { growingSteps } from '@/services/text/lessonText';
import { palette } from '@/theme';

import { Pairing, PAIRING_HEIGHT } from './Pairing';
import type { PictureProps } from './pictureProps';

export const leastPairedHeight = (pair: NumberPair): number =>
  leastTreeHeight(Math.max(2, growingSteps(...pair))) + PAIRING_HEIGHT.small;

/** Both trees and, once they are grown, their primes lined up so that each pair can be looped. */
export function PairedTrees({ pair, step, room }: PictureProps): ReactNode {
  const { zoom, roomy } = useViewport();
  const grown = growingSteps(...pair);
  return (
    <View style={room}>
      <View style={styles.trees}>
        {pair.map((n, place) => (
          <OneTree
            key={place}
            n={n}
            splits={Math.min(step, splitCount(n))}
            sizedFor={grown}
            width={room.width / 2}
            height={room.height - PAIRING_HEIGHT[roomy ? 'roomy' : 'small'] * zoom}
          />
        ))}
      </View>
      {step >= grown && <Pairing pair={pair} pairsMade={step - grown} />}
    </View>
  );
}

interface OneTreeProps extends Size {
  n: number;
  splits: number;
  /** The splits of the deeper tree, so that both have cells of one size. */
  sizedFor: number;
}

function OneTree({ n, splits, sizedFor, width, height }: OneTreeProps): ReactNode {
  const { zoom } = useViewport();
  const layout = layOutPlannedTree(n, { width, height }, LARGEST_RADIUS * zoom, sizedFor);
  return (
    <View>
      <FactorTree tree={factorTree(n, splits)} layout={layout} width={width} height={height} />
      {isPrime(n) && (
        <AppText
          {...FIXED_SIZE}
          centered
          color={palette.prime}
          style={[styles.note, { top: height / 2 + GLOW_RADIUS * layout.radius }]}
        >
          {writeKind(n)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  trees: { flexDirection: 'row' },
  note: { position: 'absolute', left: 0, right: 0 },
});
