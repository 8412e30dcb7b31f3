import { DAY_MS, HOUR_MS, toInstant } from '@fpt/core/dates';
import { journeyOf, SAMPLE_SELLER_PATH, type Offer, type OfferFacts } from '@fpt/core/itineraries';
import { toMinor } from '@fpt/core/money';
import { sql } from 'kysely';
import type { Database, OfferRow } from '../db/schema';
import { ApiError } from '../errors';
import { distinctFares, offerIdOf, type Fare } from '../source/fare';

/** How long an offer that nothing names stays readable. */
export const OFFER_CACHE_MS = 6 * HOUR_MS;
const KEPT_AFTER_DEPARTURE_MS = 2 * DAY_MS;

export const rowOf = (fare: Fare): OfferRow => ({
  id: offerIdOf(fare),
  facts: JSON.stringify(fare.facts),
  booking_url: fare.link,
  fetched_at: fare.fetchedAt,
  departs_at: fare.departsAt,
  keep_until: fare.fetchedAt + OFFER_CACHE_MS,
});

export function fareOf(row: OfferRow): Fare {
  const facts = JSON.parse(row.facts) as OfferFacts;
  const price = toMinor(facts.price, facts.currency);
  return { ...journeyOf(facts), price, facts, link: row.booking_url, fetchedAt: row.fetched_at, id: row.id };
}

export function offerOf(fare: Fare): Offer {
  const id = offerIdOf(fare);
  const booking_url = fare.link === SAMPLE_SELLER_PATH ? `${SAMPLE_SELLER_PATH}/${id}` : fare.link;
  return { id, ...fare.facts, booking_url, fetched_at: toInstant(fare.fetchedAt) };
}

export async function storeFares(db: Database, fares: Iterable<Fare>): Promise<void> {
  const rows = distinctFares(fares).map(rowOf);
  if (rows.length === 0) return;
  await db
    .insertInto('offers')
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet({
          booking_url: sql`excluded.booking_url`,
          fetched_at: sql`excluded.fetched_at`,
          keep_until: sql`case when offers.keep_until > excluded.keep_until then offers.keep_until else excluded.keep_until end`,
        })
        // No reply lands an hour late, so an offer that much newer was stored by a wrong clock.
        .where(sql<boolean>`offers.fetched_at - excluded.fetched_at not between 1 and ${HOUR_MS}`),
    )
    .execute();
}

/** In the order asked for, without those no longer stored. */
export async function loadFares(db: Database, ids: readonly string[]): Promise<Fare[]> {
  if (ids.length === 0) return [];
  const rows = await db.selectFrom('offers').selectAll().where('id', 'in', ids).execute();
  const fares = new Map(rows.map((row) => [row.id, fareOf(row)]));
  return ids.flatMap((id) => fares.get(id) ?? []);
}

export async function requireFare(db: Database, id: string): Promise<Fare> {
  const [fare] = await loadFares(db, [id]);
  if (!fare) throw new ApiError('not_found', 'This flight is no longer stored.');
  return fare;
}

/** Keeps offers until their flights have left. */
export async function pinOffers(db: Database, ids: readonly string[]): Promise<void> {
  if (ids.length === 0) return;
  await db
    .updateTable('offers')
    .set((offer) => ({ keep_until: offer('departs_at', '+', KEPT_AFTER_DEPARTURE_MS) }))
    .where('id', 'in', ids)
    .execute();
}
