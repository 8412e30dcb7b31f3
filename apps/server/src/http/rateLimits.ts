import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { MINUTE_MS } from '@fpt/core/dates';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from '../errors';

const COUNTERS_KEPT = 100_000;
const TEST_PUSHES_A_MINUTE = 6;

/** Some proxies add the client's port, which changes with each connection. An IPv6 network counts as one. */
export function addressOf({ ip = '' }: FastifyRequest): string {
  const [, ipv4, ipv6] = /^([\d.]+):\d+$|^\[(.+)\](?::\d+)?$/.exec(ip) ?? [];
  return normalizeIP(ipv4 ?? ipv6 ?? ip);
}

const byUser = (request: FastifyRequest) => request.user.id;

export async function createRateLimits(app: FastifyInstance, perMinute: number) {
  await app.register(rateLimit, { global: false, cache: COUNTERS_KEPT });

  const counter = (max: number, keyGenerator: (request: FastifyRequest) => string) =>
    app.createRateLimit({ max, timeWindow: MINUTE_MS, keyGenerator });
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
    address: guard(counter(perMinute, addressOf), 'requests'),
    user: guard(counter(perMinute, byUser), 'requests'),
    signIn: guard(counter(aFifth, addressOf), 'sign-ins'),
    testPush: guard(counter(TEST_PUSHES_A_MINUTE, byUser), 'test notifications'),
    fareLookup: guard(lookups, 'fare look-ups'),
    async allowsFareLookup(request: FastifyRequest) {
      const usage = await lookups(request);
      return usage.isAllowed || !usage.isExceeded;
    },
  };
}
export type RateLimits = Awaited<ReturnType<typeof createRateLimits>>;
