import type { Freshness } from '@fpt/core/api';
import { countOf } from '@fpt/core/trips';

const HOUR = 60;
const DAY = 24 * HOUR;
/** Past this a pass is of little use, and the traveller is told how to shorten it. */
const SLOW_PASS = 7 * DAY;

function passLength(minutes: number): string {
  if (minutes < HOUR) return `${Math.ceil(minutes)} min`;
  if (minutes < 2 * DAY) return countOf(Math.round(minutes / HOUR), 'hour').replace(/^1 /, '');
  return countOf(Math.round(minutes / DAY), 'day');
}

export function describePass({ dates, dates_seen, pass_minutes }: Freshness): string {
  const count = (number: number) => number.toLocaleString('en');
  return [
    dates_seen > 0 && dates_seen < dates && `${count(dates_seen)} of its ${count(dates)} dates seen so far.`,
    pass_minutes > 365 * DAY
      ? 'It takes over a year to get round all its dates.'
      : `All its dates are checked about every ${passLength(pass_minutes)}.`,
    pass_minutes > SLOW_PASS && 'Fewer dates or airports make it quicker.',
  ]
    .filter(Boolean)
    .join(' ');
}
