import { describeFlights, movedFlights } from '@fpt/core/itineraries';
import escapeHtml from 'escape-html';
import { describe, expect, it } from 'vitest';
import { flight, offer } from '../testing/offers';
import { startServer } from '../testing/server';
import { refusal, saveAlert, startWatching } from '../testing/watch';

const RETURN = { return_from: '2027-07-20', return_to: '2027-07-27' };

async function startDemo(changes = {}, offers?: unknown[]) {
  const server = await startServer();
  server.services.standIn!.script.offers = offers;
  const user = await server.signUp();
  const alert = await saveAlert(server, user, changes);
  const [best] = (await alert.read()).offers;
  const drop = (as = user) => as.send('POST', '/demo/drop', { alert_id: alert.id });
  async function confirmAfter(change: object) {
    expect(await user.send('POST', '/demo/fare', { offer_id: best.id, ...change })).toEqual({ status: 204 });
    return user.post(`/offers/${best.id}/confirm`, { alert_id: alert.id });
  }
  return { server, user, alert, best, drop, confirmAfter };
}

describe('a simulated drop', () => {
  it.each([
    {},
    RETURN,
    { max_price: 5000 },
    { max_price: 0.5 },
    { currency: 'JPY', max_price: 9000 },
    { cabin: 'first', stops: 'direct', origin_nearby_km: 60 },
    { dest_codes: ['SYD'], ...RETURN },
    { passengers: 4, checked_bag: true, earliest_departure: '09:00', nights_min: 7, nights_max: 10 },
  ])('on an alert with %j notifies each time, with a fare that stands', async (changes) => {
    const { server, user, drop } = await startDemo(changes);
    const first = (await drop()).body;
    const second = (await drop()).body;
    expect(second).toMatchObject({ status: 'triggered', last_notified_price: second.last_price });
    expect(second.last_price).toBeLessThan(first.last_price);
    await server.check();
    const { notifications } = await user.get('/notifications');
    expect(notifications).toHaveLength(2);
    expect(await user.post(`/offers/${notifications[0].offer_id}/confirm`)).toMatchObject({
      status: 'same',
      offer: { price: second.last_price * second.passengers },
    });
  });

  it('takes a budget of 80 to 74', async () => {
    const { drop } = await startDemo();
    expect(await drop()).toMatchObject({ body: { last_price: 74 } });
  });

  it("is refused for another user's alert, a paused one, and one that no fare fits", async () => {
    const { server, alert, drop } = await startDemo();
    expect(await drop(await server.signUp())).toMatchObject(refusal(404, 'not_found'));
    await alert.edit({ status: 'paused' });
    expect(await drop()).toMatchObject(refusal(400, 'invalid'));
    await alert.edit({ status: 'active', dest_codes: ['SYD'], stops: 'direct' });
    expect(await drop()).toMatchObject(refusal(400, 'invalid'));
  });
});

describe.each([
  ['one-way', {}],
  ['return', RETURN],
])('a sample %s fare can be made to', (_name, trip) => {
  it('change its price', async () => {
    const { confirmAfter } = await startDemo(trip);
    expect(await confirmAfter({ price: 999.5 })).toMatchObject({ status: 'dearer', offer: { price: 999.5 } });
    expect(await confirmAfter({ price: 20 })).toMatchObject({ status: 'cheaper', offer: { price: 20 } });
  });

  it('move, and lose its link', async () => {
    const { best, confirmAfter } = await startDemo(trip);
    const moved = await confirmAfter({ delay_minutes: 35 });
    expect(moved).toMatchObject({ status: 'same', schedule_changed: true });
    expect(movedFlights(best, moved.offer)).toHaveLength(best.segments.length);
    expect(await confirmAfter({ no_link: true })).toMatchObject({
      schedule_changed: true,
      offer: { booking_url: null },
    });
  });

  it('sell out, and come back', async () => {
    const { alert, best, confirmAfter } = await startDemo(trip);
    const { status, alternatives } = await confirmAfter({ sold_out: true });
    expect([status, alternatives.length]).toEqual(['gone', 3]);
    expect((await alert.read()).offers).not.toContainEqual(expect.objectContaining({ id: best.id }));
    expect(await confirmAfter({ sold_out: false })).toMatchObject({ status: 'same' });
  });

  it('be withdrawn, while the other fares on its flights stay', async () => {
    const { confirmAfter } = await startDemo({ ...trip, checked_bag: true });
    const { status, other_fares } = await confirmAfter({ withdrawn: true });
    expect([status, other_fares[0].bags.checked]).toEqual(['gone', 0]);
  });

  it('be withheld', async () => {
    const { confirmAfter } = await startDemo(trip);
    expect(await confirmAfter({ withheld: true })).toMatchObject({ status: 'unknown' });
  });
});

describe("the sample seller's page", () => {
  it('shows the same flights and price with no token', async () => {
    const { server, user, best } = await startDemo(RETURN);
    const { offer: party } = await user.post(`/offers/${best.id}/confirm`, { passengers: 3 });
    const page = await (await fetch(server.url + party.booking_url)).text();
    expect(page).toContain(`€${best.price} each, €${best.price * 3} total`);
    for (const line of describeFlights(party)) expect(page).toContain(escapeHtml(line));
    expect((await fetch(`${server.url}/sample-seller/unknown`)).status).toBe(404);
  });

  it('keeps markup as text', async () => {
    const marked = offer(74, {
      booking_url: '/sample-seller',
      seller: '<script>alert(1)</script>',
      segments: [flight({ airline_name: '<img src=x>', flight_no: '<b>1' })],
    });
    const { server, best } = await startDemo({}, [marked]);
    const page = await (await fetch(server.url + best.booking_url)).text();
    expect(page).not.toMatch(/<(script|img|b)\b/i);
    expect(page).toContain('&lt;script&gt;alert(1)');
    expect(page).toContain('&lt;img src=x&gt;');
  });
});

it('none of it exists with real fares', async () => {
  const { user, alert } = await startWatching();
  const [{ id }] = (await alert.read()).offers;
  for (const path of ['/demo/drop', '/demo/fare', '/demo/lapse']) {
    expect(await user.send('POST', path, { alert_id: alert.id })).toMatchObject(refusal(404, 'not_found'));
  }
  expect(await user.send('GET', `/sample-seller/${id}`)).toMatchObject(refusal(404, 'not_found'));
});
