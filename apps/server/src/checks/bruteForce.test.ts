import { addDays, daysBetween, HOUR_MS } from '@fpt/core/dates';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { july, ONE_DATE, sellingFares, type MarketFare } from '../testing/market';
import { LONDON_BARCELONA } from '../testing/offers';
import { grantPremium, startWithPeers } from '../testing/watch';

const AMPLE = { FARE_PROVIDER_CALLS_PER_DAY: '1000000' };
const SHAPES: Record<string, Record<string, string>> = {
  'whole ranges': {},
  'whole ranges under a quota': AMPLE,
  'two pairs and three days a call': { ...AMPLE, FARE_PROVIDER_MAX_PAIRS: '2', FARE_PROVIDER_MAX_DAYS: '3' },
  'one date a call': { ...AMPLE, ...ONE_DATE },
};
const ORIGINS = ['LHR', 'LGW'];
const DESTS = ['BCN', 'MAD'];

const between = (min: number, max: number) => fc.integer({ min, max });
const sometimes = <Value>(value: fc.Arbitrary<Value>) => fc.option(value, { freq: 2, nil: undefined });

const market = fc.array(
  fc
    .record({
      from: fc.constantFrom(...ORIGINS),
      to: fc.constantFrom(...DESTS),
      day: between(1, 6).map(july),
      nights: sometimes(between(1, 4)),
      price: between(50, 150),
      hour: fc.constantFrom(6, 12),
      hasBag: fc.boolean(),
    })
    .map(({ nights, ...fare }): MarketFare => ({
      ...fare,
      back: nights ? addDays(fare.day, nights) : undefined,
    })),
  { minLength: 40, maxLength: 120 },
);

const returns = fc.oneof(
  fc.constant({}),
  between(1, 3).map((nights) => ({ nights_min: nights, nights_max: nights + 1 })),
  between(4, 7).map((day) => ({ return_from: july(day), return_to: july(day + 2) })),
);
const dealBreakers = fc.constantFrom({}, {}, { checked_bag: true }, { earliest_departure: '08:00' });
const trip = fc
  .tuple(
    fc.record({
      origin_codes: fc.subarray(ORIGINS, { minLength: 1 }),
      dest_codes: fc.subarray(DESTS, { minLength: 1 }),
      depart_weekdays: sometimes(fc.constantFrom([4, 6], [5, 6, 7])),
      passengers: fc.constantFrom(1, 1, 1, 3),
    }),
    between(1, 3),
    between(2, 3),
    returns,
    dealBreakers,
  )
  .map(([fields, first, more, ...choices]): Record<string, any> =>
    Object.assign({ ...fields, depart_from: july(first), depart_to: july(first + more) }, ...choices),
  );

/** Written apart from the server's own rule. */
function bruteForce(wanted: Record<string, any>, fares: MarketFare[]): number | null {
  const returnFits = ({ day, back }: MarketFare) => {
    if (wanted.return_from) return back! >= wanted.return_from && back! <= wanted.return_to;
    if (!wanted.nights_min) return !back;
    return daysBetween(day, back!) >= wanted.nights_min && daysBetween(day, back!) <= wanted.nights_max;
  };
  const prices = fares
    .filter(({ from, to }) => wanted.origin_codes.includes(from) && wanted.dest_codes.includes(to))
    .filter(({ day }) => day >= wanted.depart_from && day <= wanted.depart_to)
    .filter(({ day }) => wanted.depart_weekdays?.includes(new Date(day).getUTCDay() || 7) ?? true)
    .filter(
      ({ hour, hasBag }) => (hasBag || !wanted.checked_bag) && (hour >= 8 || !wanted.earliest_departure),
    )
    .filter(returnFits)
    .map(({ price }) => price);
  return prices.length > 0 ? Math.min(...prices) : null;
}

it.each(Object.entries(SHAPES))(
  "an alert's price is what a search of the whole market finds, with %s",
  async (_name, env) => {
    const { server, user, gateway, searches } = await startWithPeers(undefined, { env });
    await grantPremium(server, user);

    async function holds(trips: Record<string, any>[], markets: MarketFare[][], usesHints: boolean) {
      await server.services.db.deleteFrom('alerts').execute();
      for (const wanted of trips) {
        // Paused and then resumed, so that the cycles alone find the prices.
        const { id } = await user.post('/alerts', { ...LONDON_BARCELONA, ...wanted, status: 'paused' });
        expect(await user.patch(`/alerts/${id}`, { status: 'active' })).toMatchObject({ status: 'active' });
      }
      for (const fares of markets) {
        gateway.respond = sellingFares(fares, { usesHints });
        gateway.calls.length = 0;
        server.advanceClock(HOUR_MS / 100);
        expect(await server.check()).toMatchObject({ checked: trips.length, failed: 0 });
        const { alerts } = await user.get('/alerts');
        expect(alerts.toReversed().map(({ last_price }) => last_price)).toEqual(
          trips.map((wanted) => bruteForce(wanted, fares)),
        );
        if (env.FARE_PROVIDER_MAX_DAYS !== '1') continue;
        const dates = searches().map((call) =>
          [call.origins, call.dests, call.depart_from, call.return_from, call.passengers].join(),
        );
        expect(new Set(dates).size).toBe(dates.length);
      }
    }
    const trips = fc.array(trip, { minLength: 2, maxLength: 5 });
    await fc.assert(fc.asyncProperty(trips, fc.tuple(market, market), fc.boolean(), holds), {
      seed: 1,
      numRuns: 15,
      endOnFailure: true,
    });
  },
  120_000,
);
