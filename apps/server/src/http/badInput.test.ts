import { describe, expect, it } from 'vitest';
import { LONDON_BARCELONA } from '../testing/offers';
import { clientOf, startServer } from '../testing/server';
import { refusal, saveAlert, tablesOf } from '../testing/watch';

/** A demo server, which has every route, and a way to see that nothing in it changed. */
async function startGuarded() {
  const server = await startServer();
  const user = await server.signUp();
  const alert = await saveAlert(server, user);
  const offerId = (await alert.read()).offers[0].id;
  const before = await tablesOf(server);
  async function expectUnchanged() {
    await server.services.settled();
    expect(await tablesOf(server)).toEqual(before);
  }
  const routesWithBodies = [
    ['PATCH', '/me'],
    ['POST', '/alerts'],
    ['PATCH', alert.path],
    ['POST', `/offers/${offerId}/confirm`],
    ['POST', '/search'],
    ['POST', '/billing/purchase'],
    ['POST', '/demo/drop'],
    ['POST', '/demo/fare'],
    ['POST', '/events'],
  ] as const;
  return { server, user, alert, offerId, routesWithBodies, expectUnchanged };
}

type BadValues = Record<string, unknown[]>;
const eachValue = (table: BadValues) =>
  Object.entries(table).flatMap(([field, values]) =>
    values.map((value) => ({ field, change: { [field]: value } })),
  );

const BAD_TRIPS = [
  ...eachValue({
    origin_codes: [
      [],
      'LHR',
      ['ZZZ'],
      ['LHRX'],
      [7],
      null,
      'LHR LGW STN LTN LCY SEN MAN BHX EDI GLA BRS'.split(' '),
    ],
    dest_codes: [['LHR'], ['BCN', 'lhr'], [''], [null]],
    origin_nearby_km: [24, 301, 50.5, '50', 0],
    dest_nearby_km: [-1, true],
    depart_from: ['2027-03-09', '2027-02-30', '2027-7-1', '01/07/2027', '2027-07-01T00:00Z', 20270701, null],
    depart_to: ['2027-06-30', '2027-08-31', '2027-06-31', ''],
    currency: ['XXX', '€', null, 'constructor'],
    cabin: ['cargo', null],
    stops: [0, 'two'],
    user_id: ['someone'],
  }),
  { field: 'return_to', change: { return_from: '2027-07-20' } },
  { field: 'return_from', change: { return_to: '2027-07-20' } },
  { field: 'return_from', change: { return_from: '2027-06-30', return_to: '2027-07-20' } },
  { field: 'return_to', change: { return_from: '2027-07-20', return_to: '2027-07-19' } },
  {
    field: 'origin_nearby_km',
    change: { origin_codes: 'LHR FRA MXP JFK ORD HND OSL ATH'.split(' '), origin_nearby_km: 300 },
  },
];

const BAD_ALERTS = [
  ...BAD_TRIPS,
  ...eachValue({
    max_price: [0, -1, '80', null, 79.999, 1e-7, 1_000_000_000.01, 1e308],
    status: ['triggered', 'expired', null],
    last_price: [1],
    last_notified_price: [74],
    already_notified_price: [0, 73.999],
    created_via: ['api'],
    id: ['1'],
  }),
  { field: 'max_price', change: { currency: 'JPY', max_price: 8000.5 } },
];

describe('a bad field is named, and nothing changes', () => {
  it.each<[string, BadValues | typeof BAD_TRIPS, (scene: any) => [string, string, object]]>([
    ['a new alert', BAD_ALERTS, () => ['POST', '/alerts', LONDON_BARCELONA]],
    ['an edit', BAD_ALERTS, ({ alert }) => ['PATCH', alert.path, { max_price: 70 }]],
    [
      'a search',
      [...BAD_TRIPS, ...eachValue({ passengers: [0, 10, 1.5, '2'] })],
      () => ['POST', '/search', { ...LONDON_BARCELONA, max_price: undefined }],
    ],
    [
      'the account',
      {
        home_airport_code: ['ZZZ', 1],
        currency: ['XXX', null],
        theme_id: [0, 8, 1.5],
        icon_id: [7, '1'],
        animated_bg: ['no'],
        push_token: ['', 5, 'x'.repeat(5000)],
        push_platform: ['fax'],
        is_premium: [true],
        premium_expires_at: ['2099-01-01T00:00Z'],
        id: ['someone'],
      },
      () => ['PATCH', '/me', { theme_id: 2 }],
    ],
    [
      'a confirmation',
      { passengers: [0, 10, '3'], alert_id: [5] },
      ({ offerId }) => ['POST', `/offers/${offerId}/confirm`, {}],
    ],
    ['a purchase', { plan_id: ['life', null, undefined] }, () => ['POST', '/billing/purchase', {}]],
    ['a simulated drop', { alert_id: [5, undefined] }, () => ['POST', '/demo/drop', {}]],
    [
      'a sample fare',
      { price: [0, '5', 0.001], delay_minutes: [600], sold_out: ['yes'] },
      ({ offerId }) => ['POST', '/demo/fare', { offer_id: offerId }],
    ],
    [
      'events',
      {
        events: [
          null,
          [{}],
          [{ name: 'fine' }, { name: '<b>' }],
          [{ name: 'x'.repeat(65) }],
          Array(201).fill({ name: 'a' }),
        ],
      },
      () => ['POST', '/events', {}],
    ],
  ])('in %s', async (_name, bad, request) => {
    const scene = await startGuarded();
    const [method, path, valid] = request(scene);
    for (const { field, change } of Array.isArray(bad) ? bad : eachValue(bad)) {
      const reply = await scene.user.send(method, path, { ...valid, ...change });
      expect.soft(reply, JSON.stringify(change).slice(0, 99)).toMatchObject(refusal(400, 'invalid', field));
    }
    await scene.expectUnchanged();
  });

  it.each<[string, Record<string, string>, BadValues]>([
    [
      '/calendar',
      { origin: 'LHR', dest: 'BCN', month: '2027-07', currency: 'EUR' },
      { origin: ['ZZZ', ''], dest: ['LHR'], month: ['2027-13', '2027-07-01', 'July'], currency: ['XXX'] },
    ],
    [
      '/lowest',
      { origin: 'LHR', dest: 'BCN', from: '2027-07-01', to: '2027-07-15', currency: 'EUR' },
      {
        origin: ['ZZZ', 'LHR,'],
        dest: ['LHR'],
        from: ['2027-02-30'],
        to: ['2027-06-30', '2027-12-01'],
        cabin: ['cargo'],
      },
    ],
    ['/explore', { origin: 'LHR', currency: 'EUR' }, { origin: ['London'], currency: [''] }],
    ['/notifications', {}, { since: ['yesterday'] }],
  ])('in the query of %s', async (path, valid, bad) => {
    const { user, expectUnchanged } = await startGuarded();
    for (const { field, change } of eachValue(bad)) {
      const query = new URLSearchParams({ ...valid, ...(change as object) });
      expect
        .soft(await user.send('GET', `${path}?${query}`), `${query}`)
        .toMatchObject(refusal(400, 'invalid', field));
    }
    await expectUnchanged();
  });
});

