import { FREE_SEARCH_WAIT_MS } from '@fpt/core/accounts';
import { describe, expect, it } from 'vitest';
import { LONDON_BARCELONA, offer, otherOffer } from '../testing/offers';
import { selling, status, type Responder } from '../testing/peer';
import { grantPremium, pricesOf, refusal, startWithPeers } from '../testing/watch';

const SEARCH = { ...LONDON_BARCELONA, max_price: undefined };
const CALENDAR = '/calendar?origin=LHR&dest=BCN&currency=EUR&month=';
const LOWEST = '/lowest?origin=LHR&dest=BCN&from=2027-07-01&to=2027-07-15&currency=EUR';
const EXPLORE = '/explore?origin=LHR&currency=EUR';

async function startPremium(respond: Responder) {
  const scene = await startWithPeers(respond);
  await grantPremium(scene.server, scene.user);
  return scene;
}

describe('a search', () => {
  it('makes a free user wait, while the source is already asked and premium is answered', async () => {
    const { server, user, searches } = await startWithPeers(selling(offer(74)));
    const premium = await server.signUp();
    await grantPremium(server, premium);
    const start = server.now();
    let isAnswered = false;
    const waiting = user.post('/search', SEARCH).finally(() => (isAnswered = true));
    expect(await premium.post('/search', SEARCH)).toMatchObject({ offers: [{ price: 74 }] });
    await expect.poll(() => searches().length, { timeout: FREE_SEARCH_WAIT_MS }).toBe(2);
    expect(isAnswered).toBe(false);
    expect(await waiting).toMatchObject({ offers: [{ price: 74 }] });
    expect(server.now() - start).toBeGreaterThanOrEqual(FREE_SEARCH_WAIT_MS);
  });

  it('gives the offers that fit, cheapest first, each ready to open', async () => {
    const onSale = selling(offer(300), offer(0), otherOffer(222, 'XY2'), otherOffer(90, 'XY3', '2027-07-16'));
    const { user, searches } = await startPremium(onSale);
    const { offers } = await user.post('/search', { ...SEARCH, passengers: 3 });
    expect(offers).toMatchObject([{ price: 222, passengers: 3 }, { price: 300 }]);
    expect(searches()).toMatchObject([{ purpose: 'browse', passengers: 3 }]);
    expect(await user.get(`/offers/${offers[1].id}`)).toEqual(offers[1]);
  });

  it('stops at the 200 cheapest, and says when there are or may be more', async () => {
    const offers = Array.from({ length: 250 }, (_, index) => otherOffer(400 - index, `XY${index}`));
    const { user } = await startPremium(() => ({ offers, complete: false }));
    const result = await user.post('/search', SEARCH);
    expect(result).toMatchObject({ has_more: true, complete: false });
    expect(pricesOf(result.offers)).toEqual(Array.from({ length: 200 }, (_, index) => 151 + index));
  });
});

it('the lowest price names no day, and is null when nothing is on sale', async () => {
  const { user, gateway } = await startWithPeers(
    selling(offer(90), otherOffer(74, 'XY2'), otherOffer(9, 'XY3', '2027-07-16')),
  );
  expect(await user.get(LOWEST)).toEqual({ min_price: 74, currency: 'EUR', approx: false });
  gateway.respond = selling();
  expect(await user.get(LOWEST)).toMatchObject({ min_price: null });
});

it('explore gives one sound card for each known place, cheapest first', async () => {
  const card = (dest_code: string, min_price: unknown, depart_date = '2027-07-09') => ({
    dest_code,
    min_price,
    depart_date,
    currency: 'EUR',
  });
  const unsound = [card('ZZZ', 5), card('LHR', 5), card('MAD', 5, '2027-03-09'), card('FCO', 0), null];
  const destinations = [card('LIS', 90), card('BCN', 80), card('BCN', '74'), ...unsound];
  const { user } = await startWithPeers(() => ({ destinations }));
  expect((await user.get(EXPLORE)).destinations).toMatchObject([
    {
      dest_code: 'BCN',
      city: 'Barcelona',
      country: 'Spain',
      min_price: 74,
      currency: 'EUR',
      return_date: null,
    },
    { dest_code: 'LIS', min_price: 90 },
  ]);
});

it('explore says when the source has no list of destinations', async () => {
  const { user } = await startWithPeers(status(404));
  expect(await user.get(EXPLORE)).toEqual({ destinations: [], offered: false });
});

it.each<[string, Responder]>([
  ['fails', status(500)],
  ['has an error in its body', () => ({ error: 'quota' })],
  ['has an error beside an empty list', () => ({ error: 'quota', offers: [], days: [], destinations: [] })],
  [
    'has only malformed entries',
    () => ({ offers: [offer(0)], days: [{ date: 'soon' }], destinations: ['BCN'] }),
  ],
])('prices are unavailable everywhere when the source %s', async (_name, respond) => {
  const { user } = await startPremium(respond);
  const unavailable = refusal(503, 'prices_unavailable');
  expect(await user.send('POST', '/search', SEARCH)).toMatchObject(unavailable);
  for (const path of [`${CALENDAR}2027-07`, LOWEST, EXPLORE]) {
    expect.soft(await user.send('GET', path), path).toMatchObject(unavailable);
  }
});
