import { expect, it } from 'vitest';
import { describeAgainstHistory } from './history';

const noonOn = (day: number) => new Date(2027, 2, day, 12);
const historyOf = (pricesByDay: Record<number, number>) =>
  Object.entries(pricesByDay).map(([day, price]) => ({
    alert_id: 'alert',
    offer_id: 'offer',
    checked_at: noonOn(Number(day)).toISOString(),
    price,
    currency: 'EUR' as const,
  }));

it.each([
  [74, { 20: 74 }, 'Lowest so far'],
  [74, { 10: 90, 15: 74, 18: 99, 20: 74 }, 'Lowest since 10 March'],
  [74, { 1: 60, 10: 90, 20: 74 }, 'Lowest since 10 March'],
  [74, { 1: 65, 5: 60, 19: 90, 20: 74 }, 'Lowest seen: €60, on 5 March'],
  [95, { 10: 90, 20: 74 }, 'Lowest seen: €74, on 20 March'],
])('on 20 March, %d against %j is "%s"', (price, history, line) => {
  expect(describeAgainstHistory(price, historyOf(history), 1, noonOn(20).getTime())).toBe(line);
});
