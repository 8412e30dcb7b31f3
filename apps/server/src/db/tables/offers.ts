export interface OfferRow {
  id: string;
  /** JSON of everything that the id stands for. */
  facts: string;
  booking_url: string | null;
  fetched_at: number;
  departs_at: number;
  keep_until: number;
}

export interface OfferTables {
  offers: OfferRow;
  sample_changes: { itinerary: string; change: string; expires_at: number };
}
