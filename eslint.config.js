const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescript = require('typescript-eslint');

// Each of the app's folders may import only from those after it.
const LAYERS = ['app', 'features', 'store', 'components', 'services', 'styles'];
const WORKSPACES = ['core', 'server', 'mobile'];
const TESTS = ['**/*.test.{ts,tsx}', '**/*.spec.ts', 'server/test/**'];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./mobile/${layer}`,
    from: LAYERS.slice(0, index + 1).map((above) => `./mobile/${above}`),
  })),
  ...WORKSPACES.map((workspace) => ({
    target: `./${workspace}`,
    from: ['server', 'mobile'].filter((other) => other !== workspace).map((other) => `./${other}`),
  })),
];

// What screens may use of the store. The rest are its objects, which they must not reach through.
const STORE_EXPORTS = ['hooks', 'actions', '*-actions', 'preferences', 'reminders', 'start', 'today'];

const NOT_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'crypto', property: 'randomUUID' },
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat'].map((property) => ({ object: 'Intl', property })),
].map((use) => ({ ...use, message: 'Hermes, the engine on phones, lacks it.' }));

const SLOW_ON_HERMES = ['toLocaleString', 'localeCompare'].map((property) => ({
  property,
  message: 'It builds a formatter on every call. Keep one instead.',
}));

module.exports = defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'mobile/ios', 'mobile/android', 'test-results']),
  expo,
  {
    settings: { 'import/resolver': { typescript: { project: 'mobile/tsconfig.json' } } },
    rules: {
      'no-console': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      // The type checker knows these better, and they are slow.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescript.configs.recommended.map((config) => config.rules)),
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      '@typescript-eslint/array-type': ['error', { default: 'array' }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['core/src/**', ...LAYERS.map((layer) => `mobile/${layer}/**`)],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        ...NOT_IN_HERMES,
        ...SLOW_ON_HERMES,
        { object: 'Alert', property: 'alert', message: 'It does nothing on the web. Use confirm().' },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Property[key.name=/^(notation|signDisplay)$/]', message: 'Hermes on iOS lacks it.' },
        {
          selector: 'ImportExpression[source.value=/store|ledger/]',
          message: 'Import it at the top, where layers are checked.',
        },
      ],
    },
  },
  {
    files: ['mobile/app/**', 'mobile/features/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['**/store/*', ...STORE_EXPORTS.map((name) => `!**/store/${name}`)],
              allowTypeImports: true,
              message: 'Screens use the store through its hooks and actions.',
            },
          ],
        },
      ],
    },
  },
  {
    ignores: ['core/src/ledger/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { group: ['**/ledger/buckets'], message: 'Buckets are private to the ledger. Use its tables.' },
          ],
        },
      ],
    },
  },
  // Outside the app there is no React, and no bundler that rewrites process.env.
  {
    ignores: ['mobile/**'],
    rules: {
      'react-hooks/rules-of-hooks': 'off',
      'expo/no-env-var-destructuring': 'off',
      'expo/no-dynamic-env-var': 'off',
    },
  },
);
