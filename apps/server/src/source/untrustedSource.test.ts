import { HOUR_MS } from '@fpt/core/dates';
import { describe, expect, it } from 'vitest';
import { flight, flightBack, offer, otherOffer } from '../testing/offers';
import { silence, status, type Responder } from '../testing/peer';
import { startWatching } from '../testing/watch';

const saying =
  (text: string): Responder =>
  (_call, response) =>
    void response.setHeader('content-type', 'application/json').end(text);

const onFlight = (changes: Record<string, unknown>, day?: string) =>
  offer(45, { segments: [flight(changes, day)] });

const viaParis = (leavesParis = '11:00') => [
  flight({ to_code: 'CDG', arrive_at: '2027-07-09T09:00+02:00' }),
  flight({
    from_code: 'CDG',
    depart_at: `2027-07-09T${leavesParis}+02:00`,
    arrive_at: '2027-07-09T13:00+02:00',
  }),
];

describe('a failure leaves the alert unchanged until the next cycle', () => {
  it.each<[string, Responder]>([
    ['status 500', status(500)],
    ['status 401', status(401)],
    ['status 429', status(429, { 'retry-after': '0' })],
    ['status 204', status(204)],
    ['a redirect', status(302, { location: '/search' })],
    ['status 201 with offers', (_call, response) => ((response.statusCode = 201), { offers: [offer(60)] })],
    ['a dropped connection', (_call, response) => void response.destroy()],
    ['an error in the body', () => ({ error: 'quota exceeded' })],
    ['an error beside no offers', () => ({ offers: [], error: { code: 'quota' } })],
    ['a page of HTML', saying('<html>Bad gateway</html>')],
    ['JSON cut short', saying('{"offers":[{"price":6')],
    ['an empty body', saying('')],
    ['null', saying('null')],
    ['a bare list', () => [offer(60)]],
    ['offers that are no list', () => ({ offers: { 0: offer(60) } })],
    ['a partial answer with nothing', () => ({ offers: [], complete: false })],
    ['a partial answer with a misfit', () => ({ offers: [onFlight({ to_code: 'MAD' })], complete: false })],
    ['a reply over 32 MB', () => ({ offers: [offer(60)], padding: ' '.repeat(33 * 1024 * 1024) })],
  ])('%s', async (_name, failure) => {
    const { server, gateway, alert, checkSelling } = await startWatching();
    const before = await alert.read();
    gateway.respond = failure;
    server.advanceClock(2 * HOUR_MS);
    expect(await server.check()).toMatchObject({ failed: 1, pushes_sent: 0 });
    expect(await alert.read()).toEqual(before);
    expect(await checkSelling(offer(74))).toMatchObject({ failed: 0, pushes_sent: 1 });
  });

  it('a time-out', async () => {
    const env = { FARE_PROVIDER_TIMEOUT_MS: '300' };
    const { server, gateway, alert } = await startWatching([offer(90)], {}, { env });
    const before = await alert.read();
    gateway.respond = silence;
    expect(await server.check()).toMatchObject({ failed: 1 });
    expect(await alert.read()).toEqual(before);
  });
});

describe('a malformed offer is dropped, and alone is a failure', () => {
  it.each<[string, unknown]>([
    ['a price of 0', offer(0)],
    ['a price of null', offer(null)],
    ['no price', offer(undefined)],
    ['a negative price', offer(-5)],
    ['a price that rounds to 0', offer(0.004)],
    ['an empty price', offer('')],
    ['a price in words', offer('45 EUR')],
    ['a price of true', offer(true)],
    ['a huge price', offer(1e300)],
    ['no currency', offer(45, { currency: undefined })],
    ['a symbol for a currency', offer(45, { currency: '€' })],
    ['no flights', offer(45, { segments: [] })],
    ['flights that are no list', offer(45, { segments: 'XY412' })],
    ['no airport', onFlight({ from_code: null })],
    ['no flight number', onFlight({ flight_no: '' })],
    ['a time in words', onFlight({ depart_at: 'tomorrow' })],
    ['a day-first date', onFlight({ depart_at: '09/07/2027 06:40' })],
    ['a date that does not exist', onFlight({}, '2027-02-30')],
    ['no way to know the arrival', onFlight({ arrive_at: null })],
    ['a landing before take-off', onFlight({ arrive_at: '2027-07-09T07:00+02:00' })],
    ['a connection before the landing', offer(45, { segments: viaParis('08:30') })],
    ['a return before the way out', offer(45, { return_segments: [flightBack('2027-07-08')] })],
    ['an unknown cabin', offer(45, { cabin: 'cargo' })],
    ['null', null],
    ['a number', 45],
  ])('%s', async (_name, malformed) => {
    const { alert, checkSelling, pushes } = await startWatching();
    const before = await alert.read();
    expect(await checkSelling(malformed)).toMatchObject({ failed: 1, malformed_offers: 1 });
    expect(await alert.read()).toEqual(before);
    await checkSelling(malformed, otherOffer(95, 'XY2'));
    expect(await alert.read()).toMatchObject({ last_price: 95, offers: [{ price: 95 }] });
    await checkSelling(malformed, otherOffer(74, 'XY2'));
    expect(pushes()).toMatchObject([{ title: expect.stringContaining('€74') }]);
  });
});

