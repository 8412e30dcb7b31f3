import type { Currency } from '../money';
import type { Cabin, StopLimit } from '../trips';

/** What a sentence said about an alert. What it did not say is left out. */
export interface CopilotDraft {
  raw_text: string;
  /** Set, with nothing else but `raw_text`, when the sentence was too long to be read. */
  too_long?: true;
  /** The name to show: the city's, or the airport's when one was named. */
  origin?: string;
  destination?: string;
  origin_codes?: string[];
  dest_codes?: string[];
  date_from?: string;
  date_to?: string;
  return_from?: string;
  return_to?: string;
  budget?: number;
  currency?: Currency;
  cabin?: Cabin;
  stops?: StopLimit;
  /** Phrases, as typed, that stood where a place belongs and name none that is known. */
  unknown_places?: string[];
}
