import { DAY_MS, HOUR_MS } from '@fpt/core/dates';
import { describe, expect, it } from 'vitest';
import { offer, otherOffer } from '../testing/offers';
import { status, type Responder } from '../testing/peer';
import { startWatching } from '../testing/watch';

const POUND = { date: '2027-03-10', base: 'GBP', rates: { EUR: 1.17, USD: 1.3 } };

const gatewayWith =
  (rates: object | Responder, ...offers: unknown[]): Responder =>
  (call, response) => {
    if (call.path !== '/rates') return { offers };
    return typeof rates === 'function' ? rates(call, response) : rates;
  };

describe('a price in another currency', () => {
  it.each([
    { price: 74, currency: 'GBP', converted: 86.58, pushes_sent: 0 },
    { price: 68.5, currency: 'GBP', converted: 80.15, pushes_sent: 0 },
    { price: 85, currency: 'USD', converted: 76.5, pushes_sent: 1 },
  ])('$price $currency is approx. $converted EUR', async ({ price, currency, converted, pushes_sent }) => {
    const { server, gateway, alert } = await startWatching();
    gateway.respond = gatewayWith(POUND, offer(price, { currency }));
    expect(await server.check()).toMatchObject({ pushes_sent });
    expect(await alert.read()).toMatchObject({
      last_price: converted,
      last_price_approx: true,
      offers: [
        {
          price: converted,
          currency: 'EUR',
          approx: true,
          original_price: price,
          original_currency: currency,
        },
      ],
    });
  });

  it('is called approximate in the push, and competes at its converted price', async () => {
    const { server, gateway, pushes } = await startWatching();
    gateway.respond = gatewayWith(POUND, otherOffer(78, 'XY2'), offer(85, { currency: 'USD' }));
    await server.check();
    expect(pushes()).toMatchObject([{ body: expect.stringContaining('approx. €76.50 per person') }]);
  });

  it.each<[string, object | Responder]>([
    ['no rate for it', { ...POUND, base: 'USD', rates: { EUR: 0.9 } }],
    ['no rate for the alert', { ...POUND, rates: { USD: 1.3 } }],
    ['a rate of 0', { ...POUND, rates: { EUR: 0 } }],
    ['a rate 8 days old', { ...POUND, date: '2027-03-02' }],
    ['unreadable rates', { error: 'quota' }],
    ['rates that fail', status(500)],
  ])('is never compared with %s', async (_name, rates) => {
    const { server, gateway, alert } = await startWatching();
    const before = await alert.read();
    const inPounds = offer(40, { currency: 'GBP' });
    gateway.respond = gatewayWith(rates, inPounds);
    expect(await server.check()).toMatchObject({ failed: 1, pushes_sent: 0 });
    expect(await alert.read()).toEqual(before);
    gateway.respond = gatewayWith(rates, inPounds, otherOffer(95, 'XY2'));
    await server.check();
    expect(await alert.read()).toMatchObject({ last_price: 90 });
  });
});

it('asks for rates once a day, and uses the last ones for 7 days when that fails', async () => {
  const { server, gateway } = await startWatching();
  const failsAfter = async (ms: number) => (server.advanceClock(ms), (await server.check()).failed);
  const rateCalls = () => gateway.calls.filter(({ path }) => path === '/rates').length;
  gateway.respond = gatewayWith(POUND, offer(74, { currency: 'GBP' }));
  expect([await failsAfter(0), await failsAfter(22 * HOUR_MS), rateCalls()]).toEqual([0, 0, 1]);
  gateway.respond = gatewayWith(status(500), offer(74, { currency: 'GBP' }));
  expect([await failsAfter(6 * DAY_MS), await failsAfter(DAY_MS), rateCalls()]).toEqual([0, 1, 3]);
});
