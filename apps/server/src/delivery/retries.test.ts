import { DAY_MS, MINUTE_MS } from '@fpt/core/dates';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { dropsOf, raiseDrops } from '../testing/devices';
import { offer, otherOffer } from '../testing/offers';
import { selling, status, type Responder } from '../testing/peer';
import { clientOf } from '../testing/server';
import { saveAlert, startWatching } from '../testing/watch';
import { claimDue, retryDelay } from './deliveries';
import { seqsOf } from './drops';
import { recordDrops } from './recordDrops';

/** A drop to 60 on a budget of 80, whose first push has failed. The relay then answers with `later`. */
async function startAfterFailure(failure = status(503), later = status(200)) {
  const scene = await startWatching();
  scene.webhook.respond = failure;
  expect(await scene.checkSelling(offer(60))).toMatchObject({ pushes_sent: 0, pushes_failed: 1 });
  scene.webhook.respond = later;
  return {
    ...scene,
    ids: () => scene.pushes().map(({ id }) => id),
    /** The send loop's step, that much later. */
    sendAfter(ms: number) {
      scene.server.advanceClock(ms);
      return scene.server.services.outbox.sendDue();
    },
  };
}

describe('a push that failed', () => {
  it.each<[string, Responder]>([
    ['status 503', status(503)],
    ['status 404', status(404)],
    ['status 429', status(429)],
    ['a redirect', status(307, { location: '/' })],
    ['a dropped connection', (_call, response) => void response.destroy()],
  ])('with %s is listed at once, and made again after 10 s with no fare call', async (_name, failure) => {
    const { user, alert, pushes, searches, sendAfter } = await startAfterFailure(failure);
    const calls = searches().length;
    expect(await alert.read()).toMatchObject({ status: 'active', last_price: 60, last_notified_price: null });
    expect(await dropsOf(user)).toMatchObject([{ id: pushes()[0].id, state: 'current', pushed: false }]);

    await sendAfter(0);
    expect(pushes()).toHaveLength(1);
    await sendAfter(10_000);
    await sendAfter(DAY_MS / 2);
    expect(pushes()).toEqual([pushes()[0], pushes()[0]]);
    expect(searches()).toHaveLength(calls);
    expect(await alert.read()).toMatchObject({ status: 'triggered', last_notified_price: 60 });
    expect(await dropsOf(user)).toMatchObject([{ pushed: true, to_raise: false }]);
  });

  it('waits twice as long each time, up to a quarter of an hour', () => {
    expect([1, 2, 3, 7, 8, 2000].map((attempts) => retryDelay(attempts) / 1000)).toEqual([
      10, 20, 40, 640, 900, 900,
    ]);
  });

  it("is made again by the server's own loop", async () => {
    const { server, pushes } = await startAfterFailure();
    server.services.inBackground(() => server.services.outbox.keepSending());
    server.advanceClock(10_000);
    await expect.poll(pushes, { timeout: 20_000 }).toHaveLength(2);
  });

  it('is made again at the next check of another process, though the gateway is down', async () => {
    const { server, gateway, pushes, startAnother } = await startAfterFailure();
    gateway.respond = status(500);
    await server.close();
    expect(await (await startAnother()).check()).toMatchObject({ failed: 1, pushes_sent: 1 });
    expect(pushes()).toEqual([pushes()[0], pushes()[0]]);
  });

  it('waits for a new drop to go first', async () => {
    const { server, user, gateway } = await startAfterFailure();
    const { db, now } = server.services;
    server.advanceClock(MINUTE_MS);
    gateway.respond = selling(offer(70));
    const later = await saveAlert(server, user);
    const claims = await db.transaction().execute(async (trx) => {
      const alerts = await trx.selectFrom('alerts').select('seq').execute();
      await recordDrops(trx, seqsOf(alerts), now());
      return claimDue(trx, now(), 1);
    });
    expect(claims).toMatchObject([{ message: { alert_id: later.id } }]);
  });

  it('shows on /health until it is sent', async () => {
    const { server, user, sendAfter } = await startAfterFailure();
    const health = () => clientOf(server.url).get('/health');
    const [{ created_at }] = await dropsOf(user);
    expect(await health()).toMatchObject({ pushes_waiting: 1, oldest_waiting_push_at: created_at });
    await sendAfter(MINUTE_MS);
    expect(await health()).toMatchObject({ pushes_waiting: 0, oldest_waiting_push_at: null });
  });

  it('for ever is raised by the open app, which delivers it and ends the retries', async () => {
    const { user, alert, pushes, sendAfter, checkSelling } = await startAfterFailure(
      status(400),
      status(400),
    );
    await sendAfter(MINUTE_MS);
    expect(await raiseDrops(user)).toEqual(['London to Barcelona: €60']);
    expect(await alert.read()).toMatchObject({ status: 'triggered', last_notified_price: 60 });
    await sendAfter(MINUTE_MS);
    await checkSelling(offer(60));
    expect([pushes().length, await raiseDrops(user)]).toEqual([2, []]);
  });

  it.each([[[offer(100)]], [[]]])(
    'is over when the next check finds %#, and a later 75 is pushed',
    async (offers) => {
      const { user, pushes, ids, sendAfter, checkSelling } = await startAfterFailure();
      await checkSelling(...offers);
      await sendAfter(MINUTE_MS);
      expect(await dropsOf(user)).toMatchObject([
        { price: 60, state: 'over', pushed: false, to_raise: false },
      ]);
      expect(pushes()).toHaveLength(1);
      await checkSelling(offer(75));
      expect(await dropsOf(user)).toMatchObject([
        { id: ids()[1], price: 75, pushed: true },
        { state: 'over' },
      ]);
    },
  );

  it.each([60.2, 59.5, 79])('keeps its id at %d, and names that fare and its flight', async (price) => {
    const { user, alert, pushes, ids, checkSelling } = await startAfterFailure(status(504));
    await checkSelling(otherOffer(price, 'XY999'));
    await checkSelling(otherOffer(price, 'XY999'));
    expect(ids()).toEqual([ids()[0], ids()[0]]);
    const { title, data } = pushes()[1];
    expect(title).toContain(`€${price}`);
    expect(await user.get(`/offers/${data.offer_id}`)).toMatchObject({ price });
    expect(await alert.read()).toMatchObject({ last_notified_price: price });
    expect(await dropsOf(user)).toHaveLength(1);
  });

  it('is over once the fare is back at the price told before it', async () => {
    const { webhook, user, checkSelling, pushes } = await startAfterFailure();
    await checkSelling(offer(60));
    webhook.respond = status(503);
    await checkSelling(offer(50));
    webhook.respond = status(200);
    await checkSelling(offer(60));
    expect([pushes().length, (await dropsOf(user))[0]]).toMatchObject([3, { price: 50, state: 'over' }]);
  });

  it('gives way to a drop 1% lower', async () => {
    const { user, ids, sendAfter, checkSelling } = await startAfterFailure();
    await checkSelling(offer(59.4));
    await sendAfter(MINUTE_MS);
    expect(ids()).toHaveLength(2);
    expect(await dropsOf(user)).toMatchObject([
      { id: ids()[1], pushed: true },
      { id: ids()[0], state: 'replaced' },
    ]);
  });

  it('is not made at a price a day old, but is once a check finds that price again', async () => {
    const { pushes, sendAfter, checkSelling } = await startAfterFailure();
    await sendAfter(DAY_MS + MINUTE_MS);
    expect(pushes()).toHaveLength(1);
    expect(await checkSelling(offer(60))).toMatchObject({ pushes_sent: 1 });
  });

  it.each([
    ['PATCH', { status: 'paused' }],
    ['PATCH', { max_price: 50 }],
    ['PATCH', { dest_codes: ['MAD'] }],
    ['DELETE', undefined],
  ])('is neither made nor raised after %s %j of its alert', async (method, change) => {
    const { user, alert, pushes, ids, sendAfter } = await startAfterFailure();
    await user.send(method, alert.path, change);
    expect(await user.post('/notifications/claim', { ids: ids() })).toEqual({ messages: [] });
    await sendAfter(MINUTE_MS);
    expect(pushes()).toHaveLength(1);
    expect(await dropsOf(user)).toMatchObject([{ state: 'over', to_raise: false }]);
  });

  it('and was silenced by a pause is told after the resume', async () => {
    const { alert, sendAfter, checkSelling } = await startAfterFailure();
    await alert.edit({ status: 'paused' });
    await sendAfter(MINUTE_MS);
    await alert.edit({ status: 'active' });
    expect(await checkSelling(offer(60))).toMatchObject({ pushes_sent: 1 });
  });
});

it('through any fares and relay faults, a push names the fare of the moment and none is owed in the end', async () => {
  const { server, webhook, user, checkSelling, alert: first } = await startWatching();
  await user.send('DELETE', first.path);
  const steps = fc.array(fc.record({ price: fc.constantFrom(50, 60, 60.2, 75, 100), isUp: fc.boolean() }), {
    maxLength: 6,
  });
  await fc.assert(
    fc.asyncProperty(steps, async (history) => {
      const alert = await saveAlert(server, user);
      let lastTold = Infinity;
      for (const { price, isUp } of history) {
        webhook.respond = status(isUp ? 200 : 503);
        webhook.calls.length = 0;
        await checkSelling(offer(price));
        const isDue = price <= Math.min(80, lastTold * 0.99);
        expect(webhook.calls.map(({ body }) => body.data.price)).toEqual(isDue ? [price] : []);
        if (isDue && isUp) lastTold = price;
      }
      await user.send('DELETE', alert.path);
    }),
    { seed: 9, numRuns: 25 },
  );
});
