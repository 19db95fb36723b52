jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);

jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes),
}));

// Jest lays nothing out, so every picture gets the same room. It is not a whole number of points.
jest.mock('@/components/shared/layout/measure', () => ({
  measure: (_view, onSize) => onSize({ width: 353.4, height: 411.3 }),
}));

jest.mock('../../../assets/sounds/chime.wav', () => 'chime');
jest.mock('../../../assets/sounds/buzz.wav', () => 'buzz');

jest.mock('expo-av', () => ({ Audio: { Sound: { createAsync: jest.fn() } } }));
