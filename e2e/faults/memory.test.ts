import { addDays, eachDay } from '@fpt/core/dates';
import { expect, test } from 'vitest';
import { alertTo, createWorld, DESTS, healthAt, offerTo, UNDER_BUDGET } from './support/world';

/** A process that needs more is ended. The time-out allows for a gateway that shares a busy machine. */
const CAPPED = { NODE_OPTIONS: '--max-old-space-size=384', FARE_PROVIDER_TIMEOUT_MS: '120000' };
const PATIENT = { timeout: 240_000 };
const LARGE_REPLY_BYTES = 30e6;

test('100 by 100 airports over 61 days are checked in 384 MB of heap', PATIENT, async () => {
  const trip = {
    origin_codes: ['LHR', 'FRA', 'MXP', 'BCN', 'OSL'],
    dest_codes: ['JFK', 'ORD', 'ATL', 'LAX', 'DFW', 'SEA'],
    origin_nearby_km: 280,
    dest_nearby_km: 278,
    depart_to: addDays(alertTo('BCN').depart_from, 60),
  };
  const world = await createWorld({ trip });

  let offersSent = 0;
  world.gateway.respond = ({ body }) => {
    const days = eachDay(body.depart_from, body.depart_to);
    const offers = body.origins.flatMap((origin: string) =>
      body.dests.flatMap((dest: string) =>
        days.map((day) => offerTo(origin, dest, 70 + (offersSent++ % 997), day)),
      ),
    );
    return { offers };
  };
  expect(await world.check(CAPPED)).toMatchObject({ checked: 1, failed: 0, pushes_sent: 1 });
  expect(offersSent).toBe(610_000);
});

test('ten replies of 30 MB at once are read in the same heap, while the API answers', PATIENT, async () => {
  const dests = DESTS.slice(0, 10);
  const world = await createWorld({ dests });
  const count = Math.floor(LARGE_REPLY_BYTES / JSON.stringify(offerTo('LHR', 'BCN', 100_000)).length);
  world.gateway.respond = ({ body }) => ({
    offers: Array.from({ length: count }, (_, index) => offerTo('LHR', body.dests[0], UNDER_BUDGET + index)),
  });

  const { url } = await world.serve(CAPPED);
  await expect.poll(() => world.pushes().length, PATIENT).toBeGreaterThan(0);
  expect(await healthAt(url)).toMatchObject({ status: 'ok', last_check: null });
  await expect
    .poll(() => healthAt(url), PATIENT)
    .toMatchObject({ last_check: { checked: dests.length, failed: 0, pushes_sent: dests.length } });
});
