import { MINUTE_MS } from '@fpt/core/dates';
import { describe, expect, it } from 'vitest';
import { offer } from '../testing/offers';
import { status, type Responder } from '../testing/peer';
import type { TestUser } from '../testing/server';
import { holdFirstCall, PUSH_TOKEN, saveAlert, startWatching } from '../testing/watch';

const listOf = async (user: TestUser) => (await user.get('/notifications')).notifications;

describe('a send that fails', () => {
  it.each<[string, Responder]>([
    ['status 500', status(500)],
    ['status 404', status(404)],
    ['status 429', status(429)],
    ['a redirect', status(307, { location: '/' })],
    ['a dropped connection', (_call, response) => void response.destroy()],
  ])('with %s is made again next cycle, under the same id', async (_name, failure) => {
    const { webhook, user, alert, checkSelling, pushes } = await startWatching();
    webhook.respond = failure;
    expect(await checkSelling(offer(74))).toMatchObject({ pushes_sent: 0, pushes_failed: 1 });
    expect(await alert.read()).toMatchObject({ status: 'active', last_price: 74, last_notified_price: null });
    expect(await listOf(user)).toMatchObject([{ pushed: false, to_raise: true }]);

    webhook.respond = status(202);
    await checkSelling(offer(74));
    await checkSelling(offer(74));
    expect(pushes()).toEqual([pushes()[0], pushes()[0]]);
    expect(await listOf(user)).toMatchObject([{ id: pushes()[0].id, pushed: true }]);
  });

  it("is made again at the next cycle's price under a new id, or not at all", async () => {
    const { webhook, alert, checkSelling, pushes } = await startWatching();
    webhook.respond = status(503);
    await checkSelling(offer(74));
    webhook.respond = status(200);
    expect(await checkSelling(offer(90))).toMatchObject({ pushes_sent: 0 });
    await checkSelling(offer(78));
    expect(pushes()[1].id).not.toBe(pushes()[0].id);
    expect(await alert.read()).toMatchObject({ last_notified_price: 78 });
  });
});

describe('the notification list', () => {
  it('is the delivery for a user with no token, newest first', async () => {
    const { user, alert, checkSelling, pushes } = await startWatching();
    await user.patch('/me', { push_token: null });
    for (const price of [74, 74, 70]) await checkSelling(offer(price));
    expect(pushes()).toEqual([]);
    expect(await listOf(user)).toMatchObject([
      { title: expect.stringContaining('€70'), pushed: false },
      { title: expect.stringContaining('€74'), pushed: false },
    ]);
    expect(await alert.read()).toMatchObject({ status: 'triggered' });
  });

  it('is the delivery in the same cycle when the token is dead, which is then forgotten', async () => {
    const { webhook, user, alert, checkSelling, pushes } = await startWatching();
    webhook.respond = status(410);
    await checkSelling(offer(74));
    expect(await listOf(user)).toMatchObject([{ pushed: false }]);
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
    expect(await listOf(user)).toHaveLength(2);
  });
});

it('a token belongs to the user who last registered it', async () => {
  const { server, user, checkSelling, pushes } = await startWatching();
  const next = await server.signUp();
  expect(await next.patch('/me', { push_token: PUSH_TOKEN })).toMatchObject({ push_token: PUSH_TOKEN });
  await checkSelling(offer(74));
  expect(pushes()).toEqual([]);
  expect([(await listOf(user)).length, (await listOf(next)).length]).toEqual([1, 0]);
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
    const [{ offer_id }] = await listOf(user);
    expect(await user.get('/alerts')).toEqual({ alerts: [] });
    expect(await user.get(`/offers/${offer_id}`)).toMatchObject({ price: 74 });
  });

  it('a new token outlives word that the old one is dead', async () => {
    const { user, finish } = await startSlowSend(status(410));
    await user.patch('/me', { push_token: 'phone-2' });
    await finish();
    expect(await user.get('/me')).toMatchObject({ push_token: 'phone-2' });
  });
});
