const expoConfig = require('eslint-config-expo/flat');
const {defineConfig, globalIgnores} = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

module.exports = defineConfig(
  globalIgnores([
    'server',
    '**/dist',
    '**/.expo',
    'playwright-report',
    'test-results',
    'src/apis/generatedApi.ts',
  ]),
  expoConfig,
  {
    files: ['**/*.config.js'],
    languageOptions: {globals: {__dirname: 'readonly'}},
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: {projectService: true, tsconfigRootDir: __dirname},
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      // React Native ignores the return value of event props such as onPress.
      '@typescript-eslint/no-misused-promises': [
        'error',
        {checksVoidReturn: {attributes: false, properties: false}},
      ],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        {considerDefaultExhaustiveForUnions: true},
      ],
      'react-hooks/exhaustive-deps': 'error',
      // The compiler already checks these, much faster.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: ['**/__tests__/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {group: ['dev/*'], message: 'Only tests may import dev/.'},
          ],
        },
      ],
    },
  },
);
