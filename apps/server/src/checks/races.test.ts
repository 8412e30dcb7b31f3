import { describe, expect, it } from 'vitest';
import { LONDON_BARCELONA, offer } from '../testing/offers';
import { selling } from '../testing/peer';
import { holdFirstCall, pricesOf, startWatching, startWithPeers } from '../testing/watch';
import { checkAlert } from './checkAlert';
import { runCycle } from './cycle';

/** An alert at 90 whose cycle is waiting for the gateway to say 74. Later calls are told 95. */
async function startSlowCycle() {
  const scene = await startWatching();
  const call = holdFirstCall(selling(offer(74)), selling(offer(95)));
  scene.gateway.respond = call.respond;
  const cycle = scene.server.check();
  await call.arrived;
  scene.server.advanceClock(1000);
  return { ...scene, finish: () => (call.release(), cycle) };
}

describe('while a call is in flight', () => {
  it('an edit of the trip throws its result away', async () => {
    const { server, alert, finish } = await startSlowCycle();
    await alert.edit({ depart_to: '2027-07-14' });
    await server.services.settled();
    expect(await finish()).toMatchObject({ pushes_sent: 0 });
    expect(await alert.read()).toMatchObject({ status: 'active', last_price: 95, history: [{ price: 95 }] });
  });

  it('a delete throws its result away, even for an alert made again under the same id', async () => {
    const { server, user, alert, finish } = await startSlowCycle();
    await user.send('DELETE', alert.path);
    await user.post('/alerts', { ...LONDON_BARCELONA, id: alert.id });
    await server.services.settled();
    expect(await finish()).toMatchObject({ pushes_sent: 0, failed: 0 });
    expect(await alert.read()).toMatchObject({ last_price: 95 });
  });

  it('a pause holds, and nothing is sent', async () => {
    const { alert, finish, pushes } = await startSlowCycle();
    await alert.edit({ status: 'paused' });
    await finish();
    expect(await alert.read()).toMatchObject({ status: 'paused', last_notified_price: null });
    expect(pushes()).toEqual([]);
  });

  it('a lowered budget is the one judged by', async () => {
    const { alert, finish } = await startSlowCycle();
    await alert.edit({ max_price: 70 });
    expect(await finish()).toMatchObject({ pushes_sent: 0 });
    expect(await alert.read()).toMatchObject({ status: 'active', last_price: 74 });
  });

  it('a raised budget is the one named', async () => {
    const { alert, finish, pushes } = await startSlowCycle();
    await alert.edit({ max_price: 85 });
    await finish();
    expect(pushes()).toMatchObject([{ body: expect.stringContaining('your budget of €85.') }]);
  });

  it('a result asked for later stands', async () => {
    const { server, alert, finish } = await startSlowCycle();
    const row = await server.services.db.selectFrom('alerts').selectAll().executeTakeFirstOrThrow();
    await checkAlert(server.services, row, { caller: { urgency: 'search' }, notifies: false });
    expect(await finish()).toMatchObject({ pushes_sent: 0 });
    expect(pricesOf((await alert.read()).history)).toEqual([90, 95]);
  });
});

it('a slow first price does not replace what a cycle found since', async () => {
  const call = holdFirstCall(selling(offer(60)), selling(offer(90)));
  const { server, user } = await startWithPeers(call.respond);
  const { id } = await user.post('/alerts', LONDON_BARCELONA);
  await call.arrived;
  server.advanceClock(1000);
  await runCycle(server.services);
  call.release();
  await server.services.settled();
  expect(await user.get(`/alerts/${id}`)).toMatchObject({ last_price: 90 });
});

it('overlapping cycles send one push', async () => {
  const { server, gateway, user, pushes } = await startWatching();
  gateway.respond = selling(offer(74));
  const reports = await Promise.all([server.check(), server.check(), server.check()]);
  expect(reports.map(({ pushes_sent }) => pushes_sent).sort()).toEqual([0, 0, 1]);
  expect(pushes()).toHaveLength(1);
  expect((await user.get('/notifications')).notifications).toHaveLength(1);
});
