const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A layer may import only from the layers after it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'stores',
  'services',
  'database',
  'device',
  'theme',
  'utils',
  'models',
  'data',
];

const layerZones = LAYERS.flatMap((layer, index) =>
  LAYERS.slice(0, index).map((upperLayer) => ({
    target: `./src/${layer}`,
    from: `./src/${upperLayer}`,
    except: upperLayer === 'navigation' ? ['./routes.ts'] : [],
  })),
);

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'test-results', 'screenshots'] },
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
          groups: ['builtin', 'external', 'parent', 'sibling'],
        },
      ],
      'no-empty': 'error',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: ['**/__tests__/**'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: ['./src', './index.ts'], from: ['./dev', './test'] }] },
      ],
      'no-restricted-globals': ['error', '__DEV__'],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/theme/**', '**/__tests__/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Define colours in src/theme.',
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
