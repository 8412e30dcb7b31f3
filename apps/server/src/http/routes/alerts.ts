import { alertChangeSchema, isRunning, newAlertSchema } from '@fpt/core/alerts';
import { alertDetailSchema, alertSchema } from '@fpt/core/api';
import type { FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';
import { freshnessOf } from '../../alerts/freshness';
import { createFirstPrices } from '../../checks/checkAlert';
import { callerOf } from '../caller';
import { idParams, noContent, type Routes } from '../routeTypes';
import { alertsOfUser, detailOf, requireOwnAlert } from '../../alerts/queries';
import { alertOf, SHOWN_COLUMNS } from '../../alerts/rows';
import { createAlert, editAlert, type Saved } from '../../alerts/save';

export const alertRoutes: Routes = (app, services, limits) => {
  const { db, fares, now, settings } = services;
  const firstPrices = createFirstPrices(services);
  const checking = { db, shape: fares.shape, intervalMinutes: settings.CHECK_INTERVAL_MINUTES };

  async function answerSave(request: FastifyRequest, reply: FastifyReply, { alert, hasNewTrip }: Saved) {
    const runs = isRunning(alert.status);
    if (hasNewTrip || !runs) firstPrices.cancel(alert.seq);
    if (hasNewTrip && runs && (await limits.allowsFareLookup(request))) {
      firstPrices.fetch(alert, callerOf(request, reply, 'search'));
    }
    return alertOf(alert, now());
  }

  app.get(
    '/alerts',
    { schema: { response: { 200: z.object({ alerts: z.array(alertSchema) }) } } },
    async ({ user }) => {
      const rows = await alertsOfUser(db, user.id).select(SHOWN_COLUMNS).execute();
      return { alerts: rows.map((row) => alertOf(row, now())) };
    },
  );

  app.post(
    '/alerts',
    { schema: { body: newAlertSchema, response: { 200: alertSchema, 201: alertSchema } } },
    async (request, reply) => {
      const saved = await createAlert(db, request.user.id, request.body, now(), fares.alertProblems);
      reply.code(saved.hasNewTrip ? 201 : 200);
      return answerSave(request, reply, saved);
    },
  );

  app.get(
    '/alerts/:id',
    { schema: { params: idParams, response: { 200: alertDetailSchema } } },
    async ({ user, params }) => {
      const alert = await requireOwnAlert(db, user.id, params.id);
      return { ...(await detailOf(db, alert, now())), freshness: await freshnessOf(checking, alert, now()) };
    },
  );

  app.patch(
    '/alerts/:id',
    { schema: { params: idParams, body: alertChangeSchema, response: { 200: alertSchema } } },
    async (request, reply) =>
      answerSave(
        request,
        reply,
        await editAlert(db, request.user.id, request.params.id, request.body, now(), fares.alertProblems),
      ),
  );

  app.delete(
    '/alerts/:id',
    { schema: { params: idParams, response: noContent } },
    async ({ user, params }, reply) => {
      const { seq } = await requireOwnAlert(db, user.id, params.id);
      firstPrices.cancel(seq);
      await db.deleteFrom('alerts').where('seq', '=', seq).execute();
      return reply.code(204).send(null);
    },
  );
};
