import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';

import type { Settings } from '@/services/records/settings';

import { AppText } from '../AppText';
import { Segments } from '../Segments';
import { Section, SectionRow } from './Section';

interface SettingsSectionProps {
  settings: Settings;
  onChange: (changes: Partial<Settings>) => void;
}

export function SettingsSection({ settings, onChange }: SettingsSectionProps): ReactNode {
  function choice<Name extends keyof Settings>(
    name: Name,
    title: string,
    options: [value: Settings[Name], label: string][]
  ): ReactNode {
    return (
      <>
        <AppText size="md">{title}</AppText>
        <Segments
          role="radio"
          onCard
          label={title}
          segments={options.map(([value, label]) => ({ value, label, testID: `${name}-${value}` }))}
          value={settings[name]}
          onChange={(value) => onChange({ [name]: value })}
        />
      </>
    );
  }

  return (
    <Section icon={SlidersHorizontal} title="Settings">
      {choice('soundOn', 'Sound', [
        [true, 'On'],
        [false, 'Off'],
      ])}
      <SectionRow>
        {choice('animSpeed', 'Animation speed', [
          ['slow', 'Slow'],
          ['normal', 'Normal'],
        ])}
      </SectionRow>
      <SectionRow>
        {choice('holdMs', 'Hold time', [
          [1000, '1.0 s'],
          [1500, '1.5 s'],
        ])}
      </SectionRow>
    </Section>
  );
}
