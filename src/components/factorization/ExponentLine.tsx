import { Fragment, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { imageProps } from '@/components/shared/accessibility';
import { Equation } from '@/components/shared/text/Equation';
import { useViewport } from '@/hooks/useViewport';
import { powersOf, writePower } from '@/services/numbers/notation';
import { isPrime } from '@/services/numbers/primes';
import { speakFactorization, writeFactorization } from '@/services/text/factorText';
import { palette } from '@/theme';

/** "72 = 2³ × 3²". A power turns green once all its primes are among those `found`. */
export function ExponentLine({ n, found }: { n: number; found: number }): ReactNode {
  const { roomy } = useViewport();
  const text = writeFactorization(n);
  const powers = powersOf(n).map((power, index) => (
    <Fragment key={power.prime}>
      {index > 0 && ' × '}
      <Text
        testID="power"
        style={found >= power.position + power.exponent ? styles.found : styles.awaited}
      >
        {writePower(power)}
      </Text>
    </Fragment>
  ));
  return (
    <View {...imageProps(speakFactorization(n))}>
      <Equation testID="result" text={text} size={roomy ? 'xxl' : 'xl'}>
        {isPrime(n) ? text : [`${n} = `, ...powers]}
      </Equation>
    </View>
  );
}

const styles = StyleSheet.create({
  found: { color: palette.prime },
  awaited: { color: palette.muted },
});
