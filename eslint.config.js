import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const forbidImports = (files, group, message) => ({
  files,
  ignores: ['**/*.test.*'],
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
});

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo']),
  // TypeScript checks both, and these rules cannot follow the app's alias or Expo's re-exported enums.
  {
    files: ['apps/mobile/**'],
    extends: [expo],
    rules: { 'import/no-unresolved': 'off', 'import/namespace': 'off' },
  },
  { files: ['**/*.{js,mjs,ts}'], ignores: ['apps/mobile/**'], extends: [typescript.configs.recommended] },
  {
    files: ['**/*.test.ts', '**/testing/**', 'e2e/**'],
    ignores: ['apps/mobile/**'],
    rules: { '@typescript-eslint/no-explicit-any': 'off' },
  },
  forbidImports(['packages/core/**'], ['node:*', 'react', 'react-*'], 'core is pure: no Node and no React.'),
  forbidImports(['apps/mobile/lib/**'], ['@/components/*', '@/hooks/*', '@/app/*'], 'Imports run one way.'),
]);
