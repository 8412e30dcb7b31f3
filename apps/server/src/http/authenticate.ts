import type { FastifyReply, FastifyRequest } from 'fastify';
import { findUserByToken } from '../accounts/users';
import type { UserRow } from '../db/schema';
import { ApiError } from '../errors';
import type { Services } from '../services';
import type { RateLimits } from './rateLimits';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route behind `authenticate`. */
    user: UserRow;
  }
}

export const authenticate =
  ({ db, now }: Services, limits: RateLimits) =>
  async (request: FastifyRequest, reply: FastifyReply) => {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const user = token && (await findUserByToken(db, token, now()));
    if (!user) {
      await limits.address(request, reply);
      throw new ApiError(
        'unauthorized',
        'Send "Authorization: Bearer TOKEN", with a token from POST /auth/anonymous.',
      );
    }
    request.user = user;
    await limits.user(request, reply);
  };
