import { type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import { ClearSection } from '@/components/grownUps/ClearSection';
import { Gate } from '@/components/grownUps/Gate';
import { PairList } from '@/components/grownUps/PairList';
import { PrivacySection } from '@/components/grownUps/PrivacySection';
import { SettingsSection } from '@/components/grownUps/SettingsSection';
import { Screen } from '@/components/shared/layout/Screen';
import { Scroller } from '@/components/shared/layout/Scroller';
import { useInForeground } from '@/hooks/useInForeground';
import { useStore } from '@/store';

export function GrownUpsScreen(): ReactNode {
  // Held here and nowhere else, so that leaving the screen locks it.
  const [unlocked, setUnlocked] = useState(false);
  const inForeground = useInForeground();
  if (unlocked && !inForeground) setUnlocked(false);
  const { pairs, settings, attempts, savePair, deletePair, changeSettings, clearAttempts } =
    useStore();

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Screen title="Grown-ups">
        {unlocked ? (
          <PairList pairs={pairs} onSave={savePair} onDelete={deletePair}>
            <SettingsSection settings={settings} onChange={changeSettings} />
            <ClearSection hasProgress={attempts.length > 0} onClear={clearAttempts} />
            <PrivacySection />
          </PairList>
        ) : (
          <Scroller>
            <Gate onOpen={() => setUnlocked(true)} />
          </Scroller>
        )}
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
