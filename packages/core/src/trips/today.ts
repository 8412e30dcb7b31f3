import { findAirport } from '../airports';
import { DAY_MS, dayOf, timeInZone, timeOfClock } from '../dates';

const zoneOf = (code: string | undefined) => findAirport(code ?? '')?.time_zone ?? 'UTC';

/** "Today" is always the date at an airport, never the server's or the phone's. */
export const todayAt = (airportCode: string | undefined, now: number): string =>
  dayOf(timeInZone(zoneOf(airportCode), now));

export const endOfDayAt = (airportCode: string | undefined, day: string): number =>
  timeOfClock(zoneOf(airportCode), Date.parse(day) + DAY_MS);
