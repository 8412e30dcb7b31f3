import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import type { TestProject } from 'vitest/node';
import { bundleServer } from '../../../scripts/bundleServer';
import { ROOT } from '../../../scripts/paths';

declare module 'vitest' {
  interface ProvidedContext {
    cliBundle: string;
  }
}

/** Bundles the command line once a run, under the checkout so that it finds better-sqlite3. */
export default async function setup(project: TestProject) {
  const dist = join(ROOT, 'e2e/faults/dist');
  mkdirSync(dist, { recursive: true });
  const folder = mkdtempSync(join(dist, 'run-'));
  await bundleServer(join(folder, 'cli.js'));
  project.provide('cliBundle', join(folder, 'cli.js'));
  return () => rmSync(folder, { recursive: true, force: true });
}
