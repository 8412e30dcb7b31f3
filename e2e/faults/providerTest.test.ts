import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { join } from 'node:path';
import { addDays } from '@fpt/core/dates';
import { expect, test } from 'vitest';
import { testProvider } from '../../apps/server/src/commands/providerTest/testProvider';
import { parseSettings } from '../../apps/server/src/settings';
import { silence, startPeer, status, type Responder } from '../../apps/server/src/testing/peer';
import { clientOf, startServer, temporaryFolder } from '../../apps/server/src/testing/server';
import { ONE_DATE, startExample, startRangeGateway } from './support/examples';
import type { Env } from './support/processes';
import { alertTo } from './support/world';

const AIRPORTS = { origins: 'LHR,LGW', dests: 'BCN,MAD' };

async function verdictOn(url: string, env?: Env, airports = AIRPORTS) {
  const lines: string[] = [];
  const settings = parseSettings({
    FARE_PROVIDER_URL: url,
    DATABASE_URL: join(temporaryFolder(), 'fares.db'),
    ...env,
  });
  const passed = await testProvider(settings, airports, (line) => lines.push(line)).then(
    () => true,
    (error) => (lines.push(error.message), false),
  );
  return { passed, text: lines.join('\n') };
}

/** Answers a call in its own way, with `sound` giving the range gateway's reply to any query. */
type Flaw = (sound: (changes?: object) => Promise<any>, ...call: Parameters<Responder>) => unknown;

async function verdictWith(path: string, flaw: Flaw) {
  const example = clientOf((await startRangeGateway()).url);
  const gateway = await startPeer((call, response) => {
    const sound = (changes = {}) =>
      call.body ? example.post(call.path, { ...call.body, ...changes }) : example.get(call.path);
    return call.path === path ? flaw(sound, call, response) : sound();
  });
  return verdictOn(gateway.url);
}

const inEach =
  (list: string, changes: object): Flaw =>
  async (sound) => ({ [list]: (await sound())[list].map((entry: object) => ({ ...entry, ...changes })) });
const inWatch =
  (changes: (query: any) => object): Flaw =>
  (sound, { body }) =>
    sound(body.purpose === 'watch' ? changes(body) : {});
const dearestOnly: Flaw = async (sound, { body }) => {
  const { offers } = await sound({ purpose: 'browse' });
  return { offers: offers.filter(({ id }: any) => body.purpose === 'browse' || id.endsWith('200')) };
};

const BREACHES: [string, string, Flaw, RegExp][] = [
  [
    'a web page',
    '/search',
    (_sound, _call, response) => void response.end('<html>'),
    /the reply is not JSON/,
  ],
  ['a bare list', '/search', async (sound) => (await sound()).offers, /the reply is not the contract's/],
  [
    'a price of 0',
    '/search',
    inEach('offers', { price: 0 }),
    /cannot be read: price: must be above 0 \(244 times\)/,
  ],
  ['no flights', '/search', inEach('offers', { segments: [] }), /cannot be read: segments/],
  ['no arrival', '/search', inEach('offers', { total_minutes: null }), /a flight has no arrive_at/],
  ['a plain http link', '/search', inEach('offers', { booking_url: 'http://seller.example' }), /booking_url/],
  ['a currency with no rate', '/search', inEach('offers', { currency: 'XAU' }), /no current rate/],
  [
    'a skipped pair',
    '/search',
    inWatch(() => ({ dests: ['BCN'] })),
    /browse has LGW to MAD .* watch had nothing/,
  ],
  ['skipped days', '/search', inWatch((query) => ({ depart_to: query.depart_from })), /watch had nothing/],
  ['a watch that misses the cheapest', '/search', dearestOnly, /at €\d+, but watch had €\d+/],
  [
    'an ignored return',
    '/search',
    (sound) => sound({ return_from: null }),
    /return\): no offer fits.*one way/,
  ],
  ['an ignored cabin', '/search', (sound) => sound({ cabin: 'economy' }), /business.*no offer fits.*economy/],
  ['a price for one', '/search', (sound) => sound({ passengers: 1 }), /total for the party/],
  [
    'a refusal of hints',
    '/search',
    (sound, ...call) => (call[0].body.max_hours ? status(400)(...call) : sound()),
    /hints\): it answered 400/,
  ],
  ['old rates', '/rates', async (sound) => ({ ...(await sound()), date: '2020-01-01' }), /over 7 days ago/],
  ['a missing route', '/search', (_sound, ...call) => status(404)(...call), /it answered 404/],
  ['a day that does not exist', '/calendar', inEach('days', { date: '2030-02-30' }), /cannot be read: date/],
  ['other days', '/calendar', inEach('days', { date: '2020-01-01' }), /no day lies between/],
  ['a trip in the past', '/explore', inEach('destinations', { depart_date: '2020-01-01' }), /has passed/],
];

