const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

// A layer may import only the layers after it.
const LAYERS = ['app', 'components', 'hooks', 'services', 'store', 'domain'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `src/${upperLayer}`),
  message: `Imports point one way: ${LAYERS.join(' → ')}.`,
}));

// Barrel imports of these packages add more than 2 MB of Hermes bytecode.
const barrelImports = ['date-fns', 'date-fns/locale', 'lucide-react-native'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import the single function, locale or icon from its own module.',
}));

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts', 'test/**', 'server/test/**', 'e2e/**'];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'coverage', '**/*.generated.ts']),
  { ignores: ['server/**'], extends: [expoConfig] },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: { attributes: false } }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      // TypeScript checks these, much faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-imports': ['error', { paths: barrelImports }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: 'src/domain', from: ['src/lib', 'src/i18n'] },
            { target: ['src/lib', 'src/i18n'], from: LAYERS.slice(0, -1).map((layer) => `src/${layer}`) },
            {
              target: 'src/!(adapters)/**',
              from: 'src/adapters/**',
              message: 'Only an entry imports adapters.',
            },
            { target: 'src', from: ['dev', 'test'] },
          ],
        },
      ],
    },
  },
  {
    files: ['src/domain/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: barrelImports, patterns: ['react', 'react-*', '@react-*', 'expo', 'expo-*'] },
      ],
    },
  },
  {
    files: ['server/src/**/*.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['**/dev/**', '**/test/**'] }] },
  },
  {
    files: TEST_FILES,
    ignores: ['**/*.js'],
    extends: [typescriptEslint.configs.disableTypeChecked],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  prettierConfig,
  { rules: { curly: ['error', 'multi-line'] } },
]);
