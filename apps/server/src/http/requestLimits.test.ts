import { expect, it } from 'vitest';
import { clientOf, startServer } from '../testing/server';
import { refusal } from '../testing/watch';

const env = { RATE_LIMIT_PER_MINUTE: '10' };

async function answeredOf(count: number, send: () => Promise<{ status: number }>) {
  const replies = await Promise.all(Array.from({ length: count }, send));
  return replies.filter(({ status }) => status !== 429).length;
}

it("limits each user's requests apart, and says when to try again", async () => {
  const server = await startServer({ env });
  const [busy, other] = [await server.signUp(), await server.signUp()];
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
