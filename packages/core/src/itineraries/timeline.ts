import { currentAirportCode } from '../airports';
import { clockOf, dayOf, daysBetween, minutesBetween } from '../dates';
import { aircraftName, airlineByCode, airlineName } from './names';
import { endsOf, type Itinerary, type Segment } from './offer';
import { surfaceVehicleOf, type SurfaceVehicle } from './vehicles';

export interface TimelinePoint {
  code: string;
  clock: string;
  day: string;
  /** "+1", "+2" or "-1" against the day this direction leaves, else empty. */
  dayMark: string;
}

export interface Layover {
  minutes: number;
  arrival: TimelinePoint;
  departure: TimelinePoint;
}

export interface TimelineFlight {
  number: string;
  airline: string;
  operator: string | null;
  aircraft: string | null;
  /** Set when this leg is no flight. */
  vehicle: SurfaceVehicle | null;
  /** Landings on the way, under the one flight number. */
  stops: number;
  minutes: number;
  departure: TimelinePoint;
  arrival: TimelinePoint;
  layover: Layover | null;
}

export interface Direction {
  name: 'Outbound' | 'Return';
  departure: TimelinePoint;
  arrival: TimelinePoint;
  minutes: number;
  stops: number;
  flights: TimelineFlight[];
}

function directionOf(name: Direction['name'], segments: readonly Segment[], statedStops = 0): Direction {
  const { first, last } = endsOf(segments);
  const point = (code: string, localTime: string): TimelinePoint => {
    const days = daysBetween(dayOf(first.depart_at), dayOf(localTime));
    const dayMark = days === 0 ? '' : `${days > 0 ? '+' : ''}${days}`;
    return { code: currentAirportCode(code), clock: clockOf(localTime), day: dayOf(localTime), dayMark };
  };
  const flights = segments.map((segment, index): TimelineFlight => {
    const next = segments[index + 1];
    const airline = airlineName(segment);
    const operator = airlineByCode(segment.operated_by ?? airline);
    const arrival = point(segment.to_code, segment.arrive_at);
    return {
      number: segment.flight_no,
      airline,
      operator: operator === airline || segment.operated_by === segment.airline_code ? null : operator,
      aircraft: segment.aircraft && aircraftName(segment.aircraft),
      vehicle: surfaceVehicleOf(segment.aircraft),
      stops: segment.stops ?? 0,
      minutes: minutesBetween(segment.depart_at, segment.arrive_at),
      departure: point(segment.from_code, segment.depart_at),
      arrival,
      layover: next
        ? {
            minutes: minutesBetween(segment.arrive_at, next.depart_at),
            arrival,
            departure: point(next.from_code, next.depart_at),
          }
        : null,
    };
  });
  return {
    name,
    departure: point(first.from_code, first.depart_at),
    arrival: point(last.to_code, last.arrive_at),
    minutes: minutesBetween(first.depart_at, last.arrive_at),
    stops: Math.max(segments.length - 1, statedStops),
    flights,
  };
}

export function directionsOf(itinerary: Itinerary): [outbound: Direction, ...homeward: Direction[]] {
  const outbound = directionOf('Outbound', itinerary.segments, itinerary.stops);
  return itinerary.return_segments
    ? [outbound, directionOf('Return', itinerary.return_segments, itinerary.return_stops)]
    : [outbound];
}

/** "01:15 +1" */
export const markedClock = (point: TimelinePoint): string => `${point.clock} ${point.dayMark}`.trim();

/** "21:55 – 01:15 +1" */
export const describeTimes = (leg: Pick<Direction, 'departure' | 'arrival'>): string =>
  `${markedClock(leg.departure)} – ${markedClock(leg.arrival)}`;

/** The flights whose times differ between two offers for the same flights. */
export function movedFlights(before: Itinerary, after: Itinerary) {
  const flightsOf = (itinerary: Itinerary) => directionsOf(itinerary).flatMap(({ flights }) => flights);
  const earlier = flightsOf(before);
  return flightsOf(after).flatMap((flight, index) => {
    const was = describeTimes(earlier[index] ?? flight);
    const now = describeTimes(flight);
    return was === now ? [] : [{ number: flight.number, was, now }];
  });
}
