import { weekdayOf, type DateRules, type DaySpan } from './route';

/** A day to leave on, with the days to come back on. */
export interface Departure {
  day: number;
  /** Null for one way. */
  returnDays: DaySpan | null;
}

function returnDaysAfter(day: number, { returnDays, nights }: DateRules): DaySpan | null {
  if (!returnDays && !nights) return null;
  return {
    from: Math.max(day + (nights?.from ?? 0), returnDays?.from ?? -Infinity),
    to: Math.min(day + (nights?.to ?? Infinity), returnDays?.to ?? Infinity),
  };
}

/** The days of a range that a trip may leave on, in order. A `Route` serves as the rules. */
export function allowedDepartures(rules: DateRules, days: DaySpan): Departure[] {
  const departures: Departure[] = [];
  for (let day = days.from; day <= days.to; day++) {
    if (rules.weekdays && !rules.weekdays.includes(weekdayOf(day))) continue;
    const returnDays = returnDaysAfter(day, rules);
    if (!returnDays || returnDays.from <= returnDays.to) departures.push({ day, returnDays });
  }
  return departures;
}
