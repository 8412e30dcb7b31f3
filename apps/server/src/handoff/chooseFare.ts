import { areSameFlights, includesNoLess, isSameFare, isSameSeller, priceEach } from '@fpt/core/itineraries';
import type { Fare } from '../source/fare';
import type { TripResult } from '../source/tripResult';

export interface FaresOnFlights {
  /** The fare that was asked about as it is sold now, or the one that takes its place. */
  fresh: Fare | undefined;
  /** The rest on the same flights, cheapest first. */
  others: Fare[];
}

const hasLink = ({ link }: Fare) => link !== null;

/** A source may list fares that differ in nothing we can read. The price then tells which one was meant. */
function likeliest(asked: Fare, alike: Fare[]): Fare | undefined {
  const candidates = alike.some(hasLink) ? alike.filter(hasLink) : alike;
  return candidates.find(({ facts }) => priceEach(facts) === priceEach(asked.facts)) ?? candidates[0];
}

/** A seller's dearer fare with more in it is another product. One that only states more is not. */
const canReplace = ({ facts: asked }: Fare, { facts }: Fare) =>
  includesNoLess(facts, asked) &&
  (!isSameSeller(facts, asked) ||
    (['cabin', 'checked'] as const).every((bag) =>
      [undefined, facts.bags?.[bag]].includes(asked.bags?.[bag]),
    ));

/** Finds the fare that was asked about in a fresh search of its airports and days. */
export function chooseFare(asked: Fare, { offers, complete }: TripResult): FaresOnFlights {
  const onSameFlights = offers.filter(({ facts }) => areSameFlights(facts, asked.facts));
  const alike = onSameFlights.filter(({ facts }) => isSameFare(facts, asked.facts));
  // A partial reply may lack the very seller that was asked about.
  const replacements = complete
    ? onSameFlights.filter((fare) => hasLink(fare) && canReplace(asked, fare))
    : [];
  const fresh = likeliest(asked, alike) ?? replacements[0];
  return { fresh, others: onSameFlights.filter((fare) => fare !== fresh) };
}

/** The first `count` different itineraries of a list, each by its first fare. */
export function firstFlights(fares: readonly Fare[], count: number): Fare[] {
  const kept: Fare[] = [];
  for (const fare of fares) {
    if (kept.length === count) break;
    if (!kept.some(({ facts }) => areSameFlights(facts, fare.facts))) kept.push(fare);
  }
  return kept;
}
