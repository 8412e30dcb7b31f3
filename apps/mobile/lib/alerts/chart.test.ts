import { expect, test } from 'vitest';
import { plotPrices } from './chart';

const FRAME = { right: 100, top: 0, bottom: 50, ramp: 5 };
const on = (day: number, price: number) => ({ checked_at: `2027-03-${day}T12:00:00Z`, price });

test('readings are placed by their time, and a price holds until the next', () => {
  const { line, end, budgetY } = plotPrices([on(10, 120), on(11, 100), on(20, 70)], 80, FRAME);
  expect(line.slice(1)).toEqual([
    [0, 0],
    [5, 0],
    [10, 20],
    [95, 20],
    [100, 50],
  ]);
  expect(end).toEqual([100, 50]);
  expect(budgetY).toBe(40);
});

test('one reading is a level line from edge to edge, with the budget in the frame', () => {
  expect(plotPrices([on(10, 120)], 80, FRAME)).toMatchObject({
    line: [
      [0, 0],
      [100, 0],
    ],
    budgetY: 50,
  });
  expect(plotPrices([on(10, 80)], 80, FRAME)).toMatchObject({ end: [100, 25], budgetY: 25 });
});

test('the line never runs backwards, however close two readings are', () => {
  const soonAfter = { checked_at: '2027-03-19T12:00:01Z', price: 60 };
  const xs = plotPrices([on(10, 120), on(19, 90), soonAfter, on(20, 60)], 80, FRAME).line.map(([x]) => x);
  expect(xs).toEqual([...xs].sort((a, b) => a - b));
});
