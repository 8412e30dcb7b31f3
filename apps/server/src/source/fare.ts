import type { Offer } from '@fpt/core/itineraries';
import type { Journey } from '@fpt/core/trips';
import type { OfferRow } from '../db/schema';

/** Everything that an offer's id stands for. */
export type OfferFacts = Omit<Offer, 'id' | 'booking_url' | 'fetched_at'>;

/** A sound offer, priced in minor units of the currency asked for. */
export interface Fare extends Journey {
  price: number;
  facts: OfferFacts;
  link: string | null;
  fetchedAt: number;
  /** Built when first stored, since most fares never are. */
  row?: OfferRow;
}
