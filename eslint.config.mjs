import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import reactNative from 'eslint-plugin-react-native';
import globals from 'globals';
import { configs as typescript } from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];

function boundary(workspace, forbidden) {
  const names = forbidden.join('|');
  const pattern = {
    regex: `^(@rotalight/(${names})(/|$)|(\\.\\./)+(${names})/src/)`,
    message: `${workspace} may not import ${forbidden.join(', ')}.`,
  };
  return {
    files: [`${workspace}/**`],
    ignores: tests,
    rules: { 'no-restricted-imports': ['error', { patterns: [pattern] }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist', '.data', 'app/android', 'app/ios']),
  js.configs.recommended,
  importX.flatConfigs.typescript,
  {
    settings: {
      'import-x/resolver-next': [createTypeScriptImportResolver()],
      'import-x/ignore': ['node_modules'],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      eqeqeq: 'error',
      'max-lines': ['error', 300],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.strict],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      // React Navigation is told its screens' types this way.
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    files: ['*/src/**/*.{ts,tsx}'],
    ignores: tests,
    extends: [typescript.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: {
      globals: { ...globals.node, ...globals.jest },
      parserOptions: { ecmaFeatures: { jsx: true } },
    },
  },
  {
    files: ['{app,office}/src/**/*.{ts,tsx}', 'dev/src/**/*.tsx'],
    ignores: tests,
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['app/src/**/*.tsx'],
    plugins: { 'react-native': reactNative },
    rules: {
      'react-native/no-color-literals': 'error',
      'react-native/no-inline-styles': 'error',
      'react-native/no-unused-styles': 'error',
    },
  },
  boundary('core', ['app', 'server', 'office', 'dev']),
  boundary('app', ['server', 'office', 'dev']),
  boundary('server', ['app', 'office', 'dev']),
  boundary('office', ['app', 'server', 'dev']),
);
