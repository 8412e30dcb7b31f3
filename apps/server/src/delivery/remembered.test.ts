import { DAY_MS, HOUR_MS, MINUTE_MS } from '@fpt/core/dates';
import { describe, expect, it } from 'vitest';
import { dropsOf, raiseDrops } from '../testing/devices';
import { fareOn, july, ONE_DATE, sellingFares, type MarketFare } from '../testing/market';
import { status, type Responder } from '../testing/peer';
import { saveAlert, startWithPeers } from '../testing/watch';

const SHAPES = [
  ['a range source', { FARE_PROVIDER_CALLS_PER_DAY: '5000' }],
  ['a one-date source', ONE_DATE],
  ['a range source with no quota', {}],
] as const;

/** A drop to 60 on the 1st waits for its retry, and the 2nd was last seen at 75, ten hours ago. */
async function startWithWaitingDrop(env: Record<string, string>) {
  const scene = await startWithPeers(sellingFares([fareOn(1, 60), fareOn(2, 75)]), { env });
  const { server, gateway, webhook, user } = scene;
  const alert = await saveAlert(server, user, { depart_to: july(2) });
  const seenAt = server.now();
  webhook.respond = status(503);
  await server.check();
  server.advanceClock(10 * HOUR_MS);
  webhook.calls.length = 0;
  webhook.respond = status(200);

  async function confirmSelling(...fares: MarketFare[]) {
    gateway.respond = sellingFares(fares);
    const [best] = (await alert.read()).offers;
    return user.post(`/offers/${best.id}/confirm`, { alert_id: alert.id });
  }
  return { ...scene, alert, seenAt, confirmSelling };
}

describe.each(SHAPES)('when a waiting drop loses its fare, on %s', (_name, env) => {
  it('the alert says how old the price is that it falls back on', async () => {
    const { alert, seenAt, confirmSelling } = await startWithWaitingDrop(env);
    expect(await confirmSelling()).toMatchObject({ status: 'gone' });
    const { last_price, last_checked_at } = await alert.read();
    expect(last_price).toBe(75);
    expect(Date.parse(last_checked_at) - seenAt).toBeLessThan(MINUTE_MS);
  });

  it('that price is told only once it has been fetched again', async () => {
    const { server, gateway, user, pushes, confirmSelling } = await startWithWaitingDrop(env);
    await confirmSelling();
    expect(await raiseDrops(user)).toEqual([]);
    await server.services.outbox.sendDue();
    expect(pushes()).toEqual([]);
    expect(await dropsOf(user)).toMatchObject([{ state: 'over' }]);

    gateway.respond = sellingFares([fareOn(2, 77)]);
    await server.check();
    expect(pushes()).toMatchObject([{ data: { price: 77 } }]);
  });

  it('a price that the confirmation fetched is told under the same id', async () => {
    const { server, user, pushes, confirmSelling } = await startWithWaitingDrop(env);
    await confirmSelling(fareOn(1, 58));
    await server.services.outbox.sendDue();
    const [{ id }] = await dropsOf(user);
    expect(pushes()).toMatchObject([{ id, data: { price: 58 } }]);
  });
});

it('a retry does not name a date that its check could not see', async () => {
  const { server, gateway, pushes } = await startWithWaitingDrop(ONE_DATE);
  const risen = sellingFares([fareOn(1, 100)]);
  const secondDayFails: Responder = (call, response) =>
    (call.body.depart_from === july(2) ? status(500) : risen)(call, response);
  gateway.respond = secondDayFails;
  await server.check();
  expect(pushes()).toEqual([]);
});

it('a confirmation leaves an expired alert its last price', async () => {
  const day = '2027-03-11';
  const { server, user, searches } = await startWithPeers(sellingFares([fareOn(0, 70, { day })]));
  const alert = await saveAlert(server, user, { depart_from: day, depart_to: day });
  server.advanceClock(2 * DAY_MS);
  const { history } = await alert.read();
  const confirmation = await user.post(`/offers/${history[0].offer_id}/confirm`, { alert_id: alert.id });
  expect(confirmation).toMatchObject({ status: 'gone' });
  expect(await alert.read()).toMatchObject({ status: 'expired', last_price: 70 });
  expect(searches()).toHaveLength(1);
});
