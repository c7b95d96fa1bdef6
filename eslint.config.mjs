import eslintReact from '@eslint-react/eslint-plugin';
import js from '@eslint/js';
import prettierConfig from 'eslint-config-prettier/flat';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const APP_FILES = [
  'index.ts',
  'App.tsx',
  '{src,modules,protocol}/**/*.{ts,tsx}',
];
const SOURCE_FILES = [...APP_FILES, '{server,dev,scripts}/**/*.{ts,tsx}'];

/** A layer imports only from itself and from the layers after it. */
const APP_LAYERS = [
  ['./dev', './test', './__tests__', './e2e', './benchmarks', './server'],
  ['./App.tsx', './index.ts'],
  ['./src/screens'],
  ['./src/components'],
  ['./src/stores'],
  ['./src/photos', './src/sync', './src/formats'],
  ['./src/database', './src/api'],
  ['./src/platform', './modules'],
  ['./src/outline', './src/search'],
  ['./src/records', './src/utils'],
  ['./protocol'],
];

const restrictedZones = [
  ...APP_LAYERS.slice(1).map((target, index) => ({
    target,
    from: APP_LAYERS.slice(0, index + 1).flat(),
  })),
  { target: './server', from: ['./src', './dev', './test'] },
];

export default defineConfig(
  { ignores: ['android/', 'ios/', 'build/', '.expo/', 'test-results/'] },
  js.configs.recommended,
  { files: ['**/*.{ts,tsx}'], extends: [tseslint.configs.recommended] },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: SOURCE_FILES,
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: {
        project: [
          './tsconfig.json',
          './server/tsconfig.json',
          './dev/tsconfig.json',
        ],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true, allowedNames: ['buildStyles'] },
      ],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones: restrictedZones }],
    },
  },
  {
    files: [...APP_FILES, 'dev/**/*.tsx'],
    extends: [
      eslintReact.configs['recommended-typescript'],
      reactHooks.configs.flat.recommended,
    ],
  },
  {
    files: ['src/{outline,records,search}/**'],
    rules: {
      'no-restricted-imports': ['error', 'react', 'react-native', 'zustand'],
    },
  },
  prettierConfig,
  { rules: { curly: 'error', eqeqeq: 'error' } },
);
