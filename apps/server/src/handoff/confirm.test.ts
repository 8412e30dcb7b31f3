import { DAY_MS, HOUR_MS } from '@fpt/core/dates';
import { describe, expect, it } from 'vitest';
import { flight, flightBack, offer, otherOffer } from '../testing/offers';
import { selling, status, type Responder } from '../testing/peer';
import { holdFirstCall, pricesOf, refusal, startConfirming } from '../testing/watch';

const FRESH_LINK = 'https://seller.example/fresh';

describe('confirming an offer', () => {
  it.each([
    [74, 'same'],
    [73.99, 'cheaper'],
    [110, 'dearer'],
  ])('at %d is %s, with the fresh link', async (price, expected) => {
    const { user, old, confirm } = await startConfirming();
    const answer = await confirm(selling(offer(price, { id: 'another', booking_url: FRESH_LINK })));
    expect(answer).toMatchObject({
      status: expected,
      offer: { price, booking_url: FRESH_LINK },
      previous_price: 74,
      schedule_changed: false,
      alternatives: [],
    });
    expect(answer.offer.id === old.id).toBe(expected === 'same');
    expect(await user.get(`/offers/${answer.offer.id}`)).toEqual(answer.offer);
    expect(await user.get(`/offers/${old.id}`)).toMatchObject({ price: 74 });
  });

  it("asks for all that the source has on the offer's airports, days, cabin and party", async () => {
    const trip = {
      cabin: 'business',
      return_from: '2027-07-18',
      return_to: '2027-07-22',
      origin_nearby_km: 50,
    };
    const { confirm, searches } = await startConfirming(
      [offer(74, { return_segments: [flightBack()] })],
      trip,
    );
    expect(await confirm(selling(offer(74, { return_segments: [flightBack()] })))).toMatchObject({
      status: 'same',
    });
    expect(searches().at(-1)).toMatchObject({
      origins: ['LHR'],
      dests: ['BCN'],
      depart_from: '2027-07-09',
      depart_to: '2027-07-09',
      return_from: '2027-07-20',
      return_to: '2027-07-20',
      cabin: 'business',
      passengers: 1,
      purpose: 'browse',
    });
  });

  it('says when the times moved', async () => {
    const { old, confirm } = await startConfirming();
    const answer = await confirm(
      selling(offer(74, { segments: [flight({ depart_at: '2027-07-09T06:10+01:00' })] })),
    );
    expect(answer).toMatchObject({ status: 'same', schedule_changed: true, offer: { total_minutes: 155 } });
    expect(answer.offer.id).not.toBe(old.id);
  });

  it.each([
    ['a padded number', { flight_no: '0412' }],
    ['a number with stray characters', { flight_no: ' xy-412* ' }],
  ])('knows its flight under %s', async (_name, changes) => {
    const { confirm } = await startConfirming();
    expect(await confirm(selling(offer(74, { segments: [flight(changes)] })))).toMatchObject({
      status: 'same',
    });
  });

  it('knows a connection that moved past midnight', async () => {
    const leavingParis = (depart_at: string) =>
      offer(74, {
        segments: [
          flight({ to_code: 'CDG' }),
          flight({ flight_no: 'XY9', from_code: 'CDG', depart_at, arrive_at: '2027-07-10T02:00+02:00' }),
        ],
      });
    const { confirm } = await startConfirming([leavingParis('2027-07-09T23:50+02:00')]);
    const answer = await confirm(selling(leavingParis('2027-07-10T00:10+02:00')));
    expect(answer).toMatchObject({ status: 'same', schedule_changed: true });
  });

  it('asks about both airports when the way back uses another', async () => {
    const openJaw = offer(74, { return_segments: [{ ...flightBack(), to_code: 'STN' }] });
    const { confirm } = await startConfirming([openJaw], {
      origin_codes: ['LHR', 'STN'],
      nights_min: 11,
      nights_max: 11,
    });
    const answer = await confirm(({ body }) => ({ offers: body.origins.includes('STN') ? [openJaw] : [] }));
    expect(answer.status).toBe('same');
  });

  it.each([
    [222, 'same'],
    [240, 'dearer'],
    [210, 'cheaper'],
  ])('for three at %d in all is %s a person', async (price, expected) => {
    const { confirm, searches } = await startConfirming();
    expect(await confirm(selling(offer(price)), { passengers: 3 })).toMatchObject({
      status: expected,
      previous_price: 74,
      offer: { price, passengers: 3 },
    });
    expect(searches().at(-1)).toMatchObject({ passengers: 3 });
  });

  it('is gone with up to 3 different alternatives that have no more stops', async () => {
    const { user, old, confirm } = await startConfirming();
    const withStop = offer(20, {
      segments: [
        flight({ to_code: 'CDG' }),
        flight({
          from_code: 'CDG',
          depart_at: '2027-07-09T11:00+02:00',
          arrive_at: '2027-07-09T13:00+02:00',
        }),
      ],
    });
    const others = [99, 85, 85, 120, 91].map((price) => otherOffer(price, `XY${price}`));
    const answer = await confirm(selling(withStop, otherOffer(30, 'XY412', '2027-07-10'), ...others));
    expect(answer).toMatchObject({ status: 'gone', offer: old, previous_price: 74 });
    expect(pricesOf(answer.alternatives)).toEqual([85, 91, 99]);
    for (const each of answer.alternatives) expect(await user.get(`/offers/${each.id}`)).toEqual(each);
  });

  it('is gone once the flight has left', async () => {
    const { server, confirm } = await startConfirming();
    server.advanceClock(Date.parse('2027-07-09T06:40+01:00') + HOUR_MS - server.now());
    expect(await confirm(selling(offer(74)))).toMatchObject({ status: 'gone' });
    server.advanceClock(DAY_MS);
    expect(await confirm(status(500))).toMatchObject({ status: 'gone', alternatives: [] });
  });

  it.each<[string, Responder]>([
    ['the source fails', status(500)],
    ['the body is an error', () => ({ error: 'quota' })],
    ['an incomplete reply lacks the flight', () => ({ offers: [otherOffer(90, 'XY2')], complete: false })],
    ['the only offer is malformed', selling(offer(0))],
    ['its currency has no rate', selling(offer(60, { currency: 'GBP' }), otherOffer(90, 'XY2'))],
  ])('is unknown when %s, and the alert is left alone', async (_name, respond) => {
    const { alert, old, confirm } = await startConfirming();
    const before = await alert.read();
    const answer = await confirm(respond, { alert_id: alert.id });
    expect(answer).toMatchObject({ status: 'unknown', offer: old, alternatives: [] });
    expect(await alert.read()).toEqual(before);
  });

  it('trusts an incomplete reply that has the flight', async () => {
    const { confirm } = await startConfirming();
    expect(await confirm(() => ({ offers: [offer(74)], complete: false }))).toMatchObject({ status: 'same' });
  });

  it('shares one call among travellers who ask at the same moment', async () => {
    const { server, gateway, old, searches } = await startConfirming();
    const users = await Promise.all([1, 2, 3].map(server.signUp));
    const call = holdFirstCall(selling(offer(74)));
    gateway.respond = call.respond;
    const before = searches().length;
    const answers = Promise.all(users.map((user) => user.post(`/offers/${old.id}/confirm`)));
    await call.arrived;
    // A whole round trip for each, so that every confirm has reached the server.
    for (const user of users) await user.get('/me');
    call.release();
    expect(await answers).toMatchObject([{ status: 'same' }, { status: 'same' }, { status: 'same' }]);
    expect(searches()).toHaveLength(before + 1);
  });

  it('is not found for an offer that is not stored', async () => {
    const { user } = await startConfirming();
    expect(await user.send('GET', '/offers/of_81')).toMatchObject(refusal(404, 'not_found'));
    expect(await user.send('POST', '/offers/of_81/confirm')).toMatchObject(refusal(404, 'not_found'));
  });
});

