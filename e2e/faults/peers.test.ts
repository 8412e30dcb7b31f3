import { describe, expect, test } from 'vitest';
import { silence, status, type Responder } from '../../apps/server/src/testing/peer';
import { clientOf } from '../../apps/server/src/testing/server';
import { alertTo, createWorld, DESTS, healthAt, OVER_BUDGET, sellingAt, UNDER_BUDGET } from './support/world';

const replying =
  (body: string | Buffer): Responder =>
  (_call, response) =>
    void response.end(body);

const FAULTS: Record<string, Responder> = {
  hangs: silence,
  'stalls in mid-reply': (_call, response) => void response.write('{"offers":['),
  'answers 500 and never ends it': (_call, response) => void response.writeHead(500).write('Oops'),
  'answers 429': status(429, { 'retry-after': '1' }),
  'answers 429 with nonsense for a wait': status(429, { 'retry-after': 'soon' }),
  'cuts a reply short': (_call, response) =>
    void response.writeHead(200, { 'content-length': 5000 }).write('{"offers":[]}', () => response.destroy()),
  'hangs up': (_call, response) => void response.destroy(),
  'does not speak HTTP': (_call, response) => void response.socket!.end('\x00\x01 hello\r\n\r\n'),
  'sends a web page': replying('<html>Maintenance</html>'),
  'sends bytes': replying(Buffer.from([0xff, 0xfe, 0, 0x80])),
  'sends nothing': replying(''),
  'sends other JSON': () => null,
  'sends unreadable offers': () => ({ offers: [null, 7, { price: 1 }] }),
  'sends ten million empty offers': replying(`{"offers":[${'{},'.repeat(1e7)}{}]}`),
  'sends a million numbers': replying(`{"offers":[${'0,'.repeat(1e6)}0]}`),
  'sends too much': replying(`{"offers":[]${' '.repeat(33 * 2 ** 20)}}`),
};

/** Each fault strikes a route of its own, and sound routes lie between them. */
async function worldWithFaults() {
  const faults = Object.entries(FAULTS);
  const dests = DESTS.slice(0, 2 * faults.length);
  const faultOn = (dest: string) => faults[dests.indexOf(dest) / 2];
  const world = await createWorld({ dests, env: { FARE_PROVIDER_TIMEOUT_MS: '10000' } });
  const sell = sellingAt(() => UNDER_BUDGET);
  world.gateway.respond = (call, response) => (faultOn(call.body.dests[0])?.[1] ?? sell)(call, response);
  const report = { checked: dests.length, failed: faults.length, pushes_sent: faults.length };
  return { world, faultOn, report };
}

describe('a faulty gateway', () => {
  test('fails only its own routes, while the API answers and /health counts them', async () => {
    const { world, faultOn, report } = await worldWithFaults();
    const startedAt = Date.now();
    const { url } = await world.serve();
    const user = clientOf(url, world.users[0]!.token);

    const statuses = new Set<number>();
    await expect
      .poll(async () => {
        statuses.add((await user.send('GET', '/alerts')).status);
        return (await healthAt(url)).last_check;
      })
      .toMatchObject(report);
    expect([...statuses]).toEqual([200]);
    expect(Date.parse((await healthAt(url)).last_check_at)).toBeGreaterThan(startedAt);

    for (const alert of await world.alertsAt(url)) {
      const fault = faultOn(alert.dest_codes[0])?.[0];
      expect(alert, fault).toMatchObject(
        fault ? { status: 'active', last_price: OVER_BUDGET } : { status: 'triggered' },
      );
    }
  });

  test('lets the check command end, and the next cycle makes up for it', async () => {
    const { world, report } = await worldWithFaults();
    expect(await world.check()).toMatchObject({ ...report, malformed_offers: 3 });
    world.dropFares();
    expect(await world.check()).toMatchObject({ failed: 0, pushes_sent: report.failed });
    expect(world.pushedAlertIds()).toEqual(world.alertIds.toSorted());
  });

  test('is left alone when it asks for a long rest, and the cycle still ends', async () => {
    const world = await createWorld({ dests: DESTS.slice(0, 5), env: { FARE_PROVIDER_CONCURRENCY: '1' } });
    world.gateway.respond = status(429, { 'retry-after': '3600' });
    expect(await world.check()).toMatchObject({ checked: 5, failed: 5, provider_calls: 1 });
  });

  test('that hangs on every call is given up on, and the next cycle makes up for it', async () => {
    const world = await createWorld({ dests: DESTS, origins: ['LHR', 'LGW', 'STN', 'LTN', 'MAN', 'EDI'] });
    world.gateway.respond = silence;
    const { code, stdout, stderr } = await world.run(['check', '--json'], { FARE_PROVIDER_TIMEOUT_MS: '50' });
    expect({ code, stderr }).toMatchObject({ code: 0, stderr: expect.stringContaining('fails every call') });
    const report = JSON.parse(stdout);
    expect(report).toMatchObject({ checked: 300, failed: 300 });
    expect(report.provider_calls).toBeLessThan(200);

    world.dropFares();
    expect(await world.check()).toMatchObject({ failed: 0, pushes_sent: 300 });
  });

  test('does not hold up saving while every call hangs', async () => {
    const world = await createWorld({
      env: { FARE_PROVIDER_CONCURRENCY: '1', FARE_PROVIDER_TIMEOUT_MS: '600000' },
    });
    world.gateway.respond = silence;
    const server = await world.serve();
    await expect.poll(() => world.gateway.calls).toHaveLength(1);
    const user = clientOf(server.url, world.users[0]!.token);
    expect(await user.send('POST', '/alerts', alertTo('MAD'))).toMatchObject({ status: 201 });
    expect(await healthAt(server.url)).toMatchObject({ status: 'ok', last_check_at: null });
    expect(await server.kill('SIGTERM')).toMatchObject({ code: 0 });
  });
});

describe('a faulty webhook', () => {
  test('that hangs holds up no other push, and the next cycle sends it with the same id', async () => {
    const world = await createWorld({ travellers: 4 });
    const unlucky = world.users[0]!;
    world.dropFares();
    world.webhook.respond = ({ body }) => (body.token === unlucky.pushToken ? undefined : {});

    const { url } = await world.serve();
    await expect
      .poll(() => healthAt(url))
      .toMatchObject({ last_check: { checked: 4, failed: 0, pushes_sent: 3, pushes_failed: 1 } });
    expect(await world.notificationsAt(url)).toHaveLength(4);
    expect(await clientOf(url, unlucky.token).get('/alerts')).toMatchObject({
      alerts: [{ status: 'active', last_price: UNDER_BUDGET, last_notified_price: null }],
    });

    world.webhook.respond = () => ({});
    expect(await world.check()).toMatchObject({ pushes_sent: 1, pushes_failed: 0 });
    const [first, ...repeats] = world.pushes().filter(({ token }) => token === unlucky.pushToken);
    expect(repeats).toEqual([first]);
  });

  test('that accepts a push and never ends its reply has delivered it', async () => {
    const world = await createWorld();
    world.dropFares();
    world.webhook.respond = (_call, response) => void response.writeHead(202).write('Queued');
    expect(await world.check()).toMatchObject({ pushes_sent: 1, pushes_failed: 0 });
  });
});
