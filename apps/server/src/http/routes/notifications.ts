import { MAX_ALERTS_PER_USER } from '@fpt/core/alerts';
import { dropNotificationSchema } from '@fpt/core/api';
import { toInstant } from '@fpt/core/dates';
import * as z from 'zod';
import type { Routes } from '../routeTypes';

export const notificationRoutes: Routes = (app, { db }) => {
  app.get(
    '/notifications',
    {
      schema: {
        querystring: z.object({ since: z.iso.datetime({ offset: true }).optional() }),
        response: { 200: z.object({ notifications: z.array(dropNotificationSchema) }) },
      },
    },
    async ({ user, query }) => {
      const rows = await db
        .selectFrom('notifications')
        .selectAll()
        .where('user_id', '=', user.id)
        .where('created_at', '>=', query.since ? Date.parse(query.since) : 0)
        .orderBy('created_at', 'desc')
        // Room for one cycle's drops on every alert.
        .limit(MAX_ALERTS_PER_USER)
        .execute();
      return {
        notifications: rows.map((row) => ({
          ...row,
          created_at: toInstant(row.created_at),
          pushed: row.pushed === 1,
        })),
      };
    },
  );
};
