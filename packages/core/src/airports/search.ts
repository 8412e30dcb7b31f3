import { findArea, type Area } from './areas';
import { findAirport, findAirports, type Airport } from './catalog';
import { cityOf, metroOf, type City } from './cities';
import { foldText } from './fold';
import { RANK } from './packed';
import { readingsOf, type Query } from './query';
import { namesCity, scoreOf } from './score';
import { candidatesFor, entryOf } from './search-index';
import { namesSpelledLike, type KnownName } from './spelling';

export interface SearchResult {
  airports: Airport[];
  /** Set when the query means a whole city, whose airports then come first. */
  city?: City;
}

const MAX_RESULTS = 30;
/** How many rows of the likeliest reading come before the next reading's. */
const LEADING_ROWS = 4;
const GUESSED_ROWS = 8;

const isNamedExactly = (airport: Airport, { code, key }: Query) =>
  airport.code === code || entryOf(airport).cityKeys.includes(key) || entryOf(airport).nameKey === key;

function ranked(query: Query): Airport[] {
  const byCode = query.code ? findAirport(query.code) : undefined;
  const candidates = new Set(candidatesFor(query));
  if (byCode) candidates.add(byCode);

  const airports = [...candidates]
    .map((airport) => ({ airport, score: scoreOf(entryOf(airport), query) }))
    .sort((a, b) => b.score - a.score || b.airport.rank - a.airport.rank)
    .map(({ airport }) => airport);

  const [first, second] = airports;
  const isBetterKnownCity =
    first === byCode && first && second && second.rank > first.rank && foldText(second.city) === query.key;
  return isBetterKnownCity && !query.inCapitals ? [second, first, ...airports.slice(2)] : airports;
}

function cityMeant(best: Airport, query: Query): City | undefined {
  if (!best.scheduled || best.code === query.code || !namesCity(entryOf(best), query)) return undefined;
  // "Newark" means one airport, though that airport also serves New York.
  const main = findAirport(metroOf(best.code)?.airports[0] ?? best.code)!;
  return namesCity(entryOf(main), query) ? cityOf(best) : undefined;
}

/** A country's name comes before a code that spells it: "USA" is also Concord, North Carolina. */
function areaMeant(query: Query, best: Airport): Area | undefined {
  const area = query.phrase.length > 2 ? findArea(query.phrase) : undefined;
  const isAlsoCity = best.rank >= RANK.busy && entryOf(best).cityKeys.includes(query.key);
  return isAlsoCity ? undefined : area;
}

function searchAsTyped(readings: Query[]): SearchResult {
  for (const query of readings) {
    const matches = ranked(query);
    if (!matches[0]) continue;
    const area = areaMeant(query, matches[0]);
    if (area) {
      const namesakes = matches.filter((airport) => isNamedExactly(airport, query) && airport.scheduled);
      return {
        airports: [...area.airports.slice(0, LEADING_ROWS), ...namesakes, ...area.airports, ...matches],
      };
    }
    const city = cityMeant(matches[0], query);
    return { airports: [...findAirports(city?.codes ?? []), ...matches], city };
  }
  return { airports: [] };
}

/** The likeliest spelling's results, then one airport for each other spelling. `rest` follows the name. */
function searchRespelled(names: KnownName[], rest = ''): SearchResult {
  const [likeliest, ...others] = names;
  const { airports, city } = searchAsTyped(likeliest ? readingsOf(likeliest.folded + rest).slice(0, 1) : []);
  return { airports: [...airports.slice(0, GUESSED_ROWS), ...others.map(({ airport }) => airport)], city };
}

function searchMisspelt({ phrase }: Query): SearchResult {
  const names = namesSpelledLike(phrase, true);
  const lastSpace = phrase.lastIndexOf(' ');
  if (names.length > 0 || lastSpace < 0) return searchRespelled(names);
  // "barcalona spain"
  return searchRespelled(namesSpelledLike(phrase.slice(0, lastSpace)), phrase.slice(lastSpace));
}

function searchForgivingly(readings: Query[]): SearchResult {
  const asTyped = searchAsTyped(readings);
  const [best] = asTyped.airports;
  if (!readings[0] || (best && best.rank >= RANK.busy)) return asTyped;
  if (!best) return searchMisspelt(readings[0]);

  const leastRank = best.scheduled ? RANK.busy : RANK.large;
  const likelier = namesSpelledLike(readings[0].phrase).filter(({ airport }) => airport.rank >= leastRank);
  const guessed = searchRespelled(likelier).airports;
  // "Sidney" is a town with flights, so Sydney follows it. An airstrip gives way, unless it is named in full.
  const kept = best.scheduled ? LEADING_ROWS : Number(isNamedExactly(best, readings[0]));
  const leading = asTyped.airports.slice(0, kept).filter((airport) => airport === best || airport.scheduled);
  return { airports: [...leading, ...guessed, ...asTyped.airports], city: asTyped.city };
}

export function search(text: string): SearchResult {
  const { airports, city } = searchForgivingly(readingsOf(text));
  return { airports: [...new Set(airports)].slice(0, MAX_RESULTS), city };
}

/** Builds the indexes, which would otherwise hold up a keystroke. */
export function prepareSearch(): void {
  search('lundon');
}

/** Finds airports by code, city code, city, name, region, state or country, even misspelt, best first. */
export function searchAirports(query: string): Airport[] {
  return search(query).airports;
}
