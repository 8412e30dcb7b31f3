import generated from './airports.generated.json';
import { lazy } from './lazy';
import { CITY_MARK, RANK, SEPARATOR, STEPS_PER_DEGREE, type PackedAirports } from './packed';
import { currentAirportCode } from './renamed';

export interface Airport {
  code: string;
  name: string;
  city: string;
  country_code: string;
  /** The country's English name. */
  country: string;
  lat: number;
  lon: number;
  /** An IANA name. */
  time_zone: string;
  /** Has scheduled flights, and is no heliport, seaplane base or station. */
  scheduled: boolean;
  /** Higher is better known. */
  rank: number;
}

const packed: PackedAirports = generated;

function unpack(): Airport[] {
  const names = packed.names.split(SEPARATOR);
  let lat = 0;
  let lon = 0;
  return packed.cities.split(SEPARATOR).map((city, row) => {
    const area = packed.areas[packed.area[row]!]!;
    const rank = packed.rank[row]!;
    lat += packed.lat[row]!;
    lon += packed.lon[row]!;
    return {
      code: packed.codes.slice(row * 3, row * 3 + 3),
      name: names[row]!.replace(CITY_MARK, city),
      city,
      country_code: area[0]!,
      country: area[1]!,
      lat: lat / STEPS_PER_DEGREE,
      lon: lon / STEPS_PER_DEGREE,
      time_zone: area[2]!,
      scheduled: rank > RANK.unscheduled,
      rank,
    };
  });
}

/** Every airport, best known first. */
export const allAirports: () => readonly Airport[] = lazy(unpack);

export const scheduledAirports: () => readonly Airport[] = lazy(() =>
  allAirports().filter((airport) => airport.scheduled),
);

const airportsByCode = lazy(() => {
  const byCode = new Map<string, Airport>();
  allAirports().forEach((airport) => byCode.set(airport.code, airport));
  return byCode;
});

/** Takes the upper-case IATA code, current or former. */
export function findAirport(code: string): Airport | undefined {
  return airportsByCode().get(currentAirportCode(code));
}

/** The airports of those codes that are known, in the same order. */
export function findAirports(codes: readonly string[]): Airport[] {
  return codes.flatMap((code) => findAirport(code) ?? []);
}

/** Extra search words, in the order of `allAirports`. */
export function airportKeywords(): string[] {
  return packed.keywords.split(SEPARATOR);
}
