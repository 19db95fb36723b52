import ChartColumn from 'lucide-react-native/icons/chart-column';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActivityTiles } from '@/components/home/ActivityTiles';
import { Brand } from '@/components/home/Brand';
import { LoadNotice } from '@/components/home/LoadNotice';
import { PrivacyNotice } from '@/components/home/PrivacyNotice';
import { IconButton, Tappable } from '@/components/shared/controls/Buttons';
import { Screen } from '@/components/shared/layout/Screen';
import { Scroller } from '@/components/shared/layout/Scroller';
import { AppText } from '@/components/shared/text/AppText';
import { useAppNavigation } from '@/hooks/shared/useAppNavigation';
import { useStore } from '@/store';
import { palette, space } from '@/theme';

export function HomeScreen(): ReactNode {
  const { open } = useAppNavigation();
  const loadFailed = useStore((state) => state.loadFailed);
  const dismissLoadFailure = useStore((state) => state.dismissLoadFailure);
  const [showPrivacy, setShowPrivacy] = useState(false);

  return (
    <Screen spread>
      <Brand />
      <Scroller>
        {loadFailed && <LoadNotice onDismiss={dismissLoadFailure} />}
        <ActivityTiles onOpen={open} />
        <View style={styles.smallButtons}>
          <IconButton
            testID="home-progress"
            icon={ChartColumn}
            label="Progress"
            onPress={() => open('Progress')}
            style={styles.smallButton}
          />
          <IconButton
            testID="home-grownUps"
            icon={Users}
            label="Grown-ups"
            onPress={() => open('GrownUps')}
            style={styles.smallButton}
          />
          <Tappable
            testID="home-privacy"
            onPress={() => setShowPrivacy(true)}
            style={styles.smallButton}
          >
            <AppText size="xs" centered color={palette.muted} style={styles.privacy}>
              {'Your privacy:\nno ads, no internet'}
            </AppText>
          </Tappable>
        </View>
      </Scroller>
      {showPrivacy && <PrivacyNotice onClose={() => setShowPrivacy(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  smallButtons: { flexDirection: 'row', flexWrap: 'wrap', paddingTop: space.xs },
  smallButton: { flexGrow: 1, maxWidth: '100%' },
  privacy: { textDecorationLine: 'underline' },
});
