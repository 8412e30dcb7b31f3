import { eachDay } from '@fpt/core/dates';
import { describe, expect, it } from 'vitest';
import { otherOffer } from '../testing/offers';
import { grantPremium, saveAlert, startWithPeers } from '../testing/watch';

const pairsIn = ({ origins, dests }: { origins: Iterable<string>; dests: Iterable<string> }) =>
  [...origins].flatMap((origin) => [...dests].map((dest) => origin + dest));

describe('a cycle', () => {
  async function checkAlerts(changes: object[], ...offers: unknown[]) {
    const { server, user, gateway, checkSelling, searches } = await startWithPeers();
    await grantPremium(server, user);
    const alerts = [];
    for (const change of changes) alerts.push(await saveAlert(server, user, change));
    gateway.calls.length = 0;
    const report = await checkSelling(...offers);
    expect(report).toMatchObject({ checked: changes.length, failed: 0, provider_calls: searches().length });
    return { calls: searches(), alerts: await Promise.all(alerts.map(({ read }) => read())) };
  }

  it('answers overlapping dates with one call, and each alert with its own days and budget', async () => {
    const { calls, alerts } = await checkAlerts(
      [{}, { max_price: 50 }, { depart_from: '2027-07-10', depart_to: '2027-07-31' }],
      otherOffer(74, 'XY1', '2027-07-02'),
      otherOffer(90, 'XY2', '2027-07-20'),
    );
    expect(calls).toEqual([
      {
        origins: ['LHR'],
        dests: ['BCN'],
        depart_from: '2027-07-01',
        depart_to: '2027-07-31',
        cabin: 'economy',
        stops: 'any',
        currency: 'EUR',
        passengers: 1,
        purpose: 'watch',
      },
    ]);
    expect(alerts).toMatchObject([
      { status: 'triggered', last_price: 74 },
      { status: 'active', last_price: 74 },
      { status: 'active', last_price: 90 },
    ]);
  });

  it('splits dates that no one call can hold, asking for no day twice', async () => {
    const { calls } = await checkAlerts([
      { depart_to: '2027-08-30' },
      { depart_from: '2027-08-01', depart_to: '2027-09-30' },
    ]);
    expect(calls).toHaveLength(2);
    expect(calls.flatMap((call) => eachDay(call.depart_from, call.depart_to)).sort()).toEqual(
      eachDay('2027-07-01', '2027-09-30'),
    );
  });

  it('keeps apart alerts that differ in cabin, stops, currency, return or route', async () => {
    const returning = { return_from: '2027-07-20', return_to: '2027-07-21' };
    const elsewhere = { origin_codes: ['JFK'], dest_codes: ['LAX'] };
    const { calls } = await checkAlerts([
      {},
      { cabin: 'first' },
      { stops: 'one' },
      { currency: 'GBP' },
      returning,
      elsewhere,
    ]);
    expect(calls.map((call) => pairsIn(call).length)).toEqual([1, 1, 1, 1, 1, 1]);
  });

  it('spends a few calls on many nearby airports, and none on a narrower alert', async () => {
    const wide = { origin_nearby_km: 300, dest_nearby_km: 300 };
    const { calls } = await checkAlerts([wide]);
    const pairs = calls.flatMap(pairsIn);
    expect(pairs).toEqual(expect.arrayContaining(['LHRBCN', 'MANGRO', 'STNPMI']));
    expect(calls.length).toBeLessThanOrEqual(Math.ceil(pairs.length / 100) + 1);
    expect((await checkAlerts([{}, wide])).calls).toHaveLength(calls.length);
  });
});
