const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const HERMES_MESSAGE = 'Hermes does not implement this on every platform.';
const MISSING_INTL_MEMBERS = [
  'PluralRules',
  'RelativeTimeFormat',
  'DisplayNames',
  'ListFormat',
  'Segmenter',
  'Locale',
  'supportedValuesOf',
];
const MISSING_METHODS = [
  'toSorted',
  'formatRange',
  'formatToParts',
  'toHuman',
  'toRelative',
  'toRelativeCalendar',
];

/** Forbids `files` to import development code, or any of the `src/` directories in `layers`. */
function forbidImports(files, layers, extraPatterns = []) {
  const patterns = [
    { regex: '^(\\.\\./)+(dev|test|e2e|server)/', message: 'Product code imports no development code.' },
    ...layers.map((layer) => ({
      regex: `^(@/|(\\.\\./)+)${layer}/`,
      allowTypeImports: layer === 'api' || layer === 'services',
      message: `This layer must not depend on src/${layer}; see docs/architecture.md.`,
    })),
    ...extraPatterns,
  ];
  return { files, ignores: ['**/*.test.*'], rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig([
  globalIgnores(['server/', '**/dist/', '**/.expo/', 'src/api/schema.d.ts', 'test-results/']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // tsc and the bundler already resolve every import.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['*.ts', '{src,dev,scripts,bench}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: globals.node } },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Pass a stand-in from dev/ instead.' }],
      'no-restricted-properties': [
        'error',
        ...MISSING_INTL_MEMBERS.map((property) => ({ object: 'Intl', property, message: HERMES_MESSAGE })),
        ...MISSING_METHODS.map((property) => ({ property, message: HERMES_MESSAGE })),
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Array', property: 'fromAsync', message: HERMES_MESSAGE },
        { object: 'crypto', property: 'randomUUID', message: HERMES_MESSAGE },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression > Literal[value='web']",
          message: 'Pass a stand-in from dev/ instead.',
        },
        { selector: 'Property[key.name=/^(signDisplay|notation)$/]', message: HERMES_MESSAGE },
        {
          selector: "JSXAttribute[name.name='aria-live']",
          message: 'iOS has no live regions. Call useAnnouncement instead.',
        },
        {
          selector: "JSXAttribute[name.name='role'][value.value='slider']",
          message: 'iOS ignores this role. Use accessibilityRole="adjustable" instead.',
        },
      ],
    },
  },
  forbidImports(['src/**'], []),
  forbidImports(['src/state/**'], ['screens', 'components', 'navigation']),
  forbidImports(['src/components/**'], ['screens', 'state', 'api']),
  forbidImports(['src/{api,theme}/**'], ['screens', 'state', 'components', 'navigation']),
  forbidImports(
    ['src/domain/**'],
    ['screens', 'state', 'components', 'navigation', 'theme', 'i18n', 'api', 'services'],
    [{ regex: '^@?(react|expo)', message: 'src/domain imports only types and pure libraries.' }],
  ),
]);
