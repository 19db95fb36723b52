import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CardRow } from '@/components/shared/layout/Card';
import { Stars } from '@/components/shared/shapes/Stars';
import { AppText } from '@/components/shared/text/AppText';
import type { Attempt } from '@/services/records/attempts';
import { isLesson } from '@/services/teaching/lessons';
import { writeCount, writeDuration, writeList } from '@/services/text/phrases';
import { palette } from '@/theme';

export function AttemptRow({ attempt }: { attempt: Attempt }): ReactNode {
  const { activity, startedAt, numbers, mistakes, durationSec, stars, completed } = attempt;
  const details = [
    numbers.length === 2 && writeList(numbers),
    // A lesson has no way to make one.
    !isLesson(activity) && writeCount(mistakes, 'mistake'),
    writeDuration(durationSec),
  ];
  return (
    <CardRow accessible testID="attempt-row">
      <AppText size="sm" color={palette.muted} style={styles.words}>
        {`${format(startedAt, 'd MMM yyyy, HH:mm')}\n${details.filter(Boolean).join(', ')}`}
      </AppText>
      {completed && !isLesson(activity) ? (
        <Stars count={stars} size={18} />
      ) : (
        <AppText size="sm" bold color={palette.muted}>
          {completed ? 'Watched' : 'Unfinished'}
        </AppText>
      )}
    </CardRow>
  );
}

const styles = StyleSheet.create({ words: { flexGrow: 1, maxWidth: '100%' } });
