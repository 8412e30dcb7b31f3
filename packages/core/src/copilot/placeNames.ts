import { allAirports, distanceKm, findAirport, findCity, foldText, type Airport } from '../airports';
import { findArea, type Area } from '../airports/areas';
import { scheduledAirports } from '../airports/catalog';
import { cityOf } from '../airports/cities';
import { nameKey } from '../airports/fold';
import { lazy } from '../airports/lazy';
import { RANK } from '../airports/packed';
import { namesSpelledLike, ownName } from '../airports/spelling';

export interface NamedPlace {
  name: string;
  /** Empty for an area with too many airports to watch them all. */
  codes: string[];
  rank: number;
  area?: Area;
}

/** "Tuscany" is its two airports, where "Spain" is a question. */
const MOST_AIRPORTS_OF_A_REGION = 4;
const GENERIC_ENDING = / (?:national|field|county|regional)$/;
const MAX_SUGGESTIONS = 6;
/** A small airport's town is often served by a large one this near. */
const SERVED_FROM_KM = 80;

export const airportPlace = ({ name, code, rank }: Airport): NamedPlace => ({ name, codes: [code], rank });

export const isWellKnown = ({ rank }: Pick<NamedPlace, 'rank'>): boolean => rank >= RANK.busy;

export function areaNamed(words: string): NamedPlace | undefined {
  const area = findArea(words);
  if (!area) return undefined;
  const { name, kind, airports } = area;
  const isSmall = airports.length <= (kind === 'region' ? MOST_AIRPORTS_OF_A_REGION : 1);
  return { name, codes: isSmall ? airports.map(({ code }) => code) : [], rank: RANK.busy, area };
}

const busyAirportsByOwnName = lazy(() => {
  const byName = new Map<string, Airport>();
  for (const airport of allAirports()) {
    if (airport.rank < RANK.busy) break;
    const name = nameKey(ownName(airport));
    if (name && !byName.has(name)) byName.set(name, airport);
  }
  return byName;
});

export function busyAirportNamed(words: string): NamedPlace | undefined {
  const airport = busyAirportsByOwnName().get(nameKey(words));
  return airport && airportPlace(airport);
}

/** A city, an airport or an area. A village gives way to either of the others: Wales is not in Alaska. */
export function placeNamed(words: string): NamedPlace | undefined {
  const city = findCity(words);
  if (city && isWellKnown(city)) return city;
  const area = areaNamed(words);
  const isCityOfArea = area?.area?.airports.some(({ code }) => city?.codes.includes(code));
  return isCityOfArea ? city : (area ?? city ?? busyAirportNamed(words));
}

/** One of the city's airports, by its code or by words of its name: "Gatwick" after "London". */
export function airportOfCity(city: NamedPlace, words: string): NamedPlace | undefined {
  const airport = city.codes
    .flatMap((code) => findAirport(code) ?? [])
    .find((one) => one.code.toLowerCase() === words || ` ${ownName(one)} `.includes(` ${words} `));
  return airport && airportPlace(airport);
}

export const isArea = (words: string): boolean => findArea(words) !== undefined;

const airfieldOf = (town: string) =>
  allAirports().find(
    ({ city, scheduled }) => !scheduled && city.length === town.length && foldText(city) === town,
  );

const paddedNames = lazy(() =>
  scheduledAirports()
    .filter(({ rank }) => rank >= RANK.medium)
    .map((airport) => ({ airport, words: ` ${foldText(airport.name)} ` })),
);

/**
 * "Beauvais" or "Salt Lake". Whole words only, where airport search would also
 * take their beginnings. It is loose enough to be kept for words that must be a place.
 */
function placeWithWords(words: string): NamedPlace | undefined {
  // A town with an airfield is that town, whatever airport has the word in its name.
  if (airfieldOf(words)) return undefined;
  const padded = ` ${words} `;
  const airport =
    words.length > 3 ? paddedNames().find((name) => name.words.includes(padded))?.airport : undefined;
  if (!airport) return undefined;
  return ` ${foldText(airport.city)} `.includes(padded) ? cityOf(airport) : airportPlace(airport);
}

/** The first word of an airport's own name is as often a first name or another town: "Santos", "George". */
export function placeByPartOfName(words: string): NamedPlace | undefined {
  const place = placeWithWords(words);
  const name = place?.codes.length === 1 ? ownName(findAirport(place.codes[0]!)!) : '';
  return name.startsWith(`${words} `) && !GENERIC_ENDING.test(name) ? undefined : place;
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

function citiesOf(airports: Airport[], apartFrom: string[] = []): string[][] {
  const cities = new Map<string, string[]>();
  for (const airport of airports) {
    if (cities.size === MAX_SUGGESTIONS) break;
    const { codes } = cityOf(airport);
    if (!codes.some((code) => apartFrom.includes(code))) cities.set(codes.join(), codes);
  }
  return [...cities.values()];
}

/** The busy places that a name may be a misspelling of. */
const spelledLike = (folded: string, leastRank: number) =>
  namesSpelledLike(folded).flatMap(({ airport }) => (airport.rank >= leastRank ? airport : []));

const busyAirports = lazy(() => allAirports().filter(isWellKnown));
const busyNear = (centre: Airport | undefined) =>
  centre ? busyAirports().filter((airport) => distanceKm(airport, centre) <= SERVED_FROM_KM) : [];

/** What else the words may mean, as lists of airports: an area's cities, namesakes and likelier spellings. */
export function suggestionsFor(words: string, place: NamedPlace | undefined): string[][] {
  if (!place) {
    const partly = placeWithWords(words)?.codes;
    const guesses = citiesOf([...spelledLike(words, RANK.large), ...busyNear(airfieldOf(words))], partly);
    return partly ? [partly, ...guesses] : guesses;
  }
  if (place.area) return place.codes.length === 0 ? citiesOf(place.area.airports) : [];
  const main = findAirport(place.codes[0]!)!;
  if (foldText(main.city) !== words) return [];
  const others = isWellKnown(place)
    ? busyAirports().filter(({ city }) => city.length === main.city.length && foldText(city) === words)
    : [...spelledLike(words, RANK.busy), ...busyNear(main)];
  return citiesOf(others, place.codes);
}
