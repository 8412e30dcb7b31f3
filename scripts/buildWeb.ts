import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';
import { gzipSync } from 'node:zlib';
import { build } from 'esbuild';
import { WORKER_FILE } from '../apps/mobile/worker/messages';
import { exportApp } from './expo';
import { APP_DIR, ROOT, WEB_BUILD } from './paths';

const NOT_SOURCE = /^(node_modules|dist|testing|\.expo)$|\.test\.tsx?$/;
const NOT_SHELL = /^(\.sources|worker\.js|metadata\.json)$|\.(gz|map)$/;

function filesIn(folder: string, skipped?: RegExp): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !skipped?.test(name))
    .flatMap((entry) =>
      entry.isDirectory() ? filesIn(join(folder, entry.name), skipped) : join(folder, entry.name),
    );
}

function fingerprint(): string {
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  const sources = [APP_DIR, join(ROOT, 'packages/core/src')].flatMap((folder) => filesIn(folder, NOT_SOURCE));
  const hash = createHash('sha256').update(JSON.stringify(settings.sort()));
  for (const file of [...sources, join(ROOT, 'package-lock.json')].sort())
    hash.update(relative(ROOT, file)).update(readFileSync(file));
  return hash.digest('hex');
}

/** Bundles the service worker, with the list of the files in `folder` that it keeps for opening offline. */
export async function buildWorker(folder: string): Promise<void> {
  const files = filesIn(folder, NOT_SHELL).sort();
  const hash = createHash('sha256');
  for (const file of files) hash.update(readFileSync(file));
  const shell = {
    version: hash.digest('hex').slice(0, 16),
    files: files.map((file) => relative(folder, file).replaceAll(sep, '/')),
  };
  await build({
    entryPoints: [join(APP_DIR, 'worker/index.ts')],
    outfile: join(folder, WORKER_FILE),
    bundle: true,
    minify: true,
    target: 'safari16',
    define: { SHELL: JSON.stringify(shell) },
    logLevel: 'warning',
  });
}

/** Builds the web app, unless `folder` already holds a build of these sources and settings. */
export async function buildWeb(folder = WEB_BUILD): Promise<void> {
  const stampFile = join(folder, '.sources');
  const stamp = fingerprint();
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === stamp) return;
  console.error('Building the web app. The first time takes a minute or two.');
  await exportApp(['--platform', 'web', '--output-dir', folder]);
  for (const file of filesIn(folder).filter((name) => /\.(js|ttf)$/.test(name))) {
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file), { level: 9 }));
  }
  await buildWorker(folder);
  writeFileSync(stampFile, stamp);
}
