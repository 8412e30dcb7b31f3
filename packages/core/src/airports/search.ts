import { findAirport, findAirports, type Airport } from './catalog';
import { cityOf, metroOf, type City } from './cities';
import { foldText } from './fold';
import { readingsOf, type Query } from './query';
import { namesCity, scoreOf } from './score';
import { candidatesFor, entryOf } from './search-index';

export interface SearchResult {
  airports: Airport[];
  /** Set when the query means a whole city, whose airports then come first. */
  city?: City;
}

const MAX_RESULTS = 30;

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

export function search(text: string): SearchResult {
  for (const query of readingsOf(text)) {
    const matches = ranked(query);
    if (!matches[0]) continue;
    const city = cityMeant(matches[0], query);
    const airports = new Set([...findAirports(city?.codes ?? []), ...matches.slice(0, MAX_RESULTS)]);
    return { airports: [...airports].slice(0, MAX_RESULTS), city };
  }
  return { airports: [] };
}

/** Finds airports by code, city code, city, name, state or country, best first. */
export function searchAirports(query: string): Airport[] {
  return search(query).airports;
}
