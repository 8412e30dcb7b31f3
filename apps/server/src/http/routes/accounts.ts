import { userChangeSchema } from '@fpt/core/accounts';
import { accountKeySchema, deviceSchema, sessionSchema, userSchema } from '@fpt/core/api';
import { toInstant } from '@fpt/core/dates';
import * as z from 'zod';
import { devicesOf, removeDevice } from '../../accounts/devices';
import { hasPremium } from '../../accounts/premium';
import {
  deleteUser,
  registerUser,
  renewKey,
  signInWithKey,
  updateCaller,
  userOf,
} from '../../accounts/users';
import { getsPushes } from '../../delivery/senders';
import { refuseBadSubscription } from '../../delivery/webPush/endpoints';
import { ApiError } from '../../errors';
import { idParams, noContent, type Routes } from '../routeTypes';

/** A browser names the page's origin in every PATCH. */
const appOriginSchema = z
  .string()
  .regex(/^https?:\/\/[\w.:[\]-]{1,260}$/)
  .nullable()
  .catch(null);

export const signInRoutes: Routes = (app, { db, now }, limits) => {
  app.post(
    '/auth/anonymous',
    {
      onRequest: [limits.signIn, limits.newAccount],
      schema: { security: [], response: { 201: sessionSchema } },
    },
    async (_request, reply) => reply.code(201).send(await registerUser(db, now())),
  );

  app.post(
    '/auth/key',
    {
      onRequest: limits.signIn,
      schema: { security: [], body: accountKeySchema, response: { 201: sessionSchema } },
    },
    async ({ body }, reply) => reply.code(201).send(await signInWithKey(db, body.key.trim(), now())),
  );
};

export const accountRoutes: Routes = (app, { db, now, senders, settings }) => {
  app.get('/me', { schema: { response: { 200: userSchema } } }, async ({ user, device }) =>
    userOf(user, device),
  );

  app.patch('/me', { schema: { body: userChangeSchema, response: { 200: userSchema } } }, async (request) => {
    const { body, headers } = request;
    if (body.animated_bg && !hasPremium(request.user, now())) {
      throw new ApiError('premium_required', 'The animated background is part of premium.', 'animated_bg');
    }
    if (body.push_subscription)
      await refuseBadSubscription(body.push_subscription, settings.WEB_PUSH_TRUSTED_HOSTS);
    const { user, device } = await updateCaller(db, request, body, appOriginSchema.parse(headers.origin));
    return userOf(user, device);
  });

  app.delete('/me', { schema: { response: noContent } }, async ({ user }, reply) => {
    await deleteUser(db, user.id);
    return reply.code(204).send(null);
  });

  app.post('/me/key', { schema: { response: { 201: accountKeySchema } } }, async ({ user }, reply) =>
    reply.code(201).send({ key: await renewKey(db, user.id) }),
  );

  app.get(
    '/me/devices',
    { schema: { response: { 200: z.object({ devices: z.array(deviceSchema) }) } } },
    async (request) => ({
      devices: (await devicesOf(db, request.user.id)).map((device) => ({
        id: device.id,
        name: device.name,
        created_at: toInstant(device.created_at),
        last_seen_at: toInstant(device.last_seen_at),
        is_current: device.id === request.device.id,
        gets_pushes: getsPushes(senders, device),
      })),
    }),
  );

  app.delete(
    '/me/devices/:id',
    { schema: { params: idParams, response: noContent } },
    async ({ user, params }, reply) => {
      await removeDevice(db, user.id, params.id);
      return reply.code(204).send(null);
    },
  );
};
