import { EVENT_NAMES, SCREEN_NAMES } from '@fpt/core/api';
import { dayOf, toInstant } from '@fpt/core/dates';
import { sql } from 'kysely';
import * as z from 'zod';
import { noContent, type Routes } from '../routeTypes';

const eventSchema = z.object({
  name: z.enum(EVENT_NAMES, "must name one of the app's events"),
  screen: z.enum(SCREEN_NAMES, "must name one of the app's screens").nullish(),
});
const eventsSchema = z.object({ events: z.array(eventSchema).max(200) });

export const analyticsRoutes: Routes = (app, { db, now }) => {
  app.post(
    '/events',
    { schema: { security: [], body: eventsSchema, response: noContent } },
    async ({ body }, reply) => {
      const day = dayOf(toInstant(now()));
      await db.transaction().execute(async (trx) => {
        for (const { name, screen } of body.events) {
          await trx
            .insertInto('event_counts')
            .values({ day, name, screen: screen ?? '', count: 1 })
            .onConflict((conflict) =>
              conflict.columns(['day', 'name', 'screen']).doUpdateSet({ count: sql`event_counts.count + 1` }),
            )
            .execute();
        }
      });
      return reply.code(204).send(null);
    },
  );
};
