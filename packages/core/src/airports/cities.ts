import { CITY_ALIASES } from './aliases';
import { findAirport, findAirports, scheduledAirports, type Airport } from './catalog';
import { foldText, nameKey } from './fold';
import { lazy } from './lazy';
import { METROS, type Metro } from './metros';
import { distanceKm } from './nearby';

export interface City {
  name: string;
  /** Its scheduled airports, the main one first. */
  codes: string[];
  rank: number;
  country: string;
}

/** Airports of one city name that are further apart belong to namesakes, like the two Portlands. */
const SAME_CITY_KM = 80;
const MAX_CITY_AIRPORTS = 10;

const metrosByAirport = lazy(
  () => new Map(METROS.flatMap((metro) => metro.airports.map((code) => [code, metro] as const))),
);

export function metroOf(code: string): Metro | undefined {
  return metrosByAirport().get(code);
}

/** Scheduled airports with the same city name in the same country, the airport itself included. */
export function airportsOfCityName({ city, country_code }: Airport): Airport[] {
  return (scheduledByCityName().get(city) ?? []).filter((other) => other.country_code === country_code);
}

const scheduledByCityName = lazy(() => {
  const byName = new Map<string, Airport[]>();
  scheduledAirports().forEach((airport) => {
    const known = byName.get(airport.city);
    if (known) known.push(airport);
    else byName.set(airport.city, [airport]);
  });
  return byName;
});

function toCity(name: string, main: Airport, airports: readonly Airport[]): City {
  const codes = airports.slice(0, MAX_CITY_AIRPORTS).map(({ code }) => code);
  return { name, codes, rank: main.rank, country: main.country };
}

/** The town that the airport is named for: Baltimore for BWI. */
function townOf(airport: Airport): City {
  const near = airportsOfCityName(airport).filter((other) => distanceKm(airport, other) <= SAME_CITY_KM);
  return toCity(airport.city, near[0] ?? airport, near);
}

/** The widest city that the airport serves: Washington for BWI. */
export function cityOf(airport: Airport): City {
  const metro = metroOf(airport.code);
  if (!metro) return townOf(airport);
  const airports = findAirports(metro.airports);
  return toCity(metro.name, airports[0]!, airports);
}

/** Names of the airport's city besides `airport.city`: its metro area and their aliases. */
export function otherCityNames(code: string): string[] {
  const metro = metroOf(code);
  const aliases = CITY_ALIASES[metro?.airports[0] ?? code]?.split(', ') ?? [];
  return metro ? [metro.name, ...aliases] : aliases;
}

const mainAirportsByName = lazy(() => {
  const byName = new Map<string, Airport>();
  const claim = (name: string, airport: Airport) => {
    const key = nameKey(foldText(name));
    const holder = byName.get(key);
    if (!holder || holder.rank < airport.rank) byName.set(key, airport);
  };
  for (const airport of scheduledAirports()) claim(airport.city, airport);
  for (const [code, aliases] of Object.entries(CITY_ALIASES)) {
    for (const alias of aliases.split(', ')) claim(alias, findAirport(code)!);
  }
  for (const metro of METROS) claim(metro.code, findAirport(metro.airports[0]!)!);
  return byName;
});

/** The best-known city with scheduled flights that has exactly this name, alias or city code. */
export function findCity(name: string): City | undefined {
  const airport = mainAirportsByName().get(nameKey(foldText(name)));
  if (!airport) return undefined;
  return metroOf(airport.code)?.name === airport.city ? cityOf(airport) : townOf(airport);
}
