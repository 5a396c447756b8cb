import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import { builtinModules } from 'node:module';
import typescript from 'typescript-eslint';

/** Returns a pattern that matches the workspaces by package name and by relative path. */
function createWorkspacePattern(workspaceNames) {
  return {
    regex: `^(@third-exit/|(\\.\\./)+)(${[...workspaceNames, 'e2e', 'bench'].join('|')})(-app)?(/|$)`,
    message: 'Imports run one way: dev -> mobile, server -> core.',
  };
}

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const nodePattern = { regex: `^(node:|(${builtinModules.join('|')})$)`, message: 'This code runs on Hermes.' };
const reactPattern = { regex: '^(react|expo)', message: 'core has no React, Expo or I/O dependency.' };

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.data', 'mobile/ios', 'mobile/android']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{core,server,mobile}/src/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
    },
  },
  { files: ['mobile/**/*.{ts,tsx}', 'dev/app/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  restrictImports(['core/src/**'], [createWorkspacePattern(['server', 'mobile', 'dev']), nodePattern, reactPattern]),
  restrictImports(['server/**'], [createWorkspacePattern(['mobile', 'dev'])]),
  restrictImports(['mobile/**'], [createWorkspacePattern(['server', 'dev'])]),
  restrictImports(['mobile/src/**', 'mobile/index.ts'], [createWorkspacePattern(['server', 'dev']), nodePattern]),
  restrictImports(['dev/**'], [createWorkspacePattern([])]),
);
