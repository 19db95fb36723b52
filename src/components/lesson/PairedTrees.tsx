import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useViewport } from '@/hooks/useViewport';
import type { NumberPair } from '@/services/activities/suggestPair';
import { factorTree } from '@/services/numbers/factorTree';
import { countFrom } from '@/services/numbers/range';
import { matchPrimes } from '@/services/numbers/sharedPrimes';
import { growingSteps } from '@/services/teaching/lessonSteps';
import { palette, space } from '@/theme';

import { Figure } from '../AppText';
import { Disc, spokenAs } from '../Disc';
import type { Room } from '../geometry';
import { FactorTree } from '../tree/FactorTree';

interface PairedTreesProps extends Room {
  pair: NumberPair;
  step: number;
  stepMs: number;
}

/** The least height, for each level, that keeps a tree's cells readable. */
const LEVEL_HEIGHT = 38;

/** Both trees and, once they are grown, their primes lined up so that each pair can be looped. */
export function PairedTrees({ pair, step, stepMs, width, height }: PairedTreesProps): ReactNode {
  const { zoom, roomy } = useViewport();
  const radius = (roomy ? 16 : 14) * zoom;
  const grown = growingSteps(...pair);
  const pairingHeight = 4 * radius + 2 * space.sm + space.xs;
  const treeHeight = Math.max(height - pairingHeight, (grown + 1) * LEVEL_HEIGHT);
  return (
    <>
      <View style={[styles.row, styles.trees]}>
        {pair.map((n, place) => (
          <FactorTree
            key={place}
            tree={factorTree(n, step)}
            stepMs={stepMs}
            sizedFor={grown}
            width={(width - space.md) / 2}
            height={treeHeight}
          />
        ))}
      </View>
      <View style={{ height: pairingHeight }}>
        {step >= grown && <Pairing pair={pair} pairsMade={step - grown} radius={radius} />}
      </View>
    </>
  );
}

interface PairingProps {
  pair: NumberPair;
  pairsMade: number;
  radius: number;
}

function Pairing({ pair, pairsMade, radius }: PairingProps): ReactNode {
  const { left, shared, right } = matchPrimes(...pair);
  const rows = [left, right].map((own) => [...shared, ...own]);
  const columns = countFrom(0, Math.max(...rows.map((row) => row.length)) - 1);
  const spoken = rows.map((row, place) => `The primes of ${pair[place]}: ${row.join(', ')}.`);
  const slot = [styles.slot, { height: 2 * radius }];
  return (
    <View {...spokenAs(spoken.join(' '))} style={[styles.row, styles.pairing]}>
      <View style={styles.column}>
        {pair.map((n, place) => (
          <View key={place} style={slot}>
            <Figure style={[styles.name, { fontSize: radius }]}>{n}:</Figure>
          </View>
        ))}
      </View>
      {columns.map((column) => {
        const looped = column < Math.min(pairsMade, shared.length);
        return (
          <View
            key={column}
            testID={looped ? 'prime-pair' : undefined}
            style={[styles.column, looped && styles.looped]}
          >
            {rows.map((row, place) => (
              <View key={place} style={slot}>
                {column < row.length && <Disc value={row[column]} radius={radius} look="prime" />}
              </View>
            ))}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  trees: { gap: space.md },
  pairing: { gap: space.xs, paddingTop: space.xs },
  column: { gap: 2, padding: 2, borderWidth: 2, borderRadius: 999, borderColor: 'transparent' },
  looped: { borderColor: palette.accent, backgroundColor: palette.tint },
  slot: { alignItems: 'flex-end', justifyContent: 'center' },
  name: { color: palette.ink },
});
