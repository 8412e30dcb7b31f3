import { countryNames, regionNames } from './areas';
import { airportKeywords, allAirports, findAirport, type Airport } from './catalog';
import { metroOf, otherCityNames } from './cities';
import { foldText, nameKey } from './fold';
import { lazy } from './lazy';
import { RANK } from './packed';
import type { Query } from './query';

/** An airport's folded text. Every `…Words` field has a space before and after each word. */
export interface Entry {
  airport: Airport;
  /** Keys of the city's name, then of its other names and its city code. */
  cityKeys: string[];
  cityWords: string;
  nameKey: string;
  nameWords: string;
  /** Keys of the names of its country, state and regions. */
  areaKeys: string[];
  areaWords: string;
}

/** A short query matches thousands of airports, and only the best known of them could be listed. */
const MAX_CANDIDATES = 80;
/** A quarter of all lines hold these, so a scan goes by another word of the query where it can. */
const COMMONEST_WORDS = ' united states';

function cityNames({ code, city }: Airport): string[] {
  const metro = metroOf(code);
  return [city, ...otherCityNames(code), ...(metro ? [metro.code] : [])];
}

function aliasWords(airport: Airport): string {
  const names = cityNames(airport).slice(1).concat(regionNames(airport));
  // Busy cities are also typed as one word: "newyork", "hongkong".
  if (airport.rank >= RANK.busy && airport.city.includes(' ')) names.push(airport.city.replace(/ /g, ''));
  return names.length > 0 ? foldText(names.join(' ')) : '';
}

/**
 * One line of words an airport, best known first, all in one string: the engine's own `indexOf` scans it
 * faster than JavaScript without a JIT could build or walk a word index.
 */
const searchText = lazy(() => {
  const keywords = airportKeywords();
  const countries = new Map<string, string>();
  const lines = allAirports().map((airport, row) => {
    let country = countries.get(airport.country_code);
    if (!country) countries.set(airport.country_code, (country = foldText(countryNames(airport).join(' '))));
    const { code, city, name } = airport;
    const own = foldText(name === city ? `${code} ${city}` : `${code} ${city} ${name}`);
    return ` ${own} ${keywords[row]} ${airport.scheduled ? aliasWords(airport) : ''} ${country} `;
  });
  return `\n${lines.join('\n')}\n`;
});

function airportOfLine(line: string): Airport {
  return findAirport(line.slice(1, 4).toUpperCase())!;
}

/** The best-known airports whose line holds `needle` and passes `accepts`. */
function scan(needle: string, accepts: (line: string) => boolean): Airport[] {
  const text = searchText();
  const found: Airport[] = [];
  let at = text.indexOf(needle);
  while (at >= 0 && found.length < MAX_CANDIDATES) {
    const end = text.indexOf('\n', at);
    const line = text.slice(text.lastIndexOf('\n', at) + 1, end);
    if (accepts(line)) found.push(airportOfLine(line));
    at = text.indexOf(needle, end);
  }
  return found;
}

/** Airports with a word that starts with each word of the query. May hold an airport twice. */
export function candidatesFor({ wordStarts }: Query): Airport[] {
  const rare = wordStarts.filter((word) => word.length > 2 && !COMMONEST_WORDS.includes(word));
  const longest = (rare.length > 0 ? rare : wordStarts).reduce((a, b) => (b.length > a.length ? b : a));
  const hasAllWords = (line: string) => wordStarts.every((word) => line.includes(word));
  const found = scan(longest, hasAllWords);
  // A small town with exactly this name must not be crowded out by larger ones that start with it.
  return found.length < MAX_CANDIDATES ? found : [...found, ...scan(`${longest} `, hasAllWords)];
}

const padded = (words: readonly string[]) => ` ${words.join(' ')} `;
const entries = lazy(() => new Map<Airport, Entry>());

/** Built on demand, since a query scores only a few airports. */
export function entryOf(airport: Airport): Entry {
  let entry = entries().get(airport);
  if (!entry) {
    const cities = cityNames(airport).map(foldText);
    const areas = [...countryNames(airport), ...regionNames(airport)].map(foldText);
    const name = foldText(airport.name);
    entry = {
      airport,
      cityKeys: cities.map(nameKey),
      cityWords: padded(cities),
      nameKey: nameKey(name),
      nameWords: padded([name]),
      areaKeys: areas.map(nameKey),
      areaWords: padded(areas),
    };
    entries().set(airport, entry);
  }
  return entry;
}
