const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** The layers of src/, top first. A layer imports only from itself and the layers below it. */
const LAYERS = [
  ['app/**'],
  ['components/!(ui)/**'],
  ['hooks/**'],
  ['providers/**'],
  ['components/ui/**'],
  ['stores/**'],
  ['services/**'],
  ['rendering/**'],
  ['reports/**'],
  ['database/**', 'device/**'],
  ['interfaces/**'],
  ['helpers/**'],
  ['i18n/**', 'tokens/**'],
  ['domain/**'],
].map((patterns) => patterns.map((pattern) => `./src/${pattern}`));

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((target, index) => ({
    target,
    from: LAYERS.slice(0, index + 1).flat(),
    message: 'Imports point down the LAYERS list in eslint.config.js.',
  })),
  {
    target: ['./src/!(database|device)/**', './src/*.{ts,tsx}'],
    from: ['./src/database/**', './src/device/**'],
    message: 'Only the entry points import database/ and device/. Use AppDependencies.',
  },
  {
    target: './src',
    from: ['./dev', './test', './e2e', './bench', './scripts'],
    message: 'The release bundle must not contain development code.',
  },
];

const TEXT_PROPERTY = '/(label|hint|title|message|description|placeholder)$/i';
const TEXT_POSITIONS = [
  ':matches(JSXElement, JSXFragment) > JSXExpressionContainer',
  `JSXAttribute[name.name=${TEXT_PROPERTY}]`,
  `JSXAttribute[name.name=${TEXT_PROPERTY}] > JSXExpressionContainer`,
];
const UNTRANSLATED_TEXT_SELECTORS = [
  'JSXText[value=/[a-z]/i]',
  `Property[key.name=${TEXT_PROPERTY}] > Literal[value=/^[A-Z]/]`,
  ...TEXT_POSITIONS.flatMap((position) => [
    `${position} > Literal[value=/[a-z]/i]`,
    `${position} > :matches(ConditionalExpression, LogicalExpression) > Literal[value=/[a-z]/i]`,
    `${position} > TemplateLiteral > TemplateElement[value.cooked=/[a-z]/i]`,
  ]),
];

const restrictGlobals = (names, message) => names.map((name) => ({ name, message }));
const MISSING_ON_HERMES = 'Hermes does not implement it.';

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'android', 'ios', 'build', 'test-results', '**/*-env.d.ts'] },
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: true },
      'import/ignore': ['node_modules'],
      'import/internal-regex': '^@/',
    },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-nested-ternary': 'error',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['{src,dev,scripts,bench}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      // Log output can contain patient data and is readable outside the app.
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...restrictGlobals(
          ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'],
          'The app makes no network request.',
        ),
        ...restrictGlobals(
          ['window', 'document', 'navigator', 'localStorage', 'Worker'],
          'Browser APIs belong in dev/.',
        ),
        ...restrictGlobals(['WebAssembly', 'SharedArrayBuffer', 'crypto'], MISSING_ON_HERMES),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'formatToParts', message: MISSING_ON_HERMES },
        {
          object: 'Intl',
          allowProperties: ['NumberFormat', 'DateTimeFormat', 'Collator'],
          message: MISSING_ON_HERMES,
        },
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            { name: 'expo/fetch', message: 'The app makes no network request.' },
            { name: 'expo-linking', message: 'It is installed only as a peer of expo-router.' },
            {
              name: 'react-native',
              importNames: ['Alert', 'Modal'],
              message: 'Use Sheet or useDialogs.',
            },
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import lucide-react-native/icons/<name>; the index bundles every icon.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/{app,components,hooks,providers,helpers,reports}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...UNTRANSLATED_TEXT_SELECTORS.map((selector) => ({
          selector,
          message: 'Text that users see comes from src/i18n/resources.',
        })),
        {
          selector: 'JSXExpressionContainer > Literal[value=" "]',
          message: 'React Native cannot render text, even a space, outside a text component.',
        },
      ],
    },
  },
]);
