import type { ReactNode } from 'react';
import { SectionList } from 'react-native';

import { ActivityHeader } from '@/components/progress/ActivityHeader';
import { AttemptRow } from '@/components/progress/AttemptRow';
import { Card, CardBottom } from '@/components/shared/layout/Card';
import { Screen } from '@/components/shared/layout/Screen';
import { AppText } from '@/components/shared/text/AppText';
import { ACTIVITY_IDS, summarize } from '@/services/records/attempts';
import { PROGRESS_TEXT } from '@/services/text/grownUpsText';
import { useStore } from '@/store';

export function ProgressScreen(): ReactNode {
  const attempts = useStore((state) => state.attempts);
  const sections = ACTIVITY_IDS.map((activity) => {
    const { recent, ...summary } = summarize(attempts, activity);
    return { key: activity, activity, data: recent, ...summary };
  });

  return (
    <Screen title="Progress">
      {attempts.length === 0 ? (
        <Card>
          <AppText testID="progress-empty" size="md" centered>
            {PROGRESS_TEXT.empty}
          </AppText>
        </Card>
      ) : (
        <SectionList
          // It has no control of its own, so this lets a keyboard scroll it.
          tabIndex={0}
          sections={sections}
          initialNumToRender={14}
          stickySectionHeadersEnabled={false}
          renderSectionHeader={({ section }) => (
            <ActivityHeader
              activity={section.activity}
              count={section.count}
              bestStars={section.bestStars}
            />
          )}
          renderItem={({ item }) => <AttemptRow attempt={item} />}
          renderSectionFooter={() => <CardBottom />}
        />
      )}
    </Screen>
  );
}
