import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const resolve = { alias: { '@': fileURLToPath(new URL('apps/mobile', import.meta.url)) } };

export default defineConfig({
  test: {
    // The process and browser tests spend much of their time waiting, so there are more workers than cores.
    maxWorkers: availableParallelism() + 1,
    projects: [
      {
        test: {
          name: 'unit',
          include: ['packages/**/*.test.ts', 'apps/server/**/*.test.ts'],
          // Each test starts its own server, so the files can share their imports.
          isolate: false,
          testTimeout: 30_000,
        },
      },
      { resolve, test: { name: 'app', include: ['apps/mobile/lib/**/*.test.ts'], testTimeout: 30_000 } },
      {
        test: {
          name: 'faults',
          include: ['e2e/faults/**/*.test.ts'],
          globalSetup: 'e2e/faults/support/bundle.ts',
          testTimeout: 120_000,
          expect: { poll: { timeout: 60_000 } },
        },
      },
      {
        resolve,
        test: {
          name: 'e2e',
          globalSetup: 'e2e/support/webRoot.ts',
          include: ['e2e/**/*.test.ts'],
          exclude: ['e2e/faults/**'],
          testTimeout: 90_000,
          hookTimeout: 60_000,
          expect: { poll: { timeout: 15_000 } },
        },
      },
    ],
  },
});
