/** Under a quota, a call also sees dates that it was not made for. */
import { HOUR_MS } from '@fpt/core/dates';
import { expect, it } from 'vitest';
import { fareOn, july, ONE_DATE, sellingFares } from '../testing/market';
import { status, type Responder } from '../testing/peer';
import { saveAlert, startWithPeers } from '../testing/watch';

it.each([
  { name: 'sold out', price: null, expected: 100 },
  { name: 'dearer', price: 200, expected: 100 },
  { name: 'as it was', price: 85, expected: 85 },
])('an alert whose best date another found $name costs $expected', async ({ price, expected }) => {
  const env = { ...ONE_DATE, FARE_PROVIDER_MAX_PAIRS: '2' };
  const { server, gateway, user } = await startWithPeers(sellingFares([fareOn(1, 85), fareOn(2, 100)]), {
    env,
  });
  const alert = await saveAlert(server, user, { depart_to: july(2) });
  server.advanceClock(HOUR_MS);

  // The other's five cheaper fares leave Heathrow's date with a price, but with no offer stored.
  const fromGatwick = [6, 7, 8, 9, 10].map((hour) => fareOn(1, 50, { from: 'LGW', hour }));
  const fares = [...fromGatwick, ...(price ? [fareOn(1, price)] : []), fareOn(2, 100)];
  const browsing: Responder = (call, response) =>
    sellingFares(fares)({ ...call, body: { ...call.body, purpose: 'browse' } }, response);
  gateway.respond = browsing;
  await saveAlert(server, await server.signUp(), { origin_codes: ['LHR', 'LGW'], depart_to: july(1) });

  gateway.respond = (call, response) =>
    (call.body.depart_from === july(1) ? status(500) : browsing)(call, response);
  await server.check();
  expect(await alert.read()).toMatchObject({ last_price: expected });
});

it('a cheap day on which an alert cannot leave does not draw the calls to it', async () => {
  const fridaysAndATuesday = [fareOn(2, 200), fareOn(6, 50), fareOn(9, 200)];
  const { server, gateway, user, searches } = await startWithPeers(
    sellingFares([...fridaysAndATuesday, fareOn(1, 85, { to: 'MAD' })]),
    // One call comes due every two hours.
    { env: { FARE_PROVIDER_CALLS_PER_DAY: '14' }, startAt: Date.parse('2027-03-09T23:59Z') },
  );
  await saveAlert(server, user, { depart_to: july(9), depart_weekdays: [5] });
  await saveAlert(server, user, { dest_codes: ['MAD'], depart_to: july(1) });
  gateway.calls.length = 0;
  for (let cycle = 0; cycle < 4; cycle++) {
    server.advanceClock(2 * HOUR_MS);
    await server.check();
  }
  expect(searches().flatMap(({ dests }) => dests)).toEqual(Array(4).fill('MAD'));
});
