import etag from '@fastify/etag';
import { syncSchema } from '@fpt/core/api';
import type { FastifyReply } from 'fastify';
import { markSeen } from '../../accounts/devices';
import { userOf } from '../../accounts/users';
import { alertsOfUser } from '../../alerts/queries';
import { alertOf, SHOWN_COLUMNS } from '../../alerts/rows';
import { listLatestDrops } from '../../delivery/dropList';
import type { App, Routes } from '../routeTypes';
import { serverFactsOf } from './health';

const DROPS_SHOWN = 100;
const HEADERS_OF_A_304 = /^(etag|cache-control|vary|access-control-.*)$/;

/** Nearly every poll ends in a 304, whose bytes would mostly be security headers for a body that it lacks. */
function trimHeaders(reply: FastifyReply) {
  for (const name of Object.keys(reply.getHeaders()))
    if (!HEADERS_OF_A_304.test(name)) reply.removeHeader(name);
}

export const syncRoutes: Routes = (app, services) => {
  const { db, now, log } = services;

  void app.register(async (scope: App) => {
    await scope.register(etag, { weak: true });
    scope.addHook('onSend', async (_request, reply) => {
      if (reply.statusCode === 304) trimHeaders(reply);
    });

    scope.get('/sync', { schema: { response: { 200: syncSchema } } }, async ({ user, device }) => {
      // A database that takes no writes just now must still be read.
      await markSeen(db, device, now()).catch((error: unknown) =>
        log.debug({ err: error }, 'A visit was not noted'),
      );
      // Drops first: one that names a price is then never ahead of its alert's card.
      const drops = await listLatestDrops(db, device, DROPS_SHOWN, now());
      const alerts = await alertsOfUser(db, user.id).select(SHOWN_COLUMNS).execute();
      return {
        user: userOf(user, device),
        server: serverFactsOf(services),
        alerts: alerts.map((row) => alertOf(row, now())),
        drops,
      };
    });
  });
};
