import { placeName } from '../airports';
import { formatDayRange } from '../dates';
import { allowedDepartures } from './allowedDates';
import { CHOICES, type Choice } from './fit';
import { dateRulesOf, daySpan, type DateRuleFields, type DealBreakers } from './route';
import type { Cabin, StopLimit, Trip } from './schemas';

export const CABIN_NAMES: Record<Cabin, string> = {
  economy: 'Economy',
  premium_economy: 'Premium economy',
  business: 'Business',
  first: 'First',
};

export const STOP_LIMIT_NAMES: Record<StopLimit, string> = {
  any: 'Any stops',
  direct: 'Direct',
  one: 'Up to 1 stop',
};

export const countOf = (count: number, noun: string): string => `${count} ${noun}${count === 1 ? '' : 's'}`;

export const routeName = (trip: Pick<Trip, 'origin_codes' | 'dest_codes'>): string =>
  `${placeName(trip.origin_codes)} to ${placeName(trip.dest_codes)}`;

/** "A, B or C" */
export const listOf = (words: readonly string[], joiner: 'and' | 'or'): string =>
  words.length > 1 ? `${words.slice(0, -1).join(', ')} ${joiner} ${words.at(-1)}` : (words[0] ?? '');

export const WEEKDAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

/** Out on a Friday and back on the Sunday. */
export const WEEKEND = { depart_weekdays: [5], nights_min: 2, nights_max: 2 };

export const isWeekend = (trip: DateRuleFields): boolean =>
  String(trip.depart_weekdays) === String(WEEKEND.depart_weekdays) &&
  trip.nights_min === WEEKEND.nights_min &&
  trip.nights_max === WEEKEND.nights_max;

/** "Friday" or "Thursday or Friday" */
export const describeWeekdays = (weekdays: Trip['depart_weekdays']): string | null =>
  weekdays &&
  listOf(
    weekdays.map((weekday) => WEEKDAY_NAMES[weekday - 1]!),
    'or',
  );

const nightsText = (fewest: number, most: number) =>
  fewest === most ? countOf(most, 'night') : `${fewest} to ${countOf(most, 'night')}`;

/** The stay as it was chosen: "7 nights" or "7 to 10 nights". */
export const describeStay = ({
  nights_min,
  nights_max,
}: Pick<Trip, 'nights_min' | 'nights_max'>): string | null =>
  nights_min === null || nights_max === null ? null : nightsText(nights_min, nights_max);

type TripDates = DateRuleFields & Pick<Trip, 'depart_from' | 'depart_to'>;

/** How many nights the allowed dates come to, whether a stay or a return range set them. */
export function describeNights(trip: TripDates): string | null {
  const nights = allowedDepartures(dateRulesOf(trip), daySpan(trip.depart_from, trip.depart_to)).flatMap(
    ({ day, returnDays }) => (returnDays ? [returnDays.from - day, returnDays.to - day] : []),
  );
  return nights.length > 0 ? nightsText(Math.min(...nights), Math.max(...nights)) : null;
}

/** "1–15 Jul", "1–31 Jul, 7 nights", "1–31 May, Friday to Sunday" or "1–3 Jul, back 8–10 Jul" */
export function describeTripDates(trip: TripDates, today: string): string {
  const { return_from, return_to } = trip;
  const weekdays = describeWeekdays(trip.depart_weekdays);
  return [
    formatDayRange(trip.depart_from, trip.depart_to, today),
    ...(isWeekend(trip) ? ['Friday to Sunday'] : [weekdays && `on a ${weekdays}`, describeStay(trip)]),
    return_from && return_to && `back ${formatDayRange(return_from, return_to, today)}`,
  ]
    .filter(Boolean)
    .join(', ');
}

export const describeParty = (passengers: number): string => countOf(passengers, 'traveller');

function describeTimes({
  earliest_departure: earliest,
  latest_departure: latest,
}: DealBreakers): string | null {
  if (earliest && latest) return `Leave ${earliest} to ${latest}`;
  return (earliest && `Leave from ${earliest}`) ?? (latest && `Leave by ${latest}`);
}

const CHOICE_LABELS: Record<Choice, (trip: Trip) => string | false | null> = {
  nights: (trip) => trip.nights_min !== null && `Stay ${describeStay(trip)}`,
  weekdays: (trip) => trip.depart_weekdays && `Leave on a ${describeWeekdays(trip.depart_weekdays)}`,
  departure_times: describeTimes,
  max_hours: ({ max_hours }) => max_hours !== null && `Up to ${countOf(max_hours, 'hour')}`,
  checked_bag: (trip) => trip.checked_bag && 'Checked bag',
  no_self_transfer: (trip) => trip.no_self_transfer && 'No separate tickets',
};

/** A label for each of `choices` that the trip has made: "Checked bag", "Leave from 08:00". */
export const describeChoices = (trip: Trip, choices: readonly Choice[]): string[] =>
  choices.flatMap((choice) => CHOICE_LABELS[choice](trip) || []);

const DEAL_BREAKERS = CHOICES.filter((choice) => choice !== 'nights' && choice !== 'weekdays');

export const describeDealBreakers = (trip: Trip): string[] => describeChoices(trip, DEAL_BREAKERS);

/** What is not the default, apart from the dates: "4 travellers", "Business", "Direct", "Checked bag". */
export const describeTripOptions = (trip: Trip): string[] => [
  ...(trip.passengers > 1 ? [describeParty(trip.passengers)] : []),
  ...(trip.cabin === 'economy' ? [] : [CABIN_NAMES[trip.cabin]]),
  ...(trip.stops === 'any' ? [] : [STOP_LIMIT_NAMES[trip.stops]]),
  ...describeDealBreakers(trip),
];
