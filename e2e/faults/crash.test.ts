import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import type { Responder } from '../../apps/server/src/testing/peer';
import { clientOf } from '../../apps/server/src/testing/server';
import {
  alertTo,
  createWorld,
  damageIn,
  DESTS,
  NONSTOP,
  OVER_BUDGET,
  sellingAt,
  UNDER_BUDGET,
} from './support/world';

const TRAVELLERS = 4;
const SAVES_A_ROUND = 5;

/** Answers as `respond` does, and runs `act` as the call with this number arrives. */
const atCall =
  (number: number, act: () => void, respond: Responder): Responder =>
  (call, response) => {
    if (--number === 0) act();
    return respond(call, response);
  };

test('50 kills at random moments lose no alert and no drop, and a repeated push keeps its id', async () => {
  expect(DESTS).toHaveLength(50);
  const world = await createWorld({ dests: DESTS, travellers: TRAVELLERS });
  const saved = [...world.alertIds];

  for (const round of DESTS.keys()) {
    // One more fare falls each round, so that every cycle has new drops to send.
    const sell = sellingAt((dest) => (DESTS.indexOf(dest) <= round ? UNDER_BUDGET : OVER_BUDGET));
    const accept = () => ({});
    const moment = new Promise<void>((reached) => {
      const isAtSend = round % 2 === 0;
      world.gateway.respond = isAtSend ? sell : atCall(randomInt(DESTS.length) + 1, reached, sell);
      world.webhook.respond = isAtSend ? atCall(randomInt(TRAVELLERS) + 1, reached, accept) : accept;
      // At least once, a push arrives and its sender never hears so.
      if (round === 0) world.webhook.respond = () => reached();
    });

    const server = world.start(['serve'], NONSTOP);
    const saving = server.address().then(async (url) => {
      const user = clientOf(url, world.users[round % TRAVELLERS]!.token);
      for (let count = 0; count < SAVES_A_ROUND; count++) {
        const { status, body } = await user.send('POST', '/alerts', alertTo(DESTS[0]!));
        if (status === 201) saved.push(body.id);
      }
    });
    const savingEnded = saving.catch(() => {});
    await Promise.race([moment.then(() => sleep(randomInt(15))), server.ended]);
    expect(await server.kill('SIGKILL')).toMatchObject({ code: null });
    await savingEnded;
  }

  world.webhook.respond = () => ({});
  expect(await world.check()).toMatchObject({ failed: 0, pushes_failed: 0 });
  expect(damageIn(world.env.DATABASE_URL)).toEqual([]);

  const { url } = await world.serve();
  const alerts = await world.alertsAt(url);
  const notifications = await world.notificationsAt(url);
  expect(saved.length).toBeGreaterThan(world.alertIds.length);
  expect(alerts.map(({ id }) => id)).toEqual(expect.arrayContaining(saved));
  for (const alert of alerts) {
    expect(alert).toMatchObject({ status: 'triggered', last_notified_price: UNDER_BUDGET });
    const listed = notifications.filter(({ alert_id }) => alert_id === alert.id).map(({ id }) => id);
    const pushed = world.pushes().flatMap(({ id, data }) => (data.alert_id === alert.id ? id : []));
    expect(listed).toHaveLength(1);
    expect([...new Set(pushed)]).toEqual(listed);
  }
  expect(world.pushes().length).toBeGreaterThan(alerts.length);
}, 600_000);
