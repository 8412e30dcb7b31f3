import { confirmationSchema } from '@fpt/core/api';
import { offerSchema } from '@fpt/core/itineraries';
import { passengersSchema } from '@fpt/core/trips';
import * as z from 'zod';
import { findOwnAlert } from '../../alerts/queries';
import { idParams, type Routes } from '../routeTypes';
import { createConfirmer } from '../../handoff/confirm';
import { offerOf, requireFare } from '../../offers/store';

const confirmRequestSchema = z
  .strictObject({ alert_id: z.string().nullish(), passengers: passengersSchema.optional() })
  .nullish()
  // The OpenAPI generator marks every body as required.
  .describe('The body may be left out.');

export const offerRoutes: Routes = (app, services, limits) => {
  const { db } = services;
  const confirm = createConfirmer(services);

  app.get(
    '/offers/:id',
    { schema: { params: idParams, response: { 200: offerSchema } } },
    async ({ params }) => offerOf(await requireFare(db, params.id)),
  );

  app.post(
    '/offers/:id/confirm',
    {
      preHandler: limits.fareLookup,
      schema: { params: idParams, body: confirmRequestSchema, response: { 200: confirmationSchema } },
    },
    async ({ params, body, user }) => {
      const fare = await requireFare(db, params.id);
      // A notification outlives its alert, so an alert that is not there is no error.
      const alert = body?.alert_id ? await findOwnAlert(db, user.id, body.alert_id) : undefined;
      return confirm(fare, body?.passengers ?? fare.facts.passengers, alert);
    },
  );
};
