import { DAY_MS, MINUTE_MS } from '@fpt/core/dates';
import { describe, expect, it } from 'vitest';
import { addDevice, dropsOf, raiseDrops } from '../testing/devices';
import { offer } from '../testing/offers';
import { status } from '../testing/peer';
import { clientOf } from '../testing/server';
import { holdFirstCall, PUSH_TOKEN, refusal, saveAlert, startWatching, tablesOf } from '../testing/watch';
import { LEASE_MS } from './deliveries';

describe('the notification list', () => {
  it('is the delivery for a user with no token, newest first', async () => {
    const { user, alert, checkSelling, pushes } = await startWatching();
    await user.patch('/me', { push_token: null });
    expect(await checkSelling(offer(74))).toMatchObject({ pushes_sent: 0, drops_listed: 1 });
    for (const price of [74, 70]) await checkSelling(offer(price));
    expect(pushes()).toEqual([]);
    expect(await dropsOf(user)).toMatchObject([
      { title: expect.stringContaining('€70'), pushed: false },
      { title: expect.stringContaining('€74'), pushed: false },
    ]);
    expect(await alert.read()).toMatchObject({ status: 'triggered' });
  });

  it('is the delivery in the same cycle when the token is dead, which is then forgotten', async () => {
    const { webhook, user, alert, checkSelling, pushes } = await startWatching();
    webhook.respond = status(410);
    await checkSelling(offer(74));
    expect(await dropsOf(user)).toMatchObject([{ pushed: false }]);
    expect(await alert.read()).toMatchObject({ status: 'triggered', last_notified_price: 74 });
    expect(await user.get('/me')).toMatchObject({ push_token: null });
    await checkSelling(offer(60));
    expect(pushes()).toHaveLength(1);
  });

  it('gives only what came since a given time', async () => {
    const { server, user, checkSelling } = await startWatching();
    await checkSelling(offer(74));
    server.advanceClock(60 * MINUTE_MS);
    await checkSelling(offer(70));
    const { notifications } = await user.get('/notifications?since=2027-03-10T12:30:00Z');
    expect(notifications).toMatchObject([{ title: expect.stringContaining('€70') }]);
  });

  it('gives a new id to the drop of an alert made again under the same id', async () => {
    const { server, user, alert, checkSelling } = await startWatching([offer(74)]);
    await checkSelling(offer(74));
    await user.send('DELETE', alert.path);
    await saveAlert(server, user, { id: alert.id });
    await checkSelling(offer(74));
    expect(await dropsOf(user)).toHaveLength(2);
  });
});

it('a token belongs to the user who last registered it', async () => {
  const { server, user, checkSelling, pushes } = await startWatching();
  const next = await server.signUp();
  expect(await next.patch('/me', { push_token: PUSH_TOKEN })).toMatchObject({ push_token: PUSH_TOKEN });
  await checkSelling(offer(74));
  expect(pushes()).toEqual([]);
  expect([(await dropsOf(user)).length, (await dropsOf(next)).length]).toEqual([1, 0]);
});

