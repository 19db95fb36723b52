import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { AppText } from './AppText';
import { Button } from './Buttons';
import { Page } from './ScreenFrame';

/** Stands in for a screen that could not be drawn. */
export function Mishap({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Page>
      <View style={styles.middle}>
        <AppText heading={1} size="xl" centered>
          Oops, this page got tangled
        </AppText>
        <AppText size="md" centered>
          It was nothing you did. Go Home and try again.
        </AppText>
        <Button testID="mishap-home" label="Home" onPress={() => resetErrorBoundary()} />
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center', gap: space.md },
});
