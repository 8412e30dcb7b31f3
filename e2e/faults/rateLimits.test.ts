import { expect, test } from 'vitest';
import { install, type Env } from './support/processes';

/** A server that allows one address two sign-ins a minute. Gives the statuses of a row of sign-ins. */
async function signIns(env: Env, attempts: Env[]): Promise<number[]> {
  const { url } = await install({ RATE_LIMIT_PER_MINUTE: '10', ...env }).serve();
  const statuses = [];
  for (const headers of attempts)
    statuses.push((await fetch(`${url}/auth/anonymous`, { method: 'POST', headers })).status);
  return statuses;
}

const forwardedFor = (...chains: string[]) => chains.map((chain) => ({ 'x-forwarded-for': chain }));
const BEHIND_PROXY = { TRUSTED_PROXIES: 'loopback' };

test.for<[string, Env]>([
  ['no proxy is declared', {}],
  ['the caller is not the declared proxy', { TRUSTED_PROXIES: '192.0.2.0/24' }],
])('forwarding headers count for nothing when %s', async ([, env]) => {
  const forged = ['203.0.113.1', '203.0.113.2', '203.0.113.3'].map((address) => ({
    'x-forwarded-for': address,
    'x-real-ip': address,
    forwarded: `for=${address}`,
  }));
  expect(await signIns(env, forged)).toEqual([201, 201, 429]);
});

test('behind a declared proxy each client has its own limit', async () => {
  const attempts = forwardedFor('203.0.113.1', '203.0.113.1', '203.0.113.1', '203.0.113.2');
  expect(await signIns(BEHIND_PROXY, attempts)).toEqual([201, 201, 429, 201]);
});

test.for<[string, (n: number) => string]>([
  ['addresses of its own making before the one that the proxy adds', (n) => `198.51.100.${n}, 203.0.113.1`],
  ['other addresses in its IPv6 network', (n) => `2001:db8::${n}`],
  ['other ports, where the proxy names them', (n) => `203.0.113.1:500${n}`],
  ['other ports of an IPv6 address', (n) => `[2001:db8::1]:500${n}`],
])('behind a declared proxy a client gains nothing by %s', async ([, chain]) => {
  expect(await signIns(BEHIND_PROXY, forwardedFor(...[1, 2, 3].map(chain)))).toEqual([201, 201, 429]);
});