describe('of several fares on the same flights', () => {
  const sold = (price: number, seller: string | undefined, checked?: number, changes = {}) =>
    offer(price, { seller, bags: checked === undefined ? undefined : { cabin: 1, checked }, ...changes });
  const NO_LINK = { booking_url: null };

  it.each<[string, unknown, unknown[], object, otherFares: number[]]>([
    [
      'the one with a bag stays the one with a bag',
      sold(110, 'A', 1),
      [sold(74, 'A', 0), sold(110, 'A', 1), sold(105, 'B', 1)],
      { status: 'same', seller_changed: false, offer: { price: 110, bags: { checked: 1 } } },
      [74, 105],
    ],
    [
      'a cheaper seller with no link changes nothing',
      sold(74, 'A', 0),
      [sold(73, 'B', 0, NO_LINK), sold(74, 'A', 0)],
      { status: 'same', offer: { seller: 'A', booking_url: expect.any(String) } },
      [73],
    ],
    [
      'fares that state nothing are told apart by price',
      sold(110, undefined),
      [sold(74, undefined), sold(110, undefined)],
      { status: 'same' },
      [74],
    ],
    [
      'a seller that is gone gives way to the cheapest bookable one that includes no less',
      sold(110, 'A', 1),
      [
        sold(70, 'B', 0),
        sold(100, 'C', 1, NO_LINK),
        sold(105, 'D', 1, { self_transfer: true }),
        sold(120, 'E', 2),
      ],
      { status: 'dearer', seller_changed: true, offer: { price: 120, seller: 'E' } },
      [70, 100, 105],
    ],
    [
      'a seller that now states its bags still has the fare',
      sold(74, 'A'),
      [sold(74, 'A', 1)],
      { status: 'same', seller_changed: false },
      [],
    ],
    [
      'a fare with no like is gone, and the rest come first',
      sold(110, 'A', 1),
      [otherOffer(50, 'XY2'), sold(74, 'A', 0), sold(75, 'B', 0), sold(150, 'A', 2)],
      { status: 'gone', alternatives: [{ price: 74 }, { price: 75 }, { price: 50 }] },
      [74, 75, 150],
    ],
  ])('%s', async (_name, chosen, onSale, expected, otherFares) => {
    const { user, confirm } = await startConfirming([chosen]);
    const answer = await confirm(selling(...onSale));
    expect(answer).toMatchObject(expected);
    expect(pricesOf(answer.other_fares)).toEqual(otherFares);
    for (const each of answer.other_fares) expect(await user.get(`/offers/${each.id}`)).toEqual(each);
  });

  it("another seller's in a partial reply is no rise", async () => {
    const { confirm } = await startConfirming([sold(74, 'A', 0)]);
    const answer = await confirm(() => ({ offers: [sold(120, 'B', 0)], complete: false }));
    expect(answer).toMatchObject({ status: 'unknown', offer: { price: 74 } });
  });
});

describe('links', () => {
  it('stay with their own offers when the source repeats an id', async () => {
    const { user, alert, checkSelling } = await startConfirming([
      otherOffer(74, 'XY1'),
      otherOffer(76, 'XY2'),
    ]);
    const { offers } = await alert.read();
    await checkSelling(otherOffer(74, 'XY3'));
    const stored = await Promise.all(offers.map(({ id }: { id: string }) => user.get(`/offers/${id}`)));
    expect(stored).toMatchObject([
      { price: 74, booking_url: 'https://seller.example/book/XY1' },
      { price: 76, booking_url: 'https://seller.example/book/XY2' },
    ]);
  });

  it('become null when they are unsafe, and the fare stands', async () => {
    const { confirm } = await startConfirming();
    for (const booking_url of [
      'javascript:alert(1)',
      'intent://book#Intent;end',
      'http://seller.example/',
      'https://user@seller.example/',
      '//seller.example/',
      '/sample-seller',
      '/sample-seller/abc',
      42,
      undefined,
    ]) {
      const answer = await confirm(selling(offer(74, { booking_url })));
      expect(answer, String(booking_url)).toMatchObject({ status: 'same', offer: { booking_url: null } });
    }
  });
});
