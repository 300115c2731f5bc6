import js from '@eslint/js';
import importX from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/** Each key is a directory; its value lists the directories that it must not import. */
const FORBIDDEN_IMPORTS = {
  domain: ['mobile', 'server', 'dev', 'test'],
  server: ['mobile', 'dev', 'test'],
  mobile: ['server', 'dev', 'test'],
  'mobile/src/features': ['mobile/src/app'],
  'mobile/src/database': ['mobile/src/app', 'mobile/src/features', 'mobile/src/ui'],
  'mobile/src/sync': ['mobile/src/app', 'mobile/src/features', 'mobile/src/ui'],
  'mobile/src/platform': ['mobile/src/app', 'mobile/src/features'],
  'mobile/src/ui': [
    'mobile/src/app',
    'mobile/src/features',
    'mobile/src/database',
    'mobile/src/platform',
    'mobile/src/sync',
  ],
};

const DEVICE_PACKAGES = [
  '@react-native-community/datetimepicker',
  '@react-native-google-signin/*',
  '@rnmapbox/maps',
  'expo-*',
  '!expo-font',
  '!expo-router',
  '!expo-splash-screen',
  '!expo-status-bar',
  'react-native-google-mobile-ads',
];

export default defineConfig(
  globalIgnores([
    'build',
    'screenshots',
    'test-results',
    'dev/browser/public',
    '**/.expo',
    '**/android',
    '**/ios',
  ]),
  js.configs.recommended,
  tseslint.configs.strictTypeChecked,
  reactHooks.configs.flat.recommended,
  {
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      // react-native-svg deprecates x and y as transforms, which also flags them as positions.
      '@typescript-eslint/no-deprecated': ['error', { allow: ['x', 'y'] }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  {
    files: ['domain/**', 'mobile/**', 'server/**'],
    ignores: TEST_FILES,
    plugins: { 'import-x': importX },
    settings: { 'import-x/resolver-next': [importX.createNodeResolver()] },
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        { zones: Object.entries(FORBIDDEN_IMPORTS).map(([target, from]) => ({ target, from })) },
      ],
    },
  },
  {
    files: ['domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['node:*', 'react*', 'expo*'] }],
    },
  },
  {
    files: ['mobile/src/**'],
    ignores: [...TEST_FILES, 'mobile/src/platform/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { group: ['node:*'], message: 'Node APIs do not exist on the phone.' },
            { group: DEVICE_PACKAGES, message: 'Use an adapter from useServices().' },
          ],
        },
      ],
    },
  },
  {
    files: ['mobile/src/**'],
    ignores: [...TEST_FILES, 'mobile/src/ui/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Colour literals belong in ui/theme.',
        },
      ],
    },
  },
  {
    // Signal processing indexes typed arrays inside loops whose bounds guarantee each element.
    files: ['domain/src/acoustics/**', 'dev/simulator/**', 'benchmarks/**'],
    rules: { '@typescript-eslint/no-non-null-assertion': 'off' },
  },
  {
    files: [...TEST_FILES, '**/*.{js,cjs}'],
    extends: [tseslint.configs.disableTypeChecked],
    rules: { 'no-undef': 'off', '@typescript-eslint/no-non-null-assertion': 'off' },
  },
);
