import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS } from '@fpt/core/dates';
import { expect, test } from 'vitest';
import { silence, status, type Responder } from '../../apps/server/src/testing/peer';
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

const ROUTES = DESTS.slice(0, 30);
const TRAVELLERS = 4;
const SAVES_A_ROUND = 3;
const BUDGET = 80;
/** What a fare does, round by round, from its first fall. It stays at the last price. */
const COURSES = [[UNDER_BUDGET], [UNDER_BUDGET, OVER_BUDGET], [UNDER_BUDGET, OVER_BUDGET, OVER_BUDGET, 60]];

/** One more fare falls each round, so that every round has new drops to send. */
function priceIn(round: number, dest: string) {
  const fallsIn = ROUTES.indexOf(dest);
  const course = COURSES[fallsIn % COURSES.length]!;
  return round < fallsIn ? OVER_BUDGET : course[Math.min(round - fallsIn, course.length - 1)]!;
}

/** Starts a process with its clock ahead, so that it need not wait out a killed one's leases. */
const minutesLater = (minutes: number) => ({
  NODE_OPTIONS: `--import=data:text/javascript,Date.now=(now=>()=>now()+${minutes * MINUTE_MS})(Date.now)`,
});

/** Answers as `respond` does, and runs `act` as the call with this number arrives. */
const atCall =
  (number: number, act: () => void, respond: Responder): Responder =>
  (call, response) => {
    if (--number === 0) act();
    return respond(call, response);
  };

test('30 kills at random moments, while fares fall and rise, lose no alert and no drop, and double none', async () => {
  const world = await createWorld({ dests: ROUTES, travellers: TRAVELLERS });
  const saved = [...world.alertIds];
  const accept = () => ({});

  for (const round of ROUTES.keys()) {
    const sell = sellingAt((dest) => priceIn(round, dest));
    const moment = new Promise<void>((reached) => {
      const isAtSend = round % 2 === 0;
      world.gateway.respond = isAtSend ? sell : atCall(randomInt(ROUTES.length) + 1, reached, sell);
      world.webhook.respond = isAtSend ? atCall(randomInt(TRAVELLERS) + 1, reached, accept) : accept;
      // At least once, a push arrives and its sender never hears so.
      if (round === 0) world.webhook.respond = () => reached();
    });

    const server = world.start(['serve'], { ...NONSTOP, ...minutesLater(round) });
    const saving = server.address().then(async (url) => {
      const user = clientOf(url, world.users[round % TRAVELLERS]!.token);
      for (let count = 0; count < SAVES_A_ROUND; count++) {
        const { status, body } = await user.send('POST', '/alerts', alertTo(ROUTES[0]!));
        if (status === 201) saved.push(body.id);
      }
    });
    const savingEnded = saving.catch(() => {});
    await Promise.race([moment.then(() => sleep(randomInt(15))), server.ended]);
    expect(await server.kill('SIGKILL')).toMatchObject({ code: null });
    await savingEnded;
  }

  world.webhook.respond = accept;
  world.gateway.respond = sellingAt((dest) => priceIn(Infinity, dest));
  const afterwards = minutesLater(ROUTES.length);
  // The first finishes the cycle that the last kill left open.
  for (let count = 0; count < 2; count++)
    expect(await world.check(afterwards)).toMatchObject({ failed: 0, pushes_failed: 0 });
  expect(damageIn(world.env.DATABASE_URL)).toEqual([]);

  const { url } = await world.serve(afterwards);
  const alerts = await world.alertsAt(url);
  const allDrops = await world.notificationsAt(url);
  expect(saved.length).toBeGreaterThan(world.alertIds.length);
  expect(alerts.map(({ id }) => id)).toEqual(expect.arrayContaining(saved));
  for (const { id, dest_codes, last_price, last_notified_price } of alerts) {
    const drops = allDrops.filter(({ alert_id }) => alert_id === id).reverse();
    const pushedIds = new Set(world.pushes().flatMap((push) => (push.data.alert_id === id ? push.id : [])));
    const { token } = world.users.find(({ alertIds }) => alertIds.includes(id)) ?? {};
    const history = token
      ? (await clientOf(url, token).get(`/alerts/${id}`)).history
      : [{ price: last_price }];
    const falls = history.flatMap(({ price }: any) => (price <= BUDGET ? price : []));

    expect(last_price).toBe(priceIn(Infinity, dest_codes[0]));
    // Every fall that was stored has its one drop, and every push is of a listed drop.
    expect(drops.map(({ price }) => price)).toEqual(falls);
    expect(drops.map((drop) => drop.id)).toEqual(expect.arrayContaining([...pushedIds]));
    const current = drops.filter(({ state }) => state === 'current');
    expect(current).toMatchObject(last_price <= BUDGET ? [{ price: last_notified_price, pushed: true }] : []);
    for (const drop of current) expect(pushedIds).toContain(drop.id);
  }
  expect(world.pushes().length).toBeGreaterThan(new Set(world.pushes().map(({ id }) => id)).size);
}, 600_000);

test.each([
  { name: 'the gateway is down', gateway: status(500), state: 'current', pushes: 2 },
  { name: 'the fare has risen', gateway: sellingAt(() => OVER_BUDGET), state: 'over', pushes: 1 },
])('a drop whose check was killed is $state at the next, when $name', async ({ gateway, state, pushes }) => {
  const world = await createWorld();
  world.dropFares();
  world.webhook.respond = silence;
  const killed = world.start(['check']);
  await expect.poll(world.pushes).toHaveLength(1);
  await killed.kill('SIGKILL');

  world.gateway.respond = gateway;
  world.webhook.respond = status(200);
  const later = minutesLater(1);
  expect(await world.check(later)).toMatchObject({ checked: 1, provider_calls: 1 });
  expect(world.pushes()).toEqual(Array(pushes).fill(world.pushes()[0]));
  const { url } = await world.serve(later);
  expect(await world.notificationsAt(url)).toMatchObject([{ state, pushed: state === 'current' }]);
});
