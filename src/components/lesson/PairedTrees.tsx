import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { imageProps } from '@/components/shared/accessibility';
import { Slot } from '@/components/shared/layout/Slot';
import { Disc } from '@/components/shared/shapes/Disc';
import type { Size } from '@/components/shared/shapes/geometry';
import { AppText, FIXED_SIZE, PictureText } from '@/components/shared/text/AppText';
import { FactorTree, LARGEST_RADIUS } from '@/components/shared/tree/FactorTree';
import {
  GLOW_RADIUS,
  layOutPlannedTree,
  leastTreeHeight,
} from '@/components/shared/tree/treeLayout';
import { useViewport } from '@/hooks/useViewport';
import { factorTree } from '@/services/numbers/factorTree';
import type { NumberPair } from '@/services/numbers/numberPair';
import { isPrime, primeFactors } from '@/services/numbers/primes';
import { matchPrimes } from '@/services/numbers/sharedPrimes';
import { growingSteps } from '@/services/text/lessonText';
import { corner, palette, textSize } from '@/theme';

interface PairedTreesProps {
  pair: NumberPair;
  step: number;
}

/** Both trees and, once they are grown, their primes lined up so that each pair can be looped. */
export function PairedTrees({ pair, step }: PairedTreesProps): ReactNode {
  const { zoom } = useViewport();
  const grown = growingSteps(...pair);
  const tree = (n: number, size: Size): ReactNode => {
    const layout = layOutPlannedTree(n, size, LARGEST_RADIUS * zoom, grown);
    return (
      <>
        <FactorTree tree={factorTree(n, step)} layout={layout} {...size} />
        {isPrime(n) && (
          <AppText
            {...FIXED_SIZE}
            color={palette.prime}
            style={[styles.note, { top: size.height / 2 + GLOW_RADIUS * layout.radius }]}
          >
            {n} is prime
          </AppText>
        )}
      </>
    );
  };
  return (
    <>
      <View style={styles.trees}>
        {pair.map((n, place) => (
          <Slot key={place} minHeight={leastTreeHeight(Math.max(2, grown))}>
            {(size) => tree(n, size)}
          </Slot>
        ))}
      </View>
      <Pairing pair={pair} pairsMade={step - grown} />
    </>
  );
}

/** Only partners stand in one column. It keeps its room while the trees grow. */
function Pairing({ pair, pairsMade }: { pair: NumberPair; pairsMade: number }): ReactNode {
  const { zoom, roomy } = useViewport();
  const { left, shared, right } = matchPrimes(...pair);
  const columns = [
    ...shared.map((prime) => [prime, prime]),
    ...left.map((prime) => [prime, null]),
    ...right.map((prime) => [null, prime]),
  ];
  const radius = (columns.length > 7 ? 11 : roomy ? 16 : 13) * zoom;
  const spoken = pair.map((n) => `The primes of ${n}: ${primeFactors(n).join(', ')}.`);
  const cell = [styles.cell, { height: 2 * radius }];
  const shown = pairsMade >= 0;
  return (
    <View
      {...(shown ? imageProps(spoken.join(' ')) : { 'aria-hidden': true })}
      style={[styles.pairing, !shown && styles.awaited]}
    >
      <View style={[styles.column, styles.loop]}>
        {pair.map((n, place) => (
          <View key={place} style={cell}>
            <PictureText style={{ fontSize: Math.max(textSize.sm, radius) }}>{n}:</PictureText>
          </View>
        ))}
      </View>
      {columns.map((primes, column) => {
        const looped = column < Math.min(pairsMade, shared.length);
        return (
          <View
            key={column}
            testID={looped ? 'prime-pair' : undefined}
            style={[styles.column, column < shared.length && styles.loop, looped && styles.looped]}
          >
            {primes.map((prime, place) => (
              <View key={place} style={cell}>
                {prime && <Disc value={prime} radius={radius} look="prime" />}
              </View>
            ))}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  trees: { flexGrow: 1, flexDirection: 'row' },
  note: { position: 'absolute' },
  pairing: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 2 },
  awaited: { opacity: 0 },
  column: { gap: 2 },
  loop: { padding: 1, borderWidth: 2, borderRadius: corner.round, borderColor: 'transparent' },
  looped: { borderColor: palette.accent, backgroundColor: palette.tint },
  cell: { alignItems: 'flex-end', justifyContent: 'center' },
});
