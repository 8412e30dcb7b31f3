import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  alertProblems,
  editEffects,
  hasRoomToHold,
  hasRoomToRun,
  judgeResult,
  newAlertSchema,
  notifiesAt,
  notifyThreshold,
  type AlertChange,
  type AlertStatus,
  type WatchState,
} from './index';

const RUNS = { seed: 1, numRuns: 2000 };
const NOW = Date.parse('2027-03-10T12:00Z');
const WATCHING: WatchState = {
  status: 'active',
  max_price: 8000,
  last_price: 9000,
  last_notified_price: null,
};
const ALERT = newAlertSchema.parse({
  origin_codes: ['LHR', 'LGW'],
  dest_codes: ['BCN'],
  depart_from: '2027-07-01',
  depart_to: '2027-07-15',
  max_price: 80,
  currency: 'EUR',
});

describe('notifying', () => {
  it('starts at the budget, then needs 1% under the last price notified', () => {
    expect(
      [null, 7400, 7301].map((last_notified_price) => notifyThreshold({ ...WATCHING, last_notified_price })),
    ).toEqual([8000, 7326, 7227]);
  });

  it('is exact at the threshold for any amounts', () => {
    const amount = fc.integer({ min: 1, max: 1e11 });
    const holds = fc.property(
      amount,
      amount,
      fc.constantFrom(0, 1),
      (max_price, last_notified_price, over) => {
        const state = { ...WATCHING, max_price, last_notified_price };
        const price = notifyThreshold(state) + over;
        const isDue = price <= max_price && BigInt(price) * 100n <= BigInt(last_notified_price) * 99n;
        expect([notifiesAt(state, price), isDue]).toEqual([over === 0, over === 0]);
      },
    );
    fc.assert(holds, RUNS);
  });

  it('is only for a running alert with a price', () => {
    const statuses = ['active', 'triggered', 'paused', 'expired'] as const;
    expect(statuses.map((status) => notifiesAt({ ...WATCHING, status }, 1))).toEqual([
      true,
      true,
      false,
      false,
    ]);
    expect(notifiesAt(WATCHING, null)).toBe(false);
  });
});

it.each([
  [9000, [9500], true, { kind: 'replaced', last_price: 9500, addsHistory: true }],
  [9000, [9000, 9500], true, { kind: 'replaced', last_price: 9000, addsHistory: false }],
  [9000, [], true, { kind: 'replaced', last_price: null, addsHistory: false }],
  [9000, [], false, { kind: 'failed' }],
  [9000, [9000], false, { kind: 'kept' }],
  [9000, [8999], false, { kind: 'replaced', last_price: 8999, addsHistory: true }],
  [null, [9500], false, { kind: 'replaced', last_price: 9500, addsHistory: true }],
  [6000, [7400], false, { kind: 'replaced', last_price: 7400, addsHistory: true }],
])('a price of %s with offers at %j (complete: %s) gives %j', (last_price, prices, complete, verdict) => {
  const offers = prices.map((price) => ({ price }));
  expect(judgeResult({ ...WATCHING, last_price }, { offers, complete })).toEqual(verdict);
});

it.each<[AlertStatus, AlertChange, AlertStatus, string[]]>([
  ['triggered', {}, 'triggered', []],
  ['triggered', { origin_codes: ['LGW', 'LHR'] }, 'triggered', []],
  ['triggered', { max_price: 70 }, 'active', ['rearms']],
  ['triggered', { last_notified_price: null }, 'active', ['rearms']],
  ['triggered', { stops: 'direct' }, 'active', ['rearms', 'tripChanged']],
  ['triggered', { status: 'paused' }, 'paused', []],
  ['paused', { stops: 'direct' }, 'paused', ['rearms', 'tripChanged']],
  ['paused', { status: 'active' }, 'active', ['resumes']],
  ['expired', { status: 'active' }, 'expired', []],
  ['expired', { depart_to: '2027-07-31' }, 'active', ['rearms', 'tripChanged', 'revives']],
])('an alert that is %s, edited with %j, is %s and %j', (before, change, after, flags) => {
  const now = before === 'expired' ? Date.parse('2027-07-15T23:00Z') : NOW;
  const { status, ...effects } = editEffects(
    { ...ALERT, status: before },
    { ...ALERT, ...change },
    change,
    now,
  );
  expect([status, Object.entries(effects).flatMap(([name, isSet]) => (isSet ? name : []))]).toEqual([
    after,
    flags,
  ]);
});

it.each<[AlertStatus[], boolean, boolean]>([
  [['active', 'expired', 'expired'], true, true],
  [['triggered', 'paused'], false, true],
  [['triggered', 'active'], false, false],
])('a free user with %j may hold more: %s, and run more: %s', (statuses, mayHold, mayRun) => {
  expect([hasRoomToHold(statuses), hasRoomToRun(statuses)]).toEqual([mayHold, mayRun]);
});

it('refuses a budget with more decimals than its currency has', () => {
  expect(alertProblems({ ...ALERT, max_price: 79.99 }, NOW)).toEqual([]);
  expect(alertProblems({ ...ALERT, max_price: 79.99, currency: 'JPY' }, NOW)).toEqual([
    { field: 'max_price', message: 'JPY has no decimals.' },
  ]);
});