it('refuses a body that is not a JSON object, or is over 64 KB, on every route that takes one', async () => {
  const { server, user, routesWithBodies, expectUnchanged } = await startGuarded();
  const invalid = [
    '{"a":',
    '[]',
    '"text"',
    '7',
    'a=1',
    '{"__proto__":{"a":1}}',
    '['.repeat(30_000),
    Buffer.from([0xff, 0xfe]),
  ];
  const cases = [
    ...invalid.map((body) => [body, refusal(400, 'invalid')] as const),
    [JSON.stringify({ padding: 'x'.repeat(64 * 1024) }), refusal(413, 'too_large')] as const,
  ];
  for (const [method, path] of routesWithBodies) {
    for (const [body, expected] of cases) {
      const reply = await fetch(server.url + path, {
        method,
        body,
        headers: { authorization: `Bearer ${user.token}` },
      });
      expect
        .soft({ status: reply.status, body: await reply.json() }, `${path} ${body.slice(0, 20)}`)
        .toMatchObject(expected);
    }
  }
  await expectUnchanged();
});

it('asks for a valid token on every route but the open ones', async () => {
  const { server, user, alert, expectUnchanged } = await startGuarded();
  const { paths } = await user.get('/openapi.json');
  const closed = Object.keys(paths).filter(
    (path) =>
      !['/health', '/auth/anonymous', '/auth/key', '/events', '/notifications/{id}/state'].includes(path),
  );
  expect(closed.length).toBeGreaterThan(10);
  for (const token of [undefined, 'wrong', user.id, `${user.token}x`]) {
    for (const path of closed) {
      for (const method of Object.keys(paths[path])) {
        const reply = await clientOf(server.url, token).send(
          method.toUpperCase(),
          path.replace('{id}', alert.id),
        );
        expect.soft(reply, `${method} ${path}`).toMatchObject(refusal(401, 'unauthorized'));
      }
    }
  }
  await expectUnchanged();
});

it('answers an odd address with an error in the same shape', async () => {
  const { user, expectUnchanged } = await startGuarded();
  for (const path of [
    '/nothing',
    '/alerts/1',
    "/alerts/'%20or%201=1",
    '/alerts/%00',
    `/offers/${'x'.repeat(500)}`,
  ]) {
    expect.soft(await user.send('GET', path), path).toMatchObject(refusal(404, 'not_found'));
  }
  expect(await user.send('PUT', '/me', {})).toMatchObject(refusal(404, 'not_found'));
  expect(await user.send('GET', '/alerts/%E0%A4%A')).toMatchObject(refusal(400, 'invalid'));
  await expectUnchanged();
});

it('accepts each value at its limit', async () => {
  const server = await startServer();
  server.services.standIn!.script.offers = [];
  const user = await server.signUp();
  const alert = await saveAlert(server, user);
  for (const change of [
    { max_price: 1_000_000_000 },
    { max_price: 0.01 },
    { origin_nearby_km: 25, dest_nearby_km: 300 },
    { origin_codes: 'LHR LGW STN LTN LCY SEN MAN BHX EDI GLA'.split(' ') },
    { depart_from: '2027-03-10', depart_to: '2027-05-09' },
    { return_from: '2027-03-10', return_to: '2027-03-10' },
    { depart_from: '2028-09-10', depart_to: '2028-09-10', return_from: null, return_to: null },
  ]) {
    expect(await alert.edit(change)).toMatchObject(change);
  }
  expect(await server.check()).toMatchObject({ checked: 1, failed: 0 });
});
