import { DAY_MS, MINUTE_MS } from '@fpt/core/dates';
import { describe, expect, it } from 'vitest';
import { LONDON_BARCELONA, offer } from '../testing/offers';
import { selling, silence, status } from '../testing/peer';
import type { TestServer, TestUser } from '../testing/server';
import { grantPremium, refusal, startWithPeers } from '../testing/watch';

const ONE_DATE = { FARE_PROVIDER_MAX_PAIRS: '1', FARE_PROVIDER_MAX_DAYS: '1' };
const FIFTEEN_DAYS = { ...LONDON_BARCELONA, max_price: undefined };
const SIXTY_DAYS = { ...FIFTEEN_DAYS, depart_to: '2027-08-29' };
const ONE_DAY = { ...FIFTEEN_DAYS, depart_from: '2027-07-09', depart_to: '2027-07-09' };

async function premiumUser(server: TestServer) {
  const user = await server.signUp();
  await grantPremium(server, user);
  return user;
}

async function startSearching(env: Record<string, string>) {
  const scene = await startWithPeers(selling(offer(74)), { env: { ...ONE_DATE, ...env } });
  await grantPremium(scene.server, scene.user);
  return scene;
}

const search = (user: TestUser, trip: object) => user.send('POST', '/search', trip);

it('searches a one-date source a date at a time, and joins the answers', async () => {
  const { user, searches } = await startSearching({});
  expect((await search(user, FIFTEEN_DAYS)).body).toMatchObject({ offers: [{ price: 74 }], complete: true });
  expect(new Set(searches().map((query) => query.depart_from + query.depart_to)).size).toBe(15);
  expect(await user.get('/health')).toMatchObject({ fare_calls: { today: 15, limit: 5000 } });
});

it('refuses a search that is too wide before any call, and says how to narrow it', async () => {
  const { user, searches } = await startSearching({ FARE_PROVIDER_CALLS_PER_DAY: '1000' });
  const reply = await search(user, SIXTY_DAYS);
  expect(reply).toMatchObject(refusal(400, 'invalid', 'depart_to'));
  expect(reply.body.error.message).toContain('pick at most 20 departure days');
  expect(searches()).toEqual([]);
});

it('refuses an alert that every cycle would spend thousands of calls on, unless a daily limit holds it', async () => {
  const wide = {
    ...SIXTY_DAYS,
    max_price: 80,
    origin_nearby_km: 300,
    dest_codes: ['FRA'],
    dest_nearby_km: 300,
  };
  const stay = { nights_min: 7, nights_max: 7 };
  const env = { RATE_LIMIT_PER_MINUTE: '300' };
  const { user } = await startWithPeers(selling(), { env });
  expect(await user.send('POST', '/alerts', { ...wide, ...stay })).toMatchObject(
    refusal(400, 'invalid', 'depart_to'),
  );
  const { id } = await user.post('/alerts', wide);
  expect(await user.send('PATCH', `/alerts/${id}`, stay)).toMatchObject(refusal(400, 'invalid', 'depart_to'));

  const limited = await startWithPeers(selling(), { env: { ...env, FARE_PROVIDER_CALLS_PER_DAY: '100' } });
  expect(await limited.user.send('POST', '/alerts', { ...wide, ...stay })).toMatchObject({ status: 201 });
});

describe('shares count calls, not requests', () => {
  it('for an account, which can still confirm, and earns them back', async () => {
    const { server, user } = await startSearching({
      FARE_PROVIDER_CALLS_PER_DAY: '1000000',
      RATE_LIMIT_PER_MINUTE: '120',
    });
    const { body } = await search(user, SIXTY_DAYS);
    await search(user, SIXTY_DAYS);
    expect(await search(user, SIXTY_DAYS)).toMatchObject(refusal(429, 'rate_limited'));
    expect(await user.post(`/offers/${body.offers[0].id}/confirm`)).toMatchObject({ status: 'same' });
    server.advanceClock(3 * MINUTE_MS);
    expect(await search(user, SIXTY_DAYS)).toMatchObject({ status: 200 });
  });

  it('for an address, however many accounts it makes', async () => {
    const { server, searches } = await startSearching({ FARE_PROVIDER_CALLS_PER_DAY: '1000' });
    const statuses = [];
    for (let account = 0; account < 8; account++)
      statuses.push((await search(await premiumUser(server), FIFTEEN_DAYS)).status);
    expect(statuses).toEqual([200, 200, 200, 200, 200, 200, 429, 429]);
    expect(searches()).toHaveLength(90);
  });
});

it('makes no call past the daily limit, and starts again the next day', async () => {
  const { server, user, gateway } = await startSearching({ FARE_PROVIDER_CALLS_PER_DAY: '20' });
  const { body } = await search(user, ONE_DAY);
  while (await server.services.fares.quota!.take('confirm'));
  expect(await search(user, ONE_DAY)).toMatchObject(refusal(503, 'prices_unavailable'));
  expect(await user.send('GET', '/explore?origin=LHR&currency=EUR')).toMatchObject({ status: 503 });
  expect(await user.post(`/offers/${body.offers[0].id}/confirm`)).toMatchObject({ status: 'unknown' });
  expect(gateway.calls).toHaveLength(1);
  server.advanceClock(DAY_MS);
  expect(await search(user, ONE_DAY)).toMatchObject({ status: 200 });
});

it('cancels the calls of a client that hangs up, and gives it back those never sent', async () => {
  const { server, user, gateway } = await startSearching({ FARE_PROVIDER_CONCURRENCY: '2' });
  gateway.respond = silence;
  const hangUp = new AbortController();
  const headers = { authorization: `Bearer ${user.token}` };
  const sent = fetch(`${server.url}/search`, {
    method: 'POST',
    headers,
    body: JSON.stringify(SIXTY_DAYS),
    signal: hangUp.signal,
  });
  await expect.poll(() => gateway.calls.length).toBe(2);
  hangUp.abort();
  await sent.catch(() => {});

  gateway.respond = selling(offer(74));
  for (let again = 0; again < 4; again++)
    expect(await search(user, SIXTY_DAYS)).toMatchObject({ status: 200 });
  expect(gateway.calls).toHaveLength(2 + 4 * 60);
});

it('believes a 404 from an optional call for an hour, unless that call has been answered', async () => {
  const { server, gateway } = await startSearching({});
  gateway.respond = status(404);
  const explore = () =>
    server.services.fares.explore({ origin: 'LHR', currency: 'EUR' }, { urgency: 'search' });
  expect([await explore(), await explore(), gateway.calls.length]).toEqual([null, null, 1]);
  server.advanceClock(61 * MINUTE_MS);
  gateway.respond = () => ({ destinations: [] });
  expect(await explore()).toEqual([]);
  gateway.respond = status(404);
  expect([await explore(), await explore(), gateway.calls.length]).toEqual([null, null, 4]);
});

it('reads large replies one at a time', async () => {
  const { server, gateway } = await startWithPeers();
  gateway.respond = () => ({ offers: [offer(74)], padding: 'x'.repeat(2 ** 20) });
  const query = { ...ONE_DAY, origins: ['LHR'], dests: ['BCN'], passengers: 1, purpose: 'watch' } as never;
  const steps: string[] = [];
  const keep = async () => {
    steps.push('start');
    await expect.poll(() => gateway.calls.length).toBe(3);
    await new Promise((resolve) => setTimeout(resolve, 20));
    steps.push('end');
  };
  await Promise.all([1, 2, 3].map(() => server.services.fares.search(query, { urgency: 'check' }, keep)));
  expect(steps.join(' ')).toBe('start end start end start end');
});
