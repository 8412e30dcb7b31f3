import { tmpdir } from 'node:os';
import { MINUTE_MS } from '@fpt/core/dates';
import { expect, it, onTestFinished, vi } from 'vitest';
import { clientOf, startServer } from '../testing/server';
import { buildApp } from './app';
import { refusal } from '../testing/watch';

const env = { RATE_LIMIT_PER_MINUTE: '10' };

async function answeredOf(count: number, send: () => Promise<{ status: number }>) {
  const replies = await Promise.all(Array.from({ length: count }, send));
  return replies.filter(({ status }) => status !== 429).length;
}

it("limits each user's requests apart, and says when to try again", async () => {
  const server = await startServer({ env });
  const busy = await server.signUp();
  const other = await server.signUp();
  expect(await answeredOf(12, () => busy.send('GET', '/me'))).toBe(10);
  const reply = await fetch(`${server.url}/alerts`, { headers: { authorization: `Bearer ${busy.token}` } });
  expect({ status: reply.status, body: await reply.json() }).toMatchObject(refusal(429, 'rate_limited'));
  expect(reply.headers.get('retry-after')).toMatch(/^\d+$/);
  expect(await other.send('GET', '/me')).toMatchObject({ status: 200 });
});

it('gives sign-ins a fifth, and counts wrong tokens by address', async () => {
  const { url } = await startServer({ env });
  expect(await answeredOf(4, () => clientOf(url).send('POST', '/auth/anonymous'))).toBe(2);
  expect(await answeredOf(10, () => clientOf(url, 'wrong').send('GET', '/me'))).toBe(6);
});

it('gives all fare look-ups one fifth between them', async () => {
  const user = await (await startServer({ env })).signUp();
  const lowest = '/lowest?origin=LHR&dest=BCN&from=2027-07-01&to=2027-07-01&currency=EUR';
  expect(await answeredOf(3, () => user.send('GET', lowest))).toBe(2);
  const trip = {
    origin_codes: ['LHR'],
    dest_codes: ['BCN'],
    depart_from: '2027-07-01',
    depart_to: '2027-07-01',
  };
  const replies = [
    await user.send('GET', '/explore?origin=LHR&currency=EUR'),
    await user.send('GET', '/calendar?origin=LHR&dest=BCN&month=2027-07&currency=EUR'),
    await user.send('POST', '/search', { ...trip, currency: 'EUR' }),
    await user.send('POST', '/offers/any/confirm'),
    await user.send('GET', '/me'),
  ];
  expect(replies.map(({ status }) => status)).toEqual([429, 429, 429, 429, 200]);
});

it('gives an address as many new accounts in a day as requests in a minute', async () => {
  const { url } = await startServer({ env });
  vi.useFakeTimers({ toFake: ['Date'] });
  onTestFinished(() => void vi.useRealTimers());
  const signUp = () => clientOf(url).send('POST', '/auth/anonymous');
  const made = [];
  for (let minute = 0; minute < 6; minute++) {
    vi.setSystemTime(Date.now() + MINUTE_MS);
    made.push(await answeredOf(2, signUp));
  }
  expect(made).toEqual([2, 2, 2, 2, 2, 0]);
  vi.setSystemTime(Date.now() + MINUTE_MS);
  expect((await signUp()).body.error.message).toBe(
    'Too many new accounts from this address. Try again in 24 h.',
  );
  vi.setSystemTime(Date.now() + 24 * 60 * MINUTE_MS);
  expect(await signUp()).toMatchObject({ status: 201 });
});

it('remembers a client after 5,000 others', async () => {
  const { services } = await startServer({ env: { RATE_LIMIT_PER_MINUTE: '1' } });
  const app = await buildApp(services, tmpdir());
  const statusFrom = async (remoteAddress: string) =>
    (await app.inject({ url: '/me', remoteAddress })).statusCode;
  await statusFrom('203.0.113.1');
  for (let other = 0; other <= 5000; other++) await statusFrom(`10.0.${other >> 8}.${other & 255}`);
  expect(await statusFrom('203.0.113.1')).toBe(429);
});

it('keeps replies out of shared caches, and lets a page of another origin read Retry-After', async () => {
  const server = await startServer();
  const headers = { authorization: `Bearer ${(await server.signUp()).token}`, origin: 'http://app.example' };
  const read = await fetch(`${server.url}/alerts`, { headers });
  expect(read.headers.get('cache-control')).toBe('private, no-cache');
  expect(read.headers.get('access-control-expose-headers')).toContain('Retry-After');
  const session = await fetch(`${server.url}/auth/anonymous`, { method: 'POST' });
  expect(session.headers.get('cache-control')).toBe('no-store');
});
