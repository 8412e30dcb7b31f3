import { userChangeSchema } from '@fpt/core/accounts';
import { sessionSchema, userSchema } from '@fpt/core/api';
import { hasPremium } from '../../accounts/premium';
import { ApiError } from '../../errors';
import type { Routes } from '../routeTypes';
import { registerUser, updateUser, userOf } from '../../accounts/users';

export const signInRoutes: Routes = (app, { db, now }, limits) => {
  app.post(
    '/auth/anonymous',
    { onRequest: limits.signIn, schema: { security: [], response: { 201: sessionSchema } } },
    async (_request, reply) => reply.code(201).send(await registerUser(db, now())),
  );
};

export const accountRoutes: Routes = (app, { db, now }) => {
  app.get('/me', { schema: { response: { 200: userSchema } } }, async ({ user }) => userOf(user));

  app.patch(
    '/me',
    { schema: { body: userChangeSchema, response: { 200: userSchema } } },
    async ({ user, body }) => {
      if (body.animated_bg && !hasPremium(user, now())) {
        throw new ApiError('premium_required', 'The animated background is part of premium.', 'animated_bg');
      }
      return userOf(await updateUser(db, user.id, body));
    },
  );
};
