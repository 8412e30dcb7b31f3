import { join } from 'node:path';
import { build } from 'esbuild';
import { ROOT, SERVER_BUNDLE } from './paths';

/** The command line as one file. Only the native SQLite module is left to be installed. */
export async function bundleServer(outfile = SERVER_BUNDLE, entry = 'apps/server/src/cli.ts'): Promise<void> {
  await build({
    entryPoints: [join(ROOT, entry)],
    outfile,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: ['better-sqlite3'],
    // Bundled CommonJS packages still call require for Node's own modules.
    banner: {
      js: "import { createRequire as makeRequire } from 'node:module'; const require = makeRequire(import.meta.url);",
    },
    logLevel: 'warning',
  });
}
