const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', '{src,watch}/testing/**', 'server/test/**', 'e2e/**'];

/** A layer may import only the layers after it. */
const APP_LAYERS = [
  ['screens', 'navigation'],
  ['components', 'hooks'],
  ['store'],
  ['sync'],
  ['db', 'api'],
  ['services'],
];

const layerZones = APP_LAYERS.slice(1).map((directories, index) => ({
  target: directories.map((directory) => `./src/${directory}`),
  from: APP_LAYERS.slice(0, index + 1)
    .flat()
    .map((directory) => `./src/${directory}`),
  message: 'Imports run one way: screens, components, store, sync, db and api, services.',
}));

const devZone = {
  target: ['./index.ts', './src', './domain', './server/src', './watch/index.ts', './watch/src'],
  from: ['./dev', './server/dev', './watch/dev'],
  message: 'Production code must not import from a dev directory.',
};

const HERMES_MESSAGE = 'Hermes does not implement this API.';

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/ios/', '**/android/', 'src/api/generated/', 'e2e/.output/']),
  expoConfig,
  {
    rules: {
      // TypeScript reports these, without parsing every dependency again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { projectService: true, tsconfigRootDir: __dirname },
    },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: [...layerZones, devZone] }],
    },
  },
  {
    files: ['{src,domain,watch/src}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['crypto', 'Temporal', 'Iterator', '__DEV__'].map((name) => ({
          name,
          message: 'Pass this in as a service.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        ...['RelativeTimeFormat', 'ListFormat', 'PluralRules', 'Segmenter', 'Locale', 'DisplayNames'].map(
          (property) => ({ object: 'Intl', property, message: HERMES_MESSAGE }),
        ),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'CallExpression[callee.property.name=/^(map|filter|find|some|every|reduce|flatMap|forEach|take|drop|toArray)$/][callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.callee.object.name!="Object"]',
          message: 'Hermes does not implement iterator helpers.',
        },
        {
          selector: 'BinaryExpression[left.object.name="Platform"][right.value="web"]',
          message: 'Browser behaviour belongs in dev/.',
        },
      ],
    },
  },
]);
