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

/** 0 for the highest price and 1 for the lowest. */
const shareDown = (price: number, low: number, high: number) =>
  high === low ? 0.5 : (high - price) / (high - low);

/** Places readings, oldest first, by their time. A price holds until the next reading. */
export function plotPrices(readings: Reading[], budget: number, { right, top, bottom, ramp }: Frame) {
  const prices = readings.map(({ price }) => price);
  const low = Math.min(budget, ...prices);
  const high = Math.max(budget, ...prices);
  const yOf = (price: number) => top + shareDown(price, low, high) * (bottom - top);

  const times = readings.map(({ checked_at }) => Date.parse(checked_at));
  const start = Math.min(...times);
  const end = Math.max(...times);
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

/** Spreads prices evenly over a small frame. A budget outside their range is left out, or it would flatten them. */
export function plotTrend(
  prices: number[],
  budget: number,
  { width, height, inset }: { width: number; height: number; inset: number },
) {
  const low = Math.min(...prices);
  const high = Math.max(...prices);
  const yOf = (price: number) => inset + shareDown(price, low, high) * (height - 2 * inset);
  const step = (width - 2 * inset) / (prices.length - 1);
  return {
    line: prices.map((price, index): Point => [inset + index * step, yOf(price)]),
    budgetY: budget >= low && budget <= high ? yOf(budget) : null,
  };
}
