import js from '@eslint/js';
import vitest from '@vitest/eslint-plugin';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';

const source = ['{domain,backend}/src/**/*.ts', 'frontend/**/*.{ts,tsx}'];
const tests = ['**/test/**', 'e2e/**'];

export default defineConfig(
  { ignores: ['**/dist', '**/.expo', '.data', 'test-results'] },
  js.configs.recommended,
  ts.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: source,
    ignores: tests,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  { files: ['frontend/**/*.{ts,tsx}'], ignores: tests, extends: [reactHooks.configs.flat.recommended] },
  { files: ['**/*.cjs', 'frontend/**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: tests,
    plugins: { vitest },
    rules: {
      'vitest/no-focused-tests': 'error',
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);
