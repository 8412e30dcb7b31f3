import { currentAirportCode, findAirport } from '@fpt/core/airports';
import { MINUTE_MS } from '@fpt/core/dates';
import { surfaceVehicleOf, tidyFlightNumber, type Segment } from '@fpt/core/itineraries';
import { MalformedOffer, momentInZone, readTime, settleTimes, type Moment, type Place } from './readTimes';
import type { SourceOffer, SourceSegment } from './replies';

const IN_UTC = /(Z|[+-]00:?00)$/;
/** The letters that most stations' codes start with. */
const STATION_CODE = /^[QXZ]/;

export interface Flights {
  segments: Segment[];
  stops: number;
  departsAt: number;
  arrivesAt: number;
}

type Stated = number | null | undefined;

const zoneAt = (code: string) => findAirport(code)?.time_zone;

/** `farEnd` is the leg's other end. A flight to an unknown airport may be in any zone, so it borrows none. */
function placeOf(code: string, farEnd: string, leg: SourceSegment, legs: SourceSegment[]): Place {
  const zone = zoneAt(code);
  if (zone) return { code, zone };
  const isOnSurface = (each: SourceSegment) =>
    each.aircraft ? surfaceVehicleOf(each.aircraft) !== null : STATION_CODE.test(code);
  if (!isOnSurface(leg)) return { code, zone };
  const index = legs.indexOf(leg);
  const neighbours = [farEnd, legs[index - 1]?.to_code, legs[index + 1]?.from_code];
  return { code, zone, neighbourZone: neighbours.map((each) => zoneAt(each ?? '')).find(Boolean) };
}

function readTimes(legs: SourceSegment[], statedMinutes: Stated, usesUtc: boolean): Moment[] {
  const meanings: Moment[][] = [];
  for (const leg of legs) {
    const departures = readTime(leg.depart_at, placeOf(leg.from_code, leg.to_code, leg, legs), usesUtc);
    const end = placeOf(leg.to_code, leg.from_code, leg, legs);
    const zone = end.zone ?? end.neighbourZone;
    if (leg.arrive_at) meanings.push(departures, readTime(leg.arrive_at, end, usesUtc));
    else if (legs.length === 1 && statedMinutes && zone) {
      meanings.push(departures, [momentInZone(departures[0]!.time + statedMinutes * MINUTE_MS, zone)]);
    } else throw new MalformedOffer('a flight has no arrive_at');
  }
  return settleTimes(meanings, statedMinutes);
}

const countStops = (legs: SourceSegment[]) =>
  legs.reduce((stops, leg) => stops + (leg.stops ?? 0), legs.length - 1);

function readDirection(legs: SourceSegment[], minutes: Stated, stops: Stated, usesUtc: boolean): Flights {
  const times = readTimes(legs, minutes, usesUtc);
  const segments = legs.map((leg, index): Segment => {
    const arrival = times[2 * index + 1]!;
    const nextDeparture = times[2 * index + 2];
    return {
      airline_code: leg.airline_code,
      airline_name: leg.airline_name || undefined,
      operated_by: leg.operated_by || undefined,
      flight_no: tidyFlightNumber(leg.airline_code, leg.flight_no),
      from_code: currentAirportCode(leg.from_code),
      to_code: currentAirportCode(leg.to_code),
      depart_at: times[2 * index]!.text,
      arrive_at: arrival.text,
      aircraft: leg.aircraft || null,
      stops: leg.stops || (legs.length === 1 && stops) || undefined,
      layover_minutes: nextDeparture ? (nextDeparture.time - arrival.time) / MINUTE_MS : null,
    };
  });
  return {
    segments,
    stops: Math.max(countStops(legs), stops ?? 0),
    departsAt: times[0]!.time,
    arrivesAt: times.at(-1)!.time,
  };
}

/** Some sources give one count for both directions, which says nothing new when the legs account for it. */
function outboundStopsOf({ stops, return_stops, segments, return_segments }: SourceOffer): Stated {
  if (!return_segments?.length || typeof return_stops === 'number') return stops;
  return (stops ?? 0) > countStops(segments) + countStops(return_segments) ? stops : undefined;
}

export function readFlights(offer: SourceOffer): { outbound: Flights; homeward?: Flights } {
  const isInUtc = ({ depart_at, arrive_at }: SourceSegment) =>
    IN_UTC.test(depart_at) && IN_UTC.test(arrive_at ?? 'Z');
  const usesUtc = offer.segments.every(isInUtc) && (offer.return_segments ?? []).every(isInUtc);
  const outbound = readDirection(offer.segments, offer.total_minutes, outboundStopsOf(offer), usesUtc);
  if (!offer.return_segments?.length) return { outbound };
  const homeward = readDirection(
    offer.return_segments,
    offer.return_total_minutes,
    offer.return_stops,
    usesUtc,
  );
  if (homeward.departsAt < outbound.arrivesAt)
    throw new MalformedOffer('the return leaves before the way out lands');
  return { outbound, homeward };
}
