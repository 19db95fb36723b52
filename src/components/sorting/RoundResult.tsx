import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/components/shared/accessibility';
import { Button } from '@/components/shared/controls/Buttons';
import { Card } from '@/components/shared/layout/Card';
import { Stars } from '@/components/shared/shapes/Stars';
import { AppText } from '@/components/shared/text/AppText';
import type { Attempt } from '@/services/records/attempts';
import { PRAISE } from '@/services/text/gameText';
import { writeDuration } from '@/services/text/phrases';
import { space } from '@/theme';

interface RoundResultProps {
  attempt: Attempt;
  onPlayAgain: () => void;
  onHome: () => void;
}

export function RoundResult({ attempt, onPlayAgain, onHome }: RoundResultProps): ReactNode {
  const live = useAnnouncement(PRAISE[attempt.stars]);
  return (
    <View style={styles.result}>
      <AppText role="alert" {...live} bold centered mostGrowth={1} size="display">
        {PRAISE[attempt.stars]}
      </AppText>
      <Card style={[styles.row, styles.figures]}>
        <Stars testID="stars" count={attempt.stars} size={36} />
        <AppText testID="time" size="md" bold mostGrowth={1}>
          Time: {writeDuration(attempt.durationSec)}
        </AppText>
      </Card>
      <View style={styles.row}>
        <Button
          testID="go-home"
          label="Home"
          look="quiet"
          compact
          onPress={onHome}
          style={styles.button}
        />
        <Button
          testID="play-again"
          nextToDo
          label="Play again"
          compact
          onPress={onPlayAgain}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  result: { flex: 1, justifyContent: 'center', gap: space.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  figures: { alignItems: 'center', justifyContent: 'space-around', padding: space.sm },
  button: { flexGrow: 1 },
});
