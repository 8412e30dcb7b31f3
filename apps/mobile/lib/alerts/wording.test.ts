import { expect, it } from 'vitest';
import { whyNoPrice } from './wording';

it('does not say that a trip has no fares while a quota may leave some of its dates unseen', () => {
  const alert = { ruled_out: null, last_checked_at: '2027-03-10T12:00:00Z' };
  expect(whyNoPrice(alert, false, 0)).toBe('No fares found');
  expect(whyNoPrice(alert, true, 0)).toBe('No fares found so far');
});
