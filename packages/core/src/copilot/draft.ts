import type { Currency } from '../money';
import type { Cabin, DealBreakers, StopLimit } from '../trips';

/** What a sentence said about an alert. What it did not say, or did not say clearly, is left out. */
export interface DraftFields extends Partial<{
  [Field in keyof DealBreakers]: NonNullable<DealBreakers[Field]>;
}> {
  /** The name to show: the city's, or the airport's when one was named. */
  origin?: string;
  destination?: string;
  origin_codes?: string[];
  dest_codes?: string[];
  date_from?: string;
  date_to?: string;
  depart_weekdays?: number[];
  /** False for "one way". */
  is_return?: boolean;
  return_from?: string;
  return_to?: string;
  nights_min?: number;
  nights_max?: number;
  passengers?: number;
  /** Per person, for the whole trip. */
  budget?: number;
  currency?: Currency;
  cabin?: Cabin;
  stops?: StopLimit;
}

/** The parts of an alert that a sentence can speak of. Each is read, or left empty, as a whole. */
export const TOPIC_FIELDS = {
  origin: ['origin', 'origin_codes'],
  destination: ['destination', 'dest_codes'],
  departure: ['date_from', 'date_to', 'depart_weekdays'],
  return: ['is_return', 'return_from', 'return_to', 'nights_min', 'nights_max'],
  party: ['passengers'],
  budget: ['budget', 'currency'],
  cabin: ['cabin'],
  stops: ['stops'],
  dealBreakers: ['earliest_departure', 'latest_departure', 'max_hours', 'checked_bag', 'no_self_transfer'],
} as const satisfies Record<string, readonly (keyof DraftFields)[]>;

export type Topic = keyof typeof TOPIC_FIELDS;

export type TravelDates = Pick<DraftFields, (typeof TOPIC_FIELDS)['departure' | 'return'][number]>;

export interface CopilotDraft extends DraftFields {
  raw_text: string;
  /** Set when the sentence was too long to be read. */
  too_long?: true;
  /** The phrases, as typed, that may matter and were not understood. */
  unread: string[];
  /** What the sentence spoke of without settling it. No default may stand in for these. */
  unsettled: Topic[];
  /** Those of `unread` that stood where a place belongs. */
  unknown_places?: string[];
  /** Other places that may be meant, each as its airports: a country's cities, namesakes, likely spellings. */
  origin_suggestions?: string[][];
  dest_suggestions?: string[][];
  /** An amount for a party that was said to be neither "each" nor "in all". */
  party_amount?: number;
}
