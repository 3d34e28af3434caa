const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const simpleImportSort = require('eslint-plugin-simple-import-sort');
const unusedImports = require('eslint-plugin-unused-imports');

const toFeaturePaths = (...names) =>
  names.map((name) => `src/features/${name}`);

/** A directory imports only from the layers after its own. */
const LAYERS = [
  ['src/app'],
  ['src/bootstrap'],
  toFeaturePaths(
    'home',
    'line-detail',
    'active-walk',
    'planner',
    'history',
    'stamps',
    'settings',
    'tutorial',
    'recovery'
  ),
  toFeaturePaths('backup'),
  toFeaturePaths('stations'),
  toFeaturePaths('sharing'),
  toFeaturePaths('corrections'),
  toFeaturePaths('reminders', 'weekly-goal'),
  toFeaturePaths('attachments'),
  toFeaturePaths('challenges'),
  toFeaturePaths('billing'),
  toFeaturePaths('stored-settings'),
  toFeaturePaths('rail'),
  ['src/core'],
];

const layerZones = LAYERS.flatMap((layer, layerIndex) =>
  layer.map((target) => ({
    target,
    from: ['dev', ...LAYERS.slice(0, layerIndex + 1).flat()].filter(
      (directory) => directory !== target
    ),
  }))
);

const featureZones = [
  {
    target: 'src/features/*/domain/**',
    from: ['src/features/*/data/**', 'src/features/*/presentation/**'],
  },
  { target: 'src/features/*/data/**', from: 'src/features/*/presentation/**' },
  { target: 'src/features/*/presentation/**', from: 'src/features/*/data/**' },
];

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**', 'e2e/**'];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'test-results']),
  expoConfig,
  prettierConfig,
  {
    plugins: {
      'simple-import-sort': simpleImportSort,
      'unused-imports': unusedImports,
    },
    rules: {
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'simple-import-sort/imports': 'error',
      'simple-import-sort/exports': 'error',
      'unused-imports/no-unused-imports': 'error',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-assertions': [
        'error',
        { assertionStyle: 'never' },
      ],
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...featureZones] },
      ],
      'no-restricted-imports': [
        'error',
        ...['date-fns', 'date-fns/locale'].map((name) => ({
          name,
          message: 'Metro does not tree-shake. Import a subpath.',
        })),
      ],
    },
  },
  {
    files: ['src/features/*/domain/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(@?react|@?expo|zustand|@/core/storage)',
              message: 'domain/ must not import React, Expo or storage.',
            },
          ],
        },
      ],
    },
  },
]);
