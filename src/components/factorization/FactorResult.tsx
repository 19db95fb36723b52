import { Fragment, memo, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { useTrailingStep } from '@/hooks/useTrailingStep';
import { useViewport, type Viewport } from '@/hooks/useViewport';
import { type Power, powersOf, writePower } from '@/services/numbers/notation';
import { isPrime, primeFactors } from '@/services/numbers/primes';
import { countFrom } from '@/services/numbers/range';
import { primesFoundBy } from '@/services/teaching/factorStory';
import { speakFactorization, writeFactorization } from '@/services/teaching/factorText';
import { corner, palette, space } from '@/theme';

import { AppText, Figure, PICTURE_TEXT } from '../AppText';
import { PictureCard } from '../Card';
import { Disc, spokenAs } from '../Disc';
import { clamp } from '../geometry';

export const resultHeight = ({ roomy, zoom }: Viewport): number => (roomy ? 124 : 88) * zoom;

interface FactorResultProps {
  n: number;
  step: number;
  /** How long after a step begins the picture shows its prime. */
  lagMs: number;
}

/** Every prime written out, gathered under its power, and then the exponent form. */
export function FactorResult({ n, step, lagMs }: FactorResultProps): ReactNode {
  const viewport = useViewport();
  const primesFound = primesFoundBy(n, useTrailingStep(step, lagMs));
  const radius = (viewport.roomy ? 17 : 13) * viewport.zoom;
  const powers = powersOf(n);
  const foundOf = ({ position, exponent }: Power): number =>
    clamp(primesFound - position, 0, exponent);

  return (
    <PictureCard style={{ minHeight: resultHeight(viewport) }}>
      {!isPrime(n) && (
        <View {...spokenAs(primeFactors(n).join(' times '))} style={styles.row}>
          {powers.map((power, index) => (
            <Fragment key={power.prime}>
              {index > 0 && <Times radius={radius} wide />}
              <Gathering {...power} found={foundOf(power)} radius={radius} />
            </Fragment>
          ))}
        </View>
      )}
      <View {...spokenAs(speakFactorization(n))}>
        <AppText testID="result" bold centered size={viewport.roomy ? 'xxl' : 'xl'}>
          {isPrime(n) ? writeFactorization(n) : `${n} = `}
          {!isPrime(n) &&
            powers.map((power, index) => (
              <Fragment key={power.prime}>
                {index > 0 && ' × '}
                <Text style={foundOf(power) === power.exponent ? styles.found : styles.awaited}>
                  {writePower(power)}
                </Text>
              </Fragment>
            ))}
        </AppText>
      </View>
    </PictureCard>
  );
}

function Times({ radius, wide }: { radius: number; wide?: boolean }): ReactNode {
  return (
    <View style={[styles.times, { height: 2 * radius, width: radius * (wide ? 1.7 : 1.05) }]}>
      <Figure style={[styles.awaited, { fontSize: radius * 1.1 }]}>×</Figure>
    </View>
  );
}

interface GatheringProps extends Power {
  found: number;
  radius: number;
}

/** Its label gives the power's value, because children read 2³ as 6. */
const Gathering = memo(function Gathering({ found, radius, ...power }: GatheringProps) {
  const { prime, exponent } = power;
  const color = found === exponent ? palette.prime : palette.muted;
  return (
    <View>
      <View style={styles.row}>
        {countFrom(1, exponent).map((copy) => (
          <Fragment key={copy}>
            {copy > 1 && <Times radius={radius} />}
            <Disc value={prime} radius={radius} look={copy <= found ? 'prime' : 'awaited'} />
          </Fragment>
        ))}
      </View>
      {exponent > 1 && (
        <>
          <View style={[styles.brace, { borderColor: color }]} />
          <AppText testID="gathered" bold centered color={color} {...PICTURE_TEXT}>
            {writePower(power)} = {prime ** exponent}
          </AppText>
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  times: { alignItems: 'center', justifyContent: 'center' },
  brace: {
    height: space.sm,
    marginTop: -2,
    marginHorizontal: -3,
    borderWidth: 2,
    borderTopWidth: 0,
    borderBottomLeftRadius: corner.sm,
    borderBottomRightRadius: corner.sm,
  },
  found: { color: palette.prime },
  awaited: { color: palette.muted },
});
