import { PLAN_DAYS, planIdSchema } from '@fpt/core/accounts';
import { userSchema } from '@fpt/core/api';
import { DAY_MS } from '@fpt/core/dates';
import * as z from 'zod';
import { userOf } from '../../accounts/users';
import { ApiError } from '../../errors';
import type { Routes } from '../routeTypes';
import { hasPremium, sellDemoPremium } from '../../accounts/premium';

export const billingRoutes: Routes = (app, { db, now, standIn }) => {
  const response = { 200: userSchema };

  app.post(
    '/billing/purchase',
    { schema: { body: z.strictObject({ plan_id: planIdSchema }), response } },
    async ({ user, device, body }) => {
      if (!standIn) throw new ApiError('forbidden', 'On this server only its operator can grant premium.');
      const start = hasPremium(user, now()) ? user.premium_expires_at! : now();
      return userOf(await sellDemoPremium(db, user.id, start + PLAN_DAYS[body.plan_id] * DAY_MS), device);
    },
  );

  // The account is the record of what was bought, so to restore is to read it.
  app.post('/billing/restore', { schema: { response } }, async ({ user, device }) => userOf(user, device));
};
