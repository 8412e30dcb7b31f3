import rateLimit from '@fastify/rate-limit';
import { MINUTE_MS } from '@fpt/core/dates';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from '../errors';

const COUNTERS_KEPT = 100_000;

export async function createRateLimits(app: FastifyInstance, perMinute: number) {
  await app.register(rateLimit, { global: false, cache: COUNTERS_KEPT });

  // With no key given the plugin counts by address, and an IPv6 network as one.
  const counter = (max: number, keyGenerator?: (request: FastifyRequest) => string) =>
    app.createRateLimit({
      max,
      timeWindow: MINUTE_MS,
      ...(keyGenerator && { keyGenerator }),
    });
  const byUser = (request: FastifyRequest) => request.user.id;
  const aFifth = Math.ceil(perMinute / 5);
  const lookups = counter(aFifth, byUser);

  const guard =
    (count: typeof lookups, what: string) => async (request: FastifyRequest, reply: FastifyReply) => {
      const usage = await count(request);
      if (usage.isAllowed || !usage.isExceeded) return;
      reply.header('retry-after', usage.ttlInSeconds);
      throw new ApiError('rate_limited', `Too many ${what}. Try again in ${usage.ttlInSeconds} s.`);
    };

  return {
    address: guard(counter(perMinute), 'requests'),
    user: guard(counter(perMinute, byUser), 'requests'),
    signIn: guard(counter(aFifth), 'sign-ins'),
    fareLookup: guard(lookups, 'fare look-ups'),
    async allowsFareLookup(request: FastifyRequest) {
      const usage = await lookups(request);
      return usage.isAllowed || !usage.isExceeded;
    },
  };
}
export type RateLimits = Awaited<ReturnType<typeof createRateLimits>>;
