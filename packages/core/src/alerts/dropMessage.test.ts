import { expect, it } from 'vitest';
import { offerWith } from '../itineraries/testing/offers';
import { dropMessage } from './dropMessage';

it.each([
  [{ price: 74 }, 80, /: €74$/, /^€74 per person, .* That is under your budget of €80\.$/],
  [{ price: 80 }, 80, /: €80$/, / That is exactly your budget of €80\.$/],
  [{ price: 74, approx: true }, 80, /: approx\. €74$/, /^approx\. €74 per person/],
  [
    { price: 808, passengers: 4 },
    225,
    /: €808 for 4$/,
    /^€808 for 4, €202 each, .* under your budget of €900 for 4\.$/,
  ],
  [{ price: 1000, passengers: 3 }, 333.34, /: €1,000 for 3$/, / exactly your budget of €1,000 for 3\.$/],
])('words %j on a budget of %d', (offer, budget, title, body) => {
  expect(dropMessage(offerWith(offer), budget, false)).toEqual({
    title: expect.stringMatching(title),
    body: expect.stringMatching(body),
  });
});
