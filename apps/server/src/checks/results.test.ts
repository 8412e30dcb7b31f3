import { HOUR_MS } from '@fpt/core/dates';
import { describe, expect, it } from 'vitest';
import { flight, offer, otherOffer } from '../testing/offers';
import { status } from '../testing/peer';
import { pricesOf, saveAlert, startWatching } from '../testing/watch';

describe('a complete answer', () => {
  it('drops an offer that is no longer on sale', async () => {
    const { checkSelling, alert } = await startWatching([otherOffer(60, 'XY1'), offer(90)]);
    await checkSelling(offer(90));
    expect(await alert.read()).toMatchObject({ last_price: 90, offers: [{ price: 90 }] });
  });

  it('clears the price when nothing is on sale', async () => {
    const { checkSelling, alert } = await startWatching();
    expect(await checkSelling()).toMatchObject({ checked: 1, failed: 0 });
    expect(await alert.read()).toMatchObject({ last_price: null, offers: [], history: [{ price: 90 }] });
  });

  it('keeps the 5 cheapest offers, each once', async () => {
    const offers = [97, 91, 95, 93, 96, 92, 94].map((price) => otherOffer(price, `XY${price}`));
    const { alert } = await startWatching([...offers, ...offers]);
    expect(pricesOf((await alert.read()).offers)).toEqual([91, 92, 93, 94, 95]);
  });

  it('adds history only for a change, and always moves the time of the check', async () => {
    const { server, checkSelling, alert } = await startWatching();
    const times = new Set();
    for (const price of [90, 95, 95, 90]) {
      server.advanceClock(2 * HOUR_MS);
      await checkSelling(offer(price));
      times.add((await alert.read()).last_checked_at);
    }
    expect(times.size).toBe(4);
    expect(pricesOf((await alert.read()).history)).toEqual([90, 95, 90]);
  });
});

describe('a partial answer', () => {
  it.each([
    { name: 'replaces a higher price', stored: 90, found: 85, last_price: 85, pushes_sent: 0 },
    { name: 'leaves a lower price, with its age', stored: 90, found: 95, last_price: 90, pushes_sent: 0 },
    { name: 'renews an equal price', stored: 90, found: 90, last_price: 90, pushes_sent: 0 },
    { name: 'fills an empty price', stored: null, found: 95, last_price: 95, pushes_sent: 0 },
    {
      name: 'replaces a lower price when it notifies',
      stored: 60,
      found: 74,
      last_price: 74,
      pushes_sent: 1,
    },
  ])('$name', async ({ stored, found, last_price, pushes_sent }) => {
    const { server, gateway, alert } = await startWatching(stored ? [offer(stored)] : []);
    gateway.respond = () => ({ offers: [offer(found)], complete: false });
    server.advanceClock(HOUR_MS);
    expect(await server.check()).toMatchObject({ failed: 0, pushes_sent });
    expect(await alert.read()).toMatchObject({
      last_price,
      last_checked_at: expect.stringContaining(last_price === found ? 'T13:' : 'T12:'),
    });
  });
});

describe('when one of several calls fails', () => {
  async function checkWide(failsForHeathrow: boolean, ...offers: unknown[]) {
    const wide = { origin_nearby_km: 300, dest_nearby_km: 300 };
    const { server, gateway, alert } = await startWatching([offer(90)], wide);
    gateway.respond = (call, response) =>
      (call.body.origins.includes('LHR') && call.body.dests.includes('BCN')) === failsForHeathrow
        ? status(500)(call, response)
        : { offers };
    server.advanceClock(HOUR_MS);
    const { failed } = await server.check();
    return { failed, ...(await alert.read()) };
  }

  it('its dates keep their last price, with the time at which that was seen', async () => {
    expect(await checkWide(true)).toMatchObject({
      failed: 1,
      last_price: 90,
      last_checked_at: expect.stringContaining('T12:'),
    });
  });

  it('a rise that another call saw still counts', async () => {
    expect(await checkWide(false, offer(95))).toMatchObject({ failed: 0, last_price: 95 });
  });

  it('no fares from the others is not taken for no fares', async () => {
    expect(await checkWide(false)).toMatchObject({ failed: 1, last_price: 90 });
  });
});

describe('each alert is judged alone', () => {
  it('when another route fails', async () => {
    const { server, gateway, user, alert } = await startWatching();
    await saveAlert(server, user, { dest_codes: ['MAD'] });
    gateway.respond = (call, response) =>
      call.body.dests.includes('MAD') ? status(500)(call, response) : { offers: [offer(74)] };
    expect(await server.check()).toMatchObject({ failed: 1, pushes_sent: 1 });
    expect(await alert.read()).toMatchObject({ status: 'triggered' });
  });

  it('when two differ in cabin', async () => {
    const { server, user, checkSelling, pushes, alert } = await startWatching([], { max_price: 300 });
    const business = await saveAlert(server, user, { max_price: 300, cabin: 'business' });
    await checkSelling(offer(74, { cabin: 'economy' }), offer(400, { cabin: 'business' }));
    expect(pushes()).toMatchObject([{ data: { alert_id: alert.id } }]);
    expect(await business.read()).toMatchObject({ status: 'active', last_price: 400 });
  });

  it('when a shared reply is malformed only on the days of the other', async () => {
    const { server, user, checkSelling, alert } = await startWatching([offer(90)], {
      depart_to: '2027-07-10',
    });
    const later = await saveAlert(server, user, { depart_from: '2027-07-11' });
    const broken = offer(0, { segments: [flight()] });
    expect(await checkSelling(broken, otherOffer(74, 'XY2', '2027-07-12'))).toMatchObject({
      provider_calls: 1,
      failed: 1,
    });
    expect([(await alert.read()).last_price, (await later.read()).last_price]).toEqual([90, 74]);
  });

  it('and not at all while paused', async () => {
    const { checkSelling, alert } = await startWatching();
    await alert.edit({ status: 'paused' });
    expect(await checkSelling(offer(74))).toMatchObject({ checked: 0, provider_calls: 0 });
  });
});
