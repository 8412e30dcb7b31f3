import dayjs from 'dayjs';
import { withNearby } from '../airports';
import { DAY_MS, daysBetween, laterDay } from '../dates';
import { allowedDepartures } from './allowedDates';
import { dateRulesOf, daySpan } from './route';
import { MAX_AIRPORTS_WITH_NEARBY, MAX_MONTHS_AHEAD, MAX_RANGE_DAYS, type Trip } from './schemas';
import { todayAt } from './today';
import { describeStay, describeWeekdays } from './wording';

export interface Problem {
  field: string;
  message: string;
}

/** The last day that a departure, or a return, may be on. */
export const lastDayFor = (direction: keyof typeof MAX_MONTHS_AHEAD, today: string): string =>
  dayjs(today).add(MAX_MONTHS_AHEAD[direction], 'month').format('YYYY-MM-DD');

function* airportProblems(trip: Trip): Generator<Problem> {
  const shared = trip.origin_codes.find((code) => trip.dest_codes.includes(code));
  if (shared)
    yield { field: 'dest_codes', message: `Origin and destination must differ: both have ${shared}.` };
  for (const side of ['origin', 'dest'] as const) {
    const count = withNearby(trip[`${side}_codes`], trip[`${side}_nearby_km`]).length;
    if (count > MAX_AIRPORTS_WITH_NEARBY) {
      const message = `That radius takes in ${count} airports, and the limit is ${MAX_AIRPORTS_WITH_NEARBY}.`;
      yield { field: `${side}_nearby_km`, message };
    }
  }
}

function* departureProblems(trip: Trip, today: string, saved?: Trip): Generator<Problem> {
  if (trip.depart_from < today && trip.depart_from !== saved?.depart_from) {
    yield { field: 'depart_from', message: 'The first departure day has passed. Pick today or later.' };
  }
  const isKept = trip.depart_to === saved?.depart_to;
  if (trip.depart_to < trip.depart_from) {
    yield { field: 'depart_to', message: 'The last departure day is before the first.' };
  } else if (trip.depart_to < today && !isKept) {
    yield { field: 'depart_to', message: 'The last departure day has passed. Pick today or later.' };
  } else if (daysBetween(trip.depart_from, trip.depart_to) > MAX_RANGE_DAYS) {
    yield { field: 'depart_to', message: `The departure range is at most ${MAX_RANGE_DAYS} days.` };
  } else if (trip.depart_to > lastDayFor('departure', today) && !isKept) {
    yield {
      field: 'depart_to',
      message: `A departure is at most ${MAX_MONTHS_AHEAD.departure} months ahead.`,
    };
  }
}

function* returnProblems(trip: Trip, today: string, saved?: Trip): Generator<Problem> {
  const { depart_from, return_from, return_to } = trip;
  if (return_from === null && return_to === null) return;
  if (return_from === null) yield { field: 'return_from', message: 'A return needs its first day too.' };
  else if (return_to === null) yield { field: 'return_to', message: 'A return needs its last day too.' };
  else if (return_from < depart_from) {
    yield { field: 'return_from', message: 'The return cannot start before the first departure day.' };
  } else if (return_to < return_from) {
    yield { field: 'return_to', message: 'The last return day is before the first.' };
  } else if (return_to > lastDayFor('return', today) && return_to !== saved?.return_to) {
    yield { field: 'return_to', message: `A return is at most ${MAX_MONTHS_AHEAD.return} months ahead.` };
  }
}

function* stayProblems({ nights_min, nights_max }: Trip): Generator<Problem> {
  if (nights_min === null && nights_max === null) return;
  if (nights_min === null) yield { field: 'nights_min', message: 'A stay needs its fewest nights too.' };
  else if (nights_max === null) yield { field: 'nights_max', message: 'A stay needs its most nights too.' };
  else if (nights_max < nights_min) {
    yield { field: 'nights_max', message: 'The longest stay is shorter than the shortest.' };
  }
}

function* timeProblems({ earliest_departure, latest_departure }: Trip): Generator<Problem> {
  if (earliest_departure && latest_departure && latest_departure < earliest_departure) {
    yield { field: 'latest_departure', message: 'The latest departure time is before the earliest.' };
  }
}

/** Why no date from `today` on satisfies a trip whose ranges are each sound, or null when one does. */
function whyNoDateFits(trip: Trip, today: string): Problem | null {
  const rules = dateRulesOf(trip);
  const days = daySpan(laterDay(trip.depart_from, today), trip.depart_to);
  if (allowedDepartures(rules, days).length > 0) return null;
  const weekday = describeWeekdays(trip.depart_weekdays);
  if (weekday && allowedDepartures({ ...rules, returnDays: null }, days).length === 0) {
    return { field: 'depart_weekdays', message: `None of the departure days is a ${weekday}.` };
  }
  if (rules.nights) {
    const start = weekday ? `a ${weekday} departure` : 'any departure day';
    const message = `A stay of ${describeStay(trip)} from ${start} ends outside the return dates.`;
    return { field: 'nights_min', message };
  }
  return {
    field: 'return_to',
    message: `The return dates end before the first ${weekday ?? 'day left'} to leave on.`,
  };
}

function dateProblems(trip: Trip, today: string, saved?: Trip): Problem[] {
  const problems = [
    ...departureProblems(trip, today, saved),
    ...returnProblems(trip, today, saved),
    ...stayProblems(trip),
  ];
  const datesOf = (of: Trip) => JSON.stringify([of.depart_from, of.depart_to, dateRulesOf(of)]);
  const isKept = saved !== undefined && datesOf(saved) === datesOf(trip);
  if (problems.length > 0 || isKept || trip.depart_to < today) return problems;
  const problem = whyNoDateFits(trip, today);
  return problem ? [problem] : [];
}

/** The time at which to judge a trip whose first days may have passed since it was made. */
export const whenNew = (trip: Pick<Trip, 'depart_from'>, now: number): number =>
  Math.min(now, Date.parse(trip.depart_from) - DAY_MS);

/** The rules between a trip's fields. An edit passes `saved`, whose dates may stay though they have passed. */
export const tripProblems = (trip: Trip, now: number, saved?: Trip): Problem[] => [
  ...airportProblems(trip),
  ...dateProblems(trip, todayAt(trip.origin_codes[0], now), saved),
  ...timeProblems(trip),
];
