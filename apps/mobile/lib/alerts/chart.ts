export interface Reading {
  checked_at: string;
  price: number;
}

interface Frame {
  /** Where the line ends. It starts at 0. */
  right: number;
  top: number;
  bottom: number;
  /** The most that a change of price leans, so that it reads as a line and not as bars. */
  ramp: number;
}

export type Point = [x: number, y: number];

/** Places readings, oldest first, by their time. A price holds until the next reading. */
export function plotPrices(readings: Reading[], budget: number, { right, top, bottom, ramp }: Frame) {
  const prices = readings.map(({ price }) => price);
  const [low, high] = [Math.min(budget, ...prices), Math.max(budget, ...prices)];
  const yOf = (price: number) => top + (high === low ? 0.5 : (high - price) / (high - low)) * (bottom - top);

  const times = readings.map(({ checked_at }) => Date.parse(checked_at));
  const [start, end] = [Math.min(...times), Math.max(...times)];
  const xOf = (time: number) => (end === start ? right : ((time - start) / (end - start)) * right);

  let last: Point = [0, yOf(prices[0] ?? budget)];
  const line = [last];
  readings.forEach(({ price }, index) => {
    const next: Point = [Math.max(xOf(times[index]!), last[0]), yOf(price)];
    if (next[1] !== last[1]) line.push([Math.max(next[0] - ramp, last[0]), last[1]]);
    line.push((last = next));
  });
  return { line, end: last, budgetY: yOf(budget) };
}
