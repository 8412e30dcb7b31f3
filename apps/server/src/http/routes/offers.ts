import { alternativesSchema, confirmationSchema, confirmRequestSchema } from '@fpt/core/api';
import { offerSchema } from '@fpt/core/itineraries';
import { findAlternatives } from '../../handoff/alternatives';
import { createConfirmer } from '../../handoff/confirm';
import { readQuestion } from '../../handoff/question';
import { offerOf, requireFare } from '../../offers/store';
import { callerOf } from '../caller';
import { idParams, type Routes } from '../routeTypes';

// The OpenAPI generator marks every body as required.
const body = confirmRequestSchema.nullish().describe('The body may be left out.');

export const offerRoutes: Routes = (app, services, limits) => {
  const confirm = createConfirmer(services);

  app.get(
    '/offers/:id',
    { schema: { params: idParams, response: { 200: offerSchema } } },
    async ({ params }) => offerOf(await requireFare(services.db, params.id)),
  );

  app.post(
    '/offers/:id/confirm',
    {
      preHandler: limits.fareLookup,
      schema: { params: idParams, body, response: { 200: confirmationSchema } },
    },
    async (request, reply) => {
      const question = await readQuestion(services, request.user.id, request.params.id, request.body ?? {});
      return confirm(question, callerOf(request, reply, 'confirm'));
    },
  );

  app.post(
    '/offers/:id/alternatives',
    {
      preHandler: limits.fareLookup,
      schema: { params: idParams, body, response: { 200: alternativesSchema } },
    },
    async (request, reply) => {
      const question = await readQuestion(services, request.user.id, request.params.id, request.body ?? {});
      return findAlternatives(services, question, callerOf(request, reply, 'search'));
    },
  );
};
