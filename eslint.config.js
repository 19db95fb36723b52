const expo = require('eslint-config-expo/flat');
const importSort = require('eslint-plugin-simple-import-sort');

const layer = (name) => `./src/${name}`;

/** What each layer may not import. Imports run from navigation down to the services. */
const FORBIDDEN = {
  screens: ['navigation'],
  components: ['navigation', 'screens', 'store'],
  hooks: ['navigation', 'screens', 'components'],
  'hooks/shared': ['hooks/screens'],
  store: ['navigation', 'screens', 'components', 'hooks', 'theme'],
  services: ['navigation', 'screens', 'components', 'hooks', 'store', 'theme'],
  theme: ['navigation', 'screens', 'components', 'hooks', 'store', 'services'],
};

const zones = Object.entries(FORBIDDEN).flatMap(([importer, banned]) =>
  banned.map((name) => ({
    target: layer(importer),
    from: layer(name),
    except: name === 'navigation' && importer !== 'services' ? ['./routes.ts'] : [],
  }))
);

const DEVICE_PACKAGES = ['@react-native-async-storage/async-storage', 'expo-av', 'expo-crypto'];

/** The index of each of these pulls the whole library into the bundle. */
const HEAVY_INDEXES = ['lucide-react-native', 'date-fns', 'zod', '@expo-google-fonts/lexend'];

const restrict = (names, patterns = []) => ({
  '@typescript-eslint/no-restricted-imports': [
    'error',
    { paths: names.map((name) => ({ name, allowTypeImports: true })), patterns },
  ],
});

module.exports = [
  { ignores: ['**/dist', '.cache', '**/.expo', 'android', 'ios', 'test-results'] },
  ...expo,
  {
    plugins: { 'simple-import-sort': importSort },
    settings: { 'import/resolver': { typescript: true } },
    rules: { 'simple-import-sort/imports': 'error' },
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    ignores: ['src/__tests__/**'],
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      // This rule skips imports of types, so `npm run lint` also runs madge, which follows them.
      'import/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      ...restrict([...HEAVY_INDEXES, ...DEVICE_PACKAGES]),
    },
  },
  {
    files: ['src/services/**/*.ts'],
    rules: restrict(HEAVY_INDEXES, ['react', 'react-*', '@react-*/*', 'expo*']),
  },
  { files: ['src/services/device/*.ts'], rules: restrict(HEAVY_INDEXES) },
  {
    // These load code on first use, or stand in for a module.
    files: ['src/navigation/*', 'src/__tests__/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['src/__tests__/**'], languageOptions: { globals: { jest: 'readonly' } } },
  {
    files: ['*.js', 'plugins/*.js', 'scripts/*.mjs', 'e2e/**'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } },
    // Playwright's fixtures call a function named `use`.
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
];
