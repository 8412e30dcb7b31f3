import { findAirport } from '@fpt/core/airports';
import { DAY_MS, dayNumber, dayOf, localTimeText, MINUTE_MS, timeOfClock, zoneOffset } from '@fpt/core/dates';
import type { Segment } from '@fpt/core/itineraries';
import * as z from 'zod';
import type { SourceOffer, SourceSegment } from './replies';

export class MalformedOffer extends Error {}

const TIME =
  /^\d{4}-\d\d-\d\d[T ]([01]\d|2[0-3]):([0-5]\d)(?::\d\d(?:\.\d+)?)?(?:(Z)|([+-])([01]\d):?([0-5]\d)?)?$/;
const IN_UTC = /(Z|[+-]00:?00)$/;

interface Moment {
  time: number;
  text: string;
}

const toMinutes = (hours?: string, minutes?: string) => Number(hours) * 60 + Number(minutes);

function momentAt(time: number, airportCode: string, fallbackOffset: number): Moment {
  const zone = findAirport(airportCode)?.time_zone;
  return { time, text: localTimeText(time, zone ? zoneOffset(zone, time) : fallbackOffset) };
}

const MAX_REMEMBERED_DAYS = 2000;
const dayNumbers = new Map<string, number>();

/** The number of a `YYYY-MM-DD` day that exists. A cycle meets the same few hundred days millions of times. */
export function readDay(text: string): number | undefined {
  let day = dayNumbers.get(text);
  if (day === undefined && z.regexes.date.test(text)) {
    if (dayNumbers.size >= MAX_REMEMBERED_DAYS) dayNumbers.clear();
    dayNumbers.set(text, (day = dayNumber(text)));
  }
  return day;
}

/** A source's time as the clock at that airport, with its offset. */
function readMoment(text: string, airportCode: string, sourceUsesUtc: boolean): Moment {
  const parts = TIME.exec(text);
  const day = parts ? readDay(dayOf(text)) : undefined;
  if (!parts || day === undefined) throw new MalformedOffer(`"${text.slice(0, 40)}" is not a time`);
  const [, hour, minute, zulu, sign, offsetHours, offsetMinutes = '00'] = parts;
  const clock = day * DAY_MS + toMinutes(hour, minute) * MINUTE_MS;
  const zone = findAirport(airportCode)?.time_zone;
  if (!zulu && !sign) {
    if (!zone) throw new MalformedOffer(`a time at ${airportCode} needs an offset: its time zone is unknown`);
    return momentAt(timeOfClock(zone, clock), airportCode, 0);
  }
  const offset = zulu ? 0 : (sign === '-' ? -1 : 1) * toMinutes(offsetHours, offsetMinutes);
  const time = clock - offset * MINUTE_MS;
  // Within an hour the source's own offset wins, as its summer-time rules may be newer than ours.
  const isLocal = !zulu && !sourceUsesUtc && (!zone || Math.abs(zoneOffset(zone, time) - offset) <= 60);
  return isLocal
    ? { time, text: `${dayOf(text)}T${hour}:${minute}${sign}${offsetHours}:${offsetMinutes}` }
    : momentAt(time, airportCode, offset);
}

function flightNumber({ airline_code, flight_no }: SourceSegment): string {
  const number = flight_no.replaceAll(' ', '').toUpperCase();
  return /^\d+$/.test(number) ? airline_code + number : number;
}

export interface Flights {
  segments: Segment[];
  departsAt: number;
  arrivesAt: number;
}

function readDirection(
  sources: SourceSegment[],
  statedMinutes: number | null | undefined,
  usesUtc: boolean,
): Flights {
  const flights: Flights = { segments: [], departsAt: NaN, arrivesAt: NaN };
  for (const source of sources) {
    const departure = readMoment(source.depart_at, source.from_code, usesUtc);
    let arrival: Moment;
    if (source.arrive_at) arrival = readMoment(source.arrive_at, source.to_code, usesUtc);
    else if (sources.length === 1 && statedMinutes && findAirport(source.to_code)) {
      arrival = momentAt(departure.time + statedMinutes * MINUTE_MS, source.to_code, 0);
    } else throw new MalformedOffer('a flight has no arrive_at');
    if (arrival.time <= departure.time) throw new MalformedOffer('a flight lands before it leaves');

    const previous = flights.segments.at(-1);
    if (!previous) flights.departsAt = departure.time;
    else if (departure.time < flights.arrivesAt)
      throw new MalformedOffer('a flight leaves before the last one lands');
    else previous.layover_minutes = (departure.time - flights.arrivesAt) / MINUTE_MS;
    flights.arrivesAt = arrival.time;
    flights.segments.push({
      airline_code: source.airline_code,
      airline_name: source.airline_name || undefined,
      operated_by: source.operated_by || undefined,
      flight_no: flightNumber(source),
      from_code: source.from_code,
      to_code: source.to_code,
      depart_at: departure.text,
      arrive_at: arrival.text,
      aircraft: source.aircraft || null,
      layover_minutes: null,
    });
  }
  return flights;
}

export function readFlights(offer: SourceOffer): { outbound: Flights; homeward?: Flights } {
  const isInUtc = ({ depart_at, arrive_at }: SourceSegment) =>
    IN_UTC.test(depart_at) && IN_UTC.test(arrive_at ?? 'Z');
  const usesUtc = offer.segments.every(isInUtc) && (offer.return_segments ?? []).every(isInUtc);
  const outbound = readDirection(offer.segments, offer.total_minutes, usesUtc);
  if (!offer.return_segments?.length) return { outbound };
  const homeward = readDirection(offer.return_segments, offer.return_total_minutes, usesUtc);
  if (homeward.departsAt < outbound.arrivesAt)
    throw new MalformedOffer('the return leaves before the way out lands');
  return { outbound, homeward };
}