describe('a cheap offer that does not fit is passed over', () => {
  const RETURN = { return_from: '2027-07-18', return_to: '2027-07-22' };
  const twoStops = [
    ...viaParis().map((leg, index) => (index ? { ...leg, to_code: 'MAD' } : leg)),
    flight({ from_code: 'MAD', depart_at: '2027-07-09T15:00+02:00', arrive_at: '2027-07-09T16:00+02:00' }),
  ];
  const backViaParis = [
    { ...flightBack(), to_code: 'CDG', arrive_at: '2027-07-20T19:50+02:00' },
    { ...flightBack('2027-07-21'), from_code: 'CDG' },
  ];

  it.each<[string, object, unknown]>([
    ['another origin', {}, onFlight({ from_code: 'LGW' })],
    ['another destination', {}, onFlight({ to_code: 'GRO' })],
    ['an airport outside the radius', { origin_nearby_km: 25 }, onFlight({ from_code: 'STN' })],
    [
      'the same airport at both ends',
      { dest_nearby_km: 300, dest_codes: ['BCN', 'LGW'] },
      onFlight({ to_code: 'LHR' }),
    ],
    ['the day before', {}, onFlight({}, '2027-06-30')],
    ['the day after', {}, onFlight({}, '2027-07-16')],
    [
      'the day after at the airport, though not in UTC',
      {},
      onFlight({ depart_at: '2027-07-15T23:30Z' }, '2027-07-16'),
    ],
    ['another cabin', {}, offer(45, { cabin: 'business' })],
    ['a stop, for direct', { stops: 'direct' }, offer(45, { stops: 0, segments: viaParis() })],
    ['two stops, for one', { stops: 'one' }, offer(45, { segments: twoStops })],
    [
      'a stop on the way back, for direct',
      { ...RETURN, stops: 'direct' },
      offer(45, { return_segments: backViaParis }),
    ],
    ['a return, for a one-way', {}, offer(45, { return_segments: [flightBack()] })],
    ['a one-way, for a return', RETURN, offer(45)],
    ['an empty way back, for a return', RETURN, offer(45, { return_segments: [] })],
    ['a return too early', RETURN, offer(45, { return_segments: [flightBack('2027-07-17')] })],
    ['a return too late', RETURN, offer(45, { return_segments: [flightBack('2027-07-23')] })],
  ])('%s', async (_name, trip, misfit) => {
    const { alert, checkSelling } = await startWatching([], trip);
    const fitting = offer(120, 'return_from' in trip ? { return_segments: [flightBack()] } : {});
    expect(await checkSelling(misfit, fitting)).toMatchObject({ pushes_sent: 0, malformed_offers: 0 });
    expect(await alert.read()).toMatchObject({ last_price: 120, offers: [{ price: 120 }] });
    expect(await checkSelling(misfit)).toMatchObject({ failed: 0, pushes_sent: 0 });
    expect(await alert.read()).toMatchObject({ last_price: null });
  });

  it('a flight that left earlier today', async () => {
    const startAt = Date.parse('2027-07-09T08:00Z');
    const { alert } = await startWatching([offer(45)], { depart_from: '2027-07-09' }, { startAt });
    expect(await alert.read()).toMatchObject({ last_price: null, last_checked_at: expect.any(String) });
  });
});

describe('a sound offer is read', () => {
  const times = { depart_at: '2027-07-09T06:40+01:00', arrive_at: '2027-07-09T09:45+02:00' };

  it.each<[string, unknown]>([
    [
      'with no arrival but a duration',
      offer(45, { total_minutes: 125, segments: [flight({ arrive_at: undefined })] }),
    ],
    [
      'with times on the airport clock',
      onFlight({ depart_at: '2027-07-09T06:40', arrive_at: '2027-07-09T09:45:00' }),
    ],
    [
      'with times in UTC',
      onFlight({ depart_at: '2027-07-09T05:40:00.000Z', arrive_at: '2027-07-09T07:45:00Z' }),
    ],
    ['with a decimal string for a price', offer('45.00')],
    ['with a wrong duration', offer(45, { total_minutes: 5 })],
    ['with unknown and unreadable details', offer(45, { co2: 88, bags: 'some', seller: 7 })],
    ['with no aircraft', onFlight({ aircraft: '' })],
  ])('%s', async (_name, sound) => {
    const { alert } = await startWatching([sound]);
    expect((await alert.read()).offers).toMatchObject([
      { price: 45, total_minutes: 125, stops: 0, segments: [{ ...times, layover_minutes: null }] },
    ]);
  });

  it('with its layover, and a return to another airport', async () => {
    const trip = offer(45, { segments: viaParis(), return_segments: [{ ...flightBack(), to_code: 'LGW' }] });
    const { alert } = await startWatching([trip], { return_from: '2027-07-20', return_to: '2027-07-20' });
    expect((await alert.read()).offers).toMatchObject([
      {
        total_minutes: 320,
        stops: 1,
        return_total_minutes: 140,
        return_stops: 0,
        segments: [{ layover_minutes: 120 }, { layover_minutes: null }],
      },
    ]);
  });
});
