import { existsSync } from 'node:fs';
import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { ApiError } from '../errors';

const HASHED_FILE = /^(_expo|assets)\//;
const APP_FILE = /^(_expo\/|assets\/|[\w-]+\.(ico|png|js|webmanifest)$)/;

export const hasWebApp = (root: string): boolean => existsSync(join(root, 'index.html'));

/** The web build under /app. Any address there that is not a file is one of the app's screens. */
export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(fastifyStatic, { root, serve: false, preCompressed: true, suppressWarning: true });
  const options = { schema: { hide: true }, compress: false } as const;
  // With its slash, or the page would be outside the service worker's scope.
  for (const url of ['/', '/app']) app.get(url, options, (_request, reply) => reply.redirect('/app/'));
  app.get<{ Params: { '*': string } }>('/app/*', options, (request, reply) => {
    if (!hasWebApp(root)) throw new ApiError('not_found', 'The web app is not built. Run "npm start".');
    const path = request.params['*'];
    const caching = HASHED_FILE.test(path) ? { maxAge: '1y', immutable: true } : { maxAge: 0 };
    return reply.sendFile(APP_FILE.test(path) ? path : 'index.html', caching);
  });
}
