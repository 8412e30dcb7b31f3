import { expect, it } from 'vitest';
import { describePass } from './freshness';

it.each([
  [15, 15, 120, 'All its dates are checked about every 2 hours.'],
  [15, 0, 30, 'All its dates are checked about every 30 min.'],
  [40, 20, 4400, '20 of its 40 dates seen so far. All its dates are checked about every 3 days.'],
  [
    610_000,
    20,
    1e7,
    '20 of its 610,000 dates seen so far. It takes over a year to get round all its dates. Fewer dates or airports make it quicker.',
  ],
])('words %i dates, %i seen, and a pass of %i minutes', (dates, dates_seen, pass_minutes, words) => {
  expect(describePass({ dates, dates_seen, pass_minutes })).toBe(words);
});
