import { describe, expect, it } from 'vitest';
import { LONDON_BARCELONA, offer, otherOffer } from '../testing/offers';
import { selling, status, type Responder } from '../testing/peer';
import { pricesOf, refusal, startWatching } from '../testing/watch';

const on = (day: string, price: number) => otherOffer(price, `XY${price}`, `2027-07-${day}`);

/** An alert whose one offer, on 9 July, has just been found gone. */
async function startWithFareGone(env?: Record<string, string>) {
  const scene = await startWatching([offer(74)], {}, { env });
  const { server, gateway, user, alert, searches } = scene;
  const [gone] = (await alert.read()).offers;
  async function ask(route: string, respond: Responder, body: object = { alert_id: alert.id }) {
    gateway.respond = respond;
    gateway.calls.length = 0;
    server.advanceClock(1000);
    return user.send('POST', `/offers/${gone.id}/${route}`, body);
  }
  expect((await ask('confirm', selling())).body.status).toBe('gone');
  await server.services.settled();
  expect(searches()).toHaveLength(1);
  return { ...scene, widen: (respond: Responder, body?: object) => ask('alternatives', respond, body) };
}

describe('the wider alternatives of an alert', () => {
  it('come from its other days, and correct it, though the search still lists the gone fare', async () => {
    const { alert, widen } = await startWithFareGone();
    const { body } = await widen(
      selling(offer(74), on('02', 90), on('12', 82), on('13', 95), on('14', 99), on('16', 40)),
    );
    expect([pricesOf(body.alternatives), body.complete]).toEqual([[82, 90, 95], true]);
    expect(await alert.read()).toMatchObject({ last_price: 82 });
  });

  it.each<[string, Responder]>([
    ['fails', status(500)],
    ['is incomplete and empty', () => ({ offers: [], complete: false })],
  ])(
    'are unavailable when the search %s, and the alert does not claim that none exist',
    async (_name, respond) => {
      const { alert, widen } = await startWithFareGone();
      expect(await widen(respond)).toMatchObject(refusal(503, 'prices_unavailable'));
      expect(await alert.read()).toMatchObject({ last_price: null, last_checked_at: null });
    },
  );

  it('are none only when the whole trip has none', async () => {
    const { alert, widen } = await startWithFareGone();
    expect((await widen(selling())).body).toEqual({ alternatives: [], complete: true });
    expect(await alert.read()).toMatchObject({ last_price: null, last_checked_at: expect.any(String) });
  });

  it('take only the nearest dates on a source that answers one date a call', async () => {
    const { widen, searches } = await startWithFareGone({ FARE_PROVIDER_MAX_DAYS: '1' });
    const { body } = await widen(({ body }) => ({
      offers: body.depart_from === '2027-07-01' ? [on('01', 50)] : [],
    }));
    expect(body).toEqual({ alternatives: [], complete: false });
    const days = searches().map(({ depart_from }) => Number(depart_from.slice(8)));
    expect(days.sort((a, b) => a - b)).toEqual([6, 7, 8, 9, 10, 11, 12]);
  });
});

describe('the wider alternatives of a search', () => {
  const search = {
    ...LONDON_BARCELONA,
    max_price: undefined,
    depart_from: '2027-07-09',
    depart_to: '2027-07-10',
  };

  it("are that search's other flights, for the party asked", async () => {
    const { widen, searches } = await startWithFareGone();
    const { body } = await widen(selling(on('10', 190), on('10', 180), on('11', 40)), {
      search,
      passengers: 2,
    });
    expect(body.alternatives).toMatchObject([{ price: 180, passengers: 2 }, { price: 190 }]);
    expect(searches()).toMatchObject([{ depart_to: '2027-07-10', passengers: 2, purpose: 'browse' }]);
  });

  it('are not searched for a trip that the fare is no part of, or that breaks a rule', async () => {
    const { widen, searches } = await startWithFareGone();
    expect(
      (await widen(selling(), { search: { ...search, dest_codes: ['JFK'] } })).body.alternatives,
    ).toEqual([]);
    expect(searches()).toEqual([]);
    const endless = { ...search, return_from: '2027-07-20', return_to: '9000-01-01' };
    expect(await widen(selling(), { search: endless })).toMatchObject(refusal(400, 'invalid', 'return_to'));
  });
});
