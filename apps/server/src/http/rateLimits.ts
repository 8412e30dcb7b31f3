import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { DAY_MS, MINUTE_MS } from '@fpt/core/dates';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { rateLimited } from '../errors';

const COUNTERS_KEPT = 100_000;
const TEST_PUSHES_A_MINUTE = 6;

/** Some proxies add the client's port, which changes with each connection. An IPv6 network counts as one. */
export function addressOf({ ip = '' }: FastifyRequest): string {
  const [, ipv4, ipv6] = /^([\d.]+):\d+$|^\[(.+)\](?::\d+)?$/.exec(ip) ?? [];
  return normalizeIP(ipv4 ?? ipv6 ?? ip);
}

const byUser = (request: FastifyRequest) => request.user.id;

export async function createRateLimits(app: FastifyInstance, perMinute: number) {
  await app.register(rateLimit, { global: false });

  function counter(max: number, keyGenerator: (request: FastifyRequest) => string, timeWindow = MINUTE_MS) {
    // Each counter reads `cache` from its own options, though their type leaves it out.
    const options = { max, timeWindow, keyGenerator, cache: COUNTERS_KEPT };
    return app.createRateLimit(options);
  }
  const aFifth = Math.ceil(perMinute / 5);
  const lookups = counter(aFifth, byUser);

  const guard = (count: typeof lookups, what: string) => async (request: FastifyRequest) => {
    const usage = await count(request);
    if (usage.isAllowed || !usage.isExceeded) return;
    throw rateLimited(what, usage.ttl);
  };

  return {
    address: guard(counter(perMinute, addressOf), 'requests'),
    user: guard(counter(perMinute, byUser), 'requests'),
    signIn: guard(counter(aFifth, addressOf), 'sign-ins'),
    newAccount: guard(counter(perMinute, addressOf, DAY_MS), 'new accounts from this address'),
    testPush: guard(counter(TEST_PUSHES_A_MINUTE, byUser), 'test notifications'),
    fareLookup: guard(lookups, 'fare look-ups'),
    async allowsFareLookup(request: FastifyRequest) {
      const usage = await lookups(request);
      return usage.isAllowed || !usage.isExceeded;
    },
  };
}
export type RateLimits = Awaited<ReturnType<typeof createRateLimits>>;
