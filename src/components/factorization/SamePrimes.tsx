import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Appear } from '@/components/shared/shapes/Appear';
import { AppText, FIXED_SIZE } from '@/components/shared/text/AppText';
import { useViewport } from '@/hooks/shared/useViewport';
import { hasAnotherWay, type Practice } from '@/services/activities/practice';
import { factorTree, leavesOf } from '@/services/numbers/factorTree';
import { primeFactors } from '@/services/numbers/primes';
import { writeStart } from '@/services/text/practiceText';
import { palette, space, timings } from '@/theme';

import { AppsWorking } from './AppsWorking';
import { ExponentLine } from './ExponentLine';
import { PowerBraces } from './PowerBraces';
import { ProductRow } from './ProductRow';

/**
 * The child's primes slide into order and gather into the exponent form. The app's stand under
 * them, unless the number splits in only one way, which leaves nothing to compare.
 */
export function SamePrimes({ practice: { tree, method } }: { practice: Practice }): ReactNode {
  const { wide, roomy } = useViewport();
  const n = tree.value;
  const found = leavesOf(tree).map(({ value }, from) => ({ value, look: 'prime' as const, from }));
  const sorted = [...found].sort((a, b) => a.value - b.value || a.from - b.from);
  const inOrder = sorted.every(({ from }, place) => from === place);
  const sortedAt = timings.beforeGather + (inOrder ? 0 : timings.gather);
  const compared = hasAnotherWay(n, method);
  const yours = <ProductRow testID="your-primes" n={n} bare={compared} terms={sorted} />;
  return (
    <>
      {compared && wide && roomy && <AppsWorking n={n} method={method} />}
      <View style={styles.routes}>
        {compared ? (
          <>
            <Route name="Your way" start={writeStart(tree)}>
              {yours}
            </Route>
            <Appear animate delay={sortedAt}>
              <Route name="App’s way" start={writeStart(factorTree(n))}>
                <ProductRow
                  testID="app-primes"
                  n={n}
                  bare
                  terms={primeFactors(n).map((value) => ({ value, look: 'prime' }))}
                />
              </Route>
            </Appear>
          </>
        ) : (
          yours
        )}
        <PowerBraces n={n} shown delay={sortedAt + timings.appear} />
      </View>
      <Appear animate delay={sortedAt + 2 * timings.appear}>
        <ExponentLine n={n} found={found.length} named explained />
      </Appear>
    </>
  );
}

function Route({
  name,
  start,
  children,
}: PropsWithChildren<{ name: string; start: string }>): ReactNode {
  const { roomy } = useViewport();
  return (
    <View style={[styles.route, roomy && styles.apart]}>
      <View accessible>
        <AppText size="xs" color={palette.muted} style={styles.words} {...FIXED_SIZE}>
          {name}
        </AppText>
        <AppText bold style={[styles.words, styles.start]} {...FIXED_SIZE}>
          {start}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  routes: { alignItems: 'flex-end' },
  route: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  apart: { gap: space.sm, paddingTop: 2 },
  words: { textAlign: 'right' },
  start: { marginTop: -3 },
});
