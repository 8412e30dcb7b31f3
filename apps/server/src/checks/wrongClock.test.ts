import { DAY_MS, MINUTE_MS } from '@fpt/core/dates';
import { describe, expect, it } from 'vitest';
import { fareOn, july, ONE_DATE, sellingFares } from '../testing/market';
import { saveAlert, startWithPeers } from '../testing/watch';

describe.each([
  ['with no quota', {}],
  ['under a quota', ONE_DATE],
])('after a check with the clock 30 days ahead, %s', (_name, env) => {
  async function checkAheadAndBack() {
    const scene = await startWithPeers(sellingFares([fareOn(2, 90)]), { env });
    const alert = await saveAlert(scene.server, scene.user, { depart_to: july(3) });
    await scene.server.check();
    scene.server.advanceClock(30 * DAY_MS);
    scene.gateway.respond = sellingFares([fareOn(2, 95)]);
    await scene.server.check();
    scene.server.advanceClock(-30 * DAY_MS + MINUTE_MS);
    return { ...scene, alert };
  }

  it('prices move again, a drop is told, and the history is in order', async () => {
    const { server, gateway, alert, pushes } = await checkAheadAndBack();
    gateway.respond = sellingFares([fareOn(2, 60)]);
    await server.check();
    const { history, last_checked_at } = await alert.read();
    expect(history.map(({ price }) => price)).toEqual([90, 95, 60]);
    expect(
      [last_checked_at, ...history.map(({ checked_at }) => checked_at)].map((time) => time.slice(0, 10)),
    ).toEqual(Array(4).fill('2027-03-10'));
    expect(pushes()).toHaveLength(1);
  });

  it('an offer that was stored then can notify now', async () => {
    const { server, alert, pushes } = await checkAheadAndBack();
    await alert.edit({ max_price: 99 });
    await server.check();
    expect(pushes()).toHaveLength(1);
  });

  it.each(['triggered', 'paused'])(
    'an alert that it expired is %s again, with its offers',
    async (status) => {
      const day = '2027-03-20';
      const fares = [fareOn(0, 70, { day })];
      const { server, user } = await startWithPeers(sellingFares(fares), { env });
      const alert = await saveAlert(server, user, { depart_from: day, depart_to: day });
      await server.check();
      if (status === 'paused') await alert.edit({ status });
      server.advanceClock(30 * DAY_MS);
      expect(await server.check()).toMatchObject({ expired: 1 });
      server.advanceClock(-30 * DAY_MS + MINUTE_MS);
      expect(await server.check()).toMatchObject({ pushes_sent: 0 });
      expect(await alert.read()).toMatchObject({ status, last_notified_price: 70, offers: [{ price: 70 }] });
    },
  );
});