describe('while a send is in flight', () => {
  async function startSlowSend(answer = status(200)) {
    const scene = await startWatching();
    const send = holdFirstCall(answer, status(200));
    scene.webhook.respond = send.respond;
    const cycle = scene.checkSelling(offer(74));
    await send.arrived;
    return { ...scene, finish: () => (send.release(), cycle) };
  }

  it('the alert is not yet triggered', async () => {
    const { alert, finish } = await startSlowSend();
    expect(await alert.read()).toMatchObject({ status: 'active', last_notified_price: null });
    await finish();
    expect(await alert.read()).toMatchObject({ status: 'triggered', last_notified_price: 74 });
  });

  it.each([
    [{ status: 'paused' }, { status: 'paused', last_notified_price: 74 }],
    [{ max_price: 60 }, { status: 'active', last_notified_price: null }],
    [{ dest_codes: ['MAD'] }, { status: 'active', last_notified_price: null, last_price: null }],
    [{ max_price: 80 }, { status: 'triggered', last_notified_price: 74 }],
  ])('an edit to %j is not undone', async (change, expected) => {
    const { alert, finish } = await startSlowSend();
    await alert.edit(change);
    await finish();
    expect(await alert.read()).toMatchObject(expected);
  });

  it('a delete holds, and the notification still opens its flight', async () => {
    const { user, alert, finish } = await startSlowSend();
    await user.send('DELETE', alert.path);
    await finish();
    const [{ offer_id }] = await dropsOf(user);
    expect(await user.get('/alerts')).toEqual({ alerts: [] });
    expect(await user.get(`/offers/${offer_id}`)).toMatchObject({ price: 74 });
  });

  it('a new token outlives word that the old one is dead', async () => {
    const { user, finish, pushes } = await startSlowSend(status(410));
    await user.patch('/me', { push_token: 'phone-2' });
    await finish();
    expect(await user.get('/me')).toMatchObject({ push_token: 'phone-2' });
    expect(pushes().map(({ token }) => token)).toEqual([PUSH_TOKEN, 'phone-2']);
  });

  it('the open app is not given it to raise as well', async () => {
    const { user, finish } = await startSlowSend();
    const [{ id, to_raise }] = await dropsOf(user);
    expect([to_raise, await user.post('/notifications/claim', { ids: [id] })]).toEqual([
      false,
      { messages: [] },
    ]);
    await finish();
    expect(await raiseDrops(user)).toEqual([]);
  });

  it('another process takes over only once the lease has run out, under the same id', async () => {
    const { user, finish, pushes, startAnother } = await startSlowSend(status(500));
    const other = await startAnother();
    await other.services.outbox.sendDue();
    expect(pushes()).toHaveLength(1);
    other.advanceClock(LEASE_MS);
    await other.services.outbox.sendDue();
    await finish();
    expect(pushes()).toEqual([pushes()[0], pushes()[0]]);
    expect(await dropsOf(user)).toMatchObject([{ pushed: true }]);
  });

  it('deleting the account leaves nothing behind', async () => {
    const { server, user, finish } = await startSlowSend();
    await user.send('DELETE', '/me');
    await finish();
    expect(await tablesOf(server)).toMatchObject({ drops: [], deliveries: [], alerts: [] });
  });
});

describe('a device that was offline', () => {
  async function comeBackAfter(prices: number[]) {
    const scene = await startWatching();
    await scene.user.patch('/me', { push_token: null });
    for (const price of prices) await scene.checkSelling(offer(price));
    return scene;
  }

  it.each([
    { prices: [50, 45, 40, 95], states: ['over', 'replaced', 'replaced'], raised: [] },
    { prices: [50, 45, 40], states: ['current', 'replaced', 'replaced'], raised: ['€40'] },
    { prices: [40, 41], states: ['current'], raised: ['€41'] },
    { prices: [40, 95, 60], states: ['current'], raised: ['€60'] },
  ])('through $prices raises $raised, once', async ({ prices, states, raised }) => {
    const { user } = await comeBackAfter(prices);
    expect((await dropsOf(user)).map(({ state }) => state)).toEqual(states);
    expect(await raiseDrops(user)).toEqual(raised.map((price) => `London to Barcelona: ${price}`));
    expect(await raiseDrops(user)).toEqual([]);
  });

  it('is given a drop again when the reply to its claim was lost, and no other account is', async () => {
    const { server, user } = await comeBackAfter([60]);
    const ids = (await dropsOf(user)).map(({ id }) => id);
    const first = await user.post('/notifications/claim', { ids });
    expect(first.messages).toMatchObject([{ id: ids[0], price: 60, currency: 'EUR' }]);
    expect(await user.post('/notifications/claim', { ids })).toEqual(first);
    expect(await (await server.signUp()).post('/notifications/claim', { ids })).toEqual({ messages: [] });
  });

  it('can ask with no token whether a late push still holds', async () => {
    const { server, user, checkSelling } = await comeBackAfter([60]);
    const path = `/notifications/${(await dropsOf(user))[0].id}/state`;
    const anyone = clientOf(server.url);
    expect(await anyone.get(path)).toEqual({ state: 'current' });
    await checkSelling(offer(95));
    expect(await anyone.get(path)).toEqual({ state: 'over' });
    expect(await anyone.send('GET', '/notifications/unknown/state')).toMatchObject(refusal(404, 'not_found'));
  });
});

