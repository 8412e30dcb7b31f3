import type { Offer } from '@fpt/core/itineraries';
import { expect, it } from 'vitest';
import { offerWith } from '../../../../packages/core/src/itineraries/testing/offers';
import { describeOtherFare } from './wording';

const shown = offerWith({
  seller: 'Vueling',
  bags: { cabin: 1, checked: 0 },
  booking_url: 'https://a.example/',
});

it.each<[Partial<Offer>, string, string, string]>([
  [{ price: 110, bags: { cabin: 1, checked: 1 } }, 'With a checked bag', '', '+€36'],
  [{ price: 150, bags: { checked: 2 }, seller: 'Kiwi' }, 'With 2 checked bags', 'From Kiwi', '+€76'],
  [{ price: 60.5, bags: { cabin: 0, checked: 0 } }, 'No bags included', '', '−€13.50'],
  [{ price: 73, seller: 'Kiwi', booking_url: null }, 'From Kiwi', 'No link to book', '−€1'],
  [{ self_transfer: true }, 'On separate tickets', '', 'Same price'],
  [{ price: 90 }, 'Another fare', '', '+€16'],
])('another fare with %j reads "%s"', (changes, title, detail, gap) => {
  expect(describeOtherFare({ ...shown, ...changes }, shown)).toEqual({ title, detail, gap });
});
