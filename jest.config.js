const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  // The tests run what React Compiler makes of the source, as the app does.
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true } },
    ],
  },
  testMatch: ['<rootDir>/src/__tests__/**/*.test.ts?(x)'],
  testPathIgnorePatterns: ['/release/'],
  modulePathIgnorePatterns: ['<rootDir>/.cache'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/src/__tests__/support/mocks.ts',
  ],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    phone('ios'),
    phone('android'),
    { displayName: 'release', testMatch: ['<rootDir>/src/__tests__/release/*.test.ts'] },
  ],
};
