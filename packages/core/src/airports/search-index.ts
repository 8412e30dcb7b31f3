import { airportKeywords, allAirports, type Airport } from './catalog';
import { metroOf, otherCityNames } from './cities';
import { foldText, nameKey } from './fold';
import { lazy } from './lazy';
import { COUNTRY_ALIASES, regionOf } from './regions';

/** An airport's folded text. Every `…Words` field has a space before and after each word. */
export interface Entry {
  airport: Airport;
  /** Keys of the city's name and of its other names. */
  cityKeys: string[];
  cityWords: string;
  nameKey: string;
  nameWords: string;
  /** Keys of the country's and the state's names. */
  areaKeys: string[];
  areaWords: string;
}

const padded = (words: readonly string[]) => ` ${words.join(' ')} `;

function countryNames({ country, country_code }: Airport): string[] {
  return [country, ...(COUNTRY_ALIASES[country_code]?.split(', ') ?? [])];
}

function regionNames(code: string): string[] {
  const region = regionOf(code);
  return region ? [region.name, region.abbreviation] : [];
}

const foldedCountries = new Map<string, string>();

function foldedCountry(airport: Airport): string {
  let folded = foldedCountries.get(airport.country_code);
  if (!folded)
    foldedCountries.set(airport.country_code, (folded = foldText(countryNames(airport).join(' '))));
  return folded;
}

/** All the words that find each airport, in the order of `allAirports`. */
export const searchLines = lazy(() => {
  const keywords = airportKeywords();
  return allAirports().map((airport, row) => {
    const { code, name, city } = airport;
    const extras = airport.scheduled
      ? [...otherCityNames(code), ...regionNames(code), metroOf(code)?.code ?? ''].join(' ')
      : '';
    const own = foldText(`${code} ${name === city ? city : `${city} ${name}`} ${extras}`.trimEnd());
    return ` ${own} ${keywords[row]} ${foldedCountry(airport)} `;
  });
});

const entries = new Map<Airport, Entry>();

/** Built on demand, since a query scores only a few airports. */
export function entryOf(airport: Airport): Entry {
  let entry = entries.get(airport);
  if (!entry) {
    const cities = [airport.city, ...otherCityNames(airport.code)].map(foldText);
    const areas = [...countryNames(airport), ...regionNames(airport.code)].map(foldText);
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
    entries.set(airport, entry);
  }
  return entry;
}
