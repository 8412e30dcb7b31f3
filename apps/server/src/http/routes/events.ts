import { dayOf, toInstant } from '@fpt/core/dates';
import { sql } from 'kysely';
import * as z from 'zod';
import { noContent, type Routes } from '../routeTypes';

/** Anyone may post here, so made-up names must not fill the disk. */
const MAX_KINDS_A_DAY = 1000;

const label = z.string().regex(/^[\w ./-]{1,64}$/, 'Use 1 to 64 letters, digits, spaces or _ . / -');
const eventsSchema = z.object({
  events: z.array(z.object({ name: label, screen: label.nullish() })).max(200),
});

export const analyticsRoutes: Routes = (app, { db, now }) => {
  app.post(
    '/events',
    { schema: { security: [], body: eventsSchema, response: noContent } },
    async ({ body }, reply) => {
      const day = dayOf(toInstant(now()));
      await db.transaction().execute(async (trx) => {
        const known = await trx
          .selectFrom('event_counts')
          .select(['name', 'screen'])
          .where('day', '=', day)
          .execute();
        const kinds = new Set(known.map(({ name, screen }) => `${name}\n${screen}`));
        for (const { name, screen } of body.events) {
          const kind = `${name}\n${screen ?? ''}`;
          if (!kinds.has(kind) && kinds.add(kind).size > MAX_KINDS_A_DAY) {
            kinds.delete(kind);
            continue;
          }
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
