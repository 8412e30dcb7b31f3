import { defineConfig } from 'vitest/config';

/** Apart from the tests' own config, so that no test run rewrites the pictures. */
export default defineConfig({
  test: {
    include: ['e2e/screenshots/readme.ts'],
    globalSetup: 'e2e/support/webRoot.ts',
    testTimeout: 90_000,
    expect: { poll: { timeout: 15_000 } },
  },
});
