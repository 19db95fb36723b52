import ChartColumn from 'lucide-react-native/icons/chart-column';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton, Tappable } from '@/components/Buttons';
import { ActivityTiles } from '@/components/home/ActivityTiles';
import { Brand } from '@/components/home/Brand';
import { LoadNotice } from '@/components/home/LoadNotice';
import { PrivacyNotice } from '@/components/home/PrivacyNotice';
import { Page } from '@/components/ScreenFrame';
import { useMoves } from '@/hooks/useMoves';
import { useStore } from '@/store';
import { palette, space } from '@/theme';

export function HomeScreen(): ReactNode {
  const { open } = useMoves();
  const loadTrouble = useStore((state) => state.loadTrouble);
  const dismissLoadTrouble = useStore((state) => state.dismissLoadTrouble);
  const [showPrivacy, setShowPrivacy] = useState(false);

  return (
    <Page top={<Brand />}>
      {loadTrouble && <LoadNotice onDismiss={dismissLoadTrouble} />}
      <ActivityTiles onOpen={open} />
      <View>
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
        </View>
        <Tappable testID="home-privacy" onPress={() => setShowPrivacy(true)}>
          <AppText size="xs" centered color={palette.muted} style={styles.privacy}>
            Your privacy: no ads, no internet
          </AppText>
        </Tappable>
      </View>
      {showPrivacy && <PrivacyNotice onClose={() => setShowPrivacy(false)} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  smallButtons: { flexDirection: 'row', gap: space.md, paddingTop: space.sm },
  smallButton: { flex: 1 },
  privacy: { textDecorationLine: 'underline' },
});
