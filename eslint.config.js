const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['**/__tests__/**', 'test/**', 'e2e/**', 'bench/**'];

/** Each layer may import only from the layers after it. */
const LAYERS = [
  ['navigators'],
  ['screens'],
  ['components', 'hooks'],
  ['services'],
  ['api', 'database', 'formats'],
  ['platform'],
];
const FIRST_LAYER_WITHOUT_REACT = 3;

const APP_IMPORT_RESTRICTIONS = [
  { regex: '^(@|[./]+/)(dev|test)/', message: 'The app must not import stand-ins.' },
  { regex: '^node:', message: 'Hermes has no Node built-ins.' },
];

function createLayerConfig(directories, layerIndex) {
  const patterns = [
    ...APP_IMPORT_RESTRICTIONS,
    { regex: '^(@|(\\.\\./)+)native/', message: 'Only index.ts imports the native adapters.' },
    ...LAYERS.slice(0, layerIndex)
      .flat()
      .map(name => ({
        regex: `^@${name}/`,
        message: `${directories.join(', ')} must not depend on ${name}.`,
        // Screens name their route types, and the RPC interfaces name the publication's types.
        allowTypeImports: name === 'navigators' || name === 'formats',
      })),
  ];
  if (layerIndex >= FIRST_LAYER_WITHOUT_REACT) {
    patterns.push({
      regex: '^(react|expo)($|-)',
      message: 'This layer runs without React and native libraries.',
      allowTypeImports: true,
    });
  }
  return {
    files: directories.map(name => `src/${name}/**/*.{ts,tsx}`),
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

const MISSING_ON_HERMES = 'Hermes does not have this API.';

module.exports = defineConfig([
  globalIgnores([
    '.cache',
    '.expo',
    '.preview-data',
    'android',
    'generated',
    'ios',
    'test-results',
  ]),
  expoConfig,
  {
    rules: {
      curly: 'error',
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // TypeScript checks what these do, and they parse every imported package.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['App.tsx', 'index.ts', '{src,strings}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      '@typescript-eslint/no-restricted-imports': ['error', { patterns: APP_IMPORT_RESTRICTIONS }],
      'no-restricted-globals': [
        'error',
        ...['Buffer', 'crypto', 'document', 'DOMParser', 'WebAssembly', 'window'].map(name => ({
          name,
          message: MISSING_ON_HERMES,
        })),
        ...['fetch', 'WebSocket', 'XMLHttpRequest'].map(name => ({
          name,
          message: 'Network access goes through a platform adapter.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: MISSING_ON_HERMES },
        { property: 'throwIfAborted', message: MISSING_ON_HERMES },
        { object: 'Array', property: 'fromAsync', message: MISSING_ON_HERMES },
        { object: 'Map', property: 'groupBy', message: MISSING_ON_HERMES },
        { object: 'Object', property: 'groupBy', message: MISSING_ON_HERMES },
        {
          object: 'Intl',
          allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
          message: MISSING_ON_HERMES,
        },
      ],
    },
  },
  ...LAYERS.map(createLayerConfig),
]);
