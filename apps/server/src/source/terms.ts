import { DEAL_BREAKER_FIELDS, hasDealBreakers, type Trip } from '@fpt/core/trips';

const HINT_FIELDS = ['depart_weekdays', 'nights_min', 'nights_max', ...DEAL_BREAKER_FIELDS] as const;
type HintField = (typeof HINT_FIELDS)[number];

/** A trip's choices, which a source may use to leave offers out, or may ignore. */
export type Hints = { [Field in HintField]?: NonNullable<Trip[Field]> };

/** `watch` promises only the cheapest offer of each pair and departure day. `browse` gives all. */
export type Purpose = 'watch' | 'browse';

/** What a call asks, apart from its airports and dates. */
export interface Terms extends Pick<Trip, 'cabin' | 'stops' | 'currency' | 'passengers'> {
  purpose: Purpose;
  hints: Hints;
}

export type UndatedTrip = Omit<Trip, 'depart_from' | 'depart_to'>;

/** With deal-breakers a day's cheapest offer may not fit, so all of them are asked for. */
export function termsOf(trip: UndatedTrip, purpose: Purpose = 'watch'): Terms {
  const { cabin, stops, currency, passengers } = trip;
  const chosen = HINT_FIELDS.filter((field) => trip[field] !== null && trip[field] !== false);
  const hints: Hints = Object.fromEntries(chosen.map((field) => [field, trip[field]]));
  return { cabin, stops, currency, passengers, purpose: hasDealBreakers(trip) ? 'browse' : purpose, hints };
}

/** Terms whose answer holds all that either asks for. The two may differ only in purpose and hints. */
export function termsForBoth(a: Terms, b: Terms): Terms {
  const agreed = Object.entries(a.hints).filter(
    ([field, value]) => String(value) === String(b.hints[field as HintField]),
  );
  const purpose = a.purpose === 'browse' ? a.purpose : b.purpose;
  return { ...a, purpose, hints: Object.fromEntries(agreed) };
}
