import { hash } from 'node:crypto';
import type { OfferFacts } from '@fpt/core/itineraries';
import type { Journey } from '@fpt/core/trips';

/** A sound offer, priced in minor units of the currency asked for. */
export interface Fare extends Journey {
  price: number;
  facts: OfferFacts;
  link: string | null;
  fetchedAt: number;
  /** Set on a fare read from storage, which keeps the id that it was given. */
  id?: string;
}

/** Two offers are the same when their ids are. The route comes first, so a batch writes to few index pages. */
export const offerIdOf = ({ id, origin, dest, facts }: Fare): string =>
  id ?? `${origin}${dest}-${hash('sha256', JSON.stringify(facts), 'base64url').slice(0, 18)}`;

/** Each offer once, the first winning: a source may list one twice. */
export function distinctFares(fares: Iterable<Fare>): Fare[] {
  const alike = new Map<number, Fare | Set<string>>();
  return [...fares].filter((fare) => {
    // An id is costly, and only fares with one price and departure can share one.
    const key = fare.price + fare.departsAt;
    const earlier = alike.get(key);
    if (!earlier) return alike.set(key, fare);
    const ids = earlier instanceof Set ? earlier : new Set([offerIdOf(earlier)]);
    alike.set(key, ids);
    return ids.size < ids.add(offerIdOf(fare)).size;
  });
}
