import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { type Definition, DefinitionList } from '@/components/shared/text/DefinitionList';

import { Section } from './Section';

const POLICY: Definition[] = [
  [
    'Nothing leaves this device',
    'There are no ads, purchases, accounts, tracking or links. The app asks for no permissions and does not use the internet.',
  ],
  [
    'What is stored',
    'The settings, your saved pairs with their labels, and each attempt: its activity, date, length, numbers, mistakes and stars.',
  ],
  [
    'For how long',
    'Each activity keeps its newest 20 attempts, its best one and a count. Pairs and settings stay until you change them.',
  ],
  [
    'How to delete it',
    'Clear all progress deletes the attempts. Delete pairs one by one above. Removing the app deletes everything.',
  ],
  [
    'Whose progress it is',
    'Progress belongs to this device, not to one child. Children who share the device share one record.',
  ],
];

export function PrivacySection(): ReactNode {
  return (
    <Section icon={ShieldCheck} title="Privacy">
      <DefinitionList items={POLICY} />
    </Section>
  );
}
