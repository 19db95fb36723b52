import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { imageProps } from '@/components/shared/accessibility';
import { Disc } from '@/components/shared/shapes/Disc';
import { PictureText } from '@/components/shared/text/AppText';
import { useViewport } from '@/hooks/shared/useViewport';
import type { NumberPair } from '@/services/numbers/numberPair';
import { primeFactors } from '@/services/numbers/primes';
import { matchPrimes } from '@/services/numbers/sharedPrimes';
import { corner, palette, textSize } from '@/theme';

export const PAIRING_HEIGHT = { small: 60, roomy: 72 };

/** Both numbers' primes in two rows. Only partners stand in one column. */
export function Pairing({ pair, pairsMade }: { pair: NumberPair; pairsMade: number }): ReactNode {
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

  return (
    <View {...imageProps(spoken.join(' '))} style={styles.pairing}>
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
  pairing: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  column: { gap: 2 },
  loop: { padding: 1, borderWidth: 2, borderRadius: corner.round, borderColor: 'transparent' },
  looped: { borderColor: palette.accent, backgroundColor: palette.tint },
  cell: { alignItems: 'flex-end', justifyContent: 'center' },
});
