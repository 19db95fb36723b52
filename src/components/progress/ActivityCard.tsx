import { format } from 'date-fns/format';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ACTIVITY_TITLES } from '@/services/activities/titles';
import { writeCount, writeDuration, writeList } from '@/services/numbers/notation';
import type { Activity, ActivitySummary, Attempt } from '@/services/records/attempts';
import { palette, space } from '@/theme';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { Stars } from '../Stars';

interface ActivityCardProps {
  activity: Activity;
  summary: ActivitySummary;
  /** How many of its recent attempts to draw so far. */
  rows: number;
}

export const ActivityCard = memo(function ActivityCard(props: ActivityCardProps) {
  const { activity, summary, rows } = props;
  const { count, bestStars, recent } = summary;
  return (
    <Card style={styles.card}>
      <AppText heading={2} size="lg">
        {ACTIVITY_TITLES[activity]}
      </AppText>
      <View style={styles.line}>
        <AppText testID={`count-${activity}`} size="md" style={styles.words}>
          {writeCount(count, 'attempt')}
        </AppText>
        <AppText size="md">Best</AppText>
        <Stars testID={`best-${activity}`} count={bestStars} size={24} />
      </View>
      {recent.slice(0, rows).map((attempt) => (
        <AttemptRow key={attempt.id} attempt={attempt} />
      ))}
    </Card>
  );
});

const AttemptRow = memo(function AttemptRow({ attempt }: { attempt: Attempt }) {
  const { startedAt, numbers, mistakes, durationSec, stars, completed } = attempt;
  const details = [
    numbers.length === 2 && writeList(numbers),
    writeCount(mistakes, 'mistake'),
    writeDuration(durationSec),
  ];
  return (
    <View accessible testID="attempt-row" style={[styles.line, styles.attempt]}>
      <AppText size="sm" color={palette.muted} style={styles.words}>
        {`${format(startedAt, 'd MMM yyyy, HH:mm')}\n${details.filter(Boolean).join(', ')}`}
      </AppText>
      {completed ? (
        <Stars count={stars} size={18} />
      ) : (
        <AppText size="sm" bold color={palette.muted}>
          Unfinished
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { gap: space.sm, marginBottom: space.sm },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  words: { flexGrow: 1, maxWidth: '100%' },
  attempt: { paddingTop: space.sm, borderTopWidth: 1, borderTopColor: palette.tint },
});
