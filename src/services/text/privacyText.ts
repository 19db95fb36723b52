import type { Definition } from './phrases';

/** For the child, on Home. */
export const PROMISES: Definition[] = [
  ['Just math', 'No ads, no purchases, no accounts, no internet and no links.'],
  ['What is saved', 'Your stars, times and mistakes, the numbers you used, and the settings.'],
  ['Where it stays', 'It stays on this device. We never see it, and never ask your name.'],
  ['Who can clear it', 'A grown-up can clear your progress in Grown-ups.'],
];

/** For a grown-up. */
export const POLICY: Definition[] = [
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
