const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');

/** A feature imports only features on later rows, which rules out cycles between features. */
const FEATURE_LAYERS = [
  ['navigation'],
  ['settings', 'auth', 'onboarding', 'recorder', 'review', 'queue'],
  ['feed', 'schedule', 'account', 'brand-check'],
  ['posts', 'reminder'],
  ['export', 'channels'],
  ['subscription'],
  ['captions'],
  ['takes'],
  ['editing', 'profile', 'crash-reports'],
  ['session'],
];

const featureZones = FEATURE_LAYERS.flatMap((layer, index) =>
  layer.map((feature) => ({
    target: `./src/features/${feature}`,
    from: FEATURE_LAYERS.slice(0, index + 1)
      .flat()
      .filter((other) => other !== feature)
      .map((other) => `./src/features/${other}`),
    message: 'See FEATURE_LAYERS in eslint.config.js.',
  })),
).filter((zone) => zone.from.length > 0);

const directoryZones = [
  { target: ['./src', './index.tsx', './modules'], from: ['./dev', './test', './e2e'] },
  { target: './src/!(native)/**/*', from: './src/native' },
  { target: './src/!(app)/**/*', from: './src/app' },
  { target: './src/!(app|features)/**/*', from: './src/features' },
  {
    target: ['./src/theme', './src/i18n', './src/utils'],
    from: ['./src/components', './src/api', './src/services'],
  },
];

module.exports = defineConfig([
  { ignores: ['server/', 'dist/', '**/.expo/', 'src/api/generated/', 'expo-env.d.ts'] },
  expoConfig,
  prettierConfig,
  {
    rules: {
      // tsc checks these, and the rules parse every imported package.
      'import/export': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': ['error', { zones: [...directoryZones, ...featureZones] }],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@{,dev,test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/*.{test,spec}.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import from lucide-react-native/icons/<name>; the barrel bundles every icon.',
        },
      ],
    },
  },
  { files: ['**/*.test.{ts,tsx}'], rules: { 'import/no-restricted-paths': 'off' } },
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
