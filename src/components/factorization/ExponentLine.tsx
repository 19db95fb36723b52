import { Fragment, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { imageProps } from '@/components/shared/accessibility';
import { AppText, FIXED_SIZE } from '@/components/shared/text/AppText';
import { Equation } from '@/components/shared/text/Equation';
import { powersOf, writePower } from '@/services/numbers/notation';
import { isPrime } from '@/services/numbers/primes';
import { explainPower, speakFactorization, writeFactorization } from '@/services/text/factorText';
import { palette } from '@/theme';

interface ExponentLineProps {
  n: number;
  /** A power turns green once all its primes are among this many. */
  found: number;
  /** Gives the result its name above it. */
  named: boolean;
  /** Until then, the line that explains a power only keeps its room. */
  explained: boolean;
}

/** "72 = 2³ × 3²". */
export function ExponentLine({ n, found, named, explained }: ExponentLineProps): ReactNode {
  const meaning = explainPower(n);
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
    <>
      {named && (
        <AppText size="xs" centered color={palette.muted} {...FIXED_SIZE}>
          Prime factorization
        </AppText>
      )}
      <View {...imageProps(speakFactorization(n))}>
        <Equation testID="result" text={text} size="display">
          {isPrime(n) ? text : [`${n} = `, ...powers]}
        </Equation>
      </View>
      {meaning && (
        <AppText testID="power-meaning" centered {...FIXED_SIZE}>
          {explained ? meaning : '\u00a0'}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  found: { color: palette.prime },
  awaited: { color: palette.muted },
});
