import type { FastifyRequest } from 'fastify';
import { hasEnded, tokenEnded } from '../accounts/devices';
import { findCaller, type Caller } from '../accounts/users';
import { ApiError } from '../errors';
import type { Services } from '../services';
import type { RateLimits } from './rateLimits';

declare module 'fastify' {
  /** Both are set on every route behind `authenticate`. */
  interface FastifyRequest {
    user: Caller['user'];
    device: Caller['device'];
  }
}

export const authenticate =
  ({ db, now }: Services, limits: RateLimits) =>
  async (request: FastifyRequest) => {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const caller = token && (await findCaller(db, token, now()));
    if (!caller) {
      await limits.address(request);
      if (token && (await hasEnded(db, token))) throw tokenEnded();
      throw new ApiError(
        'unauthorized',
        'Send "Authorization: Bearer TOKEN", with a token from POST /auth/anonymous.',
      );
    }
    request.user = caller.user;
    request.device = caller.device;
    await limits.user(request);
  };
