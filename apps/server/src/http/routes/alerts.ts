import { alertChangeSchema, newAlertSchema } from '@fpt/core/alerts';
import { alertDetailSchema, alertSchema } from '@fpt/core/api';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import { refreshPrice } from '../../checks/refreshPrice';
import { idParams, noContent, type Routes } from '../routeTypes';
import { alertsOfUser, detailOf, requireOwnAlert } from '../../alerts/queries';
import { alertOf, SHOWN_COLUMNS } from '../../alerts/rows';
import { createAlert, editAlert, type Saved } from '../../alerts/save';

export const alertRoutes: Routes = (app, services, limits) => {
  const { db, now } = services;

  async function answerSave(request: FastifyRequest, { alert, hasNewTrip }: Saved) {
    if (hasNewTrip && (await limits.allowsFareLookup(request))) refreshPrice(services, alert);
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
      const saved = await createAlert(db, request.user.id, request.body, now());
      reply.code(saved.hasNewTrip ? 201 : 200);
      return answerSave(request, saved);
    },
  );

  app.get(
    '/alerts/:id',
    { schema: { params: idParams, response: { 200: alertDetailSchema } } },
    async ({ user, params }) => detailOf(db, await requireOwnAlert(db, user.id, params.id), now()),
  );

  app.patch(
    '/alerts/:id',
    { schema: { params: idParams, body: alertChangeSchema, response: { 200: alertSchema } } },
    async (request) =>
      answerSave(request, await editAlert(db, request.user.id, request.params.id, request.body, now())),
  );

  app.delete(
    '/alerts/:id',
    { schema: { params: idParams, response: noContent } },
    async ({ user, params }, reply) => {
      const { seq } = await requireOwnAlert(db, user.id, params.id);
      await db.deleteFrom('alerts').where('seq', '=', seq).execute();
      return reply.code(204).send(null);
    },
  );
};
