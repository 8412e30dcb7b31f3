import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { offerWith } from '../../../../packages/core/src/itineraries/testing/offers';
import { isBookable, isConfirmed, offerAfterWait, standingOf, type Answer, type Situation } from './standing';

const NOW = Date.parse('2027-03-10T12:00Z');
const SEEDED = { seed: 3, numRuns: 500 };

const party = fc.integer({ min: 1, max: 3 });
const offers = fc
  .record({ each: fc.integer({ min: 72, max: 76 }), passengers: party })
  .map(({ each, passengers }) => offerWith({ price: each * passengers, passengers }));
const answers = fc.option(
  fc.record({
    status: fc.constantFrom('same', 'cheaper', 'dearer', 'gone'),
    offer: offers,
    alternatives: fc.constant([]),
    receivedAt: fc.constant(NOW),
  }),
  { nil: undefined },
) as unknown as fc.Arbitrary<Answer | undefined>;
const situations: fc.Arbitrary<Situation> = fc.record({
  flight: fc.record(
    { offer: offers, latest: offers, goneAt: fc.constant('2027-03-10T11:00Z') },
    { requiredKeys: ['offer'] },
  ),
  passengers: party,
  answer: answers,
  request: fc.constantFrom('under way', 'failed', 'answered'),
  isOnline: fc.boolean(),
  now: fc.constantFrom(NOW, Date.parse('2028-01-01')),
});

test('a price is called confirmed only when it is the one that the last request brought', () => {
  fc.assert(
    fc.property(situations, (situation) => {
      const standing = standingOf(situation);
      fc.pre(isConfirmed(standing));
      expect(situation.request).toBe('answered');
      expect(standing.offer).toBe(situation.answer!.offer);
    }),
    SEEDED,
  );
});

test('Book is never on offline, after departure, or for a fare last found gone', () => {
  fc.assert(
    fc.property(situations, (situation) => {
      const { isOnline, now, answer, flight, passengers } = situation;
      const wasGone = !answer && flight.goneAt && passengers === flight.offer.passengers;
      fc.pre(Boolean(!isOnline || now > NOW || answer?.status === 'gone' || wasGone));
      expect(isBookable(standingOf(situation))).toBe(false);
    }),
    SEEDED,
  );
});

test('a tap that waited never opens a fare that is gone, or dearer a person than the one tapped', () => {
  fc.assert(
    fc.property(situations, answers, (situation, answer) => {
      const tapped = standingOf(situation);
      const opened = offerAfterWait(tapped, answer);
      fc.pre(opened !== null);
      expect(answer?.status).not.toBe('gone');
      expect(opened!.price / opened!.passengers).toBeLessThanOrEqual(
        tapped.offer.price / tapped.offer.passengers,
      );
    }),
    SEEDED,
  );
});
