import { DAY_MS } from '@fpt/core/dates';
import { describe, expect, it } from 'vitest';
import { raiseDrops } from '../testing/devices';
import { fareOn, july, ONE_DATE, sellingFares } from '../testing/market';
import { status } from '../testing/peer';
import { saveAlert, startWithPeers } from '../testing/watch';

const startAt = Date.parse('2027-06-30T12:00Z');

describe.each([
  ['with no quota', {}],
  ['under a quota', ONE_DATE],
])('when the cheapest flight has left, %s', (_name, env) => {
  it.each([
    { name: 'weekday', back: undefined, trip: { depart_weekdays: [5] } },
    { name: 'return day', back: july(2), trip: { return_from: july(2), return_to: july(2) } },
  ])('an alert past its last $name has no fares, and no drop to raise', async ({ back, trip }) => {
    const { server, user } = await startWithPeers(sellingFares([fareOn(2, 70, { back })]), { env, startAt });
    await user.patch('/me', { push_token: null });
    const alert = await saveAlert(server, user, { depart_to: july(7), ...trip });
    expect(await server.check()).toMatchObject({ drops_listed: 1 });
    server.advanceClock(3 * DAY_MS);
    expect(await server.check()).toMatchObject({ provider_calls: 0 });
    expect(await alert.read()).toMatchObject({ last_price: null, last_checked_at: expect.any(String) });
    expect(await raiseDrops(user)).toEqual([]);
  });

  it.each([
    {
      later: [fareOn(6, 120)],
      expected: { last_price: 120, last_checked_at: expect.stringMatching('06-30') },
    },
    { later: [], expected: { last_price: null, last_checked_at: null } },
  ])('an alert with no answer falls back on $expected.last_price', async ({ later, expected }) => {
    const { server, gateway, user } = await startWithPeers(sellingFares([fareOn(2, 90), ...later]), {
      env,
      startAt,
    });
    const alert = await saveAlert(server, user, { depart_to: july(7) });
    gateway.respond = status(500);
    server.advanceClock(3 * DAY_MS);
    await server.check();
    expect(await alert.read()).toMatchObject(expected);
  });
});
