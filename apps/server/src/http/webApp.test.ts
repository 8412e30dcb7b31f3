import { mkdirSync, writeFileSync } from 'node:fs';
import { get } from 'node:http';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { expect, it } from 'vitest';
import { clientOf, startServer, temporaryFolder } from '../testing/server';
import { refusal } from '../testing/watch';

const INSTALL_FILES = { 'worker.js': 'javascript', 'manifest.webmanifest': 'application/manifest+json' };

async function startWithWebApp() {
  const folder = temporaryFolder();
  const webRoot = join(folder, 'web');
  mkdirSync(join(webRoot, '_expo'), { recursive: true });
  writeFileSync(join(webRoot, 'index.html'), 'the app');
  writeFileSync(join(webRoot, '_expo', 'entry-1a2b.js'), 'the bundle');
  for (const file of Object.keys(INSTALL_FILES)) writeFileSync(join(webRoot, file), '{}');
  writeFileSync(join(folder, 'private.txt'), 'not for the web');
  return startServer({ webRoot });
}

it('serves the app, never cached, at the root and at any of its screens', async () => {
  const { url } = await startWithWebApp();
  for (const path of ['/', '/app', '/app/', '/app/alerts', '/app/flight/LHRBCN-a_b?alert=1.2']) {
    const reply = await fetch(url + path);
    expect([reply.status, await reply.text(), reply.headers.get('cache-control')], path).toEqual([
      200,
      'the app',
      'public, max-age=0',
    ]);
  }
});

it("leads into the service worker's scope, and lets the worker and the manifest update", async () => {
  const { url } = await startWithWebApp();
  for (const path of ['/', '/app']) expect((await fetch(url + path)).url).toBe(`${url}/app/`);
  for (const [file, type] of Object.entries(INSTALL_FILES)) {
    const { headers } = await fetch(`${url}/app/${file}`);
    expect([headers.get('content-type'), headers.get('cache-control')]).toEqual([
      expect.stringContaining(type),
      'public, max-age=0',
    ]);
  }
});

it('serves hashed files for good, and no screen in place of a missing one', async () => {
  const { url } = await startWithWebApp();
  const reply = await fetch(`${url}/app/_expo/entry-1a2b.js`);
  expect(await reply.text()).toBe('the bundle');
  expect(reply.headers.get('cache-control')).toContain('immutable');
  for (const path of ['/app/_expo/entry-old.js', '/app/_expo/']) {
    expect(await clientOf(url).send('GET', path), path).toMatchObject(refusal(404, 'not_found'));
  }
});

it('serves nothing from outside its folder', async () => {
  const { hostname, port } = new URL((await startWithWebApp()).url);
  // Not fetch, which would resolve the dots before sending.
  const read = (path: string) =>
    new Promise((resolve) => get({ hostname, port, path }, (reply) => resolve(text(reply))));
  for (const path of [
    '/app/_expo/../../private.txt',
    '/app/_expo/..%2f..%2fprivate.txt',
    '/app/../private.txt',
  ]) {
    expect(await read(path), path).toMatch(/^(the app|{"error".*)$/);
  }
});

it('says how to build the app when it is missing', async () => {
  const { url } = await startServer({ webRoot: temporaryFolder() });
  expect(await clientOf(url).get('/app')).toMatchObject({
    error: { message: expect.stringContaining('npm start') },
  });
});
