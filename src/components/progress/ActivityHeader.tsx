import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardTop } from '@/components/shared/layout/Card';
import { Stars } from '@/components/shared/shapes/Stars';
import { AppText } from '@/components/shared/text/AppText';
import type { Activity, ActivitySummary } from '@/services/records/attempts';
import { writeCount } from '@/services/text/phrases';
import { ACTIVITY_TITLES } from '@/services/text/titles';
import { space } from '@/theme';

type ActivityHeaderProps = Omit<ActivitySummary, 'recent'> & { activity: Activity };

export function ActivityHeader({ activity, count, bestStars }: ActivityHeaderProps): ReactNode {
  return (
    <CardTop>
      <AppText heading={2} size="lg">
        {ACTIVITY_TITLES[activity]}
      </AppText>
      <View style={styles.line}>
        <AppText testID={`count-${activity}`} size="md" style={styles.count}>
          {writeCount(count, 'attempt')}
        </AppText>
        {count > 0 && (
          <>
            <AppText size="md">Best</AppText>
            <Stars testID={`best-${activity}`} count={bestStars} size={24} />
          </>
        )}
      </View>
    </CardTop>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  count: { flexGrow: 1 },
});
