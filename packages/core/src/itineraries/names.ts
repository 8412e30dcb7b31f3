import { findAirport } from '../airports';
import { countOf } from '../trips';
import { AIRCRAFT_NAMES } from './aircraft';
import { AIRLINE_NAMES } from './airlines';
import { allSegments, type Itinerary, type Segment } from './offer';

/** "Barcelona El Prat (BCN)", or "New York JFK", which has its code already. */
export function airportLabel(code: string): string {
  const airport = findAirport(code);
  if (!airport) return code;
  return airport.name.endsWith(` ${code}`) ? airport.name : `${airport.name} (${code})`;
}

export const airlineByCode = (codeOrName: string): string => AIRLINE_NAMES.get(codeOrName) ?? codeOrName;

export const airlineName = (segment: Segment): string =>
  segment.airline_name ?? airlineByCode(segment.airline_code);

export const airlinesOf = (itinerary: Itinerary): string =>
  [...new Set(allSegments(itinerary).map(airlineName))].join(', ');

export const aircraftName = (aircraft: string): string =>
  AIRCRAFT_NAMES.get(aircraft.toUpperCase()) ?? aircraft;

export const describeStops = (stops: number): string => (stops === 0 ? 'Direct' : countOf(stops, 'stop'));
