import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@fpt/core/dates';
import { describe, expect, it } from 'vitest';
import { LONDON_BARCELONA, offer } from '../testing/offers';
import { status } from '../testing/peer';
import { refusal, saveAlert, startWatching, startWithPeers } from '../testing/watch';

describe('creating an alert', () => {
  it('answers with every field, null where there is no value', async () => {
    const { user } = await startWithPeers();
    expect(await user.send('POST', '/alerts', LONDON_BARCELONA)).toMatchObject({
      status: 201,
      body: {
        ...LONDON_BARCELONA,
        user_id: user.id,
        status: 'active',
        created_via: 'form',
        origin_nearby_km: null,
        dest_nearby_km: null,
        return_from: null,
        return_to: null,
        paused_reason: null,
        last_price: null,
        last_price_approx: false,
        last_checked_at: null,
        last_notified_price: null,
      },
    });
  });

  it('makes one alert of a request that is repeated under its id', async () => {
    const { user } = await startWithPeers();
    const request = { ...LONDON_BARCELONA, id: randomUUID() };
    const replies = await Promise.all([1, 2, 3].map(() => user.send('POST', '/alerts', request)));
    expect(replies.map((reply) => reply.status).sort()).toEqual([200, 200, 201]);
    expect((await user.get('/alerts')).alerts).toMatchObject([{ id: request.id }]);
  });

  it('lists the newest first, and forgets a deleted one', async () => {
    const { server, user, alert } = await startWatching();
    const newer = await saveAlert(server, user, { max_price: 79.99, created_via: 'copilot' });
    const newerFields = { id: newer.id, max_price: 79.99, created_via: 'copilot' };
    expect((await user.get('/alerts')).alerts).toMatchObject([newerFields, { id: alert.id }]);
    expect(await user.send('DELETE', alert.path)).toEqual({ status: 204 });
    expect(await user.send('GET', alert.path)).toMatchObject(refusal(404, 'not_found'));
    expect((await user.get('/alerts')).alerts).toMatchObject([newerFields]);
  });
});

describe('editing a triggered alert', () => {
  async function startTriggered() {
    const scene = await startWatching();
    await scene.checkSelling(offer(74));
    scene.gateway.respond = status(500);
    return scene;
  }

  it('in its budget re-arms it and keeps its prices', async () => {
    const { alert } = await startTriggered();
    await alert.edit({ max_price: 75 });
    expect(await alert.read()).toMatchObject({
      status: 'active',
      last_notified_price: null,
      last_price: 74,
      history: [{ price: 90 }, { price: 74 }],
    });
  });

  it.each([
    { origin_codes: ['LGW'] },
    { dest_codes: ['BCN', 'GRO'] },
    { origin_nearby_km: 25 },
    { dest_nearby_km: 300 },
    { depart_from: '2027-07-02' },
    { depart_to: '2027-07-16' },
    { return_from: '2027-07-20', return_to: '2027-07-21' },
    { cabin: 'first' },
    { stops: 'one' },
    { currency: 'GBP' },
  ])('with %j starts it afresh', async (change) => {
    const { server, alert, searches } = await startTriggered();
    const callsBefore = searches().length;
    await alert.edit(change);
    await server.services.settled();
    expect(await alert.read()).toMatchObject({
      ...change,
      max_price: 80,
      status: 'active',
      last_notified_price: null,
      last_price: null,
      history: [],
      offers: [],
    });
    expect(searches().length).toBeGreaterThan(callsBefore);
  });

  it('with nothing new changes nothing', async () => {
    const { alert } = await startTriggered();
    const before = await alert.read();
    for (const change of [
      {},
      LONDON_BARCELONA,
      { origin_codes: ['lhr'], return_from: null },
      { status: 'active' },
    ]) {
      expect(await alert.edit(change)).toMatchObject({ status: 'triggered' });
    }
    expect(await alert.read()).toEqual(before);
  });

  it('by a pause and a resume makes it active, and does not repeat the push', async () => {
    const { alert, checkSelling } = await startTriggered();
    expect(await alert.edit({ status: 'paused' })).toMatchObject({ status: 'paused', paused_reason: null });
    expect(await alert.edit({ status: 'active' })).toMatchObject({
      status: 'active',
      last_notified_price: 74,
    });
    expect(await checkSelling(offer(74))).toMatchObject({ checked: 1, pushes_sent: 0 });
  });
});

describe('as days pass', () => {
  it('an edit may keep a first day that has passed, but not pick another', async () => {
    const { server, alert } = await startWatching();
    server.advanceClock(Date.parse('2027-07-05T12:00Z') - server.now());
    expect(await alert.edit({ ...LONDON_BARCELONA, max_price: 70 })).toMatchObject({ max_price: 70 });
    expect(await alert.edit({ depart_from: '2027-07-02' })).toMatchObject({
      error: { field: 'depart_from' },
    });
    expect(await alert.edit({ depart_to: '2027-07-04' })).toMatchObject({ error: { field: 'depart_to' } });
  });

  it('an expired alert cannot be resumed, but future dates revive it', async () => {
    const { server, user, alert } = await startWatching();
    server.advanceClock(130 * DAY_MS);
    await server.check();
    expect(await user.send('PATCH', alert.path, { status: 'active' })).toMatchObject(
      refusal(400, 'invalid', 'status'),
    );
    expect(await alert.edit({ max_price: 90 })).toMatchObject({ status: 'expired' });
    expect(await alert.edit({ depart_from: '2027-09-01', depart_to: '2027-09-05' })).toMatchObject({
      status: 'active',
    });
    expect(await server.check()).toMatchObject({ checked: 1 });
  });
});

it("another user's alert cannot be read or changed", async () => {
  const { server, alert, checkSelling } = await startWatching();
  await checkSelling(offer(74));
  const before = await alert.read();
  const stranger = await server.signUp();
  for (const method of ['GET', 'PATCH', 'DELETE']) {
    const body = method === 'PATCH' ? { status: 'paused' } : undefined;
    const reply = await stranger.send(method, alert.path, body);
    expect(reply).toMatchObject(refusal(404, 'not_found'));
    expect(reply).toEqual(await stranger.send(method, `/alerts/${randomUUID()}`, body));
  }
  for (const id of [alert.id, alert.id.toUpperCase()]) {
    const reply = await stranger.send('POST', '/alerts', { ...LONDON_BARCELONA, id });
    expect(reply).toMatchObject(refusal(400, 'invalid', 'id'));
  }
  expect(await stranger.get('/alerts')).toEqual({ alerts: [] });
  expect(await stranger.get('/notifications')).toEqual({ notifications: [] });
  expect(await alert.read()).toEqual(before);
});