describe('an account with several devices', () => {
  it('tells each once, by its own way, and none that joined later', async () => {
    const { server, user, checkSelling, pushes } = await startWatching();
    const tablet = await addDevice(server, user, { push_token: 'tablet' });
    const laptop = await addDevice(server, user);
    expect(await checkSelling(offer(74))).toMatchObject({ pushes_sent: 2, drops_listed: 0 });
    const newcomer = await addDevice(server, user, { push_token: 'new' });
    await checkSelling(offer(74));
    expect(
      pushes()
        .map(({ token }) => token)
        .sort(),
    ).toEqual([PUSH_TOKEN, 'tablet']);
    expect(new Set(pushes().map(({ id }) => id)).size).toBe(2);
    expect(pushes()[0].data).toEqual(pushes()[1].data);
    const raised = await Promise.all([user, tablet, laptop, newcomer].map(raiseDrops));
    expect(raised.map(({ length }) => length)).toEqual([0, 0, 1, 0]);
    expect(await dropsOf(newcomer)).toHaveLength(1);
  });

  it('tries again only for the device whose push failed', async () => {
    const { server, webhook, user, alert, checkSelling, pushes } = await startWatching();
    await addDevice(server, user, { push_token: 'tablet' });
    webhook.respond = (call, response) => status(call.body.token === 'tablet' ? 503 : 200)(call, response);
    await checkSelling(offer(74));
    expect(await alert.read()).toMatchObject({ last_notified_price: 74 });
    webhook.respond = status(200);
    await checkSelling(offer(74));
    expect(pushes().slice(2)).toEqual([pushes().find(({ token }) => token === 'tablet')]);
  });

  it('still hears of a drop whose only push was for a device since removed', async () => {
    const { server, webhook, user, alert, checkSelling } = await startWatching();
    const laptop = await addDevice(server, user);
    webhook.respond = status(503);
    await checkSelling(offer(74));
    expect(await alert.read()).toMatchObject({ last_notified_price: null });
    await laptop.send('DELETE', `/me/devices/${(await user.get('/me')).device_id}`);
    await checkSelling(offer(74));
    expect(await raiseDrops(laptop)).toHaveLength(1);
    expect(await laptop.get(alert.path)).toMatchObject({ last_notified_price: 74 });
  });
});

describe('after a check with the clock 30 days ahead', () => {
  it.each([90, 70])('that found %i, the next drop is pushed and is seen by `since`', async (price) => {
    const { server, user, checkSelling, pushes } = await startWatching();
    await checkSelling(offer(79));
    server.advanceClock(30 * DAY_MS);
    await checkSelling(offer(price));
    const [{ created_at }] = await dropsOf(user);
    server.advanceClock(-30 * DAY_MS);
    expect(await checkSelling(offer(60))).toMatchObject({ failed: 0, pushes_sent: 1 });
    const { notifications } = await user.get(`/notifications?since=${created_at}`);
    expect(notifications[0]).toMatchObject({ id: pushes().at(-1).id, price: 60, state: 'current' });
  });

  it('a push that failed then does not wait for that day', async () => {
    const { server, webhook, checkSelling, pushes } = await startWatching();
    server.advanceClock(30 * DAY_MS);
    webhook.respond = status(503);
    await checkSelling(offer(60));
    server.advanceClock(-30 * DAY_MS);
    await server.services.outbox.sendDue();
    expect(pushes()).toHaveLength(2);
  });
});

it('sends a test through the relay, a few times a minute at most', async () => {
  const { user, pushes } = await startWatching();
  const { status, message } = await user.post('/notifications/test');
  expect([status, pushes()]).toMatchObject(['pushed', [{ ...message, token: PUSH_TOKEN }]]);
  for (let sent = 1; sent < 6; sent++) await user.post('/notifications/test');
  expect(await user.send('POST', '/notifications/test')).toMatchObject(refusal(429, 'rate_limited'));
});
