import { type ReactNode, useState } from 'react';

import { ClearSection } from '@/components/grownUps/ClearSection';
import { Gate } from '@/components/grownUps/Gate';
import { PairList } from '@/components/grownUps/PairList';
import { PrivacySection } from '@/components/grownUps/PrivacySection';
import { SettingsSection } from '@/components/grownUps/SettingsSection';
import { AboveKeyboard } from '@/components/shared/layout/AboveKeyboard';
import { Screen } from '@/components/shared/layout/Screen';
import { Scroller } from '@/components/shared/layout/Scroller';
import { useInForeground } from '@/hooks/shared/useInForeground';
import { useStore } from '@/store';

export function GrownUpsScreen(): ReactNode {
  // Held here and nowhere else, so that leaving the screen locks it.
  const [unlocked, setUnlocked] = useState(false);
  const inForeground = useInForeground();
  if (unlocked && !inForeground) setUnlocked(false);
  const {
    pairs,
    settings,
    attempts,
    savePair,
    deletePair,
    restorePair,
    changeSettings,
    clearAttempts,
  } = useStore();

  return (
    <AboveKeyboard>
      <Screen title="Grown-ups">
        {unlocked ? (
          <PairList pairs={pairs} onSave={savePair} onDelete={deletePair} onRestore={restorePair}>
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
    </AboveKeyboard>
  );
}
