import { planIdSchema } from '@fpt/core/accounts';
import { userSchema } from '@fpt/core/api';
import * as z from 'zod';
import { sellDemoPremium } from '../../accounts/premium';
import { userOf } from '../../accounts/users';
import { ApiError } from '../../errors';
import type { Routes } from '../routeTypes';

const purchaseSchema = z.strictObject({
  plan_id: planIdSchema,
  purchase_id: z.uuid('Give a UUID.').toLowerCase().optional(),
});

export const billingRoutes: Routes = (app, { db, now, standIn }) => {
  const response = { 200: userSchema };

  app.post(
    '/billing/purchase',
    { schema: { body: purchaseSchema, response } },
    async ({ user, device, body }) => {
      if (!standIn) throw new ApiError('forbidden', 'On this server only its operator can grant premium.');
      return userOf(await sellDemoPremium(db, user.id, body, now()), device);
    },
  );

  // The account is the record of what was bought, so to restore is to read it.
  app.post('/billing/restore', { schema: { response } }, async ({ user, device }) => userOf(user, device));
};
