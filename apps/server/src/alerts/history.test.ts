import { HOUR_MS } from '@fpt/core/dates';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { pricesOf, startWatching, tablesOf } from '../testing/watch';
import { addToHistories, MAX_HISTORY_POINTS, thinned } from './history';

it('a history that is thinned as it grows stays short, and keeps its ends, its low and its high', () => {
  const prices = fc.array(fc.integer({ min: 1, max: 500 }), { minLength: 1, maxLength: 1500, size: 'max' });
  fc.assert(
    fc.property(prices, (all) => {
      const points = all.map((price, index) => ({ price, checked_at: index * HOUR_MS }));
      const kept = points.reduce((history, point) => thinned([...history, point]), [] as typeof points);
      expect(kept.length).toBeLessThanOrEqual(MAX_HISTORY_POINTS);
      expect([kept[0], ...kept.slice(-30)]).toEqual([points[0], ...points.slice(-30)]);
      expect(pricesOf(kept)).toEqual(expect.arrayContaining([Math.min(...all), Math.max(...all)]));
    }),
    { seed: 1, numRuns: 30 },
  );
});

it("an alert's detail and its stored history stay small over 750 changes, with every deep dip", async () => {
  const { server, alert } = await startWatching();
  const { db } = server.services;
  const { seq } = await db.selectFrom('alerts').select('seq').executeTakeFirstOrThrow();
  const dips = new Map([
    [40, 3000],
    [300, 4000],
    [600, 3500],
  ]);
  await db.transaction().execute(async (trx) => {
    for (let cycle = 1; cycle <= 750; cycle++) {
      const price = dips.get(cycle) ?? 9000 + (cycle % 7) * 100;
      await addToHistories(trx, [
        { alert_seq: seq, checked_at: server.now() + cycle * 2 * HOUR_MS, price, offer_id: 'gone' },
      ]);
    }
  });
  const detail = await alert.read();
  expect(JSON.stringify(detail).length).toBeLessThan(20_000);
  expect(pricesOf(detail.history).filter((price) => price < 90)).toEqual([30, 40, 35]);
  expect((await tablesOf(server)).price_points).toHaveLength(detail.history.length);
});
