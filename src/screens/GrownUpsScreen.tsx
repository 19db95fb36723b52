import { type ReactNode, useRef, useState } from 'react';
import { KeyboardAvoidingView, type ScrollView, StyleSheet } from 'react-native';

import { ClearSection } from '@/components/grownUps/ClearSection';
import { Gate } from '@/components/grownUps/Gate';
import { PairsSection } from '@/components/grownUps/PairsSection';
import { PrivacySection } from '@/components/grownUps/PrivacySection';
import { SettingsSection } from '@/components/grownUps/SettingsSection';
import { ScreenFrame } from '@/components/ScreenFrame';
import { useInForeground } from '@/hooks/useInForeground';
import { useStore } from '@/store';

export function GrownUpsScreen(): ReactNode {
  // Held here and nowhere else, so that leaving the screen locks it.
  const [unlocked, setUnlocked] = useState(false);
  const inForeground = useInForeground();
  if (unlocked && !inForeground) setUnlocked(false);

  const store = useStore();
  const page = useRef<ScrollView>(null);
  // The form comes first on the page, so the top is where the keyboard cannot cover it.
  const showForm = (): void => page.current?.scrollTo({ y: 0, animated: false });

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <ScreenFrame title="Grown-ups" scrollRef={page}>
        {unlocked ? (
          <>
            <PairsSection
              pairs={store.pairs}
              onSave={store.savePair}
              onDelete={store.deletePair}
              onFormFocus={showForm}
            />
            <SettingsSection settings={store.settings} onChange={store.changeSettings} />
            <ClearSection hasProgress={store.attempts.length > 0} onClear={store.clearAttempts} />
            <PrivacySection />
          </>
        ) : (
          <Gate onOpen={() => setUnlocked(true)} />
        )}
      </ScreenFrame>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
