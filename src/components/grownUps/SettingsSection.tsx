import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Segments } from '@/components/shared/controls/Segments';
import { AppText } from '@/components/shared/text/AppText';
import type { Settings } from '@/services/records/settings';
import { palette } from '@/theme';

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
          style={styles.track}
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

const styles = StyleSheet.create({ track: { backgroundColor: palette.background } });
