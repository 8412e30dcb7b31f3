import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import Fastify, {
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { Logger } from 'pino';
import { version } from '../../../../package.json';
import { accountRoutes, signInRoutes } from './routes/accounts';
import { alertRoutes } from './routes/alerts';
import { analyticsRoutes } from './routes/events';
import { billingRoutes } from './routes/billing';
import { browseRoutes } from './routes/browse';
import { healthRoutes } from './routes/health';
import { demoRoutes, sampleSellerRoutes } from './routes/demo';
import { ApiError } from '../errors';
import { offerRoutes } from './routes/offers';
import { dropStateRoutes, notificationRoutes } from './routes/notifications';
import { syncRoutes } from './routes/sync';
import type { Services } from '../services';
import { authenticate } from './authenticate';
import { MAX_BODY_BYTES, replyWithError } from './errorReplies';
import { createRateLimits } from './rateLimits';
import type { Routes } from './routeTypes';
import { serveWebApp } from './webApp';

const OPEN_ROUTES = [healthRoutes, signInRoutes, analyticsRoutes, dropStateRoutes];
const USER_ROUTES = [
  accountRoutes,
  alertRoutes,
  notificationRoutes,
  syncRoutes,
  offerRoutes,
  browseRoutes,
  billingRoutes,
];

/** Every body is JSON, whatever its label, and an empty one is no body. */
function parseBodiesAsJson(app: FastifyInstance) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('*', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );
}

/** Requests are logged at `debug` only, and by their route: an address may hold whatever a caller put there. */
const requestLog = (log: Logger): FastifyBaseLogger =>
  log.child(
    {},
    {
      level: log.level === 'info' ? 'warn' : log.level,
      serializers: {
        req: ({ method, routeOptions, ip }: FastifyRequest) => ({ method, route: routeOptions.url, ip }),
      },
    },
  );

/** No shared cache may keep an API reply. A browser may keep what it reads, but must ask whether it has changed. */
async function keepPrivate({ method }: FastifyRequest, reply: FastifyReply) {
  reply.header('cache-control', method === 'GET' ? 'private, no-cache' : 'no-store');
}

export async function buildApp(services: Services, webRoot: string): Promise<FastifyInstance> {
  const { settings, standIn } = services;
  const app = Fastify({
    loggerInstance: requestLog(services.log),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 30_000,
    trustProxy: settings.TRUSTED_PROXIES ?? false,
    frameworkErrors: replyWithError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'There is nothing at this address.');
  });
  parseBodiesAsJson(app);

  // TLS is a proxy's job, and a phone on the local network reaches us over plain HTTP.
  await app.register(helmet, {
    hsts: false,
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
  });
  // Tokens travel in a header, never a cookie, so another origin gains nothing by calling.
  await app.register(cors, {
    methods: ['GET', 'POST', 'PATCH', 'DELETE'],
    maxAge: 86_400,
    exposedHeaders: ['ETag', 'Retry-After'],
  });
  await app.register(compress, { encodings: ['gzip'], threshold: 4096, globalDecompression: false });
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Flight Price Tracker', version },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
      security: [{ token: [] }],
    },
  });
  const limits = await createRateLimits(app, settings.RATE_LIMIT_PER_MINUTE);

  const forRequests = { ...services, db: services.storage.quickDb };
  const behind = (guard: typeof limits.address, routes: Routes[]) =>
    app.register(async (scope) => {
      scope.addHook('onRequest', keepPrivate);
      scope.addHook('onRequest', guard);
      for (const addRoutes of routes) addRoutes(scope.withTypeProvider(), forRequests, limits);
    });
  const openApiRoutes: Routes = (scope) =>
    void scope.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
  await behind(limits.address, [...OPEN_ROUTES, openApiRoutes, ...(standIn ? [sampleSellerRoutes] : [])]);
  await behind(authenticate(forRequests, limits), [...USER_ROUTES, ...(standIn ? [demoRoutes] : [])]);
  await serveWebApp(app, webRoot);
  return app;
}
