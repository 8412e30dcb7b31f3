import { allAirports, findAirport, findCity, foldText, type Airport } from '../airports';
import { scheduledAirports } from '../airports/catalog';
import { cityOf } from '../airports/cities';
import { lazy } from '../airports/lazy';
import { RANK } from '../airports/packed';
import { ownName } from '../airports/spelling';
import { findArea } from '../airports/areas';

export interface NamedPlace {
  name: string;
  codes: string[];
  rank: number;
}

export const airportPlace = ({ name, code, rank }: Airport): NamedPlace => ({ name, codes: [code], rank });

export const isWellKnown = ({ rank }: NamedPlace): boolean => rank >= RANK.busy;

const busyAirportsByOwnName = lazy(() => {
  const byName = new Map<string, Airport>();
  for (const airport of allAirports()) {
    if (airport.rank < RANK.busy) break;
    const name = ownName(airport);
    if (name && !byName.has(name)) byName.set(name, airport);
  }
  return byName;
});

export function busyAirportNamed(words: string): NamedPlace | undefined {
  const airport = busyAirportsByOwnName().get(words);
  return airport && airportPlace(airport);
}

/** One of the city's airports, by its code or by words of its name: "Gatwick" after "London". */
export function airportOfCity(city: NamedPlace, words: string): NamedPlace | undefined {
  const airport = city.codes
    .flatMap((code) => findAirport(code) ?? [])
    .find((one) => one.code.toLowerCase() === words || ` ${ownName(one)} `.includes(` ${words} `));
  return airport && airportPlace(airport);
}

export const isArea = (words: string): boolean => findArea(words) !== undefined;

const paddedNames = lazy(() =>
  scheduledAirports()
    .filter(({ rank }) => rank >= RANK.medium)
    .map((airport) => ({ airport, words: ` ${foldText(airport.name)} ` })),
);

/**
 * "Beauvais", "Salt Lake", or a country with one airport. Whole words only, where airport search would also
 * take their beginnings. It is loose enough to be kept for words that must be a place.
 */
export function placeByPartOfName(words: string): NamedPlace | undefined {
  const inArea = findArea(words)?.airports;
  if (inArea) return inArea.length === 1 ? airportPlace(inArea[0]!) : undefined;
  const padded = ` ${words} `;
  const airport =
    words.length > 3 ? paddedNames().find((name) => name.words.includes(padded))?.airport : undefined;
  if (!airport) return undefined;
  return ` ${foldText(airport.city)} `.includes(padded) ? cityOf(airport) : airportPlace(airport);
}

/** The place itself if it lies in that country or state, else its namesake there. */
export function placeInArea(place: NamedPlace, area: string): NamedPlace | undefined {
  const airports = findArea(area)?.airports ?? [];
  if (airports.some(({ code }) => place.codes.includes(code))) return place;
  const name = foldText(place.name);
  const namesake = airports.find(({ city }) => city.length === place.name.length && foldText(city) === name);
  return namesake && cityOf(namesake);
}

/** A three-letter word is a city's name ("Goa") before it is a code, unless it stands out in capitals. */
export function placeOfShortWord(word: string, standsOut: boolean): NamedPlace | undefined {
  const city = findCity(word);
  const airport = findAirport(word.toUpperCase());
  const isCityName = city && foldText(city.name) === word;
  if (airport?.scheduled && (standsOut || !isCityName)) return airportPlace(airport);
  return city ?? (airport && standsOut ? airportPlace(airport) : undefined);
}
