import type { PricePoint } from '@fpt/core/api';
import { DAY_MS } from '@fpt/core/dates';
import { formatMoney } from '@fpt/core/money';
import dayjs from 'dayjs';

/** "Lowest since" a shorter time than this would flatter a price that has just risen. */
const WORTH_TELLING_MS = 3 * DAY_MS;

const dayOfPoint = ({ checked_at }: PricePoint) => dayjs(checked_at).format('D MMMM');

/** "Lowest seen: €60, on 12 March". Prices in a history are per person, oldest first. */
export function describeLow(history: readonly PricePoint[], passengers: number, whose = ''): string {
  const low = history.reduce((lowest, point) => (point.price <= lowest.price ? point : lowest));
  const price = formatMoney(low.price, low.currency) + (passengers > 1 ? ' each' : '');
  return `Lowest seen${whose}: ${price}, on ${dayOfPoint(low)}`;
}

/** How a price per person stands against what its alert has seen. It never says what the price will do. */
export function describeAgainstHistory(
  price: number,
  history: readonly PricePoint[],
  passengers: number,
  now: number,
): string {
  const sinceLower = history.map((point) => point.price < price).lastIndexOf(true) + 1;
  const since = history[sinceLower];
  if (since && sinceLower === 0) {
    return dayjs(since.checked_at).isSame(now, 'day') ? 'Lowest so far' : `Lowest since ${dayOfPoint(since)}`;
  }
  return since && now - Date.parse(since.checked_at) >= WORTH_TELLING_MS
    ? `Lowest since ${dayOfPoint(since)}`
    : describeLow(history, passengers);
}
