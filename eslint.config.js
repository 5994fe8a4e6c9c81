const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescript = require('typescript-eslint');

/** Each layer of src/ imports only from the layers after it. */
const LAYERS = [
  'navigation',
  'screens',
  'features',
  'components',
  'hooks',
  'context',
  'services',
  'i18n',
  'theme',
  'lib',
];

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];

const layerZones = LAYERS.map((layer, index) => ({
  target: `src/${layer}`,
  from: ['src/App.tsx', ...LAYERS.slice(0, index).map((upperLayer) => `src/${upperLayer}`)],
  message: `src/${layer} must not import from a higher layer.`,
}));

const toolingZone = {
  target: ['src', 'index.ts'],
  from: ['dev', 'scripts', 'map', 'test-support'],
  message: 'Production code must not import development tooling.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'src/generated/', 'android/', 'ios/']),
  expoConfig,
  prettierConfig,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // TypeScript checks these, and the plugin's own checks parse all of node_modules.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { zones: [...layerZones, toolingZone] }],
    },
  },
  {
    files: ['src/**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      'react/jsx-no-literals': 'error',
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^#[0-9a-f]{3,8}$/i]', message: 'Take colours from the theme.' },
      ],
    },
  },
  {
    files: ['src/lib/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(react|expo)', message: 'src/lib holds pure rules: no React and no I/O.' },
          ],
        },
      ],
    },
  },
]);
