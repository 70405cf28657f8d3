const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

/** Each layer may import only from the layers after it. */
const layers = [
  ['app'],
  ['src/components'],
  ['src/hooks'],
  ['src/services'],
  ['src/store'],
  ['src/db', 'src/api', 'src/device'],
  ['src/domain'],
];

const zones = [
  ...layers.slice(1).map((target, i) => ({ target, from: layers.slice(0, i + 1).flat() })),
  { target: ['app', 'src', 'server/src', 'index.ts'], from: ['dev', 'test', 'bench'] },
  { target: ['app', 'src', 'index.ts'], from: 'server' },
  { target: 'server/src', from: 'src', except: ['./api/contract.ts', './domain'] },
  { target: 'src/domain', from: ['src/i18n', 'src/theme'] },
  {
    target: layers.flat().filter((folder) => folder !== 'src/device'),
    from: 'src/device/expo',
    message: 'Only entry points import adapters.',
  },
];

const absentFromHermes = 'Hermes, the engine on phones, does not have this.';
const browserOnlyGlobals = [
  'window',
  'document',
  'navigator',
  'location',
  'localStorage',
  'crypto',
];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', '**/.data', '**/.cache', 'ios', 'android', 'test-results'] },
  expo,
  {
    rules: {
      // The compiler checks these, and much faster.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      'max-params': ['error', 4],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['app/**', 'src/**', 'server/src/**', 'index.ts'],
    ignores: ['**/__tests__/**'],
    rules: { 'import/no-restricted-paths': ['error', { zones }] },
  },
  {
    files: ['app/**', 'src/**'],
    ignores: ['**/__tests__/**'],
    rules: {
      'no-restricted-globals': ['error', ...browserOnlyGlobals, 'Buffer', '__DEV__'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: absentFromHermes },
        { object: 'Object', property: 'groupBy', message: absentFromHermes },
        { object: 'Map', property: 'groupBy', message: absentFromHermes },
        ...['Segmenter', 'PluralRules', 'ListFormat', 'RelativeTimeFormat', 'Locale'].map(
          (property) => ({ object: 'Intl', property, message: absentFromHermes }),
        ),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: absentFromHermes },
        {
          selector: 'MemberExpression[property.name="localeCompare"]',
          message: 'Hermes builds a collator on every call. Compare sort keys.',
        },
      ],
    },
  },
  {
    files: ['src/domain/**', 'src/db/**', 'src/store/**', 'src/services/**', 'src/api/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(react|@?expo|@react-native)' }] },
      ],
    },
  },
]);
