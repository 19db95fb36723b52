import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useViewport } from '@/hooks/useViewport';
import { writeDuration } from '@/services/numbers/notation';
import type { Attempt } from '@/services/records/attempts';
import { space } from '@/theme';

import { AppText } from '../AppText';
import { Button } from '../Buttons';
import { Card } from '../Card';
import { useSpokenOnIos } from '../Message';
import { Stars } from '../Stars';

const PRAISE: Record<number, string> = {
  3: 'Careful thinking!',
  2: 'Good work!',
  1: 'You kept going!',
};

interface RoundResultProps {
  attempt: Attempt;
  onPlayAgain: () => void;
  onHome: () => void;
}

export function RoundResult({ attempt, onPlayAgain, onHome }: RoundResultProps): ReactNode {
  const { roomy } = useViewport();
  useSpokenOnIos(PRAISE[attempt.stars]);
  return (
    <View style={styles.result}>
      <AppText role="alert" bold centered size={roomy ? 'xxl' : 'xl'}>
        {PRAISE[attempt.stars]}
      </AppText>
      <Card style={[styles.row, styles.figures]}>
        <Stars testID="stars" count={attempt.stars} size={36} />
        <AppText testID="time" size="md" bold>
          Time: {writeDuration(attempt.durationSec)}
        </AppText>
      </Card>
      <View style={styles.row}>
        <Button testID="go-home" label="Home" look="quiet" onPress={onHome} style={styles.button} />
        <Button
          testID="play-again"
          label="Play again"
          onPress={onPlayAgain}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  result: { gap: space.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  figures: { alignItems: 'center', justifyContent: 'space-around' },
  button: { flexGrow: 1 },
});
