import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const forbidImports = (files, pattern, message) => ({
  files,
  ignores: ['**/*.test.*'],
  rules: { 'no-restricted-imports': ['error', { patterns: [{ ...pattern, message }] }] },
});

/** The server's folders and files, top layer first. Those on one line do not import each other. */
const SERVER_LAYERS = [
  ['cli'],
  ['commands'],
  ['http'],
  ['services'],
  ['checks', 'handoff', 'browse', 'demo'],
  ['delivery'],
  ['alerts'],
  ['accounts', 'offers'],
  ['source'],
  ['db', 'settings', 'jsonClient'],
  ['envFile'],
  ['errors'],
];

function onlyLowerLayers(name, layersNotBelow) {
  const forbidden = layersNotBelow.flat().filter((other) => other !== name);
  const waysToRoot = { [`${name}.ts`]: './', [`${name}/*`]: '../', [`${name}/*/*`]: '../../' };
  return Object.entries(waysToRoot).map(([files, toRoot]) =>
    forbidImports(
      [`apps/server/src/${files}`],
      { regex: `^${toRoot.replaceAll('.', '[.]')}(${forbidden.join('|')})(/|$)` },
      `${name} imports only from the layers below it.`,
    ),
  );
}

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
  forbidImports(
    ['packages/core/**'],
    { group: ['node:*', 'react', 'react-*'] },
    'core is pure: no Node and no React.',
  ),
  forbidImports(
    ['apps/mobile/lib/**'],
    { group: ['@/components/*', '@/hooks/*', '@/app/*'] },
    'Imports run one way.',
  ),
  SERVER_LAYERS.map((layer, index) =>
    layer.map((name) => onlyLowerLayers(name, SERVER_LAYERS.slice(0, index + 1))),
  ),
]);
