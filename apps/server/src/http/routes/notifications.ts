import { MAX_ALERTS_PER_USER } from '@fpt/core/alerts';
import { dropMessageSchema, dropNotificationSchema, testResultSchema } from '@fpt/core/api';
import * as z from 'zod';
import { claimToRaise, findDropState, listDropsSince } from '../../delivery/dropList';
import { sendTestPush } from '../../delivery/testPush';
import { ApiError } from '../../errors';
import { idParams, type Routes } from '../routeTypes';

export const notificationRoutes: Routes = (app, services, limits) => {
  const { db, now } = services;

  app.get(
    '/notifications',
    {
      schema: {
        querystring: z.object({ since: z.iso.datetime({ offset: true }).optional() }),
        response: { 200: z.object({ notifications: z.array(dropNotificationSchema) }) },
      },
    },
    async ({ device, query }) => ({
      notifications: await listDropsSince(db, device, query.since ? Date.parse(query.since) : 0, now()),
    }),
  );

  app.post(
    '/notifications/claim',
    {
      schema: {
        body: z.object({ ids: z.array(z.string()).max(MAX_ALERTS_PER_USER) }),
        response: { 200: z.object({ messages: z.array(dropMessageSchema) }) },
      },
    },
    async ({ device, body }) => ({ messages: await claimToRaise(db, device, body.ids, now()) }),
  );

  app.post(
    '/notifications/test',
    { onRequest: limits.testPush, schema: { response: { 200: testResultSchema } } },
    ({ device }) => sendTestPush(services, device),
  );
};

/** Open, since a browser's worker has no token. A drop's id cannot be guessed, and the answer is one word. */
export const dropStateRoutes: Routes = (app, { db, now }) => {
  app.get(
    '/notifications/:id/state',
    {
      schema: {
        security: [],
        params: idParams,
        response: { 200: dropNotificationSchema.pick({ state: true }) },
      },
    },
    async ({ params }) => {
      const state = await findDropState(db, params.id, now());
      if (!state) throw new ApiError('not_found', 'There is no such drop.');
      return { state };
    },
  );
};
