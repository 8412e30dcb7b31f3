import { allAirports, findAirport } from '@fpt/core/airports';
import { clockOf, DAY_MS, dayOf, timeInZone } from '@fpt/core/dates';
import { allSegments, type Offer } from '@fpt/core/itineraries';
import { CURRENCY_CODES } from '@fpt/core/money';
import { CABINS } from '@fpt/core/trips';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { LONDON_BARCELONA, offer } from '../../testing/offers';
import { startServer } from '../../testing/server';
import { grantPremium, pricesOf, saveAlert } from '../../testing/watch';

async function startDemo(env?: Record<string, string>) {
  const server = await startServer({ env: { LOG_LEVEL: 'silent', ...env } });
  const user = await server.signUp();
  await grantPremium(server, user);
  const trip = {
    ...LONDON_BARCELONA,
    max_price: undefined,
    depart_from: '2027-07-09',
    depart_to: '2027-07-09',
  };
  const search = async (changes = {}) => (await user.post('/search', { ...trip, ...changes })).offers;
  return { server, user, search, script: server.services.standIn!.script };
}

describe('sample fares', () => {
  it("exist for any route with scheduled flights, any cabin and currency, on each airport's own clock", async () => {
    const { search } = await startDemo();
    const served = allAirports().filter(({ scheduled }) => scheduled);
    const code = fc.nat(served.length - 1).map((index) => served[index]!.code);
    const trips = fc.record({
      codes: fc.uniqueArray(code, { minLength: 2, maxLength: 2 }),
      cabin: fc.constantFrom(...CABINS),
      currency: fc.constantFrom(...CURRENCY_CODES),
      // Clocks change on the first two, in America and in Europe.
      day: fc.constantFrom('2027-03-14', '2027-03-28', '2027-07-09'),
      back: fc.constantFrom(null, '2027-07-20'),
    });
    const holds = fc.asyncProperty(trips, async ({ codes: [origin, dest], day, back, ...terms }) => {
      const days = { depart_from: day, depart_to: day, return_from: back, return_to: back };
      const offers = await search({ origin_codes: [origin], dest_codes: [dest], ...days, ...terms });
      expect(offers.length).toBeGreaterThanOrEqual(2);
      for (const each of offers) {
        expect(each).toMatchObject({ ...terms, approx: false, booking_url: `/sample-seller/${each.id}` });
        for (const { to_code, arrive_at } of allSegments(each)) {
          expect(arrive_at).toBe(timeInZone(findAirport(to_code)!.time_zone, Date.parse(arrive_at)));
        }
      }
    });
    await fc.assert(holds, { seed: 1, numRuns: 100 });
  });

  it('do not exist to or from an airport with no scheduled flights', async () => {
    const { user, search } = await startDemo();
    const { code } = allAirports().find(({ scheduled }) => !scheduled)!;
    expect([await search({ dest_codes: [code] }), await search({ origin_codes: [code] })]).toEqual([[], []]);
    expect(await user.get(`/explore?origin=${code}&currency=EUR`)).toMatchObject({ destinations: [] });
  });

  it('come several to a flight, and differ in bags, sellers, hours and tickets', async () => {
    const offers: Offer[] = await (await startDemo()).search();
    const valuesOf = (read: (offer: Offer) => unknown) => new Set(offers.map(read));
    expect(valuesOf(({ segments }) => segments[0]!.flight_no).size).toBeLessThanOrEqual(offers.length / 2);
    expect(valuesOf(({ bags }) => bags?.checked)).toEqual(new Set([0, 1]));
    expect(valuesOf(({ seller }) => seller).size).toBe(2);
    expect(valuesOf(({ self_transfer }) => self_transfer)).toContain(true);
    expect(valuesOf(({ segments }) => clockOf(segments[0]!.depart_at) < '09:00').size).toBe(2);
  });

  it('come back after any number of nights', async () => {
    const offers: Offer[] = await (
      await startDemo()
    ).search({
      stops: 'direct',
      return_from: '2027-07-11',
      return_to: '2027-07-18',
    });
    expect(new Set(offers.map((each) => dayOf(each.return_segments![0]!.depart_at))).size).toBe(8);
  });

  it('take as long as SAMPLE_FARE_DELAY_MS says', async () => {
    const { server, user } = await startDemo({
      SAMPLE_FARE_DELAY_MS: '60000',
      FARE_PROVIDER_TIMEOUT_MS: '50',
    });
    await saveAlert(server, user);
    expect(await server.check()).toMatchObject({ failed: 1 });
  });

  it('are the same on any server at one time, and move as days pass', async () => {
    const first = await startDemo();
    const second = await startDemo();
    const idsAt = async ({ search }: typeof first) => (await search()).map(({ id }: { id: string }) => id);
    expect(await idsAt(second)).toEqual(await idsAt(first));
    second.server.advanceClock(2 * DAY_MS);
    expect(pricesOf(await second.search())).not.toEqual(pricesOf(await first.search()));
  });

  it('cost more by distance, cabin, return and party', async () => {
    const { search } = await startDemo();
    const lowest = async (changes = {}) => (await search(changes))[0].price;
    const base = await lowest();
    const returning = { return_from: '2027-07-20', return_to: '2027-07-22' };
    for (const dearer of [{ dest_codes: ['SYD'] }, { cabin: 'business' }, returning]) {
      expect(await lowest(dearer)).toBeGreaterThan(base);
    }
    expect(await lowest({ passengers: 3 })).toBe(3 * base);
    const total = async (passengers: number) =>
      pricesOf(await search({ passengers })).reduce((a, b) => a + b);
    expect(await total(9)).toBeGreaterThan(9 * (await total(1)));
  });

  it('agree between Explore, the calendar, the lowest price and a search', async () => {
    const { user, search } = await startDemo();
    const { destinations } = await user.get('/explore?origin=LHR&currency=EUR');
    expect(destinations.length).toBeGreaterThan(10);
    const { dest_code, depart_date: day, min_price } = destinations[0];
    const route = `origin=LHR&dest=${dest_code}&currency=EUR`;
    expect((await user.get(`/calendar?${route}&month=${day.slice(0, 7)}`)).days).toContainEqual(
      expect.objectContaining({ date: day, min_price }),
    );
    expect(await user.get(`/lowest?${route}&from=${day}&to=${day}`)).toMatchObject({ min_price });
    expect((await search({ dest_codes: [dest_code], depart_from: day, depart_to: day }))[0].price).toBe(
      min_price,
    );
  });
});

describe('a script', () => {
  it('of fixed offers gives one push, which the local sender records', async () => {
    const { server, user, script } = await startDemo();
    await user.patch('/me', { push_token: 'phone' });
    script.offers = [offer(74)];
    await saveAlert(server, user);
    await server.check();
    await server.check();
    expect(server.services.senders.phones).toMatchObject({
      sent: [{ token: 'phone', body: expect.stringMatching(/^Sample fare: €74/) }],
    });
    expect((await user.get('/notifications')).notifications).toMatchObject([{ pushed: false }]);
  });

  it('that fails, fails the check', async () => {
    const { server, user, script } = await startDemo();
    script.fails = true;
    await saveAlert(server, user);
    expect(await server.check()).toMatchObject({ failed: 1 });
  });

  it('of another currency gives converted prices', async () => {
    const { search, script } = await startDemo();
    const [inEuros] = await search();
    script.currency = 'GBP';
    const [converted] = await search();
    expect(converted).toMatchObject({ approx: true, currency: 'EUR', original_currency: 'GBP' });
    expect(Math.abs(converted.price - inEuros.price)).toBeLessThan(2);
  });
});
