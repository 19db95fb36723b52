import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/shared/controls/Buttons';
import { Screen } from '@/components/shared/layout/Screen';
import { AppText } from '@/components/shared/text/AppText';
import { MISHAP } from '@/services/text/faultText';
import { space } from '@/theme';

/** Stands in for a screen that could not be drawn. */
export function ErrorScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Screen>
      <View style={styles.middle}>
        <AppText heading={1} size="xl" centered>
          {MISHAP.title}
        </AppText>
        <AppText size="md" centered>
          {MISHAP.advice}
        </AppText>
        <Button testID="mishap-home" label="Home" onPress={() => resetErrorBoundary()} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center', gap: space.md },
});