test.for(BREACHES)('names %s in %s', async ([, path, flaw, breach]) => {
  const { passed, text } = await verdictWith(path, flaw);
  expect(passed).toBe(false);
  expect(text).toMatch(new RegExp(`^BREACH \\w+ ${path}.*${breach.source}`, 'm'));
});

const ALLOWED: [string, Flaw, string][] = [
  ['no offers', () => ({ offers: [] }), 'nothing was checked'],
  ['offers to spare', (sound, { body }) => sound({ dests: [...body.dests, 'LIS'] }), 'are ignored'],
  ['a partial reply that says so', async (sound) => ({ ...(await sound()), complete: false }), 'partial'],
];

test.for(ALLOWED)('allows %s, with a note', async ([, flaw, note]) => {
  expect(await verdictWith('/search', flaw)).toEqual({ passed: true, text: expect.stringContaining(note) });
});

test('waits out a 429', async () => {
  let refusals = 1;
  const slowDown = status(429, { 'retry-after': '1' });
  const verdict = await verdictWith('/search', (sound, ...call) =>
    refusals-- > 0 ? slowDown(...call) : sound(),
  );
  expect(verdict.passed).toBe(true);
});

test('names a gateway that hangs, and one that is not there', async () => {
  const hanging = await verdictOn((await startPeer(silence)).url, { FARE_PROVIDER_TIMEOUT_MS: '50' });
  expect(hanging).toEqual({ passed: false, text: expect.stringContaining('/rates: no answer in 50 ms') });

  const gone = createServer().listen(0, '127.0.0.1');
  await once(gone, 'listening');
  const { port } = gone.address() as AddressInfo;
  await once(gone.close(), 'close');
  expect((await verdictOn(`http://127.0.0.1:${port}`)).text).toContain('/rates: connect ECONNREFUSED');
});

test('asks about the airports that the operator names', async () => {
  const gateway = await startPeer();
  expect(await verdictOn(gateway.url, {}, { origins: 'LHR', dests: 'QQQ' })).toEqual({
    passed: false,
    text: '--dests: No airport has the code QQQ.',
  });
  await verdictOn(gateway.url, {}, { origins: 'jfk, ewr', dests: 'LAX' });
  expect(gateway.calls[1]!.body).toMatchObject({ origins: ['JFK', 'EWR'], dests: ['LAX'] });
});

test('follows the settings, and names them to a gateway that needs them', async () => {
  const { url } = await startExample('fare-gateway');
  const { passed, text } = await verdictOn(url, ONE_DATE);
  expect(passed).toBe(true);
  expect(text.match(/^note .*not offered/gm)).toHaveLength(3);
  expect(await verdictOn(url)).toEqual({
    passed: false,
    text: expect.stringContaining('so set FARE_PROVIDER_MAX_PAIRS'),
  });
});

test("counts what a full check of today's alerts takes, and its own calls toward the limit", async () => {
  const { url } = await startExample('fare-gateway');
  const env = { ...ONE_DATE, FARE_PROVIDER_URL: url, DATABASE_URL: join(temporaryFolder(), 'fares.db') };
  const server = await startServer({ env, startAt: Date.now() });
  const user = await server.signUp();
  const alert = alertTo('BCN');
  await user.post('/alerts', { ...alert, depart_to: addDays(alert.depart_from, 9) });
  await user.post('/alerts', {
    ...alert,
    depart_from: addDays(alert.depart_from, 5),
    depart_to: addDays(alert.depart_from, 14),
  });
  await server.services.settled();
  const callsToday = async () => (await user.get('/health')).fare_calls.today;
  const before = await callsToday();

  expect((await verdictOn(url, env)).text).toContain(
    "A full check of today's 2 alerts takes 15 calls: 180 a day, with one every 120 minutes.",
  );
  expect((await callsToday()) - before).toBe(8);
  expect(await verdictOn(url, { ...env, FARE_PROVIDER_CALLS_PER_DAY: '10' })).toEqual({
    passed: false,
    text: expect.stringContaining("today's FARE_PROVIDER_CALLS_PER_DAY are spent"),
  });
});
