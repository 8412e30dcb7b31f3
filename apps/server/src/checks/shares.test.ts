import fc from 'fast-check';
import { expect, it } from 'vitest';
import { choose } from './shares';

const callsOf = (userId: string, count: number, worth: number) =>
  Array.from({ length: count }, () => ({ userId, worth }));
const countFor = (chosen: { userId: string }[], id: string) =>
  chosen.filter(({ userId }) => userId === id).length;
const smallAccounts = (count: number, calls: number) =>
  Array.from({ length: count }, (_, index) => callsOf(`small ${index}`, calls, 1)).flat();

it('gives an account with little of worth half an equal share', () => {
  const chosen = choose([...callsOf('wide', 100, 9), ...callsOf('small', 100, 1)], {
    due: 40,
    accounts: 2,
    today: new Map(),
  });
  expect([countFor(chosen, 'wide'), countFor(chosen, 'small')]).toEqual([30, 10]);
});

it("counts the day's earlier calls against ten equal shares", () => {
  const today = new Map([
    ['wide', 15],
    ['other', 85],
  ]);
  const chosen = choose([...callsOf('wide', 100, 9), ...smallAccounts(98, 2)], {
    due: 100,
    accounts: 100,
    today,
  });
  expect(countFor(chosen, 'wide')).toBeLessThanOrEqual(5);
});

it('leaves no due call unspent when only one account wants more', () => {
  const chosen = choose([...callsOf('wide', 500, 9), ...smallAccounts(99, 1)], {
    due: 500,
    accounts: 100,
    today: new Map(),
  });
  expect(countFor(chosen, 'wide')).toBe(401);
});

it('spends what is due, and passes ten shares only when nobody else waits', () => {
  const candidate = fc.record({
    userId: fc.oneof(fc.constant('wide'), fc.nat(40).map(String)),
    worth: fc.nat(100),
  });
  fc.assert(
    fc.property(fc.array(candidate, { maxLength: 300, size: 'max' }), fc.nat(100), (candidates, due) => {
      const accounts = 42;
      const chosen = choose(candidates, { due, accounts, today: new Map() });
      const most = Math.max((10 * due) / accounts, 1);
      const waiting = candidates.filter(
        (each) => !chosen.includes(each) && countFor(chosen, each.userId) + 1 <= most,
      );
      expect(chosen).toHaveLength(Math.min(due, candidates.length));
      expect(countFor(chosen, 'wide') <= most || waiting.length === 0).toBe(true);
    }),
    { seed: 1 },
  );
});
