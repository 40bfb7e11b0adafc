const { readdirSync } = require('node:fs');
const path = require('node:path');

const features = readdirSync(path.join(__dirname, 'src/screens'));

function forbidImports(target, sources, message) {
  return { target, from: sources.map(source => `./${source}`), message };
}

const VIEW_LAYERS = [
  'src/screens',
  'src/components',
  'src/hooks',
  'src/navigation',
];
const STATE_LAYERS = ['src/repositories', 'src/store'];
const IO_LAYERS = ['src/api', 'src/storage'];

const importZones = [
  forbidImports(
    ['./src', './App.tsx', './index.js'],
    ['dev', 'test'],
    'Release code must not import stand-ins.',
  ),
  forbidImports(
    [...VIEW_LAYERS, ...STATE_LAYERS, ...IO_LAYERS],
    ['src/platform/native'],
    'Native adapters are handed in through AppDependencies.',
  ),
  forbidImports(
    ['./src/**/*.tsx'],
    [...STATE_LAYERS, ...IO_LAYERS],
    'A view gets its data from a view model.',
  ),
  forbidImports(
    VIEW_LAYERS,
    IO_LAYERS,
    'A view model does I/O through repositories and the store.',
  ),
  forbidImports(
    ['./src/components', './src/hooks'],
    ['src/screens'],
    'Shared code must not import a feature.',
  ),
  forbidImports(STATE_LAYERS, VIEW_LAYERS, 'State must not import views.'),
  forbidImports(
    [...IO_LAYERS, './src/platform'],
    [...VIEW_LAYERS, ...STATE_LAYERS],
    'I/O must not import the layers above it.',
  ),
  forbidImports(
    ['./src/**/services/**'],
    ['src/components', 'src/hooks', ...STATE_LAYERS, ...IO_LAYERS],
    'A service is pure.',
  ),
  ...features.map(feature => ({
    target: `./src/screens/${feature}`,
    from: './src/screens',
    except: [`./${feature}`],
    message: 'Move what two features share out of src/screens.',
  })),
];

const PHONE_MESSAGE = 'Missing or incomplete on Hermes.';

const phoneRules = {
  'no-restricted-globals': [
    'error',
    ...['URL', 'URLSearchParams'].map(name => ({
      name,
      message: "Import it from 'whatwg-url-minimum'.",
    })),
    ...['Buffer', 'crypto', 'document', 'localStorage', 'window'].map(name => ({
      name,
      message: PHONE_MESSAGE,
    })),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector:
        "MemberExpression[object.name='Intl'][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]",
      message: PHONE_MESSAGE,
    },
    {
      selector: 'Property[key.name=/^(notation|signDisplay)$/]',
      message: PHONE_MESSAGE,
    },
  ],
};

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:react-hooks/recommended'],
  plugins: ['import'],
  ignorePatterns: ['build/', 'test-results/', 'src/api/generated/'],
  settings: {
    'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx'] } },
  },
  rules: {
    'import/no-duplicates': 'error',
    'import/no-restricted-paths': ['error', { zones: importZones }],
    // It also reports an effect that starts an action and records that it did.
    'react-hooks/set-state-in-effect': 'off',
  },
  overrides: [
    {
      files: ['*.mjs'],
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['test/**', 'e2e/**'],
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
      // The inferred type of a stylesheet is the list of its style names.
      files: ['*.styles.ts'],
      rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
    },
    {
      files: ['e2e/**/*.spec.ts', 'e2e/**/*.screens.ts'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            name: '@playwright/test',
            importNames: ['default', 'test'],
            message: 'Only the test of support/fixtures has the origin guard.',
          },
        ],
      },
    },
    { files: ['src/**', 'App.tsx', 'index.js'], rules: phoneRules },
    {
      files: ['src/**/*.styles.ts'],
      excludedFiles: ['src/widget/**'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector: "Property[key.name='fontWeight']",
            message:
              'Android selects a bundled font by name. Set fontFamily from theme.fonts.',
          },
        ],
      },
    },
    {
      files: ['src/**/services/**'],
      rules: {
        'no-restricted-imports': ['error', 'react', 'react-native'],
        'no-restricted-properties': [
          'error',
          {
            object: 'Date',
            property: 'now',
            message: 'Take the time as a parameter.',
          },
        ],
      },
    },
  ],
};
