import { findAirport, findAirports, type Airport } from './catalog';
import { airportsOfCityName, cityOf, metroOf, type City } from './cities';
import { RANK } from './packed';
import { search } from './search';
import { stateOf } from './states';

/** A row of the airport picker: one airport, or all those of a city. */
export interface Place {
  codes: string[];
  name: string;
  detail: string;
  tag: string;
}

function airportDetail(airport: Airport): string {
  const state = stateOf(airport.code);
  const hasNamesake =
    state && airportsOfCityName(airport).some((other) => stateOf(other.code)?.name !== state.name);
  if (hasNamesake) return `${airport.city}, ${state.name}, ${airport.country}`;
  return airport.city === airport.country ? airport.country : `${airport.city}, ${airport.country}`;
}

function airportPlace(airport: Airport): Place {
  return { codes: [airport.code], name: airport.name, detail: airportDetail(airport), tag: airport.code };
}

function cityPlace({ codes, name, country }: City): Place {
  return { codes, name: `${name}, all airports`, detail: country, tag: placeTag(codes) };
}

/** The results of `searchAirports`, led by an "all airports" row when the query means such a city. */
export function searchPlaces(query: string): Place[] {
  const { airports, city } = search(query);
  const places = airports.map(airportPlace);
  return city && city.codes.length > 1 ? [cityPlace(city), ...places] : places;
}

const withCount = (label: string, others: number) => (others > 0 ? `${label} +${others}` : label);

/** "Barcelona" for one airport, "London" for several of one city, else "London +1". */
export function placeName(codes: readonly string[]): string {
  const [first = ''] = codes;
  const airport = findAirport(first);
  if (!airport) return withCount(first, codes.length - 1);
  if (codes.length === 1) return airport.city;

  const city = cityOf(airport);
  const elsewhere = codes.filter((code) => code !== first && !city.codes.includes(code));
  const otherCities = new Set(findAirports(elsewhere).map((other) => cityOf(other).codes[0] ?? other.code));
  const unknown = elsewhere.filter((code) => !findAirport(code));
  const name = elsewhere.length === codes.length - 1 ? airport.city : city.name;
  return withCount(name, otherCities.size + unknown.length);
}

/** `placeName` with its country, and with its state where the name alone could mislead. */
export function placeInFull(codes: readonly string[]): string {
  const [airport, ...others] = findAirports(codes);
  if (!airport) return placeName(codes);
  return others.length === 0 ? airportDetail(airport) : `${placeName(codes)}, ${airport.country}`;
}

/** Whether a traveller can be expected to know where it is. */
export const isWellKnownAirport = (code: string): boolean => (findAirport(code)?.rank ?? 0) >= RANK.busy;

/** "LHR" for one airport, "LON" for a whole city, else "LHR +1". */
export function placeTag(codes: readonly string[]): string {
  const [first = ''] = codes;
  const metro = codes.length > 1 ? metroOf(first) : undefined;
  const isWholeMetro =
    metro?.airports.length === codes.length && metro.airports.every((code) => codes.includes(code));
  return isWholeMetro ? metro.code : withCount(first, codes.length - 1);
}
