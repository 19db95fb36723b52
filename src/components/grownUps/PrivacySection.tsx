import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { DefinitionList } from '@/components/shared/text/DefinitionList';
import { POLICY } from '@/services/text/privacyText';

import { Section } from './Section';

export function PrivacySection(): ReactNode {
  return (
    <Section icon={ShieldCheck} title="Privacy">
      <DefinitionList items={POLICY} />
    </Section>
  );
}
